import { type Post, POST_LIFETIME_HOURS, type PostList } from '@halfpast/contract/groups'
import { HOUR_MS } from '@halfpast/contract/time'
import { sql } from 'kysely'

import type { Actor } from '../accounts/sessions'
import type { Db } from '../database/database'
import { requireRole } from './access'

const FEED_LIMIT = 500

export const oldestLivePostTime = (now: Date) =>
  new Date(now.getTime() - POST_LIFETIME_HOURS * HOUR_MS)

/** Posts with all that a `Post` needs. With no viewer, none is `reportedByMe`. */
export const postsAsSeenBy = (db: Db, viewerId: string | null) =>
  db
    .selectFrom('posts')
    .innerJoin('users', 'users.id', 'posts.userId')
    .select(['posts.id', 'groupId', 'userId', 'text', 'tag', 'state', 'posts.createdAt'])
    .select([
      sql<string>`display_name`.as('displayName'),
      sql<number>`(select count(*)::int from reports where post_id = posts.id and not dismissed)`.as(
        'reportCount',
      ),
      sql<boolean>`exists (select from reports where post_id = posts.id and user_id = ${viewerId})`.as(
        'reportedByMe',
      ),
    ])

export const toPost = (row: Omit<Post, 'createdAt'> & { createdAt: Date }): Post => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
})

/** Newest first. The moderator also gets every post that awaits review, blocked author or not. */
export const readFeed = async (db: Db, actor: Actor, groupId: string): Promise<PostList> => {
  const role = await requireRole(db, actor, groupId, 'member')
  const blocked = db
    .selectFrom('blocks')
    .select('blockedId')
    .where('blocks.userId', '=', actor.userId)
  const recent = postsAsSeenBy(db, actor.userId)
    .where('posts.createdAt', '>=', oldestLivePostTime(actor.now))
    .where('groupId', '=', groupId)
    .orderBy('position', 'desc')
    .limit(FEED_LIMIT)
  const posts = await recent
    .where((eb) => {
      const visible = eb('state', '=', 'visible').and('userId', 'not in', blocked)
      return role === 'moderator' ? eb.or([visible, eb('state', '=', 'reported')]) : visible
    })
    .execute()
  const withheld = await recent
    .where('userId', '=', actor.userId)
    .where('state', 'in', role === 'moderator' ? ['removed'] : ['removed', 'reported'])
    .execute()
  return { posts: posts.map(toPost), withheld: withheld.map(toPost) }
}

export const deleteExpiredPosts = (db: Db, now: Date) =>
  db.deleteFrom('posts').where('createdAt', '<', oldestLivePostTime(now)).execute()
