import { mapStopsReplySchema } from '@halfpast/contract/network'
import { DAY_MS } from '@halfpast/contract/time'
import { useQuery } from '@tanstack/react-query'

import { request } from '@/api/client'

export const useAllStops = () =>
  useQuery({
    queryFn: async ({ signal }) => {
      const { stops } = await request(mapStopsReplySchema, '/stops', { signal })
      return stops.map(([id, , lat, lon]) => ({ id, lat, lon }))
    },
    queryKey: ['allStops'],
    staleTime: DAY_MS,
  }).data
