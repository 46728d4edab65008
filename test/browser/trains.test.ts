import { MINUTE_MS } from '@halfpast/contract/time'
import { expect, test } from 'vitest'

import { openRailway, PEAK } from '../trains/openRailway'
import { seenAt } from '../trains/support'

test('the nearest station gives way to a pair that is kept, swapped, changed and removed', async () => {
  const app = await openRailway('08:04', PEAK, { pair: null })
  await app.see(/^Nearest station/)
  await app.screenshot('trains-nearest')
  await app.tap('Choose your stations')
  await app.page.getByLabel('Search stations').fill('  mawson STATION ')
  await app.page.getByRole('button', { name: /^Mawson Lakes/ }).dblclick({ delay: 80 })
  await app.see('Needs a change')
  await app.screenshot('trains-picker')
  await app.checkAccess()
  await app.page.getByLabel('Search stations').fill('city')
  await app.page.keyboard.press('Enter')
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

test('from a cold start the right train is one tap away, there and back, and a swap holds', async () => {
  const home = { lat: -34.845, lon: 138.605 }
  const app = await openRailway('08:04', {}, { path: '/', location: home })
  const reopen = async (minutes, position) => {
    await app.page.goto('about:blank')
    await app.moveTo(position)
    await app.advance(minutes * MINUTE_MS)
    await app.restart()
    await app.tap('Trains')
  }
  await app.tap('Trains')
  await app.hear(/08:05 – 08:15/)

  const work = { lat: -34.9285, lon: 138.6 }
  await reopen(15, work)
  await app.hear(/08:20 – 08:27/)
  await app.see('Mawson Lakes to Adelaide')

  await reopen(90, work)
  await app.see('Adelaide to Mawson Lakes')
  await app.hear(/09:50 – 10:00/)
  await app.tap('Swap Adelaide and Mawson Lakes')
  await reopen(2, work)
  await app.hear(/09:55 – 10:05/)
  await app.see('Mawson Lakes to Adelaide')
})

test('a normal peak, with an express, from the pair to the diagram and a station', async () => {
  const app = await openRailway('08:04', PEAK)
  await app.hear(
    /Gawler, 08:08 – 08:18, [34] min, All stations · just left Parafield, late 3 min, live/,
  )
  await app.hear(/08:20 – 08:27, .* Express, non-stop, scheduled/)
  await app.hear(/^Belair, On time$/)
  const marker = app.page.getByTestId('next-train')
  const { x } = await marker.boundingBox()
  await expect.poll(async () => (await marker.boundingBox()).x).toBeGreaterThan(x + 0.1)
  await app.screenshot('trains-peak')
  await app.checkAccess()

  await app.tap('Gawler, Minor delays, 1 train to Adelaide is 3 min late.')
  await app.see('2 of 4 tracked')
  const train = app.page.getByLabel('Train to Adelaide, late 3 min, just left Parafield')
  const { y } = await train.boundingBox()
  await expect.poll(async () => (await train.boundingBox()).y).toBeGreaterThan(y + 0.1)
  await app.screenshot('line-peak')
  await app.checkAccess()
  await app.tap('Salisbury')
  await app.page.waitForURL(/\/stop\/SAL/)
})

test('held trains get later as they wait, and their line says where they stand', async () => {
  const app = await openRailway('08:02', {
    positions: [seenAt('in-0750', 2.4, 0), seenAt('out-0750', 2.6, 0)],
  })
  await app.hear(/stopped near Parafield, on time/)
  for (let minutes = 0; minutes < 6; minutes++) await app.advance(MINUTE_MS)
  await app.hear(/stopped near Parafield, late [56] min/)
  await app.hear(/Gawler, Minor delays, 2 trains are standing near Parafield/)
  await app.screenshot('trains-standing')
})

test('a cancelled train stays, with the next one named', async () => {
  const app = await openRailway('08:04', {
    updates: ['in-0750', 'in-0800'].map((tripId) => ({ tripId, cancelled: true })),
  })
  await app.hear(
    /Gawler, Major delays, The 07:50 from Elizabeth and 08:00 from Elizabeth are cancelled/,
  )
  await app.screenshot('trains-cancelled')
  await app.tap(/^cancelled, Gawler, 08:05 – 08:15, The next leaves at 08:20/)
  await app.see('This train is cancelled.')
  await app.screenshot('trip-cancelled')
})

test('a part closure names its buses and their stop, and offers the planner', async () => {
  const app = await openRailway('2027-03-06 11:45', {}, { pair: ['Elizabeth', 'Adelaide'] })
  await app.see(/For Elizabeth, the buses stop at Stop 60 Philip Hwy - East side/)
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
  await app.see('No direct train')
  await app.see('Change at Adelaide.')
  await app.see('Plan this trip')
})

test('the last train after midnight, and then no service until the morning', async () => {
  const app = await openRailway('2027-03-06 00:10', {}, { pair: ['Adelaide', 'Mawson Lakes'] })
  await app.see('The last train leaves at 00:20. The first after it leaves at 06:30 on Mon 8 Mar.')
  await app.screenshot('trains-last')
  await app.tap(/00:20 – 00:30, .*last train/)
  await app.see('00:20 to Elizabeth')
  expect(app.page.url()).toContain('date=2027-03-05')

  await app.tap('Back')
  await app.advance(60 * MINUTE_MS)
  await app.tap('Swap Adelaide and Mawson Lakes')
  await app.see('No trains in the next 2 hours.')
  await app.see('06:15 – 06:25')
  await app.hear('Belair, Not running until 06:00')
  await app.screenshot('trains-night')
})
