import type { Schedule } from '@halfpast/contract/schedule'
import { addDays, adelaideInstant, MINUTE_MS, weekdayOf } from '@halfpast/contract/time'

import { windowDateOf } from '@/utils/alerts/alertWindow'
import type { DepartureAlert } from '@/utils/alerts/departureAlert'
import { RETIMED_WITHIN_MS } from '@/utils/alerts/issued'
import { coversWeek, routeOf, type Service, servicesOf } from '@/utils/alerts/services'
import { distinctBy } from '@/utils/distinctBy'
import { runKey } from '@/utils/runs'

/** The service due nearest a time, on the alert's own route if that has one. */
const serviceAt = (alert: DepartureAlert, services: Service[], atMs: number) => {
  const offMs = ({ scheduledAt }: Service) =>
    Math.abs(scheduledAt - (scheduledAt % MINUTE_MS) - atMs)
  const near = services
    .filter((service) => offMs(service) <= RETIMED_WITHIN_MS)
    .sort((a, b) => offMs(a) - offMs(b))
  return near.find((service) => routeOf(service, alert).name === alert.route.name) ?? near[0]
}

/** The services that an alert is about, whatever its days and window, in the order in which they leave. */
export const watchedServices = (alert: DepartureAlert, schedule: Schedule) => {
  const { serviceTime } = alert
  const services = servicesOf(schedule)
  if (!serviceTime) return services.filter(({ disruption }) => disruption !== 'skips_destination')

  const dates = new Set(schedule.dates.flatMap((date) => [date, addDays(date, 1)]))
  return [...dates].flatMap(
    (date) => serviceAt(alert, services, adelaideInstant(date, serviceTime)) ?? [],
  )
}

/** The fewest and most reminders on a chosen day of the coming week. Null until a week is known. */
export const remindersPerDay = (alert: DepartureAlert, schedule: Schedule) => {
  if (!coversWeek(schedule)) return null

  const dates = distinctBy(watchedServices(alert, schedule), runKey).flatMap(
    ({ scheduledAt }) => windowDateOf(alert, scheduledAt - alert.leadMin * MINUTE_MS) ?? [],
  )
  const counts = schedule.dates
    .slice(1, -1)
    .filter((day) => alert.days.includes(weekdayOf(day)))
    .map((day) => dates.filter((date) => date === day).length)
  return { fewest: Math.min(...counts), most: Math.max(...counts) }
}
