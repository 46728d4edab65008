import { useComingTrips } from '@/hooks/saved/useComingTrips'
import { useKeptJourneys } from '@/hooks/saved/useKeptJourneys'
import { useSavedTimes } from '@/hooks/saved/useSavedTimes'
import type { DirectedRoute } from '@/utils/saved/savedRoute'

/** The coming trips of a route that is shown by itself. Out of view, it asks the server nothing. */
export const useLiveRoute = (route: DirectedRoute, inView = true) => {
  const journeys = useKeptJourneys([route])
  const times = useSavedTimes(route.id, inView ? [route] : [], inView ? journeys : [])
  return useComingTrips(route, times, journeys[0])
}
