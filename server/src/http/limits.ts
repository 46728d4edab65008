import { normalizeIP, type RateLimitPluginOptions } from '@fastify/rate-limit'
import { Refusal } from '@halfpast/contract/errors'
import { MINUTE_MS } from '@halfpast/contract/time'
import type { FastifyRequest } from 'fastify'

export const MAX_BODY_BYTES = 32 * 1024
export const MAX_CONNECTIONS = 60_000
/** Connections waiting to be accepted. Beyond Node's default of 511, a rush of riders would wait on TCP's retries. */
export const CONNECTION_BACKLOG = 4096
/** How long a client may take to send a whole request. */
export const REQUEST_TIMEOUT_MS = 15_000

/** A rider reads about 12 times a minute, so 2,000 of them fit behind one mobile carrier's address. */
const READS_PER_MINUTE = 24_000
/** Plans, searches and posts. */
export const WRITES_PER_MINUTE = 3000

const LOOPBACK = new Set(['127.0.0.1', '::1', '::ffff:127.0.0.1'])

const isRead = ({ method }: FastifyRequest) => method === 'GET' || method === 'HEAD'

export const rateLimits: RateLimitPluginOptions = {
  timeWindow: MINUTE_MS,
  max: (request) => (isRead(request) ? READS_PER_MINUTE : WRITES_PER_MINUTE),
  keyGenerator: (request) => `${isRead(request)} ${normalizeIP(request.ip)}`,
  // A proxy on this machine that forwards no address stands for every rider at once.
  allowList: (request) => LOOPBACK.has(request.ip),
  cache: 50_000,
  // A shared cache would hand one rider's count to the next.
  addHeadersOnExceeding: {
    'x-ratelimit-limit': false,
    'x-ratelimit-remaining': false,
    'x-ratelimit-reset': false,
  },
  errorResponseBuilder: (_, { ttl }) =>
    new Refusal(
      'too_often',
      'too_many_requests',
      'Too many requests. Try again in a minute.',
      Math.ceil(ttl / 1000),
    ),
}
