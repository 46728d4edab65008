import { stopDetailSchema } from '@halfpast/contract/network'
import { HOUR_MS } from '@halfpast/contract/time'
import { useQuery } from '@tanstack/react-query'

import { request } from '@/api/client'

export const useStopRoutes = (stopId: string) =>
  useQuery({
    queryFn: async ({ signal }) =>
      (await request(stopDetailSchema, `/stops/${encodeURIComponent(stopId)}`, { signal })).routes,
    queryKey: ['stopRoutes', stopId],
    staleTime: HOUR_MS,
  })
