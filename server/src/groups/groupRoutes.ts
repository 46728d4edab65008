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
import { z } from 'zod'

import { type CommunityRoutes, EMPTY, emptyReply } from '../accounts/community'
import { deleteAccount } from './accountDeletion'
import { block, listBlocked, unblock } from './blocks'
import { readFeed } from './feed'
import { createGroup, groupsOfRoutes, joinGroup, ownGroups, readGroup, withGroups } from './groups'
import { leaveGroup, listMembers, removeMember } from './members'
import { removePost, reportPost, restorePost } from './moderation'
import { createPost } from './posting'
import { findTopics, topicOfRoute } from './topics'

const id = z.guid().toLowerCase()
const params = z.object({ id })
const action = { schema: { params, response: EMPTY } }

export const groupRoutes: CommunityRoutes = async (app, { context, db, actorOf }) => {
  app.get(
    '/groups',
    { schema: { querystring: routeChoiceSchema.partial(), response: { 200: groupListSchema } } },
    async (request) => {
      const actor = await actorOf(request)
      const { routeId } = request.query
      const groups = routeId ? groupsOfRoutes(db, actor, [lineKey(routeId)]) : ownGroups(db, actor)
      return { groups: await groups }
    },
  )
  app.post(
    '/groups/search',
    { schema: { body: groupSearchSchema, response: { 200: groupMatchesSchema } } },
    async (request) => {
      const actor = await actorOf(request)
      const topics = findTopics(context.timetable.current(), request.body)
      return { matches: await withGroups(db, actor, topics) }
    },
  )
  app.post(
    '/groups',
    { schema: { body: routeChoiceSchema, response: { 200: groupSchema } } },
    async (request) => {
      const actor = await actorOf(request)
      return createGroup(db, actor, topicOfRoute(context.timetable.current(), request.body.routeId))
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
  app.delete('/groups/:id/members/me', action, async (request) =>
    leaveGroup(db, await actorOf(request), request.params.id).then(emptyReply),
  )
  app.delete(
    '/groups/:id/members/:userId',
    { schema: { params: params.extend({ userId: id }), response: EMPTY } },
    async (request) =>
      removeMember(db, await actorOf(request), request.params.id, request.params.userId).then(
        emptyReply,
      ),
  )

  app.get(
    '/groups/:id/posts',
    { schema: { params, response: { 200: postListSchema } } },
    async (request) => ({
      posts: await readFeed(db, await actorOf(request), request.params.id),
    }),
  )
  app.post(
    '/groups/:id/posts',
    { schema: { params, body: newPostSchema, response: { 200: postSchema } } },
    async (request) => createPost(db, await actorOf(request), request.params.id, request.body),
  )
  app.post('/posts/:id/report', action, async (request) =>
    reportPost(db, await actorOf(request), request.params.id).then(emptyReply),
  )
  app.post('/posts/:id/restore', action, async (request) =>
    restorePost(db, await actorOf(request), request.params.id).then(emptyReply),
  )
  app.delete('/posts/:id', action, async (request) =>
    removePost(db, await actorOf(request), request.params.id).then(emptyReply),
  )

  app.get('/me/blocks', { schema: { response: { 200: blockListSchema } } }, async (request) => ({
    blocked: await listBlocked(db, await actorOf(request)),
  }))
  app.put('/me/blocks/:id', action, async (request) =>
    block(db, await actorOf(request), request.params.id).then(emptyReply),
  )
  app.delete('/me/blocks/:id', action, async (request) =>
    unblock(db, await actorOf(request), request.params.id).then(emptyReply),
  )
  app.delete('/me', { schema: { response: EMPTY } }, async (request) =>
    deleteAccount(db, (await actorOf(request)).userId).then(emptyReply),
  )
}
