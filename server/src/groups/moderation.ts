import { Refusal } from '@halfpast/contract/errors'
import { type Post, REPORTS_TO_HIDE, type Role } from '@halfpast/contract/groups'

import { actAs, type Actor } from '../accounts/sessions'
import type { Db } from '../database/database'
import { announce } from '../database/notices'
import { holdMembers, requireRole } from './access'
import { oldestLivePostTime } from './feed'

const EVENT_OF_STATE = {
  visible: 'post.created',
  reported: 'post.hidden',
  removed: 'post.removed',
} as const

const noSuchPost = () => new Refusal('missing', 'no_such_post', 'This post is no longer there.')

const lockPost = async (trx: Db, actor: Actor, postId: string, least: Role) => {
  const post = trx
    .selectFrom('posts')
    .select(['id', 'groupId', 'userId', 'state'])
    .where('id', '=', postId)
    .where('state', '!=', 'removed')
    .where('createdAt', '>=', oldestLivePostTime(actor.now))
  const { groupId } = await post.executeTakeFirstOrThrow(noSuchPost)
  await holdMembers(trx, groupId)
  await requireRole(trx, actor, groupId, least)
  return post.forUpdate().executeTakeFirstOrThrow(noSuchPost)
}

const setState = async (
  trx: Db,
  post: Pick<Post, 'id' | 'groupId' | 'state'>,
  state: Post['state'],
) => {
  if (post.state === state) return
  await trx.updateTable('posts').set({ state }).where('id', '=', post.id).execute()
  await announce(trx, [{ type: EVENT_OF_STATE[state], groupId: post.groupId, postId: post.id }])
}

export const reportPost = (db: Db, actor: Actor, postId: string) =>
  actAs(db, actor, async (trx) => {
    const post = await lockPost(trx, actor, postId, 'member')
    if (post.userId === actor.userId)
      throw new Refusal('invalid', 'own_post', "You can't report your own post.")
    await trx
      .insertInto('reports')
      .values({ postId, userId: actor.userId })
      .onConflict((conflict) => conflict.doNothing())
      .execute()
    const reports = await trx
      .selectFrom('reports')
      .select('userId')
      .where((eb) => eb.and({ postId, dismissed: false }))
      .execute()
    if (reports.length >= REPORTS_TO_HIDE) await setState(trx, post, 'reported')
  })

export const restorePost = (db: Db, actor: Actor, postId: string) =>
  actAs(db, actor, async (trx) => {
    const post = await lockPost(trx, actor, postId, 'moderator')
    await trx.updateTable('reports').set({ dismissed: true }).where('postId', '=', postId).execute()
    await setState(trx, post, 'visible')
  })

/** An author's own post is deleted outright. One that the moderator removes stays, to tell its author. */
export const removePost = (db: Db, actor: Actor, postId: string) =>
  actAs(db, actor, async (trx) => {
    const own = await trx
      .deleteFrom('posts')
      .where((eb) => eb.and({ id: postId, userId: actor.userId }))
      .returning('groupId')
      .executeTakeFirst()
    if (own) await announce(trx, [{ type: 'post.removed', groupId: own.groupId, postId }])
    else await setState(trx, await lockPost(trx, actor, postId, 'moderator'), 'removed')
  })
