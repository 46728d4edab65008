import { Refusal } from '@halfpast/contract/errors'
import { DAY_MS } from '@halfpast/contract/time'
import type { ExpressionOrFactory, SqlBool } from 'kysely'

import type { Db } from '../database/database'
import { announce } from '../database/notices'
import type { Tables } from '../database/tables'
import { newToken, sha256 } from './secrets'

const IDLE_LIFETIME_MS = 90 * DAY_MS

/** Who is asking, and when. */
export type Actor = { userId: string; sessionId: string; now: Date }

export const signedOut = () => new Refusal('signed_out', 'signed_out', 'Sign in to continue.')

const expiryFrom = (now: Date) => new Date(now.getTime() + IDLE_LIFETIME_MS)

export const startSession = async (db: Db, userId: string, now: Date) => {
  const token = newToken()
  await db
    .insertInto('sessions')
    .values({ tokenHash: sha256(token), userId, expiresAt: expiryFrom(now) })
    .execute()
  return token
}

/** Using a token extends its life, at the cost of one write a day. */
export const authenticate = async (
  db: Db,
  token: string | undefined,
  now: Date,
): Promise<Actor> => {
  if (!token) throw signedOut()
  const session = await db
    .selectFrom('sessions')
    .select(['id', 'userId', 'expiresAt'])
    .where('tokenHash', '=', sha256(token))
    .where('expiresAt', '>', now)
    .executeTakeFirst()
  if (!session) throw signedOut()
  const expiresAt = expiryFrom(now)
  if (expiresAt.getTime() - session.expiresAt.getTime() > DAY_MS) {
    await db.updateTable('sessions').set({ expiresAt }).where('id', '=', session.id).execute()
  }
  return { userId: session.userId, sessionId: session.id, now }
}

const lockUser = (trx: Db, userId: string) =>
  trx
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(signedOut)

export type User = Awaited<ReturnType<typeof lockUser>>

/**
 * A transaction that holds the actor's row, so one user's changes run one at a time on all
 * servers. To rule out deadlocks, locks are always taken in the order user, group, post.
 */
export const actAs = <Result>(
  db: Db,
  { userId }: Pick<Actor, 'userId'>,
  act: (trx: Db, user: User) => Promise<Result>,
) => db.transaction().execute(async (trx) => act(trx, await lockUser(trx, userId)))

type Filter = ExpressionOrFactory<Tables, 'sessions', SqlBool>

const endSessions = async (db: Db, which: Filter) => {
  const ended = await db.deleteFrom('sessions').where(which).returning('id').execute()
  await announce(
    db,
    ended.map(({ id }) => ({ type: 'session.ended', sessionId: id })),
  )
}

export const endOwnSession = (db: Db, { sessionId }: Actor) =>
  endSessions(db, (eb) => eb('id', '=', sessionId))

export const endOtherSessions = (db: Db, { userId, sessionId }: Actor) =>
  endSessions(db, (eb) => eb('userId', '=', userId).and('id', '!=', sessionId))

export const endAllSessions = (db: Db, userId: string) =>
  endSessions(db, (eb) => eb('userId', '=', userId))

export const deleteExpiredSessions = (db: Db, now: Date) =>
  endSessions(db, (eb) => eb('expiresAt', '<=', now))
