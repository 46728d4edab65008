import { describe, expect, test } from 'vitest'

import { lineOf, planOn, replyOn } from './planOn'

describe('walks are never chained', () => {
  const street = (metersPastA: number) => `
    stop A
    stop B near=A north=${metersPastA / 1.3}
    stop Far near=A east=9000
    stop Other near=A east=5000
    route H20 days=tue
      B     Far
      09:00 09:20
    route H21 days=tue
      A     Other
      09:00 09:20`

  test('so 1,800 m cannot be split in two', async () => {
    expect(await planOn(street(600), 'A 1200s to Far at 08:00')).toEqual([])
  })

  test('and 1,300 m is one leg of 1,000 s, which starts as late as it can', async () => {
    const { itineraries } = await replyOn(street(100), 'A 1200s to Far at 08:00')
    expect(itineraries.map(lineOf)).toEqual(['walk 1300 > B 09:00 H20 Far 09:20'])
    expect(itineraries[0]).toMatchObject({
      departAt: '2027-03-02T08:43:20+10:30',
      walkMeters: 1300,
      durationMin: 37,
    })
  })
})

test('an early arrival on foot does not displace the bus from which a rider may walk on', async () => {
  const network = `
    route 1 days=tue
      A     B
      08:00 08:10
    stop C near=B north=500
    route 2 days=tue
      A     C
      08:00 08:30`
  expect(await planOn(network, 'A to C 1000n at 07:55')).toEqual(['A 08:00 2 C 08:30 > walk 1000'])
})

describe('walking all the way', () => {
  const network = `
    route 1 days=tue
      A     B
      06:00 06:10`

  test('is offered up to 1,500 m, under any filter', async () => {
    expect(await planOn(network, 'A to A 1500n at 08:00', { modeFilter: 'train' })).toEqual([
      'walk 1500',
    ])
    expect(await planOn(network, 'A to A 1501n at 08:00')).toEqual([])
  })

  test('ends at the time to arrive by', async () => {
    expect((await replyOn(network, 'A to A 780n by 09:00')).itineraries).toMatchObject([
      {
        departAt: '2027-03-02T08:50:00+10:30',
        arriveAt: '2027-03-02T09:00:00+10:30',
        transfers: 0,
      },
    ])
  })

  test('beats a bus that takes longer and is further to walk to', async () => {
    const detour = `
      stop A
      stop B near=A north=1000
      route 1 days=tue
        A     B
        08:15 08:18`
    expect(await planOn(detour, 'A 450n to B 450s at 08:00')).toEqual(['walk 400'])
  })
})

describe('a place that names a stop', () => {
  const network = `
    station Paradise
    stop P1 parent=Paradise near=Paradise east=40
    stop P2 parent=Paradise near=Paradise east=-40
    stop Road near=Paradise north=200
    route 500 days=tue
      P1    City
      08:04 08:20
    route 541 days=tue
      P2    City
      08:14 08:30
    route 174 days=tue
      Road  City
      08:25 08:50`

  test('stands for every stop of its station, and may walk to others', async () => {
    expect(await planOn(network, 'Paradise to City at 08:04')).toEqual([
      'P1 08:04 500 City 08:20',
      'P2 08:14 541 City 08:30',
      'walk 260 > Road 08:25 174 City 08:50',
    ])
  })

  test('is the same place as one of its own platforms', async () => {
    await expect(planOn(network, 'Paradise to P2 at 08:00')).rejects.toMatchObject({
      code: 'same_place',
    })
  })
})
