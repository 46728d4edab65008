import { errorReplySchema, Refusal } from '@halfpast/contract/errors'
import { planReplySchema, planRequestSchema } from '@halfpast/contract/plan'
import { rideTimesReplySchema, rideTimesRequestSchema } from '@halfpast/contract/rideTimes'
import { secFromMs } from '@halfpast/contract/time'
import type { FastifyReply } from 'fastify'

import type { Routes } from '../http/routes'
import { senderOf } from '../http/sender'
import { queryOf } from './query'
import { rideTimesOf } from './reply/rideTimes'
import { createPlanner } from './threads/planner'

const planSchema = {
  summary: 'Journeys between two places, for every priority and mode',
  body: planRequestSchema,
  response: { 200: planReplySchema, 422: errorReplySchema, 503: errorReplySchema },
}

const timesSchema = {
  summary: 'The live times of the rides of a plan, without a search',
  body: rideTimesRequestSchema,
  response: { 200: rideTimesReplySchema },
}

/** Fastify's own `request.signal` is aborted as soon as a body has been read. */
const hangUpSignalOf = ({ raw }: FastifyReply) => {
  const controller = new AbortController()
  const abort = () => controller.abort(new Refusal('unavailable', 'hung_up', 'Nobody is waiting.'))
  if (raw.destroyed) abort()
  else raw.once('close', abort)
  return controller.signal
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

  app.post('/plan', { schema: planSchema }, async (request, reply) => {
    const view = live.current()
    const query = queryOf(view.timetable, request.body, secFromMs(clock.now()))
    const asker = { sender: senderOf(request), signal: hangUpSignalOf(reply) }
    return sendJson(reply, await planner.plan(view, query, asker))
  })

  app.post('/plan/times', { schema: timesSchema }, ({ body }, reply) => {
    reply.header('cache-control', 'no-store')
    return rideTimesOf({ ...live.current(), nowSec: secFromMs(clock.now()) }, body.rides)
  })
}
