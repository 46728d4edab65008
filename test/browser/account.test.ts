import { afterAll, expect, onTestFinished, test, vi } from 'vitest'

import { startCommunity } from '../groups/realServer'
import { groupOf, newRider, signIn } from '../groups/riders'
import { chooseName, enterCode, expectDraft, field, openAs, tapThrough } from '../groups/screens'
import { openApp } from '../support/browser'
import { APP_ORIGIN } from '../support/chromium'

const server = await startCommunity({ settings: { PUBLIC_URL: APP_ORIGIN } })
afterAll(server.close)

test('the first sign-in offers a passkey, which signs in with no code until it is removed', async () => {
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
  await app.tap('Add another passkey')
  await app.see('This phone already has a passkey for your account.')
  await app.tap('Sign out')
  await app.see("You're not signed in")
  await app.goto('/groups')
  await app.tap('Sign in with a passkey')
  await app.see('Find the group for your line')
  expect(server.inbox.messages.filter(({ to }) => to === 'kim@example.com')).toHaveLength(1)

  const lost = await signIn(server, 'kim@example.com')
  await app.goto('/settings')
  await app.see('Last used Tue 2 Mar')
  await app.screenshot('groups-devices')
  await app.checkAccess()
  await tapThrough(app, /^Sign out other phones/, 'Sign them out')
  await app.gone('Signed in on 1 other phone')
  expect((await lost.call('GET /me')).outcome).toBe('401 signed_out')
  await tapThrough(app, 'Remove passkey 1', 'Remove passkey')
  await app.see('Add a passkey')
  await app.tap('Sign out')
  await app.see("You're not signed in")
  await app.goto('/groups')
  await app.tap('Sign in with a passkey')
  await app.see("That passkey didn't work")
})

test('a code that came has a field after slow mail, at the send limit and after a restart', async () => {
  const email = 'bich@example.com'
  const app = await openApp(server, { path: '/groups', colorScheme: 'dark' })
  let answer
  const mail = vi
    .spyOn(server.context.mailer, 'send')
    .mockImplementationOnce(() => new Promise((resolve) => (answer = resolve)))
  onTestFinished(() => mail.mockRestore())

  await field(app, 'E-mail address').fill(email)
  await app.tap('E-mail me a code')
  await field(app, '6-digit code').waitFor()
  await expect.poll(() => answer).toBeDefined()
  await app.advance(9000)
  answer()
  await app.see('Check your e-mail')

  await tapThrough(app, 'Send a new code', 'Send a new code', 'Send a new code')
  await app.see('Too many codes were sent')
  await field(app, '6-digit code').waitFor()
  await app.screenshot('groups-code-limit')
  await app.checkAccess()

  await app.restart('/groups')
  await field(app, '6-digit code').fill(server.codeFor(email))
  await app.tap('Sign in')
  await chooseName(app, 'Shit Happens')
  await app.see("The word “Shit” isn't allowed here")
  await chooseName(app, 'Bich Ngoc')
  await app.see('Skip the code next time')
  expect(await app.page.evaluate(() => JSON.stringify(localStorage))).not.toContain(email)
})

test('a sign-out made offline reaches the server after a restart, on any screen', async () => {
  const ann = await newRider(server)
  const app = await openAs(server, ann, '/settings')
  await app.see(ann.email)
  await app.setOffline(true)
  await app.tap('Sign out')
  await app.see("You're not signed in")
  await app.restart('/trains')
  await app.see('No connection')
  expect((await ann.call('GET /me')).outcome).toBe('ok')

  await app.setOffline(false)
  await app.advance(60_000)
  await expect.poll(async () => (await ann.call('GET /me')).outcome).toBe('401 signed_out')
  await expect
    .poll(() => app.page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(ann.token)
})

test('Sign-in and Settings link to the privacy policy, and offer no passkey that the server does not', async () => {
  const app = await openApp(server, { path: '/settings' })
  const readPolicy = async () => {
    await app.tap('Privacy policy')
    await app.see('Your location and searches')
    await app.screenshot('groups-privacy')
    await app.page.goBack()
  }
  await readPolicy()
  await app.page.route('**/auth/methods', (route) => route.fulfill({ json: { passkeys: false } }))
  await app.goto('/groups')
  await readPolicy()
  await app.gone('passkey')
  await enterCode(app, server, 'dick@example.com')
  await chooseName(app, 'Dick Smith')
  await app.see('Find the group for your line')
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
