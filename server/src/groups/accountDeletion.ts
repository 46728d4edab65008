import { forgetCodes, redeemCode } from '../accounts/emailCodes'
import { actAs, endAllSessions } from '../accounts/sessions'
import type { Db } from '../database/database'
import { announce } from '../database/notices'
import { dismiss } from './members'

/** Hands the user's groups on, then removes every row about them. */
export const deleteAccount = (db: Db, userId: string) =>
  actAs(db, { userId }, async (trx, { email }) => {
    await endAllSessions(trx, userId)
    const memberships = await trx
      .selectFrom('memberships')
      .select('groupId')
      .where('userId', '=', userId)
      .orderBy('groupId')
      .execute()
    for (const { groupId } of memberships) await dismiss(trx, groupId, userId)
    const posts = await trx
      .deleteFrom('posts')
      .where('userId', '=', userId)
      .returning(['id as postId', 'groupId'])
      .execute()
    await announce(
      trx,
      posts.map((post) => ({ type: 'post.removed', ...post })),
    )
    await forgetCodes(trx, email)
    await trx.deleteFrom('users').where('id', '=', userId).execute()
  })

/** For someone who no longer has the app. */
export const deleteAccountWithCode = async (
  db: Db,
  proof: { email: string; code: string },
  now: Date,
) => {
  await redeemCode(db, { ...proof, purpose: 'deleteAccount' }, now)
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', proof.email)
    .executeTakeFirst()
  if (user) await deleteAccount(db, user.id)
}
