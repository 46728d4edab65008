import { afterAll, beforeAll, expect, test } from 'vitest'

import { gtfsZipOf, timetableOf } from '../support/network'
import { feedsOf, pointOnTrip } from '../support/realtime'
import { startStack, type Stack } from '../support/stack'

const NETWORK = `
  route GAWC train
        A      M      G
    t1  07:55  08:10  08:30  days=weekdays
    t2  08:05  08:20  08:40
  stop BUS "Stop 1 Main St" near=M east=100
  route 222 headsign=Elizabeth
            BUS    X
    missed  08:15  08:40
    caught  08:20  08:45
    later   08:30  08:55
  route 560 headsign=Modbury
          BUS    Y
    gone  08:25  08:50`

let stack: Stack
beforeAll(async () => {
  const feeds = feedsOf({
    at: '08:07:30',
    updates: [
      { tripId: 't1', stops: 'M 08:15' },
      { tripId: 'caught', stops: 'BUS 08:21' },
      { tripId: 'gone', cancelled: true },
    ],
    positions: [
      { tripId: 't1', ...pointOnTrip(timetableOf(NETWORK), 't1', 0.5), bearing: 90, occupancy: 3 },
      { tripId: 'unknown', lat: -34.9, lon: 138.6 },
    ],
    alerts: [{ header: 'Track works', routeIds: ['GAWC'] }],
  })
  stack = await startStack({
    at: '2027-03-02T08:07:30+10:30',
    zip: await gtfsZipOf(NETWORK),
    feeds,
  })
})
afterAll(() => stack.close())

test('GET /departures gives a live board', async () => {
  expect(await stack.get('/departures?stopId=M')).toMatchObject({
    asOf: '2027-03-02T08:07:30+10:30',
    liveAvailable: true,
    departures: [
      { tripId: 't1', route: { name: 'Gawler' }, status: 'late', delaySec: 300 },
      { tripId: 't2', status: 'scheduled', expectedAt: null },
    ],
    routeAlerts: [{ header: 'Track works' }],
  })
})

test('GET /vehicles gives those on known trips, with their status', async () => {
  expect((await stack.get('/vehicles')).vehicles).toMatchObject([
    {
      tripId: 't1',
      routeId: 'GAWC',
      bearing: 90,
      status: 'late',
      updatedAt: '2027-03-02T08:07:30+10:30',
    },
  ])
})

test("GET /trips/:id gives today's run, and claims no access that the vehicle does not report", async () => {
  expect(await stack.get('/trips/t1')).toMatchObject({
    serviceDate: '2027-03-02',
    stops: [
      { stopId: 'A', passed: true },
      { stopId: 'M', passed: false, expectedAt: '2027-03-02T08:15:00+10:30' },
      { stopId: 'G' },
    ],
    vehicle: { occupancy: 'standing', wheelchair: null },
    alerts: [{ header: 'Track works' }],
  })
})

test("another day's run has none of today's live data", async () => {
  expect(await stack.get('/trips/t1?date=2027-03-03')).toMatchObject({
    estimate: null,
    vehicle: null,
  })
})

test('onward services are those that the late arrival still reaches, with the time to spare', async () => {
  expect((await stack.get('/trips/t1/onward?call=1')).services).toMatchObject([
    { tripId: 'caught', stopName: 'Stop 1 Main St', walkMeters: 130, spareSec: 260 },
  ])
})

test('GET /alerts lists every alert', async () => {
  expect((await stack.get('/alerts')).alerts).toMatchObject([
    { header: 'Track works', routeIds: ['GAWC'], activeTo: null },
  ])
})

test.each([
  ['/departures', 400],
  ['/departures?stopId=nowhere', 404],
  ['/trips/nothing', 404],
  ['/trips/t1?date=2027-02-30', 400],
  ['/trips/t1?date=2027-03-06', 404],
  ['/trips/t1/onward?call=3', 404],
  ['/trips/t1/onward?call=-1', 400],
])('GET %s is refused with %i', async (url, status) => {
  const reply = await stack.app.inject({ url })

  expect([reply.statusCode, typeof reply.json().error.message]).toEqual([status, 'string'])
})
