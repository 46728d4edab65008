import type { LatLon } from '@halfpast/contract/geo'
import {
  areaStopsReplySchema,
  areaVehiclesReplySchema,
  cardReplySchema,
  type Area,
  type CardReply,
} from '@halfpast/contract/map'
import { nearbyStopsReplySchema } from '@halfpast/contract/network'
import { DAY_MS, HOUR_MS } from '@halfpast/contract/time'
import { queryOptions } from '@tanstack/react-query'

import { request } from '@/api/client'
import { keptRecent } from '@/api/offline/cache'

export const areaStopsQuery = (area: Area) =>
  queryOptions({
    queryFn: async ({ signal }) => {
      const { stops } = await request(areaStopsReplySchema, '/map/stops', {
        searchParams: area,
        signal,
      })
      return stops.map(([id, lat, lon]) => ({ id, lat, lon }))
    },
    queryKey: ['areaStops', area],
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

export const cardQuery = (stopId: string) =>
  queryOptions({
    ...keptRecent(cardReplySchema),
    queryFn: ({ signal }) =>
      request(cardReplySchema, '/map/departures', { searchParams: { stopId }, signal }),
    queryKey: ['card', stopId],
  })

const CARD_IN_VIEW = { exact: false, queryKey: ['card'], type: 'active' } as const

/** It also renews the card in view, which spares the phone a request and a drawing. */
export const areaVehiclesQuery = (area: Area) =>
  queryOptions({
    queryFn: async ({ client, signal }) => {
      const inView = client.getQueryCache().find<CardReply>(CARD_IN_VIEW)
      const updates = inView?.state.dataUpdateCount
      const { card, ...markers } = await request(areaVehiclesReplySchema, '/map/vehicles', {
        searchParams: { ...area, stopId: inView && String(inView.queryKey[1]) },
        signal,
      })
      // The card may have been asked for by itself too. Whichever answer comes first stands.
      if (card && inView && inView.state.dataUpdateCount === updates) {
        await inView.cancel({ revert: true })
        inView.setData(card)
      }
      return markers
    },
    queryKey: ['areaVehicles', area],
    // Nearly every vehicle has moved, so there is nothing to share with the last reply.
    structuralSharing: false,
  })
