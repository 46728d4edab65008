import type { CallTime, TripStop } from '@halfpast/contract/live'
import { statusOf } from '@halfpast/contract/status'
import { MINUTE_MS, secFromIso } from '@halfpast/contract/time'
import type { PairRide } from '@halfpast/contract/trains'

import { SECOND_MS } from '@/constants/time'
import { isoOf } from '@/utils/timeText'

/** A run at a stop. A `Departure` and each end of a ride leg are one as they come. */
export interface Call extends CallTime {
  /** It runs, but misses the rider's stop. Its status is `cancelled`. */
  notStopping?: boolean
}

export type CallStatus = Omit<Call, 'scheduledAt' | 'expectedAt'>

/** The time to show. A run last seen late may have caught up, so its time is the timetable's. */
export const callMs = ({ expectedAt, scheduledAt }: Call) => Date.parse(expectedAt ?? scheduledAt)

/** Until when the vehicle may be yet to come. */
export const awaitedUntilMs = (call: Call) => callMs(call) + (call.lastSeenLateSec ?? 0) * SECOND_MS

export const isStillListed = (call: Call, nowMs: number) => awaitedUntilMs(call) > nowMs - MINUTE_MS

export const departureCall = (stop: TripStop): Call => ({ ...stop, notStopping: stop.skipped })

export const arrivalCall = (stop: TripStop): Call => {
  const { expectedArrivalAt: expectedAt, scheduledArrivalAt: scheduledAt } = stop
  const delaySec = expectedAt === null ? null : secFromIso(expectedAt) - secFromIso(scheduledAt)
  return {
    delaySec: delaySec ?? 0,
    expectedAt,
    lastSeenLateSec: stop.lastSeenLateSec,
    notStopping: stop.skipped,
    scheduledAt,
    status: statusOf(delaySec, stop.status === 'cancelled'),
  }
}

/** A train between two stations, at the first. */
export const pairCall = (ride: PairRide): Call => ({
  ...ride,
  expectedAt: ride.status === 'scheduled' ? null : ride.departAt,
  notStopping: ride.skips !== null,
  scheduledAt: isoOf(Date.parse(ride.departAt) - ride.delaySec * SECOND_MS),
})
