import { HOP } from '@halfpast/server/live/learn/layout'
import { evidenceAt } from '@halfpast/server/live/learn/weights'
import { accuracyOf } from '@halfpast/server/live/score/accuracy'
import { expect, test } from 'vitest'

import { printedBoard, timeOf, tripNow } from '../live/printed'
import { timetableOf } from '../support/network'
import { liveOf, pointOnTrip } from '../support/realtime'

const timetable = timetableOf(`
  route GAWC train
        A      B      C      D      E
    t1  08:00  08:03  08:06  08:09  08:12
        07:51  07:54  07:57  08:00  08:30  every=1 until=07:55`)

/** Sightings such as "08:03 1.5 20": a time, the stops run, and perhaps a speed. A time alone drops the train. */
const follow = async (sightings: string) => {
  let after = null
  for (const [at, calls, speed] of sightings.split(', ').map((text) => text.split(' '))) {
    const point = calls && { tripId: 't1', ...pointOnTrip(timetable, 't1', Number(calls)) }
    const other = { tripId: 'GAWC-0751', lat: -30, lon: 130 }
    const positions = [point ? { ...point, speed: speed && Number(speed) } : other]
    after = await liveOf(timetable, { at, positions }, { after })
  }
  return after
}

const arrivalsOf = (live) =>
  tripNow(live, 't1')
    .stops.map(({ arrivedAt }) => (arrivedAt ? timeOf(arrivedAt) : '-'))
    .join(' ')

const hasLearntBToC = ({ experience }) =>
  evidenceAt(experience.lessons.get('train hop B C').lesson, HOP.whole) > 0

const widthAt = (live, call) => {
  const { from, to } = tripNow(live, 't1').stops[call].likely
  return Date.parse(to) - Date.parse(from)
}

const PAST_B = '08:02 0.74, 08:03 1.14, 08:04 1.4'

test('an arrival is timed between the positions on either side, and then learnt from', async () => {
  const live = await follow(`${PAST_B}, 08:05 1.84, 08:06 2.24, 08:07 2.5`)

  expect(arrivalsOf(live)).toBe('- 08:02:30 08:05:15 - -')
  expect(hasLearntBToC(live)).toBe(true)
})

test('a train that reports its speed has not arrived while it is still pulling in', async () => {
  const pullingIn = '08:02:30 0.88 15, 08:02:45 0.96 10'

  expect(arrivalsOf(await follow(pullingIn))).toBe('- - - - -')
  expect(arrivalsOf(await follow(`${pullingIn}, 08:03 0.99 0`))).toBe('- 08:03 - - -')
})

test.each([
  ['at the stop', '08:02:15 1 0, 08:03 1 0, 08:03:30 1.02 3'],
  ['75 m past its point', '08:02:15 1.03 0, 08:03 1.03 0, 08:03:30 1.05 3'],
  ['there after rolling by', '08:02:15 1.015 5, 08:03 1.03 0, 08:03:30 1.05 3'],
])('a train that stands %s leaves when it moves off', async (_, stands) => {
  const { watches } = await follow(`08:02 0.9 15, ${stands}`)
  const { leftSec } = [...watches.values()].find(({ fix }) => fix).passages[1]

  expect(timeOf(leftSec)).toBe('08:03:02')
})

test('the last hop is learnt from a train that leaves the feed as it pulls in', async () => {
  const { experience } = await follow('08:10 3.4 20, 08:11 3.8 20, 08:11:30 3.98 5, 08:12')

  expect(evidenceAt(experience.lessons.get('train hop D E').lesson, HOP.rest)).toBeGreaterThan(0)
})

test('stops passed unseen have no arrival', async () => {
  expect(arrivalsOf(await follow('08:04 1.4, 08:09 3'))).toBe('- - - 08:09 -')
})

test.each([
  ['a stale point that then catches up', '08:05 1.4, 08:06 1.4, 08:07 1.4, 08:08 2.9, 08:09 3'],
  ['a gap', '08:07 2.4, 08:08 2.8'],
  ['a jump that the next point takes back', '08:05 2.2, 08:06 1.8, 08:07 2.3, 08:08 2.6'],
])('%s teaches nothing', async (_, sightings) => {
  expect(hasLearntBToC(await follow(`${PAST_B}, ${sightings}`))).toBe(false)
})

test.each([
  ['along the line', '08:01 0.3, 08:03 0.3, 08:05 0.3, 08:08 0.3, 08:09:30 0.3'],
  ['at the origin', '08:01 0, 08:03 0, 08:05 0, 08:08 0, 08:09:30 0'],
])('a receiver that was stuck %s is believed as soon as it catches up', async (_, stuck) => {
  expect(tripNow(await follow(`${stuck}, 08:10:30 3.5`), 't1').stops[4].delaySec).toBe(0)
})

test('a whole fleet that repeats its points under new stamps is not held', async () => {
  const positions = timetable.trips.ids.map((tripId) => ({
    tripId,
    ...pointOnTrip(timetable, tripId, 1.5),
  }))
  let after = null
  for (const at of ['08:04:30', '08:05:30', '08:06:30', '08:07:30', '08:08:30'])
    after = await liveOf(timetable, { at, positions }, { after })

  expect(printedBoard(after, 'D')).toContain('t1 08:10 on_time')
})

test('the likely range widens for a standing train, and for an old position', async () => {
  const moving = await follow('08:04:30 1.5')
  const standing = await follow('08:04:30 1.5, 08:05:30 1.5, 08:06:30 1.5')
  const old = await follow('08:04:30 1.5, 08:07')

  expect(widthAt(standing, 3)).toBeGreaterThan(1.2 * widthAt(moving, 3))
  expect(widthAt(old, 3)).toBeGreaterThan(1.2 * widthAt(moving, 3))
})

test.each([
  ['its position', { positions: [{ tripId: 't1', ...pointOnTrip(timetable, 't1', 1.5) }] }],
  ['the agency', { updates: [{ tripId: 't1', stops: 'C 08:04, D 08:07, E 08:10' }] }],
])('a train that %s has arriving early still leaves on time', async (_, feeds) => {
  const live = await liveOf(timetable, { at: '08:02:30', ...feeds })
  const { stops } = tripNow(live, 't1')

  expect(stops.slice(2).map(({ expectedArrivalAt }) => timeOf(expectedArrivalAt))).toEqual([
    '08:04',
    '08:09',
    '08:12',
  ])
  expect(printedBoard(live, 'C')).toEqual(['t1 08:06 on_time'])
})

test('an early departure that the agency itself gives is believed', async () => {
  const live = await liveOf(timetable, {
    at: '08:02',
    updates: [{ tripId: 't1', stops: 'C 08:04/08:04:30' }],
  })

  expect(printedBoard(live, 'C')).toEqual(['t1 08:04:30 early 1'])
})

test('a train far ahead of its time is believed once it has kept going along the line', async () => {
  const setsOut = '07:40:36 0.2, 07:41:12 0.4, 07:41:48 0.6, 07:43 1'

  expect(printedBoard(await follow(setsOut), 'D')).toContain('t1 08:09 scheduled')
  expect(printedBoard(await follow(`${setsOut}, 07:44:30 1.5, 07:46 2`), 'D')[0]).toMatch(
    /^t1 07:49.* early/,
  )
})

test('the timetable is scored on its own times, not on those that an early train works to', async () => {
  const { experience } = await follow(
    '07:40:36 0.2, 07:41:12 0.4, 07:41:48 0.6, 07:43 1, 07:44:30 1.5, 07:46 2, 07:47:30 2.5',
  )
  const { timetable } = accuracyOf(experience.tallies, experience.date).modes[0].horizons[0]

  expect(timetable.accurate).toBe(0)
  expect(timetable.meanErrorSec).toBeCloseTo(20 * 60, -2)
})
