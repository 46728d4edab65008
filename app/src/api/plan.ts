import {
  type Itinerary,
  type PlanReply,
  planReplySchema,
  type PlanRequest,
} from '@halfpast/contract/plan'
import { rideKey, rideTimesReplySchema, rideTimesRequestOf } from '@halfpast/contract/rideTimes'
import { hashKey, queryOptions, skipToken } from '@tanstack/react-query'

import { request } from '@/api/client'
import { queryClient } from '@/api/queryClient'
import { NOW, type Journey } from '@/utils/plan/journey'
import { barePlace } from '@/utils/plan/places'
import { isoOf } from '@/utils/timeText'

export const fetchPlan = (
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

export const hasSearched = () => queryClient.getQueriesData({ queryKey: ['journey'] }).length > 0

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
