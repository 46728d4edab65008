import type { Disruption } from '@halfpast/contract/live'
import type { Schedule } from '@halfpast/contract/schedule'
import { statusOf } from '@halfpast/contract/status'
import { serviceDayStartSec } from '@halfpast/contract/time'

import type { Call } from '@/utils/calls/call'
import { isoOf } from '@/utils/timeText'

/** One run's departure from a watched stop. Times are epoch milliseconds. */
export interface Service {
  tripId: string
  serviceDate: string
  headsign: string
  scheduledAt: number
  /** The expected time, or else the scheduled one. */
  leavesAt: number
  delaySec: number | null
  lastSeenLateSec: number | undefined
  disruption: Exclude<Disruption, 'skips_destination'> | null
}

const unpack = ({ dates, calls, changes }: Schedule) => {
  const changeOf = new Map(changes.map((each) => [each.call * dates.length + each.day, each]))
  const services: Service[] = []

  calls.forEach(({ tripId, headsign, departureSec, days }, call) => {
    for (const day of days) {
      const serviceDate = dates[day]
      const {
        delaySec = null,
        disruption = null,
        lastSeenLateSec,
      } = changeOf.get(call * dates.length + day) ?? {}
      if (!serviceDate || disruption === 'skips_destination') continue
      const scheduledAt = (serviceDayStartSec(serviceDate) + departureSec) * 1000
      const leavesAt = scheduledAt + (delaySec ?? 0) * 1000
      services.push({
        tripId,
        serviceDate,
        headsign,
        scheduledAt,
        leavesAt,
        delaySec,
        lastSeenLateSec,
        disruption,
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
      leavesAt + lastSeenLateSec * 1000 >= ms && !disruption,
  )

export const serviceCall = ({
  delaySec,
  disruption,
  lastSeenLateSec,
  leavesAt,
  scheduledAt,
}: Service): Call => ({
  delaySec: delaySec ?? 0,
  expectedAt: delaySec === null ? null : isoOf(leavesAt),
  lastSeenLateSec,
  notStopping: disruption === 'not_stopping',
  scheduledAt: isoOf(scheduledAt),
  status: statusOf(delaySec, disruption !== null),
})
