import { HOUR_MS, MINUTE_MS } from '@halfpast/contract/time'
import { expect, test } from 'vitest'

import { pendingTimes, shownNotifications, startMonday } from '../saved/screens'
import { openApp } from '../support/browser'

test('7. An alert for 06:00–09:00 says nothing of the 17:00', async () => {
  const stack = await startMonday()
  await stack.advance(8 * HOUR_MS)
  const app = await openApp(stack, { path: '/stop/A' })
  await app.see('17:00')
  await app.tap('Set alert')
  await app.tap(/Morning.*06:00–09:00/)
  await app.tap('Save alert')
  await expect.poll(() => pendingTimes(app, '2027-03-02')).toEqual(['08:10'])
  expect(await pendingTimes(app, '2027-03-01')).toEqual([])

  await app.advance(51 * MINUTE_MS)
  expect(await shownNotifications(app).count()).toBe(0)
})
