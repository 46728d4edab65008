import { HOUR_MS, MINUTE_MS } from '@halfpast/contract/time'
import { expect, test } from 'vitest'

import { COMMUTE } from '../saved/commute'
import commuter from '../saved/commuterOfVersion1.json'
import { keptKeys, NORWOOD, pendingTimes, shownNotifications, startMonday } from '../saved/screens'
import { openApp } from '../support/browser'
import { chooseEnd, optionCards } from '../support/planScreen'

const tuesday = (app) => expect.poll(async () => (await pendingTimes(app, '2027-03-02')).toSorted())

const tapAll = async (app, ...names) => {
  for (const name of names) await app.tap(name)
}

test('a route saved on a night bus gets a morning alert on the ride that runs then, once', async () => {
  const stack = await startMonday(COMMUTE)
  await stack.advance(12.5 * HOUR_MS)
  const app = await openApp(stack, { location: NORWOOD, path: '/plan' })
  await chooseEnd(app.page, 'to', 'Currie St')
  await optionCards(app.page).first().click()
  await app.tap('Save route')
  await app.page.getByRole('textbox', { name: 'Label' }).fill('Work')
  await tapAll(app, 'Save', 'Back', 'Saved', 'Edit Work', 'Set alert')

  await app.see('In place of N1 from Norwood')
  await app.see('5 reminders a day')
  await app.checkAccess()
  await app.screenshot('alert-other-ride')
  await app.tap('Save alert')
  await tuesday(app).toEqual(['06:55', '07:10', '07:55', '08:10', '08:40'])

  await tapAll(app, 'Edit Work', 'Set alert')
  await app.see('You have already set this alert.')
  await tapAll(app, 'Add another', /^Evening/, 'Change')
  await app.see('On the way back')
  await app.screenshot('alert-rides')
  await app.tap('H20 to Norwood from Currie St')
  await app.see('3 reminders a day')
  await app.tap('Save alert')
  await tuesday(app).toHaveLength(8)
})

test('an alert from an itinerary or a trip is for that service, and needs no connection', async () => {
  const stack = await startMonday(COMMUTE)
  await stack.advance(9 * HOUR_MS)
  const routes = 'halfpast.store.savedRoutes'
  const app = await openApp(stack, { path: '/saved', storage: { [routes]: commuter[routes] } })
  await app.tap('Turn Work round')
  await expect.poll(() => keptKeys(app)).toContain('schedule.["B",null,"A"]')
  await app.setOffline(true)
  await app.restart('/saved')

  await tapAll(app, /^Work, return.*17:34/, 'Set alert')
  await app.see('1 reminder a day')
  await app.checkAccess()
  await app.screenshot('alert-one-service')
  await app.tap('Every service')
  await app.see('2 reminders a day')
  await tapAll(app, /^Morning/, 'Just the 17:34', 'Save alert')
  await tuesday(app).toEqual(['17:24'])

  await app.advance(24 * MINUTE_MS)
  await shownNotifications(app).click()
  await app.page.waitForURL(/trip/)
  for (const text of [/^17:34$/, /^from Currie St$/, 'No connection']) await app.see(text)
  await app.screenshot('reminder-offline')

  await app.setOffline(false)
  await app.goto('/trip/GLNELG-1830?from=B')
  await tapAll(app, 'Set alert', 'Save alert')
  await tuesday(app).toEqual(['17:24', '18:20'])
})

test('offline, a kept stop takes an alert on what it shows, and the editor recovers by itself', async () => {
  const app = await openApp(await startMonday(COMMUTE), { path: '/stop/A' })
  await app.see('08:20')
  await app.setOffline(true)
  await app.restart('/stop/A')
  await tapAll(app, 'Set alert', 'H20 to City from Norwood')
  await app.see('Later reminders are set once the timetable has loaded.')
  await app.tap('Save alert')
  await expect.poll(() => pendingTimes(app, '/trip')).toEqual(['08:10'])

  await app.restart('/alert?stopId=B')
  await app.see('No connection')
  await app.setOffline(false)
  await app.see('Which service?')
  await tuesday(app).toEqual(['07:10', '08:10'])
})

test('an old alert takes in the other routes when it is edited, and one that is off promises nothing', async () => {
  const app = await openApp(await startMonday(COMMUTE), {
    path: '/saved?show=alerts',
    storage: commuter,
  })
  await app.tap(/to Norwood.*16:00/)
  await app.see('This alert is off')
  await app.gone(/Next reminder|a day/)
  await app.tap('Back')

  await tuesday(app).not.toContain('08:10')
  await app.tap(/the first ride of Work/)
  await app.see('5 reminders a day')
  await app.tap('Save alert')
  await tuesday(app).toContain('08:10')
})
