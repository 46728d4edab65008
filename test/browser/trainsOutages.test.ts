import { MINUTE_MS } from '@halfpast/contract/time'
import { expect, test } from 'vitest'

import { emptyFeeds } from '../../dev/simulator/feeds'
import { feedsOf } from '../support/realtime'
import { openRailway, PEAK, steady } from '../trains/openRailway'
import { noTrainsToday } from '../trains/support'

test('a dead feed falls back on the timetable, until it returns', async () => {
  const live = { updates: [{ tripId: 'in-0800', stops: 'MAW1 08:19' }] }
  const app = await openRailway('08:04', live)
  await app.hear(/08:19 – 08:29, .* late 4 min/)

  await app.stack.setFeeds(feedsOf({ at: '08:04', ...live }))
  await app.advance(4 * MINUTE_MS)
  await app.see('Live, 4 min old')
  await app.advance(2 * MINUTE_MS)
  await app.see(/Live data is unavailable/)
  await app.hear(/08:15 – 08:25, .* last seen 4 min late/)
  await app.hear('Gawler, No live data')

  await app.stack.setFeeds(steady(live))
  await app.advance(MINUTE_MS)
  await app.hear(/08:19 – 08:29, .* late 4 min/)
  await app.gone(/Live data is unavailable/)
})

test('a late train outlasts an empty feed, and is never said to have arrived', async () => {
  const app = await openRailway('08:04', { updates: [{ tripId: 'in-0800', stops: 'SAL +420' }] })
  await app.hear(/08:22 – 08:32, .* late 7 min/)
  await app.stack.setFeeds(emptyFeeds)
  await app.advance(6 * MINUTE_MS)
  await app.see(/Live data is unavailable/)

  await app.advance(9 * MINUTE_MS)
  await app.gone('08:05 – 08:15')
  await app.screenshot('trains-last-seen')
  await app.tap(/08:15 – 08:25, .* last seen 7 min late/)
  await app.advance(9 * MINUTE_MS)
  await app.hear(/^Islington, .*passed/)
  await app.see('Arrives at Adelaide')
  await app.advance(5 * MINUTE_MS)
  await app.see('Was due at Adelaide')
  await app.screenshot('trip-was-due')
})

test('one empty message does not bring back a skipped stop', async () => {
  const app = await openRailway('08:04', {
    updates: [{ tripId: 'in-0800', stops: 'SAL +0, MAW1 skip' }],
  })
  await app.see('08:05 – 08:15')
  await app.stack.setFeeds(emptyFeeds)
  await app.advance(2 * MINUTE_MS)
  await app.gone('08:05 – 08:15')
  await app.see('Not stopping at Mawson Lakes · the next leaves at 08:20')
})

test('an alert for every train shows on the pair, each line and the board', async () => {
  const app = await openRailway('08:04')
  await app.stack.setFeeds((nowSec) => ({ ...emptyFeeds(nowSec), alerts: noTrainsToday(nowSec) }))
  await app.advance(MINUTE_MS)
  await app.page.getByRole('button', { name: 'No services today', exact: true }).waitFor()
  await app.see('No trains running')
  await app.hear('Belair, Closed, No services today')
  await app.screenshot('trains-no-service')
  await app.tap('Gawler, Closed, No services today')
  await app.tap('Salisbury')
  await app.see('Salisbury Railway Station')
  await app.see('No services today')
})

test('an alert for every train shows on the nearest station', async () => {
  const app = await openRailway('08:04', {}, { pair: null })
  await app.see(/^Nearest station/)
  await app.stack.setFeeds((nowSec) => ({ ...emptyFeeds(nowSec), alerts: noTrainsToday(nowSec) }))
  await app.advance(MINUTE_MS)
  await app.page.getByRole('button', { name: 'No services today', exact: true }).waitFor()
  await app.screenshot('trains-nearest-no-service')
})

test('offline, the last trains stay with their stamp and are no longer called live', async () => {
  const app = await openRailway('08:04', PEAK)
  await app.hear(/just left Parafield/)
  await app.setOffline(true)
  await app.advance(6 * MINUTE_MS)
  await app.see('as of 08:04')
  await app.see('08:20 – 08:27')
  await app.gone('08:08 – 08:18')
  expect(await app.page.getByLabel(/, live/).count()).toBe(0)
  await app.screenshot('trains-offline')
})

test('train status survives a restart with no connection', async () => {
  const app = await openRailway('08:04', PEAK)
  await app.hear(/Gawler, Minor delays/)
  await expect
    .poll(() => app.page.evaluate(() => Object.keys(localStorage).join()))
    .toMatch(/(?=.*trains\.lines)(?=.*trains\.between)/)
  await app.setOffline(true)
  await app.advance(2 * MINUTE_MS)

  await app.restart('/trains')

  await app.see('as of 08:04')
  await app.see('08:20 – 08:27')
  await app.hear(/Gawler, Minor delays/)
  expect(await app.page.getByLabel(/, live/).count()).toBe(0)
})

test('a server that hangs leaves the last trains with their stamp, until it answers', async () => {
  const app = await openRailway('08:04', PEAK)
  await app.hear(/just left Parafield/)
  const hung = []
  await app.page.route('**/trains/between?*', (route) => void hung.push(route))
  await app.advance(15_000)
  await expect.poll(() => hung.length).toBeGreaterThan(0)

  await app.advance(8000)
  await app.see('as of 08:04')
  await app.see('08:20 – 08:27')
  expect(await app.page.getByLabel(/, live/).count()).toBe(0)

  await app.page.unrouteAll({ behavior: 'ignoreErrors' })
  await app.advance(15_000)
  await app.gone('as of 08:04')
})
