import type { UserProfile, ProfileChange, SignedIn } from '@halfpast/contract/accounts'

import type { Db } from '../database/database'
import { redeemCode } from './emailCodes'
import { actAs, type Actor, signedOut, startSession } from './sessions'
import { refuseOffensiveName } from './wordFilter'

export const readProfile = async (db: Db, userId: string): Promise<UserProfile> => {
  const { createdAt, ...user } = await db
    .selectFrom('users')
    .select((eb) => [
      'email',
      'displayName',
      'pushToken',
      'createdAt',
      eb('rulesAcceptedAt', 'is not', null).$castTo<boolean>().as('rulesAccepted'),
      eb
        .exists(eb.selectFrom('passkeys').select('passkeys.id').where('userId', '=', userId))
        .$castTo<boolean>()
        .as('hasPasskey'),
    ])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(signedOut)
  return { userId, ...user, createdAt: createdAt.toISOString() }
}

export const changeProfile = (db: Db, actor: Actor, change: ProfileChange) =>
  actAs(db, actor, async (trx, user) => {
    const { displayName, pushToken, acceptRules } = change
    if (displayName) refuseOffensiveName(displayName)
    const rulesAcceptedAt = user.rulesAcceptedAt ?? (acceptRules ? actor.now : null)
    await trx
      .updateTable('users')
      .set({ displayName, pushToken, rulesAcceptedAt })
      .where('id', '=', user.id)
      .execute()
    return readProfile(trx, user.id)
  })

export const signIn = async (db: Db, userId: string, now: Date): Promise<SignedIn> => ({
  token: await startSession(db, userId, now),
  profile: await readProfile(db, userId),
})

/** The first right code for an address makes its account. */
export const signInWithCode = async (db: Db, proof: { email: string; code: string }, now: Date) => {
  await redeemCode(db, { ...proof, purpose: 'signIn' }, now)
  const { email } = proof
  const user = await db
    .insertInto('users')
    .values({ email, createdAt: now })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow()
  return signIn(db, user.id, now)
}
