import { compareOptions } from '@halfpast/contract/comparison'
import type { Followed } from '@halfpast/contract/follow'
import type { LiveStamp } from '@halfpast/contract/live'
import { isRide, type Itinerary, type Leg } from '@halfpast/contract/plan'
import { durationMinOf } from '@halfpast/contract/ranking'
import type { RideTimesReply } from '@halfpast/contract/rideTimes'
import { MINUTE_MS, secFromIso } from '@halfpast/contract/time'

import { SECOND_MS } from '@/constants/time'
import { awaitedUntilMs } from '@/utils/calls/call'
import { isArriveBy, type Journey, type When } from '@/utils/plan/journey'

/** An itinerary as it was planned, or on its live times. */
export type Option = Itinerary & Partial<Followed>

type Lists<Each> = Record<'itineraries' | 'alternatives', Each[]>
type Question = Pick<Journey, 'modeFilter' | 'priority' | 'when'>

export const departMs = ({ departAt }: Itinerary) => Date.parse(departAt)
export const arriveMs = ({ arriveAt }: Itinerary) => Date.parse(arriveAt)
export const ridesOf = ({ legs }: Itinerary) => legs.filter(isRide)

export const minutesOf = ({ endAt, startAt }: Leg) =>
  durationMinOf({ arriveSec: secFromIso(endAt), departSec: secFromIso(startAt) })

/** A way is where the rider gets on and off, whatever the time and the route numbers. */
export const wayKey = (option: Itinerary) =>
  ridesOf(option)
    .map(({ fromStopId, toStopId }) => `${fromStopId}>${toStopId}`)
    .join()

/** Live times, unless they are older than a search. Another server may be a poll behind the one that searched. */
export const timesSince = (search: LiveStamp | undefined, times: RideTimesReply | undefined) =>
  search && times && Date.parse(times.asOf) < Date.parse(search.asOf) ? undefined : times

export const allOptions = <Each>(reply: Lists<Each>) => [
  ...reply.itineraries,
  ...reply.alternatives,
]

/** The server's word that a vehicle has not left holds this long past its time, should no more come. */
const NOT_LEFT_HOLDS_MS = MINUTE_MS

/** Whether the first vehicle has left the rider's stop. */
export const vehicleHasLeft = (option: Option, nowMs: number) => {
  const [ride] = ridesOf(option)
  if (!ride) return false
  const graceMs = option.vehicleHasLeft === false ? NOT_LEFT_HOLDS_MS : 0
  return option.vehicleHasLeft || nowMs > awaitedUntilMs(ride.departure) + graceMs
}

/** A brisk walk makes up this much. */
export const HURRY_MS = MINUTE_MS

/** Whether a rider who is still at the origin has missed it. */
export const hasLeft = (option: Option, nowMs: number) =>
  vehicleHasLeft(option, nowMs) ||
  (ridesOf(option).length > 0 && nowMs > departMs(option) + HURRY_MS)

/** The list for a journey's priority and mode. Past options stay only for a rider who asked about the past. */
export const comparedOptions = <Each extends Option>(
  reply: Lists<Each>,
  journey: Question,
  nowMs: number,
) => {
  const choice = { ...journey, arriveBy: isArriveBy(journey) }
  const sound = allOptions(reply).filter(({ broken }) => !broken)
  const toCome = compareOptions(
    sound.filter((option) => !hasLeft(option, nowMs)),
    choice,
  )
  const isForNow = (journey.when?.kind ?? 'now') === 'now'
  return toCome.length > 0 || isForNow ? toCome : compareOptions(sound, choice)
}

export const shownOptions = <Each extends Option>(
  reply: Lists<Each>,
  journey: Question,
  nowMs: number,
) => comparedOptions(reply, journey, nowMs).map(({ option }) => option)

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
