import { linesReplySchema } from '@halfpast/contract/trains'

import { request } from '@/api/client'
import { keptOffline } from '@/api/queryClient'
import { useLiveQuery } from '@/hooks/useLiveQuery'

export const useLines = () =>
  useLiveQuery({
    ...keptOffline,
    queryFn: ({ signal }) => request(linesReplySchema, '/trains/lines', { signal }),
    queryKey: ['trains', 'lines'],
  })
