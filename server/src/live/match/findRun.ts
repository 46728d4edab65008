import { memoize } from '@halfpast/contract/memoize'
import { dateSchema, DAY_SEC, serviceDayStartSec } from '@halfpast/contract/time'

import { callCount } from '../../timetable/patterns'
import {
  runsOn,
  serviceDay,
  serviceDaysBetween,
  type ServiceDay,
} from '../../timetable/serviceDays'
import type { Timetable } from '../../timetable/timetable'
import { arrivalSec, departureSec, patternOfTrip, tripsStartingAt } from '../../timetable/trips'
import { namesOneRun, type RunName } from '../decode/runName'
import type { Run } from '../snapshot'

/** As far as schedules and reminders look. */
const MOST_AHEAD_SEC = 8 * DAY_SEC
/** A run that keeps a headway and no timetable stands for the listed one nearest to it. */
const MOST_OFF_HEADWAY_SEC = 30 * 60

const isDate = memoize((text: string) => dateSchema.safeParse(text).success, 64)

/** The run of a trip that is nearest to an instant, if it has one within about a day. */
export const nearestRun = (timetable: Timetable, trip: number, sec: number): Run | null => {
  const lastCall = callCount(timetable, patternOfTrip(timetable, trip)) - 1
  const middleSec = (departureSec(timetable, trip, 0) + arrivalSec(timetable, trip, lastCall)) / 2
  const distance = (day: ServiceDay) => Math.abs(day.startSec + middleSec - sec)
  const [day] = serviceDaysBetween(timetable, sec - DAY_SEC, sec + DAY_SEC)
    .filter((near) => runsOn(timetable, trip, near))
    .toSorted((a, b) => distance(a) - distance(b))
  return day ? { trip, serviceDate: day.date } : null
}

/** The trips that a name can mean, on whatever day. */
export const tripsNamed = (timetable: Timetable, name: RunName): number[] => {
  const { tripId, routeId, direction, startSec } = name
  if (!namesOneRun(name)) return []
  if (tripId === '') {
    return tripsStartingAt(timetable, routeId, startSec!).filter(
      (trip) => direction === null || timetable.trips.direction[trip] === direction,
    )
  }
  const trip = timetable.tripIndexById.get(tripId)
  if (trip !== undefined) return [trip]
  const repeats = timetable.repeatsById.get(tripId) ?? []
  if (startSec === null) return repeats
  const offSec = (repeat: number) => Math.abs(departureSec(timetable, repeat, 0) - startSec)
  return repeats
    .filter((repeat) => offSec(repeat) <= MOST_OFF_HEADWAY_SEC)
    .toSorted((a, b) => offSec(a) - offSec(b))
    .slice(0, 1)
}

const runOn = (timetable: Timetable, trip: number, serviceDate: string, sec: number) => {
  if (!isDate(serviceDate)) return null
  const aheadSec = serviceDayStartSec(serviceDate) - sec
  const isNear = aheadSec <= MOST_AHEAD_SEC && aheadSec >= -DAY_SEC - timetable.times.latestSec
  return isNear && runsOn(timetable, trip, serviceDay(timetable, serviceDate))
    ? { trip, serviceDate }
    : null
}

/** Null unless the name fits exactly one run of this timetable. */
export const findRun = (timetable: Timetable, name: RunName, reportedSec: number): Run | null => {
  const runs = tripsNamed(timetable, name).flatMap(
    (trip) =>
      (name.serviceDate
        ? runOn(timetable, trip, name.serviceDate, reportedSec)
        : nearestRun(timetable, trip, reportedSec)) ?? [],
  )
  return runs.length === 1 ? runs[0]! : null
}
