import type { LatLon } from '@halfpast/contract/geo'
import { placeNameReplySchema, placeSearchReplySchema } from '@halfpast/contract/places'
import { queryOptions, skipToken } from '@tanstack/react-query'

import { request } from '@/api/client'

/** The places carry the `text` that they answer. */
export const placeSearchQuery = (text: string, near: LatLon | null) =>
  queryOptions({
    queryFn: async ({ signal }) => ({
      ...(await request(placeSearchReplySchema, '/places/search', {
        json: { near, text },
        method: 'post',
        signal,
      })),
      text,
    }),
    queryKey: ['places', 'search', text],
  })

export const pointNameQuery = (at: LatLon | null) => {
  const point = at && { lat: at.lat, lon: at.lon }
  return queryOptions({
    queryFn: point
      ? ({ signal }) =>
          request(placeNameReplySchema, '/places/name', { json: { point }, method: 'post', signal })
      : skipToken,
    queryKey: ['places', 'name', point],
    staleTime: Infinity,
  })
}
