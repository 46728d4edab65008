import { MINUTE_MS } from '@halfpast/contract/time'
import fc from 'fast-check'
import { expect, onTestFinished, test } from 'vitest'

import { startStack } from '../support/stack'

const sameRun = (run) => (other) =>
  other.tripId === run.tripId && other.serviceDate === run.serviceDate
const leaving = ({ expectedAt, scheduledAt, status, delaySec }) => ({
  departAt: expectedAt ?? scheduledAt,
  status,
  delaySec,
})

test('a run has the same times on the board, the pair, the diagram and Trip, through a simulated day', async () => {
  const { get, advance, close } = await startStack({ at: '2027-03-02T05:30:00+10:30' })
  onTestFinished(close)
  const { lines } = await get('/trains/lines')
  const statuses = new Set()
  const compared = { board: 0, diagram: 0 }

  const agrees = async (stepMs, line, [one, other]) => {
    await advance(stepMs)
    const diagram = await get(`/trains/lines/${line.id}`)
    const [from, to] = [one, other].map(
      (index) => diagram.stations[index % diagram.stations.length].id,
    )
    fc.pre(from !== to)
    const { trains } = await get(`/trains/between?from=${from}&to=${to}`)
    const { departures } = await get(`/departures?stopId=${from}`)
    const boardEndMs =
      departures.length < 10 ? Infinity : Date.parse(leaving(departures.at(-1)).departAt)

    for (const ride of trains.filter(({ skips }) => skips !== 'to')) {
      const { stops } = await get(`/trips/${ride.tripId}?date=${ride.serviceDate}`)
      const [board, alight] = [from, to].map((id) =>
        stops.find(({ stationId }) => stationId === id),
      )
      expect(ride).toMatchObject(leaving(board))
      expect(board.passed).toBe(false)
      if (!ride.skips)
        expect(ride.arriveAt).toBe(alight.expectedArrivalAt ?? alight.scheduledArrivalAt)
      statuses.add(ride.status)

      if (Date.parse(ride.departAt) < boardEndMs) {
        expect(ride).toMatchObject(leaving(departures.find(sameRun(ride))))
        compared.board++
      }
      if (stops[0].passed && ride.status !== 'cancelled') {
        const { status, delaySec } =
          stops.find(({ passed, expectedAt }) => !passed && expectedAt) ?? board
        const drawn = (await get(`/trains/lines/${ride.route.lineId}`)).trains.find(sameRun(ride))
        expect(drawn).toMatchObject({ status, delaySec, whereabouts: ride.whereabouts })
        compared.diagram++
      }
    }
  }

  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1000, max: 12 * MINUTE_MS }),
      fc.constantFrom(...lines),
      fc.tuple(fc.nat(), fc.nat()),
      agrees,
    ),
    // The clock only goes forwards, so a failure cannot be shrunk.
    { seed: 7, numRuns: 180, endOnFailure: true },
  )
  expect([...statuses]).toEqual(
    expect.arrayContaining(['scheduled', 'on_time', 'late', 'cancelled']),
  )
  expect(Math.min(compared.board, compared.diagram)).toBeGreaterThan(50)
})
