import { forPlanning, knownRuns } from '@halfpast/server/live/read'
import { expect, test } from 'vitest'

import { timetableOf } from '../support/network'
import { pointOnTrip } from '../support/realtime'
import { printedBoard, timeOf, tripNow } from './printed'
import { watch } from './watch'

const NETWORK = `
  route GAWC train
           A      B      C      D
    t1     08:00  08:10  08:20  08:30
  route 100
           X      Y
    allday 06:00  23:00`
const timetable = timetableOf(NETWORK)

/** Working feeds, which say this of t1. */
const feedAt = (at: string, update?: object, calls?: number) => ({
  at,
  updates: [{ tripId: 'allday', stops: 'Y +0' }, ...(update ? [{ tripId: 't1', ...update }] : [])],
  positions: [
    { tripId: 'allday', lat: -30, lon: 130 },
    ...(calls ? [{ tripId: 't1', ...pointOnTrip(timetable, 't1', calls) }] : []),
  ],
})

const arrivals = (live, tripId = 't1') =>
  tripNow(live, tripId).stops.map(({ arrivedAt }) => arrivedAt && timeOf(arrivedAt))

const NEARLY_IN = feedAt('08:42', { stops: 'D 08:43' })
const THIRTEEN_LATE = {
  passed: true,
  status: 'late',
  arrivedAt: expect.stringMatching(/08:4(2:[45]|3:0)/),
  expectedArrivalAt: expect.stringMatching(/08:4(2:[45]|3:0)/),
}

test.each([
  ['its position', [feedAt('08:42:30', undefined, 2.85), feedAt('08:43', undefined, 3)]],
  ['leaving a working feed when due', [NEARLY_IN, feedAt('08:43:30')]],
  ["the agency's word", [feedAt('08:43:30', { stops: 'D 08:43' })]],
])('a train keeps the arrival shown by %s', async (_, steps) => {
  const after = watch(timetable)
  await after(...steps)

  for (const at of ['08:49', '11:00'])
    expect(tripNow(await after(feedAt(at)), 't1').stops[3]).toMatchObject(THIRTEEN_LATE)
})

test("the night's last train arrives though the feed is empty after it", async () => {
  const alone = timetableOf(NETWORK.split('route 100')[0]!)
  const live = await watch(alone)(
    { at: '08:42', updates: [{ tripId: 't1', stops: 'D 08:43' }] },
    ...['08:43', '08:44', '08:50'].map((at) => ({ at })),
  )

  expect(tripNow(live, 't1').stops[3]).toMatchObject(THIRTEEN_LATE)
})

test('a vehicle that reports its run again from the terminus does not arrive twice', async () => {
  const live = await watch(timetable)(NEARLY_IN, feedAt('08:44'), feedAt('08:55', undefined, 3))

  expect(tripNow(live, 't1').stops[3]).toMatchObject(THIRTEEN_LATE)
})

test('a stop that the agency drops when it is due was reached, and one dropped unseen only was due', async () => {
  const live = await watch(timetable)(
    feedAt('08:22', { stops: 'C 08:23, D 08:33' }),
    feedAt('08:24', { stops: 'D 08:33' }),
    feedAt('08:25', { stops: 'D 08:33' }),
  )

  expect(arrivals(live)).toEqual([undefined, undefined, '08:23', undefined])
})

test('a late run that a working feed loses stays listed, and one on time goes by the timetable', async () => {
  const lost = async (stops: string, at: string) =>
    printedBoard(await watch(timetable)(feedAt('08:08', { stops }), feedAt(at)), 'B')

  expect(await lost('B 08:17', '08:15')).toEqual(['t1 08:10 scheduled, last seen late 7'])
  expect(await lost('B 08:12', '08:10')).toEqual(['t1 08:10 scheduled'])
  expect(await lost('B 08:12', '08:11')).toEqual([])
})

test('a run that ended early does not come back to its last boards', async () => {
  const live = await watch(timetable)(
    feedAt('08:17', { stops: 'C 08:12, D 08:18' }),
    feedAt('08:19'),
  )

  expect(printedBoard(live, 'C')).toEqual([])
})

test.each([
  ['before it was due to start is lifted', [feedAt('07:55')], false],
  ['after that stays', [feedAt('08:05')], true],
  ["stays after the run's end", [feedAt('08:05'), feedAt('08:36'), feedAt('10:00')], true],
  ['is lifted by a sighting', [feedAt('08:05'), feedAt('08:06', undefined, 0.6)], false],
])('a cancellation that leaves the feed %s', async (_, steps, cancelled) => {
  const live = await watch(timetable)(feedAt('07:50', { cancelled: true }), ...steps)

  expect(tripNow(live, 't1').cancelled).toBe(cancelled)
  expect(arrivals(live)[3]).toBeUndefined()
})

test('a skip outlasts the stop and the run, unless the agency takes it back', async () => {
  const skips = async (...steps: ReturnType<typeof feedAt>[]) => {
    const live = await watch(timetable)(feedAt('08:05', { stops: 'B skip, C 08:20' }), ...steps)
    return tripNow(live, 't1').stops[1]!.skipped
  }

  expect(await skips(feedAt('08:12', { stops: 'C 08:20' }))).toBe(true)
  expect(await skips(NEARLY_IN, feedAt('08:50'), feedAt('09:50'))).toBe(true)
  expect(await skips(feedAt('08:06', { stops: 'B 08:10, C 08:20' }))).toBe(false)
})

test('a new timetable keeps how a run ended, under its new id', async () => {
  const next = timetableOf(`route 1\n P Q\n 08:00 08:10\n${NETWORK.replace('t1', 'renamed')}`)
  const swapped = (first: ReturnType<typeof feedAt>) =>
    watch(timetable)(first, feedAt('08:44'), { ...feedAt('08:50'), timetable: next })

  expect(tripNow(await swapped(NEARLY_IN), 'renamed').stops[3]).toMatchObject(THIRTEEN_LATE)
  expect(tripNow(await swapped(feedAt('08:20', { cancelled: true })), 'renamed').cancelled).toBe(
    true,
  )
})

test('plans know of a dropped cancellation but not of finished runs, which are forgotten in 3 hours', async () => {
  const planned = (live) => [...knownRuns(forPlanning(live.snapshot)).values()]
  const cancelled = await watch(timetable)(feedAt('07:50', { cancelled: true }), feedAt('08:05'))
  expect(planned(cancelled).filter((times) => times.cancelled)).toHaveLength(1)

  const after = watch(timetable)
  const finished = await after(NEARLY_IN, feedAt('08:44'))
  expect([knownRuns(finished.snapshot).size, planned(finished).length]).toEqual([2, 1])
  expect(knownRuns((await after(feedAt('11:44'))).snapshot).size).toBe(1)
})
