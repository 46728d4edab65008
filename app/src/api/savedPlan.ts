import type { Itinerary, PlanReply } from '@halfpast/contract/plan'
import { rideTimesReplySchema } from '@halfpast/contract/rideTimes'
import { queryOptions } from '@tanstack/react-query'

import { keepReply, keptPinned, keptRecent, lastReply } from '@/api/offline/cache'
import { fetchPlan, rideTimesQuery } from '@/api/plan'
import { onReply, queryClient } from '@/api/queryClient'
import { trueNow } from '@/stores/clock'
import {
  listFor,
  type SavedPlan,
  savedPlanOf,
  savedPlanSchema,
  waysOf,
} from '@/utils/saved/savedPlan'
import { directed, type DirectedRoute, type SavedRoute } from '@/utils/saved/savedRoute'

const PLAN_KEY = 'plan'

const search = async (route: DirectedRoute, signal: AbortSignal): Promise<SavedPlan> => {
  const [plan, kept] = await Promise.all([
    fetchPlan(route, signal),
    lastReply(savedPlanQuery(route)),
  ])
  return savedPlanOf(listFor(plan, route), waysOf(kept?.reply), trueNow())
}

export const savedPlanQuery = (route: DirectedRoute) =>
  queryOptions({
    ...keptPinned(savedPlanSchema),
    queryFn: ({ signal }) => search(route, signal),
    queryKey: [PLAN_KEY, route.id, ...(route.isReturn ? ['return'] : [])],
  })

/** Keeps the way that the rider chose, and finds one back, so that both work with no connection. */
export const keepNewRoute = (route: SavedRoute, chosen: Itinerary, plan: PlanReply) => {
  const listed = listFor(plan, route)
  return Promise.all([
    keepReply(savedPlanQuery(directed(route, false)), savedPlanOf(listed, [chosen], 0), {
      provisional: true,
    }),
    queryClient.prefetchQuery(savedPlanQuery(directed(route, true))),
  ])
}

export const onSearch = (listener: () => void) =>
  onReply(PLAN_KEY, (isFetched) => isFetched && listener())

/**
 * The live times behind one list or card. The trips are no part of the key, so that what is known of
 * them outlasts one leaving, a lost connection and a restart.
 */
export const savedTimesQuery = (place: string, trips: Itinerary[] = []) => {
  const { enabled, queryFn } = rideTimesQuery(trips, undefined)
  return queryOptions({
    ...keptRecent(rideTimesReplySchema),
    enabled,
    queryFn,
    queryKey: ['savedTimes', place] as (string | undefined)[],
  })
}
