import { randomInt, randomUUID } from 'node:crypto'

import {
  CODE_LIFETIME_MIN,
  codeRequestSchema,
  passkeyAssertionSchema,
  passkeyRegistrationSchema,
  profileChangeSchema,
  userProfileSchema,
  verifyRequestSchema,
} from '@halfpast/contract/accounts'
import { MINUTE_MS } from '@halfpast/contract/time'
import type { FastifyInstance, FastifyRequest } from 'fastify'

import { type FakeUser, refuse, type State } from './state'

const showProfile = (user: FakeUser) =>
  userProfileSchema.parse({ ...user, hasPasskey: user.passkeys.size > 0 })

/** Passkeys are matched by id alone: the fake checks no signature. */
export const addAccountRoutes = (app: FastifyInstance, state: State) => {
  const { now, nowIso, users, sessions, codes, emitter, userOf } = state

  const signIn = (user: FakeUser) => {
    const token = randomUUID()
    users.set(user.userId, user)
    sessions.set(token, user)
    return { token, profile: showProfile(user) }
  }
  const newUser = (email: string): FakeUser => ({
    userId: randomUUID(),
    email,
    displayName: null,
    createdAt: nowIso(),
    pushToken: null,
    rulesAccepted: false,
    passkeys: new Map(),
    lastPostAt: 0,
    blocked: new Set(),
  })
  const otherTokens = (request: FastifyRequest) => {
    const user = userOf(request)
    return [...sessions.keys()].filter(
      (token) => sessions.get(token) === user && token !== state.tokenOf(request),
    )
  }

  app.get('/auth/methods', () => ({ passkeys: true }))
  app.post('/auth/email-code', ({ body }) => {
    const code = String(randomInt(100_000, 1_000_000))
    codes.set(codeRequestSchema.parse(body).email, {
      code,
      expiresAt: now() + CODE_LIFETIME_MIN * MINUTE_MS,
    })
    return {}
  })
  app.post('/auth/verify', ({ body }) => {
    const { email, code } = verifyRequestSchema.parse(body)
    const sent = codes.get(email)
    if (sent?.code !== code || sent.expiresAt <= now()) refuse('invalid', 'wrong_code')
    codes.delete(email)
    return signIn([...users.values()].find((user) => user.email === email) ?? newUser(email))
  })
  app.post('/auth/sign-out', (request) => {
    userOf(request)
    sessions.delete(state.tokenOf(request))
    emitter.emit('access.changed')
    return {}
  })
  app.post('/auth/sign-out-others', (request) => {
    for (const token of otherTokens(request)) sessions.delete(token)
    emitter.emit('access.changed')
    return {}
  })

  app.post('/auth/passkey/register/options', (request) => {
    const { userId, email } = userOf(request)
    return {
      challenge: randomUUID(),
      rp: { id: 'localhost', name: 'Halfpast' },
      user: { id: userId, name: email, displayName: email },
      pubKeyCredParams: [{ type: 'public-key', alg: -7 }],
      excludeCredentials: [],
      authenticatorSelection: {
        residentKey: 'required',
        requireResidentKey: true,
        userVerification: 'required',
      },
      timeout: MINUTE_MS,
    }
  })
  app.post('/auth/passkey/register', (request) => {
    const user = userOf(request)
    const passkey = { id: randomUUID(), createdAt: nowIso(), lastUsedAt: null }
    user.passkeys.set(passkeyRegistrationSchema.parse(request.body).id, passkey)
    return showProfile(user)
  })
  app.post('/auth/passkey/assert/options', () => ({
    challenge: randomUUID(),
    rpId: 'localhost',
    userVerification: 'required',
    timeout: MINUTE_MS,
  }))
  app.post('/auth/passkey/assert', ({ body }) => {
    const { id } = passkeyAssertionSchema.parse(body)
    for (const user of users.values()) {
      const passkey = user.passkeys.get(id)
      if (!passkey) continue
      passkey.lastUsedAt = nowIso()
      return signIn(user)
    }
    return refuse('invalid', 'passkey_refused')
  })

  app.get('/me', (request) => showProfile(userOf(request)))
  app.patch('/me', (request) => {
    const user = userOf(request)
    const { acceptRules = false, ...change } = profileChangeSchema.parse(request.body)
    user.rulesAccepted ||= acceptRules
    return showProfile(Object.assign(user, change))
  })
  app.get('/me/devices', (request) => ({
    otherSessions: otherTokens(request).length,
    passkeys: [...userOf(request).passkeys.values()],
  }))
  app.delete<{ Params: { id: string } }>('/me/passkeys/:id', (request) => {
    const { passkeys } = userOf(request)
    for (const [key, { id }] of passkeys) if (id === request.params.id) passkeys.delete(key)
    return {}
  })
}
