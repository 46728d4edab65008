import { randomInt, randomUUID } from 'node:crypto'

import {
  CODE_LIFETIME_MIN,
  codeRequestSchema,
  passkeyAssertionSchema,
  passkeyRegistrationSchema,
  profileChangeSchema,
  profileSchema,
  verifyRequestSchema,
} from '@halfpast/contract/accounts'
import { MINUTE_MS } from '@halfpast/contract/time'
import type { FastifyInstance } from 'fastify'

import { type FakeUser, refuse, type State } from './state'

/** Passkeys are matched by id alone: the fake checks no signature. */
export const addAccountRoutes = (app: FastifyInstance, state: State) => {
  const { now, users, sessions, codes, emitter, userOf } = state
  const passkeys = new Map<string, string>()

  const signIn = (user: FakeUser) => {
    const token = randomUUID()
    users.set(user.userId, user)
    sessions.set(token, user)
    return { token, profile: profileSchema.parse(user) }
  }
  const newUser = (email: string): FakeUser => ({
    userId: randomUUID(),
    email,
    displayName: null,
    createdAt: new Date(now()).toISOString(),
    pushToken: null,
    rulesAccepted: false,
    hasPasskey: false,
    lastPostAt: 0,
    blocked: new Set(),
  })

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
    passkeys.set(passkeyRegistrationSchema.parse(request.body).id, user.userId)
    user.hasPasskey = true
    return profileSchema.parse(user)
  })
  app.post('/auth/passkey/assert/options', () => ({
    challenge: randomUUID(),
    rpId: 'localhost',
    userVerification: 'required',
    timeout: MINUTE_MS,
  }))
  app.post('/auth/passkey/assert', ({ body }) => {
    const userId = passkeys.get(passkeyAssertionSchema.parse(body).id) ?? ''
    return signIn(users.get(userId) ?? refuse('invalid', 'passkey_refused'))
  })

  app.get('/me', (request) => profileSchema.parse(userOf(request)))
  app.patch('/me', (request) => {
    const user = userOf(request)
    const { acceptRules = false, ...change } = profileChangeSchema.parse(request.body)
    user.rulesAccepted ||= acceptRules
    return profileSchema.parse(Object.assign(user, change))
  })
}
