import { HOUR_MS } from '@halfpast/contract/time'
import { stationsReplySchema } from '@halfpast/contract/trains'
import { useQuery } from '@tanstack/react-query'

import { request } from '@/api/client'
import { keptOffline } from '@/api/queryClient'

export const useStations = () =>
  useQuery({
    ...keptOffline,
    queryFn: ({ signal }) => request(stationsReplySchema, '/trains/stations', { signal }),
    queryKey: ['trains', 'stations'],
    staleTime: HOUR_MS,
  })
