import {
  areaSchema,
  areaStopsReplySchema,
  cardQuerySchema,
  cardReplySchema,
  markersReplySchema,
} from '@halfpast/contract/map'
import { secFromMs } from '@halfpast/contract/time'

import { liveReplies, snapshotReplies, timetableReplies } from '../http/cachedReply'
import type { Routes } from '../http/routes'
import { stopsIn, vehiclesIn } from './area'
import { cardOf } from './card'

export const mapRoutes: Routes = async (app, { context }) => {
  const { live, timetable, clock } = context
  const sendLasting = timetableReplies(context)
  const sendSnapshot = snapshotReplies(context)
  const sendLive = liveReplies(context)

  app.get(
    '/map/stops',
    {
      schema: {
        summary: 'The stops in an area',
        querystring: areaSchema,
        response: { 200: areaStopsReplySchema },
      },
    },
    ({ query }, reply) => sendLasting(reply, () => stopsIn(timetable.current(), query)),
  )

  app.get(
    '/map/vehicles',
    {
      schema: {
        summary: 'The vehicles in an area',
        querystring: areaSchema,
        response: { 200: markersReplySchema },
      },
    },
    ({ query }, reply) => sendSnapshot(reply, () => vehiclesIn(live.current(), query)),
  )

  app.get(
    '/map/departures',
    {
      schema: {
        summary: "A stop's next public departures",
        querystring: cardQuerySchema,
        response: { 200: cardReplySchema },
      },
    },
    ({ query }, reply) =>
      sendLive(reply, () =>
        cardOf({ nowSec: secFromMs(clock.now()), ...live.current() }, query.stopId),
      ),
  )
}
