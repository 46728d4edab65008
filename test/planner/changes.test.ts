import { describe, expect, test } from 'vitest'

import { lineOf, planOn, replyOn } from './planOn'

const ONCE = 'service once days=tue from=2027-03-02 to=2027-03-02'

describe.each(['at 07:55', 'by 12:00'])('planning %s', (when) => {
  const throughRunning = (leaves: string, block: string) => `${ONCE}
    route H30 service=once
      Henley City
      08:00  08:20  block=b1
    route H20 service=once
      City      Norwood
      ${leaves} 08:45  block=${block}`

  test('staying aboard is no transfer and needs no margin', async () => {
    const { itineraries } = await replyOn(
      throughRunning('08:21', 'b1'),
      `Henley to Norwood ${when}`,
    )
    expect(itineraries.map(lineOf)).toEqual([
      'Henley 08:00 H30 City 08:20 > stay City 08:21 H20 Norwood 08:45',
    ])
    expect(itineraries[0]).toMatchObject({ transfers: 0, legs: [{}, { tightChange: null }] })
  })

  test.each([
    ['08:21', 'b2', []],
    ['08:21:59', 'b2', []],
    ['08:22', 'b2', [1]],
    ['08:30', 'b1', [0]],
    ['08:30:01', 'b1', [1]],
  ])('a bus that goes on at %s in block %s makes %j transfers', async (leaves, block, expected) => {
    const { itineraries } = await replyOn(
      throughRunning(leaves, block),
      `Henley to Norwood ${when}`,
    )
    expect(itineraries.map(({ transfers }) => transfers)).toEqual(expected)
  })

  test('a rider lets one bus go when only the next runs through', async () => {
    const network = `${ONCE}
      route 1 service=once
        A     B
        08:00 08:10
      route 2 service=once
        B     C
        08:15 08:25
        08:20 08:30  block=b1
      route 3 service=once
        C     D
        08:30 08:40  block=b1`
    expect(await planOn(network, `A to D ${when}`)).toEqual([
      'A 08:00 1 B 08:10 > B 08:20 2 C 08:30 > stay C 08:30 3 D 08:40',
    ])
  })

  test('a change takes its walk and two minutes', async () => {
    const network = `${ONCE}
      route 1 service=once
        A     B
        08:00 08:10
      stop C near=B north=300
      route 2 service=once
        C        D
        08:16:59 08:30
        08:17    08:40`
    expect(await planOn(network, `A to D ${when}`)).toEqual([
      'A 08:00 1 B 08:10 > walk 390 > C 08:17 2 D 08:40',
    ])
  })

  test.each([
    ['09:10', 1],
    ['09:10:01', 0],
  ])('a wait from 08:10 to %s leaves %i options', async (leaves, count) => {
    const network = `${ONCE}
      route 1 service=once
        A     B
        08:00 08:10
      route 2 service=once
        B         C
        ${leaves} 09:30`
    expect(await planOn(network, `A to C ${when}`)).toHaveLength(count)
  })

  test('a rider takes the first tram that comes between two rarer rides', async () => {
    const network = `${ONCE}
      route 1 service=once
        A     B
        08:00 08:10
      route T tram service=once
        B     C
        08:15 08:20  every=5 until=08:50
      route 2 service=once
        C     D
        08:45 09:00`
    expect(await planOn(network, `A to D ${when}`)).toEqual([
      'A 08:00 1 B 08:10 > B 08:15 T C 08:20 > C 08:45 2 D 09:00',
    ])
  })

  test.each([
    ['2,B,B,600', ['A 08:00 1 B 08:10 > B 08:20 2 C 08:30']],
    ['3,B,B,', []],
  ])('the row "%s" of transfers.txt is kept to', async (row, expected) => {
    const network = `${ONCE}
      route 1 service=once
        A     B
        08:00 08:10
      route 2 service=once
        B     C
        08:15 08:25
        08:20 08:30`
    const files = {
      'transfers.txt': `transfer_type,from_stop_id,to_stop_id,min_transfer_time\n${row}`,
    }
    expect(await planOn(network, `A to C ${when}`, { files })).toEqual(expected)
  })

  test('four transfers are allowed, and five are not', async () => {
    const hops = [0, 1, 2, 3, 4, 5].map(
      (hop) => `route R${hop} service=once \n S${hop} S${hop + 1} \n 08:${hop}0 08:${hop}5`,
    )
    const network = [ONCE, ...hops].join('\n')
    expect((await replyOn(network, `S0 to S5 ${when}`)).itineraries).toMatchObject([
      { transfers: 4 },
    ])
    expect(await planOn(network, `S0 to S6 ${when}`)).toEqual([])
  })
})

describe('a tight change', () => {
  const changeOnto = async (trips: string) => {
    const network = `${ONCE}
      route GAW train service=once
        A     B
        08:00 08:20
      route GLNELG tram service=once
        B     C
        ${trips}`
    return (await replyOn(network, 'A to C 130n at 07:55')).itineraries[0]!.legs[1]
  }

  test('says when a rider who misses it arrives', async () => {
    expect(await changeOnto('08:22:30 08:30 \n 08:35 08:43')).toMatchObject({
      tightChange: { spareSec: 150, arriveAtIfMissed: '2027-03-02T08:44:40+10:30' },
    })
  })

  test('counts walking the rest of the way', async () => {
    const trips = '08:22:30 08:25 \n 08:45 08:48 \n stop C near=B north=900'
    expect(await changeOnto(trips)).toMatchObject({
      tightChange: { arriveAtIfMissed: '2027-03-02T08:39:10+10:30' },
    })
  })

  test('is not worth a warning when missing it costs under ten minutes', async () => {
    expect(await changeOnto('08:22:30 08:30 \n 08:32 08:39:59')).toMatchObject({
      tightChange: null,
    })
    expect(await changeOnto('08:22:30 08:30 \n 08:32 08:40')).toMatchObject({
      tightChange: { spareSec: 150 },
    })
  })

  test('says when nothing follows', async () => {
    expect(await changeOnto('08:23 08:30')).toMatchObject({
      tightChange: { spareSec: 180, arriveAtIfMissed: null },
    })
  })

  test('is one with three minutes or less', async () => {
    expect(await changeOnto('08:23:01 08:30')).toMatchObject({ tightChange: null })
  })
})
