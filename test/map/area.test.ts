import { areaAround, inArea } from '@halfpast/contract/map'
import fc from 'fast-check'
import { afterAll, expect, test } from 'vitest'

import { gtfsZipOf } from '../support/network'
import { feedsOf } from '../support/realtime'
import { startStack } from '../support/stack'

const HOME = { lat: -35, lon: 138.5 }
const CROWD = Array.from({ length: 14 }, (_, index) => `K${index}`)
const NETWORK = `
  stop A at=-35,138.5
  stop Far near=A east=20000
  stop Gate near=A east=10
  stop Rail near=A north=380
  stop Terminus near=A north=30000
  ${CROWD.map((id, index) => `stop ${id} near=A east=${20 + 10 * index}`).join('\n')}
  route 10
          A      ${CROWD.join(' ')}                  Far
    bus   08:50  ${CROWD.map(() => '08:51').join(' ')} 09:30
    away  07:21  ${CROWD.map(() => '07:22').join(' ')} 08:01
  route 900 school
          A      Gate   Far
          08:01  08:02  08:40  every=2 until=08:30
  route GAWC train
          Rail   Terminus
    train 08:00  08:30`

const stack = await startStack({
  zip: await gtfsZipOf(NETWORK),
  feeds: feedsOf({
    at: '08:00',
    positions: [
      { tripId: 'away', lat: -35, lon: 138.71 },
      { tripId: 'train', lat: -34.996, lon: 138.5 },
    ],
  }),
})
afterAll(stack.close)

const idsIn = async (kind, spanDegrees) =>
  (await stack.get(`/map/${kind}?${new URLSearchParams(areaAround(HOME, spanDegrees))}`))[kind].map(
    ([id]) => id,
  )

const between = (min, max) => fc.double({ min, max, noNaN: true })

test('an area holds the whole of its view', () => {
  fc.assert(
    fc.property(between(-38, -26), between(129, 141), between(0, 20), (lat, lon, span) => {
      const area = areaAround({ lat, lon }, span)
      const reach = span * 0.4999
      return [-reach, reach].every((by) => inArea(area, { lat: lat + by, lon: lon + by }))
    }),
    { seed: 1 },
  )
})

test('riders 2 km apart can ask for the same area, however far they zoom in', () => {
  expect(areaAround({ lat: -34.989, lon: 138.489 }, 0.0001)).toEqual(
    areaAround({ lat: -35.011, lon: 138.511 }, 0.02),
  )
})

test('an area has only its own vehicles, and bus stops only close in', async () => {
  expect(await idsIn('vehicles', 0.01)).toEqual(['train'])
  expect(await idsIn('vehicles', 1)).toEqual(['train', 'away'])
  expect(await idsIn('stops', 0.01)).toEqual(['Rail', 'A', 'Gate', ...CROWD])
  expect(await idsIn('stops', 1)).toEqual(['Rail', 'Terminus'])
})

test("school buses take none of a card's rows", async () => {
  expect(await stack.get('/map/departures?stopId=A')).toMatchObject({
    departures: [{ tripId: 'bus' }],
    onlyReserved: false,
  })
  expect(await stack.get('/map/departures?stopId=Gate')).toMatchObject({
    departures: [],
    onlyReserved: true,
  })
})

test("a stop's card comes with the vehicles, which a stop that has gone does not hold back", async () => {
  const path = `/map/vehicles?${new URLSearchParams(areaAround(HOME))}`
  const vehicles = await stack.get(path)

  expect(vehicles).not.toHaveProperty('card')
  expect(await stack.get(`${path}&stopId=Gone`)).toEqual(vehicles)
  for (const stopId of ['A', 'Gate']) {
    const card = await stack.get(`/map/departures?stopId=${stopId}`)
    const reply = await fetch(`${stack.url}${path}&stopId=${stopId}`)
    expect(await reply.json()).toEqual({ ...vehicles, card })
    expect(reply.headers.get('cache-control')).toBe('public, max-age=5')
  }
})

test('nearer bus stops do not crowd out a railway station', async () => {
  const { stops } = await stack.post('/stops/nearby', HOME)
  expect(stops.map(({ id }) => id)).toEqual(['A', 'Gate', ...CROWD.slice(0, 9), 'Rail'])
  expect(stops.filter(({ reserved }) => reserved)).toMatchObject([{ id: 'Gate' }])
})
