import type { LatLon } from '@halfpast/contract/geo'
import { placeNameReplySchema } from '@halfpast/contract/places'
import { skipToken, useQuery } from '@tanstack/react-query'

import { request } from '@/api/client'

/** A point under the name of what lies nearest it. */
export const usePointName = (at: LatLon | null) => {
  const point = at && { lat: at.lat, lon: at.lon }
  const { data, isLoading } = useQuery({
    queryFn: point
      ? ({ signal }) =>
          request(placeNameReplySchema, '/places/name', { json: { point }, method: 'post', signal })
      : skipToken,
    queryKey: ['places', 'name', point],
    staleTime: Infinity,
  })
  return { isNaming: isLoading, named: data?.place }
}
