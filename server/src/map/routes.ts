import {
  areaSchema,
  areaStopsReplySchema,
  areaVehiclesQuerySchema,
  areaVehiclesReplySchema,
  cardQuerySchema,
  cardReplySchema,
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
  const cardNow = (stopId: string) =>
    cardOf({ nowSec: secFromMs(clock.now()), ...live.current() }, stopId)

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
        summary: "The vehicles in an area, and optionally a stop's card",
        querystring: areaVehiclesQuerySchema,
        response: { 200: areaVehiclesReplySchema },
      },
    },
    ({ query: { stopId, ...area } }, reply) => {
      const vehicles = () => vehiclesIn(live.current(), area)
      if (stopId !== undefined && timetable.current().stopIndexById.has(stopId))
        sendLive(reply, () => ({ ...vehicles(), card: cardNow(stopId) }))
      else sendSnapshot(reply, vehicles)
    },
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
    ({ query }, reply) => sendLive(reply, () => cardNow(query.stopId)),
  )
}
