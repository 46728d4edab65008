import type { Itinerary, Leg, PlanReply } from '@halfpast/contract/plan'
import { MINUTE_MS } from '@halfpast/contract/time'

import { LIVE_POLL_MS } from '@/constants/time'
import { allOptions, ridesOf } from '@/utils/plan/options'

/** Further from now than this, only a cancellation or a new timetable changes a trip. */
const LIVE_REACH_MS = 90 * MINUTE_MS

const anyInReach = (legs: Pick<Leg, 'startAt' | 'endAt'>[], nowMs: number) =>
  legs.some(
    ({ endAt, startAt }) =>
      nowMs > Date.parse(startAt) - LIVE_REACH_MS && nowMs < Date.parse(endAt) + LIVE_REACH_MS,
  )

export const timesEveryMs = (options: readonly Itinerary[], nowMs: number) =>
  anyInReach(options.flatMap(ridesOf), nowMs) ? LIVE_POLL_MS : 5 * MINUTE_MS

export const searchEveryMs = (reply: PlanReply, nowMs: number) => {
  const legs = allOptions(reply).flatMap((option) => option.legs)
  const noted = reply.notes.map(({ arriveAt, departAt }) => ({
    endAt: arriveAt,
    startAt: departAt,
  }))
  return anyInReach([...legs, ...noted], nowMs) ? MINUTE_MS : 15 * MINUTE_MS
}
