import { MINUTE_MS } from '@halfpast/contract/time'
import { useQueries } from '@tanstack/react-query'
import { useEffect } from 'react'

import { savedPlanQuery, savedTimesQuery } from '@/api/savedPlan'
import { useInFront } from '@/hooks/useInFront'
import { useLiveQuery } from '@/hooks/useLiveQuery'
import { useNow } from '@/hooks/useNow'
import { timesEveryMs } from '@/utils/plan/pace'
import {
  hasTimesFor,
  type KeptJourney,
  needsSearch,
  tripsToFollow,
} from '@/utils/saved/comingTrips'
import type { DirectedRoute } from '@/utils/saved/savedRoute'

/**
 * Keeps the routes that are in view current: one request follows all their trips, and a route is
 * searched only when `needsSearch` says so, at most once a minute. `place` names the list or card.
 */
export const useSavedTimes = (place: string, routes: DirectedRoute[], journeys: KeptJourney[]) => {
  const now = useNow()
  const [known] = useQueries({ queries: [savedTimesQuery(place)] })
  const trips = journeys.flatMap((journey) => tripsToFollow(journey, known.data, now))
  const query = useLiveQuery({
    ...savedTimesQuery(place, trips),
    refetchInterval: timesEveryMs(trips, now),
  })
  const { data: times, refetch } = query
  const inFront = useInFront()

  useQueries({
    queries: routes.map((route, index) => ({
      ...savedPlanQuery(route),
      enabled: needsSearch(journeys[index]?.plan, times, now),
      refetchInterval: MINUTE_MS,
      staleTime: MINUTE_MS,
    })),
    subscribed: inFront,
  })

  const unknown = trips.flatMap((trip) => (hasTimesFor(trip, times) ? [] : trip.id)).join()
  useEffect(() => {
    if (inFront && unknown) void refetch({ cancelRefetch: false })
  }, [inFront, refetch, times, unknown])

  return query
}

export type SavedTimes = ReturnType<typeof useSavedTimes>
