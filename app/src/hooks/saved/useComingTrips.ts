import { useQuery } from '@tanstack/react-query'

import { savedPlanQuery } from '@/api/savedPlan'
import { LIVE_POLL_MS } from '@/constants/time'
import type { SavedTimes } from '@/hooks/saved/useSavedTimes'
import { useNow } from '@/hooks/useNow'
import { timesSince } from '@/utils/plan/options'
import { comingTrips, type KeptJourney } from '@/utils/saved/comingTrips'
import type { DirectedRoute } from '@/utils/saved/savedRoute'

const NOTHING_KEPT: KeptJourney = { plan: undefined, scheduled: [] }

/** A saved route's coming trips. `stamp` is for a `<LiveScope>`. */
export const useComingTrips = (route: DirectedRoute, times: SavedTimes, kept = NOTHING_KEPT) => {
  const now = useNow()
  const { error, refetch } = useQuery({ ...savedPlanQuery(route), enabled: false })
  const { plan } = kept
  const isJustSearched = plan !== undefined && now - plan.searchedAt < LIVE_POLL_MS && !times.error

  return {
    ...comingTrips(kept, times.data, now),
    search: { data: plan, error, refetch },
    stamp: {
      data: plan && { ...plan, ...timesSince(plan, times.data) },
      hasFailed: times.error !== null,
      outdated: !isJustSearched && (!times.data || times.outdated),
    },
  }
}

export type ComingTrips = ReturnType<typeof useComingTrips>
