import { alertsReplySchema } from '@halfpast/contract/live'
import {
  routeLiveQuerySchema,
  routeLiveReplySchema,
  routeParamsSchema,
  routeReplySchema,
} from '@halfpast/contract/routeMap'
import { secFromMs } from '@halfpast/contract/time'

import { liveReplies, snapshotReplies, timetableReplies } from '../http/cachedReply'
import type { Routes } from '../http/routes'
import { describeRoute } from './describe'
import { routeAlerts, routeLive } from './live'

export const routeMapRoutes: Routes = async (app, { context }) => {
  const { live, timetable, clock } = context
  const sendLasting = timetableReplies(context)
  const sendSnapshot = snapshotReplies(context)
  const sendLive = liveReplies(context)

  app.get(
    '/routes/:id',
    {
      schema: {
        summary: "A route's path and stops in each direction",
        params: routeParamsSchema,
        response: { 200: routeReplySchema },
      },
    },
    ({ params }, reply) => sendLasting(reply, () => describeRoute(timetable.current(), params.id)),
  )

  app.get(
    '/routes/:id/live',
    {
      schema: {
        summary: 'Its vehicles in one direction, and the next service at each stop',
        params: routeParamsSchema,
        querystring: routeLiveQuerySchema,
        response: { 200: routeLiveReplySchema },
      },
    },
    ({ params, query }, reply) =>
      sendLive(reply, () =>
        routeLive(
          { nowSec: secFromMs(clock.now()), ...live.current() },
          params.id,
          query.direction,
        ),
      ),
  )

  app.get(
    '/routes/:id/alerts',
    {
      schema: {
        summary: 'The alerts that touch it anywhere',
        params: routeParamsSchema,
        response: { 200: alertsReplySchema },
      },
    },
    ({ params }, reply) =>
      sendSnapshot(reply, () => ({ alerts: routeAlerts(live.current(), params.id) })),
  )
}
