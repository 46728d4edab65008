import { MINUTE_MS } from '@halfpast/contract/time'
import { expect, test } from 'vitest'

import { openRailway, PEAK, steady } from '../trains/openRailway'
import { seenAt } from '../trains/support'

test("the rider's arrival leads, and any later stop can become the destination", async () => {
  const alerts = [
    {
      header: 'Lift closed at Mawson Lakes Railway Station',
      body: 'Use the ramp.',
      routeIds: ['GAWC'],
    },
  ]
  const app = await openRailway('08:04', { ...PEAK, alerts })
  await app.tap(/just left Parafield/)
  await app.see('08:05 to Adelaide')
  await app.see('Arrives at Adelaide')
  await app.see(/^Likely between 08:1\d and 08:\d\d$/)
  await app.see(/^From the train’s position, \d+ s ago$/)
  await app.see('3.6 km from Mawson Lakes')
  await app.hear('Mawson Lakes, Get on, 08:08, 08:05 in the timetable, late 3 min')
  await app.see('Leaves Mawson Lakes at 08:08')
  await app.page.getByRole('button', { name: /Belair 08:30 11 min to spare/ }).waitFor()
  await app.screenshot('trip-peak')
  await app.checkAccess()

  await app.tap(/Lift closed/)
  await app.see('Use the ramp.')
  await app.gone('Salisbury')
  await app.tap('2 earlier stops')
  await app.hear(/^Salisbury, .*passed/)
  await app.tap(/^Islington/)
  await app.see('Arrives at Islington')
  await app.tap('Back')
  await app.restart('/trains')
  await app.tap(/just left Parafield/)
  await app.see('Arrives at Islington')
  await app.tap('Set alert')
  await app.see('from Mawson Lakes Railway Station')
  await app.see('to Islington Railway Station')
  await app.see('Just the 08:05')
})

test('the train moves down the list and shows on the map, and the trip outlasts the connection', async () => {
  const app = await openRailway('08:04', PEAK, { path: '/trip/in-0750', colorScheme: 'dark' })
  await app.tap('Show map')
  await app.page.locator('canvas').filter({ visible: true }).waitFor()
  await app.stack.setFeeds(steady({ positions: [seenAt('in-0750', 3, 0)] }))
  await app.advance(4 * MINUTE_MS)
  await app.see('At Mawson Lakes')
  await app.screenshot('trip-map')

  await app.setOffline(true)
  await app.advance(MINUTE_MS)
  await app.see('as of 08:08')
  await app.see('Arrives at Adelaide')
  await app.gone(/^Likely/)
  await app.checkAccess()
})

test('the arrival stays in view at the foot of the list', async () => {
  const app = await openRailway(
    '08:00',
    {},
    { path: '/trip/in-0800', size: { width: 320, height: 568 } },
  )
  const heading = app.page.getByText('Arrives at Adelaide')
  const before = await heading.boundingBox()
  await app.page
    .getByRole('button', { name: /min to spare/ })
    .last()
    .scrollIntoViewIfNeeded()
  expect((await app.page.getByText(/^From the timetable/).boundingBox()).y).toBeLessThan(before.y)
  expect(await heading.boundingBox()).toEqual(before)
})

test('reopened after its end, a trip gives its real arrival, or is still cancelled', async () => {
  const cancelled = { tripId: 'in-0740', cancelled: true }
  const app = await openRailway(
    '08:04',
    { updates: [cancelled], positions: [seenAt('in-0750', 0.2)] },
    { path: '/settings' },
  )
  const report = async (minutes, live) => {
    const dueSec = (app.stack.clock.now() + minutes * MINUTE_MS) / 1000
    await app.stack.setFeeds((nowSec) => steady(nowSec < dueSec ? {} : live)(nowSec))
    await app.advance(minutes * MINUTE_MS)
  }
  await report(23, { positions: [seenAt('in-0750', 4.8)] })
  await report(1, { positions: [seenAt('in-0750', 5, 0)] })
  await report(1, { updates: [{ tripId: 'in-0820', stops: 'ISL +0' }] })
  await app.advance(5 * MINUTE_MS)

  await app.restart('/trip/in-0750')
  await app.see('Arrived at Adelaide')
  await app.see('08:28')
  await app.see('late 13 min')
  await app.screenshot('trip-arrived')
  await app.restart('/trip/in-0740')
  await app.see('This train is cancelled.')
  await app.see('Was due at Adelaide')
})

test('a bus on a detour says which stop it misses', async () => {
  const app = await openRailway(
    '2027-03-07 12:02',
    {
      updates: [{ tripId: 'bus-1200', stops: 'sal 12:14, par skip' }],
      alerts: [{ header: 'Detour on Kings Rd', routeIds: ['GA1'] }],
    },
    { path: '/trip/bus-1200?from=sal&to=par', size: { width: 320, height: 640 } },
  )
  await app.see(/This bus is not stopping at Stop 41 Kings Rd - East side/)
  await app.see('Detour on Kings Rd')
  await app.screenshot('trip-detour')
  await app.tap(/^Stop D North Tce/)
  await app.see('Arrives at Stop D North Tce - North side')
  await app.hear(/^Stop 41 Kings Rd - East side, not stopping, 12:20/)
  expect(await app.page.getByRole('button', { name: /^Stop 41/ }).count()).toBe(0)
})

test('a trip that the timetable no longer has says so', async () => {
  const app = await openRailway('08:04', {}, { path: '/trip/gone' })
  await app.see(/not in the current timetable/)
})
