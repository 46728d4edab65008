import { HOUR_SEC, isoFromSec } from '@halfpast/contract/time'
import { isExpress, type PairRide } from '@halfpast/contract/trains'

import { stopsAt, type Moment } from '../live/read'
import { departureTimeOf } from '../rides/callTime'
import type { Coming } from '../rides/coming'
import { boardingOf, disruptionOf } from '../rides/ride'
import type { Hop } from '../timetable/calls'
import { canAlight, canBoard, routeOfPattern } from '../timetable/patterns'
import { headsignOf } from '../timetable/trips'
import { railLines } from './railLines'
import { whereaboutsOf } from './whereabouts'

/** How far ahead a pair's list looks. */
export const WINDOW_SEC = 2 * HOUR_SEC

const SKIPPED_END = { cancelled: null, not_stopping: 'from', skips_destination: 'to' } as const

export const describeRide = (moment: Moment, run: Coming<Hop>): PairRide => {
  const { timetable } = moment
  const { pattern, board, alight, times } = run
  const line = railLines(timetable).find(({ courses }) => courses.has(pattern))
  const { status, delaySec } = departureTimeOf(boardingOf(run))
  const disruption = disruptionOf(run)
  const takesRiders = (call: number) =>
    !times.skippedCalls.includes(call) &&
    (canBoard(timetable, pattern, call) || canAlight(timetable, pattern, call))

  return {
    tripId: timetable.trips.ids[times.trip]!,
    serviceDate: times.serviceDate,
    status: disruption ? 'cancelled' : status,
    delaySec,
    whereabouts: line ? whereaboutsOf(moment, line, line.courses.get(pattern)!, times) : null,
    route: routeOfPattern(timetable, pattern).badge,
    departAt: isoFromSec(run.departSec),
    arriveAt: isoFromSec(
      (stopsAt(times, board) ? times.arrivals : times.scheduledArrivals)[alight]!,
    ),
    stopsBetween: [...times.arrivals.keys()].slice(board + 1, alight).filter(takesRiders).length,
    express: isExpress(headsignOf(timetable, times.trip)),
    skips: disruption && SKIPPED_END[disruption],
  }
}
