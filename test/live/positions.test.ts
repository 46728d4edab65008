import { vehiclesOf } from '@halfpast/server/boards/vehicles'
import type { LiveState } from '@halfpast/server/live/advance'
import { expect, test } from 'vitest'

import { timetableOf } from '../support/network'
import { liveOf, pointOnTrip } from '../support/realtime'
import { printedBoard, printedTrip, timeOf, tripNow } from './printed'

// Stops are 2.5 km apart, west to east.
const LINE = timetableOf(`
  route GAWC train
        A      B      C      D      E
    t1  08:00  08:03  08:06  08:09  08:12`)

const LOOP = timetableOf(`
  stop S
  stop M near=S east=2000
  stop N near=S east=1000 north=1500
  route 98C
        S      M      N      S
    t1  10:00  10:10  10:20  10:30`)

type Sighting = [
  at: string,
  calls: number,
  extra?: { speed?: number; bearing?: number; lat?: number; stops?: string },
]

/** The live state after each sighting of trip t1. */
const follow = async (sightings: Sighting[], timetable = LINE) => {
  const states: LiveState[] = []
  for (const [at, calls, { stops, ...extra } = {}] of sightings) {
    const positions = [{ tripId: 't1', ...pointOnTrip(timetable, 't1', calls), ...extra }]
    const updates = stops ? [{ tripId: 't1', stops }] : []
    states.push(await liveOf(timetable, { at, positions, updates }, { after: states.at(-1) }))
  }
  return states
}

const lastOf = async (...given: Parameters<typeof follow>) => (await follow(...given)).at(-1)!
const progressOf = (live: LiveState) => tripNow(live, 't1').progress

test('a position alone gives every stop a time, and says where the train is', async () => {
  const live = await lastOf([['08:08:30', 1.5]])

  expect(printedTrip(live, 't1')).toBe('(A 08:00) (B 08:03) C 08:10 D 08:13 E 08:16')
  expect(tripNow(live, 't1')).toMatchObject({
    estimate: { source: 'position' },
    progress: { nextCall: 2, atStop: false, fraction: 0.5, metersToNext: 1250 },
  })
})

test('a prediction stands while the position bears it out', async () => {
  const live = await lastOf([['08:08:30', 1.5, { stops: 'C 08:09:50, D 08:13:30' }]])

  expect(printedTrip(live, 't1')).toContain('C 08:09:50 D 08:13:30 E 08:16:30')
})

test.each([
  ['late', '08:04:30', 'C 08:11, D 08:14', 'on_time'],
  ['early', '08:09:30', 'C 08:06, D 08:09', 'late'],
])('a position overrules a prediction that is too %s', async (_, at, stops, status) => {
  const live = await lastOf([[at, 1.5, { stops }]])

  expect(printedBoard(live, 'D')[0]).toContain(status)
})

test('a standing train gets later as it waits, and stays on the board', async () => {
  const states = await follow([
    ['08:03', 1],
    ['08:04', 1],
    ['08:05', 1],
    ['08:06', 1],
  ])

  expect(states.flatMap((live) => printedBoard(live, 'D'))).toEqual([
    't1 08:09 on_time',
    't1 08:10 on_time',
    't1 08:11 on_time',
    't1 08:12 late 3',
  ])
  expect(states.map((live) => progressOf(live)?.held)).toEqual([false, false, true, true])
  expect(printedBoard(states[3]!, 'B')).toEqual(['t1 08:06 late 3'])
})

test('a frozen feed is not a held train', async () => {
  const frozen = { at: '08:03', positions: [{ tripId: 't1', ...pointOnTrip(LINE, 't1', 1) }] }
  const after = await liveOf(LINE, frozen)

  expect(printedTrip(await liveOf(LINE, frozen, { after, now: '08:04:50' }), 't1')).toBe(
    '(A 08:00) B 08:03 C 08:06 D 08:09 E 08:12',
  )
  expect(printedTrip(await liveOf(LINE, frozen, { after, now: '08:06:30' }), 't1')).toBe(
    '(A 08:00) (B 08:03) (C 08:06) D 08:09 E 08:12',
  )
})

test('nor is a receiver that repeats one point at speed', async () => {
  const live = await lastOf([
    ['08:04:30', 1.5, { speed: 20 }],
    ['08:05:30', 1.5, { speed: 20 }],
    ['08:07:30', 1.5, { speed: 20 }],
  ])

  expect(printedBoard(live, 'D')).toEqual(['t1 08:09 on_time'])
})

test.each<[string, Sighting]>([
  ['ahead', ['08:04:45', 3.5]],
  ['back', ['08:04:45', 0.5]],
  ['off the line', ['08:04:45', 1.6, { lat: -34.9 }]],
])('a GPS jump %s changes nothing', async (_, jump) => {
  const [before, during, after] = await follow([['08:04:30', 1.5], jump, ['08:05', 1.7]])

  expect(printedTrip(during!, 't1')).toBe(printedTrip(before!, 't1'))
  expect(progressOf(after!)).toMatchObject({ nextCall: 2, fraction: 0.7 })
})

test('a wrong first position is given up once the next few contradict it', async () => {
  const live = await lastOf([
    ['08:04', 3.5],
    ['08:04:15', 1.4],
    ['08:04:30', 1.5],
    ['08:04:45', 1.6],
    ['08:05', 1.7],
  ])

  expect(progressOf(live)).toMatchObject({ nextCall: 2, fraction: 0.7 })
})

test('a position a little behind the last does not move the train back', async () => {
  expect(
    progressOf(
      await lastOf([
        ['08:04:30', 1.5],
        ['08:04:45', 1.48],
      ]),
    )?.fraction,
  ).toBe(0.5)
})

test('a train waiting anywhere along its first platform leaves on time, or as soon as it can', async () => {
  const [early, overdue] = await follow([
    ['07:50', 0.08],
    ['08:03', 0.08],
  ])

  expect(printedTrip(early!, 't1')).toBe('A 08:00 B 08:03 C 08:06 D 08:09 E 08:12')
  expect(printedTrip(overdue!, 't1')).toBe('A 08:03 B 08:06 C 08:09 D 08:12 E 08:15')
})

test.each<[string, Sighting]>([
  ['before it is due out', ['07:55', 1.5]],
  ['the wrong way', ['08:01', 0.5, { speed: 20, bearing: 270 }]],
])('a train heading for its origin %s has passed nothing', async (_, sighting) => {
  const live = await lastOf([sighting])

  expect(printedBoard(live, 'B')).toEqual(['t1 08:03 scheduled'])
  expect(vehiclesOf(live).vehicles).toMatchObject([{ tripId: 't1', status: 'scheduled' }])
})

test("a loop's start is not taken for its end, nor its end for its start", async () => {
  expect(progressOf(await lastOf([['10:02', 0]], LOOP))).toMatchObject({ nextCall: 0 })
  expect(progressOf(await lastOf([['10:29', 0]], LOOP))).toMatchObject({ nextCall: 3 })
})

test('a bus that starts a loop very late is still at its start', async () => {
  const live = await lastOf([['10:22', 0, { stops: 'S 10:23, M 10:33' }]], LOOP)

  expect(printedBoard(live, 'S')).toEqual(['t1 10:23 late 23'])
})

test('noise around a minute does not flicker', async () => {
  const states = await follow([
    ['08:06:45', 1.2, { stops: 'C 08:09:03' }],
    ['08:07', 1.3, { stops: 'C 08:08:57' }],
    ['08:07:15', 1.4, { stops: 'C 08:09:02' }],
    ['08:07:30', 1.5, { stops: 'C 08:08:56' }],
  ])

  expect(states.map((live) => printedBoard(live, 'D')[0]?.replace(/:\d\d /, ' '))).toEqual(
    Array(4).fill('t1 08:12 late 3'),
  )
})

test('the likely range holds the estimate, and widens with the wait', async () => {
  const { stops } = tripNow(await lastOf([['08:04:30', 1.5]]), 't1')
  const widths = stops.slice(2).map(({ likely, expectedArrivalAt }) => {
    expect([likely!.from, expectedArrivalAt!, likely!.to].map(timeOf).toSorted()[1]).toBe(
      timeOf(expectedArrivalAt!),
    )
    return Date.parse(likely!.to) - Date.parse(likely!.from)
  })

  expect(stops[1]?.likely).toBeNull()
  expect(widths[0]).toBeLessThan(widths[2]!)
})

test('a vehicle that drops out fades where it was, unless its run is over', async () => {
  const vehiclesAfter = async (sighting: Sighting, at: string) =>
    vehiclesOf(await liveOf(LINE, { at }, { after: await lastOf([sighting]) })).vehicles

  expect(await vehiclesAfter(['08:04:30', 1.5], '08:04:45')).toHaveLength(1)
  expect(await vehiclesAfter(['08:11:45', 3.98], '08:12')).toHaveLength(0)
})
