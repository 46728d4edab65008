import { lineKey } from '@halfpast/contract/lines'
import { areaAround } from '@halfpast/contract/map'
import { CITY_CENTRE } from '@halfpast/contract/region'
import { requireDirections } from '@halfpast/server/routeMap/directions'
import { callCount } from '@halfpast/server/timetable/patterns'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'

import { startStack } from '../support/stack'

const data = process.env.REAL_DATA_DIR

describe.skipIf(!data)('the real timetable at peak, with simulated vehicles', () => {
  let stack, timetable, routeIds
  beforeAll(async () => {
    const settings = { STREETS_FILE: undefined, PLACES_FILE: undefined }
    stack = await startStack({ data, at: '2026-10-21T08:00:00+10:30', settings })
    timetable = stack.context.timetable.current()
    routeIds = [...new Set(timetable.routes.map(({ id }) => lineKey(id)))]
  })
  afterAll(() => stack.close())

  test("every pattern runs down its route's list, and a refresh is under 10 kB", async () => {
    for (const id of routeIds) {
      for (const [index, { patterns, rows }] of requireDirections(timetable, id).entries()) {
        const calls = rows.flatMap((row) => row.calls)
        for (const pattern of patterns) {
          const listed = calls.filter((call) => call.pattern === pattern).map(({ board }) => board)
          expect(listed).toEqual([...Array(callCount(timetable, pattern)).keys()])
        }
        const { body, statusCode } = await stack.app.inject(`/routes/${id}/live?direction=${index}`)
        expect(statusCode).toBe(200)
        expect(body.length).toBeLessThan(10_000)
      }
    }
  })

  test.for(['G10', 'J1', 'H20'])("each stop's time on %s is its board's", async (id) => {
    const { directions } = await stack.get(`/routes/${id}`)
    const { asOf, next } = await stack.get(`/routes/${id}/live`)
    for (const stop of directions[0].stops.filter(({ canBoard, branch }) => canBoard && !branch)) {
      const { departures } = await stack.get(`/departures?stopId=${stop.id}&routeId=${id}&limit=9`)
      // The airport's one stop serves both directions.
      const first = departures.find(
        ({ status, tripId }) =>
          status !== 'cancelled' && !timetable.trips.direction[timetable.tripIndexById.get(tripId)],
      )
      const [, dueSec, delaySec] = next[stop.key]
      expect([dueSec, delaySec ?? 0]).toEqual([
        (Date.parse(first.scheduledAt) - Date.parse(asOf)) / 1000,
        first.delaySec,
      ])
    }
  })

  test('no zoom gives the map over 1,500 features, and the widest has every vehicle', async () => {
    let vehicles
    for (let span = 0.02; span < 30; span *= 2) {
      const area = new URLSearchParams(areaAround(CITY_CENTRE, span))
      const { stops } = await stack.get(`/map/stops?${area}`)
      vehicles = (await stack.get(`/map/vehicles?${area}`)).vehicles
      expect(stops.length + vehicles.length).toBeLessThan(1500)
    }
    expect(vehicles).toHaveLength((await stack.get('/vehicles')).vehicles.length)
  })
})
