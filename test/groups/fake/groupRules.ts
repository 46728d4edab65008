import { channelOf } from '@halfpast/contract/groupEvents'
import { POST_LIFETIME_HOURS, postSchema, type Role } from '@halfpast/contract/groups'
import { HOUR_MS } from '@halfpast/contract/time'
import type { FastifyInstance } from 'fastify'

import { type FakeGroup, type FakePost, type FakeUser, refuse, type State } from './state'

type Input = { id: string; userId: string; routeId?: string; body: unknown }

const EVENTS = { visible: 'post.created', reported: 'post.hidden', removed: 'post.removed' }

export const roleIn = ({ members }: FakeGroup, { userId }: FakeUser) => {
  if (!members.includes(userId)) return null
  return members[0] === userId ? 'moderator' : 'member'
}

export const showPost = (post: FakePost, userId = '') =>
  postSchema.parse({ ...post, reportedByMe: post.reporters.has(userId) })

/** What the fake's routes for groups and for posts share. */
export const groupRules = (
  app: FastifyInstance,
  { now, groups, posts, emitter, userOf }: State,
) => ({
  route: (method: string, url: string, handle: (user: FakeUser, input: Input) => unknown) =>
    app.route<{ Params: Input; Querystring: object }>({
      method,
      url,
      handler: (request) =>
        handle(userOf(request), { ...request.query, ...request.params, body: request.body }) ?? {},
    }),
  groupFor: (user: FakeUser, id: string, least?: Role) => {
    const group = groups.get(id) ?? refuse('missing', 'no_such_group')
    const role = roleIn(group, user)
    if (least && !role) refuse('forbidden', 'not_member')
    if (least === 'moderator' && role !== least) refuse('forbidden', 'not_moderator')
    return group
  },
  /** Newest first. */
  recentPosts: () =>
    [...posts.values()]
      .filter((post) => now() - Date.parse(post.createdAt) <= POST_LIFETIME_HOURS * HOUR_MS)
      .toReversed(),
  setState: (post: FakePost, next: FakePost['state']) => {
    post.state = next
    const about = next === 'visible' ? { post: showPost(post) } : { postId: post.id }
    emitter.emit(EVENTS[next], { type: EVENTS[next], channel: channelOf(post.groupId), ...about })
  },
})
