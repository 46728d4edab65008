import { metersBetween, type LatLon } from '@halfpast/contract/geo'
import { nearbyStopsReplySchema } from '@halfpast/contract/network'
import { HOUR_MS } from '@halfpast/contract/time'
import { keepPreviousData, useQuery } from '@tanstack/react-query'

import { request } from '@/api/client'
import { keptOffline } from '@/api/queryClient'

/** About 100 m. The server learns no more than it needs, and a wandering fix asks nothing new. */
const coarse = (degrees: number) => Number(degrees.toFixed(3))

export const useStopsAround = (center: LatLon) => {
  const json = { lat: coarse(center.lat), lon: coarse(center.lon) }
  return useQuery({
    ...keptOffline,
    placeholderData: keepPreviousData,
    queryFn: async ({ signal }) =>
      (await request(nearbyStopsReplySchema, '/stops/nearby', { json, method: 'post', signal }))
        .stops,
    queryKey: ['stopsAround', json],
    select: (stops) =>
      [...stops].sort((a, b) => metersBetween(center, a) - metersBetween(center, b)),
    staleTime: HOUR_MS,
  })
}
