import { afterAll, expect, test } from 'vitest'

import { startCommunity } from '../groups/realServer'
import { groupOf, newRider } from '../groups/riders'
import { chooseName, enterCode, expectDraft, field, openAs, tapThrough } from '../groups/screens'
import { openApp } from '../support/browser'
import { APP_ORIGIN } from '../support/chromium'

const server = await startCommunity({ settings: { PUBLIC_URL: APP_ORIGIN } })
afterAll(server.close)

test('the first sign-in offers a passkey, which then signs in with no code', async () => {
  const app = await openApp(server, { path: '/groups' })
  const chromium = await app.page.context().newCDPSession(app.page)
  await chromium.send('WebAuthn.enable')
  await chromium.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  })

  await field(app, 'E-mail address').fill('kim')
  await app.tap('E-mail me a code')
  await app.see('Enter an e-mail address')
  await app.screenshot('groups-sign-in')
  await app.checkAccess()
  await enterCode(app, server, 'kim@example.com')
  await chooseName(app, 'Kim')
  await app.tap('Add a passkey')
  await app.see('Find the group for your line')
  await app.screenshot('groups-empty')

  await app.goto('/settings')
  await app.see('kim@example.com')
  await app.tap('Sign out')
  await app.see("You're not signed in")
  await app.goto('/groups')
  await app.tap('Sign in with a passkey')
  await app.see('Find the group for your line')
  expect(server.inbox.messages.filter(({ to }) => to === 'kim@example.com')).toHaveLength(1)
})

test('a session that ends leads to Sign-in, then back to the feed and the draft', async () => {
  const ann = await newRider(server)
  const app = await openAs(server, ann, `/group/${await groupOf([ann], 'BEL')}`)
  await field(app, 'Your update').fill('Half written')
  await ann.call('POST /auth/sign-out')
  await enterCode(app, server, ann.email)
  await app.see('Belair line')
  await expectDraft(app, 'Half written')
})

test('Settings deletes the account', async () => {
  const ann = await newRider(server, 'Ann')
  const app = await openAs(server, ann, '/settings', { colorScheme: 'dark' })
  await app.see(ann.email)
  await app.screenshot('groups-settings')
  await app.checkAccess()
  await tapThrough(app, 'Delete account', 'Delete my account')
  await app.see("You're not signed in")
  expect((await ann.call('GET /me')).outcome).toBe('401 signed_out')
})

test('the web page deletes the account without the app', async () => {
  const ann = await newRider(server)
  const web = await openApp(server, { path: `${server.url}/delete-account` })
  await field(web, 'E-mail address').fill(ann.email)
  await web.screenshot('groups-web-page')
  await web.tap('E-mail me a code')
  await web.see('Check your e-mail')
  await field(web, '6-digit code').fill(server.codeFor(ann.email))
  await web.tap('Delete my account')
  await web.see('Account deleted')
  expect((await ann.call('GET /me')).outcome).toBe('401 signed_out')
})
