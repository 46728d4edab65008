import { isRide, type Itinerary, type PlanReply } from '@halfpast/contract/plan'
import { rankItineraries } from '@halfpast/contract/ranking'
import { MINUTE_MS } from '@halfpast/contract/time'

import { SECOND_MS } from '@/constants/time'
import { isArriveBy, type Journey, type When } from '@/utils/plan/journey'

export const departMs = ({ departAt }: Itinerary) => Date.parse(departAt)
export const arriveMs = ({ arriveAt }: Itinerary) => Date.parse(arriveAt)
export const ridesOf = ({ legs }: Itinerary) => legs.filter(isRide)

export const allOptions = (reply: PlanReply) => [...reply.itineraries, ...reply.alternatives]

/** A brisk walk makes up a minute, but nothing brings back a ride that has gone. */
export const hasLeft = (option: Itinerary, nowMs: number) => {
  const [ride] = ridesOf(option)
  return (
    ride !== undefined && nowMs > Math.min(Date.parse(ride.startAt), departMs(option) + MINUTE_MS)
  )
}

/** The list for a journey's priority and mode. Past options stay only for a rider who asked about the past. */
export const shownOptions = (reply: PlanReply, journey: Journey, nowMs: number) => {
  const choice = { ...journey, arriveBy: isArriveBy(journey) }
  const all = allOptions(reply)
  const toCome = rankItineraries(
    all.filter((option) => !hasLeft(option, nowMs)),
    choice,
  )
  const isForNow = (journey.when?.kind ?? 'now') === 'now'
  return toCome.length > 0 || isForNow ? toCome : rankItineraries(all, choice)
}

/** The times that give the options before and after these. Null for a walk, which suits any time. */
export const neighbouringTimes = (
  options: Itinerary[],
): Record<'earlier' | 'later', When> | null => {
  const timed = options.filter((option) => ridesOf(option).length > 0)
  if (timed.length === 0) return null
  return {
    earlier: { atMs: Math.min(...timed.map(arriveMs)) - SECOND_MS, kind: 'arrive' },
    later: { atMs: Math.max(...timed.map(departMs)) + SECOND_MS, kind: 'depart' },
  }
}

/** The earliest arrival of a list, or for arrive-by its latest departure. */
export const bestTimeMs = (options: Itinerary[], journey: Pick<Journey, 'when'>) => {
  if (options.length === 0) return null
  return isArriveBy(journey)
    ? Math.max(...options.map(departMs))
    : Math.min(...options.map(arriveMs))
}
