import { LINES } from '@halfpast/contract/lines'
import { adelaideInstant } from '@halfpast/contract/time'
import { departureSec, routeOfTrip } from '@halfpast/server/timetable/trips'
import bindings from 'gtfs-realtime-bindings'
import { afterAll, describe, expect, test } from 'vitest'

import { POPULAR_PLACES } from '@/constants/popularPlaces'

import { simulateFeeds } from '../../dev/simulator/feeds'
import { runsAround } from '../../dev/simulator/truth'
import { startStack } from '../support/stack'

const stack = await startStack()
afterAll(stack.close)
const timetable = stack.context.timetable.current()
const nowSec = stack.clock.now() / 1000

describe('the sample network', () => {
  test('has every rail and tram route', () => {
    expect([...timetable.routeIndexById.keys()]).toEqual(
      expect.arrayContaining(LINES.flatMap(({ routeIds }) => routeIds)),
    )
  })

  test.each(['08:30', '02:30'])('joins the city to each key locality at %s', async (time) => {
    const [origin, ...localities] = POPULAR_PLACES
    const askedMs = adelaideInstant('2027-03-07', time)
    for (const destination of localities) {
      const { itineraries } = await stack.post('/plan', {
        origin,
        destination,
        departAt: new Date(askedMs).toISOString(),
      })
      expect(
        (Date.parse(itineraries[0]?.arriveAt) - askedMs) / 60_000,
        destination.name,
      ).toBeLessThan(120)
    }
  })

  test('has named streets in the city', async () => {
    const { walk } = await stack.post('/walk', {
      from: { lat: -34.9215, lon: 138.598 },
      to: { lat: -34.927, lon: 138.5997 },
    })
    expect(walk.steps.map(({ street }) => street)).toEqual([
      'North Terrace',
      'King William Street',
      null,
    ])
  })
})

describe('the simulator', () => {
  test('depends only on the timetable, the time and the seed', () => {
    const feeds = simulateFeeds(timetable, nowSec + 600)
    expect(simulateFeeds({ ...timetable }, nowSec + 600)).toEqual(feeds)
    expect(simulateFeeds(timetable, nowSec + 600, 2).tripUpdates).not.toEqual(feeds.tripUpdates)
  })

  test('moves every vehicle forwards, and lets no train leave early', () => {
    for (const { trip, day, arrival, departure } of runsAround(timetable, nowSec)) {
      const times = arrival.flatMap((sec, position) => [sec, departure[position]])
      expect(times).toEqual(times.toSorted((a, b) => a - b))
      const early = departure.filter(
        (sec, at) =>
          at < departure.length - 1 && sec < day.startSec + departureSec(timetable, trip, at),
      )
      if (routeOfTrip(timetable, trip).mode === 'train') expect(early).toEqual([])
    }
  })

  test('has a cancellation, a skipped stop and an untracked trip', () => {
    const runs = runsAround(timetable, nowSec)
    expect(runs.some(({ cancelled }) => cancelled)).toBe(true)
    expect(runs.some(({ skipped }) => skipped > 0)).toBe(true)
    expect(runs.some(({ tracked }) => !tracked)).toBe(true)
  })

  test('writes trip updates as Adelaide Metro does', () => {
    const { entity } = bindings.transit_realtime.FeedMessage.decode(
      simulateFeeds(timetable, nowSec).tripUpdates,
    ).toJSON()
    const stops = entity.flatMap(({ tripUpdate }) => tripUpdate.stopTimeUpdate ?? [])
    const vehicles = entity.flatMap(({ tripUpdate }) => tripUpdate.vehicle?.id ?? [])
    expect(
      stops.filter(({ arrival, departure }) => departure || arrival?.delay !== undefined),
    ).toEqual([])
    expect(stops.filter(({ arrival }) => arrival?.time > nowSec + 40 * 60)).toEqual([])
    expect(stops.map(({ stopSequence }) => stopSequence)).toContain(999)
    expect(new Set(vehicles).size).toBeLessThan(vehicles.length)
  })

  test('reaches riders through the real server, as moving vehicles and alerts at their stops', async () => {
    const before = (await stack.get('/vehicles')).vehicles
    await stack.advance(30_000)
    const after = new Map(
      (await stack.get('/vehicles')).vehicles.map(({ tripId, lat }) => [tripId, lat]),
    )
    const moved = before.filter(({ tripId, lat }) => Math.abs(after.get(tripId) - lat) > 0.0005)
    expect(moved.length).toBeGreaterThan(before.length / 3)
    expect(before.map(({ status }) => status)).toEqual(expect.arrayContaining(['on_time', 'late']))

    const { alerts } = await stack.get('/alerts')
    expect(alerts.find(({ kind }) => kind === 'stop_moved').stopIds).toContain('6-the-parade-in')
  })
})
