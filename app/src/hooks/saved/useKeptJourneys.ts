import type { RideLeg } from '@halfpast/contract/plan'
import { MINUTE_MS } from '@halfpast/contract/time'
import { useQueries } from '@tanstack/react-query'

import { savedPlanQuery } from '@/api/savedPlan'
import { scheduleQuery } from '@/api/schedule'
import { useNow } from '@/hooks/useNow'
import { rideOfLeg, scheduleKey } from '@/utils/alerts/ride'
import { distinctBy } from '@/utils/distinctBy'
import type { KeptJourney } from '@/utils/saved/comingTrips'
import { ridesOfWay, waysOf } from '@/utils/saved/savedPlan'
import type { DirectedRoute } from '@/utils/saved/savedRoute'
import { timetableTrips } from '@/utils/saved/timetableTrips'

const dataOf = <Data>(results: { data: Data }[]) => results.map(({ data }) => data)

/** What the phone holds for each route. It asks the server nothing. */
export const useKeptJourneys = (routes: DirectedRoute[]): KeptJourney[] => {
  const minute = useNow(MINUTE_MS)
  const plans = useQueries({
    combine: dataOf,
    queries: routes.map((route) => ({ ...savedPlanQuery(route), enabled: false })),
  })
  const rides = distinctBy(plans.flatMap(waysOf).flatMap(ridesOfWay), scheduleKey)
  const schedules = useQueries({
    combine: dataOf,
    queries: rides.map((ride) => ({ ...scheduleQuery(ride), enabled: false })),
  })

  const keys = rides.map(scheduleKey)
  const scheduleOf = (leg: RideLeg) => schedules[keys.indexOf(scheduleKey(rideOfLeg(leg)))]
  return plans.map((plan) => ({
    plan,
    scheduled: waysOf(plan).flatMap((way) => timetableTrips(way, scheduleOf, minute)),
  }))
}
