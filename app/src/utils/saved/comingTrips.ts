import { type Followed, withLiveTimes } from '@halfpast/contract/follow'
import type { Itinerary, Priority } from '@halfpast/contract/plan'
import {
  COMPARISON_WINDOW_SEC,
  MAX_ITINERARIES,
  ORDER,
  outcomeOf,
} from '@halfpast/contract/ranking'
import { rideKey, type RideTimesReply } from '@halfpast/contract/rideTimes'
import { HOUR_MS, MINUTE_MS } from '@halfpast/contract/time'

import { distinctBy } from '@/utils/distinctBy'
import { arriveMs, departMs, ridesOf, timesSince } from '@/utils/plan/options'
import { bestFirst, type SavedPlan, waysOf } from '@/utils/saved/savedPlan'
import { retimed, type SavedTrip, savedTrip } from '@/utils/saved/timetableTrips'

const SEARCH_LASTS_MS = 10 * MINUTE_MS
/** A trip that is delayed by this much may no longer be the best. */
const SLIP_MS = 5 * MINUTE_MS
const LATER_TRIPS = 2

/** What the phone holds for one direction of a saved route. */
export interface KeptJourney {
  plan: SavedPlan | undefined
  scheduled: SavedTrip[]
}

type Times = RideTimesReply | undefined
type ComingTrip = SavedTrip & Followed

const isOnFoot = (trip: Itinerary) => ridesOf(trip).length === 0

const follow = (trip: SavedTrip, times: Times): ComingTrip => ({
  ...withLiveTimes(trip, times),
  way: trip.way,
})

const canCatch = (trip: ComingTrip, nowMs: number) =>
  isOnFoot(trip) || (!trip.broken && !trip.vehicleHasLeft && departMs(trip) >= nowMs)

export const hasTimesFor = (trip: Itinerary, times: Times) =>
  ridesOf(trip).every((leg) => times?.rides[rideKey(leg)] !== undefined)

/** A search for a trip that is hours off lasts longer. */
const isCurrent = ({ itineraries, searchedAt }: SavedPlan, nowMs: number) => {
  const isFarOff = itineraries.every((option) => departMs(option) > nowMs + HOUR_MS)
  return Math.abs(nowMs - searchedAt) < (isFarOff ? HOUR_MS : SEARCH_LASTS_MS)
}

/** The best first. */
const plannedTrips = (plan: SavedPlan, times: Times, nowMs: number) => {
  const newer = timesSince(plan, times)
  return bestFirst(plan).map((option) =>
    follow(isOnFoot(option) ? retimed(option, [], nowMs) : savedTrip(option), newer),
  )
}

/** Whether the last search is old, or its best trip has gone, broken or slipped. */
export const needsSearch = (plan: SavedPlan | undefined, times: Times, nowMs: number) => {
  // It is renewed a minute early, so that the card never does without one.
  if (!plan || !isCurrent(plan, nowMs + MINUTE_MS)) return true
  const [[planned], [best]] = [bestFirst(plan), plannedTrips(plan, times, nowMs)]
  if (!planned || !best || isOnFoot(best)) return false
  return !canCatch(best, nowMs) || arriveMs(best) - arriveMs(planned) >= SLIP_MS
}

const byArrival = (a: Itinerary, b: Itinerary) =>
  arriveMs(a) - arriveMs(b) || departMs(b) - departMs(a)

/** By arrival, without those that another beats by leaving no sooner. */
const unbeaten = (trips: ComingTrip[]) =>
  [...trips].sort(byArrival).reduce<ComingTrip[]>((kept, trip) => {
    const last = kept.at(-1)
    return !last || departMs(trip) >= departMs(last) + MINUTE_MS ? [...kept, trip] : kept
  }, [])

/** Of the trips that leave about when the soonest to arrive does, the one that a priority puts first. */
const bestKept = (trips: ComingTrip[], priority: Priority = 'fastest') => {
  const [soonest] = unbeaten(trips)
  if (!soonest || priority === 'fastest') return undefined
  const untilSec = outcomeOf(soonest).departSec + COMPARISON_WINDOW_SEC
  return trips
    .filter((trip) => outcomeOf(trip).departSec <= untilSec)
    .sort((a, b) => ORDER[priority](outcomeOf(a), outcomeOf(b)))[0]
}

/**
 * What a saved route shows. The `lead` arrives soonest on the best way of a current search, or
 * else of those that are kept. `later` follow it, and `options` are for the Itinerary screen.
 */
export const comingTrips = ({ plan, scheduled }: KeptJourney, times: Times, nowMs: number) => {
  const catchable = (trips: ComingTrip[]) => trips.filter((trip) => canCatch(trip, nowMs))
  const walks = waysOf(plan)
    .filter(isOnFoot)
    .map((way) => retimed(way, [], nowMs))
  const kept = catchable([...scheduled, ...walks].map((trip) => follow(trip, times)))

  const isSearched = plan !== undefined && isCurrent(plan, nowMs)
  const planned = plan && (isSearched || kept.length === 0) ? plannedTrips(plan, times, nowMs) : []
  const [best] = isSearched ? catchable(planned.slice(0, 1)) : []
  // A search that passed over a sooner trip may have known that it is late or cancelled.
  const trusted = kept.filter(
    (trip) => !best || arriveMs(trip) > arriveMs(best) || hasTimesFor(trip, times),
  )

  const all = distinctBy([...catchable(planned), ...trusted], ({ id }) => id)
  const chosen = best ?? bestKept(all, plan?.priority)
  const [lead, ...later] = unbeaten(chosen ? all.filter(({ way }) => way === chosen.way) : all)
  const others = [...catchable(planned).sort(byArrival), ...later]
  return {
    lead,
    later: later.slice(0, LATER_TRIPS),
    options: lead ? distinctBy([lead, ...others], ({ id }) => id).slice(0, MAX_ITINERARIES) : [],
  }
}

/** The trips whose live times a card depends on: those that it shows, and those that times rule out. */
export const tripsToFollow = (kept: KeptJourney, times: Times, nowMs: number): Itinerary[] => [
  ...[undefined, times].flatMap((known) => {
    const { later, lead } = comingTrips(kept, known, nowMs)
    return lead ? [lead, ...later] : []
  }),
  ...(kept.plan && isCurrent(kept.plan, nowMs) ? bestFirst(kept.plan).slice(0, 1) : []),
]
