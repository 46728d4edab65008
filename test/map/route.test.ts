import { afterAll, describe, expect, test } from 'vitest'

import { gtfsZipOf, timetableOf } from '../support/network'
import { feedsOf, pointOnTrip } from '../support/realtime'
import { startStack } from '../support/stack'

const NETWORK = `
  stop A at=-35,138.5
  stop B "Stop 2 Long Rd - North side" near=A east=1000
  stop C near=A east=2000
  stop D near=A east=3000
  stop E near=A east=4000
  stop School near=C north=900
  stop Depot near=B north=-900
  route 10
              A      B      C      School  D      E
    t1        07:55  07:59  08:03  -       08:07  08:11  headsign="Eastend (no set down B)"
    t2        08:10  08:14  08:18  -       08:22  08:26  headsign=Eastend
    t3        08:25  08:29  08:33  -       08:37  08:41  headsign=Eastend
    short     08:20  08:24  08:28  -       -      -      headsign=Midway
    detour    15:00  15:04  15:08  15:12   15:16  15:20  headsign=Eastend
              Depot  C      D      E
    early     05:00  05:05  05:09  05:13   days=sat headsign=Eastend
              E      D      C      B       A
    back      08:30  08:34  08:38  08:42   08:46  direction=1 headsign=Westend
  route 99
              A      School D      Depot   A      B
    round     08:05  08:10  08:15  08:20   08:25  08:30  headsign=Loop
  route 300
              A      School D      Depot   A
    with      09:00  09:10  09:20  09:30   09:40  headsign=Circle
              A      Depot  D      School  A
    against   09:00  09:10  09:20  09:30   09:40  headsign=Circle direction=1
  route GAWC train
              P      Q      R      S
    g1        08:05  -      08:12  08:16
    g2        08:35  -      08:42  08:46
  route GAW train
              P      Q      R      S
    g3        08:15  08:19  -      08:26`

const stack = await startStack({
  zip: await gtfsZipOf(NETWORK),
  feeds: feedsOf({
    at: '08:00',
    positions: [{ tripId: 't1', bearing: 90, ...pointOnTrip(timetableOf(NETWORK), 't1', 1.25) }],
    updates: [{ tripId: 't2', cancelled: true }],
    alerts: [
      { header: 'Stop closure - Stop 2 Long Rd', routeIds: ['10'] },
      { header: 'Lift out of order', routeIds: ['GAW'] },
    ],
  }),
})
afterAll(stack.close)

const listOf = async (id) =>
  (await stack.get(`/routes/${id}`)).directions.map(
    ({ headsign, stops }) =>
      `${headsign}: ${stops.map(({ key, branch }) => (branch ? `(${key})` : key)).join(' ')}`,
  )

describe('the list of stops', () => {
  test('holds short workings, and sets branches aside where they join', async () => {
    expect(await listOf('10')).toEqual([
      'Eastend: A B (Depot) C (School) D E',
      'Westend: E D C B A',
    ])
  })

  test('holds each visit of a loop', async () => {
    expect(await listOf('99')).toEqual(['Loop: A School D Depot A#2 B'])
  })

  test('tells apart the two ways round', async () => {
    expect(await listOf('300')).toEqual([
      'Circle, clockwise: A School D Depot A#2',
      'Circle, anticlockwise: A Depot D School A#2',
    ])
  })

  test('is a whole line in track order, by any of its ids', async () => {
    const reply = await stack.get('/routes/GAW')
    expect(reply).toEqual(await stack.get('/routes/SALIS'))
    expect(reply.route).toMatchObject({ id: 'GAWC', name: 'Gawler' })
    expect((await listOf('GAW'))[0]).toMatch(/: P Q R S$/)
  })
})

test('each stop has the next service that really stops there', async () => {
  const { next, headsigns } = await stack.get('/routes/10/live')
  const printed = Object.entries(next).map(
    ([key, [headsign, dueSec, delaySec]]) =>
      `${key} ${dueSec / 60} ${headsigns[headsign]}${delaySec === null ? '' : ' live'}`,
  )
  expect(printed).toEqual([
    'A 20 Midway',
    'B 24 Midway',
    `Depot ${(4 * 24 - 3) * 60} Eastend`,
    'C 3 Eastend live',
    'School 432 Eastend',
    'D 7 Eastend live',
    'E 11 Eastend live',
  ])
})

test('a vehicle is listed at its next stop, in its own direction', async () => {
  expect(await stack.get('/routes/10/live')).toMatchObject({
    vehicles: [
      ['t1', '2027-03-02', '10', 'bus', -35, expect.any(Number), 90, 0, expect.any(Number)],
    ],
    vehicleStops: ['C'],
  })
  expect((await stack.get('/routes/10/live?direction=1')).vehicles).toEqual([])
})

test('alerts are named in a refresh, and their texts are fetched apart', async () => {
  const { alertIds, changedStops } = await stack.get('/routes/10/live')
  expect(changedStops).toEqual(['B'])
  expect((await stack.get('/routes/10/alerts')).alerts).toMatchObject([{ id: alertIds[0] }])
  expect((await stack.get('/routes/GAWC/alerts')).alerts).toMatchObject([
    { header: 'Lift out of order' },
  ])
})

test.for([
  ['/routes/nope', 'This route is not in the current timetable.'],
  ['/routes/nope/live', 'This route is not in the current timetable.'],
  ['/routes/99/live?direction=1', 'This route runs only one way.'],
])('%s is refused', async ([url, message]) => {
  expect((await stack.get(url)).error).toEqual({ code: 'not_found', message })
})
