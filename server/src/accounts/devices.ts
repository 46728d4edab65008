import type { Devices } from '@halfpast/contract/accounts'

import type { Db } from '../database/database'
import type { Actor } from './sessions'

/** What can get into an account without a code: its other sessions, and its passkeys. */
export const listDevices = async (db: Db, { userId, sessionId, now }: Actor): Promise<Devices> => {
  const otherSessions = await db
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', userId)
    .where('id', '!=', sessionId)
    .where('expiresAt', '>', now)
    .execute()
  const passkeys = await db
    .selectFrom('passkeys')
    .select(['handle', 'createdAt', 'lastUsedAt'])
    .where('userId', '=', userId)
    .orderBy('createdAt', (order) => order.asc().nullsFirst())
    .orderBy('handle')
    .execute()
  return {
    otherSessions: otherSessions.length,
    passkeys: passkeys.map(({ handle, createdAt, lastUsedAt }) => ({
      id: handle,
      createdAt: createdAt?.toISOString() ?? null,
      lastUsedAt: lastUsedAt?.toISOString() ?? null,
    })),
  }
}

export const removePasskey = (db: Db, { userId }: Actor, handle: string) =>
  db
    .deleteFrom('passkeys')
    .where((eb) => eb.and({ userId, handle }))
    .execute()
