import { MINUTE_MS } from '@halfpast/contract/time'
import { afterAll, beforeEach, expect, test } from 'vitest'

import { emptyFeeds } from '../../dev/simulator/feeds'
import { placeOf } from '../planner/planOn'
import { gtfsZipOf } from '../support/network'
import { feedsOf } from '../support/realtime'
import { startStack } from '../support/stack'
import { COMMUTE } from './commute'
import { ridesText, startCommuter } from './commuter'

const stack = await startStack({
  zip: await gtfsZipOf(`${COMMUTE}
    route 500
      K     L     M
      08:00 08:20 08:50
      09:00 09:20 09:50 block=through
    route 500X
      K     M
      08:10 08:30
    route 600
      M     N
      08:31 08:41
      08:35 08:45
      09:50 10:00 block=through
    stop Q near=P north=390
    route 700
      P     Z
      08:10 08:50 every=60 until=10:10
    route 700X
      Q     Z
      08:15 08:35 every=60 until=10:15`),
})
afterAll(stack.close)
beforeEach(() => stack.setFeeds(emptyFeeds))

const saved = async (from, to, at = '07:45', priority) => {
  const phone = await startCommuter(stack)
  await phone.waitUntil(at)
  const ends = [from, to].map((text) => placeOf(stack.context.timetable.current(), text))
  const route = await phone.save(...ends, undefined, priority)
  const look = async (moment, isReturn) => {
    await phone.waitUntil(moment)
    return phone.look(route, isReturn)
  }
  return { leadAt: async (...given) => ridesText((await look(...given)).lead), look, phone }
}

test('offline, a card takes any route between its stops, either way, and allows for the walk', async () => {
  const { leadAt, look, phone } = await saved('A 390s', 'B')
  phone.isOffline = true
  await phone.restart()

  expect(await leadAt('08:00')).toBe('H22 08:05')
  expect(await leadAt('08:01')).toBe('H20 08:20')
  expect((await look('08:01')).later.map(ridesText)).toEqual(['H22 08:50', 'H20 09:20'])
  expect(await leadAt('17:00', true)).toBe('H20 17:34')
  expect(await leadAt('2027-03-06 06:00')).toBe('H20 07:20')
})

test('offline, an express overtakes, a change keeps its margin, and a through bus needs none', async () => {
  const { look, phone } = await saved('K', 'N')
  phone.isOffline = true

  const { lead: express } = await look('2027-03-03 07:00')
  expect(ridesText(express)).toBe('500X 08:10 > 600 08:35')
  expect(express).toMatchObject({ durationMin: 35, legs: [{ stopsBetween: [] }, {}], transfers: 1 })

  const { lead: through } = await look('2027-03-03 08:11')
  expect(ridesText(through)).toBe('500 09:00 > 600 09:50')
  expect(through).toMatchObject({
    legs: [{ stopsBetween: [{ name: 'L' }], toCall: 2 }, { stayAboard: true }],
    transfers: 0,
  })
})

test('a way that an evening search finds is kept beside the chosen one', async () => {
  const { leadAt, phone } = await saved('A', 'B')
  expect(await leadAt('20:30')).toBe('N1 20:40')
  phone.isOffline = true

  expect(await leadAt('2027-03-03 08:00')).toBe('H22 08:05')
  expect(await leadAt('2027-03-03 21:00')).toBe('N1 21:40')
})

test.each([
  ['fastest', '700X 09:15'],
  ['less_walking', '700 09:10'],
])('a route saved for %s leads with the %s, offline too', async (priority, lead) => {
  const { leadAt, phone } = await saved('P', 'Z', '07:45', priority)

  expect(await leadAt('09:00')).toBe(lead)
  phone.isOffline = true
  await phone.restart()
  expect(await leadAt('2027-03-03 09:00')).toBe(lead)
})

test('a cancellation seen online still holds after a restart with no connection', async () => {
  const { leadAt, phone } = await saved('A', 'B', '07:30')
  expect(await leadAt('07:30')).toBe('H22 08:05')
  const updates = [{ cancelled: true, tripId: 'H22-0805' }]
  await stack.setFeeds(feedsOf({ at: stack.clock.now() + MINUTE_MS, updates }))
  expect(await leadAt('07:31')).toBe('H20 08:20')

  phone.isOffline = true
  await phone.restart()
  expect(await leadAt('07:58')).toBe('H20 08:20')
})

test('a card watched for half an hour searches when its bus goes, and else every nine minutes', async () => {
  const { look, phone } = await saved('A', 'B')
  const searchedAt = []
  for (let minute = 0; minute < 30; minute++) {
    phone.requests = []
    await look(Date.now() + MINUTE_MS)
    if (phone.requests.includes('/plan')) searchedAt.push(minute)
  }

  expect(searchedAt).toEqual([0, 9, 18, 20, 29])
})

test('a route that is walked all the way always leaves now', async () => {
  const { look, phone } = await saved('A', 'A 650n')
  phone.isOffline = true
  const { lead } = await look('2027-03-04 12:00')

  expect([lead.departAt, lead.arriveAt].map(Date.parse)).toEqual([Date.now(), Date.now() + 500_000])
})
