import { describe, expect, test } from 'vitest'

import { timetableOf } from '../support/network'
import { liveOf } from '../support/realtime'
import { boardNow, printedBoard, printedTrip } from './printed'

const J1 = timetableOf(`
  route J1
        A      B      C      D      E
    t1  09:00  09:05  09:10  09:15  09:20`)

const predicted = (at: string, stops: string) =>
  liveOf(J1, { at, updates: [{ tripId: 't1', stops }] })

test('a late bus stays on the board, behind one that overtakes it', async () => {
  const timetable = timetableOf(`
    route 174
          A      B
      t1  12:12  12:30
      t2  12:17  12:35`)
  const live = await liveOf(timetable, {
    at: '12:14',
    updates: [
      { tripId: 't1', stops: 'A 12:20' },
      { tripId: 't2', stops: 'A 12:17' },
    ],
  })

  expect(printedBoard(live, 'A')).toEqual(['t2 12:17 on_time', 't1 12:20 late 8'])
})

test('an absent delay is not a delay of 0', async () => {
  const timetable = timetableOf(`
    route 174
          A      B
      t1  08:00  08:30
      t2  08:10  08:40
      t3  08:20  08:50`)
  const live = await liveOf(timetable, {
    at: '07:55',
    updates: [
      { tripId: 't1', stops: 'A 08:02:59' },
      { tripId: 't2', stops: 'A 08:12' },
    ],
  })

  expect(boardNow(live, 'A').departures).toMatchObject([
    { delaySec: 179, status: 'late', realtime: true },
    { delaySec: 120, status: 'on_time', realtime: true },
    { expectedAt: null, status: 'scheduled', realtime: false },
  ])
})

test('a delay with no time is used, even one of 0', async () => {
  expect(printedBoard(await predicted('08:58', 'A +300'), 'A')).toEqual(['t1 09:05 late 5'])
  expect(printedBoard(await predicted('08:58', 'A +0'), 'A')).toEqual(['t1 09:00 on_time'])
})

test('a skipped stop keeps the bus on its board, as not stopping', async () => {
  const live = await predicted('08:58', 'A 09:07, B skip, C 09:17')

  expect(['A', 'B', 'C'].flatMap((stop) => printedBoard(live, stop))).toEqual([
    't1 09:07 late 7',
    't1 09:05 not stopping',
    't1 09:17 late 7',
  ])
  expect(boardNow(live, 'B').departures[0]?.status).toBe('cancelled')
})

test('a cancelled train stays on every board but that of its last stop', async () => {
  const timetable = timetableOf(`
    route BEL train
          BELAIR  MITCHAM  6665
      t1  08:00   08:22    08:38`)
  const live = await liveOf(timetable, {
    at: '07:55',
    updates: [{ tripId: 't1', cancelled: true }],
  })

  expect(['BELAIR', 'MITCHAM', '6665'].map((stop) => printedBoard(live, stop))).toEqual([
    ['t1 08:00 cancelled'],
    ['t1 08:22 cancelled'],
    [],
  ])
})

test('stops beyond the last prediction carry its delay', async () => {
  expect(printedTrip(await predicted('09:04', 'B 09:06, C 09:14'), 't1')).toBe(
    '(A 09:01) B 09:06 C 09:14 D 09:19 E 09:24',
  )
})

test('coming stops that an update leaves out stay as scheduled', async () => {
  const live = await predicted('08:58', 'C 09:20')

  expect(printedTrip(live, 't1')).toBe('A - B - C 09:20 D 09:25 E 09:30')
  expect(printedBoard(live, 'B')).toEqual(['t1 09:05 scheduled'])
})

test.each([
  ['too late', 'B 09:06, C 09:19, D 09:16', 'B 09:06 C 09:11 D 09:16 E 09:21'],
  ['too early', 'B 09:06, C 09:05:55, D 09:17', 'B 09:06 C 09:11 D 09:17 E 09:22'],
  ['the last', 'B 09:06, C 09:05:55', 'B 09:06 C 09:11 D 09:16 E 09:21'],
  ['the first', 'B 09:14, C 09:11, D 09:16', 'B 09:06 C 09:11 D 09:16 E 09:21'],
  ['just too soon after', 'B 09:06, C 09:06:20, D 09:16', 'B 09:06 C 09:11 D 09:16 E 09:21'],
])(
  'a time that contradicts its neighbours is dropped, and leaves them be: %s',
  async (_, stops, trip) => {
    expect(printedTrip(await predicted('09:04', stops), 't1')).toBe(`(A 09:01) ${trip}`)
  },
)

test('where the delay steps down by more than a bus could gain, the nearer times stand', async () => {
  const live = await predicted('09:13', 'B 09:14, C 09:19, D 09:15, E 09:20')

  expect(printedTrip(live, 't1')).toBe('(A 09:09) B 09:14 C 09:19 D 09:24 E 09:29')
})

test('no run leaves its origin early', async () => {
  expect(printedTrip(await predicted('08:50', 'A 08:57, B 09:02, C 09:11'), 't1')).toBe(
    'A 09:00 B 09:05 C 09:11 D 09:16 E 09:21',
  )
})

test('a bus under way may be early, and then leaves the board early', async () => {
  expect(printedBoard(await predicted('09:12', 'D 09:13'), 'D')).toEqual(['t1 09:13 early 2'])
  expect(printedBoard(await predicted('09:14', 'E 09:18'), 'D')).toEqual([])
})

test('a prediction over 30 minutes early is ignored', async () => {
  expect(printedBoard(await predicted('08:20', 'A 08:29:59, B 08:34:59'), 'B')).toEqual([
    't1 09:05 scheduled',
  ])
})

test('unknown trips, stops and dates harm nothing', async () => {
  const live = await liveOf(J1, {
    at: '08:58',
    updates: [
      { tripId: 'added', stops: 'A 09:30' },
      { tripId: 't1', stops: 'Z 08:59, A 09:03, Y 09:30' },
      { tripId: 't1', date: '2027-13-45', cancelled: true },
    ],
  })

  expect(printedBoard(live, 'B')).toEqual(['t1 09:08 late 3'])
})

test("an update for tomorrow's run leaves today's alone", async () => {
  const live = await liveOf(J1, {
    at: '08:58',
    updates: [{ tripId: 't1', date: '2027-03-03', cancelled: true }],
  })

  expect(printedBoard(live, 'A')).toEqual(['t1 09:00 scheduled'])
})

test("after midnight, an update with no date finds yesterday's run", async () => {
  const timetable = timetableOf(`
    route SEAFRD train
          A      B
      t1  24:20  25:10`)
  const live = await liveOf(timetable, {
    at: '2027-03-06 00:10',
    updates: [{ tripId: 't1', stops: 'A 00:24' }],
  })

  expect(boardNow(live, 'A').departures).toMatchObject([
    { serviceDate: '2027-03-05', delaySec: 240 },
  ])
})

describe('on a loop', () => {
  const timetable = timetableOf(`
    route 98C
          S      M      S      T
      t1  10:00  10:25  10:50  10:55`)
  const boardAt = async (at: string, stops: string) =>
    printedBoard(await liveOf(timetable, { at, updates: [{ tripId: 't1', stops }] }), 'S')

  test('updates match by stop id, in order', async () => {
    expect(await boardAt('09:58', 'S 10:01, M 10:29, S 11:00')).toEqual([
      't1 10:01 on_time',
      't1 11:00 late 10',
    ])
  })

  test('an update that starts at the second visit is not taken for the first', async () => {
    expect(await boardAt('10:45', 'S 10:53, T 10:58')).toEqual(['t1 10:53 late 3'])
  })
})

test('a stop that the update has dropped is off the board in that very second', async () => {
  expect(printedBoard(await predicted('09:01', 'B 09:15'), 'A')).toEqual([])
})

test('a stop that a bus left a little before it was due there is not still to come', async () => {
  const live = await predicted('09:03:30', 'C 09:09:35')

  expect(printedBoard(live, 'B')).toEqual([])
  expect(printedTrip(live, 't1')).toContain('(B 09:03:29) C 09:09:35')
})
