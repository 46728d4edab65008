import {
  alertsReplySchema,
  departuresQuerySchema,
  departuresReplySchema,
  onwardQuerySchema,
  onwardReplySchema,
  tripParamsSchema,
  tripQuerySchema,
  tripReplySchema,
  vehiclesReplySchema,
} from '@halfpast/contract/live'
import { secFromMs } from '@halfpast/contract/time'

import { liveReplies } from '../http/cachedReply'
import type { Routes } from '../http/routes'
import { boardOf } from './board'
import { onwardFrom } from './onward'
import { requireRun, tripOf } from './trip'
import { vehiclesOf } from './vehicles'

export const boardRoutes: Routes = async (app, { context }) => {
  const { live, clock } = context
  const sendLive = liveReplies(context)
  const nowSec = () => secFromMs(clock.now())

  app.get(
    '/departures',
    { schema: { querystring: departuresQuerySchema, response: { 200: departuresReplySchema } } },
    ({ query }, reply) =>
      sendLive(reply, () => boardOf(live.current(), query.stopId, nowSec(), query)),
  )

  app.get('/vehicles', { schema: { response: { 200: vehiclesReplySchema } } }, (_, reply) =>
    sendLive(reply, () => vehiclesOf(live.current())),
  )

  app.get('/alerts', { schema: { response: { 200: alertsReplySchema } } }, (_, reply) =>
    sendLive(reply, () => ({ alerts: live.current().snapshot.alerts })),
  )

  app.get(
    '/trips/:id',
    {
      schema: {
        params: tripParamsSchema,
        querystring: tripQuerySchema,
        response: { 200: tripReplySchema },
      },
    },
    ({ params, query }, reply) =>
      sendLive(reply, () => {
        const view = live.current()
        return tripOf(view, requireRun(view, params.id, query.date, nowSec()), nowSec())
      }),
  )

  app.get(
    '/trips/:id/onward',
    {
      schema: {
        params: tripParamsSchema,
        querystring: onwardQuerySchema,
        response: { 200: onwardReplySchema },
      },
    },
    ({ params, query }, reply) =>
      sendLive(reply, () => {
        const view = live.current()
        const times = requireRun(view, params.id, query.date, nowSec())
        return onwardFrom(view, context.streets, { times, call: query.call }, nowSec())
      }),
  )
}
