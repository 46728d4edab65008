import { departuresReplySchema } from '@halfpast/contract/live'
import { stopDetailSchema } from '@halfpast/contract/network'
import { HOUR_MS } from '@halfpast/contract/time'
import { queryOptions } from '@tanstack/react-query'

import { request } from '@/api/client'
import { keptRecent } from '@/api/offline/cache'

export const boardQuery = (stopId: string) =>
  queryOptions({
    ...keptRecent(departuresReplySchema),
    queryFn: ({ signal }) =>
      request(departuresReplySchema, '/departures', { searchParams: { stopId }, signal }),
    queryKey: ['departures', stopId],
  })

export const stopRoutesQuery = (stopId: string) =>
  queryOptions({
    queryFn: async ({ signal }) =>
      (await request(stopDetailSchema, `/stops/${encodeURIComponent(stopId)}`, { signal })).routes,
    queryKey: ['stopRoutes', stopId],
    staleTime: HOUR_MS,
  })
