import { MINUTE_MS } from '@halfpast/contract/time'
import { expect, test } from 'vitest'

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

  await app.tap('Belair')
  await expect.poll(() => rows('Gawler')).toBe(0)
  await app.tap('Later')
  await app.hear('Belair to Belair, leaves 15:00')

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
