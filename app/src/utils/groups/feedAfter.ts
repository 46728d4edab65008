import type { GroupEvent } from '@halfpast/contract/groupEvents'
import type { Post } from '@halfpast/contract/groups'

export const newestFirst = (posts: Post[]) =>
  [...posts].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt))

/** A member's feed after an event. Hearing of a post twice, by reply and by socket, adds it once. */
export const feedAfter = (posts: Post[], event: GroupEvent): Post[] => {
  if (event.type === 'joined' || event.type === 'members.changed') return posts
  if (event.type !== 'post.created') return posts.filter(({ id }) => id !== event.postId)

  const { post } = event
  if (post.state !== 'visible') return posts
  const reportedByMe = posts.some((known) => known.id === post.id && known.reportedByMe)
  return newestFirst([{ ...post, reportedByMe }, ...posts.filter(({ id }) => id !== post.id)])
}
