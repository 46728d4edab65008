import {
  devicesSchema,
  passkeyCreationOptionsSchema,
  passkeyRequestOptionsSchema,
  signedInSchema,
} from '@halfpast/contract/accounts'
import { expect, test } from 'vitest'

import { newPasskey } from '../authenticator'
import {
  type Backend,
  callerOf,
  follow,
  groupOf,
  newEmail,
  newRider,
  newRiders,
  signIn,
} from '../riders'

export const accountContract = (backend: Backend) => {
  const stranger = callerOf(backend.url)
  const askForCode = async (email = newEmail()) => {
    await stranger('POST /auth/email-code', { email })
    return { email, code: backend.codeFor(email) }
  }

  test('a code signs in once', async () => {
    const proof = await askForCode()
    const { body } = await stranger('POST /auth/verify', proof)
    expect(signedInSchema.parse(body).profile).toMatchObject({
      email: proof.email,
      displayName: null,
    })
    expect((await stranger('POST /auth/verify', proof)).outcome).toBe('400 wrong_code')
  })

  test('a code lasts 10 minutes', async () => {
    const [early, late] = [await askForCode(), await askForCode()]
    await backend.advance(599_000)
    expect((await stranger('POST /auth/verify', early)).outcome).toBe('ok')
    await backend.advance(1000)
    expect((await stranger('POST /auth/verify', late)).outcome).toBe('400 wrong_code')
  })

  test('letter case and stray spaces lead to the same account', async () => {
    const { userId } = await signIn(backend, 'kim@example.com')
    await stranger('POST /auth/email-code', { email: ' Kim@Example.COM\n' })
    const code = backend.codeFor('kim@example.com')?.replace(/.../, ' $& ')
    const { body } = await stranger('POST /auth/verify', { email: 'KIM@example.com ', code })
    expect(body.profile.userId).toBe(userId)
  })

  test('replies are the same with and without an account', async () => {
    const repliesFor = async (email: string) => [
      (await stranger('POST /auth/email-code', { email })).body,
      (
        await stranger('POST /auth/verify', {
          email,
          code: backend.codeFor(email) === '000000' ? '111111' : '000000',
        })
      ).body,
    ]
    expect(await repliesFor((await signIn(backend)).email)).toEqual(await repliesFor(newEmail()))
  })

  test('a display name has 2 to 24 characters once tidied', async () => {
    const { call } = await signIn(backend)
    const rename = async (displayName: string) => {
      const { body, outcome } = await call('PATCH /me', { displayName })
      return body.displayName ?? outcome
    }
    expect(await rename('  Kim \n Lee ')).toBe('Kim Lee')
    expect(await rename('🇦🇺'.repeat(24))).toBe('🇦🇺'.repeat(24))
    expect(await rename(' K ')).toBe('400 invalid_request')
    expect(await rename('K'.repeat(25))).toBe('400 invalid_request')
  })

  test('signing out ends that token and no other', async () => {
    const phone = await signIn(backend)
    const tablet = await signIn(backend, phone.email)
    await phone.call('POST /auth/sign-out')
    expect((await phone.call('GET /me')).outcome).toBe('401 signed_out')
    expect((await tablet.call('GET /me')).outcome).toBe('ok')
  })

  test('a phone signs out the others, whose sockets close, and nobody else', async () => {
    const [phone, neighbour] = await newRiders(backend, 2)
    const lost = await signIn(backend, phone.email)
    const { heard } = await follow(backend, lost, await groupOf([phone]))
    const others = async () => (await phone.call('GET /me/devices')).body.otherSessions
    expect(await others()).toBe(1)
    await phone.call('POST /auth/sign-out-others')
    expect(await others()).toBe(0)
    expect((await lost.call('GET /me')).outcome).toBe('401 signed_out')
    expect((await neighbour.call('GET /me')).outcome).toBe('ok')
    await expect.poll(() => heard, { timeout: 15_000 }).toEqual(['joined', 'signedOut'])
  })

  /** Registers a passkey, and gives the function that signs in with it. */
  const addPasskey = async ({ call }) => {
    const passkey = newPasskey()
    const options = passkeyCreationOptionsSchema.parse(
      (await call('POST /auth/passkey/register/options')).body,
    )
    expect(
      (await call('POST /auth/passkey/register', passkey.create(options))).body.hasPasskey,
    ).toBe(true)
    return async () => {
      const { body } = await stranger('POST /auth/passkey/assert/options')
      return stranger(
        'POST /auth/passkey/assert',
        passkey.assert(passkeyRequestOptionsSchema.parse(body)),
      )
    }
  }

  test('a passkey signs in until its account is deleted', async () => {
    expect((await stranger('GET /auth/methods')).body).toEqual({ passkeys: true })
    const ann = await newRider(backend)
    const assert = await addPasskey(ann)
    expect((await assert()).body.profile.userId).toBe(ann.userId)
    await ann.call('DELETE /me')
    expect((await assert()).outcome).toBe('400 passkey_refused')
  })

  test('only its owner removes a passkey, and their others still work', async () => {
    const [ann, bob] = await newRiders(backend, 2)
    const useOld = await addPasskey(ann)
    await backend.advance(1000)
    const useNew = await addPasskey(ann)
    await useNew()
    const [old, recent] = devicesSchema.parse((await ann.call('GET /me/devices')).body).passkeys
    expect([old.lastUsedAt, recent.lastUsedAt]).toEqual([null, recent.createdAt])

    await bob.call(`DELETE /me/passkeys/${recent.id}`)
    await ann.call(`DELETE /me/passkeys/${old.id}`)
    expect([(await useOld()).outcome, (await useNew()).outcome]).toEqual([
      '400 passkey_refused',
      'ok',
    ])
    await ann.call(`DELETE /me/passkeys/${recent.id}`)
    expect((await ann.call('GET /me')).body.hasPasskey).toBe(false)
  })
}
