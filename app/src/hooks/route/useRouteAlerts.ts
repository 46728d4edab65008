import type { ServiceAlert } from '@halfpast/contract/live'
import { keepPreviousData, useQuery } from '@tanstack/react-query'

import { routeAlertsQuery } from '@/api/route'

const GRAVITY = { closure: 4, detour: 3, notice: 0, stop_closed: 2, stop_moved: 1 }

const byGravity = (a: ServiceAlert, b: ServiceAlert) =>
  Number(b.active) - Number(a.active) || GRAVITY[b.kind] - GRAVITY[a.kind]

/** The gravest first. While the ids are unknown, as just after a change of direction, the last alerts stay. */
export const useRouteAlerts = (routeId: string, alertIds: string[] | undefined) => {
  const { data } = useQuery({
    ...routeAlertsQuery(routeId, alertIds ?? []),
    placeholderData: keepPreviousData,
  })
  return (data?.alerts ?? []).filter(({ id }) => alertIds?.includes(id) ?? true).sort(byGravity)
}
