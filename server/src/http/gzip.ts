import { gzipSync } from 'node:zlib'

import type { FastifyRequest, onSendHookHandler } from 'fastify'

/** Half the time of the default level, for a board that is 7% larger. */
const QUICK_LEVEL = 2
/** Larger replies, such as plans, are few enough to be worth the default level. */
const QUICK_UP_TO_BYTES = 32 * 1024
const WORTH_IT_CHARACTERS = 1024

export const gzip = (body: string | Buffer) =>
  gzipSync(body, body.length <= QUICK_UP_TO_BYTES ? { level: QUICK_LEVEL } : {})

export const acceptsGzip = ({ headers }: FastifyRequest) =>
  /\bgzip\b(?!;\s*q=0(?:\.0*)?(?:,|$))/i.test(headers['accept-encoding'] ?? '')

/** Replies are small, so each is compressed in one piece: a stream costs more, and fails when a rider hangs up. */
export const gzipText: onSendHookHandler = (request, reply, payload, done) => {
  if (typeof payload !== 'string' || payload.length < WORTH_IT_CHARACTERS)
    return done(null, payload)
  reply.header('vary', 'accept-encoding')
  if (!acceptsGzip(request)) return done(null, payload)
  reply.header('content-encoding', 'gzip')
  done(null, gzip(payload))
}
