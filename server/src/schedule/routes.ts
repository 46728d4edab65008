import {
  ridesQuerySchema,
  ridesReplySchema,
  scheduleQuerySchema,
  scheduleSchema,
} from '@halfpast/contract/schedule'

import { liveReplies } from '../http/cachedReply'
import type { Routes } from '../http/routes'
import { ridesFrom } from './rides'
import { scheduleOf } from './schedule'

export const scheduleRoutes: Routes = async (app, { context }) => {
  const sendLive = liveReplies(context)

  app.get(
    '/schedule',
    { schema: { querystring: scheduleQuerySchema, response: { 200: scheduleSchema } } },
    ({ query }, reply) =>
      sendLive(reply, () => {
        const { timetable, snapshot } = context.live.current()
        return scheduleOf(timetable, snapshot, query, context.clock.now())
      }),
  )

  app.get(
    '/schedule/rides',
    { schema: { querystring: ridesQuerySchema, response: { 200: ridesReplySchema } } },
    ({ query }, reply) =>
      sendLive(reply, () => ({ rides: ridesFrom(context.timetable.current(), query) })),
  )
}
