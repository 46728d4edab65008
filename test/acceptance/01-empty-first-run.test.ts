import { expect, test } from 'vitest'

import { routeLabels, startMonday } from '../saved/screens'
import { openApp } from '../support/browser'

test('1. A fresh install shows the empty text in Saved, and lists nothing', async () => {
  const app = await openApp(await startMonday())
  await app.tap('Saved')

  await app.see('Save a trip from any itinerary.')
  expect(await routeLabels(app)).toEqual([])
  await app.checkAccess()
  await app.screenshot('saved-empty')
})
