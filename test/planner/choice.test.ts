import { modeFilterSchema, prioritySchema } from '@halfpast/contract/plan'
import { rankItineraries } from '@halfpast/contract/ranking'
import { describe, expect, test } from 'vitest'

import { lineOf, planOn, replyOn } from './planOn'

describe('priorities and filters', () => {
  const network = `
    stop Home
    stop Work near=Home east=9000
    stop Station near=Home north=${900 / 1.3}
    stop Corner near=Home north=${-200 / 1.3}
    stop Hub near=Home east=4000
    route GAW train days=tue
      Station Work
      08:20   08:45
    route 222 days=tue
      Corner Work
      08:05  08:50
    route 1 days=tue
      Home  Hub
      08:01 08:10  every=3 until=08:16
    stop Hub2 near=Hub north=300
    route 2 days=tue
      Hub2  Work
      08:18 08:28  every=3 until=08:33`

  test.each([
    ['fastest', 'Home 08:01 1 Hub 08:10 > walk 390 > Hub2 08:18 2 Work 08:28'],
    ['less_walking', 'walk 200 > Corner 08:05 222 Work 08:50'],
    ['fewer_transfers', 'walk 900 > Station 08:20 GAW Work 08:45'],
  ] as const)('%s puts its own best first', async (priority, best) => {
    const lines = await planOn(network, 'Home to Work at 08:00', { priority })
    expect(lines).toHaveLength(5)
    expect(lines[0]).toBe(best)
  })

  test('the train is found even where buses beat it on every count', async () => {
    const beaten = `${network}
      route X days=tue
        Home  Work
        08:20 08:30`
    expect(await planOn(beaten, 'Home to Work at 08:00', { modeFilter: 'train' })).toEqual([
      'walk 900 > Station 08:20 GAW Work 08:45',
    ])
    expect(
      await planOn(beaten, 'Home to Work at 08:00', { priority: 'fewer_transfers' }),
    ).not.toContainEqual(expect.stringContaining('GAW'))
  })

  test('a phone can work out every other list from one reply', async () => {
    const { itineraries, alternatives } = await replyOn(network, 'Home to Work at 08:00')
    for (const priority of prioritySchema.options) {
      for (const modeFilter of modeFilterSchema.options) {
        const ranked = rankItineraries([...itineraries, ...alternatives], {
          priority,
          modeFilter,
          arriveBy: false,
        })
        expect(ranked.map(lineOf)).toEqual(
          await planOn(network, 'Home to Work at 08:00', { priority, modeFilter }),
        )
      }
    }
  })

  test('a tram is not a train, and the reply offers it instead', async () => {
    const reply = await replyOn(
      'route GLNELG tram days=tue \n A B \n 08:00 08:30',
      'A to B at 07:55',
      { modeFilter: 'train' },
    )
    expect(reply).toMatchObject({
      emptyReason: 'other_modes_only',
      itineraries: [],
      alternatives: [{ offeredUnder: ['both'] }],
    })
  })
})

describe('what no person would choose', () => {
  const best = `
    stop A
    stop B
    stop Door near=B north=200
    route BEST days=tue
      A     Door
      08:00 08:10`
  const direct = ['A 08:00 BEST Door 08:10', 'A 08:20 1 B 08:30 > walk 260']

  test('a one-stop ride that saves seconds and a few metres is dropped', async () => {
    const network = `${best}
      stop C near=B north=150
      route 1 days=tue
        A     B
        08:20 08:30
      route 2 days=tue
        B     C
        08:32 08:32:20`
    expect(await planOn(network, 'A to Door at 07:55')).toEqual(direct)
    expect(
      (await planOn(network, 'A to Door at 08:05'))[0],
      'unless it is the true best',
    ).toContain('B 08:32 2 C 08:32:20')
  })

  test('Less walking keeps its true best, with the direct ride beside it', async () => {
    const network = `
      route 1 days=tue
        A     B
        08:00 08:10
      stop C near=B north=60
      route 2 days=tue
        B     C
        08:20 08:21`
    expect(await planOn(network, 'A to B 260n at 07:55', { priority: 'less_walking' })).toEqual([
      'A 08:00 1 B 08:10 > B 08:20 2 C 08:21 > walk 182',
      'A 08:00 1 B 08:10 > walk 260',
    ])
  })

  test('ways of reaching one train do not crowd out the next', async () => {
    const feeders = [1, 2, 3, 4, 5].map(
      (n) =>
        `stop F${n} near=Home north=${200 * n} \n route F${n} days=tue \n F${n} Station \n 07:${n}0 07:${n}5`,
    )
    const network = `
      stop Home
      ${feeders.join('\n')}
      F5    Station
      08:20 08:25
      route GAW train days=tue
        Station City
        08:00   08:40  every=30 until=08:30`
    expect((await planOn(network, 'Home to City at 07:00')).map((line) => line.slice(-5))).toEqual([
      '08:40',
      '08:40',
      '09:10',
    ])
  })

  test('one pair of buses makes two cards at most, however many places there are to change', async () => {
    const places = [1, 2, 3, 4]
    const network = `
      route 1 days=tue
        A     B1    B2    B3    B4
        08:00 08:05 08:10 08:15 08:20
      ${places.map((n) => `stop C${n} near=B${n} north=${50 * n}`).join('\n')}
      stop D
      ${places.map((n) => `stop D${n} near=D north=${800 - 200 * n}`).join('\n')}
      route 2 days=tue
        C1    C2    C3    C4    D1    D2    D3    D4
        08:15 08:20 08:25 08:30 08:40 08:46 08:52 08:58`
    expect(await planOn(network, 'A to D at 07:55')).toEqual([
      'A 08:00 1 B1 08:05 > walk 65 > C1 08:15 2 D1 08:40 > walk 780',
      'A 08:00 1 B1 08:05 > walk 65 > C1 08:15 2 D4 08:58',
    ])
  })
})

test.each([
  ['A 1600n to B at 07:55', 'no_stop_near_origin'],
  ['A to B 1600n at 07:55', 'no_stop_near_destination'],
  ['B to A at 07:55', 'no_service'],
])('%s has no result, for the reason %s', async (question, emptyReason) => {
  expect(await replyOn('route 1 \n A B \n 08:00 08:30', question)).toMatchObject({
    emptyReason,
    itineraries: [],
    alternatives: [],
  })
})
