import { channelOf, CLOSE_CODES, type GroupEvent } from '@halfpast/contract/groupEvents'

import type { Db } from '../database/database'
import type { Notice } from '../database/notices'
import { blockersOf } from './blocks'
import { postsAsSeenBy, toPost } from './feed'

type Subscriber = {
  groupId: string
  userId: string
  sessionId: string
  socket: { send(message: string): void; close(code: number): void }
}

/** This server's subscribers, and what each notice means for them. */
export const createAudience = (db: Db) => {
  const subscribers = new Set<Subscriber>()
  const admitted = new WeakSet<Subscriber>()
  let queue = Promise.resolve()

  const where = (test: (subscriber: Subscriber) => boolean) => [...subscribers].filter(test)

  const close = (code: number, ended: Subscriber[]) => {
    for (const subscriber of ended) {
      subscribers.delete(subscriber)
      subscriber.socket.close(code)
    }
  }

  const send = (event: GroupEvent, readers: Subscriber[]) => {
    const message = JSON.stringify(event)
    for (const reader of readers) if (admitted.has(reader)) reader.socket.send(message)
  }

  const sendPost = async (postId: string, members: Subscriber[]) => {
    const post = await postsAsSeenBy(db, null).where('posts.id', '=', postId).executeTakeFirst()
    if (post?.state !== 'visible') return
    const blockers = await blockersOf(db, post.userId)
    const readers = members.filter(({ userId }) => !blockers.has(userId))
    send({ type: 'post.created', channel: channelOf(post.groupId), post: toPost(post) }, readers)
  }

  const act = async (notice: Notice) => {
    if (notice.type === 'session.ended') {
      const ended = where(({ sessionId }) => sessionId === notice.sessionId)
      return close(CLOSE_CODES.signedOut, ended)
    }
    const members = where(({ groupId }) => groupId === notice.groupId)
    if (members.length === 0) return
    if (notice.type === 'member.gone') {
      const ended = members.filter(({ userId }) => userId === notice.userId)
      close(CLOSE_CODES.notMember, ended)
    } else if (notice.type === 'members.changed') {
      const { type, groupId, memberCount, moderatorId } = notice
      for (const member of members) {
        const role = member.userId === moderatorId ? 'moderator' : 'member'
        send({ type, channel: channelOf(groupId), memberCount, role }, [member])
      }
    } else if (notice.type === 'post.created') {
      // Whoever misses a post must reconnect, which makes them fetch the feed again.
      await sendPost(notice.postId, members).catch(() => close(CLOSE_CODES.tryLater, members))
    } else {
      const { type, groupId, postId } = notice
      send({ type, channel: channelOf(groupId), postId }, members)
    }
  }

  return {
    /** One at a time, so that a removal never overtakes the post that it removes. */
    hear: (notice: Notice) => {
      queue = queue.then(() => act(notice))
    },
    /** Listed before the check, so that losing the right during the check still closes the socket. */
    add: async (subscriber: Subscriber, check: () => Promise<unknown>) => {
      subscribers.add(subscriber)
      await check()
      if (!subscribers.has(subscriber)) return
      admitted.add(subscriber)
      send({ type: 'joined', channel: channelOf(subscriber.groupId) }, [subscriber])
    },
    remove: (subscriber: Subscriber) => subscribers.delete(subscriber),
    disconnectAll: () => close(CLOSE_CODES.tryLater, [...subscribers]),
  }
}
