import { departuresReplySchema, type DeparturesQuery } from '@halfpast/contract/live'
import { stopDetailSchema } from '@halfpast/contract/network'
import { HOUR_MS } from '@halfpast/contract/time'
import { queryOptions } from '@tanstack/react-query'

import { request } from '@/api/client'
import { keptRecent } from '@/api/offline/cache'
import type { BoardChoice } from '@/utils/stop/board'
import { isoOf } from '@/utils/timeText'

const fetchBoard = (searchParams: DeparturesQuery, signal: AbortSignal) =>
  request(departuresReplySchema, '/departures', { searchParams, signal })

export const boardQuery = (stopId: string) =>
  queryOptions({
    ...keptRecent(departuresReplySchema),
    queryFn: ({ signal }) => fetchBoard({ stopId }, signal),
    queryKey: ['departures', stopId],
  })

export const chosenBoardQuery = (stopId: string, { atMs, limit, route }: BoardChoice) => {
  const at = atMs === undefined ? undefined : isoOf(atMs)
  return queryOptions({
    queryFn: ({ signal }) => fetchBoard({ at, limit, routeId: route?.id, stopId }, signal),
    queryKey: ['chosenDepartures', stopId, route?.id, at, limit],
  })
}

export const stopRoutesQuery = (stopId: string) =>
  queryOptions({
    queryFn: async ({ signal }) =>
      (await request(stopDetailSchema, `/stops/${encodeURIComponent(stopId)}`, { signal })).routes,
    queryKey: ['stopRoutes', stopId],
    staleTime: HOUR_MS,
  })
