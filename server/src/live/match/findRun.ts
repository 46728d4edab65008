import { DAY_SEC } from '@halfpast/contract/time'
import type { transit_realtime } from 'gtfs-realtime-bindings'

import { repeatedTripId } from '../../timetable/gtfs/groupPatterns'
import { dashedDate } from '../../timetable/gtfs/values'
import { callCount } from '../../timetable/patterns'
import { runsOn, serviceDaysBetween, type ServiceDay } from '../../timetable/serviceDays'
import type { Timetable } from '../../timetable/timetable'
import { arrivalSec, departureSec, patternOfTrip } from '../../timetable/trips'
import type { Run } from '../snapshot'

/** A run as a feed names it. `startDate` is "YYYYMMDD", and an absent part is "". */
export type RunName = { tripId: string; startDate: string; startTime: string }

export const runNameOf = (trip: transit_realtime.ITripDescriptor): RunName => ({
  tripId: trip.tripId ?? '',
  startDate: trip.startDate ?? '',
  startTime: trip.startTime ?? '',
})

const daysAround = (timetable: Timetable, trip: number, sec: number) =>
  serviceDaysBetween(timetable, sec - DAY_SEC, sec + DAY_SEC).filter((day) =>
    runsOn(timetable, trip, day),
  )

/** The run of a trip that is nearest to an instant, if it has one within about a day. */
export const nearestRun = (timetable: Timetable, trip: number, sec: number): Run | null => {
  const lastCall = callCount(timetable, patternOfTrip(timetable, trip)) - 1
  const middleSec = (departureSec(timetable, trip, 0) + arrivalSec(timetable, trip, lastCall)) / 2
  const distance = (day: ServiceDay) => Math.abs(day.startSec + middleSec - sec)
  const [day] = daysAround(timetable, trip, sec).toSorted((a, b) => distance(a) - distance(b))
  return day ? { trip, serviceDate: day.date } : null
}

/** Null for a trip that this timetable does not know, or does not run on that day. */
export const findRun = (timetable: Timetable, name: RunName, reportedSec: number): Run | null => {
  const trip =
    timetable.tripIndexById.get(name.tripId) ??
    timetable.tripIndexById.get(repeatedTripId(name.tripId, name.startTime))
  if (trip === undefined) return null
  if (!name.startDate) return nearestRun(timetable, trip, reportedSec)
  const serviceDate = dashedDate(name.startDate)
  const runs = daysAround(timetable, trip, reportedSec).some(({ date }) => date === serviceDate)
  return runs ? { trip, serviceDate } : null
}
