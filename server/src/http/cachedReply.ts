import { secFromMs } from '@halfpast/contract/time'
import type { FastifyReply } from 'fastify'

import type { Context } from '../context'

/** Requests can name far more map areas than are worth remembering. */
const MOST_BODIES = 20_000

/** `stamp` lists what a reply depends on besides its request. When any of it changes, every reply is forgotten. */
const replyCache = (maxAgeSec: number, stamp: () => [source: object, second?: number]) => {
  let known = { source: new WeakRef({}), second: 0, bodies: new Map<string, Buffer>() }

  const bodyFor = (reply: FastifyReply, build: () => unknown) => {
    const [source, second = 0] = stamp()
    if (known.source.deref() !== source || known.second !== second) {
      known = { source: new WeakRef(source), second, bodies: new Map() }
    }
    const { routeOptions, params, query } = reply.request
    // Only what the schema lets through is in the key, so that made-up queries cannot fill the cache.
    const key = JSON.stringify([
      routeOptions.url,
      params,
      routeOptions.schema?.querystring ? query : null,
    ])
    let body = known.bodies.get(key)
    if (!body) {
      const text = reply.serialize(build())
      if (typeof text !== 'string') throw new TypeError('A cached reply must be JSON')
      body = Buffer.from(text)
      if (known.bodies.size === MOST_BODIES) known.bodies.clear()
      known.bodies.set(key, body)
    }
    return body
  }

  return (reply: FastifyReply, build: () => unknown): void => {
    const body = bodyFor(reply, build)
    reply
      .type('application/json; charset=utf-8')
      .headers({ 'cache-control': `public, max-age=${maxAgeSec}`, vary: 'accept-encoding' })
      .send(body)
  }
}

/**
 * Sends GET replies that are the same for every rider. Each is built, checked against the route's
 * schema and compressed at most once a second, or again when the live state changes.
 *
 *     const sendLive = liveReplies(context)
 *     app.get('/alerts', { schema }, (request, reply) => sendLive(reply, () => alertsOf(request.query)))
 */
export const liveReplies = ({ live, clock }: Pick<Context, 'live' | 'clock'>) =>
  replyCache(5, () => [live.current().snapshot, secFromMs(clock.now())])

/** The same, for replies that change only with the live state. */
export const snapshotReplies = ({ live }: Pick<Context, 'live'>) =>
  replyCache(5, () => [live.current().snapshot])

/** The same, for replies that change only with the timetable. */
export const timetableReplies = ({ timetable }: Pick<Context, 'timetable'>) =>
  replyCache(600, () => [timetable.current()])

/** The same, for replies that last as long as their server. */
export const fixedReplies = (server: object) => replyCache(600, () => [server])
