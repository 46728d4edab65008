import { alertsReplySchema } from '@halfpast/contract/live'
import { routeLiveReplySchema, routeReplySchema } from '@halfpast/contract/routeMap'
import { HOUR_MS } from '@halfpast/contract/time'
import { queryOptions } from '@tanstack/react-query'

import { request } from '@/api/client'
import { keptRecent } from '@/api/offline/cache'

const pathOf = (routeId: string) => `/routes/${encodeURIComponent(routeId)}`

export const routeQuery = (routeId: string) =>
  queryOptions({
    ...keptRecent(routeReplySchema),
    queryFn: ({ signal }) => request(routeReplySchema, pathOf(routeId), { signal }),
    queryKey: ['route', routeId],
    staleTime: HOUR_MS,
  })

export const routeLiveQuery = (routeId: string, direction: number) =>
  queryOptions({
    ...keptRecent(routeLiveReplySchema),
    queryFn: ({ signal }) =>
      request(routeLiveReplySchema, `${pathOf(routeId)}/live`, {
        searchParams: { direction },
        signal,
      }),
    queryKey: ['routeLive', routeId, direction],
  })

/** An alert's id is made from its text, so the texts are fetched again only when the ids change. */
export const routeAlertsQuery = (routeId: string, alertIds: string[]) =>
  queryOptions({
    ...keptRecent(alertsReplySchema),
    enabled: alertIds.length > 0,
    queryFn: ({ signal }) => request(alertsReplySchema, `${pathOf(routeId)}/alerts`, { signal }),
    queryKey: ['routeAlerts', routeId, ...alertIds],
  })
