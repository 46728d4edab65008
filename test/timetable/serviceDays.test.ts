import { isoFromSec } from '@halfpast/contract/time'
import { lastServiceDate, serviceDay } from '@halfpast/server/timetable/serviceDays'
import { nextTripInBlock, previousTripInBlock } from '@halfpast/server/timetable/trips'
import { expect, test } from 'vitest'

import { timetableOf } from '../support/network'
import { boardTimes, scheduledBoard } from './board'

test("a train at 24:20 runs early on the next day, under its own day's date", () => {
  const timetable = timetableOf(`
    route SEAFRD train
      6665   Seaford
      24:20  25:10  days=fri`)
  expect(boardTimes(timetable, '6665', '2027-03-05', '00:10')).toEqual([])
  expect(boardTimes(timetable, '6665', '2027-03-06', '00:10')).toEqual(['00:20'])
  expect(scheduledBoard(timetable, '6665', '2027-03-06', '00:10')[0]?.serviceDate).toBe(
    '2027-03-05',
  )
})

test("a board before midnight reaches into the next day's trips", () => {
  const timetable = timetableOf(`
    route N1
      A      B
      00:30  00:50  days=sat`)
  expect(boardTimes(timetable, 'A', '2027-03-05', '23:30')).toEqual(['00:30'])
})

test.each([
  ['2027-04-04', '2027-04-04T08:00:00+09:30'],
  ['2027-10-03', '2027-10-03T08:00:00+10:30'],
])('the 08:00 leaves at 08:00 when clocks change on %s', (date, instant) => {
  const timetable = timetableOf(`
    route GLNELG tram
      Glenelg  City
      08:00    08:35  days=sun`)
  const board = scheduledBoard(timetable, 'Glenelg', date, '07:30')
  expect(board.map(({ scheduledSec }) => isoFromSec(scheduledSec))).toEqual([instant])
})

test('a public holiday swaps services, and may add one that has no calendar', () => {
  const timetable = timetableOf(`
    service week days=weekdays remove=2027-03-08
    service sunday days=sun add=2027-03-08
    service special add=2027-03-08
    route 100
      A      B
      08:00  08:10  service=week
      08:30  08:40  service=sunday
      08:45  08:55  service=special`)
  expect(boardTimes(timetable, 'A', '2027-03-08', '07:50')).toEqual(['08:30', '08:45'])
  expect(boardTimes(timetable, 'A', '2027-03-09', '07:50')).toEqual(['08:00'])
})

test('a service runs on its first and last dates, and not beyond', () => {
  const timetable = timetableOf(`
    service short days=daily from=2027-03-02 to=2027-03-03
    route 100
      A      B
      08:00  08:10  service=short`)
  const counts = [1, 2, 3, 4].map(
    (day) => boardTimes(timetable, 'A', `2027-03-0${day}`, '07:50').length,
  )
  expect(counts).toEqual([0, 1, 1, 0])
  expect(lastServiceDate(timetable)).toBe('2027-03-03')
})

test.each([
  ['days that are not its weekdays', 'days=weekdays from=2027-03-06 to=2027-03-21', ''],
  [
    'removed days',
    'days=weekdays from=2027-03-05 to=2027-03-22 remove=2027-01-26,2027-03-05,2027-03-22',
    '',
  ],
  [
    'holidays long before and after',
    'days=weekdays from=2027-03-08 to=2027-03-19 add=2027-01-26,2027-12-25',
    '',
  ],
  [
    'a calendar that no trip uses',
    'days=weekdays from=2027-03-08 to=2027-03-19',
    'service unused days=daily',
  ],
  [
    'one leftover trip',
    'days=weekdays from=2027-03-08 to=2027-03-19',
    'route 1\n A B\n 08:00 08:10',
  ],
])('the first and last days are those of real service, without %s', (_, calendar, more) => {
  const { span } = timetableOf(`
    service main ${calendar}
    route 100 service=main
      A      B
      08:00  08:10  every=10 until=18:00
    ${more}`)
  expect(span).toEqual({ first: '2027-03-08', last: '2027-03-19' })
})

test('added days close to the rest are real service', () => {
  const { span } = timetableOf(`
    service main days=weekdays from=2027-03-08 to=2027-03-19 add=2027-03-05,2027-04-01
    route 100 service=main
      A      B
      08:00  08:10`)
  expect(span).toEqual({ first: '2027-03-05', last: '2027-04-01' })
})

test("a block's next and previous trips are those of the same day", () => {
  const timetable = timetableOf(`
    route 100 block=b1
               A      B
      last     10:00  10:30
      first    08:00  08:30
               B      A
      weekday  09:00  09:30  days=weekdays
      other    08:40  09:00  block=b2`)
  const around = (id: string, date: string) =>
    [previousTripInBlock, nextTripInBlock].map(
      (neighbour) =>
        timetable.trips.ids[
          neighbour(timetable, timetable.tripIndexById.get(id)!, serviceDay(timetable, date))
        ],
    )
  expect(around('weekday', '2027-03-02')).toEqual(['first', 'last'])
  expect(around('first', '2027-03-02')).toEqual([undefined, 'weekday'])
  expect(around('first', '2027-03-06')).toEqual([undefined, 'last'])
})

test('frequencies.txt repeats a trip up to, but not at, its end time', () => {
  const timetable = timetableOf(
    `route 99C
        A      B      C
     t  06:00  06:07  06:20`,
    {
      'frequencies.txt':
        'trip_id,start_time,end_time,headway_secs\nt,08:00:00,08:30:00,900\nt,08:30:00,09:00:00,1800',
    },
  )
  expect(boardTimes(timetable, 'B', '2027-03-02', '07:50')).toEqual(['08:07', '08:22', '08:37'])
  expect(boardTimes(timetable, 'B', '2027-03-02', '05:50')).toEqual([])
  expect(timetable.trips.ids).toEqual(['t_08:00:00', 't_08:15:00', 't_08:30:00'])
})
