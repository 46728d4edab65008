import { z } from 'zod'

import { feedIdSchema, routeBadgeSchema } from './network'
import { characterCount, tidyText } from './userText'

export const POST_MAX = 280
export const POST_INTERVAL_SEC = 30
export const POST_LIFETIME_HOURS = 24
export const REPORTS_TO_HIDE = 3

export const roleSchema = z.enum(['member', 'moderator'])
export type Role = z.infer<typeof roleSchema>

export const groupSchema = z.object({
  id: z.uuid(),
  routeId: z.string(),
  route: routeBadgeSchema,
  name: z.string(),
  /** Null once the creator has deleted their account. */
  createdBy: z.uuid().nullable(),
  memberCount: z.int(),
  /** The asker's role, or null for a group that they are not in. */
  role: roleSchema.nullable(),
  /** The moderator removed the asker, who cannot rejoin. */
  removed: z.boolean().default(false),
  /** Hidden posts that wait for the asker's review. */
  reviewCount: z.int().default(0),
})
export type Group = z.infer<typeof groupSchema>
export const groupListSchema = z.object({
  groups: z.array(groupSchema),
  /** Beside the asker's own groups: those that removed them, until they dismiss the notice. */
  removedFrom: z.array(groupSchema).default([]),
})

export const routeChoiceSchema = z.object({ routeId: feedIdSchema.regex(/^\P{Cc}*$/u) })

export const groupSearchSchema = z.union([
  routeChoiceSchema,
  z.object({ text: z.string().max(100) }),
])
export type GroupSearch = z.infer<typeof groupSearchSchema>

/** A route, or a whole rail line, with its group if it has one. */
const groupMatchSchema = z.object({
  route: routeBadgeSchema,
  name: z.string(),
  group: groupSchema.nullable(),
})
export type GroupMatch = z.infer<typeof groupMatchSchema>
export const groupMatchesSchema = z.object({ matches: z.array(groupMatchSchema) })

const riderSchema = z.object({ userId: z.uuid(), displayName: z.string().nullable() })
export type Rider = z.infer<typeof riderSchema>
export const blockListSchema = z.object({ blocked: z.array(riderSchema) })

const membershipSchema = riderSchema.extend({
  groupId: z.uuid(),
  role: roleSchema,
  joinedAt: z.iso.datetime(),
})
export type Membership = z.infer<typeof membershipSchema>
export const memberListSchema = z.object({ members: z.array(membershipSchema) })

export const tagSchema = z.enum(['delay', 'crowded', 'cancelled', 'info'])
export type Tag = z.infer<typeof tagSchema>

const TOO_LONG = `Keep it to ${POST_MAX} characters.`

export const newPostSchema = z.object({
  text: z
    .string()
    // The longest emoji takes 15 UTF-16 units. Only piled-up accents need more.
    .max(POST_MAX * 16, { message: TOO_LONG, abort: true })
    .overwrite(tidyText)
    .min(1, 'Write something first.')
    .refine((text) => characterCount(text) <= POST_MAX, TOO_LONG),
  tag: tagSchema.nullable().default(null),
  /** Chosen by the sender. Sent again with the same text and tag, it gives the first post back. */
  draftId: z.uuid().optional(),
})
export type NewPost = z.infer<typeof newPostSchema>

export const postSchema = z.object({
  id: z.uuid(),
  groupId: z.uuid(),
  userId: z.uuid(),
  displayName: z.string(),
  text: z.string(),
  tag: tagSchema.nullable(),
  createdAt: z.iso.datetime(),
  /** `reported` is hidden from all but the moderator. */
  state: z.enum(['visible', 'reported', 'removed']),
  reportCount: z.int(),
  reportedByMe: z.boolean(),
})
export type Post = z.infer<typeof postSchema>
export const postListSchema = z.object({
  posts: z.array(postSchema),
  /** The asker's own posts that reports or the moderator took out of `posts`. */
  withheld: z.array(postSchema).default([]),
})
export type PostList = z.infer<typeof postListSchema>
