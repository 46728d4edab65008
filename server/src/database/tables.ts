import type { Post, Role, Tag } from '@halfpast/contract/groups'
import type { RouteBadge } from '@halfpast/contract/network'
import type { ColumnType, Generated, GeneratedAlways } from 'kysely'

/** The tables as the latest migration leaves them. pg reads a bigint as a string. */
export type Tables = {
  users: {
    id: Generated<string>
    email: string
    displayName: string | null
    pushToken: string | null
    createdAt: Date
    rulesAcceptedAt: Date | null
    lastPostAt: Date | null
  }
  /** One row for each code sent in the last day and not yet used. */
  signInCodes: {
    id: GeneratedAlways<string>
    emailHash: Buffer
    /** Null once a newer code has replaced it. */
    codeHash: Buffer | null
    tries: Generated<number>
    sentAt: Date
    /** The mail server did not confirm the message, which may have gone out all the same. */
    failed: Generated<boolean>
  }
  sessions: { id: Generated<string>; tokenHash: Buffer; userId: string; expiresAt: Date }
  passkeys: {
    id: string
    /** Names it in a URL, for which the credential's own id can be too long. */
    handle: Generated<string>
    userId: string
    publicKey: Buffer
    counter: ColumnType<string, number, number>
    createdAt: Date | null
    lastUsedAt: Date | null
  }
  /** `userId` is null when the challenge is for signing in. */
  passkeyChallenges: { challengeHash: Buffer; userId: string | null; expiresAt: Date }
  groups: {
    id: Generated<string>
    routeId: string
    /** Kept here so that a group outlives a timetable that drops its route. */
    route: RouteBadge
    name: string
    createdBy: string | null
  }
  memberships: {
    groupId: string
    userId: string
    role: Role
    joinedAt: Date
    /** The order of joining, which the clocks of several servers cannot settle. */
    position: GeneratedAlways<string>
  }
  /** `unread` until the former member dismisses the notice of it. */
  removals: { groupId: string; userId: string; unread: boolean }
  posts: {
    id: Generated<string>
    groupId: string
    userId: string
    draftId: string | null
    text: string
    tag: Tag | null
    state: Generated<Post['state']>
    createdAt: Date
    position: GeneratedAlways<string>
  }
  /** A dismissed report no longer counts, and stays so that it cannot be made again. */
  reports: { postId: string; userId: string; dismissed: Generated<boolean> }
  blocks: { userId: string; blockedId: string }
}
