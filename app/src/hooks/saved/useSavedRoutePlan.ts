import { skipToken } from '@tanstack/react-query'

import { fetchPlan } from '@/api/plan'
import { LIVE_POLL_MS } from '@/constants/time'
import { useKeptQuery } from '@/hooks/saved/useKeptQuery'
import { useSavedRoute } from '@/hooks/saved/useSavedRoute'
import { keptPlans } from '@/stores/keptReplies'
import { patchRoute } from '@/stores/savedRoutes'
import { firstRideOf, type SavedRoute } from '@/utils/saved/savedRoute'

const renewPlan = async (route: SavedRoute, signal: AbortSignal) => {
  const plan = await fetchPlan(route, signal)
  const [best] = plan.itineraries
  if (best) {
    const firstRide = firstRideOf(best)
    if (JSON.stringify(firstRide) !== JSON.stringify(route.firstRide))
      patchRoute(route.id, { firstRide })
    await keptPlans.keep(route.id, { ...plan, alternatives: [] })
  }
  return plan
}

/** A saved route's itineraries from now, or without a connection the last ones. */
export const useSavedRoutePlan = (id: string | undefined, pollMs = LIVE_POLL_MS) => {
  const route = useSavedRoute(id)
  const query = useKeptQuery(keptPlans, route?.id, {
    queryKey: ['saved-route-plan', id],
    queryFn: route ? ({ signal }) => renewPlan(route, signal) : skipToken,
    refetchInterval: pollMs,
    staleTime: pollMs / 3,
  })
  return { route, query }
}
