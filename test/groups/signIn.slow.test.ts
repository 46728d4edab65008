import { DAY_MS, MINUTE_MS } from '@halfpast/contract/time'
import { afterAll, expect, test, vi } from 'vitest'

import { newPasskey } from './authenticator'
import { startReal } from './realServer'
import { callerOf, newEmail, newRider } from './riders'

const FINGERPRINT = Array.from({ length: 32 }, () => 'FB').join(':')
const server = await startReal({
  settings: {
    APPLE_APP_ID: 'TEAM123456.au.halfpast.app',
    ANDROID_PACKAGE: 'au.halfpast.app',
    ANDROID_CERT_SHA256: FINGERPRINT,
    LOG_LEVEL: 'silent',
  },
})
afterAll(server.close)

const stranger = callerOf(server.url)
const send = async (email) => (await stranger('POST /auth/email-code', { email })).outcome
const verify = async (email, code = server.codeFor(email)) =>
  (await stranger('POST /auth/verify', { email, code })).outcome

test.each([
  [4, 'ok'],
  [5, '400 wrong_code'],
])('after %i wrong tries the right code gives %s', async (tries, outcome) => {
  const email = newEmail()
  await send(email)
  const wrong = server.codeFor(email) === '000000' ? '111111' : '000000'
  await Promise.all(Array.from({ length: tries }, () => verify(email, wrong)))
  expect(await verify(email)).toBe(outcome)
})

test('an address is sent at most 10 unused codes a day', async () => {
  const email = newEmail()
  for (let sent = 0; sent < 10; sent++) {
    expect(await send(email)).toBe('ok')
    await server.advance(10 * MINUTE_MS)
  }
  expect(await send(email)).toBe('429 too_many_codes')
  await server.advance(DAY_MS - 100 * MINUTE_MS)
  expect(await send(email)).toBe('ok')
})

test('a mail that fails is reported, is not counted and leaves the last code working', async () => {
  const email = newEmail()
  await send(email)
  const mail = vi.spyOn(server.context.mailer, 'send').mockRejectedValue(new Error('Mailbox full'))
  for (let tries = 0; tries < 4; tries++) expect(await send(email)).toBe('502 mail_failed')
  mail.mockRestore()
  expect(await verify(email)).toBe('ok')
})

test('a code that came works, though the mail server has not answered or never does', async () => {
  const { mailer } = server.context
  const deliver = mailer.send.bind(mailer)
  const [quick, patient] = [newEmail(), newEmail()]
  const meanwhile = []
  const mail = vi.spyOn(mailer, 'send').mockImplementation(async (message) => {
    await deliver(message)
    if (message.to === quick) meanwhile.push(await verify(quick))
    throw new Error('Timeout')
  })
  expect([await send(quick), await send(patient)]).toEqual(['502 mail_failed', '502 mail_failed'])
  mail.mockRestore()
  expect([...meanwhile, await verify(patient)]).toEqual(['ok', 'ok'])
})

test('failed mails buy no more guesses', async () => {
  const email = newEmail()
  const mail = vi.spyOn(server.context.mailer, 'send').mockRejectedValue(new Error('Mailbox full'))
  for (let round = 0; round < 3; round++) {
    await send(email)
    await verify(email, '000000')
  }
  mail.mockRestore()
  expect(await send(email)).toBe('429 too_many_codes')
})

test('at the limit on sending, the newest code still works, and only it', async () => {
  const email = newEmail()
  await send(email)
  const first = server.codeFor(email)
  expect([await send(email), await send(email), await send(email)]).toEqual([
    'ok',
    'ok',
    '429 too_many_codes',
  ])
  expect([await verify(email, first), await verify(email)]).toEqual(['400 wrong_code', 'ok'])
})

test.each(['kim', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
  'no mail goes to %j',
  async (email) => {
    const sent = server.inbox.messages.length
    expect(await send(email)).toBe('400 invalid_request')
    expect(server.inbox.messages).toHaveLength(sent)
  },
)

test('a token lasts 90 days from its last use', async () => {
  const { call } = await newRider(server)
  for (const [days, outcome] of [
    [89, 'ok'],
    [89, 'ok'],
    [90, '401 signed_out'],
  ] as const) {
    await server.advance(days * DAY_MS)
    expect((await call('GET /me')).outcome).toBe(outcome)
  }
})

test('a passkey answers only a fresh challenge, from our own site or apps, with its own key', async () => {
  const { call } = await newRider(server)
  const passkey = newPasskey()
  await call(
    'POST /auth/passkey/register',
    passkey.create((await call('POST /auth/passkey/register/options')).body),
  )
  const challenge = async () => (await stranger('POST /auth/passkey/assert/options')).body
  const outcomeOf = async (answer) => (await stranger('POST /auth/passkey/assert', answer)).outcome

  const android = `android:apk-key-hash:${Buffer.alloc(32, 0xfb).toString('base64url')}`
  const answer = passkey.assert(await challenge(), android)
  expect(await outcomeOf(answer)).toBe('ok')
  expect(await outcomeOf(answer)).toBe('400 passkey_refused')

  const expired = passkey.assert(await challenge())
  await server.advance(5 * MINUTE_MS)
  const elsewhere = passkey.assert(await challenge(), 'https://other.test')
  const otherKey = { ...newPasskey().assert(await challenge()), id: answer.id, rawId: answer.id }
  for (const wrong of [expired, elsewhere, otherKey]) {
    expect(await outcomeOf(wrong)).toBe('400 passkey_refused')
  }
})

test('phones find the apps that may use passkeys, and riders a contact address', async () => {
  expect(await server.get('/.well-known/apple-app-site-association')).toEqual({
    webcredentials: { apps: ['TEAM123456.au.halfpast.app'] },
  })
  const [{ relation, target }] = await server.get('/.well-known/assetlinks.json')
  expect(relation).toContain('delegate_permission/common.get_login_creds')
  expect(target).toMatchObject({
    package_name: 'au.halfpast.app',
    sha256_cert_fingerprints: [FINGERPRINT],
  })
  expect(await server.get('/contact')).toEqual({ email: 'hello@halfpast.test' })
})
