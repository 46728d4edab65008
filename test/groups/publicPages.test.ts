import { relyingPartyOf } from '@halfpast/server/accounts/relyingParty'
import { afterAll, expect, test } from 'vitest'

import { startReal } from './realServer'

const server = await startReal({
  database: false,
  settings: { PUBLIC_URL: undefined, CONTACT_EMAIL: "o'neil@halfpast.test" },
})
afterAll(server.close)

test('the privacy policy needs no database, and leads to deletion and the contact address', async () => {
  const { headers, body } = await server.app.inject('/privacy')
  expect(headers['content-type']).toBe('text/html; charset=utf-8')
  expect(body).toContain('<h1>Privacy policy</h1>')
  expect(body).toContain('href="delete-account"')
  expect(body).toContain('href="mailto:o&#39;neil@halfpast.test"')
})

test('with no PUBLIC_URL, passkeys are not offered and belong to no domain', async () => {
  expect(await server.get('/auth/methods')).toEqual({ passkeys: false })
  expect(() => relyingPartyOf(server.context.settings)).toThrow("Passkeys aren't available")
})
