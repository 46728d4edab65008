import { metersBetween } from '@halfpast/contract/geo'
import { pointAlong, shapeOfPattern } from '@halfpast/server/timetable/shapes'
import type { Timetable } from '@halfpast/server/timetable/timetable'
import { headsignAt, routeOfTrip } from '@halfpast/server/timetable/trips'
import { beforeAll, describe, expect, test } from 'vitest'

import { realTimetable } from '../support/realTimetable'
import { scheduledBoard } from './board'

const dataDir = process.env.REAL_DATA_DIR

describe.skipIf(!dataDir)('the real timetable (skipped without REAL_DATA_DIR)', () => {
  let timetable: Timetable
  beforeAll(async () => {
    timetable = await realTimetable(dataDir!)
  })

  const linesFromAdelaide = (date: string) =>
    new Set(
      scheduledBoard(timetable, '6665', date, '12:00').map(
        ({ trip }) => routeOfTrip(timetable, trip).name,
      ),
    )

  test('loses no route, trip or stop time', () => {
    expect([
      timetable.routes.length,
      timetable.trips.count,
      timetable.times.arrival.length,
    ]).toEqual([701, 22_159, 823_126])
  })

  test('has seven lines from Adelaide, and no Gawler trains during their closure', () => {
    expect(linesFromAdelaide('2026-10-21')).toEqual(
      new Set(['Gawler', 'Seaford', 'Flinders', 'Belair', 'Outer Harbor', 'Port Dock', 'Grange']),
    )
    expect(linesFromAdelaide('2026-10-04')).not.toContain('Gawler')
  })

  test('says that buses from the airport go via the city', () => {
    const signs = timetable.stops
      .filter(({ name }) => name.includes('Adelaide Airport'))
      .flatMap(({ id }) => scheduledBoard(timetable, id, '2026-10-21', '12:00'))
      .map(({ trip, position }) => headsignAt(timetable, trip, position))
    expect(signs).toContainEqual(expect.stringMatching(/^Elizabeth.* via City$/))
  })

  test('places 99.9% of calls within 100 m of their stop', () => {
    const { calls, stops } = timetable
    const misplaced = calls.stop.filter((stop, call) => {
      const point = pointAlong(shapeOfPattern(timetable, calls.pattern[call]!), calls.meters[call]!)
      return metersBetween(point, stops[stop]!) > 100
    })
    expect(misplaced.length / calls.stop.length).toBeLessThan(0.001)
  })
})
