import { type LiveSnapshot, runKey, type RunTimes } from '../../live/read'
import { NO_STOP } from '../search/rules'
import { type Chain, type ChainRun, joined } from './chains'

const NO_CHAIN = -1

/** For each service date, the place of each trip's chain among some chains. */
export const chainsOfTrips = (chains: Chain[], tripCount: number) => {
  const byDate = new Map<string, Int32Array>()
  chains.forEach(({ runs }, chain) => {
    for (const { serviceDate, trip } of runs) {
      if (!byDate.has(serviceDate))
        byDate.set(serviceDate, new Int32Array(tripCount).fill(NO_CHAIN))
      byDate.get(serviceDate)![trip] = chain
    }
  })
  return byDate
}

/** A period's chains as the timetable has them. */
type Scheduled = { zeroSec: number; chains: Chain[]; chainOfTrip: Map<string, Int32Array> }

const unlessSkipped = (stops: Int32Array, { skippedCalls }: RunTimes) =>
  skippedCalls.reduce((open, call) => open.with(call, NO_STOP), stops)

/** Gives a run at its live times, or null if it is cancelled. All share two arrays, as in the timetable. */
const createRetimer = (liveRuns: LiveSnapshot['runs'], zeroSec: number) => {
  const count = [...liveRuns.values()].reduce((sum, live) => sum + live.arrivals.length, 0)
  const arrivals = new Int32Array(count)
  const departures = new Int32Array(count)
  let used = 0
  return (run: ChainRun): ChainRun | null => {
    const live = liveRuns.get(runKey(run))
    if (!live) return run
    if (live.cancelled) return null
    const firstTime = used
    for (let call = 0; call < live.arrivals.length; call++, used++) {
      arrivals[used] = live.arrivals[call]! - zeroSec
      departures[used] = live.departures[call]! - zeroSec
    }
    return {
      trip: run.trip,
      serviceDate: run.serviceDate,
      boardStops: unlessSkipped(run.boardStops, live),
      alightStops: unlessSkipped(run.alightStops, live),
      arrivals,
      departures,
      firstTime,
      shiftSec: 0,
    }
  }
}

/** What becomes of each chain that has a live run, by its number. */
export const liveChainsOf = (scheduled: Scheduled, { runs }: LiveSnapshot) => {
  const retimed = createRetimer(runs, scheduled.zeroSec)
  const replaced = new Map<number, Chain[]>()
  for (const { serviceDate, trip } of runs.values()) {
    const index = scheduled.chainOfTrip.get(serviceDate)?.[trip] ?? NO_CHAIN
    if (index === NO_CHAIN || replaced.has(index)) continue
    const chain = scheduled.chains[index]!
    replaced.set(index, joined(chain.mode, chain.runs.map(retimed)))
  }
  return replaced
}
