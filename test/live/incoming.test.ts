import { expect, test } from 'vitest'

import { timetableOf } from '../support/network'
import { liveOf, pointOnTrip } from '../support/realtime'
import { boardNow, printedBoard, printedTrip, tripNow } from './printed'

const timetable = timetableOf(`
  route SEAFRD train
          A      N      S
    out   14:30  14:47  14:57  block=b1
    next  15:45  16:02  16:12  block=b2
          S      N      A
    back  15:08  15:18  15:35  block=b1`)

const copied = (delaySec: number) => [
  { tripId: 'back', stops: `S +${delaySec}, N +${delaySec}` },
  { tripId: 'out', stops: `S +${delaySec}` },
]

test('a copied delay that the layover absorbs is taken off', async () => {
  const live = await liveOf(timetable, { at: '14:55', updates: copied(149) })

  expect(printedTrip(live, 'back')).toBe('S 15:08 N 15:18 A 15:35')
  expect(boardNow(live, 'S').departures).toMatchObject([
    { status: 'on_time', waitingForIncoming: false },
  ])
})

test('what the layover cannot absorb remains, as a wait for the incoming train', async () => {
  const live = await liveOf(timetable, { at: '15:05', updates: copied(14 * 60) })

  expect(printedTrip(live, 'back')).toBe('S 15:13 N 15:23 A 15:40')
  expect(tripNow(live, 'back')).toMatchObject({
    waitingForIncoming: true,
    estimate: { source: 'incoming' },
  })
})

test('a copy is still known for one after the incoming train leaves the feed', async () => {
  const after = await liveOf(timetable, { at: '14:58', updates: copied(149) })
  const live = await liveOf(timetable, { at: '15:00', updates: copied(149).slice(0, 1) }, { after })

  expect(printedBoard(live, 'S')).toEqual(['back 15:08 on_time'])
})

test('a train seen at its origin is not kept late by a run that has ended', async () => {
  const live = await liveOf(timetable, {
    at: '15:02',
    updates: [{ tripId: 'back', stops: 'S +149' }],
    positions: [{ tripId: 'back', ...pointOnTrip(timetable, 'back', 0) }],
  })

  expect(printedBoard(live, 'S')).toEqual(['back 15:08 on_time'])
})

test("a delay that is not the incoming train's is the agency's own news", async () => {
  const live = await liveOf(timetable, {
    at: '14:55',
    updates: [
      { tripId: 'out', stops: 'S +20' },
      { tripId: 'back', stops: 'S +600' },
    ],
  })

  expect(printedBoard(live, 'S')).toEqual(['back 15:18 late 10'])
})

test("a vehicle's id links runs of different blocks", async () => {
  const live = await liveOf(timetable, {
    at: '15:30',
    updates: [
      { tripId: 'back', vehicleId: '4013', stops: 'A +240' },
      { tripId: 'next', vehicleId: '4013', stops: 'A +240' },
    ],
  })

  expect(printedBoard(live, 'A')).toEqual(['next 15:45 on_time'])
})

test('a run that the feed has not reached is late if its train must be, and otherwise scheduled', async () => {
  const boardIf = async (stops: string) =>
    printedBoard(await liveOf(timetable, { at: '14:45', updates: [{ tripId: 'out', stops }] }), 'S')

  expect(await boardIf('N +900')).toEqual(['back 15:14 late 6'])
  expect(await boardIf('N +300')).toEqual(['back 15:08 scheduled'])
})

test('the wait goes on once the incoming train is in, with or without a position', async () => {
  const after = await liveOf(timetable, { at: '15:10', updates: copied(14 * 60) })
  const positions = [{ tripId: 'back', ...pointOnTrip(timetable, 'back', 0) }]
  const unseen = await liveOf(
    timetable,
    { at: '15:11', updates: copied(14 * 60).slice(0, 1) },
    { after },
  )
  const seen = await liveOf(timetable, { at: '15:11', positions }, { after })

  expect([unseen, seen].flatMap((live) => printedBoard(live, 'S'))).toEqual([
    'back 15:13 late 5',
    'back 15:13 late 5',
  ])
})

test('a bus that runs on with riders aboard cannot leave before it arrives', async () => {
  const buses = timetableOf(`
    route H20 block=b1
           HENLEY  CITY   NORWOOD
      in   08:00   08:20  -
      on   -       08:21  08:40`)
  const live = await liveOf(buses, {
    at: '08:10',
    updates: [{ tripId: 'in', stops: 'CITY 08:26' }],
  })

  expect(printedBoard(live, 'CITY')).toEqual(['on 08:26 late 5'])
})

test('a run whose origin the agency still lists has not left, though its delay was a copy', async () => {
  const after = await liveOf(timetable, { at: '14:58', updates: copied(149) })
  const live = await liveOf(timetable, { at: '15:09', updates: copied(149).slice(0, 1) }, { after })

  expect(printedBoard(live, 'S')).toEqual(['back 15:09 on_time'])
})

test('a copy across blocks is also remembered after the incoming train leaves the feed', async () => {
  const updates = [
    { tripId: 'next', vehicleId: '4013', stops: 'A +240' },
    { tripId: 'back', vehicleId: '4013', stops: 'A +240' },
  ]
  const after = await liveOf(timetable, { at: '15:38', updates })
  const live = await liveOf(timetable, { at: '15:40', updates: updates.slice(0, 1) }, { after })

  expect(printedBoard(live, 'A')).toEqual(['next 15:45 on_time'])
})

test.each([
  ['A 15:39', 'next 15:45 on_time'],
  ['A 15:47', 'next 15:49 late 4'],
  ['A 16:50', 'next 15:51 late 6'],
])('with its train also on a trip unknown to the timetable, ending %s: %s', async (stops, row) => {
  const live = await liveOf(timetable, {
    at: '15:30',
    updates: [
      { tripId: 'renamed', vehicleId: '4013', stops },
      { tripId: 'next', vehicleId: '4013', stops: 'A 15:51' },
    ],
  })

  expect(printedBoard(live, 'A')).toEqual([row])
})

test('an incoming train that stands at a station under its next trip id has not left', async () => {
  const updates = [{ tripId: 'out', stops: 'N 15:12, S 15:22' }]
  const after = await liveOf(timetable, { at: '15:11', updates })
  const positions = [{ tripId: 'back', ...pointOnTrip(timetable, 'back', 0.2), speed: 0 }]
  const live = await liveOf(timetable, { at: '15:20', updates, positions }, { after })

  expect(printedBoard(live, 'S')).toEqual(['back 15:24 late 16'])
})
