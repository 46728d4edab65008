import { Refusal } from '@halfpast/contract/errors'
import { type NewPost, POST_INTERVAL_SEC } from '@halfpast/contract/groups'

import { actAs, type Actor, type User } from '../accounts/sessions'
import { refuseOffensivePost } from '../accounts/wordFilter'
import type { Db } from '../database/database'
import { announce } from '../database/notices'
import { holdMembers, requireRole } from './access'
import { postsAsSeenBy, toPost } from './feed'

const refuseUnready = ({ displayName, rulesAcceptedAt, lastPostAt }: User, now: Date) => {
  if (!displayName)
    throw new Refusal('forbidden', 'name_required', 'Choose a display name before you post.')
  if (!rulesAcceptedAt)
    throw new Refusal('forbidden', 'rules_required', 'Accept the group rules before you post.')
  if (!lastPostAt) return
  const sinceSec = Math.max(0, (now.getTime() - lastPostAt.getTime()) / 1000)
  const waitSec = Math.ceil(POST_INTERVAL_SEC - sinceSec)
  if (waitSec > 0) {
    throw new Refusal(
      'too_often',
      'posting_too_fast',
      `Wait ${waitSec} s before posting again.`,
      waitSec,
    )
  }
}

export const createPost = (db: Db, actor: Actor, groupId: string, draft: NewPost) =>
  actAs(db, actor, async (trx, user) => {
    const { userId, now } = actor
    await holdMembers(trx, groupId)
    await requireRole(trx, actor, groupId, 'member')
    const own = postsAsSeenBy(trx, userId).where((eb) => eb.and({ userId, groupId }))

    const earlier =
      draft.draftId && (await own.where('draftId', '=', draft.draftId).executeTakeFirst())
    if (earlier && earlier.text === draft.text && earlier.tag === draft.tag) return toPost(earlier)

    refuseUnready(user, now)
    refuseOffensivePost(draft.text)
    if (earlier) {
      await trx.updateTable('posts').set({ draftId: null }).where('id', '=', earlier.id).execute()
    }
    const { id } = await trx
      .insertInto('posts')
      .values({ ...draft, groupId, userId, createdAt: now })
      .returning('id')
      .executeTakeFirstOrThrow()
    await trx.updateTable('users').set({ lastPostAt: now }).where('id', '=', userId).execute()
    await announce(trx, [{ type: 'post.created', groupId, postId: id }])
    return toPost(await own.where('posts.id', '=', id).executeTakeFirstOrThrow())
  })
