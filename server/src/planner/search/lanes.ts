/** Riders may get on. */
export const BOARD = 1
/** Riders may get off. */
export const ALIGHT = 2

/** One trip on one day. Its time at a position is `shiftSec + arrivals[firstTime + position]`. */
export type Run = {
  trip: number
  serviceDate: string
  arrivals: Int32Array
  departures: Int32Array
  firstTime: number
  shiftSec: number
  /** The runs between which a rider may stay aboard. */
  next: Run | null
  previous: Run | null
}

/** Runs that share their stops, and what riders may do at each. */
export type Lane = {
  /** One bit, which a search tests against the modes that it may use. */
  mode: number
  stops: Int32Array
  /** A sum of `BOARD` and `ALIGHT` for each stop. */
  rules: Uint8Array
  runs: Run[]
}

export const arrivalOf = (run: Run, position: number) =>
  run.shiftSec + run.arrivals[run.firstTime + position]!

export const departureOf = (run: Run, position: number) =>
  run.shiftSec + run.departures[run.firstTime + position]!

const staysBehind = (run: Run, leader: Run, stopCount: number) => {
  if (arrivalOf(run, 0) >= departureOf(leader, stopCount - 1)) return true
  for (let position = 0; position < stopCount; position++) {
    if (arrivalOf(run, position) < arrivalOf(leader, position)) return false
    if (departureOf(run, position) < departureOf(leader, position)) return false
  }
  return true
}

/**
 * Splits a lane until no run overtakes another, and puts the runs in order. Only then is the first
 * run that a rider can catch also the first to arrive, which RAPTOR relies on.
 */
export const withoutOvertaking = (lane: Lane): Lane[] => {
  const queues: Run[][] = []
  for (const run of lane.runs.toSorted((a, b) => departureOf(a, 0) - departureOf(b, 0))) {
    const queue = queues.find((runs) => staysBehind(run, runs.at(-1)!, lane.stops.length))
    if (queue) queue.push(run)
    else queues.push([run])
  }
  return queues.map((runs) => ({ ...lane, runs }))
}
