import { randomUUID } from 'node:crypto'

import { channelOf } from '@halfpast/contract/groupEvents'
import {
  groupSchema,
  newPostSchema,
  POST_INTERVAL_SEC,
  POST_LIFETIME_HOURS,
  postSchema,
  REPORTS_TO_HIDE,
  type Role,
  routeChoiceSchema,
} from '@halfpast/contract/groups'
import { lineKey } from '@halfpast/contract/lines'
import { HOUR_MS } from '@halfpast/contract/time'
import type { FastifyInstance } from 'fastify'

import { type FakeGroup, type FakePost, type FakeUser, refuse, type State } from './state'

type Input = { id: string; userId: string; routeId?: string; body: unknown }

const EVENTS = { visible: 'post.created', reported: 'post.hidden', removed: 'post.removed' }

const roleIn = ({ members }: FakeGroup, { userId }: FakeUser) => {
  if (!members.includes(userId)) return null
  return members[0] === userId ? 'moderator' : 'member'
}
const showGroup = (group: FakeGroup, user: FakeUser) =>
  groupSchema.parse({ ...group, memberCount: group.members.length, role: roleIn(group, user) })
const showPost = (post: FakePost, userId = '') =>
  postSchema.parse({ ...post, reportedByMe: post.reporters.has(userId) })

export const addGroupRoutes = (app: FastifyInstance, state: State) => {
  const { now, groups, posts, emitter } = state

  const route = (method: string, url: string, handle: (user: FakeUser, input: Input) => unknown) =>
    app.route<{ Params: Input; Querystring: object }>({
      method,
      url,
      handler: (request) =>
        handle(state.userOf(request), {
          ...request.query,
          ...request.params,
          body: request.body,
        }) ?? {},
    })

  const groupFor = (user: FakeUser, id: string, least?: Role) => {
    const group = groups.get(id) ?? refuse('missing', 'no_such_group')
    const role = roleIn(group, user)
    if (least && !role) refuse('forbidden', 'not_member')
    if (least === 'moderator' && role !== least) refuse('forbidden', 'not_moderator')
    return group
  }
  const livePosts = () =>
    [...posts.values()].filter(
      (post) =>
        post.state !== 'removed' &&
        now() - Date.parse(post.createdAt) <= POST_LIFETIME_HOURS * HOUR_MS,
    )
  const postFor = (user: FakeUser, postId: string, least: Role) => {
    const post = livePosts().find(({ id }) => id === postId) ?? refuse('missing', 'no_such_post')
    groupFor(user, post.groupId, least)
    return post
  }
  const setState = (post: FakePost, next: FakePost['state']) => {
    post.state = next
    const about = next === 'visible' ? { post: showPost(post) } : { postId: post.id }
    emitter.emit(EVENTS[next], { type: EVENTS[next], channel: channelOf(post.groupId), ...about })
  }
  const admit = (group: FakeGroup, user: FakeUser) => {
    if (group.removed.has(user.userId)) refuse('forbidden', 'removed')
    if (!roleIn(group, user)) group.members.push(user.userId)
    groups.set(group.id, group)
    return showGroup(group, user)
  }
  const dismiss = (group: FakeGroup, userId: string) => {
    group.members = group.members.filter((member) => member !== userId)
    if (group.members.length === 0) groups.delete(group.id)
    emitter.emit('access.changed')
  }

  route('GET', '/groups', (user, { routeId }) => ({
    groups: [...groups.values()]
      .filter((group) => (routeId ? group.routeId === lineKey(routeId) : roleIn(group, user)))
      .map((group) => showGroup(group, user)),
  }))
  route('POST', '/groups', (user, { body }) => {
    const routeId = lineKey(routeChoiceSchema.parse(body).routeId)
    const group = [...groups.values()].find((known) => known.routeId === routeId) ?? {
      id: randomUUID(),
      routeId,
      route: { id: routeId, name: routeId, mode: 'bus', color: '#555555', lineId: null },
      name: routeId,
      createdBy: user.userId,
      members: [],
      removed: new Set(),
    }
    return admit(group, user)
  })
  route('GET', '/groups/:id', (user, { id }) => showGroup(groupFor(user, id), user))
  route('POST', '/groups/:id/members', (user, { id }) => admit(groupFor(user, id), user))
  route('DELETE', '/groups/:id/members/me', (user, { id }) =>
    dismiss(groupFor(user, id, 'member'), user.userId),
  )
  route('DELETE', '/groups/:id/members/:userId', (user, { id, userId }) => {
    const group = groupFor(user, id, 'moderator')
    group.removed.add(userId)
    dismiss(group, userId)
  })

  route('GET', '/groups/:id/posts', (user, { id }) => {
    const moderating = roleIn(groupFor(user, id, 'member'), user) === 'moderator'
    const shown = livePosts()
      .filter(({ groupId }) => groupId === id)
      .filter((post) => (post.state === 'visible' ? !user.blocked.has(post.userId) : moderating))
    return { posts: shown.toReversed().map((post) => showPost(post, user.userId)) }
  })
  route('POST', '/groups/:id/posts', (user, { id: groupId, body }) => {
    const { draftId: id = randomUUID(), text, tag } = newPostSchema.parse(body)
    groupFor(user, groupId, 'member')
    const earlier = posts.get(id)
    if (earlier) return showPost(earlier)
    const displayName = user.displayName ?? refuse('forbidden', 'name_required')
    if (!user.rulesAccepted) refuse('forbidden', 'rules_required')
    const waitSec = Math.ceil(POST_INTERVAL_SEC - (now() - user.lastPostAt) / 1000)
    if (waitSec > 0) refuse('too_often', 'posting_too_fast', waitSec)
    user.lastPostAt = now()
    const author = { userId: user.userId, displayName, createdAt: new Date(now()).toISOString() }
    const unreported = { state: 'visible' as const, reportCount: 0, reporters: new Set<string>() }
    const post = { id, groupId, text, tag, ...author, ...unreported }
    posts.set(id, post)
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
  route('DELETE', '/posts/:id', (user, { id }) =>
    setState(postFor(user, id, 'moderator'), 'removed'),
  )

  route('PUT', '/me/blocks/:id', (user, { id }) => void user.blocked.add(id))
  route('DELETE', '/me/blocks/:id', (user, { id }) => void user.blocked.delete(id))
  route('DELETE', '/me', (user) => {
    state.users.delete(user.userId)
    for (const [token, owner] of state.sessions) if (owner === user) state.sessions.delete(token)
    for (const group of groups.values()) dismiss(group, user.userId)
    for (const post of livePosts()) if (post.userId === user.userId) setState(post, 'removed')
  })
}
