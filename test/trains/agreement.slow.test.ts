import { MINUTE_MS, secFromIso, secFromMs } from '@halfpast/contract/time'
import fc from 'fast-check'
import { expect, onTestFinished, test } from 'vitest'

import { arrivalAt } from '@/utils/trip/arrival'

import { emptyFeeds } from '../../dev/simulator/feeds'
import { startStack } from '../support/stack'
import { unreliableFeed } from './unreliableFeed'

const LIVE = ['on_time', 'late', 'early']
const OLDEST_EVIDENCE_SEC = 300
const ARRIVAL_EVIDENCE_SEC = 180

const sameRun = (run) => (other) =>
  other.tripId === run.tripId && other.serviceDate === run.serviceDate
const leaving = ({ departAt, expectedAt, scheduledAt, status, delaySec, lastSeenLateSec }) => ({
  departAt: departAt ?? expectedAt ?? scheduledAt,
  status,
  delaySec,
  lastSeenLateSec,
})

const expectStateOfDiagram = ({ line, trains }) => {
  const tracked = trains.filter(({ status }) => LIVE.includes(status)).length
  const late = trains.filter(({ status }) => status === 'late').length
  expect(line).toMatchObject({ running: trains.length, tracked })
  if (line.reason.kind === 'late') expect(line.reason.count).toBe(late)
  if (line.state.endsWith('closed')) return
  const isDisturbed = late + line.cancellations.length > 0
  expect(line.state.endsWith('delays')).toBe(isDisturbed)
  expect(line.state === 'on_time').toBe(!isDisturbed && tracked > 0 && tracked * 2 >= trains.length)
}

const expectEvidence = ({ tripId, stops, estimate }, said, nowSec) => {
  const silenceAround = (sec) =>
    Math.min(...(said.stamps.get(tripId) ?? []).map((stamp) => Math.abs(sec - stamp)))
  for (const stop of stops) {
    const { stopId, status, arrivedAt, passed } = stop
    const { call, tense } = arrivalAt(stop)
    if (LIVE.includes(status) && !passed && estimate.source !== 'incoming')
      expect(silenceAround(nowSec)).toBeLessThanOrEqual(OLDEST_EVIDENCE_SEC)
    if (said.withdrawn.has(tripId) || said.withdrawn.has(`${tripId} ${stopId}`))
      expect([status, arrivedAt]).toEqual(['cancelled', undefined])
    if (tense === 'wasDue') expect(LIVE).not.toContain(call.status)
    if (tense === 'arrived') {
      expect(silenceAround(secFromIso(arrivedAt))).toBeLessThanOrEqual(ARRIVAL_EVIDENCE_SEC)
      expect(secFromIso(arrivedAt)).toBeLessThanOrEqual(nowSec)
    }
  }
}

test.each([
  ['2027-03-02T05:30:00+10:30', 7],
  ['2027-03-06T07:00:00+10:30', 8],
])(
  'through a simulated day with outages from %s, replies agree and claim only what was seen',
  async (at, seed) => {
    const stack = await startStack({ at, feeds: emptyFeeds })
    onTestFinished(stack.close)
    const { get } = stack
    const feed = unreliableFeed(stack.context.timetable.current())
    await stack.setFeeds(feed.serve)
    const { lines } = await get('/trains/lines')
    const met = new Set()
    const compared = { board: 0, diagram: 0 }
    const followed = []

    const tripOf = async ({ tripId, serviceDate }) => {
      const trip = await get(`/trips/${tripId}?date=${serviceDate}`)
      expectEvidence(trip, feed.said, secFromMs(stack.clock.now()))
      met.add(arrivalAt(trip.stops.at(-1)).tense)
      return trip
    }

    const agrees = async (health, stepsMs, line, [one, other]) => {
      feed.health = health
      for (const stepMs of stepsMs) await stack.advance(stepMs)
      const diagram = await get(`/trains/lines/${line.id}`)
      expectStateOfDiagram(diagram)
      expect((await get('/trains/lines')).lines).toContainEqual(diagram.line)
      met.add(diagram.liveAvailable ? diagram.line.state : 'outage')
      for (const run of [...diagram.trains, ...followed.slice(-8)]) await tripOf(run)
      followed.push(...diagram.trains.slice(0, 1))

      const [from, to] = [one, other].map(
        (index) => diagram.stations[index % diagram.stations.length].id,
      )
      fc.pre(from !== to)
      const { trains } = await get(`/trains/between?from=${from}&to=${to}`)
      const { departures } = await get(`/departures?stopId=${from}`)
      const boardEndMs =
        departures.length < 10 ? Infinity : Date.parse(leaving(departures.at(-1)).departAt)

      for (const ride of trains.filter(({ skips }) => skips !== 'to')) {
        const { stops } = await tripOf(ride)
        const [board, alight] = [from, to].map((id) =>
          stops.find(({ stationId }) => stationId === id),
        )
        expect(leaving(ride)).toEqual(leaving(board))
        expect(board.passed).toBe(false)
        if (!ride.skips)
          expect(ride.arriveAt).toBe(alight.expectedArrivalAt ?? alight.scheduledArrivalAt)
        if (ride.status !== 'cancelled') expect(alight.skipped).toBe(false)
        met.add(ride.lastSeenLateSec ? 'last seen late' : `a train ${ride.status}`)

        if (Date.parse(ride.departAt) < boardEndMs) {
          expect(leaving(ride)).toEqual(leaving(departures.find(sameRun(ride))))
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
        fc.constantFrom('sound', 'sound', 'sound', 'empty', 'frozen'),
        fc.array(fc.noBias(fc.integer({ min: 1000, max: 2 * MINUTE_MS })), {
          minLength: 1,
          maxLength: 8,
        }),
        fc.constantFrom(...lines),
        fc.tuple(fc.nat(), fc.nat()),
        agrees,
      ),
      // The clock only goes forwards, so a failure cannot be shrunk.
      { seed, numRuns: 140, endOnFailure: true },
    )
    expect([...met]).toEqual(
      expect.arrayContaining([
        ...['scheduled', 'on_time', 'late', 'cancelled'].map((status) => `a train ${status}`),
        'on_time',
        'minor_delays',
        'outage',
        'last seen late',
        'arrived',
        'wasDue',
      ]),
    )
    expect(Math.min(compared.board, compared.diagram)).toBeGreaterThan(50)
  },
)
