import { MINUTE_MS } from '@halfpast/contract/time'
import { expect, onTestFinished, test } from 'vitest'

import { openApp } from '../support/browser'
import { feedsOf } from '../support/realtime'
import { startStack } from '../support/stack'
import { openRailway, PEAK, steady, storedPair } from '../trains/openRailway'
import { seenAt } from '../trains/support'

test('the nearest station gives way to a pair that is kept, swapped, changed and removed', async () => {
  const app = await openRailway('08:04', PEAK, { pair: null })
  await app.see(/^Nearest station/)
  await app.screenshot('trains-nearest')
  await app.tap('Choose your stations')
  await app.page.getByLabel('Search stations').fill('  mawson STATION ')
  await app.tap(/^Mawson Lakes/)
  await app.see('Needs a change')
  await app.screenshot('trains-picker')
  await app.checkAccess()
  await app.tap(/^Adelaide/)
  await app.tap('Swap Mawson Lakes and Adelaide')
  await app.see('08:10 – 08:20')

  await app.restart('/trains')
  await app.tap('Edit Adelaide to Mawson Lakes')
  await app.tap(/^To/)
  await app.tap(/^Elizabeth/)
  await app.see('08:10 – 08:35')
  await app.gone('08:10 – 08:20')
  await app.tap('Edit Adelaide to Elizabeth')
  await app.tap('Remove this pair')
  await app.see(/^Nearest station/)
  await app.see('08:10')

  await app.setOffline(true)
  await app.advance(180 * MINUTE_MS)
  await app.see(/The trains last seen here have left/)
})

test('a normal peak, with an express, from the pair to the diagram and a station', async () => {
  const app = await openRailway('08:04', PEAK)
  await app.hear(/Gawler, 08:08 – 08:18, [34] min, 1 stop · just left Parafield, late 3 min, live/)
  await app.hear(/08:20 – 08:27, .* Express · non-stop · not tracked, scheduled/)
  await app.hear('Belair, On time, 1 of 2 tracked')
  await app.screenshot('trains-peak')
  await app.checkAccess()

  await app.tap('Gawler, Minor delays, 1 train to Adelaide is 3 min late., 2 of 4 tracked')
  const train = app.page.getByLabel('Train to Adelaide, late 3 min, just left Parafield')
  const { y } = await train.boundingBox()
  await expect.poll(async () => (await train.boundingBox()).y).toBeGreaterThan(y + 0.1)
  await app.screenshot('line-peak')
  await app.checkAccess()
  await app.tap('Salisbury')
  await app.page.waitForURL(/\/stop\/SAL/)
})

test('a held train gets later as it waits', async () => {
  const app = await openRailway('08:02', { positions: [seenAt('in-0750', 2.4, 0)] })
  await app.hear(/stopped near Parafield, on time/)
  for (let minutes = 0; minutes < 6; minutes++) await app.advance(MINUTE_MS)
  await app.hear(/stopped near Parafield, late [56] min/)
  await app.hear(/Gawler, Minor delays/)
})

test('a cancelled train stays, with the next one named', async () => {
  const app = await openRailway('08:04', {
    updates: ['in-0750', 'in-0800'].map((tripId) => ({ tripId, cancelled: true })),
  })
  await app.hear(/Gawler, Major delays, 2 trains due within the hour are cancelled/)
  await app.screenshot('trains-cancelled')
  await app.tap(/^cancelled, Gawler, 08:05 – 08:15, Next train leaves at 08:20/)
  await app.see('This train is cancelled.')
  await app.screenshot('trip-cancelled')
})

test('a part closure names its buses and their stop, and offers the planner', async () => {
  const app = await openRailway('2027-03-06 11:45', {}, { pair: ['Elizabeth', 'Adelaide'] })
  await app.see(/For Elizabeth, they stop at Stop 60 Philip Hwy - East side/)
  await app.screenshot('trains-part-closed')
  await app.tap(/^Gawler, Part closed, Bus GA1 replaces trains between Parafield and Elizabeth/)
  await app.see('To Elizabeth')
  await app.screenshot('line-part-closed')
  await app.tap('Back')
  await app.tap('Plan this trip')
  await app.page.waitForURL(/\/plan/)
})

test('a pair with no direct train says where to change', async () => {
  const app = await openRailway('08:04', {}, { pair: ['Mawson Lakes', 'Belair'] })
  await app.see('No direct train. Change at Adelaide.')
  await app.see('Plan this trip')
})

test('a dead feed falls back on the timetable, until it returns', async () => {
  const live = { updates: [{ tripId: 'in-0800', stops: 'MAW1 08:19' }] }
  const app = await openRailway('08:04', live)
  await app.hear(/08:19 – 08:29, .* late 4 min/)

  await app.stack.setFeeds(feedsOf({ at: '08:04', ...live }))
  await app.advance(6 * MINUTE_MS)
  await app.see(/Live data is unavailable/)
  await app.hear(/08:15 – 08:25, .* last seen 4 min late/)
  await app.hear(/Gawler, No live data, 0 of/)

  await app.stack.setFeeds(steady(live))
  await app.advance(MINUTE_MS)
  await app.hear(/08:19 – 08:29, .* late 4 min/)
  await app.gone(/Live data is unavailable/)
})

test('the last train after midnight, and then no service until the morning', async () => {
  const app = await openRailway('2027-03-06 00:10', {}, { pair: ['Adelaide', 'Mawson Lakes'] })
  await app.tap(/00:20 – 00:30/)
  await app.see('00:20 to Elizabeth')
  expect(app.page.url()).toContain('date=2027-03-05')

  await app.tap('Back')
  await app.advance(60 * MINUTE_MS)
  await app.tap('Swap Adelaide and Mawson Lakes')
  await app.see('No trains in the next 2 hours.')
  await app.see('06:15 – 06:25')
  await app.hear('Belair, Not running, The first train leaves at 06:00.')
  await app.screenshot('trains-night')
})

test('offline, the last trains stay with their stamp and are no longer called live', async () => {
  const app = await openRailway('08:04', PEAK)
  await app.see(/just left Parafield/)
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
  await app.see(/just left Parafield/)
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

const data = process.env.REAL_DATA_DIR

test.skipIf(!data)(
  "the real timetable's closures and their buses (skipped without REAL_DATA_DIR)",
  async () => {
    const stack = await startStack({
      data,
      at: '2026-10-03T12:00:00+09:30',
      settings: { STREETS_FILE: undefined, PLACES_FILE: undefined },
    })
    onTestFinished(stack.close)
    const app = await openApp(stack, {
      path: '/trains',
      storage: await storedPair(stack, 'Mawson Lakes', 'Adelaide'),
    })
    await app.see('Buses GA1 and GA2 replace trains until the last service on Mon 5 Oct.')
    await app.see('Outer Harbor and Port Dock')
    await app.see(
      'Bus G1 replaces trains from 20:45 on Fri 9 Oct until the last service on Sun 11 Oct.',
    )
    await app.screenshot('trains-closed')
    await app.tap(/^GA2, .* From Zone C Mawson Interchange/)
    await app.see('Arrives at Stop D North Tce - North side')
    await app.screenshot('trip-substitute')
  },
)
