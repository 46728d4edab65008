import { expect, onTestFinished, test } from 'vitest'

import { openApp } from '../support/browser'
import { optionCards } from '../support/planScreen'
import { startStack } from '../support/stack'

const MAWSON_LAKES = { lat: -34.8055, lon: 138.6125 }

test('8. "least walking option to the central market" shows Less walking and itinerary cards', async () => {
  const stack = await startStack()
  onTestFinished(stack.close)
  const app = await openApp(stack, { path: '/plan', location: MAWSON_LAKES })

  await app.tap('Ask')
  await app.page.getByLabel('Your question').fill('least walking option to the central market')
  await app.page.keyboard.press('Enter')

  await app.page.getByRole('button', { name: 'Priority: Less walking' }).waitFor()
  await app.see('From here')
  await app.see('To Adelaide Central Market')
  await app.see(/^The least walking is by /)
  expect(await optionCards(app.page).count()).toBeGreaterThan(1)
  await app.screenshot('assistant-answer')

  await optionCards(app.page).first().click()
  await app.see('Start guidance')
})
