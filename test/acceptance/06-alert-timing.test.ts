import { MINUTE_MS } from '@halfpast/contract/time'
import { expect, test } from 'vitest'

import { pendingTimes, shownNotifications, startMonday } from '../saved/screens'
import { openApp } from '../support/browser'
import { feedsOf } from '../support/realtime'

test("6. A weekday alert with a lead of 10 announces Monday's 08:20 at 08:10, once", async () => {
  const stack = await startMonday()
  const app = await openApp(stack, { path: '/stop/A' })
  await app.tap('Set alert')
  await app.page.getByLabel('Minutes before it leaves').fill('10')
  await app.tap('Weekdays')
  await app.tap('Save alert')
  await expect.poll(() => pendingTimes(app, '2027-03-01')).toEqual(['08:10'])

  await app.advance(9 * MINUTE_MS)
  expect(await shownNotifications(app).count()).toBe(0)
  await app.advance(MINUTE_MS)
  await shownNotifications(app).filter({ hasText: 'H20 to City leaves at 08:20' }).click()
  await app.page.waitForURL(/\/trip\/1001\?date=2027-03-01/)

  // A delay puts the same trip's reminder time in the future again.
  await stack.setFeeds(
    feedsOf({ at: stack.clock.now(), updates: [{ tripId: '1001', stops: 'A 08:24' }] }),
  )
  await app.restart('/saved?show=alerts')
  await app.page.waitForResponse(/\/schedule\?/)
  await app.see('Next reminder Tue 2 Mar 08:10')
  await app.advance(5 * MINUTE_MS)
  expect(await shownNotifications(app).count()).toBe(0)
  expect(await pendingTimes(app, '2027-03-01')).toEqual([])
})
