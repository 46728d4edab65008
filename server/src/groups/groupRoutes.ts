import {
  blockListSchema,
  groupListSchema,
  groupMatchesSchema,
  groupSchema,
  groupSearchSchema,
  memberListSchema,
  newPostSchema,
  postListSchema,
  postSchema,
  routeChoiceSchema,
} from '@halfpast/contract/groups'
import { lineKey } from '@halfpast/contract/lines'

import {
  ACTION,
  type CommunityRoutes,
  EMPTY,
  emptyReply,
  idParams as params,
} from '../accounts/community'
import { deleteAccount } from './accountDeletion'
import { block, listBlocked, unblock } from './blocks'
import { readFeed } from './feed'
import { createGroup, groupsOfRoutes, joinGroup, ownGroups, readGroup, withGroups } from './groups'
import { dismissRemovalNotice, leaveGroup, listMembers, removeMember } from './members'
import { removePost, reportPost, restorePost } from './moderation'
import { createPost } from './posting'
import { findTopics, topicOfRoute } from './topics'

export const groupRoutes: CommunityRoutes = async (app, { context, db, actorOf }) => {
  app.get(
    '/groups',
    { schema: { querystring: routeChoiceSchema.partial(), response: { 200: groupListSchema } } },
    async (request) => {
      const actor = await actorOf(request)
      const { routeId } = request.query
      if (!routeId) return ownGroups(db, actor)
      return { groups: await groupsOfRoutes(db, actor, [lineKey(routeId)]), removedFrom: [] }
    },
  )
  app.post(
    '/groups/search',
    { schema: { body: groupSearchSchema, response: { 200: groupMatchesSchema } } },
    async (request) => {
      const actor = await actorOf(request)
      const topics = findTopics(context, request.body)
      return { matches: await withGroups(db, actor, topics) }
    },
  )
  app.post(
    '/groups',
    { schema: { body: routeChoiceSchema, response: { 200: groupSchema } } },
    async (request) => {
      const actor = await actorOf(request)
      return createGroup(db, actor, topicOfRoute(context, request.body.routeId))
    },
  )
  app.get('/groups/:id', { schema: { params, response: { 200: groupSchema } } }, async (request) =>
    readGroup(db, await actorOf(request), request.params.id),
  )

  app.post(
    '/groups/:id/members',
    { schema: { params, response: { 200: groupSchema } } },
    async (request) => joinGroup(db, await actorOf(request), request.params.id),
  )
  app.get(
    '/groups/:id/members',
    { schema: { params, response: { 200: memberListSchema } } },
    async (request) => ({
      members: await listMembers(db, await actorOf(request), request.params.id),
    }),
  )
  app.delete('/groups/:id/members/me', ACTION, async (request) =>
    leaveGroup(db, await actorOf(request), request.params.id).then(emptyReply),
  )
  app.delete(
    '/groups/:id/members/:userId',
    { schema: { params: params.extend({ userId: params.shape.id }), response: EMPTY } },
    async (request) =>
      removeMember(db, await actorOf(request), request.params.id, request.params.userId).then(
        emptyReply,
      ),
  )
  app.delete('/groups/:id/removal-notice', ACTION, async (request) =>
    dismissRemovalNotice(db, await actorOf(request), request.params.id).then(emptyReply),
  )

  app.get(
    '/groups/:id/posts',
    { schema: { params, response: { 200: postListSchema } } },
    async (request) => readFeed(db, await actorOf(request), request.params.id),
  )
  app.post(
    '/groups/:id/posts',
    { schema: { params, body: newPostSchema, response: { 200: postSchema } } },
    async (request) => createPost(db, await actorOf(request), request.params.id, request.body),
  )
  app.post('/posts/:id/report', ACTION, async (request) =>
    reportPost(db, await actorOf(request), request.params.id).then(emptyReply),
  )
  app.post('/posts/:id/restore', ACTION, async (request) =>
    restorePost(db, await actorOf(request), request.params.id).then(emptyReply),
  )
  app.delete('/posts/:id', ACTION, async (request) =>
    removePost(db, await actorOf(request), request.params.id).then(emptyReply),
  )

  app.get('/me/blocks', { schema: { response: { 200: blockListSchema } } }, async (request) => ({
    blocked: await listBlocked(db, await actorOf(request)),
  }))
  app.put('/me/blocks/:id', ACTION, async (request) =>
    block(db, await actorOf(request), request.params.id).then(emptyReply),
  )
  app.delete('/me/blocks/:id', ACTION, async (request) =>
    unblock(db, await actorOf(request), request.params.id).then(emptyReply),
  )
  app.delete('/me', { schema: { response: EMPTY } }, async (request) =>
    deleteAccount(db, (await actorOf(request)).userId).then(emptyReply),
  )
}
