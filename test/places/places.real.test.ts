import { parseQuestion } from '@halfpast/server/assistant/parse'
import { LANDMARKS } from '@halfpast/server/places/landmarks'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'

import { misreadBy } from '../assistant/questions'
import { startStack } from '../support/stack'
import { placesOn } from './support'

const data = process.env.REAL_DATA_DIR
const LOCALITIES = [
  'Adelaide city centre',
  'Glenelg',
  'Norwood',
  'Port Adelaide',
  'Elizabeth',
  'North Adelaide',
  'Modbury',
  'Adelaide Airport',
]

describe.skipIf(!data)('on real data (skipped without REAL_DATA_DIR)', () => {
  let stack
  beforeAll(async () => {
    stack = await startStack({ data, feeds: 'recorded', at: '2026-10-21T14:43:10+10:30' })
  })
  afterAll(() => stack.close())

  const find = async (text) => (await stack.post('/places/search', { text })).places[0]
  const walk = async (from, to) => (await stack.post('/walk', { from, to })).walk

  test.each(LOCALITIES)('%s comes first, with the places file and without', async (name) => {
    const feedOnly = placesOn(stack.context.timetable.current())
    expect(feedOnly.search(name)[0].place).toEqual(await find(name.toLowerCase()))
    expect((await find(name)).name).toBe(name)
  })

  test.each([
    ['cnr pulteney and rundle', 'Pulteney Street & Rundle Street', 'Adelaide'],
    ['woolies norwood', 'Woolworths', 'Supermarket · Leabrook'],
    ['the footy', 'Adelaide Oval', 'North Adelaide'],
    ['george st', 'George Street', 'Adelaide'],
    ['100 flinders st', 'Flinders Street', 'Adelaide'],
  ])('"%s" finds %s', async (text, name, detail) => {
    expect(await find(text)).toMatchObject({ name, detail })
  })

  test.each([
    ['G10', 'G10'],
    ['190 bus', '190'],
    ['gawler line', 'GAWC'],
    ['obahn', 'M44'],
    ['free bus', '98A'],
  ])('"%s" finds the route %s', async (text, id) => {
    expect((await stack.post('/places/search', { text })).routes[0].id).toBe(id)
  })

  test('every question is read rightly', () => {
    const { places, clock } = stack.context
    expect(misreadBy((text) => parseQuestion(places, { text }, clock.now()))).toEqual([])
  })

  test('the walk from the market to the oval crosses the Torrens by a bridge', async () => {
    const { meters, steps } = await walk(await find('central market'), await find('adelaide oval'))
    expect(meters).toBeGreaterThan(1450)
    expect(meters).toBeLessThan(1700)
    expect(steps.map(({ street }) => street).join()).toContain('Bridge')
    expect(steps.length).toBeLessThan(13)
  })

  test('streets reach every landmark', async () => {
    const walks = await Promise.all(
      LANDMARKS.map(([, , lat, lon]) => walk({ lat, lon }, { lat, lon })),
    )
    expect(LANDMARKS.filter((_, i) => walks[i].approximate)).toEqual([])
  })

  test('the change between train and bus at Munno Para is short', async () => {
    const [station, stop] = [
      await find('munno para railway station'),
      await find('stop 94 munno para station'),
    ]
    expect((await walk(station, stop)).meters).toBeLessThan(330)
  })

  test('a distance beyond 1,500 m follows streets too, and a flood of them is refused', async () => {
    const ends = { from: await find('city'), to: await find('glenelg') }
    const replies = await Promise.all(Array.from({ length: 25 }, () => stack.post('/walk', ends)))
    expect(replies[0].walk.approximate).toBe(false)
    expect(replies[0].walk.meters / 1000).toBeCloseTo(10.5, 0)
    expect(replies.at(-1).error.code).toBe('walks_busy')
    expect(await stack.post('/walk', ends)).toEqual(replies[0])
  })

  test('a walk that leaves the region is refused', async () => {
    const { error } = await stack.post('/walk', {
      from: await find('zoo'),
      to: await find('whyalla'),
    })
    expect(error).toEqual({ code: 'outside_region', message: 'Outside the supported area.' })
  })
})
