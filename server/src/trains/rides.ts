import { statusOf } from '@halfpast/contract/status'
import { isoFromSec } from '@halfpast/contract/time'
import { isExpress, type Ride } from '@halfpast/contract/trains'

import { departureDelay, listedDeparture, stopsAt } from '../live/runTimes'
import { canAlight, canBoard, routeOfPattern } from '../timetable/patterns'
import { headsignOf } from '../timetable/trips'
import { railLines } from './railLines'
import { HOUR_SEC, unfinishedRuns, type Moment } from './runs'
import { whereaboutsOf } from './whereabouts'

/** How far ahead a pair's list looks. */
export const WINDOW_SEC = 2 * HOUR_SEC

/** A way from one stop to another without changing: two calls of one pattern. */
export type Hop = { pattern: number; board: number; alight: number }

/** The runs of some hops that have yet to leave and are due by `untilSec`, soonest first. */
export const comingRuns = (moment: Moment, hops: Hop[], untilSec: number) =>
  hops
    .flatMap((hop) =>
      unfinishedRuns(moment, hop.pattern, hop.board, untilSec)
        .filter(({ next }) => next <= hop.board)
        .map(({ times }) => ({
          ...hop,
          times,
          departSec: listedDeparture(times, hop.board),
        })),
    )
    .toSorted((a, b) => a.departSec - b.departSec)

type HopRun = ReturnType<typeof comingRuns>[number]

const skippedEnd = ({ times, board, alight }: HopRun) => {
  if (times.cancelled) return null
  if (times.skippedCalls.includes(board)) return 'from'
  return times.skippedCalls.includes(alight) ? 'to' : null
}

export const canRide = ({ times, board, alight }: HopRun) =>
  stopsAt(times, board) && stopsAt(times, alight)

export const describeRide = (moment: Moment, run: HopRun): Ride => {
  const { timetable } = moment
  const { pattern, board, alight, times } = run
  const line = railLines(timetable).find(({ courses }) => courses.has(pattern))
  const delaySec = departureDelay(times, board)
  const takesRiders = (call: number) =>
    !times.skippedCalls.includes(call) &&
    (canBoard(timetable, pattern, call) || canAlight(timetable, pattern, call))

  return {
    tripId: timetable.trips.ids[times.trip]!,
    serviceDate: times.serviceDate,
    status: statusOf(delaySec, !canRide(run)),
    delaySec: delaySec ?? 0,
    whereabouts: line ? whereaboutsOf(moment, line, line.courses.get(pattern)!, times) : null,
    route: routeOfPattern(timetable, pattern).badge,
    departAt: isoFromSec(run.departSec),
    arriveAt: isoFromSec(
      (stopsAt(times, board) ? times.arrivals : times.scheduledArrivals)[alight]!,
    ),
    stopsBetween: [...times.arrivals.keys()].slice(board + 1, alight).filter(takesRiders).length,
    express: isExpress(headsignOf(timetable, times.trip)),
    skips: skippedEnd(run),
  }
}
