import rateLimit from '@fastify/rate-limit'
import { Refusal } from '@halfpast/contract/errors'
import { MINUTE_MS } from '@halfpast/contract/time'
import type { FastifyInstance, FastifyRequest, RouteOptions } from 'fastify'

import { senderOf, THIS_MACHINE } from './sender'

/** A rider reads about 12 times a minute, so 2,000 of them fit behind one mobile carrier's address. */
const READS_PER_MINUTE = 24_000
/** Plans, searches and posts. */
export const WRITES_PER_MINUTE = 3000
/** How many addresses' worth of requests a proxy may carry when its riders cannot be told apart. */
export const CROWD = 20

const isRead = ({ method }: FastifyRequest) => method === 'GET' || method === 'HEAD'

const tooManyRequests = (waitMs: number) => {
  const wait = waitMs > MINUTE_MS ? `${Math.ceil(waitMs / MINUTE_MS)} min` : 'a minute'
  const message = `Too many requests. Try again in ${wait}.`
  return new Refusal('too_often', 'too_many_requests', message, Math.ceil(waitMs / 1000))
}

/**
 * A proxy that sets no X-Forwarded-For passes on whichever one a sender makes up. So a route with a
 * limit of its own, such as one that sends mail, also has a ceiling for all addresses together.
 */
const addCeiling = (app: FastifyInstance, route: RouteOptions) => {
  const own = route.config?.rateLimit
  if (!own || typeof own.max !== 'number') return
  const count = app.createRateLimit({ ...own, max: own.max * CROWD, keyGenerator: () => 'all' })
  const keepUnderCeiling = async (request: FastifyRequest) => {
    const counted = await count(request)
    if (counted.isAllowed) return
    if (counted.isExceeded) throw tooManyRequests(counted.ttl)
    if (counted.remaining === 0) app.log.warn({ route: route.url }, 'A route is at its ceiling')
  }
  // After the address's own limit, so that one address cannot use up the ceiling.
  route.onRequest = [route.onRequest ?? [], keepUnderCeiling].flat()
}

export const limitRates = async (app: FastifyInstance) => {
  let hasWarned = false
  await app.register(rateLimit, {
    timeWindow: MINUTE_MS,
    keyGenerator: (request) => `${isRead(request)} ${senderOf(request)}`,
    max: (request, key) =>
      (isRead(request) ? READS_PER_MINUTE : WRITES_PER_MINUTE) *
      (key.endsWith(THIS_MACHINE) ? CROWD : 1),
    cache: 50_000,
    // A shared cache would hand one rider's count to the next.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    onExceeded: (_, key) => {
      if (hasWarned || !key.endsWith(THIS_MACHINE)) return
      hasWarned = true
      app.log.warn('Riders are sharing one rate limit. Have the proxy set X-Forwarded-For.')
    },
    errorResponseBuilder: (_, { ttl }) => tooManyRequests(ttl),
  })
  app.addHook('onRoute', (route) => addCeiling(app, route))
}
