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
      08:20   08:38
    route 222 days=tue
      Corner Work
      08:05  08:40
    route 1 days=tue
      Home  Hub
      08:01 08:10  every=3 until=08:16
    stop Hub2 near=Hub north=300
    route 2 days=tue
      Hub2  Work
      08:18 08:28  every=3 until=08:33`

  test.each([
    ['fastest', 'Home 08:01 1 Hub 08:10 > walk 390 > Hub2 08:18 2 Work 08:28'],
    ['less_walking', 'walk 200 > Corner 08:05 222 Work 08:40'],
    ['fewer_transfers', 'walk 900 > Station 08:20 GAW Work 08:38'],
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
      'walk 900 > Station 08:20 GAW Work 08:38',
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
    expect(await planOn(network, 'A to Door at 08:05'), 'even as the first to arrive').toEqual([
      direct[1],
    ])
  })

  test.each([
    ['08:29:29', 2],
    ['08:29:31', 1],
  ])(
    'saving 390 m with a transfer, to arrive at %s in place of 08:15, leaves %i',
    async (at, count) => {
      // At 5 minutes for each 100 m, that is worth the transfer and 14.5 minutes.
      const network = `
      route 1 days=tue
        A     B
        08:00 08:10
      stop C near=B north=300
      route 2 days=tue
        B     C
        08:20 ${at}`
      const lines = await planOn(network, 'A to C at 07:55', { priority: 'less_walking' })
      expect(lines).toHaveLength(count)
      expect(lines.at(-1)).toBe('A 08:00 1 B 08:10 > walk 390')
    },
  )

  test('Less walking does not wait 20 minutes to save 130 m, though Fastest lists that trip', async () => {
    const network = `${best}
      stop Near near=Door east=100
      route 1 days=tue
        A     Near
        07:40 07:50`
    const sooner = 'A 07:40 1 Near 07:50 > walk 130'
    expect(await planOn(network, 'A to Door at 07:35', { priority: 'less_walking' })).toEqual([
      sooner,
    ])
    expect(await planOn(network, 'A to Door at 07:35')).toEqual([sooner, direct[0]])
  })

  test.each([
    ['08:45:01', false],
    ['08:45', true],
  ])(
    'riding into town and out again, to arrive at %s in place of 08:50, is offered: %s',
    async (at, isOffered) => {
      const network = `
      stop Town
      route OUT train days=tue
        Town  Home  Beach
        08:10 -     ${at}
        08:01 08:05 08:50
      route IN train days=tue
        Home  Town
        08:00 08:04`
      const lines = await planOn(network, 'Home to Beach at 07:55')
      expect(lines.some((line) => line.includes('Town'))).toBe(isOffered)
    },
  )

  test.each(['at 07:55', 'by 09:00'])(
    'a rider crosses the road rather than ride on and back (%s)',
    async (when) => {
      const network = `
      stop Town
      stop Fork
      stop Across near=Fork north=30
      stop A near=Fork east=3000
      stop B near=Fork north=3000
      route 1 days=tue
        A     Fork  Town
        08:00 08:10 08:15
      route 2 days=tue
        Town  Across B
        08:20 08:25  08:35`
      expect(await planOn(network, `A to B ${when}`)).toEqual([
        'A 08:00 1 Fork 08:10 > walk 39 > Across 08:25 2 B 08:35',
      ])
    },
  )

  test('a rider changes at the interchange, though the next bus passes a few streets from the first', async () => {
    const network = `
      stop Fork
      stop Hub near=Fork east=-2000
      stop Behind near=Fork north=220
      stop A near=Fork east=3000
      stop B near=Fork north=3000
      route 1 days=tue
        A     Fork  Hub
        08:00 08:10 08:15
      route 2 days=tue
        Hub   Behind B
        08:20 08:25  08:35`
    expect(await planOn(network, 'A to B at 07:55')).toEqual([
      'A 08:00 1 Hub 08:15 > Hub 08:20 2 B 08:35',
    ])
  })

  test('a train that runs through a level crossing on its feeder’s route does not double back', async () => {
    const network = `
      stop Crossing
      stop Home near=Crossing east=2000
      stop Road near=Home north=100
      stop Station near=Crossing north=2000
      stop City near=Crossing north=-15000
      route 404 days=tue
        Home  Crossing Station
        08:00 08:04    08:10
      route 411 days=tue
        Road  Station
        08:03 08:10
      route GAW train days=tue
        Station City
        08:15   08:40`
    expect((await planOn(network, 'Home to City by 08:45', { priority: 'less_walking' }))[0]).toBe(
      'Home 08:00 404 Station 08:10 > Station 08:15 GAW City 08:40',
    )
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
      '09:10',
    ])
  })

  test('one pair of buses makes one card, in the form that suits the priority', async () => {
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
    ])
    expect(await planOn(network, 'A to D at 07:55', { priority: 'less_walking' })).toEqual([
      'A 08:00 1 B1 08:05 > walk 65 > C1 08:15 2 D4 08:58',
      // Only the recommended option may repeat a vehicle.
      'A 08:00 1 B1 08:05 > walk 65 > C1 08:15 2 D1 08:40 > walk 780',
    ])
  })
})

test('places go to different ways before later departures, and numbers that link the same stops are one way', async () => {
  const corridor = [1, 2, 3, 4, 5, 6].map(
    (n) => `route 50${n} days=tue \n A B \n 08:${6 + 4 * n} 08:${26 + 4 * n}`,
  )
  const network = `${corridor.join('\n')}
    route GAW train days=tue
      A     B
      08:38 08:53`
  const { itineraries } = await replyOn(network, 'A to B at 08:00')
  expect(itineraries.map(({ legs }) => legs[0].routeId)).toEqual([
    '501',
    '502',
    '503',
    '504',
    'GAW',
  ])
  expect(itineraries[0].again.map(({ boardAt }) => boardAt.slice(11, 16))).toEqual([
    '08:14',
    '08:18',
  ])
})

describe('a frequent tram', () => {
  const tram = `
    stop A
    stop B near=A east=9000
    stop Road near=A north=200
    route GLNELG tram days=tue
      A     B
      08:05 08:38  every=5 until=09:00`
  const routesOn = async (network, choices) =>
    (await planOn(network, 'A to B at 08:00', choices)).map((line) => line.split(' ').at(-3))

  test('leaves a place for a bus that it beats on every count, unless that is far worse', async () => {
    const withBus = (arrival) => `${tram} \n route 265 days=tue \n Road B \n 08:14 ${arrival}`
    expect(await routesOn(withBus('08:53'))).toEqual([...Array(4).fill('GLNELG'), '265'])
    expect(await routesOn(withBus('09:05'))).toEqual(Array(5).fill('GLNELG'))
  })

  test('leaves a place for a bus that is nearly as good, except under Less walking', async () => {
    const network = `${tram} \n route 265 days=tue \n Road B \n 08:15 08:47`
    expect(await routesOn(network, { priority: 'fewer_transfers' })).toContain('265')
    expect(await routesOn(network, { priority: 'less_walking' })).not.toContain('265')
  })
})

test('nobody takes four vehicles the long way round to save a walk, though they would a short way', async () => {
  const network = (east) => `
    stop A
    stop Door near=A north=4000
    stop Far near=Door north=-1100
    stop P near=A east=${east} north=1000
    stop Q near=P north=1000
    stop R near=Q north=600
    route 1 days=tue \n A Far \n 08:00 08:10
    route 2 days=tue \n A P \n 08:00 08:15
    route 3 days=tue \n P Q \n 08:20 08:25
    route 4 days=tue \n Q R \n 08:30 08:32
    route 5 days=tue \n R Door \n 08:36 08:50`
  const transfersOn = async (east) => {
    const reply = await replyOn(network(east), 'A to Door at 07:55', { priority: 'less_walking' })
    return reply.itineraries.map(({ transfers }) => transfers)
  }
  expect([await transfersOn(5000), await transfersOn(500)]).toEqual([[0], [3, 0]])
})

test('a poor trip is not listed because a better one leaves just outside the window', async () => {
  const network = `
    stop A
    stop B near=A east=9000
    route 1 days=tue
      A     B
      08:00 08:20
      08:35 08:55
    route 2 days=tue \n A C \n 08:10 08:25
    route 3 days=tue \n C B \n 08:35 08:54`
  expect(await planOn(network, 'A to B at 07:55', { priority: 'less_walking' })).toEqual([
    'A 08:00 1 B 08:20',
  ])
})

test.each([
  ['at 07:50', ['08:28:20 08:30 09:10:00', '08:58:20 09:00 09:40:00']],
  ['by 09:45', ['08:28:20 08:30 09:10:00', '07:58:20 08:00 08:40:00']],
])('the same way goes again only when its connection does (%s)', async (when, expected) => {
  const network = `
    route 411 days=tue
      A     B
      07:50 08:00  every=10 until=09:30
    route GAW train days=tue
      B     C
      08:15 08:40  every=30 until=09:45`
  const { itineraries } = await replyOn(network, `A 130n to C ${when}`)
  const { again } = itineraries.find(({ preference }) => preference === 0)
  expect(
    again.map(
      ({ departAt, boardAt, arriveAt }) =>
        `${departAt.slice(11, 19)} ${boardAt.slice(11, 16)} ${arriveAt.slice(11, 19)}`,
    ),
  ).toEqual(expected)
})

test('a crawl through the night is no later departure', async () => {
  const network = `
    route 1 days=tue
      A     B
      23:30 23:55
    route N1 days=wed
      A     B
      02:00 05:30
    route 2 days=wed
      A     B
      06:30 06:55`
  expect(await planOn(network, 'A to B at 23:10')).toEqual([
    'A 23:30 1 B 23:55',
    'A 06:30 2 B 06:55',
  ])
})

test.each([
  ['25:17', 1],
  ['24:15', 2],
])('a last trip that arrives at %s, after one of 45 minutes, leaves %i', async (at, count) => {
  const network = `
    route 1 days=tue \n A B \n 22:30 23:15
    route 2 days=tue \n A B \n 22:45 ${at}`
  expect(await planOn(network, 'A to B at 22:10')).toHaveLength(count)
})

test('the next train shows the way to it that the first train’s card does not', async () => {
  const network = `
    stop Station
    stop City near=Station north=20000
    stop Work near=City north=700
    route GAW train days=tue
      Station City
      08:00   08:30  every=15 until=09:00
    route 99 days=tue
      City  Work
      08:42 08:47  every=15 until=09:42`
  const lines = await planOn(network, 'Station to Work at 07:55')
  expect(lines.map((line) => line.includes(' 99 '))).toEqual([false, true, false, false, false])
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
