import { savedPlanQuery } from '@/api/plan'
import { LIVE_POLL_MS } from '@/constants/time'
import { useSavedRoute } from '@/hooks/saved/useSavedRoute'
import { useLiveQuery } from '@/hooks/useLiveQuery'

/** A saved route's itineraries from now, or without a connection the last ones. */
export const useSavedRoutePlan = (id: string | undefined, pollMs = LIVE_POLL_MS) => {
  const route = useSavedRoute(id)
  const query = useLiveQuery({
    ...savedPlanQuery(route),
    refetchInterval: pollMs,
    staleTime: pollMs / 3,
  })
  return { route, query }
}
