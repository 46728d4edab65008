import { DAY_MS, HOUR_MS, MINUTE_MS } from '@halfpast/contract/time'
import { expect, test } from 'vitest'

import { COMMUTE } from '../saved/commute'
import commuter from '../saved/commuterOfVersion1.json'
import { keptKeys, startMonday } from '../saved/screens'
import { openApp } from '../support/browser'
import { feedsOf } from '../support/realtime'

const HOME = { lat: -34.9225, lon: 138.635 }
const OFFICE = { lat: -34.9245, lon: 138.597 }

const card = ({ page }, name) => page.getByRole('button', { name }).first().waitFor()
const countOf = ({ requests }, request) => requests.filter((each) => each === request).length
const planned = (app) => expect.poll(() => keptKeys(app)).toContain('schedule.["A",null,"B"]')

test('cards follow live times in one request, and the timetable offline, where a tap opens that trip', async () => {
  const stack = await startMonday(COMMUTE)
  const app = await openApp(stack, { path: '/saved', storage: commuter })
  await card(app, /^Work.*Leave in \d min.*Arrive 08:23.*H22.*08:05 from Norwood.*08:17 or 08:47/)
  await card(app, /^Beach.*Arrive 09:05.*H22, then Tram.*Or leave at/)
  await planned(app)
  await app.tap('Turn Work round')
  await card(app, /^Work, return.*08:34 from Currie St.*Or leave at/)
  await app.tap('Turn Work round')
  await card(app, /^Work.*08:05 from Norwood/)

  const updates = [{ tripId: 'H22-0805', stops: 'A 08:08' }]
  await stack.setFeeds(feedsOf({ at: stack.clock.now(), updates }))
  await app.page.waitForLoadState('networkidle')
  app.requests.length = 0
  await app.advance(20_000)
  await card(app, /^Work.*Arrive 08:26.*late 3 min/)
  await card(app, /^Beach.*late 3 min/)
  expect([countOf(app, 'POST /plan/times'), countOf(app, 'POST /plan')]).toEqual([1, 0])
  await app.checkAccess()
  await app.screenshot('saved-routes')

  await app.setOffline(true)
  await app.advance(3 * DAY_MS + 10 * MINUTE_MS)
  await app.restart('/saved')
  await app.tap(/^Work.*Arrive 08:40.*H20.*08:20 from Norwood.*as of 08:00, Mon 1 Mar/)
  await app.see('08:17 – 08:40')
  await app.screenshot('saved-itinerary-offline')

  await app.setOffline(false)
  await app.gone('as of 08:00')
  await app.advance(5 * HOUR_MS)
  await app.see('13:17 – 13:40')
  await app.gone('08:17 – 08:40')
})

test('an open itinerary stays on its trip for a rider who has set out', async () => {
  const app = await openApp(await startMonday(COMMUTE), { location: HOME, storage: commuter })
  await planned(app)
  await app.tap(/^Work Leave/)
  await app.see('08:02 – 08:23')

  // An open page would go on giving its first fix.
  await app.page.evaluate(`void (navigator.geolocation.getCurrentPosition = (found) => {
    window.hasMoved = true
    found({ coords: { accuracy: 5, latitude: -34.922, longitude: 138.62 }, timestamp: Date.now() })
  })`)
  await app.advance(15_000)
  await expect.poll(() => app.page.evaluate('window.hasMoved')).toBe(true)
  await app.advance(10 * MINUTE_MS)
  await app.see('Already left')
  await app.gone('as of')
  await app.see('08:02 – 08:23')

  await app.advance(30 * MINUTE_MS)
  await app.see('08:47 – 09:08')
})

test('with no connection since the upgrade, a route still gives its first ride', async () => {
  const app = await openApp(await startMonday(COMMUTE), { path: '/settings', storage: commuter })
  await app.setOffline(true)
  await app.advance(2 * DAY_MS)
  await app.restart('/saved')

  await card(app, /^Beach.*H22.*08:05.*from Norwood/)
})

test('the map leads with the commute, which turns at work but not on the way, with no connection', async () => {
  const app = await openApp(await startMonday(COMMUTE), { location: HOME, storage: commuter })
  await card(app, /^Work Leave in \d min.*08:05 from Norwood/)
  await planned(app)
  expect(countOf(app, 'POST /plan')).toBe(1)
  expect((await app.page.getByRole('button', { name: /^Work/ }).boundingBox()).x).toBeLessThan(20)
  await app.checkAccess()
  await app.screenshot('map-commute')
  await app.tap('Turn Work round')
  await expect.poll(() => keptKeys(app)).toContain('schedule.["B",null,"A"]')
  await app.tap('Turn Work round')

  await app.setOffline(true)
  await app.moveTo(OFFICE)
  await app.advance(21 * MINUTE_MS)
  await app.restart()
  await card(app, /^Work Leave.*08:50 from Norwood/)

  await app.advance(9 * HOUR_MS)
  await app.restart()
  await card(app, /^Work, return Leave in 1\d min.*17:34 from Currie St/)
})

test('a station pair comes first too, and the map recovers by itself from a start offline', async () => {
  const station = (id, name, place) => ({ id, lineIds: ['tram'], mode: 'tram', name, ...place })
  const from = station('G', 'Glenelg', { lat: -34.98, lon: 138.512 })
  const state = { pairs: [{ from, to: station('B', 'Currie St', OFFICE) }] }
  const app = await openApp(await startMonday(COMMUTE), {
    location: OFFICE,
    path: '/settings',
    storage: { 'halfpast.store.stationPairs': JSON.stringify({ state, version: 1 }) },
  })
  await app.setOffline(true)
  await app.restart()
  await app.see('Currie St to Glenelg')
  await expect.poll(() => app.page.getByText('No connection').count()).toBe(2)

  await app.setOffline(false)
  await app.gone('No connection')
  await app.screenshot('map-pair')
})
