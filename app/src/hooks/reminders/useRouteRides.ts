import { HOUR_MS, MINUTE_MS } from '@halfpast/contract/time'
import { useQueries, useQuery } from '@tanstack/react-query'

import { planQuery } from '@/api/plan'
import { savedPlanQuery } from '@/api/savedPlan'
import { scheduleQuery } from '@/api/schedule'
import { useToday } from '@/hooks/plan/useToday'
import { useSavedRoute } from '@/hooks/saved/useSavedRoute'
import { windowAfter } from '@/utils/alerts/alertWindow'
import type { DepartureAlert } from '@/utils/alerts/departureAlert'
import { type Ride, rideSchema, scheduleKey } from '@/utils/alerts/ride'
import { remindersPerDay } from '@/utils/alerts/watched'
import { distinctBy } from '@/utils/distinctBy'
import { bestFirst, firstRidesOf, listFor, waysOf } from '@/utils/saved/savedPlan'
import { directed } from '@/utils/saved/savedRoute'

export type RouteRide = Ride & Pick<DepartureAlert, 'isReturn'>

const isAwaited = (query: { isLoading: boolean; errorUpdateCount: number }) =>
  query.isLoading && query.errorUpdateCount === 0

/**
 * The first rides that an alert on a saved route could watch, in both directions. If its own does not
 * run in its window, `instead` is that of the best itinerary which does.
 */
export const useRouteRides = (alert: DepartureAlert, isChoosing: boolean) => {
  const route = useSavedRoute(alert.savedRouteId)
  const sides = route ? [alert.isReturn, !alert.isReturn].map((way) => directed(route, way)) : []
  const [side] = sides
  const own = useQuery({ ...scheduleQuery(alert), staleTime: HOUR_MS })
  const mayGiveWay = side !== undefined && !alert.serviceTime
  const isIdle = mayGiveWay && !!own.data && remindersPerDay(alert, own.data)?.most === 0

  const { closesAt, opensAt } = windowAfter(alert, useToday())
  const atMs = (opensAt + closesAt) / 2 + alert.leadMin * MINUTE_MS
  const planned = useQuery({
    ...planQuery(side ? { ...side, when: { atMs, kind: 'depart' } } : null),
    enabled: isIdle || isChoosing,
    staleTime: HOUR_MS,
  })
  const kept = useQueries({
    queries: sides.map((each) => ({ ...savedPlanQuery(each), enabled: false })),
  })

  const choices = sides.flatMap((each, index) => {
    const inWindow = each === side && planned.data ? bestFirst(listFor(planned.data, each)) : []
    const rides = [
      ...(each.firstRide ? [{ ...rideSchema.parse(each.firstRide), anyRoute: true }] : []),
      ...firstRidesOf([...inWindow, ...waysOf(kept[index]?.data)]),
    ]
    return distinctBy(rides, scheduleKey).map((ride) => ({ ...ride, isReturn: each.isReturn }))
  })

  const rivals = isIdle ? choices.filter(({ isReturn }) => isReturn === alert.isReturn) : []
  const schedules = useQueries({
    queries: rivals.map((ride) => ({ ...scheduleQuery(ride), staleTime: HOUR_MS })),
  })
  const isSearching =
    mayGiveWay && [own, ...(isIdle ? [planned] : []), ...schedules].some(isAwaited)
  const runs = schedules.findIndex(({ data }) => data && remindersPerDay(alert, data)?.most)

  return { choices, instead: isSearching ? undefined : rivals[runs], isSearching }
}
