import { MINUTE_MS } from '@halfpast/contract/time'
import { expect, test } from 'vitest'

import { chooseEnd, optionCards, optionLabels, optionTimes } from '../support/planScreen'
import { fingerOn, openCommute, trainRuns } from './planCommute'

const BY_ARRIVAL = ['08:07-08:30', '08:07-08:36', '08:09-08:44', '08:24-08:50', '08:24-08:53']

test('compares options, and re-ranks them without a request', async () => {
  const { app, stack } = await openCommute()
  await chooseEnd(app.page, 'to', 'Wombat Works')
  await expect.poll(() => optionTimes(app.page)).toEqual(BY_ARRIVAL)

  const [fastest, direct, bus] = await optionLabels(app.page)
  expect(fastest).toMatch(
    /Fastest.*Gawler from .* at 08:10, late 3 min.*Miss it and you arrive 08:\d\d/,
  )
  expect(direct).toMatch(/No transfers.*6 min later, [\d,]+ m more walking/)
  expect(bus).toMatch(/Least walking.*Stop change - Stop 9 Quandong Rd/)
  await app.see('arrive 08:44')
  await app.screenshot('plan')
  await app.checkAccess()

  await app.page.clock.pauseAt(stack.clock.now() + 3 * MINUTE_MS)
  await app.setOffline(true)
  await app.tap('Less walking')
  expect((await optionTimes(app.page))[0]).toBe('08:09-08:44')
  const asked = app.requests.length
  await app.tap('Fewer transfers')
  expect((await optionTimes(app.page))[0]).toBe('08:07-08:36')
  await app.tap(/^Bus arrive/)
  expect(await optionTimes(app.page)).toEqual(['08:09-08:44'])
  expect(app.requests.slice(asked)).toEqual([])
})

test('drops options that have left, but never under a finger', async () => {
  const { app, stack } = await openCommute()
  await chooseEnd(app.page, 'to', 'Wombat Works')
  await expect.poll(() => optionTimes(app.page)).toEqual(BY_ARRIVAL)

  const { x, y } = await optionCards(app.page).first().boundingBox()
  const finger = await fingerOn(app.page)
  await finger('touchStart', { x: x + 50, y: y + 50 })
  await stack.setFeeds(trainRuns({ cancelled: true }))
  const refreshed = app.page.waitForResponse('**/plan')
  await app.advance(20_000)
  await (await refreshed).finished()
  await app.page.clock.runFor(2000)
  expect(await optionTimes(app.page)).toEqual(BY_ARRIVAL)

  await finger('touchCancel')
  await expect.poll(async () => (await optionTimes(app.page))[0]).toBe('08:09-08:44')

  await app.setOffline(true)
  await app.advance(10 * MINUTE_MS)
  await app.see(/No connection\. These times are as of 08:0\d/)
  expect((await optionTimes(app.page))[0]).toBe('08:24-08:50')
})

test('plans for another time, and pages earlier and later', async () => {
  const { app } = await openCommute({ colorScheme: 'dark', size: { width: 320, height: 568 } })
  await chooseEnd(app.page, 'to', 'Wombat Works')
  await app.tap('Later')
  await expect.poll(async () => (await optionTimes(app.page))[0]).toBe('08:44-09:10')
  await app.tap('Earlier')
  await expect.poll(() => optionTimes(app.page)).toContain('08:24-08:50')

  await app.tap('Arrive by 09:09')
  await app.tap('Next day')
  await app.page.getByRole('textbox', { name: 'Time' }).fill('09:30')
  await app.checkAccess()
  await app.tap('Show trips')
  await app.see('Arrive by 09:30 tomorrow')
  await expect
    .poll(() => optionLabels(app.page))
    .toContainEqual(expect.stringMatching(/^Leave 09:04, arrive 09:30.*Leaves latest/))
  await app.gone('Show trips')
  await app.screenshot('plan-small-dark')
  await app.checkAccess()
})

test('offers the first of the morning after the last service, and says that it is tomorrow', async () => {
  const { app } = await openCommute({}, '2027-03-02T23:40:00+10:30')
  await chooseEnd(app.page, 'to', 'Wombat Works')
  await app.see('Nothing leaves until 08:04 tomorrow.')
  expect((await optionLabels(app.page))[0]).toMatch(/^Tomorrow\. Leave 08:04/)
})

test('gives each dead end its own message and a way forward', async () => {
  const { app } = await openCommute({ location: null })
  await app.see('Location is off for Halfpast')
  await app.checkAccess()
  await app.tap('Choose an origin')
  await app.page.getByLabel('Search places').fill('qqqxxx')
  await app.see('Nothing found for “qqqxxx”')
  await app.page.getByLabel('Search places').fill('  wombat WORKS ')
  await app.tap(/^Wombat Works/)

  await app.see('Recent')
  await app.tap(/^Wombat Works/)
  await app.see('You’re already there')

  await chooseEnd(app.page, 'to', 'Faraway Depot')
  await app.see('Outside the supported area.')
  await app.tap('Change the destination')
  await app.checkAccess()
  await app.tap(/^Glenelg/)
  await app.see('No stop near your destination')

  await chooseEnd(app.page, 'to', 'Bilby Hill')
  await app.tap('Train no trips')
  await app.see('No trips by train alone')
  await app.tap('Show all modes')
  await expect.poll(() => optionTimes(app.page)).toContain('08:44-08:55')

  await app.tap('Swap start and destination')
  await app.see('No trips found')
  await app.tap('Try 07:00 tomorrow')
  await app.tap('Try 07:00 Thu 4 Mar')
  await app.see('No timetable for that day')
  await app.setOffline(true)
  await app.tap('Plan for now')
  await app.see('No connection')
  await app.tap('Retry')
  await app.setOffline(false)
  await app.see('No trips found')
})

test('takes a point on the map, and remembers places across a restart', async () => {
  const { app } = await openCommute({ path: '/' })
  await app.tap('Where to?')
  await app.page.getByLabel('Search places').fill('Wombat Works')
  await app.tap(/^Wombat Works/)
  await app.tap('From: Current location')
  await app.tap('Choose on the map')
  await app.see(/Quandong/)
  await app.tap('Choose this point')
  await app.page.getByRole('button', { name: /^From: .*Quandong/ }).waitFor()
  await expect.poll(() => optionTimes(app.page)).toContain(BY_ARRIVAL[0])

  await app.restart('/plan')
  await app.see('Wombat Works')
  await app.tap('Clear recent places')
  await app.gone('Wombat Works')
})
