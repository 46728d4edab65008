import { randomUUID } from 'node:crypto'

import {
  newPostSchema,
  POST_INTERVAL_SEC,
  REPORTS_TO_HIDE,
  type Role,
} from '@halfpast/contract/groups'
import type { FastifyInstance } from 'fastify'

import { groupRules, roleIn, showPost } from './groupRules'
import { type FakePost, type FakeUser, refuse, type State } from './state'

export const addPostRoutes = (app: FastifyInstance, state: State) => {
  const { now, nowIso, posts } = state
  const { route, groupFor, recentPosts, setState } = groupRules(app, state)

  const postFor = (user: FakeUser, postId: string, least: Role) => {
    const post = recentPosts().find(({ id }) => id === postId)
    if (!post || post.state === 'removed') return refuse('missing', 'no_such_post')
    groupFor(user, post.groupId, least)
    return post
  }

  route('GET', '/groups/:id/posts', (user, { id }) => {
    const moderating = roleIn(groupFor(user, id, 'member'), user) === 'moderator'
    const isShown = (post: FakePost) =>
      post.state === 'visible'
        ? !user.blocked.has(post.userId)
        : moderating && post.state === 'reported'
    const where = (test: (post: FakePost) => boolean) =>
      recentPosts()
        .filter((post) => post.groupId === id && test(post))
        .map((post) => showPost(post, user.userId))
    return {
      posts: where(isShown),
      withheld: where((post) => post.userId === user.userId && !isShown(post)),
    }
  })
  route('POST', '/groups/:id/posts', (user, { id: groupId, body }) => {
    const { draftId, text, tag } = newPostSchema.parse(body)
    groupFor(user, groupId, 'member')
    const earlier = recentPosts().find((post) => draftId && post.draftId === draftId)
    if (earlier?.text === text && earlier.tag === tag) return showPost(earlier)
    const displayName = user.displayName ?? refuse('forbidden', 'name_required')
    if (!user.rulesAccepted) refuse('forbidden', 'rules_required')
    const waitSec = Math.ceil(POST_INTERVAL_SEC - (now() - user.lastPostAt) / 1000)
    if (waitSec > 0) refuse('too_often', 'posting_too_fast', waitSec)
    user.lastPostAt = now()
    const author = { userId: user.userId, displayName, createdAt: nowIso() }
    const unreported = { state: 'visible' as const, reportCount: 0, reporters: new Set<string>() }
    const post = { id: randomUUID(), draftId, groupId, text, tag, ...author, ...unreported }
    posts.set(post.id, post)
    setState(post, 'visible')
    return showPost(post)
  })
  route('POST', '/posts/:id/report', (user, { id }) => {
    const post = postFor(user, id, 'member')
    if (post.userId === user.userId) refuse('invalid', 'own_post')
    if (post.reporters.has(user.userId)) return
    post.reporters.add(user.userId)
    if (++post.reportCount === REPORTS_TO_HIDE) setState(post, 'reported')
  })
  route('POST', '/posts/:id/restore', (user, { id }) =>
    setState(Object.assign(postFor(user, id, 'moderator'), { reportCount: 0 }), 'visible'),
  )
  route('DELETE', '/posts/:id', (user, { id }) => {
    const post = posts.get(id)
    if (post?.userId !== user.userId) return setState(postFor(user, id, 'moderator'), 'removed')
    posts.delete(id)
    return setState(post, 'removed')
  })
}
