import { MINUTE_MS } from '@halfpast/contract/time'
import type { FastifyRequest } from 'fastify'
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'
import { z } from 'zod'

import type { Context } from '../context'
import type { Db } from '../database/database'
import { authenticate } from './sessions'

/** What the routes of accounts and groups are handed. */
export const communityOf = (context: Context, db: Db) => {
  const now = () => new Date(context.clock.now())
  const actorOf = ({ headers }: FastifyRequest) =>
    authenticate(db, headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1], now())
  return { context, db, now, actorOf }
}

type Community = ReturnType<typeof communityOf>
export type CommunityRoutes = FastifyPluginAsyncZod<Community>

/** The reply of an action that has nothing to give back. */
export const EMPTY = { 200: z.object({}) }
export const emptyReply = () => ({})

export const idParams = z.object({ id: z.guid().toLowerCase() })
/** A route that acts on the record with the `:id`, and has nothing to give back. */
export const ACTION = { schema: { params: idParams, response: EMPTY } }

/** For a route that sends mail, on top of the limits for each recipient. */
export const MAIL_LIMIT = { rateLimit: { max: 30, timeWindow: 10 * MINUTE_MS } }
/** For a route that makes the server hash or store something for a stranger. */
export const STRANGER_LIMIT = { rateLimit: { max: 120, timeWindow: MINUTE_MS } }
