import type { Disruption } from '@halfpast/contract/live'
import type { RideVariant, Schedule } from '@halfpast/contract/schedule'
import { statusOf } from '@halfpast/contract/status'
import { isoFromSec, secFromMs, serviceDayStartSec } from '@halfpast/contract/time'

import { SECOND_MS } from '@/constants/time'
import { WEEK } from '@/utils/alerts/departureAlert'
import type { Ride } from '@/utils/alerts/ride'
import type { Call } from '@/utils/calls/call'
import type { Run } from '@/utils/runs'

/** One run's departure from a watched stop. Times are epoch milliseconds. */
export interface Service extends Run {
  headsign: string
  scheduledAt: number
  /** The expected time, or else the scheduled one. */
  leavesAt: number
  delaySec: number | null
  lastSeenLateSec: number | undefined
  disruption: Disruption | null
  /** Null for a ride with no destination, and in a schedule that version 1.0 kept. */
  ride: { variant: RideVariant; ms: number; continuesAs: string | undefined } | null
}

const unpack = ({ calls, changes, dates, variants }: Schedule) => {
  const changeOf = new Map(changes.map((each) => [each.call * dates.length + each.day, each]))
  const starts = dates.map(serviceDayStartSec)
  const services: Service[] = []

  calls.forEach((call, index) => {
    const { continuesAs, departureSec, headsign, rideSec = 0, tripId } = call
    const variant = variants[call.variant ?? -1]
    const ride = variant ? { variant, ms: rideSec * SECOND_MS, continuesAs } : null

    for (const day of call.days) {
      const [serviceDate, startSec] = [dates[day], starts[day]]
      if (!serviceDate || !startSec) continue
      const change = changeOf.get(index * dates.length + day)
      const scheduledAt = (startSec + departureSec) * SECOND_MS
      services.push({
        tripId,
        serviceDate,
        headsign,
        scheduledAt,
        leavesAt: scheduledAt + (change?.delaySec ?? 0) * SECOND_MS,
        delaySec: change?.delaySec ?? null,
        lastSeenLateSec: change?.lastSeenLateSec,
        disruption: change?.disruption ?? null,
        ride,
      })
    }
  })
  return services.sort((a, b) => a.leavesAt - b.leavesAt)
}

const unpacked = new WeakMap<Schedule, Service[]>()

/** Every service of a schedule, those that have left too, in the order in which they leave. */
export const servicesOf = (schedule: Schedule) => {
  const services = unpacked.get(schedule) ?? unpack(schedule)
  unpacked.set(schedule, services)
  return services
}

/** The first service that a rider who is at the stop at `ms` can take. */
export const firstServiceFrom = (schedule: Schedule, ms: number) =>
  servicesOf(schedule).find(
    ({ leavesAt, lastSeenLateSec = 0, disruption }) =>
      leavesAt + lastSeenLateSec * SECOND_MS >= ms && !disruption,
  )

/** At the watched stop, or `laterMs` further on. Its times are written as the server writes them. */
export const serviceCall = (
  { delaySec, disruption, lastSeenLateSec, leavesAt, scheduledAt }: Service,
  laterMs = 0,
): Call => ({
  delaySec: delaySec ?? 0,
  expectedAt: delaySec === null ? null : isoFromSec(secFromMs(leavesAt + laterMs)),
  lastSeenLateSec,
  notStopping: disruption !== null && disruption !== 'cancelled',
  scheduledAt: isoFromSec(secFromMs(scheduledAt + laterMs)),
  status: statusOf(delaySec, disruption !== null),
})

export const routeOf = (service: Service, ride: Ride) => service.ride?.variant.route ?? ride.route

/** A schedule with what a later one, of some of the same runs, knows of those. */
export const withChangesOf = (schedule: Schedule, later: Schedule): Schedule => {
  const keyOf = (call?: Schedule['calls'][number]) => `${call?.tripId} ${call?.departureSec}`
  const keys = schedule.calls.map(keyOf)
  const renewed = new Set(later.calls.map(keyOf))
  const moved = later.changes.map((change) => ({
    ...change,
    call: keys.indexOf(keyOf(later.calls[change.call])),
    day: schedule.dates.indexOf(later.dates[change.day] ?? ''),
  }))
  const changes = [
    ...schedule.changes.filter(({ call }) => !renewed.has(keyOf(schedule.calls[call]))),
    ...moved.filter(({ call, day }) => call >= 0 && day >= 0),
  ]
  return { ...schedule, changes }
}

/** False for one that stands in for a timetable with a few services. */
export const coversWeek = ({ dates }: Schedule) => dates.length > WEEK.length
