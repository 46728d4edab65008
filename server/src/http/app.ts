import cors from '@fastify/cors'
import rateLimit from '@fastify/rate-limit'
import swagger from '@fastify/swagger'
import { Refusal } from '@halfpast/contract/errors'
import { DAY_SEC } from '@halfpast/contract/time'
import Fastify, { type FastifyReply } from 'fastify'
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod'
import type { ZodType } from 'zod'

import manifest from '../../package.json' with { type: 'json' }
import type { Context } from '../context'
import { sendError } from './errors'
import { gzipText } from './gzip'
import { MAX_BODY_BYTES, MAX_CONNECTIONS, rateLimits, REQUEST_TIMEOUT_MS } from './limits'
import { loggerOptions, type LogStream } from './logging'

/** A Fastify instance with what all routes share: schemas, errors, limits, CORS, compression and /openapi.json. */
export const createApp = async (
  { settings, clock }: Pick<Context, 'settings' | 'clock'>,
  logStream?: LogStream,
) => {
  // The app corrects a wrong phone clock by this header.
  const dated = (reply: FastifyReply) => reply.header('date', new Date(clock.now()).toUTCString())
  const app = Fastify({
    ...loggerOptions(settings, logStream),
    trustProxy: settings.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // Node swaps the two time-outs when that for headers is the longer.
    http: { headersTimeout: REQUEST_TIMEOUT_MS, connectionsCheckingInterval: 1000 },
    frameworkErrors: (error, request, reply) => sendError(error, request, dated(reply)),
    return503OnClosing: false,
  })
  app.server.maxConnections = MAX_CONNECTIONS
  app.setValidatorCompiler(validatorCompiler)
  // The provider's serializer encodes, which takes three times as long, and no reply has a codec.
  app.setSerializerCompiler<ZodType>(
    ({ schema }) =>
      (data) =>
        JSON.stringify(schema.parse(data)),
  )
  app.addHook('onSend', (_request, reply, _payload, done) => {
    dated(reply)
    done()
  })
  app.addHook('onSend', gzipText)
  app.setErrorHandler(sendError)
  app.setNotFoundHandler(() => {
    throw new Refusal('missing', 'not_found', 'There is nothing at this address.')
  })

  // Any origin may call: sessions travel in a header, so a browser adds no credentials of its own.
  await app.register(cors, {
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['date', 'age', 'retry-after'],
    maxAge: DAY_SEC,
  })
  await app.register(rateLimit, rateLimits)
  await app.register(swagger, {
    openapi: { openapi: '3.1.0', info: { title: 'Halfpast', version: manifest.version } },
    transform: jsonSchemaTransform,
  })
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger())
  return app
}
