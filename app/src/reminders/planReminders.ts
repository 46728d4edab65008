import type { Schedule } from '@halfpast/contract/schedule'
import { DAY_MS, MINUTE_MS } from '@halfpast/contract/time'

import { isInWindow, windowAfter } from '@/utils/alerts/alertWindow'
import type { DepartureAlert } from '@/utils/alerts/departureAlert'
import { hasFired, type Issued, issuedByRun } from '@/utils/alerts/issued'
import { firstServiceFrom, type Service, servicesOf } from '@/utils/alerts/services'
import { watchedServices } from '@/utils/alerts/watched'
import { runKey } from '@/utils/runs'

/** Longer than any service can be late. */
const FIRED_REMEMBERED_MS = DAY_MS

export interface Reminder {
  id: string
  alert: DepartureAlert
  service: Service
  /** What to take in place of a service that is cancelled or not stopping. */
  replacement: Service | undefined
  fireAt: number
  /** Other alerts that ask for this very notification. It counts as theirs too. */
  twins: Pick<Issued, 'alertId' | 'id'>[]
}

interface Outlook {
  now: number
  until?: number
  limit: number
  /** Those of this alert. */
  issued: Issued[]
}

/** A run that was late enough for its reminder to be pending has left only if a live time says so. */
const hasLeft = (service: Service, known: Issued | undefined, now: number) =>
  service.leavesAt <= now &&
  (service.delaySec !== null || known?.scheduledAt !== service.scheduledAt)

/** An alert's coming reminders, soonest first. */
export const comingReminders = (
  alert: DepartureAlert,
  schedule: Schedule,
  { now, until = Infinity, limit, issued }: Outlook,
) => {
  const earlier = issuedByRun(issued, servicesOf(schedule))
  const byRun = new Map<string, { service: Service; fireAt: number; id: string | undefined }>()

  for (const service of watchedServices(alert, schedule)) {
    const run = runKey(service)
    const known = earlier.get(run)
    if (hasLeft(service, known, now)) continue
    const dueAt = service.leavesAt - alert.leadMin * MINUTE_MS
    const fireAt = Math.max(dueAt, now)
    if (byRun.size === limit || fireAt > until) break
    if (!isInWindow(alert, fireAt)) continue

    // Only a reminder that was still pending may fire late. Any other has fired, or was never due.
    const isPending = known ? !hasFired(known, now) : dueAt > now
    if (isPending && !byRun.has(run)) byRun.set(run, { service, fireAt, id: known?.id })
  }
  return [...byRun.values()]
}

interface Situation {
  alerts: DepartureAlert[]
  scheduleOf: (alert: DepartureAlert) => Schedule | undefined
  issued: Issued[]
  now: number
  /** How many notifications the phone holds. */
  capacity: number
}

export interface ReminderPlan {
  /** What should be pending, soonest first. Those whose `fireAt` is now are to be shown at once. */
  reminders: Reminder[]
  /** When to ask the rider to open the app, because the slots or the kept timetable have run out. */
  topUpAt: number | null
  /** To be left as they are: they have fired, or there is no timetable to check them against. */
  untouched: Issued[]
}

const newId = (alert: DepartureAlert, { scheduledAt, tripId }: Service) =>
  `${alert.id}/${tripId}/${scheduledAt}`

/** Works out which notifications a phone should hold. */
export const planReminders = (situation: Situation): ReminderPlan => {
  const { alerts, scheduleOf, now, capacity } = situation
  const wanted: Reminder[] = []
  const untouched: Issued[] = []
  const runsOutAt: number[] = []

  for (const alert of alerts) {
    const issued = situation.issued.filter(
      ({ alertId, fireAt }) => alertId === alert.id && fireAt > now - FIRED_REMEMBERED_MS,
    )
    const schedule = scheduleOf(alert)
    untouched.push(...issued.filter((each) => hasFired(each, now) || (alert.enabled && !schedule)))

    const lastDate = schedule?.dates.at(-1)
    if (!alert.enabled || !schedule || !lastDate) continue
    runsOutAt.push(windowAfter(alert, lastDate).opensAt)
    if (schedule.lastDate && schedule.lastDate < lastDate)
      runsOutAt.push(windowAfter(alert, schedule.lastDate).opensAt)

    const until = wanted[capacity - 1]?.fireAt
    const coming = comingReminders(alert, schedule, { now, until, limit: capacity, issued })
    for (const { service, fireAt, id = newId(alert, service) } of coming) {
      const twin = wanted.find(
        (other) =>
          other.fireAt === fireAt &&
          other.alert.stopId === alert.stopId &&
          runKey(other.service) === runKey(service),
      )
      const replacement = service.disruption
        ? firstServiceFrom(schedule, service.leavesAt)
        : undefined
      if (twin) twin.twins.push({ alertId: alert.id, id })
      else wanted.push({ id, alert, service, replacement, fireAt, twins: [] })
    }
    wanted.sort((a, b) => a.fireAt - b.fireAt).splice(capacity)
  }

  const slots = capacity - 1 - untouched.filter(({ fireAt }) => fireAt > now).length
  const topUpAt = Math.min(wanted[slots]?.fireAt ?? Infinity, ...runsOutAt.filter((ms) => ms > now))
  return {
    reminders: wanted.slice(0, slots),
    topUpAt: topUpAt === Infinity ? null : topUpAt,
    untouched,
  }
}

/** What to remember of a plan for the next one. */
export const issuedOf = ({ reminders, untouched }: ReminderPlan): Issued[] => [
  ...untouched,
  ...reminders.flatMap(({ id, alert, service, fireAt, twins }) => {
    const { tripId, serviceDate, scheduledAt } = service
    const owners = [{ id, alertId: alert.id }, ...twins]
    return owners.map((owner) => ({ ...owner, tripId, serviceDate, scheduledAt, fireAt }))
  }),
]
