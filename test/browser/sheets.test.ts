import { expect, test } from 'vitest'

import { SAVED, startMonday } from '../saved/screens'
import { openApp } from '../support/browser'

test('a sheet closes with Back, keeps what was typed, and asks nothing when opened by a link', async () => {
  const app = await openApp(await startMonday(), { path: '/confirm', storage: SAVED })
  const label = app.page.getByRole('textbox', { name: 'Label' })
  await app.tap('Saved')

  await app.tap('Edit Work')
  await label.click()
  await label.fill('Office')
  await app.screenshot('sheet')
  await app.page.goBack()
  await app.gone('Edit route')
  await app.tap('Edit Work')
  expect(await label.inputValue()).toBe('Office')

  await app.tap('Set alert')
  await app.tap('Weekends')
  await app.tap('Back')
  await app.tap('Discard')
  await app.page.waitForURL('**/saved')
})
