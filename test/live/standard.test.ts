import { advance, type LiveState } from '@halfpast/server/live/advance'
import { withFeed } from '@halfpast/server/live/decode/feeds'
import bindings from 'gtfs-realtime-bindings'
import { describe, expect, test } from 'vitest'

import { timetableOf } from '../support/network'
import { pointOnTrip, secOf } from '../support/realtime'
import { printedBoard, printedTrip, tripNow } from './printed'

const { FeedMessage } = bindings.transit_realtime
const [DELETED, NEW] = [7, 8]

const timetable = timetableOf(
  `station F
   stop F1 parent=F
   stop F2 parent=F
   route GAWC train direction=1
         A      F1     C      D
     t1  08:10  08:15  08:20  08:25
   route 98C
           S      M      S      T
     loop  08:10  08:25  08:50  08:55
   route 99C
            P      Q
     often  06:00  06:10`,
  { 'frequencies.txt': 'trip_id,start_time,end_time,headway_secs\noften,08:15:00,08:45:00,900' },
)

const after = async (before: LiveState | null, at: string, entity: object[], header = {}) => {
  const message = FeedMessage.fromObject({
    header: { gtfsRealtimeVersion: '2.0', timestamp: secOf(at), ...header },
    entity: entity.map((each, index) => ({ id: `${index}`, ...each })),
  })
  // The standard lets one message carry every kind of entity.
  let feeds = before?.feeds ?? {}
  for (const name of ['tripUpdates', 'positions'] as const)
    feeds = await withFeed(feeds, name, FeedMessage.encode(message).finish(), secOf(at))
  return advance(before, before?.timetable ?? timetable, feeds, secOf(at))
}

const update = (trip: object, stopTimeUpdate: object[], rest = {}) => ({
  tripUpdate: { trip: { tripId: 't1', ...trip }, stopTimeUpdate, ...rest },
})
const updated = (...given: Parameters<typeof update>) => after(null, '08:05', [update(...given)])
const at = (time: string) => ({ arrival: { time: secOf(time) } })
const skipped = { scheduleRelationship: 'SKIPPED' }
const noData = { scheduleRelationship: 'NO_DATA' }

describe('a call', () => {
  test.each([
    ["the station's other stop", { stopId: 'F2' }],
    ['its station', { stopId: 'F' }],
    ['its sequence alone', { stopSequence: 2 }],
    ['its id, with the sequence of another', { stopId: 'F1', stopSequence: 3 }],
    ['an assigned stop', { stopSequence: 2, stopTimeProperties: { assignedStopId: 'F2' } }],
    [
      'an assigned stop outside its station',
      { stopSequence: 2, stopId: 'P', stopTimeProperties: { assignedStopId: 'P' } },
    ],
  ])('may be named by %s', async (_, name) => {
    const board = async (stop: object) =>
      printedBoard(await updated({}, [{ ...name, ...stop }]), 'F')

    expect(await board(at('08:23'))).toEqual(['t1 08:23 late 8'])
    expect(await board(skipped)).toEqual(['t1 08:15 not stopping'])
  })

  test("is found by the timetable's own sequence numbers", async () => {
    const spaced = timetableOf('route 1\n A B C\n t1 08:10 08:15 08:20', {
      'stop_times.txt':
        'trip_id,departure_time,stop_id,stop_sequence\nt1,08:10:00,A,0\nt1,08:15:00,B,23\nt1,08:20:00,C,40',
    })
    const stops = [
      { stopSequence: 0, ...skipped },
      { stopSequence: 23, ...at('08:19') },
    ]
    const live = await after(await advance(null, spaced, {}, secOf('08:00')), '08:05', [
      update({}, stops),
    ])

    expect(['A', 'B'].flatMap((stop) => printedBoard(live, stop))).toEqual([
      't1 08:10 not stopping',
      't1 08:19 late 4',
    ])
  })

  test("is told from a loop's other visit by its sequence", async () => {
    const live = await updated({ tripId: 'loop' }, [{ stopId: 'S', stopSequence: 3, ...skipped }])

    expect(printedBoard(live, 'S')).toEqual(['loop 08:10 scheduled', 'loop 08:50 not stopping'])
  })

  test('with NO_DATA is scheduled, as are those after it, and stays listed as last seen late', async () => {
    const stops = [
      { stopId: 'A', ...at('08:20') },
      { stopId: 'F1', ...noData },
    ]
    const live = await after(null, '08:18', [update({}, stops)])

    expect(printedTrip(live, 't1')).toBe('A 08:20 F1 - C - D -')
    expect(printedBoard(live, 'F')).toEqual(['t1 08:15 scheduled, last seen late 10'])
    expect(printedTrip(await updated({}, [...stops, { stopId: 'D', ...at('08:35') }]), 't1')).toBe(
      'A 08:20 F1 - C - D 08:35',
    )
  })
})

describe('a run', () => {
  test.each(['ADDED', 'DUPLICATED', NEW])(
    'that is extra (%s) leaves the trip that it names untouched',
    async (scheduleRelationship) => {
      const { lat: latitude, lon: longitude } = pointOnTrip(timetable, 't1', 0)
      const live = await after(null, '08:05', [
        update({ scheduleRelationship }, [{ stopId: 'A', ...at('08:40') }]),
        {
          vehicle: {
            trip: { tripId: 't1', scheduleRelationship },
            position: { latitude, longitude },
          },
        },
        update({ tripId: 'loop' }, [{ stopId: 'S', ...at('08:10') }]),
      ])

      expect(printedBoard(live, 'A')).toEqual(['t1 08:10 scheduled'])
      expect(live.reception.tripUpdates.matchedShare).toBe(1)
    },
  )

  test('that is DELETED is on no board, and its Trip says that it is cancelled', async () => {
    const live = await updated({ scheduleRelationship: DELETED }, [])

    expect([printedBoard(live, 'A'), tripNow(live, 't1').cancelled]).toEqual([[], true])
  })

  test('that is a REPLACEMENT makes only the stops that it lists', async () => {
    const live = await updated({ scheduleRelationship: 'REPLACEMENT' }, [
      { stopId: 'A', stopSequence: 1, ...at('08:10') },
      { stopId: 'P', stopSequence: 2, ...at('08:14') },
      { stopId: 'C', stopSequence: 3, ...at('08:21') },
    ])

    expect(tripNow(live, 't1').stops.map((stop) => stop.skipped)).toEqual([
      false,
      true,
      false,
      true,
    ])
  })

  test('may have one delay, which holds until a stop has its own', async () => {
    expect(printedBoard(await updated({}, [], { delay: 300 }), 'C')).toEqual(['t1 08:25 late 5'])
    expect(
      printedTrip(await updated({}, [{ stopId: 'C', ...at('08:27') }], { delay: 300 }), 't1'),
    ).toBe('A 08:15 F1 08:20 C 08:27 D 08:32')
    expect(printedBoard(await after(null, '08:18', [update({}, [], { delay: 300 })]), 'F')).toEqual(
      ['t1 08:20 late 5'],
    )
  })

  test('may be named by its route, direction and start', async () => {
    const name = { tripId: null, routeId: 'GAWC', startTime: '8:10:00', startDate: '20270302' }
    const board = async (directionId: number) =>
      printedBoard(await updated({ ...name, directionId }, [{ stopId: 'A', ...at('08:14') }]), 'A')

    expect([await board(1), await board(0)]).toEqual([['t1 08:14 late 4'], ['t1 08:10 scheduled']])
  })

  test.each([
    ['at its exact time', { startTime: '8:30:00' }],
    ['at any time, as UNSCHEDULED', { startTime: '08:33:10', scheduleRelationship: 'UNSCHEDULED' }],
  ])('that repeats may start %s', async (_, name) => {
    const live = await updated({ tripId: 'often', ...name }, [{ stopId: 'P', ...at('08:34') }])

    expect(printedBoard(live, 'P')).toEqual([
      'often_08:15:00 08:15 scheduled',
      'often_08:30:00 08:34 late 4',
    ])
  })

  test('may be cancelled days ahead', async () => {
    const live = await updated({ startDate: '20270306', scheduleRelationship: 'CANCELED' }, [])

    expect([...live.snapshot.runs.values()]).toMatchObject([
      { serviceDate: '2027-03-06', cancelled: true },
    ])
  })
})

test('a DIFFERENTIAL message replaces and deletes by id, and leaves the rest', async () => {
  const header = { incrementality: 'DIFFERENTIAL' }
  const cancel = { id: 'a', ...update({ scheduleRelationship: 'CANCELED' }, []) }
  const delay = (time: string) => ({
    id: 'b',
    ...update({ tripId: 'loop' }, [{ stopId: 'M', ...at(time) }]),
  })
  const boards = (live: LiveState) => ['A', 'M'].flatMap((stop) => printedBoard(live, stop))

  const first = await after(null, '08:03', [cancel, delay('08:29')], header)
  const second = await after(first, '08:04', [delay('08:30')], header)
  expect(boards(second)).toEqual(['t1 08:10 cancelled', 'loop 08:30 late 5'])
  const third = await after(second, '08:05', [{ id: 'a', isDeleted: true }], header)
  expect(boards(third)).toEqual(['t1 08:10 scheduled', 'loop 08:30 late 5'])
})

test('a busy feed is frozen when only its header changes', async () => {
  const buses = timetableOf('route 100\n A B\n t 08:00 10:00 every=1 until=08:59')
  const updates = buses.trips.ids.map((tripId) => update({ tripId }, [], { delay: 300 }))
  let live = await advance(null, buses, {}, secOf('09:00'))
  for (const time of ['09:00', '09:03', '09:06']) live = await after(live, time, updates)

  expect(live.snapshot).toMatchObject({ liveAvailable: false, dataSec: secOf('09:00') })
})
