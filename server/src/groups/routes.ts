import websocket from '@fastify/websocket'
import { Refusal } from '@halfpast/contract/errors'
import { MINUTE_MS } from '@halfpast/contract/time'
import fastifyPlugin from 'fastify-plugin'

import { communityOf } from '../accounts/community'
import { publicRoutes } from '../accounts/publicRoutes'
import { accountRoutes } from '../accounts/routes'
import type { Context } from '../context'
import { isOutage } from '../database/outage'
import { traceOf } from '../http/logging'
import type { Routes } from '../http/routes'
import { deletionRoutes } from './deletionRoutes'
import { groupRoutes } from './groupRoutes'
import { socketRoutes } from './socketRoutes'
import { sweep } from './sweep'

const SWEEP_EVERY_MS = MINUTE_MS
const MAX_SOCKET_MESSAGE_BYTES = 1024

const unavailable = () =>
  new Refusal(
    'unavailable',
    'groups_unavailable',
    'Accounts and groups are unavailable. Try again soon.',
    5,
  )

/** The routes that need PostgreSQL. They answer 503 without it, and nothing else waits for it. */
const databaseRoutes: Routes = async (app, { context }) => {
  const { db, isReady, reportOutage } = context.database
  const community = communityOf(context, db)

  const keepHouse = async () => {
    if (!(await isReady())) return
    await sweep(db, community.now()).catch((error: Error) =>
      isOutage(error) ? reportOutage(error) : app.log.error(traceOf(error), 'A sweep failed'),
    )
  }
  let housekeeping = keepHouse()
  const timer = setInterval(() => (housekeeping = keepHouse()), SWEEP_EVERY_MS)
  app.addHook('onClose', async () => {
    clearInterval(timer)
    await housekeeping
  })

  app.addHook('onRequest', async (_, reply) => {
    reply.header('cache-control', 'no-store')
    if (!(await isReady())) throw unavailable()
  })
  app.setErrorHandler((error, request) => {
    if (error instanceof Refusal && error.cause instanceof Error) {
      request.log.error(traceOf(error.cause), error.code)
    }
    if (!isOutage(error)) throw error
    reportOutage(error)
    throw unavailable()
  })

  // Many HTTP clients label even an empty body as JSON, and half of these routes take none.
  const parseJson = app.getDefaultJsonParser('error', 'error')
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => void parseJson(request, body || '{}', done),
  )

  for (const routes of [accountRoutes, groupRoutes, socketRoutes, deletionRoutes]) {
    app.register(routes, community)
  }
}

/** Not encapsulated: the socket plugin hears every upgrade, and must close those to other routes. */
export const communityRoutes = fastifyPlugin<{ context: Context }>(async (app, { context }) => {
  await app.register(websocket, {
    options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES },
    // A client's bad frame is no fault of the server's, so it stays out of the log.
    errorHandler: (_, socket) => socket.terminate(),
  })
  app.register(publicRoutes, { context })
  app.register(databaseRoutes, { context })
})
