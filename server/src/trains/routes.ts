import {
  diagramReplySchema,
  lineParamsSchema,
  linesReplySchema,
} from '@halfpast/contract/lineStatus'
import { secFromMs } from '@halfpast/contract/time'
import {
  betweenQuerySchema,
  betweenReplySchema,
  stationsReplySchema,
} from '@halfpast/contract/trains'
import type { FastifyReply } from 'fastify'

import { liveReplies, timetableReplies } from '../http/cachedReply'
import type { Routes } from '../http/routes'
import { stampOf, type Moment } from '../live/read'
import { trainsBetween } from './between'
import { lineDiagram } from './diagram'
import { allLines } from './lineStatus'
import { listStations } from './stations'

export const trainRoutes: Routes = async (app, { context }) => {
  const sendLive = liveReplies(context)
  const sendFromTimetable = timetableReplies(context)

  const answer = (reply: FastifyReply, build: (moment: Moment) => object) =>
    sendLive(reply, () => {
      const moment = { nowSec: secFromMs(context.clock.now()), ...context.live.current() }
      return Object.assign(stampOf(moment.snapshot), build(moment))
    })

  app.get('/trains/stations', { schema: { response: { 200: stationsReplySchema } } }, (_, reply) =>
    sendFromTimetable(reply, () => listStations(context.timetable.current())),
  )

  app.get('/trains/lines', { schema: { response: { 200: linesReplySchema } } }, (_, reply) =>
    answer(reply, (moment) => ({ lines: allLines(moment) })),
  )

  app.get(
    '/trains/lines/:id',
    { schema: { params: lineParamsSchema, response: { 200: diagramReplySchema } } },
    ({ params }, reply) => answer(reply, (moment) => lineDiagram(moment, params.id)),
  )

  app.get(
    '/trains/between',
    { schema: { querystring: betweenQuerySchema, response: { 200: betweenReplySchema } } },
    ({ query }, reply) => answer(reply, (moment) => trainsBetween(moment, query.from, query.to)),
  )
}
