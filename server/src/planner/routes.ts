import { errorReplySchema } from '@halfpast/contract/errors'
import { planReplySchema, planRequestSchema } from '@halfpast/contract/plan'
import { secFromMs } from '@halfpast/contract/time'
import type { FastifyReply } from 'fastify'

import type { Routes } from '../http/routes'
import { createPlanner } from './planner'
import { queryOf } from './query'

const schema = {
  summary: 'Journeys between two places, for every priority and mode',
  body: planRequestSchema,
  response: { 200: planReplySchema, 422: errorReplySchema, 503: errorReplySchema },
}

const sendJson = (reply: FastifyReply, json: string) =>
  reply.type('application/json; charset=utf-8').header('cache-control', 'no-store').send(json)

export const plannerRoutes: Routes = async (
  app,
  { context: { clock, live, streets, timetable } },
) => {
  const planner = createPlanner(streets)
  timetable.onSwap(planner.prepare)
  app.addHook('onClose', planner.close)

  app.post('/plan', { schema }, async (request, reply) => {
    const view = live.current()
    const query = queryOf(view.timetable, request.body, secFromMs(clock.now()))
    return sendJson(reply, await planner.plan(view, query))
  })
}
