import { z } from 'zod'

import { postSchema, roleSchema } from './groups'

export const SOCKET_PATH = '/ws'

const CHANNEL_PREFIX = 'group:'
const channelSchema = z.templateLiteral([CHANNEL_PREFIX, z.uuid()])

export const channelOf = (groupId: string) => `${CHANNEL_PREFIX}${groupId}` as const
export const groupIdOf = (channel: string) => channel.slice(CHANNEL_PREFIX.length).toLowerCase()

/** The only message that a client sends, once. It keeps the token out of the URL. */
export const joinMessageSchema = z.object({
  type: z.literal('join'),
  channel: channelSchema,
  token: z.string().max(200),
})

export const groupEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('joined'), channel: channelSchema }),
  z.object({ type: z.literal('post.created'), channel: channelSchema, post: postSchema }),
  z.object({ type: z.literal('post.removed'), channel: channelSchema, postId: z.uuid() }),
  z.object({ type: z.literal('post.hidden'), channel: channelSchema, postId: z.uuid() }),
  z.object({
    type: z.literal('members.changed'),
    channel: channelSchema,
    memberCount: z.int(),
    /** The hearer's own. */
    role: roleSchema,
  }),
])
export type GroupEvent = z.infer<typeof groupEventSchema>

/** Why the server closed a socket. After `signedOut` or `notMember` there is no use in retrying. */
export const CLOSE_CODES = {
  tryLater: 1013,
  badMessage: 4400,
  signedOut: 4401,
  notMember: 4403,
} as const
