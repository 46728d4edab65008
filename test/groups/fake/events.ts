import { channelOf, type GroupEvent } from '@halfpast/contract/groupEvents'

import type { GroupEvents } from '@/platform/groupEvents'

import { roleIn } from './groupRules'
import type { FakeGroup, State } from './state'

const EVENT_NAMES = ['post.created', 'post.removed', 'post.hidden']

/** The stand-in for the WebSocket: the same events from an event emitter. */
export const emitterEvents =
  ({ emitter, sessions, groups }: State): GroupEvents =>
  (groupId, token, { onEvent, onEnd }) => {
    const channel = channelOf(groupId)
    const pass = (event: GroupEvent) => {
      const blocked = 'post' in event && sessions.get(token)?.blocked.has(event.post.userId)
      if (event.channel === channel && !blocked) onEvent(event)
    }
    const passMembers = (group: FakeGroup) => {
      const user = sessions.get(token)
      const role = user && group.id === groupId && roleIn(group, user)
      if (role)
        onEvent({ type: 'members.changed', channel, memberCount: group.members.length, role })
    }
    const stop = () => {
      for (const name of EVENT_NAMES) emitter.off(name, pass)
      emitter.off('members.changed', passMembers).off('access.changed', checkAccess)
    }
    const checkAccess = () => {
      const user = sessions.get(token)
      if (user && groups.get(groupId)?.members.includes(user.userId)) return true
      stop()
      onEnd(user ? 'notMember' : 'signedOut')
      return false
    }

    for (const name of EVENT_NAMES) emitter.on(name, pass)
    emitter.on('members.changed', passMembers).on('access.changed', checkAccess)
    if (checkAccess()) onEvent({ type: 'joined', channel })
    return stop
  }
