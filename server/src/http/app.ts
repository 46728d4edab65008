import compress from '@fastify/compress'
import cors from '@fastify/cors'
import etag from '@fastify/etag'
import swagger from '@fastify/swagger'
import { Refusal } from '@halfpast/contract/errors'
import { DAY_SEC } from '@halfpast/contract/time'
import Fastify, { type FastifyReply } from 'fastify'
import { jsonSchemaTransform } from 'fastify-type-provider-zod'

import manifest from '../../package.json' with { type: 'json' }
import type { Context } from '../context'
import { fixedReplies } from './cachedReply'
import { compression, etags } from './encoding'
import { sendError } from './errors'
import { MAX_BODY_BYTES, MAX_CONNECTIONS, REQUEST_TIMEOUT_MS } from './limits'
import { loggerOptions, type LogStream } from './logging'
import { shedOverload } from './overload'
import { limitRates } from './rateLimits'
import { serializerFor, validatorFor } from './validation'

export type AppOptions = Pick<Context, 'settings' | 'clock'> & {
  /** Standard output, unless given. */
  logStream?: LogStream
  /** For a server with a process to itself, whose lag can only mean that it is overloaded. */
  maxLagMs?: number
}

/** A Fastify instance with what all routes share: schemas, errors, limits, CORS, compression and /openapi.json. */
export const createApp = async ({ settings, clock, logStream, maxLagMs }: AppOptions) => {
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
  app.setValidatorCompiler(validatorFor)
  app.setSerializerCompiler(serializerFor)
  app.addHook('onSend', (_request, reply, _payload, done) => {
    dated(reply)
    done()
  })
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
  if (maxLagMs) await shedOverload(app, maxLagMs)
  await limitRates(app)
  await app.register(etag, etags)
  await app.register(compress, compression)
  await app.register(swagger, {
    openapi: { openapi: '3.1.0', info: { title: 'Halfpast', version: manifest.version } },
    transform: jsonSchemaTransform,
  })
  const sendFixed = fixedReplies(app)
  app.get('/openapi.json', { schema: { hide: true } }, (_, reply) =>
    sendFixed(reply, () => app.swagger()),
  )
  return app
}
