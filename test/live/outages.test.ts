import { stampOf } from '@halfpast/server/live/read'
import { scheduleOf } from '@halfpast/server/schedule/schedule'
import { trainsBetween } from '@halfpast/server/trains/between'
import { describe, expect, test } from 'vitest'

import { timetableOf } from '../support/network'
import { pointOnTrip, secOf } from '../support/realtime'
import { printedBoard, printedTrip, timeOf, tripNow } from './printed'
import { watch } from './watch'

const NETWORK = `
  route GAWC train
           A      B      C      D
    t1     08:00  08:10  08:20  08:30
    t2     08:40  08:50  09:00  09:10
  route 100
           X      Y
    allday 06:00  23:00
  route 1000 regional
           X      Y
    coach  22:00  29:00`
const timetable = timetableOf(NETWORK)

const LATE = { at: '08:08', updates: [{ tripId: 't1', stops: 'B 08:17' }] }
const strangers = (count: number) =>
  Array.from({ length: count }, (_, at) => ({ tripId: `new${at}`, stops: 'B 08:17' }))

const stamp = ({ snapshot }) => {
  const { liveAvailable, dataAt } = stampOf(snapshot)
  return [liveAvailable, dataAt && timeOf(dataAt)]
}

describe.each([
  ['empty', (now: string) => ({ at: now })],
  ['frozen', (now: string) => ({ ...LATE, now })],
  [
    'almost wholly unmatched',
    (now: string) => ({
      at: now,
      updates: [...strangers(19), { tripId: 't1', stops: 'B 08:10' }],
      positions: [{ tripId: 'new0', lat: -34.9, lon: 138.6 }],
    }),
  ],
])('a feed that goes %s', (_, fault) => {
  test("gives the data's own age, and is unavailable after 5 minutes", async () => {
    const after = watch(timetable)

    expect(stamp(await after(LATE, fault('08:12')))).toEqual([true, '08:08'])
    expect(stamp(await after(fault('08:14')))).toEqual([false, '08:08'])
    expect(stamp(await after({ ...LATE, at: '08:15' }))).toEqual([true, '08:15'])
  })

  test('leaves a late train on its board, pair, Trip and schedule until it can have come', async () => {
    const after = watch(timetable)
    expect(printedBoard(await after(LATE, fault('08:12')), 'B')[0]).toBe('t1 08:17 late 7')

    const live = await after(fault('08:14'), fault('08:17'))
    const nowSec = secOf('08:17')
    expect(printedBoard(live, 'B')[0]).toBe('t1 08:10 scheduled, last seen late 7')
    expect(printedTrip(live, 't1')).toBe('(A -) B - C - D -')
    expect(trainsBetween({ ...live, nowSec }, 'B', 'D').trains[0]).toMatchObject({
      tripId: 't1',
      status: 'scheduled',
    })
    expect(
      scheduleOf(timetable, live.snapshot, { stopId: 'B', routeId: 'GAWC' }, nowSec * 1000).changes,
    ).toMatchObject([{ delaySec: null, lastSeenLateSec: 420 }])

    expect(printedBoard(await after(fault('08:17:01')), 'B')).toEqual(['t2 08:50 scheduled'])
  })

  test('never has a train arrive', async () => {
    const nearlyIn = { at: '08:36', updates: [{ tripId: 't1', stops: 'D 08:37' }] }
    const faults = ['08:37', '08:38', '08:42', '08:50'].map(fault)
    const { stops } = tripNow(await watch(timetable)(nearlyIn, ...faults), 't1')

    expect(stops[3]).toMatchObject({ passed: true, arrivedAt: undefined, lastSeenLateSec: 420 })
  })

  test('withdraws no skip or cancellation, even over a new timetable', async () => {
    const updates = [
      { tripId: 't1', stops: 'B 08:10, C skip' },
      { tripId: 't2', cancelled: true },
    ]
    const next = timetableOf(`route 1\n P Q\n 08:00 08:10\n${NETWORK}`)
    const after = watch(timetable)
    await after({ at: '08:09', updates })

    for (const step of [fault('08:10'), fault('08:16'), { ...fault('08:17'), timetable: next }]) {
      expect(printedBoard(await after(step), 'C')).toEqual([
        't1 08:20 not stopping',
        't2 09:00 cancelled',
      ])
    }
  })
})

test('no update that matches means no live data, before the first service too', async () => {
  for (const at of ['05:30', '08:08'])
    expect(stamp(await watch(timetable)({ at, updates: strangers(3) }))).toEqual([false, null])
})

test('a quiet night is no outage, and becomes one 5 minutes into the first service', async () => {
  const after = watch(timetable)

  expect(stamp(await after({ at: '03:00' }, { at: '03:10' }))).toEqual([true, '03:10'])
  expect(stamp(await after({ at: '03:10', now: '04:00' }))).toEqual([true, '03:10'])
  expect(stamp(await after({ at: '05:59' }, { at: '06:03' }))).toEqual([true, '05:59'])
  expect(stamp(await after({ at: '06:05' }))).toEqual([false, '05:59'])
})

test("an empty feed is an outage while the night's last service is still out, late", async () => {
  const live = await watch(timetable)(
    { at: '23:01', updates: [{ tripId: 'allday', stops: 'Y 23:20' }] },
    { at: '23:02' },
    { at: '23:08' },
  )

  expect(stamp(live)).toEqual([false, '23:01'])
  expect(tripNow(live, 'allday').stops[1]).toMatchObject({ passed: false, lastSeenLateSec: 1200 })
})

test('one positions message stamped 4 minutes ahead does not shut out the good ones', async () => {
  const onTime = (at: string, now = at) => ({
    at,
    now,
    positions: [
      { tripId: 't1', ...pointOnTrip(timetable, 't1', (secOf(now) - secOf('08:00')) / 600) },
    ],
  })
  const after = watch(timetable)
  await after(onTime('08:02'), onTime('08:06:15', '08:02:15'))

  for (const at of ['08:02:30', '08:04', '08:05:30', '08:07']) {
    expect(tripNow(await after(onTime(at)), 't1').vehicle).toMatchObject({
      status: 'on_time',
      updatedAt: expect.stringContaining(at),
    })
  }
})
