import { metersAt } from '@halfpast/server/timetable/patterns'
import { pathBetween } from '@halfpast/server/timetable/shapes'
import { expect, test } from 'vitest'

import { timetableOf } from '../support/network'

// North along a road and back down its other side. B is served going north, but lies nearer the way back.
const OUT_AND_BACK = `
  stop A at=-35.000,138.6
  stop B at=-34.995,138.60009
  stop C at=-34.990,138.6
  stop D at=-35.000,138.6001
  route 100 shape=s
       A      B      C      D
    t  08:00  08:02  08:04  08:08`

const POINTS = ['-35.000,138.6', '-34.990,138.6', '-34.990,138.6001', '-35.000,138.6001']

const shapesWith = (distances: number[]) =>
  [
    'shape_id,shape_pt_sequence,shape_pt_lat,shape_pt_lon,shape_dist_traveled',
    ...POINTS.map((point, at) => `s,${at},${point},${distances[at] ?? ''}`).toReversed(),
  ].join('\n')

const stopTimesWith = (distances: number[]) =>
  [
    'trip_id,stop_id,stop_sequence,arrival_time,shape_dist_traveled',
    ...['A', 'B', 'C', 'D'].map(
      (stop, at) => `t,${stop},${at},08:0${at}:00,${distances[at] ?? ''}`,
    ),
  ].join('\n')

test.each([
  ['no distances', [], []],
  ['distances in kilometres', [0, 1.112, 1.121, 2.233], [0, 0.556, 1.112, 2.233]],
  ['distances in two units', [0, 1112, 1121, 2233], [0, 0.556, 1.112, 2.233]],
])('stops are placed in order along the shape, given %s', (_, ofShape, ofStops) => {
  const timetable = timetableOf(OUT_AND_BACK, {
    'shapes.txt': shapesWith(ofShape),
    'stop_times.txt': stopTimesWith(ofStops),
  })
  expect([0, 1, 2, 3].map((position) => Math.round(metersAt(timetable, 0, position)))).toEqual([
    0, 556, 1112, 2233,
  ])
  expect(pathBetween(timetable, 0, 1, 3).map(({ lat }) => lat.toFixed(3))).toEqual([
    '-34.995',
    '-34.990',
    '-34.990',
    '-35.000',
  ])
})

test('a trip whose shape is missing runs straight from stop to stop', () => {
  const path = pathBetween(timetableOf(OUT_AND_BACK), 0, 0, 2)
  expect(path.map(({ lat, lon }) => `${lat},${lon}`)).toEqual([
    '-35,138.6',
    '-34.995,138.60009',
    '-34.99,138.6',
  ])
})
