import { adelaideDate, DAY_SEC } from '@halfpast/contract/time'

import { callCount, routeOfPattern } from './patterns'
import { serviceDaysBetween, tripsOn } from './serviceDays'
import type { Timetable } from './timetable'
import { arrivalSec, departureSec } from './trips'

/** The night's last service may be running late. */
const LATE_FINISH_SEC = 15 * 60

/**
 * The first service day with a trip under way at some time between two instants. Regional coaches
 * don't count: they run through the night, and are not in the live feeds.
 */
export const dayRunningBetween = (timetable: Timetable, fromSec: number, toSec: number) =>
  serviceDaysBetween(timetable, fromSec, toSec).find((day) =>
    timetable.patterns.route.some((_, pattern) => {
      if (routeOfPattern(timetable, pattern).kind === 'regional') return false
      const last = callCount(timetable, pattern) - 1
      return tripsOn(timetable, pattern, day).some(
        (trip) =>
          day.startSec + departureSec(timetable, trip, 0) <= toSec &&
          day.startSec + arrivalSec(timetable, trip, last) > fromSec,
      )
    }),
  )

/** Today, or yesterday until its last service has finished. */
export const serviceDateAt = (timetable: Timetable, nowSec: number) => {
  const today = adelaideDate(nowSec * 1000)
  const day = dayRunningBetween(timetable, nowSec - LATE_FINISH_SEC, nowSec + DAY_SEC)
  return day && day.date < today ? day.date : today
}
