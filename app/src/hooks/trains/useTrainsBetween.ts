import { betweenReplySchema } from '@halfpast/contract/trains'

import { request } from '@/api/client'
import { keptOffline } from '@/api/queryClient'
import { useLiveQuery } from '@/hooks/useLiveQuery'

export const useTrainsBetween = (from: string, to: string) =>
  useLiveQuery({
    ...keptOffline,
    queryFn: ({ signal }) =>
      request(betweenReplySchema, '/trains/between', { searchParams: { from, to }, signal }),
    queryKey: ['trains', 'between', from, to],
  })
