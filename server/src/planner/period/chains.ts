import { type Mode, modeSchema } from '@halfpast/contract/network'

import type { Run } from '../../live/read'
import { canAlight, canBoard, restrictionAt, stopsOfPattern } from '../../timetable/patterns'
import { runsOn, type ServiceDay } from '../../timetable/serviceDays'
import { runsThrough } from '../../timetable/through'
import type { Timetable } from '../../timetable/timetable'
import { nextTripInBlock, patternOfTrip, routeOfTrip } from '../../timetable/trips'
import { derived } from '../../util/derived'
import { NO_STOP, type Span } from '../search/rules'

/** A run as the search needs it. It reaches a call at `shiftSec + arrivals[firstTime + call]`. */
export type ChainRun = Run & {
  /** The stop of each call, or `NO_STOP` where nobody may get on. */
  boardStops: Int32Array
  alightStops: Int32Array
  arrivals: Int32Array
  departures: Int32Array
  firstTime: number
  shiftSec: number
}

/** The runs of one vehicle through which a rider may stay aboard, in order. */
export type Chain = Span & { mode: number; runs: ChainRun[] }

export const modeBit = (mode: Mode) => 1 << modeSchema.options.indexOf(mode)

export const arrivalAt = (run: ChainRun, call: number) =>
  run.shiftSec + run.arrivals[run.firstTime + call]!

export const departureAt = (run: ChainRun, call: number) =>
  run.shiftSec + run.departures[run.firstTime + call]!

export const lastCallOf = (run: ChainRun) => run.boardStops.length - 1

/** The position of a chain's first connection, from one on, that lets riders off at a stop. */
export const positionOfArrival = ({ runs }: Chain, stop: number, fromPosition: number) => {
  let start = 0
  for (const run of runs) {
    const call = run.alightStops.indexOf(stop, Math.max(0, fromPosition - start) + 1)
    if (call > 0) return start + call - 1
    start += lastCallOf(run)
  }
  return null
}

const endSecOf = (run: ChainRun) => arrivalAt(run, lastCallOf(run))

const chainOf = (mode: number, runs: ChainRun[]): Chain => ({
  departSec: departureAt(runs[0]!, 0),
  arriveSec: endSecOf(runs.at(-1)!),
  mode,
  runs,
})

/** For each pattern, where anyone may get on and off. Null for one that is not open to everyone. */
export const publicStopsOf = derived((timetable: Timetable) =>
  Array.from({ length: timetable.patterns.count }, (_, pattern) => {
    const stopsWhere = (may: typeof canBoard) =>
      stopsOfPattern(timetable, pattern).map((stop, call) =>
        may(timetable, pattern, call) && !restrictionAt(timetable, pattern, call) ? stop : NO_STOP,
      )
    const [boardStops, alightStops] = [stopsWhere(canBoard), stopsWhere(canAlight)]
    const isPublic = [...boardStops, ...alightStops].some((stop) => stop !== NO_STOP)
    return isPublic ? { boardStops, alightStops } : null
  }),
)

/** The chains of one service day at their scheduled times, in seconds since `zeroSec`. */
export const chainsOn = (timetable: Timetable, day: ServiceDay, zeroSec: number) => {
  const { trips, times } = timetable
  const runs = new Map<number, ChainRun>()
  for (let trip = 0; trip < trips.count; trip++) {
    const stops = publicStopsOf(timetable)[patternOfTrip(timetable, trip)]
    if (!stops || !runsOn(timetable, trip, day)) continue
    runs.set(trip, {
      trip,
      serviceDate: day.date,
      boardStops: stops.boardStops,
      alightStops: stops.alightStops,
      arrivals: times.arrival,
      departures: times.departure,
      firstTime: trips.firstTime[trip]!,
      shiftSec: (day.startSec - zeroSec) | 0,
    })
  }

  const nextOf = new Map<ChainRun, ChainRun>()
  for (const run of runs.values()) {
    const next = runs.get(nextTripInBlock(timetable, run.trip, day))
    if (next && runsThrough(timetable, run.trip, next.trip)) nextOf.set(run, next)
  }
  const continuations = new Set(nextOf.values())
  return [...runs.values()].flatMap((first) => {
    if (continuations.has(first)) return []
    const through = []
    for (let run: ChainRun | undefined = first; run; run = nextOf.get(run)) through.push(run)
    return joined(modeBit(routeOfTrip(timetable, first.trip).mode), through)
  })
}

/** For each stop, 1 if any of the chains lets riders on or off there. */
export const stopsServedBy = (chains: Chain[], stopCount: number) => {
  const served = new Uint8Array(stopCount)
  // The runs of a pattern share these arrays.
  const lists = new Set<Int32Array>()
  for (const { runs } of chains)
    for (const run of runs) lists.add(run.boardStops).add(run.alightStops)
  for (const stops of lists) for (const stop of stops) if (stop !== NO_STOP) served[stop] = 1
  return served
}

/** Breaks a vehicle's runs where one is missing, or leaves before the one before it has arrived. */
export const joined = (mode: number, runs: (ChainRun | null)[]) => {
  const parts: ChainRun[][] = []
  runs.forEach((run, index) => {
    const before = runs[index - 1]
    if (!run) return
    if (before && endSecOf(before) <= departureAt(run, 0)) parts.at(-1)!.push(run)
    else parts.push([run])
  })
  return parts.map((part) => chainOf(mode, [...part]))
}
