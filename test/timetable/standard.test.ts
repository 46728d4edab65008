import { changeSeconds } from '@halfpast/server/timetable/changes'
import { runsThrough } from '@halfpast/server/timetable/through'
import { headsignAt } from '@halfpast/server/timetable/trips'
import { describe, expect, test } from 'vitest'

import { timetableOf } from '../support/network'
import { gtfsFilesOf } from '../support/networkNotation'
import { boardTimes } from './board'

const NETWORK = `
  route 100 headsign=Hills
        A      B      C
    t1  08:00  08:10  08:20
    t2  09:00  09:10  09:20`

const withStopTimes = (columns: string, ...rows: string[]) =>
  timetableOf(NETWORK, {
    'stop_times.txt': [`trip_id,stop_sequence,stop_id,departure_time,${columns}`, ...rows].join(
      '\n',
    ),
  })

test('rows for service on demand are passed over, and the timed stops around them stay', () => {
  const timetable = withStopTimes(
    'location_id,location_group_id,start_pickup_drop_off_window',
    't1,1,A,08:00:00',
    't1,2,,,hills,,08:00:00',
    't1,3,B,,,,08:00:00',
    't1,4,C,08:20:00',
    't2,1,,,,town,09:00:00',
    't2,2,,,,town,09:00:00',
  )

  expect(['A', 'B'].map((stop) => boardTimes(timetable, stop, '2027-03-02', '07:50'))).toEqual([
    ['08:00'],
    [],
  ])
  expect([timetable.trips.ids, timetable.dropped.count]).toEqual([['t1'], 0])
})

test("a stop's own headsign holds for that stop of that trip alone", () => {
  const timetable = withStopTimes(
    'stop_headsign',
    't1,1,A,08:00:00,Beach',
    't1,2,B,08:10:00',
    't2,1,A,09:00:00',
    't2,2,B,09:10:00',
  )
  const signs = (id: string) =>
    [0, 1].map((call) => headsignAt(timetable, timetable.tripIndexById.get(id)!, call))

  expect([signs('t1'), signs('t2')]).toEqual([
    ['Beach', 'Hills'],
    ['Hills', 'Hills'],
  ])
})

test('an untimed stop is timed by its distance along the shape', () => {
  const rows = ['t1', 't2'].flatMap((id) => [
    `${id},1,A,08:00:00,0`,
    `${id},2,B,,9`,
    `${id},3,C,08:20:00,10`,
  ])

  expect(
    boardTimes(withStopTimes('shape_dist_traveled', ...rows), 'B', '2027-03-02', '07:50'),
  ).toEqual(['08:18', '08:18'])
})

test.each([
  [7, 'tram', 'regular'],
  [11, 'bus', 'regular'],
  [109, 'train', 'regular'],
  [204, 'bus', 'regional'],
  [401, 'train', 'regular'],
  [713, 'bus', 'regular'],
  [714, 'bus', 'substitute'],
  [900, 'tram', 'regular'],
  [1200, 'ferry', 'regular'],
  [1501, 'bus', 'regular'],
])('route type %i is a %s, %s', (type, mode, kind) => {
  expect(timetableOf(`route R ${type}\n A B\n 08:00 08:10`).routes).toMatchObject([{ mode, kind }])
})

describe('transfers.txt', () => {
  const withRules = (...rows: string[]) =>
    timetableOf(
      `station S
       stop B parent=S
       stop B2 parent=S
       route 1 block=b
             A      B
         t1  08:00  08:10
             B      C
         t2  08:12  08:20`,
      {
        'transfers.txt': [
          'transfer_type,from_stop_id,to_stop_id,min_transfer_time,from_trip_id,to_trip_id',
          ...rows,
        ].join('\n'),
      },
    )

  test('can forbid staying aboard', () => {
    expect(['4,,,,t1,t2', '5,,,,t1,t2'].map((rule) => runsThrough(withRules(rule), 0, 1))).toEqual([
      true,
      false,
    ])
  })

  test("can forbid a change or give it a least time, a stop's rule before its station's", () => {
    const timetable = withRules('2,S,S,300', '3,B2,B', '0,A,C', '3,A,B,,t1')
    const seconds = ([from, to]: string[]) =>
      changeSeconds(
        timetable,
        timetable.stopIndexById.get(from!)!,
        timetable.stopIndexById.get(to!)!,
      )

    expect(['B B2', 'B2 B', 'A C', 'A B'].map((pair) => seconds(pair.split(' ')))).toEqual([
      300,
      Infinity,
      0,
      0,
    ])
  })
})

describe('among 300 trips', () => {
  const BUSY = 'route 100\n A B C\n t 05:00 05:10 05:20 every=1 until=09:59'
  const files = gtfsFilesOf(BUSY)
  const changed = (file: string, from: string | RegExp, to: string) =>
    timetableOf(BUSY, { [file]: files[file]!.replace(from, to) })

  test.each<[string, string | RegExp, string, number, string]>([
    [
      'stop_times.txt',
      '05:20:00,05:20:00',
      '04:00:00,',
      299,
      ", line 4: the trip's times run backwards",
    ],
    ['stop_times.txt', ',B,', ',X,', 300, ', line 3: there is no stop "X"'],
    ['stop_times.txt', /^t-0500.*\n/gm, '', 299, ': trip "t-0500" has fewer than two stops'],
    ['stops.txt', '\nA,', '\nunused,,Unused\nA,', 300, ', line 2: stop_lat is empty'],
    ['stops.txt', /$/, 'unused,,Unused,,,,,', 300, ', line 5: stop_lat is empty'],
    ['stops.txt', /^A,.*\n/m, '$&$&', 300, ', line 3: stop "A" appears twice'],
    ['stops.txt', /^A,.*/m, '$&gone', 300, ', line 2: there is no station "gone"'],
    ['routes.txt', '\n', '\n200,,,,boat\n', 300, ', line 2: "boat" is not a number'],
    ['trips.txt', '\n', '\nstray,999,daily\n', 300, ', line 2: there is no route "999"'],
  ])('%s with %s as "%s" loses only that record, and says so', (file, from, to, trips, cause) => {
    const timetable = changed(file, from, to)

    expect(timetable.dropped).toEqual({ count: 1, first: [expect.stringContaining(file + cause)] })
    expect(timetable.trips.count).toBe(trips)
    expect(boardTimes(timetable, 'B', '2027-03-02', '10:09')).toEqual(['10:09'])
  })

  test.each<[string, RegExp, string, string]>([
    ['stops.txt', /^B,.*\n/m, '', '300 of the 900 rows of stop_times.txt cannot be read'],
    ['stop_times.txt', /09:(\d\d):00,C/g, '01:$1:00,C', '60 of 300 trips are damaged'],
    ['stop_times.txt', /^t-095.*\n/gm, '', '10 of 300 trips have fewer than two stops'],
    ['trips.txt', /^t-09.*\n/gm, '', 'there is no trip "t-0900"'],
  ])('%s with %s as "%s" is refused', (file, from, to, cause) => {
    expect(() => changed(file, from, to)).toThrow(cause)
  })
})
