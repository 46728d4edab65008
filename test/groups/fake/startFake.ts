import { ApiError } from '@halfpast/contract/errors'
import Fastify from 'fastify'
import { ZodError } from 'zod'

import type { Backend } from '../riders'
import { addAccountRoutes } from './accountRoutes'
import { emitterEvents } from './events'
import { addGroupRoutes } from './groupRoutes'
import { createState } from './state'

/** The accounts and groups routes in memory. contract.test.ts holds it to the real server. */
export const startFake = async (): Promise<Backend> => {
  let nowMs = Date.parse('2027-03-02T08:00:00+10:30')
  const state = createState(() => nowMs)
  const app = Fastify({ forceCloseConnections: true })
  app.setErrorHandler((thrown, _, reply) => {
    const error =
      thrown instanceof ZodError ? new ApiError(400, 'invalid_request', thrown.message) : thrown
    if (!(error instanceof ApiError)) throw error
    const { status, code, message, retryAfterSec } = error
    return reply.code(status).send({ error: { code, message, retryAfterSec } })
  })
  addAccountRoutes(app, state)
  addGroupRoutes(app, state)

  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    events: emitterEvents(state),
    codeFor: (email) => state.codes.get(email)?.code,
    advance: async (ms) => void (nowMs += ms),
    close: () => app.close(),
  }
}
