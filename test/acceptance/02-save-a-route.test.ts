import { expect, test } from 'vitest'

import { NORWOOD, routeLabels, startMonday } from '../saved/screens'
import { openApp } from '../support/browser'
import { chooseEnd, optionCards } from '../support/planScreen'

test('2. An itinerary saved as "Work" is in Saved, also after a restart', async () => {
  const app = await openApp(await startMonday(), { path: '/plan', location: NORWOOD })
  await chooseEnd(app.page, 'to', 'Currie St')
  await optionCards(app.page).first().click()

  await app.tap('Save route')
  await app.page.getByRole('textbox', { name: 'Label' }).fill('Work')
  await app.screenshot('save-route')
  await app.tap('Save')
  await app.page.getByRole('button', { name: 'Saved as Work' }).waitFor()
  await app.tap('Back')
  await app.tap('Saved')
  await expect.poll(() => routeLabels(app)).toEqual(['Work'])

  await app.restart('/saved')
  await expect.poll(() => routeLabels(app)).toEqual(['Work'])
  await app.see('08:20')
})
