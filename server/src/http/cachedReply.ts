import { hash } from 'node:crypto'

import { secFromMs } from '@halfpast/contract/time'
import type { FastifyReply } from 'fastify'

import type { Context } from '../context'
import { acceptsGzip, gzip } from './gzip'

type Entry = { json: Buffer; etag: string; gzip?: Buffer }

/** `stamp` lists what a reply depends on besides its request. When any of it changes, every reply is forgotten. */
const replyCache = (maxAgeSec: number, stamp: () => [source: object, second?: number]) => {
  let known = { source: new WeakRef({}), second: 0, entries: new Map<string, Entry>() }

  const entryFor = (reply: FastifyReply, build: () => unknown) => {
    const [source, second = 0] = stamp()
    if (known.source.deref() !== source || known.second !== second) {
      known = { source: new WeakRef(source), second, entries: new Map() }
    }
    const { routeOptions, params, query } = reply.request
    // Only what the schema lets through is in the key, so that made-up queries cannot fill the cache.
    const key = JSON.stringify([
      routeOptions.url,
      params,
      routeOptions.schema?.querystring ? query : null,
    ])
    let entry = known.entries.get(key)
    if (!entry) {
      const text = reply.serialize(build())
      if (typeof text !== 'string') throw new TypeError('A cached reply must be JSON')
      const json = Buffer.from(text)
      entry = { json, etag: `W/"${hash('sha1', json, 'base64url')}"` }
      known.entries.set(key, entry)
    }
    return entry
  }

  return (reply: FastifyReply, build: () => unknown): void => {
    const entry = entryFor(reply, build)
    reply.headers({
      etag: entry.etag,
      'cache-control': `public, max-age=${maxAgeSec}`,
      vary: 'accept-encoding',
    })
    if (reply.request.headers['if-none-match']?.includes(entry.etag)) {
      reply.code(304).send()
    } else if (acceptsGzip(reply.request)) {
      entry.gzip ??= gzip(entry.json)
      reply
        .type('application/json; charset=utf-8')
        .header('content-encoding', 'gzip')
        .send(entry.gzip)
    } else {
      reply.type('application/json; charset=utf-8').send(entry.json)
    }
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

/** The same, for replies that change only with the timetable. */
export const timetableReplies = ({ timetable }: Pick<Context, 'timetable'>) =>
  replyCache(600, () => [timetable.current()])
