import { EventEmitter } from 'node:events'

import type { Passkey, UserProfile } from '@halfpast/contract/accounts'
import { Refusal, type RefusalKind } from '@halfpast/contract/errors'
import type { Group, Post } from '@halfpast/contract/groups'
import type { FastifyRequest } from 'fastify'

export type FakeUser = Omit<UserProfile, 'hasPasskey'> & {
  lastPostAt: number
  blocked: Set<string>
  /** By credential id. */
  passkeys: Map<string, Passkey>
}
/** The first of `members` moderates. */
export type FakeGroup = Omit<Group, 'memberCount' | 'role' | 'removed' | 'reviewCount'> & {
  members: string[]
  removals: Map<string, { unread: boolean }>
}
export type FakePost = Omit<Post, 'reportedByMe'> & { reporters: Set<string>; draftId?: string }

export const refuse = (kind: RefusalKind, code: string, retryAfterSec?: number): never => {
  throw new Refusal(kind, code, code, retryAfterSec)
}

export const createState = (now: () => number) => {
  const sessions = new Map<string, FakeUser>()
  const tokenOf = ({ headers }: FastifyRequest) => headers.authorization?.split(' ')[1] ?? ''
  return {
    now,
    nowIso: () => new Date(now()).toISOString(),
    sessions,
    users: new Map<string, FakeUser>(),
    codes: new Map<string, { code: string; expiresAt: number }>(),
    groups: new Map<string, FakeGroup>(),
    posts: new Map<string, FakePost>(),
    /** Emits the socket's events under their own names, and `access.changed`. */
    emitter: new EventEmitter().setMaxListeners(0),
    tokenOf,
    userOf: (request: FastifyRequest) =>
      sessions.get(tokenOf(request)) ?? refuse('signed_out', 'signed_out'),
  }
}

export type State = ReturnType<typeof createState>
