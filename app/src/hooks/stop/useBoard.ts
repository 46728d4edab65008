import { departuresReplySchema } from '@halfpast/contract/live'

import { request } from '@/api/client'
import { keptOffline } from '@/api/queryClient'
import { useLiveQuery } from '@/hooks/useLiveQuery'

export const useBoard = (stopId: string, enabled = true) =>
  useLiveQuery({
    ...keptOffline,
    enabled,
    queryFn: ({ signal }) =>
      request(departuresReplySchema, '/departures', { searchParams: { stopId }, signal }),
    queryKey: ['departures', stopId],
  })
