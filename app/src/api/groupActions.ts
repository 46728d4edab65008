import { channelOf, type GroupEvent } from '@halfpast/contract/groupEvents'
import { type GroupMatch, groupSchema, type NewPost, postSchema } from '@halfpast/contract/groups'
import { z } from 'zod'

import { request } from '@/api/client'
import { groupQuery, GROUPS_KEY, postsQuery } from '@/api/groupQueries'
import { queryClient } from '@/api/queryClient'
import { feedAfter } from '@/utils/groups/feedAfter'

export const refreshGroups = () => queryClient.invalidateQueries({ queryKey: GROUPS_KEY })

/** Drops a fetch under way, which may have been answered before the change that calls for this. */
const refetchFeed = async (groupId: string) => {
  await queryClient.cancelQueries(postsQuery(groupId))
  await queryClient.invalidateQueries(postsQuery(groupId))
}

export const showEvent = (groupId: string, event: GroupEvent) => {
  const feed = postsQuery(groupId)
  const moderating = queryClient.getQueryData(groupQuery(groupId).queryKey)?.role === 'moderator'
  const needsReview = moderating && event.type === 'post.hidden'
  if (!needsReview) {
    queryClient.setQueryData(feed.queryKey, (old) => old && { posts: feedAfter(old.posts, event) })
  }
  if (needsReview || event.type === 'joined' || queryClient.isFetching(feed))
    void refetchFeed(groupId)
}

export const sendPost = async (groupId: string, json: NewPost) => {
  const post = await request(postSchema, `/groups/${groupId}/posts`, {
    asUser: true,
    json,
    method: 'POST',
  })
  showEvent(groupId, { channel: channelOf(groupId), post, type: 'post.created' })
  return post
}

/** Joins the route's group, or creates it. */
export const enterGroup = async ({ group, route }: GroupMatch) => {
  const entered = await (group
    ? request(groupSchema, `/groups/${group.id}/members`, { asUser: true, method: 'POST' })
    : request(groupSchema, '/groups', {
        asUser: true,
        json: { routeId: route.id },
        method: 'POST',
      }))
  queryClient.setQueryData(groupQuery(entered.id).queryKey, entered)
  void refreshGroups()
  return entered
}

const act = async (method: string, path: string) => {
  await request(z.unknown(), path, { asUser: true, method })
  void refreshGroups()
}

export const leaveGroup = (groupId: string) => act('DELETE', `/groups/${groupId}/members/me`)
export const removeMember = ({ groupId, userId }: { groupId: string; userId: string }) =>
  act('DELETE', `/groups/${groupId}/members/${userId}`)
export const reportPost = (postId: string) => act('POST', `/posts/${postId}/report`)
export const restorePost = (postId: string) => act('POST', `/posts/${postId}/restore`)
export const removePost = (postId: string) => act('DELETE', `/posts/${postId}`)
export const block = (userId: string) => act('PUT', `/me/blocks/${userId}`)
export const unblock = (userId: string) => act('DELETE', `/me/blocks/${userId}`)
