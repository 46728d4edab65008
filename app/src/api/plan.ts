import {
  type Itinerary,
  type PlanReply,
  planReplySchema,
  type PlanRequest,
} from '@halfpast/contract/plan'
import { rideKey, rideTimesReplySchema, rideTimesRequestOf } from '@halfpast/contract/rideTimes'
import { hashKey, queryOptions, skipToken } from '@tanstack/react-query'

import { request } from '@/api/client'
import { keptPinned } from '@/api/offline/cache'
import { patchRoute } from '@/stores/savedRoutes'
import { NOW, type Journey } from '@/utils/plan/journey'
import { barePlace } from '@/utils/plan/places'
import { firstRideOf, type SavedRoute } from '@/utils/saved/savedRoute'
import { isoOf } from '@/utils/timeText'

const fetchPlan = (
  { destination, modeFilter, origin, priority, when }: Journey,
  signal: AbortSignal,
) => {
  const json: PlanRequest = {
    destination: barePlace(destination),
    modeFilter,
    origin: barePlace(origin),
    priority,
  }
  if (when?.kind === 'depart') json.departAt = isoOf(when.atMs)
  if (when?.kind === 'arrive') json.arriveBy = isoOf(when.atMs)
  return request(planReplySchema, '/plan', { json, method: 'post', signal })
}

/** One reply holds the options for every priority and mode, so neither is part of the key. */
export const planQuery = (journey: Journey | null) => {
  const ends = journey ? [journey.origin, journey.destination] : []
  const question = hashKey([...ends.map((end) => (end.isHere ? null : end)), journey?.when ?? NOW])

  return queryOptions<PlanReply>({
    // A rider who walks on has not asked anything new, and keeps the list until the next one comes.
    placeholderData: (reply, previous) => (previous?.queryKey[1] === question ? reply : undefined),
    queryFn: journey ? ({ signal }) => fetchPlan(journey, signal) : skipToken,
    queryKey: ['journey', question, ends],
  })
}

/** Each search's times are a query of their own, so that none from before it can move its options. */
export const rideTimesQuery = (options: readonly Itinerary[], searchedAt: string | undefined) => {
  const json = rideTimesRequestOf(options)
  return queryOptions({
    enabled: json.rides.length > 0,
    queryFn: ({ signal }) =>
      request(rideTimesReplySchema, '/plan/times', { json, method: 'post', signal }),
    queryKey: ['rideTimes', searchedAt, json.rides.map(rideKey).join()],
  })
}

const renewPlan = async (route: SavedRoute, signal: AbortSignal) => {
  const plan = await fetchPlan(route, signal)
  const [best] = plan.itineraries
  const firstRide = best ? firstRideOf(best) : route.firstRide
  if (JSON.stringify(firstRide) !== JSON.stringify(route.firstRide))
    patchRoute(route.id, { firstRide })
  return plan
}

export const savedPlanQuery = (route: SavedRoute | undefined) =>
  queryOptions({
    ...keptPinned(planReplySchema, (plan) =>
      plan.itineraries.length > 0 ? { ...plan, alternatives: [] } : null,
    ),
    queryFn: route ? ({ signal }) => renewPlan(route, signal) : skipToken,
    queryKey: ['plan', route?.id],
  })
