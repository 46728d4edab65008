import { planReplySchema } from '@halfpast/contract/plan'
import { afterAll, beforeAll, expect, test } from 'vitest'

import { gtfsZipOf, timetableOf } from '../support/network'
import { feedsOf } from '../support/realtime'
import { type Stack, startStack } from '../support/stack'
import { lineOf, placeOf } from './planOn'

const network = `
  service term days=tue add=2027-02-01,2027-04-09 from=2027-02-01 to=2027-04-09
  route GAW train service=term
       A     B
    t1 08:10 08:30
  route 222 service=term
       A     B
    b1 08:15 08:50`
const [origin, destination] = ['A', 'B'].map((id) => placeOf(timetableOf(network), id))

let stack: Stack
beforeAll(async () => {
  stack = await startStack({ zip: await gtfsZipOf(network) })
})
afterAll(() => stack.close())

const post = (fields = {}) =>
  stack.app.inject({ method: 'POST', url: '/plan', body: { origin, destination, ...fields } })
const linesFor = async (fields = {}) =>
  planReplySchema.parse((await post(fields)).json()).itineraries.map(lineOf)

test('two places are enough: the journey starts now, by any mode, fastest first', async () => {
  expect(await linesFor({ origin: { lat: origin.lat, lon: origin.lon } })).toEqual([
    'A 08:10 GAW B 08:30',
    'A 08:15 222 B 08:50',
  ])
  expect((await post()).headers).toMatchObject({
    'cache-control': 'no-store',
    'content-type': 'application/json; charset=utf-8',
  })
})

test('a time may be in any zone', async () => {
  expect(await linesFor({ departAt: '2027-03-01T21:42:00.000Z' })).toEqual(['A 08:15 222 B 08:50'])
  expect(await linesFor({ arriveBy: '2027-03-02T06:00:00+08:00' })).toEqual(['A 08:10 GAW B 08:30'])
})

test.each([
  [{ destination: { lat: -37.81, lon: 144.96 } }, 'outside_region', 'Outside the supported area.'],
  [{ origin: { lat: -34.39, lon: 138.6 } }, 'outside_region', 'Outside the supported area.'],
  [{ destination: origin }, 'same_place', 'The start and the destination are the same place.'],
  [
    { departAt: '2027-04-10T08:00:00+09:30' },
    'beyond_timetable',
    'The timetable ends on 9 April 2027.',
  ],
  [
    { arriveBy: '2027-01-31T08:00:00+10:30' },
    'beyond_timetable',
    'The timetable starts on 1 February 2027.',
  ],
])('%j is refused as %s', async (fields, code, message) => {
  const reply = await post(fields)
  expect([reply.statusCode, reply.json()]).toEqual([422, { error: { code, message } }])
})

test.each([
  { departAt: '2027-03-02T08:00:00Z', arriveBy: '2027-03-02T09:00:00Z' },
  { departAt: 'tomorrow' },
  { priority: 'cheapest' },
  { origin: { lat: '-35', lon: 138.5 } },
  { destination: null },
])('%j is not a request', async (fields) => {
  const reply = await post(fields)
  expect([reply.statusCode, reply.json().error.code]).toEqual([400, 'invalid_request'])
})

test('every thread plans on the newest live data', async () => {
  const several = () => Promise.all([1, 2, 3, 4].map(() => linesFor()))
  await several()
  await stack.setFeeds(feedsOf({ at: '08:00:01', updates: [{ tripId: 't1', cancelled: true }] }))
  expect(await several()).toEqual(Array.from({ length: 4 }, () => ['A 08:15 222 B 08:50']))
})

test('the rides of a plan are followed in one request, and an unknown one harms nothing', async () => {
  const ride = { tripId: 'b1', serviceDate: '2027-03-02', fromCall: 0, toCall: 1 }
  const follow = (rides) =>
    stack.app.inject({ method: 'POST', url: '/plan/times', body: { rides } })
  const unknown = [{ tripId: 'gone' }, { toCall: 9 }, { toCall: 0 }, { serviceDate: '2027-03-03' }]
  const reply = await follow([ride, ...unknown.map((change) => ({ ...ride, ...change }))])
  expect(Object.values(reply.json().rides)).toMatchObject([
    { startAt: '2027-03-02T08:15:00+10:30', disruption: null, hasLeft: false },
    ...unknown.map(() => null),
  ])
  expect((await follow(Array(201).fill(ride))).statusCode).toBe(400)
})
