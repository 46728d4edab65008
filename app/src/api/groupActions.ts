import { channelOf, type GroupEvent } from '@halfpast/contract/groupEvents'
import { type GroupMatch, groupSchema, type NewPost, postSchema } from '@halfpast/contract/groups'
import type { QueryKey } from '@tanstack/react-query'

import { act, profileQuery } from '@/api/account'
import { request } from '@/api/client'
import { groupQuery, GROUPS_KEY, membersQuery, postsQuery } from '@/api/groupQueries'
import { queryClient } from '@/api/queryClient'
import { feedAfter } from '@/utils/groups/feedAfter'

export const refreshGroups = () => queryClient.invalidateQueries({ queryKey: GROUPS_KEY })

/** Drops a fetch under way, which may have been answered before the change that calls for this. */
const refetch = async ({ queryKey }: { queryKey: QueryKey }) => {
  await queryClient.cancelQueries({ queryKey })
  await queryClient.invalidateQueries({ queryKey })
}

/** Whether the event takes a post from others' feeds that this rider goes on seeing, in a new state. */
const staysForRider = (groupId: string, event: GroupEvent) => {
  if (!('postId' in event)) return false
  const group = queryClient.getQueryData(groupQuery(groupId).queryKey)
  if (group?.role === 'moderator' && event.type === 'post.hidden') return true
  const rider = queryClient.getQueryData(profileQuery.queryKey)
  const posts = queryClient.getQueryData(postsQuery(groupId).queryKey) ?? []
  return posts.some(({ id, userId }) => id === event.postId && userId === rider?.userId)
}

export const showEvent = (groupId: string, event: GroupEvent) => {
  const group = groupQuery(groupId)
  const feed = postsQuery(groupId)
  const members = membersQuery(groupId)

  if (event.type === 'joined') {
    for (const query of [group, feed, members]) void refetch(query)
  } else if (event.type === 'members.changed') {
    const { memberCount, role } = event
    if (role !== queryClient.getQueryData(group.queryKey)?.role) void refetch(feed)
    queryClient.setQueryData(group.queryKey, (old) => old && { ...old, memberCount, role })
    if (queryClient.isFetching(group)) void refetch(group)
    void refetch(members)
  } else if (staysForRider(groupId, event)) {
    void refetch(feed)
  } else {
    queryClient.setQueryData(feed.queryKey, (old) => old && feedAfter(old, event))
    if (queryClient.isFetching(feed)) void refetch(feed)
  }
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

export const leaveGroup = (groupId: string) => act('DELETE', `/groups/${groupId}/members/me`)
export const removeMember = ({ groupId, userId }: { groupId: string; userId: string }) =>
  act('DELETE', `/groups/${groupId}/members/${userId}`)
export const dismissRemoval = (groupId: string) =>
  act('DELETE', `/groups/${groupId}/removal-notice`)
export const reportPost = (postId: string) => act('POST', `/posts/${postId}/report`)
export const restorePost = (postId: string) => act('POST', `/posts/${postId}/restore`)
export const removePost = (postId: string) => act('DELETE', `/posts/${postId}`)
export const block = (userId: string) => act('PUT', `/me/blocks/${userId}`)
export const unblock = (userId: string) => act('DELETE', `/me/blocks/${userId}`)
