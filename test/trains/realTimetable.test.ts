import { trainsBetween } from '@halfpast/server/trains/between'
import { allLines } from '@halfpast/server/trains/lineStatus'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'

import { RECORDED_SEC } from '../support/recording'
import { startStack } from '../support/stack'
import { momentOf } from './support'

const data = process.env.REAL_DATA_DIR
const [ADELAIDE, MAWSON_LAKES] = ['6665', '50069']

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
})
