import {
  departuresReplySchema,
  tripReplySchema,
  vehiclesReplySchema,
} from '@halfpast/contract/live'
import { vehiclesOf } from '@halfpast/server/boards/vehicles'
import type { LiveState } from '@halfpast/server/live/advance'
import { routeOfTrip } from '@halfpast/server/timetable/trips'
import { beforeAll, describe, expect, test } from 'vitest'

import { realTimetable } from '../support/realTimetable'
import { POSITIONS_RECORDED_SEC, recordedLive } from '../support/recording'
import { boardNow, printedBoard, tripNow } from './printed'

const dataDir = process.env.REAL_DATA_DIR

describe.skipIf(!dataDir)('the real recording (skipped without REAL_DATA_DIR)', () => {
  let live: LiveState
  beforeAll(async () => {
    live = await recordedLive(await realTimetable(dataDir!), dataDir!)
  })

  test("540 of its 662 updates are for the day's trips", () => {
    expect([live.feeds.tripUpdates?.reports.length, live.predictions.size]).toEqual([662, 540])
  })

  test('the delay copied from trip 684058 onto 683964 is taken off', () => {
    expect(tripNow(live, '684058').stops.at(-1)).toMatchObject({ delaySec: 149, status: 'late' })
    expect(tripNow(live, '683964').stops[0]).toMatchObject({ delaySec: 0, status: 'on_time' })
  })

  test("all 20 trains' positions land on their shapes", async () => {
    const { timetable, snapshot } = await recordedLive(
      live.timetable,
      dataDir!,
      ['positions'],
      POSITIONS_RECORDED_SEC,
    )
    const trains = [...snapshot.runs.values()].filter(
      ({ trip, vehicle }) => vehicle && routeOfTrip(timetable, trip).mode === 'train',
    )

    expect(trains.map(({ progress }) => progress !== null)).toEqual(Array(20).fill(true))
  })

  test('no run goes backwards, and each fits the contract', () => {
    for (const { trip, arrivals, departures } of live.snapshot.runs.values()) {
      const sequence = arrivals.flatMap((sec, call) => [sec, departures[call]!])
      expect(sequence).toEqual(sequence.toSorted((a, b) => a - b))
      expect(
        tripReplySchema.safeParse(tripNow(live, live.timetable.trips.ids[trip]!)).error,
      ).toBeUndefined()
    }
  })

  test("Seaford's board is live, and Adelaide's leads to its bus and tram stops", () => {
    const adelaide = departuresReplySchema.parse(boardNow(live, '6665'))

    expect(printedBoard(live, '101590')).toContain('683964 15:08 on_time')
    expect([adelaide.departures.length, adelaide.connections.length]).toEqual([10, 6])
  })

  test('vehicles report their wheelchair access and air conditioning', () => {
    const vehicles = [...live.snapshot.runs.values()].flatMap(({ vehicle }) => vehicle ?? [])

    // Of the 374 on known trips, four are at 0, 0 and one's trip does not run that day.
    expect(vehiclesReplySchema.parse(vehiclesOf(live)).vehicles).toHaveLength(369)
    expect(new Set(vehicles.map(({ wheelchair }) => wheelchair))).toEqual(new Set([true, false]))
    expect(vehicles.every(({ airConditioned }) => airConditioned)).toBe(true)
  })

  test('all 59 alerts are plain text with a link, and a closure stands out at its stop', () => {
    const { alerts } = live.snapshot

    expect(
      alerts.filter(({ body, links }) => links.length > 0 && !/<\w|&\w+;/.test(body)),
    ).toHaveLength(59)
    expect(boardNow(live, '3111').alerts).toMatchObject([
      { kind: 'stop_closed', header: expect.stringContaining('Stop 4 OConnell St') },
    ])
  })

  test('the snapshot survives a trip to a worker', () => {
    expect(structuredClone(live.snapshot)).toEqual(live.snapshot)
  })
})
