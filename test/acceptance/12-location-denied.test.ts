import { expect, onTestFinished, test } from 'vitest'

import { openApp } from '../support/browser'
import { chooseEnd, optionCards } from '../support/planScreen'
import { startStack } from '../support/stack'

test('12. Location denied: Guidance is disabled and says why', async () => {
  const stack = await startStack()
  onTestFinished(stack.close)
  const app = await openApp(stack, { location: null, path: '/plan' })
  await chooseEnd(app.page, 'from', 'Mawson Lakes')
  await chooseEnd(app.page, 'to', 'Central Market')
  await optionCards(app.page).first().click()
  await app.tap('Start guidance')

  await app.see('Guidance needs your location')
  await app.see('Open system settings')
  expect(await app.page.getByRole('switch', { name: 'Voice' }).count()).toBe(0)
  await app.checkAccess()
})
