import { validate } from '@mapbox/mapbox-gl-style-spec'
import { expect, onTestFinished, test } from 'vitest'

import { openApp } from '../support/browser'
import { drawnMap } from '../support/drawnMap'
import { gtfsZipOf, timetableOf } from '../support/network'
import { feedsOf, pointOnTrip } from '../support/realtime'
import { startStack } from '../support/stack'

const NORWOOD = { lat: -34.921, lon: 138.63 }
const NETWORK = `
  stop B "Stop 7 The Parade - North side" at=-34.9205,138.631 code=13297 suburb=Norwood
  stop A "Stop 5 The Parade - North side" near=B east=-900
  stop C "Stop 12 Magill Rd - North side" near=B east=2000
  route H20
       A      B      C
    t1 07:55  08:00  08:10  headsign=Paradise
    t2 08:15  08:20  08:30  headsign=Paradise
    t3 08:25  08:30  08:40  headsign=Paradise
    t4 08:35  08:40  08:50  headsign=Paradise
  stop M "Murray Bridge Information Centre" at=-35.119,139.274
  route 1210 regional
       M      A
       08:45  10:00  headsign=Adelaide`

const open = async (options) => {
  const stack = await startStack({
    feeds: feedsOf({
      alerts: [
        {
          body: '<p>Use the stop 50 m east.</p>',
          header: 'Stop 7 The Parade relocated',
          routeIds: ['H20'],
        },
      ],
      at: '08:00',
      positions: [{ bearing: 90, tripId: 't1', ...pointOnTrip(timetableOf(NETWORK), 't1', 0.7) }],
      updates: [
        { stops: 'B 08:01:30', tripId: 't1' },
        { cancelled: true, tripId: 't2' },
        { stops: 'B skip', tripId: 't3' },
      ],
    }),
    zip: await gtfsZipOf(NETWORK),
  })
  onTestFinished(stack.close)
  const app = await openApp(stack, { location: NORWOOD, ...options })
  return { app, map: drawnMap(app), stack }
}

test.for(['light', 'dark'])('Map leads to Stop and on to Trip (%s)', async (colorScheme) => {
  const { app, map } = await open({ colorScheme })
  await app.see('on time')
  await app.checkAccess()

  await map.tapFirst('stops')
  await app.see('Stop code 13297')
  const rows = await app.page
    .getByRole('button', { name: /H20 to/ })
    .evaluateAll((all) => all.map((row) => row.ariaLabel))
  expect(rows).toEqual([
    'H20 to Paradise, leaves 08:01, on time, live',
    'cancelled, H20 to Paradise, leaves 08:20',
    'not stopping, H20 to Paradise, leaves 08:30',
    'H20 to Paradise, leaves 08:40, scheduled',
  ])
  await app.tap('Stop 7 The Parade relocated')
  await app.see('Use the stop 50 m east.')
  await app.checkAccess()

  await app.tap(/leaves 08:01/)
  await app.see('Stop 12 Magill Rd')
  expect(app.page.url()).toContain('/trip/t1')
})

test('a vehicle leads to its Trip, and the hidden map stops polling', async () => {
  const { app, map } = await open()
  await app.see('on time')
  await map.tapFirst('vehicle-pointers')
  await app.page.waitForURL(/trip\/t1/)
  await app.see('Stop 12 Magill Rd')

  app.requests.length = 0
  await app.advance(16_000)
  await expect.poll(() => app.requests.join()).toContain('/trips/t1')
  expect(app.requests.join()).not.toMatch(/vehicles|departures/)
})

test('nothing polls while the app is in the background', async () => {
  const { app } = await open({ path: '/stop/B' })
  await app.see('on time')
  const setVisibility = (value) =>
    app.page.evaluate((state) => {
      Object.defineProperty(document, 'visibilityState', { configurable: true, value: state })
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }))
    }, value)

  await setVisibility('hidden')
  app.requests.length = 0
  await app.advance(60_000)
  await app.see('as of 08:00')
  expect(app.requests).toEqual([])

  await setVisibility('visible')
  await app.gone('as of 08:00')
})

test('a frozen feed fades its vehicle after 2 minutes and hides it after 10', async () => {
  const { app, map } = await open()
  const opacities = async () =>
    (await map.features('vehicles')).map(({ properties }) => properties.opacity)

  await expect.poll(opacities).toEqual([1])
  await app.advance(6 * 60_000)
  await expect.poll(opacities).toEqual([0.45])
  await app.see('Live data is unavailable')
  await app.advance(5 * 60_000)
  await expect.poll(opacities).toEqual([])
})

test.for([
  [null, 'Location is off'],
  [{ lat: -37.81, lon: 144.96 }, 'You are outside Greater Adelaide'],
])(
  'without a location in the region the map shows the city centre (%#)',
  async ([location, why]) => {
    const { app, map } = await open({ location })
    await app.tap('Show where I am')
    await app.see(why)
    expect(await map.camera()).toMatchObject({
      lat: expect.closeTo(-34.9285, 3),
      lng: expect.closeTo(138.6, 3),
    })
  },
)

test('at Murray Bridge the map shows the rider and the stops there', async () => {
  const { app, map } = await open({ location: { lat: -35.12, lon: 139.273 } })
  const there = { lat: expect.closeTo(-35.12, 3), lng: expect.closeTo(139.273, 3) }
  await app.see('Murray Bridge Information Centre')
  await expect.poll(() => map.features('rider')).toHaveLength(1)

  await app.page
    .locator('.maplibregl-map')
    .evaluate((drawn) => void drawn.map.jumpTo({ center: [138.631, -34.92] }))
  await app.see('Stop 7 The Parade')
  await expect
    .poll(() => map.features('vehicles'))
    .toMatchObject([{ properties: { bearing: 90, mode: 'bus' } }])

  await app.tap('Show where I am')
  await expect.poll(map.camera).toMatchObject(there)
  await expect.poll(() => map.features('vehicles')).toEqual([])
  await app.gone('You are outside Greater Adelaide')
})

test('one request renews the vehicles and the card in view', async () => {
  const { app, stack } = await open()
  await app.see('on time')
  expect(app.requests.filter((each) => each.endsWith('departures'))).toHaveLength(1)

  await app.page
    .getByText('Stop 5 The Parade')
    .evaluate((card) => card.scrollIntoView({ inline: 'center' }))
  await app.page.getByRole('button', { name: /leaves 08:35/ }).waitFor()
  await app.page.waitForLoadState('networkidle')
  const asked = []
  app.page.on('request', (request) => asked.push(request.url().replace(/^.*?:\d+/, '')))
  await stack.setFeeds(feedsOf({ at: '08:00', updates: [{ stops: 'A 08:39', tripId: 't4' }] }))
  await app.advance(15_000)
  await app.see('late 4 min')
  await app.advance(4000)
  expect(asked).toEqual(['/map/vehicles?level=0&x=5545&y=-1397&stopId=A'])
})

test('the card is renewed without the vehicles, goes grey offline, and is live again with them', async () => {
  const { app, stack } = await open()
  const runLate = (time) =>
    stack.setFeeds(
      feedsOf({ at: stack.clock.now(), updates: [{ stops: `B ${time}`, tripId: 't2' }] }),
    )
  await app.see('on time')

  await app.page.route('**/map/vehicles?*', (route) => route.abort())
  await runLate('08:24')
  await app.advance(19_000)
  await app.see('late 4 min')

  await app.page.route('**/map/departures?*', (route) => route.abort())
  await app.advance(19_000)
  await app.see('as of 08:00')

  await app.page.unroute('**/map/vehicles?*')
  await runLate('08:26')
  await app.advance(15_000)
  await app.see('late 6 min')
  await app.gone('as of 08:00')

  await app.setOffline(true)
  await app.restart()
  await app.see('late 6 min')
})

test('the last of twelve cards can be reached, and each rests where it would if all were drawn', async () => {
  const stack = await startStack()
  onTestFinished(stack.close)
  const app = await openApp(stack)
  const row = await app.page
    .getByRole('button', { name: /leaves/ })
    .first()
    .evaluateHandle((node) => {
      while (getComputedStyle(node).overflowX !== 'auto') node = node.parentElement
      return node
    })
  const edgesAt = (index) =>
    row.evaluate((node, left) => {
      node.scrollLeft = left
      return [...node.firstChild.children].map((card) => card.getBoundingClientRect().left)
    }, index * 354)

  await expect.poll(() => edgesAt(5)).toEqual([-342, 12, 366])
  await expect.poll(() => edgesAt(11)).toEqual([-322, 32])
  await expect.poll(() => edgesAt(0)).toEqual([12, 366])
})

test('an approximate location is called that, and starts no journey', async () => {
  const { app, map } = await open()
  await app.page
    .context()
    .setGeolocation({ accuracy: 3000, latitude: NORWOOD.lat, longitude: NORWOOD.lon })
  await app.restart()
  await app.see('these stops may not be near you')
  await app.see('Stop 7 The Parade')
  await app.see('Open system settings')
  expect(await map.features('rider')).toEqual([])

  await app.tap('Trains')
  await app.see('Turn on precise location for Halfpast')
  await app.tap('Plan')
  await app.see('could start kilometres away')
  await app.see('Open system settings')
})

test('the layers are valid for Mapbox', async () => {
  const { map } = await open()
  await expect.poll(() => map.features('vehicles')).toHaveLength(1)
  expect(
    validate({ ...(await map.style()), glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf' }),
  ).toEqual([])
})

test('a stop with nothing due says so', async () => {
  const { app } = await open({ path: '/stop/C' })
  await app.see('No services in the next 2 hours.')
})

test('the map stays put for a rider who walks on, and follows one who turns up elsewhere', async () => {
  const { app, map } = await open()
  // In a browser, expo-location accepts a cached position of any age.
  await app.page.evaluate(() => {
    const locate = navigator.geolocation.getCurrentPosition.bind(navigator.geolocation)
    navigator.geolocation.getCurrentPosition = (found, fail) => locate(found, fail)
  })
  const riderLon = async () => (await map.features('rider'))[0]?.geometry.coordinates[0]
  await expect.poll(riderLon).toBeCloseTo(NORWOOD.lon, 3)

  await app.moveTo({ ...NORWOOD, lon: 138.634 })
  await app.advance(16_000)
  await expect.poll(riderLon).toBeCloseTo(138.634, 3)
  expect((await map.camera()).lng).toBeCloseTo(NORWOOD.lon, 3)

  await app.moveTo({ ...NORWOOD, lon: 138.652 })
  await app.advance(16_000)
  await expect.poll(async () => (await map.camera()).lng).toBeCloseTo(138.652, 3)
})

test('a position from long ago does not pass for where the rider is', async () => {
  const { app, map } = await open()
  await expect.poll(() => map.features('rider')).toHaveLength(1)

  await app.page.evaluate(() => {
    navigator.geolocation.getCurrentPosition = (_, fail) => fail(new Error('No signal'))
  })
  await app.advance(6 * 60_000)

  await expect.poll(() => map.features('rider')).toHaveLength(0)
})
