import { expect, onTestFinished, test } from 'vitest'

import { openApp } from '../support/browser'
import { drawnMap } from '../support/drawnMap'
import { gtfsZipOf, timetableOf } from '../support/network'
import { feedsOf, pointOnTrip } from '../support/realtime'
import { startStack } from '../support/stack'

const NETWORK = `
  stop A "Stop 14 Prospect Rd" at=-34.87,138.594
  stop B "Stop 13 Prospect Rd" near=A north=-1000
  stop C "Stop 12 Prospect Rd" near=A north=-2000 code=12012
  stop D "Stop 11 Prospect Rd" near=A north=-3000
  route G10 long="Blair Athol to Marion"
          A      B      C      D
    t1    07:54  07:58  08:02  08:06  headsign=Marion
    short 08:10  08:14  08:18  -      headsign=Prospect
    t2    08:25  08:29  08:33  08:37  headsign=Marion
          D      C      B      A
    back  07:00  07:04  07:08  07:12  headsign="Blair Athol" direction=1`

const open = async (options) => {
  const stack = await startStack({
    feeds: feedsOf({
      alerts: [
        { body: 'Use Stop 14.', header: 'Stop closure - Stop 13 Prospect Rd', routeIds: ['G10'] },
      ],
      at: '08:00',
      positions: [{ bearing: 180, tripId: 't1', ...pointOnTrip(timetableOf(NETWORK), 't1', 1.5) }],
    }),
    zip: await gtfsZipOf(NETWORK),
  })
  onTestFinished(stack.close)
  const app = await openApp(stack, { location: { lat: -34.888, lon: 138.595 }, ...options })
  const rows = () =>
    app.page
      .getByRole('button', { name: /^(Bus near )?Stop 1\d Prospect Rd,/ })
      .evaluateAll((all) =>
        all
          .toSorted(
            (a, b) =>
              a.parentElement.getBoundingClientRect().y - b.parentElement.getBoundingClientRect().y,
          )
          .map((row) => row.ariaLabel),
      )
  return { app, rows }
}

test.for(['light', 'dark'])(
  'search leads to Route, and on to Stop and Trip (%s)',
  async (colorScheme) => {
    const { app, rows } = await open({ colorScheme })
    await app.tap('Place, stop or route')
    await app.page.getByRole('textbox').fill('g10')
    await app.tap(/Blair Athol to Marion/)
    await app.see('1 bus running')
    await expect
      .poll(rows)
      .toEqual([
        'Stop 14 Prospect Rd, To Prospect, 08:10, scheduled',
        'Stop 13 Prospect Rd, Closed or moved, To Prospect, 08:14, scheduled',
        'Bus near Stop 12 Prospect Rd, on time, live',
        'Stop 12 Prospect Rd, Nearest, 08:02, on time, live',
        'Stop 11 Prospect Rd, Set down only, 08:06, on time, live',
      ])
    await app.checkAccess()

    await app.tap(/^Stop 12 Prospect Rd, Nearest/)
    await app.see('Stop code 12012')
    await app.tap('Back')
    await app.tap(/^Bus near/)
    await app.page.waitForURL(/trip\/t1/)
    await app.tap('Back')
    await app.see('1 bus running')
    await drawnMap(app).tapFirst('vehicle-pointers')
    await app.page.waitForURL(/trip\/t1/)
  },
)

test('Route refreshes only its times, lasts offline, and has both ways, its alerts and its group', async () => {
  const { app, rows } = await open({ path: '/route/G10' })
  await app.see('1 alert')
  app.requests.length = 0
  await app.advance(16_000)
  await expect.poll(() => app.requests).toEqual(['GET /routes/G10/live'])

  await app.setOffline(true)
  await app.restart('/route/G10')
  await app.see('as of 08:00')
  await expect.poll(rows).toContain('Stop 12 Prospect Rd, Nearest, 08:02, on time')
  await app.setOffline(false)

  await app.tap('Show the other direction')
  await app.see('To Blair Athol')
  await app.see('None tracked')
  await expect
    .poll(rows)
    .toContainEqual(expect.stringMatching(/^Stop 11 Prospect Rd, 07:00, tomorrow/i))

  await app.tap(/^1 alert/)
  await app.tap('Stop closure - Stop 13 Prospect Rd')
  await app.see('Use Stop 14.')
  await app.page.keyboard.press('Escape')
  await app.gone('Alerts on this route')
  await app.tap('Open group')
  await app.page.waitForURL(/groups\?routeId=G10/)
})
