import { Refusal } from '@halfpast/contract/errors'
import type { Role } from '@halfpast/contract/groups'

import type { Actor } from '../accounts/sessions'
import type { Db } from '../database/database'

export const noSuchGroup = () =>
  new Refusal('missing', 'no_such_group', 'This group no longer exists.')

const groupRow = (db: Db, groupId: string) =>
  db.selectFrom('groups').select('id').where('id', '=', groupId)

/** Take this before changing who is in a group or who moderates it. */
export const lockMembers = (trx: Db, groupId: string) =>
  groupRow(trx, groupId).forUpdate().executeTakeFirstOrThrow(noSuchGroup)

/** Take this before acting on a role, so that the role still holds at commit. */
export const holdMembers = (trx: Db, groupId: string) =>
  groupRow(trx, groupId).forKeyShare().executeTakeFirstOrThrow(noSuchGroup)

/** Gives the actor's role, or refuses them. A moderator passes for a member. */
export const requireRole = async (db: Db, { userId }: Actor, groupId: string, least: Role) => {
  const { role } = await db
    .selectFrom('groups')
    .leftJoin('memberships', (join) => join.onRef('groupId', '=', 'id').on('userId', '=', userId))
    .select('role')
    .where('id', '=', groupId)
    .executeTakeFirstOrThrow(noSuchGroup)
  if (!role) throw new Refusal('forbidden', 'not_member', "You're not a member of this group.")
  if (least === 'moderator' && role !== least) {
    throw new Refusal('forbidden', 'not_moderator', "Only the group's moderator can do that.")
  }
  return role
}

/** Take this before storing a row about another user, who may be deleting their account. */
export const holdUser = (trx: Db, userId: string) =>
  trx
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forKeyShare()
    .executeTakeFirstOrThrow(
      () => new Refusal('missing', 'no_such_user', 'This account no longer exists.'),
    )
