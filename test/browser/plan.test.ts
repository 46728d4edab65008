import { MINUTE_MS } from '@halfpast/contract/time'
import { expect, test } from 'vitest'

import {
  chooseEnd,
  optionCards,
  optionLabels,
  optionTimes,
  showPhoneBars,
  wholeOptionsInView,
} from '../support/planScreen'
import { fingerOn, openCommute, trainRuns } from './planCommute'

const BY_ARRIVAL = ['08:07-08:30', '08:09-08:44', '08:24-08:50', '08:44-09:10', '09:04-09:30']

test('compares options, and re-ranks them without a request', async () => {
  const { app, stack } = await openCommute()
  await showPhoneBars(app.page)
  await chooseEnd(app.page, 'to', 'Wombat Works')
  await expect.poll(() => optionTimes(app.page)).toEqual(BY_ARRIVAL)
  expect((await app.page.getByRole('button', { name: 'Ask' }).boundingBox()).y).toBeGreaterThan(47)
  expect(await wholeOptionsInView(app.page)).toBeGreaterThanOrEqual(4)

  const [fastest, bus] = await optionLabels(app.page)
  expect(fastest).toMatch(
    /Recommended.*Fastest.*Gawler from .* at 08:10, late 3 min.*Tight at Possum: 08:\d\d if missed/,
  )
  expect(bus).toMatch(
    /Least walking.*14 min later, 1 transfer fewer, 12 min longer.*Stop change - Stop 9 Quandong Rd/,
  )
  for (const text of ['arrive 08:44', '08:10 from Numbat station', 'Also 09:27, 09:47'])
    await app.see(text)
  await app.screenshot('plan')
  await app.checkAccess()

  await app.page.clock.pauseAt(stack.clock.now() + 3 * MINUTE_MS)
  await app.setOffline(true)
  await app.tap('Less walking')
  await expect.poll(async () => (await optionTimes(app.page))[0]).toBe('08:09-08:44')
  const asked = app.requests.length
  await app.tap('Fastest')
  await expect.poll(() => optionTimes(app.page)).toEqual(BY_ARRIVAL)
  await app.tap('Fewer transfers')
  await expect.poll(async () => (await optionTimes(app.page))[0]).toBe('08:09-08:44')
  await app.tap(/^Bus only/)
  await expect.poll(() => optionTimes(app.page)).toEqual(['08:09-08:44'])
  expect(app.requests.slice(asked)).toEqual([])
})

test('follows live times every 15 s, and searches once a minute', async () => {
  const { app, stack } = await openCommute()
  await chooseEnd(app.page, 'to', 'Wombat Works')
  await app.see('late 3 min')
  const searches = () => app.requests.filter((request) => request === 'POST /plan').length

  await stack.setFeeds(trainRuns({ stops: 'RAIL +240, MID +180, CITY +180' }))
  await app.advance(16_000)
  await app.see('late 4 min')
  expect(searches()).toBe(1)

  await app.advance(45_000)
  await expect.poll(searches).toBe(2)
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
  await app.see('The 08:07 Gawler from Numbat station is cancelled')

  await app.setOffline(true)
  await app.advance(10 * MINUTE_MS)
  await app.see(/No connection\. These times are as of 08:0\d/)
  expect((await optionTimes(app.page))[0]).toBe('08:24-08:50')
})

test('plans for another time, and pages earlier and later', async () => {
  const { app } = await openCommute({ colorScheme: 'dark', size: { width: 320, height: 568 } })
  await chooseEnd(app.page, 'to', 'Wombat Works')
  await app.tap('Later')
  await expect.poll(async () => (await optionTimes(app.page))[0]).toBe('09:24-09:50')
  await app.tap('Earlier')
  await expect.poll(() => optionTimes(app.page)).toContain('09:04-09:30')

  await app.tap('Arrive by 09:49')
  await app.tap('Next day')
  await app.page.getByRole('textbox', { name: 'Time' }).fill('09:30')
  await app.checkAccess()
  await app.tap('Show trips')
  await app.see('Leave by 09:04 tomorrow to arrive at 09:30')
  await expect
    .poll(() => optionLabels(app.page))
    .toContainEqual(expect.stringMatching(/^Leave 09:04, arrive 09:30.*Leaves latest/))
  await app.gone('Show trips')
  await app.screenshot('plan-small-dark')
  await app.checkAccess()
  await app.tap('Ask')
  await app.page.getByLabel('Your question').waitFor()
})

test('offers the first of the morning after the last service, and says that it is tomorrow', async () => {
  const { app } = await openCommute({}, '2027-03-02T23:40:00+10:30')
  await chooseEnd(app.page, 'to', 'Wombat Works')
  await app.see('Nothing leaves until 08:04 tomorrow.')
  expect((await optionLabels(app.page))[0]).toMatch(/^Tomorrow\. Leave 08:04/)

  await app.tap('Leave now')
  await app.page.getByRole('textbox', { name: 'Time' }).fill('00:15')
  await app.tap('Show trips')
  await app.tap('Leave at 00:15 tonight')

  await app.tap('Arrive by')
  await app.page.getByRole('textbox', { name: 'Time' }).fill('08:25')
  await app.tap('Show trips')
  await app.tap('The 08:04 arrives at 08:30')
  await app.see('Leave by 08:04 tomorrow')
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
  await app.tap('Train only none')
  await app.see('No trips by train alone')
  await app.tap('Show all modes')
  await expect.poll(() => optionTimes(app.page)).toContain('08:44-08:55')

  await app.tap('Swap start and destination')
  await app.see('No trips found')
  await app.gone(/^Try /)
  await app.tap('Leave now')
  await app.tap('Next day')
  await app.tap('Next day')
  await app.tap('Show trips')
  await app.see('No timetable for that day')
  await app.setOffline(true)
  await app.advance(20 * MINUTE_MS)
  await app.tap('Plan for now')
  await app.see('No connection')
  await app.tap('Retry')
  await app.setOffline(false)
  await app.see('No trips found')
})

test('takes a point on the map, and remembers places across a restart', async () => {
  const { app } = await openCommute({ path: '/' })
  await app.tap('Place, stop or route')
  await app.page.getByLabel('Search places').fill('Wombat Works')
  await app.tap(/^Wombat Works/)
  await app.tap('From: Here')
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
