import type { LatLon } from '@halfpast/contract/geo'
import { vehiclesReplySchema } from '@halfpast/contract/live'
import { mapStopsReplySchema, nearbyStopsReplySchema } from '@halfpast/contract/network'
import { DAY_MS, HOUR_MS } from '@halfpast/contract/time'
import { queryOptions } from '@tanstack/react-query'

import { request } from '@/api/client'
import { keptRecent } from '@/api/offline/cache'

export const vehiclesQuery = queryOptions({
  queryFn: ({ signal }) => request(vehiclesReplySchema, '/vehicles', { signal }),
  queryKey: ['vehicles'],
})

export const allStopsQuery = queryOptions({
  queryFn: async ({ signal }) => {
    const { stops } = await request(mapStopsReplySchema, '/stops', { signal })
    return stops.map(([id, , lat, lon]) => ({ id, lat, lon }))
  },
  queryKey: ['allStops'],
  staleTime: DAY_MS,
})

/** About 100 m. The server learns no more than it needs, and a wandering fix asks nothing new. */
const coarse = (degrees: number) => Number(degrees.toFixed(3))

export const stopsAroundQuery = (center: LatLon) => {
  const json = { lat: coarse(center.lat), lon: coarse(center.lon) }
  return queryOptions({
    ...keptRecent(nearbyStopsReplySchema),
    queryFn: ({ signal }) =>
      request(nearbyStopsReplySchema, '/stops/nearby', { json, method: 'post', signal }),
    queryKey: ['stopsAround', json.lat, json.lon],
    staleTime: HOUR_MS,
  })
}
