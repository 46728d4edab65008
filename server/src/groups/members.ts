import { Refusal } from '@halfpast/contract/errors'
import type { Membership } from '@halfpast/contract/groups'
import { sql } from 'kysely'

import { actAs, type Actor } from '../accounts/sessions'
import type { Db } from '../database/database'
import { announce } from '../database/notices'
import { holdUser, lockMembers, requireRole } from './access'

/** After a change of members: the longest-standing one moderates, and a group with none is deleted. */
const settleGroup = async (trx: Db, groupId: string) => {
  const eldest = await trx
    .selectFrom('memberships')
    .select(['userId as moderatorId', sql<number>`count(*) over ()::int`.as('memberCount')])
    .where('groupId', '=', groupId)
    .orderBy('position')
    .limit(1)
    .executeTakeFirst()
  if (!eldest) {
    await trx.deleteFrom('groups').where('id', '=', groupId).execute()
    return
  }
  await trx
    .updateTable('memberships')
    .set({ role: 'moderator' })
    .where((eb) => eb.and({ groupId, userId: eldest.moderatorId }))
    .execute()
  await announce(trx, [{ type: 'members.changed', groupId, ...eldest }])
}

export const admit = async (trx: Db, { userId, now }: Actor, groupId: string) => {
  await lockMembers(trx, groupId)
  const removal = await trx
    .selectFrom('removals')
    .selectAll()
    .where((eb) => eb.and({ groupId, userId }))
    .executeTakeFirst()
  if (removal) {
    throw new Refusal(
      'forbidden',
      'removed',
      "The moderator removed you, so you can't rejoin this group.",
    )
  }
  const joined = await trx
    .insertInto('memberships')
    .values({ groupId, userId, role: 'member', joinedAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('userId')
    .executeTakeFirst()
  if (joined) await settleGroup(trx, groupId)
}

/** Ends a membership. Gives false if there was none. */
export const dismiss = async (trx: Db, groupId: string, userId: string) => {
  await lockMembers(trx, groupId)
  const { numDeletedRows } = await trx
    .deleteFrom('memberships')
    .where((eb) => eb.and({ groupId, userId }))
    .executeTakeFirst()
  if (numDeletedRows === 0n) return false
  await announce(trx, [{ type: 'member.gone', groupId, userId }])
  await settleGroup(trx, groupId)
  return true
}

export const leaveGroup = (db: Db, actor: Actor, groupId: string) =>
  actAs(db, actor, async (trx) => {
    await requireRole(trx, actor, groupId, 'member')
    await dismiss(trx, groupId, actor.userId)
  })

export const removeMember = (db: Db, actor: Actor, groupId: string, userId: string) =>
  actAs(db, actor, async (trx) => {
    await lockMembers(trx, groupId)
    await requireRole(trx, actor, groupId, 'moderator')
    if (userId === actor.userId) {
      throw new Refusal('invalid', 'own_membership', 'To remove yourself, leave the group.')
    }
    await holdUser(trx, userId)
    const wasMember = await dismiss(trx, groupId, userId)
    // Also for someone who has just left, or leaving first would dodge a removal.
    await trx
      .insertInto('removals')
      .values({ groupId, userId, unread: wasMember })
      .onConflict((conflict) => conflict.doNothing())
      .execute()
  })

export const dismissRemovalNotice = (db: Db, { userId }: Actor, groupId: string) =>
  db
    .updateTable('removals')
    .set({ unread: false })
    .where((eb) => eb.and({ groupId, userId }))
    .execute()

export const listMembers = async (db: Db, actor: Actor, groupId: string): Promise<Membership[]> => {
  await requireRole(db, actor, groupId, 'moderator')
  const members = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'userId')
    .select(['groupId', 'userId', 'displayName', 'role', 'joinedAt'])
    .where('groupId', '=', groupId)
    .orderBy('position')
    .execute()
  return members.map((member) => ({ ...member, joinedAt: member.joinedAt.toISOString() }))
}
