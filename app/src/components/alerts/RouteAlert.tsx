import { useQuery } from '@tanstack/react-query'

import { savedPlanQuery } from '@/api/savedPlan'
import { NewAlert } from '@/components/alerts/NewAlert'
import { NothingToWatch } from '@/components/alerts/NothingToWatch'
import { firstRidesOf, waysOf } from '@/utils/saved/savedPlan'
import type { DirectedRoute } from '@/utils/saved/savedRoute'

/** Starts on the ride that the rider chose, or on the way back with the one that was found first. */
export const RouteAlert = ({ route }: { route: DirectedRoute }) => {
  const search = useQuery({
    ...savedPlanQuery(route),
    enabled: ({ state }) => !route.firstRide && !state.data,
  })
  const ride = route.firstRide ?? firstRidesOf(waysOf(search.data))[0]

  return ride ? (
    <NewAlert subject={{ ride: { ...ride, anyRoute: true }, route }} />
  ) : (
    <NothingToWatch search={search} />
  )
}
