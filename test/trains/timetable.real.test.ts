import { boardOf } from '@halfpast/server/boards/board'
import { trainsBetween } from '@halfpast/server/trains/between'
import { allLines } from '@halfpast/server/trains/lineStatus'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'

import { searchStations } from '@/utils/trains/stationSearch'

import { secOf } from '../support/realtime'
import { RECORDED_SEC } from '../support/recording'
import { startStack } from '../support/stack'
import { momentOf } from './support'

const data = process.env.REAL_DATA_DIR
const [ADELAIDE, MAWSON_LAKES, SALISBURY] = ['6665', '50069', '50074']
const [BRIGHTON, CROYDON] = ['50013', '50039']

describe.skipIf(!data)('the real timetable (skipped without REAL_DATA_DIR)', () => {
  let stack
  beforeAll(async () => {
    stack = await startStack({
      data,
      at: RECORDED_SEC * 1000,
      feeds: 'recorded',
      settings: { STREETS_FILE: undefined, PLACES_FILE: undefined },
    })
  })
  afterAll(() => stack.close())
  const momentAt = (at) => momentOf({ at }, stack.context.timetable.current())

  test.each([
    ['2026-10-02 17:00', ''],
    ['2026-10-03 03:00', 'Gawler closed GA1,GA2 to 2026-10-05'],
    ['2026-10-04 12:00', 'Gawler closed GA1,GA2 to 2026-10-05'],
    ['2026-10-06 06:00', ''],
    ['2026-10-09 19:30', ''],
    [
      '2026-10-09 22:00',
      'Outer Harbor closed H1 to 2026-10-11; Port Dock closed H1 to 2026-10-11; Grange closed G1 to 2026-10-11',
    ],
    ['2026-10-21 12:00', ''],
  ])('closures at %s', async (at, expected) => {
    const closed = allLines(await momentAt(at)).filter(({ state }) => state.endsWith('closed'))
    expect(
      closed
        .map(({ name, state, reason }) => `${name} ${state} ${reason.buses} to ${reason.lastDate}`)
        .join('; '),
    ).toBe(expected)
  })

  test.each(['20:10', '20:25', '20:45'])(
    'at %s on 9 October the closure is in force, though the last trains are still out',
    async (time) => {
      const lines = allLines(await momentAt(`2026-10-09 ${time}`))
      expect(lines.find(({ id }) => id === 'outer-harbor')).toMatchObject({
        state: 'part_closed',
        reason: { kind: 'replaced', buses: ['H1'] },
        comingReplacements: [],
      })
    },
  )

  test("a closed station's board gives the closure, and where and when its buses leave", async () => {
    const moment = await momentAt('2026-10-03 10:00')
    const { departures, nextAt, substitute } = boardOf(moment, MAWSON_LAKES, moment.nowSec)
    expect([departures, nextAt.slice(0, 10)]).toEqual([[], '2026-10-06'])
    expect(substitute.closures).toMatchObject([{ lines: ['Gawler'], buses: ['GA1', 'GA2'] }])
    expect(
      new Set(
        substitute.departures.map((bus) => `${bus.route.name} ${bus.headsign}: ${bus.stop.name}`),
      ),
    ).toEqual(
      new Set([
        'GA1 City: Stop Temp Mawson Interchange',
        'GA2 City: Zone C Mawson Interchange',
        'GA1 Gawler Central: Zone C Mawson Interchange',
        'GA2 Gawler: Zone C Mawson Interchange',
      ]),
    )
    expect(trainsBetween(moment, SALISBURY, BRIGHTON).substitute).toMatchObject({
      lines: ['Gawler'],
      stop: { name: 'Zone A Salisbury Interchange - West Side' },
    })
  })

  test('city-bound buses only set down at Croydon', async () => {
    const moment = await momentAt('2026-10-10 10:00')
    expect(trainsBetween(moment, CROYDON, ADELAIDE).substitute).toMatchObject({
      rides: [],
      setDownOnly: ['City'],
    })
    expect(trainsBetween(moment, ADELAIDE, CROYDON).substitute.setDownOnly).toEqual([])
    expect(boardOf(moment, CROYDON, moment.nowSec).substitute).toMatchObject({
      closures: [{ lines: ['Outer Harbor', 'Port Dock'] }, { lines: ['Grange'] }],
      setDownOnly: ['City'],
    })
  })

  test("Adelaide's evening board can be narrowed to a line that its ten rows miss", async () => {
    const moment = await momentAt('2027-02-10 17:10')
    const names = (choice) =>
      boardOf(moment, ADELAIDE, moment.nowSec, choice).departures.map(({ route }) => route.name)
    expect(names()).not.toContain('Port Dock')
    expect(new Set(names({ routeId: 'PTDOCK' }))).toEqual(new Set(['Port Dock']))
  })

  test('a closed pair names where each substitute stops, and the first train after', async () => {
    const { trains, later, substitute } = trainsBetween(
      await momentAt('2026-10-03 12:00'),
      MAWSON_LAKES,
      ADELAIDE,
    )
    expect(trains).toEqual([])
    expect(later.departAt).toBe('2026-10-06T05:45:00+10:30')
    expect(
      substitute.rides.slice(0, 2).map(({ route, board }) => `${route.name} ${board.name}`),
    ).toEqual(['GA2 Zone C Mawson Interchange', 'GA1 Stop Temp Mawson Interchange'])
  })

  test('a pair on shared track gets the buses of all its lines', async () => {
    const woodville = (await stack.get('/trains/stations')).stations.find(
      ({ name }) => name === 'Woodville',
    )
    expect(
      trainsBetween(await momentAt('2026-10-10 12:00'), ADELAIDE, woodville.id).substitute.buses,
    ).toEqual(['G1', 'H1'])
  })

  test("in the recording, Belair's night works are listed but close nothing", async () => {
    const { lines } = await stack.get('/trains/lines')
    expect(lines).toHaveLength(8)
    expect(lines.filter(({ state }) => state.endsWith('closed') || state === 'no_data')).toEqual([])
    expect(lines.find(({ id }) => id === 'belair').announcedWorks).toEqual([
      expect.stringContaining('Night Closures'),
    ])
  })

  test.each([
    ['Grange', 'Grange'],
    ['city', 'Adelaide'],
    ['glenelg', 'Stop 17 Moseley Square'],
    ['showgrounds', 'Adelaide Showground'],
    ['pt adelaide', 'Port Adelaide'],
    ['RAH', 'Royal Adelaide Hospital'],
  ])('the picker takes "%s" for %s', async (text, name) => {
    const [first] = searchStations(await stack.get('/trains/stations'), text, () => false)
    expect(first.station.name).toBe(name)
  })

  test('the picker takes each railway station for its own name', async () => {
    const list = await stack.get('/trains/stations')
    for (const station of list.stations.filter(({ mode }) => mode === 'train'))
      expect(searchStations(list, station.name, () => false)[0].station).toBe(station)
  })

  test("the tram's diagram has its two branches", async () => {
    const { stations, links } = await stack.get('/trains/lines/tram')
    const forks = links
      .map((link) => link.map((row) => stations[row]))
      .filter(([a, b]) => a.lane !== b.lane)
    expect(forks.map(([a, b]) => `${a.name} - ${b.name}`)).toEqual([
      'Rundle Mall - Festival Plaza',
      'Art Gallery - Adelaide Railway Station',
    ])
  })

  test('a refresh of the Trains tab with two pairs is under 3 kB compressed', async () => {
    const urls = [
      '/trains/lines',
      `/trains/between?from=${MAWSON_LAKES}&to=${ADELAIDE}`,
      '/trains/between?from=50096&to=50115',
    ]
    const replies = await Promise.all(
      urls.map((url) => stack.app.inject({ url, headers: { 'accept-encoding': 'gzip' } })),
    )
    expect(
      replies.map(({ statusCode, headers }) => `${statusCode} ${headers['content-encoding']}`),
    ).toEqual(urls.map(() => '200 gzip'))
    expect(replies.reduce((bytes, { rawPayload }) => bytes + rawPayload.length, 0)).toBeLessThan(
      3000,
    )
  })

  test('through a simulated peak, each summary counts the trains on its diagram', async () => {
    await stack.setFeeds('simulated')
    let lateTrains = 0
    for (const time of ['07:05', '07:40', '08:10', '08:39']) {
      await stack.advance(secOf(`2027-02-10 ${time}`) * 1000 - stack.clock.now())
      for (const { id } of (await stack.get('/trains/lines')).lines) {
        const { line, trains } = await stack.get(`/trains/lines/${id}`)
        const late = trains.filter(({ status }) => status === 'late').length
        expect(line.running).toBe(trains.length)
        if (line.reason.kind !== 'cancelled')
          expect(line.reason.kind === 'late' ? line.reason.count : 0).toBe(late)
        lateTrains += late
      }
    }
    expect(lateTrains).toBeGreaterThan(5)
  })
})
