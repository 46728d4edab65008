import { MINUTE_MS } from '@halfpast/contract/time'
import { expect, onTestFinished, test } from 'vitest'

import { openApp } from '../support/browser'
import { gtfsZipOf } from '../support/network'
import { feedsOf, secOf } from '../support/realtime'
import { startStack } from '../support/stack'
import { openRailway } from '../trains/openRailway'

test('a board is narrowed to a line, lengthened and moved to another day', async () => {
  const app = await openRailway('08:04', {}, { path: '/stop/ADL' })
  const rows = (name = '') =>
    app.page.getByRole('button', { name: new RegExp(`^${name}.* leaves `) }).count()
  await app.hear('Gawler to Elizabeth, leaves 08:10, all stations, scheduled')
  expect(await rows()).toBe(10)
  const belair = app.page.getByRole('button', { name: 'Belair to Belair, leaves 08:30' })
  expect((await belair.innerText()).match(/Belair/g)).toHaveLength(1)
  await app.checkAccess()
  const first = app.page.getByRole('button', { name: 'Gawler to Elizabeth, leaves 08:10' })
  const firstRowY = (await first.boundingBox())!.y

  await app.tap('Belair')
  await expect.poll(() => rows('Gawler')).toBe(0)
  await app.tap('Later')
  await app.hear('Belair to Belair, leaves 15:00')
  await app.page.getByRole('button', { name: 'leaves 15:00' }).scrollIntoViewIfNeeded()
  await app.tap('All')
  await expect.poll(async () => (await first.boundingBox())?.y).toBe(firstRowY)
  await app.tap('Belair')

  await app.tap('Now')
  await app.tap('Next day')
  await app.page.getByRole('textbox', { name: 'Time' }).fill('02:00')
  await app.tap('Show departures')
  await app.see('No services within 2 hours of that time.')
  await app.see('The next leaves at 06:00 tomorrow.')
  await app.tap('Show from then')
  await app.hear('Belair to Belair, leaves 06:00, Tomorrow')
})

test('offline, a filter narrows the departures that the phone has', async () => {
  const app = await openRailway('08:04', {}, { path: '/stop/ADL' })
  await app.see('Elizabeth')
  await app.setOffline(true)
  await app.advance(2 * MINUTE_MS)
  await app.tap('Belair')
  await app.gone('Elizabeth')
  await app.hear('Belair to Belair, leaves 08:30')
  await app.see('as of 08:04')
})

test('a late train with a long stopping pattern takes no more room than the others', async () => {
  const stack = await startStack({
    zip: await gtfsZipOf(`
      stop G "Mawson Lakes Railway Station"
      route GAWC train headsign="Gawler Central"
              A      B      C      D      E      F      G      H      I      J      K      L
        all   08:10  08:12  08:14  08:16  08:18  08:20  08:22  08:24  08:26  08:28  08:30  08:32
        fast  08:20  -      -      -      -      -      08:30  08:32  08:34  -      08:38  08:40`),
    at: secOf('08:04') * 1000,
    feeds: feedsOf({ at: '08:04', updates: [{ tripId: 'fast', stops: 'A 08:28' }] }),
  })
  onTestFinished(stack.close)
  const app = await openApp(stack, { path: '/stop/A' })
  await app.see('first stop Mawson Lakes')
  await app.see('late 8 min')
  await app.screenshot('stop-late-pattern')

  const rows = app.page.getByRole('button', { name: / leaves / })
  const [plain, long] = await rows.evaluateAll((all) => all.map((row) => row.clientHeight))
  expect(long).toBe(plain)
})
