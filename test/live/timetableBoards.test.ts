import { expect, test } from 'vitest'

import { timetableOf } from '../support/network'
import { liveOf } from '../support/realtime'
import { boardNow, printedBoard } from './printed'

test("a Friday train at 24:20 is on Saturday's board, with Friday's date", async () => {
  const timetable = timetableOf(`
    route SEAFRD train
          6665   S
      t1  24:20  25:10  days=fri`)
  const friday = await liveOf(timetable, { at: '2027-03-05 00:10' })
  const saturday = await liveOf(timetable, { at: '2027-03-06 00:10' })

  expect(printedBoard(friday, '6665')).toEqual([])
  expect(boardNow(saturday, '6665').departures).toMatchObject([
    { scheduledAt: '2027-03-06T00:20:00+10:30', serviceDate: '2027-03-05' },
  ])
})

test.each([
  ['2027-04-04', '+09:30'],
  ['2027-10-03', '+10:30'],
])('a tram keeps its time when the clocks change on %s', async (date, offset) => {
  const timetable = timetableOf(`
    route GLNELG tram
      G      V
      08:00  08:35  days=sun`)
  const { departures } = boardNow(await liveOf(timetable, { at: `${date} 07:30` }), 'G')

  expect(departures).toMatchObject([{ scheduledAt: `${date}T08:00:00${offset}` }])
})

test("a public holiday's board has the Sunday service and the special", async () => {
  const timetable = timetableOf(`
    service work days=weekdays remove=2027-03-08
    service rest days=sun add=2027-03-08
    service cup add=2027-03-08
    route 174
               A      B
      weekday  08:00  08:20  service=work
      sunday   08:30  08:50  service=rest
      special  08:45  09:05  service=cup`)

  expect(printedBoard(await liveOf(timetable, { at: '2027-03-08 07:50' }), 'A')).toEqual([
    'sunday 08:30 scheduled',
    'special 08:45 scheduled',
  ])
  expect(printedBoard(await liveOf(timetable, { at: '2027-03-09 07:50' }), 'A')).toEqual([
    'weekday 08:00 scheduled',
  ])
})

test('a loop is on the board twice', async () => {
  const timetable = timetableOf(`
    route 98C
          S      M      S      T
      t1  10:00  10:25  10:50  10:55`)

  expect(printedBoard(await liveOf(timetable, { at: '09:55' }), 'S')).toEqual([
    't1 10:00 scheduled',
    't1 10:50 scheduled',
  ])
})

test('a trip that ends here, or takes nobody on, is not a departure', async () => {
  const timetable = timetableOf(`
    route 541
               A      TTP       B
      ends     16:50  17:00     -
      through  16:55  17:05!on  17:15
      leaves   -      17:10     17:20`)

  expect(printedBoard(await liveOf(timetable, { at: '16:55' }), 'TTP')).toEqual([
    'leaves 17:10 scheduled',
  ])
})

test("a station's board merges its stops, and gives each departure's zone", async () => {
  const timetable = timetableOf(`
    station P "Paradise Interchange"
    stop P1 "Zone A Paradise Interchange" parent=P
    stop P2 "Zone B Paradise Interchange" parent=P
    route 500
      P1     X
      08:04  08:20
    route 541
      P2     X
      08:02  08:20`)
  const { stop, departures } = boardNow(await liveOf(timetable, { at: '08:00' }), 'P')

  expect(stop.routeIds).toEqual(['500', '541'])
  expect(departures.map(({ routeId, zone }) => `${routeId} ${zone}`)).toEqual([
    '541 Zone B',
    '500 Zone A',
  ])
})

test('a board has the next 10 within 2 hours', async () => {
  const timetable = timetableOf(`
    route G10
      A      B
      07:00  07:10  every=5 until=12:00
    route 174
              C         B
      inside  10:00     10:10
      beyond  10:00:01  10:11`)
  const live = await liveOf(timetable, { at: '08:00' })

  expect(printedBoard(live, 'A')).toHaveLength(10)
  expect(printedBoard(live, 'A').at(-1)).toBe('G10-0845 08:45 scheduled')
  expect(printedBoard(live, 'C')).toEqual(['inside 10:00 scheduled'])
})

test('school buses and booked calls are labelled', async () => {
  const timetable = timetableOf(`
    route 650 school
      A      B
      08:05  08:20
    route COAST regional
      A           B
      08:10!book  08:30`)
  const { departures } = boardNow(await liveOf(timetable, { at: '08:00' }), 'A')

  expect(departures.map(({ restriction }) => restriction)).toEqual(['school', 'booking'])
})

test("a railway station's board has directions, and the bus stops nearby", async () => {
  const timetable = timetableOf(`
    stop 6665 at=-34.921,138.597
    stop M at=-34.81,138.61
    stop NEAR near=M east=120
    stop SCHOOL near=M east=50
    stop FAR near=M east=900
    route GAWC train
      6665   M      G
      08:00  08:15  08:50
      G      M      6665
      07:45  08:20  08:35
    route 222
      NEAR   FAR    G
      08:00  08:02  08:30
    route 650 school
      SCHOOL  G
      08:00   08:30`)
  const { departures, connections } = boardNow(await liveOf(timetable, { at: '08:00' }), 'M')

  expect(departures.map(({ direction }) => direction)).toEqual(['From City', 'To City'])
  expect(connections).toMatchObject([{ id: 'NEAR', meters: 120, routes: [{ name: '222' }] }])
})
