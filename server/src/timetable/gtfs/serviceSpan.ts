import { addDays, DAY_MS, weekdayOf } from '@halfpast/contract/time'

import type { Service, Timetable } from '../timetable'
import { gtfsError } from './faults'

/** The dates that a request can name. A calendar may run to the year 9999. */
const [DAY_ZERO, LAST_DATE] = ['2000-01-01', '2099-12-31']

/** A day with under this share of the busiest day's trips has only leftovers. A Sunday has about half. */
const LEAST_SHARE = 0.05
/** So many days in a row are ordinary service. Easter is four. */
const WORKING_WEEK_DAYS = 5
/** How far before and after ordinary service another day may lie and still be part of it. */
const REACH_DAYS = { before: 3, after: 28 }

const dayOf = (date: string) => (Date.parse(date) - Date.parse(DAY_ZERO)) / DAY_MS

const tripsByDay = (services: Service[], serviceOfTrip: Int32Array) => {
  const tripsOfService = new Int32Array(services.length)
  for (const service of serviceOfTrip) tripsOfService[service]!++
  const counts = new Int32Array(dayOf(LAST_DATE) + 1)
  const firstWeekday = weekdayOf(DAY_ZERO)
  for (const [service, { weekdays, from, to, exceptions }] of services.entries()) {
    const trips = tripsOfService[service]!
    const [first, last] = [Math.max(0, dayOf(from)), Math.min(counts.length - 1, dayOf(to))]
    const isWeekly = (day: number) =>
      day >= first && day <= last && weekdays[(day + firstWeekday) % 7] === true
    for (let day = first; day <= last; day++) if (isWeekly(day)) counts[day]! += trips
    for (const [date, runs] of exceptions)
      counts[dayOf(date)]! += trips * (Number(runs) - Number(isWeekly(dayOf(date))))
  }
  return counts
}

/**
 * The first and last days of real service. A feed also lists calendars that no trip uses, and
 * holidays from before its start and after its end.
 */
export const serviceSpan = (services: Service[], serviceOfTrip: Int32Array): Timetable['span'] => {
  const counts = tripsByDay(services, serviceOfTrip)
  const least = Math.max(1, counts.reduce((a, b) => Math.max(a, b)) * LEAST_SHARE)
  const days: number[] = []
  for (let day = 0; day < counts.length; day++) if (counts[day]! >= least) days.push(day)
  if (days.length === 0) throw gtfsError('calendar.txt', null, 'no trip runs on any day')

  const startsWeek = (day: number, at: number) =>
    days[at + WORKING_WEEK_DAYS - 1] === day + WORKING_WEEK_DAYS - 1
  let [first, last] = days.some(startsWeek)
    ? [days.findIndex(startsWeek), days.findLastIndex(startsWeek)]
    : [0, days.length - 1]
  while (first > 0 && days[first]! - days[first - 1]! <= REACH_DAYS.before) first--
  while (last < days.length - 1 && days[last + 1]! - days[last]! <= REACH_DAYS.after) last++
  return { first: addDays(DAY_ZERO, days[first]!), last: addDays(DAY_ZERO, days[last]!) }
}
