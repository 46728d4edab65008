import { HOUR_SEC, isoFromSec } from '@halfpast/contract/time'
import { isExpress, type PairRide } from '@halfpast/contract/trains'

import { arrivalDelay, stopsAt, type Moment } from '../live/read'
import { departureTimeOf } from '../rides/callTime'
import type { Coming } from '../rides/coming'
import { boardingOf, disruptionOf } from '../rides/ride'
import type { Hop } from '../timetable/calls'
import { routeOfPattern } from '../timetable/patterns'
import { headsignOf } from '../timetable/trips'
import { courseOfPattern } from './railLines'
import { servedCalls, stoppingBetween } from './stopping'
import { whereaboutsOf } from './whereabouts'

/** How far ahead a pair's list looks. */
export const WINDOW_SEC = 2 * HOUR_SEC

const SKIPPED_END = { cancelled: null, not_stopping: 'from', skips_destination: 'to' } as const

export const describeRide = (moment: Moment, run: Coming<Hop>): PairRide => {
  const { timetable } = moment
  const { pattern, board, alight, times } = run
  const course = courseOfPattern(timetable, pattern)
  const { status, delaySec, lastSeenLateSec, scheduledAt, expectedAt } = departureTimeOf(
    boardingOf(run),
  )
  const disruption = disruptionOf(run)
  const keepsTimetable =
    !stopsAt(times, board) || (expectedAt === null && arrivalDelay(times, alight) === null)
  const headsign = headsignOf(timetable, times.trip)

  return {
    tripId: timetable.trips.ids[times.trip]!,
    serviceDate: times.serviceDate,
    status: disruption ? 'cancelled' : status,
    delaySec,
    lastSeenLateSec,
    whereabouts: course ? whereaboutsOf(course, times, moment.nowSec) : null,
    route: routeOfPattern(timetable, pattern).badge,
    departAt: expectedAt ?? scheduledAt,
    arriveAt: isoFromSec((keepsTimetable ? times.scheduledArrivals : times.arrivals)[alight]!),
    stopsBetween: servedCalls(timetable, run).length,
    express: isExpress(headsign),
    stopping: stoppingBetween(timetable, run),
    towards: alight < times.arrivals.length - 1 ? headsign : null,
    last: false,
    skips: disruption && SKIPPED_END[disruption],
  }
}
