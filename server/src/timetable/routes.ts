import { latLonSchema, roundPoint } from '@halfpast/contract/geo'
import {
  feedIdSchema,
  mapStopsReplySchema,
  nearbyStopsReplySchema,
  routesReplySchema,
  stopDetailSchema,
  type MapStopsReply,
  type RoutesReply,
} from '@halfpast/contract/network'
import { z } from 'zod'

import { timetableReplies } from '../http/cachedReply'
import type { Routes } from '../http/routes'
import { nearbyStops } from './nearby'
import { describeStop, requireStop, riderStops } from './stops'
import type { Timetable } from './timetable'

const mapStops = (timetable: Timetable): MapStopsReply => ({
  version: timetable.version,
  stops: riderStops(timetable).map((stop) => {
    const { lat, lon } = roundPoint(stop)
    return [stop.id, stop.name, lat, lon, stop.mode]
  }),
})

export const timetableRoutes: Routes = async (app, { context }) => {
  const { current } = context.timetable
  const sendCached = timetableReplies(context)

  app.get(
    '/stops',
    {
      schema: {
        summary: 'Every stop and station, for a map',
        response: { 200: mapStopsReplySchema },
      },
    },
    (_, reply) => sendCached(reply, () => mapStops(current())),
  )

  app.get(
    '/stops/:id',
    {
      schema: {
        summary: 'One stop or station',
        params: z.object({ id: feedIdSchema }),
        response: { 200: stopDetailSchema },
      },
    },
    ({ params }, reply) =>
      sendCached(reply, () => describeStop(current(), requireStop(current(), params.id))),
  )

  app.post(
    '/stops/nearby',
    {
      schema: {
        summary: 'The 12 nearest stops within 2 km',
        body: latLonSchema,
        response: { 200: nearbyStopsReplySchema },
      },
    },
    ({ body }) => ({ stops: nearbyStops(current(), body) }),
  )

  app.get(
    '/routes',
    { schema: { summary: 'Every route', response: { 200: routesReplySchema } } },
    (_, reply) => sendCached(reply, (): RoutesReply => ({ routes: current().routes })),
  )
}
