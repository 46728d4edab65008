import { startsOf } from '../../timetable/gtfs/columns'
import { ALIGHT, BOARD, type Lane, type Run } from './lanes'

export const NO_RUN = -1

/**
 * The walks that a change may take from stop s are `first[s]` up to `first[s + 1]`, shortest
 * first, starting with the change at s itself. They are the same in both directions.
 */
export type Changes = {
  first: Int32Array
  toStop: Int32Array
  meters: Int32Array
  /** The walk and the margin. */
  seconds: Int32Array
}

/**
 * Lanes packed for searching. Lanes, runs and calls are numbered throughout: lane l has the runs
 * `laneFirstRun[l]` up to `laneFirstRun[l + 1]`, earliest first, and likewise for its calls.
 *
 * In a mirrored schedule time is negated and every vehicle runs from its last stop to its first.
 * The earliest arrival there is the latest departure here, so one search serves both directions.
 */
export type Schedule = {
  mirrored: boolean
  stopCount: number
  changes: Changes
  laneMode: Uint8Array
  laneFirstRun: Int32Array
  laneFirstCall: Int32Array
  callLane: Int32Array
  callStop: Int32Array
  callRules: Uint8Array
  /** Riders get on at stop s by the calls `boardings[stopFirstBoarding[s]]` and on. */
  stopFirstBoarding: Int32Array
  boardings: Int32Array
  boardingLane: Int32Array
  runs: Run[]
  runLane: Int32Array
  runStartSec: Int32Array
  runEndSec: Int32Array
  /** The run on which a rider may stay aboard, or `NO_RUN`. */
  runNext: Int32Array
  /** `arrivals[runArrivals[run] + call]`: riding a run reads straight through memory. */
  runArrivals: Int32Array
  arrivals: Int32Array
  /** `departures[callDepartures[call] + run]`: so does looking for a run to catch. */
  callDepartures: Int32Array
  departures: Int32Array
}

const swapRules = (rules: number) => (rules & BOARD ? ALIGHT : 0) | (rules & ALIGHT ? BOARD : 0)

const packCalls = (lanes: Lane[], stopCount: number, mirrored: boolean) => {
  const laneFirstCall = startsOf(lanes.map(({ stops }) => stops.length))
  const callCount = laneFirstCall[lanes.length]!
  const callLane = new Int32Array(callCount)
  const callStop = new Int32Array(callCount)
  const callRules = new Uint8Array(callCount)
  const boardingCounts = new Int32Array(stopCount)
  lanes.forEach(({ stops, rules }, lane) => {
    for (let position = 0; position < stops.length; position++) {
      const call = laneFirstCall[lane]! + (mirrored ? stops.length - 1 - position : position)
      callLane[call] = lane
      callStop[call] = stops[position]!
      callRules[call] = mirrored ? swapRules(rules[position]!) : rules[position]!
      if (callRules[call] & BOARD) boardingCounts[stops[position]!]!++
    }
  })

  const stopFirstBoarding = startsOf(boardingCounts)
  const boardings = new Int32Array(stopFirstBoarding[stopCount]!)
  const free = stopFirstBoarding.slice()
  for (let call = 0; call < callCount; call++)
    if (callRules[call]! & BOARD) boardings[free[callStop[call]!]!++] = call
  const boardingLane = boardings.map((call) => callLane[call]!)
  return {
    laneFirstCall,
    callLane,
    callStop,
    callRules,
    stopFirstBoarding,
    boardings,
    boardingLane,
  }
}

const packRuns = (lanes: Lane[], mirrored: boolean) => {
  const laneFirstRun = startsOf(lanes.map(({ runs }) => runs.length))
  const runs: Run[] = []
  const runLane = new Int32Array(laneFirstRun[lanes.length]!)
  const continuations = new Map<Run | null, number>()
  lanes.forEach((lane, index) => {
    for (const run of mirrored ? lane.runs.toReversed() : lane.runs) {
      if (mirrored ? run.next : run.previous) continuations.set(run, runs.length)
      runLane[runs.length] = index
      runs.push(run)
    }
  })
  const runNext = runLane.map(
    (_, index) => continuations.get(mirrored ? runs[index]!.previous : runs[index]!.next) ?? NO_RUN,
  )
  return { laneFirstRun, runs, runLane, runNext }
}

const packTimes = (
  { runs, laneFirstRun, laneFirstCall }: Pick<Schedule, 'runs' | 'laneFirstRun' | 'laneFirstCall'>,
  laneFirstTime: Int32Array,
  mirrored: boolean,
) => {
  const laneCount = laneFirstTime.length - 1
  const arrivals = new Int32Array(laneFirstTime[laneCount]!)
  const departures = new Int32Array(arrivals.length)
  const runArrivals = new Int32Array(runs.length)
  const callDepartures = new Int32Array(laneFirstCall[laneCount]!)
  const runStartSec = new Int32Array(runs.length)
  const runEndSec = new Int32Array(runs.length)
  const sign = mirrored ? -1 : 1
  for (let lane = 0; lane < laneCount; lane++) {
    const firstTime = laneFirstTime[lane]!
    const firstRun = laneFirstRun[lane]!
    const firstCall = laneFirstCall[lane]!
    const runCount = laneFirstRun[lane + 1]! - firstRun
    const callCount = laneFirstCall[lane + 1]! - firstCall
    for (let call = 0; call < callCount; call++)
      callDepartures[firstCall + call] = firstTime + call * runCount - firstRun
    for (let index = 0; index < runCount; index++) {
      const run = runs[firstRun + index]!
      const reaching = mirrored ? run.departures : run.arrivals
      const leaving = mirrored ? run.arrivals : run.departures
      const { shiftSec } = run
      const row = firstTime + index * callCount
      runArrivals[firstRun + index] = row - firstCall
      let source = run.firstTime + (mirrored ? callCount - 1 : 0)
      for (let call = 0; call < callCount; call++, source += sign) {
        arrivals[row + call] = Math.imul(sign, shiftSec + reaching[source]!)
        departures[firstTime + call * runCount + index] = Math.imul(
          sign,
          shiftSec + leaving[source]!,
        )
      }
      runStartSec[firstRun + index] = departures[firstTime + index]!
      runEndSec[firstRun + index] = arrivals[row + callCount - 1]!
    }
  }
  return { runStartSec, runEndSec, runArrivals, arrivals, callDepartures, departures }
}

/** The lanes must be free of overtaking. */
export const packSchedule = (lanes: Lane[], changes: Changes, mirrored: boolean): Schedule => {
  const stopCount = changes.first.length - 1
  const layout = { ...packCalls(lanes, stopCount, mirrored), ...packRuns(lanes, mirrored) }
  const laneFirstTime = startsOf(lanes.map(({ runs, stops }) => runs.length * stops.length))
  return {
    mirrored,
    stopCount,
    changes,
    laneMode: Uint8Array.from(lanes, ({ mode }) => mode),
    ...layout,
    ...packTimes(layout, laneFirstTime, mirrored),
  }
}

export const departureAt = ({ departures, callDepartures }: Schedule, call: number, run: number) =>
  departures[callDepartures[call]! + run]!

/** The first of the runs `low` up to `high` that leaves at `sec` or later, else `high`. */
export const firstRunFrom = (
  departures: Int32Array,
  offset: number,
  low: number,
  high: number,
  sec: number,
) => {
  while (low < high) {
    const middle = (low + high) >> 1
    if (departures[offset + middle]! < sec) low = middle + 1
    else high = middle
  }
  return low
}

export const canBoardAt = (
  { stopFirstBoarding, boardingLane, laneMode }: Schedule,
  stop: number,
  modes: number,
) =>
  boardingLane
    .subarray(stopFirstBoarding[stop], stopFirstBoarding[stop + 1])
    .some((lane) => laneMode[lane]! & modes)
