import { Refusal } from '@halfpast/contract/errors'
import { sendError } from '@halfpast/server/http/errors'
import Fastify from 'fastify'
import { ZodError } from 'zod'

import type { Backend } from '../riders'
import { addAccountRoutes } from './accountRoutes'
import { emitterEvents } from './events'
import { addGroupRoutes } from './groupRoutes'
import { addPostRoutes } from './postRoutes'
import { createState } from './state'

/** The accounts and groups routes in memory. contract.slow.test.ts holds it to the real server. */
export const startFake = async (): Promise<Backend> => {
  let nowMs = Date.parse('2027-03-02T08:00:00+10:30')
  const state = createState(() => nowMs)
  const app = Fastify({ forceCloseConnections: true })
  app.setErrorHandler((thrown, request, reply) => {
    const error =
      thrown instanceof ZodError
        ? new Refusal('invalid', 'invalid_request', thrown.message)
        : thrown
    sendError(error, request, reply)
  })
  addAccountRoutes(app, state)
  addGroupRoutes(app, state)
  addPostRoutes(app, state)

  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    events: emitterEvents(state),
    codeFor: (email) => state.codes.get(email)?.code,
    advance: async (ms) => void (nowMs += ms),
    close: () => app.close(),
  }
}
