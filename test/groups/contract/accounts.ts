import {
  passkeyCreationOptionsSchema,
  passkeyRequestOptionsSchema,
  signedInSchema,
} from '@halfpast/contract/accounts'
import { expect, test } from 'vitest'

import { newPasskey } from '../authenticator'
import { type Backend, callerOf, newEmail, newRider, signIn } from '../riders'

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

  test('a passkey signs in until its account is deleted', async () => {
    const { call, userId } = await newRider(backend)
    const passkey = newPasskey()
    const options = passkeyCreationOptionsSchema.parse(
      (await call('POST /auth/passkey/register/options')).body,
    )
    expect(
      (await call('POST /auth/passkey/register', passkey.create(options))).body.hasPasskey,
    ).toBe(true)

    const assert = async () => {
      const { body } = await stranger('POST /auth/passkey/assert/options')
      return stranger(
        'POST /auth/passkey/assert',
        passkey.assert(passkeyRequestOptionsSchema.parse(body)),
      )
    }
    expect((await assert()).body.profile.userId).toBe(userId)
    await call('DELETE /me')
    expect((await assert()).outcome).toBe('400 passkey_refused')
  })
}
