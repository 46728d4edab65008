import { Refusal } from '@halfpast/contract/errors'
import type { Rider } from '@halfpast/contract/groups'

import { actAs, type Actor } from '../accounts/sessions'
import type { Db } from '../database/database'
import { holdUser } from './access'

export const listBlocked = (db: Db, { userId }: Actor): Promise<Rider[]> =>
  db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blockedId')
    .select(['blockedId as userId', 'displayName'])
    .where('blocks.userId', '=', userId)
    .orderBy('displayName')
    .execute()

export const block = (db: Db, actor: Actor, blockedId: string) =>
  actAs(db, actor, async (trx) => {
    if (blockedId === actor.userId)
      throw new Refusal('invalid', 'own_account', "You can't block yourself.")
    await holdUser(trx, blockedId)
    await trx
      .insertInto('blocks')
      .values({ userId: actor.userId, blockedId })
      .onConflict((conflict) => conflict.doNothing())
      .execute()
  })

export const unblock = async (db: Db, { userId }: Actor, blockedId: string) => {
  await db
    .deleteFrom('blocks')
    .where((eb) => eb.and({ userId, blockedId }))
    .execute()
}

export const blockersOf = async (db: Db, userId: string) => {
  const blocks = await db
    .selectFrom('blocks')
    .select('userId')
    .where('blockedId', '=', userId)
    .execute()
  return new Set(blocks.map((row) => row.userId))
}
