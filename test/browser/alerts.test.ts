import { expect, test } from 'vitest'

import { pendingTimes, SAVED, startMonday } from '../saved/screens'
import { openApp } from '../support/browser'
import { feedsOf } from '../support/realtime'

const LEAD = 'Minutes before it leaves'

test('an alert is set from a stop with two routes, with its own days and window', async () => {
  const app = await openApp(await startMonday(), { path: '/stop/B' })
  await app.tap('Set alert')
  await app.see('Which service?')
  await app.screenshot('alert-choose')
  await app.tap('Tram to Glenelg from Currie St')

  await app.page.getByLabel(LEAD).fill('61')
  await app.see('Enter a whole number from 1 to 60.')
  await app.page.getByLabel(LEAD).fill('5')
  for (const name of ['Weekends', 'Saturday', 'Sunday']) await app.tap(name)
  await app.see('Choose at least one day.')
  await app.tap('Wednesday')
  await app.tap('Custom')
  await app.page.getByLabel('From', { exact: true }).fill('21:00')
  await app.page.getByLabel('Until').fill('21:25')
  await app.see('Wed 3 Mar 21:25')
  await app.checkAccess()
  await app.screenshot('alert-editor')

  await app.tap('Back')
  await app.see('Discard your changes?')
  await app.tap('Cancel')
  await app.tap('Save alert')
  await app.page.waitForURL('**/stop/B')
  await expect.poll(() => pendingTimes(app, '/trip')).toEqual(['21:10', '21:25'])
})

test('an alert follows a delay, and is switched, edited and deleted offline', async () => {
  const stack = await startMonday()
  const app = await openApp(stack, { path: '/saved', storage: SAVED })
  const monday = expect.poll.bind(expect, () => pendingTimes(app, '2027-03-01'))
  await app.tap('Alerts')
  await app.see('Next reminder 08:10')
  await app.checkAccess()
  await app.screenshot('alerts')

  await stack.setFeeds(
    feedsOf({ at: stack.clock.now(), updates: [{ tripId: '1001', stops: 'A 08:24' }] }),
  )
  await app.advance(60_000)
  await monday().toEqual(['08:14'])

  await app.setOffline(true)
  await app.tap(/^Alert for H20/)
  await monday().toEqual([])
  await app.tap(/^Alert for H20/)
  await app.tap(/the first ride of Work/)
  await app.page.getByLabel(LEAD).fill('4')
  await app.tap('Save alert')
  await app.see('Weekdays, 06:00–09:00, 4 min before')
  await monday().toEqual(['08:20'])

  await app.tap(/the first ride of Work/)
  await app.tap('Delete alert')
  await app.tap('Delete')
  await app.see('No alerts yet')
  await expect.poll(() => pendingTimes(app)).toEqual([])
})

test('with notifications denied, the editor of a saved route offers the system settings', async () => {
  const storage = { ...SAVED, 'preview.notifications.permission': 'denied' }
  const size = { width: 320, height: 568 }
  const app = await openApp(await startMonday(), {
    path: '/saved',
    storage,
    size,
    colorScheme: 'dark',
  })
  await app.tap('Alerts')
  await app.see('No reminders until notifications are allowed')
  await app.tap('Routes')
  await app.tap('Edit Beach')
  await app.tap('Set alert')

  await app.see('from Currie St, the first ride of Beach')
  await app.see('Notifications are off')
  await app.gone(/Next reminder|a day/)
  await app.checkAccess()
  await app.screenshot('alert-denied-small-dark')
  expect(await pendingTimes(app)).toEqual([])

  await app.tap('Open system settings')
  await app.gone('Notifications are off')
  await app.screenshot('alert-editor-small-dark')
  await expect.poll(() => pendingTimes(app, '2027-03-01')).toEqual(['08:10'])
})
