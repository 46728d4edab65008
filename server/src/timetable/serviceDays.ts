import { memoize } from '@halfpast/contract/memoize'
import { addDays, adelaideDate, serviceDayStartSec, weekdayOf } from '@halfpast/contract/time'

import { derived } from '../util/derived'
import type { Timetable } from './timetable'

export type ServiceDay = {
  date: string
  /** The epoch seconds that the day's times count from. */
  startSec: number
  /** 1 for each service that runs on the day. */
  services: Uint8Array
}

const REMEMBERED_DAYS = 64
/** A service day starts up to this far from midnight when clocks change. */
const CLOCK_CHANGE_SEC = 3600

const daysOf = derived(({ services }: Timetable) =>
  memoize((date: string): ServiceDay => {
    const weekday = weekdayOf(date)
    const running = services.map(
      ({ exceptions, weekdays, from, to }) =>
        exceptions.get(date) ?? (weekdays[weekday] === true && date >= from && date <= to),
    )
    return { date, startSec: serviceDayStartSec(date), services: Uint8Array.from(running, Number) }
  }, REMEMBERED_DAYS),
)

export const serviceDay = (timetable: Timetable, date: string) => daysOf(timetable)(date)

export const runsOn = ({ trips }: Timetable, trip: number, day: ServiceDay) =>
  day.services[trips.service[trip]!] === 1

export const tripsOn = (timetable: Timetable, pattern: number, day: ServiceDay) => {
  const { firstTrip } = timetable.patterns
  const trips: number[] = []
  for (let trip = firstTrip[pattern]!; trip < firstTrip[pattern + 1]!; trip++) {
    if (runsOn(timetable, trip, day)) trips.push(trip)
  }
  return trips
}

/** The service days, in order, whose trips can be scheduled between two instants. */
export const serviceDaysBetween = (timetable: Timetable, fromSec: number, toSec: number) => {
  const { latestSec } = timetable.times
  const first = adelaideDate((fromSec - latestSec - CLOCK_CHANGE_SEC) * 1000)
  const last = adelaideDate((toSec + CLOCK_CHANGE_SEC) * 1000)
  const days: ServiceDay[] = []
  for (let date = first; date <= last; date = addDays(date, 1)) {
    const day = serviceDay(timetable, date)
    if (day.startSec <= toSec && day.startSec + latestSec >= fromSec) days.push(day)
  }
  return days
}

export const firstServiceDate = ({ span }: Timetable) => span.first

export const lastServiceDate = ({ span }: Timetable) => span.last

export const coversDate = ({ span }: Pick<Timetable, 'span'>, date: string) =>
  span.first <= date && date <= span.last

/** It has run out, or the one before it has and this one has yet to start. */
export const lacksToday = (timetable: Timetable, nowSec: number) =>
  !coversDate(timetable, adelaideDate(nowSec * 1000))
