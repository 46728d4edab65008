import { canAlight, restrictionAt } from '@halfpast/server/timetable/patterns'
import { headsignAt, patternOfTrip } from '@halfpast/server/timetable/trips'
import { expect, test } from 'vitest'

import { timetableOf } from '../support/network'
import { boardTimes, scheduledBoard } from './board'

const TUESDAY = '2027-03-02'

test('a loop departs from its repeated stop twice', () => {
  const timetable = timetableOf(`
    route 98C
      S      M      S      T
      10:00  10:25  10:50  10:55`)
  expect(boardTimes(timetable, 'S', TUESDAY, '09:55')).toEqual(['10:00', '10:50'])
})

test('a trip that ends at a stop, or takes nobody on there, does not depart from it', () => {
  const timetable = timetableOf(`
    route 500
              A      Plaza     B
      ends    16:50  17:00     -
      passes  16:55  17:05!on  17:15
      usual   17:00  17:10     17:20`)
  expect(boardTimes(timetable, 'Plaza', TUESDAY, '16:55')).toEqual(['17:10'])
  expect(
    canAlight(timetable, patternOfTrip(timetable, timetable.tripIndexById.get('passes')!), 1),
  ).toBe(true)
})

test('school, industrial and booked calls are marked', () => {
  const timetable = timetableOf(`
    route 901 school
      A      B
      08:00  08:30
    route INDSTA
      A      B
      08:01  08:30
    route 1000 regional
      A           B
      08:02!book  08:30
      08:03       08:30`)
  const board = scheduledBoard(timetable, 'A', TUESDAY, '07:55')
  expect(board.map(({ pattern, position }) => restrictionAt(timetable, pattern, position))).toEqual(
    ['school', 'industrial', 'booking', null],
  )
})

test('a stop with no time gets its share by distance, whatever order the rows come in', () => {
  const timetable = timetableOf(
    `route 100
        A      B      C      D      E
     t  08:00  08:00  08:00  08:00  08:00`,
    {
      'stop_times.txt':
        'trip_id,stop_id,stop_sequence,arrival_time,departure_time\nt,E,30,8:40:00,\nt,A,5,,8:00:00\nt,B,10,,',
    },
  )
  expect(boardTimes(timetable, 'B', TUESDAY, '07:55')).toEqual(['08:10'])
})

test.each([
  ['Elizabeth', 'Elizabeth via City'],
  ['Elizabeth City Centre', 'Elizabeth City Centre via City'],
  ['Adelaide Airport', 'Adelaide Airport via City'],
  ['City', 'City'],
  ['City (RAH)', 'City (RAH)'],
  ['Adelaide (via Coast)', 'Adelaide (via Coast)'],
])('before the city, "%s" reads "%s"', (headsign, before) => {
  const timetable = timetableOf(`
    stop Grenfell at=-34.9245,138.602
    route J1
      Airport  Grenfell  Beyond  End
      08:00    08:20     08:40   09:00  headsign="${headsign}"`)
  expect([0, 1, 2].map((position) => headsignAt(timetable, 0, position))).toEqual([
    before,
    headsign,
    headsign,
  ])
})

test('a ride is named as riders say it', () => {
  const { routes } = timetableOf(`
    route GAWC train
    route GLNELG tram
    route MTBARK 109 long="Mount Barker to City"
    route SEALNK ferry
    route GA1 desc="Train substitute service"
    route G10 704
      A      B
      08:00  08:30`)
  expect(
    routes.map(({ name, mode, kind, lineId }) => `${name}: ${kind} ${mode} of ${lineId}`),
  ).toEqual([
    'Gawler: regular train of gawler',
    'Tram: regular tram of tram',
    'Mount Barker: regular train of MTBARK',
    'Ferry: regular ferry of null',
    'GA1: substitute bus of null',
    'G10: regular bus of null',
  ])
})
