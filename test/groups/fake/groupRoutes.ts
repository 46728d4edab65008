import { randomUUID } from 'node:crypto'

import { groupSchema, routeChoiceSchema } from '@halfpast/contract/groups'
import { lineKey } from '@halfpast/contract/lines'
import type { FastifyInstance } from 'fastify'

import { groupRules, roleIn } from './groupRules'
import { type FakeGroup, type FakeUser, refuse, type State } from './state'

export const addGroupRoutes = (app: FastifyInstance, state: State) => {
  const { groups, emitter } = state
  const { route, groupFor, recentPosts, setState } = groupRules(app, state)

  const showGroup = (group: FakeGroup, user: FakeUser) => {
    const role = roleIn(group, user)
    const hidden = recentPosts().filter(
      (post) => post.groupId === group.id && post.state === 'reported',
    )
    return groupSchema.parse({
      ...group,
      role,
      memberCount: group.members.length,
      removed: group.removals.has(user.userId),
      reviewCount: role === 'moderator' ? hidden.length : 0,
    })
  }
  const admit = (group: FakeGroup, user: FakeUser) => {
    if (group.removals.has(user.userId)) refuse('forbidden', 'removed')
    groups.set(group.id, group)
    if (!roleIn(group, user)) {
      group.members.push(user.userId)
      emitter.emit('members.changed', group)
    }
    return showGroup(group, user)
  }
  const dismiss = (group: FakeGroup, userId: string) => {
    if (!group.members.includes(userId)) return
    group.members = group.members.filter((member) => member !== userId)
    if (group.members.length === 0) groups.delete(group.id)
    emitter.emit('access.changed')
    emitter.emit('members.changed', group)
  }

  route('GET', '/groups', (user, { routeId }) => {
    const where = (test: (group: FakeGroup) => unknown) =>
      [...groups.values()].filter(test).map((group) => showGroup(group, user))
    return {
      groups: where((group) =>
        routeId ? group.routeId === lineKey(routeId) : roleIn(group, user),
      ),
      removedFrom: where(({ removals }) => !routeId && removals.get(user.userId)?.unread),
    }
  })
  route('POST', '/groups', (user, { body }) => {
    const routeId = lineKey(routeChoiceSchema.parse(body).routeId)
    const group = [...groups.values()].find((known) => known.routeId === routeId) ?? {
      id: randomUUID(),
      routeId,
      route: { id: routeId, name: routeId, mode: 'bus', color: '#555555', lineId: null },
      name: routeId,
      createdBy: user.userId,
      members: [],
      removals: new Map(),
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
    group.removals.set(userId, { unread: group.members.includes(userId) })
    dismiss(group, userId)
  })
  route('DELETE', '/groups/:id/removal-notice', ({ userId }, { id }) => {
    const removal = groups.get(id)?.removals.get(userId)
    if (removal) removal.unread = false
  })

  route('PUT', '/me/blocks/:id', (user, { id }) => void user.blocked.add(id))
  route('DELETE', '/me/blocks/:id', (user, { id }) => void user.blocked.delete(id))
  route('DELETE', '/me', (user) => {
    state.users.delete(user.userId)
    for (const [token, owner] of state.sessions) if (owner === user) state.sessions.delete(token)
    emitter.emit('access.changed')
    for (const group of groups.values()) dismiss(group, user.userId)
    for (const post of recentPosts()) if (post.userId === user.userId) setState(post, 'removed')
  })
}
