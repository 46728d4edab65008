import { expect } from 'vitest'

import { type App, openApp } from '../support/browser'
import type { Community } from './realServer'
import type { Rider } from './riders'

/** Opens the app on a phone where the rider has already signed in. */
export const openAs = (server: Community, { token }: Rider, path: string, options = {}) =>
  openApp(server, { path, storage: { 'secure:halfpast.session': token }, ...options })

export const field = ({ page }: App, name: string) => page.getByRole('textbox', { name })

/** Signs in on screen, with the code from the loopback inbox. */
export const enterCode = async (app: App, server: Community, email: string) => {
  await field(app, 'E-mail address').fill(email)
  await app.tap('E-mail me a code')
  await app.see('Check your e-mail')
  await field(app, '6-digit code').fill(server.codeFor(email) ?? '')
  await app.tap('Sign in')
}

export const chooseName = async (app: App, name: string) => {
  await field(app, 'Display name').fill(name)
  await app.tap('Continue')
}

export const write = async (app: App, text: string) => {
  await field(app, 'Your update').fill(text)
  await app.tap('Post')
}

export const expectDraft = (app: App, text: string) =>
  expect.poll(() => field(app, 'Your update').inputValue()).toBe(text)

/** Taps each control in turn. */
export const tapThrough = async (app: App, ...names: (string | RegExp)[]) => {
  for (const name of names) await app.tap(name)
}
