import { describe, expect, test } from 'vitest'

import { lineOf, planOn, replyOn } from './planOn'

const departures = async (...given: Parameters<typeof replyOn>) =>
  (await replyOn(...given)).itineraries.map(({ departAt }) => departAt)

describe('arrive-by', () => {
  const trams = `
    route GLNELG tram
      Glenelg Victoria
      07:00   07:35  every=10 until=10:00`

  test('keeps the five that leave latest, and lists them by arrival', async () => {
    const { itineraries } = await replyOn(trams, 'Glenelg to Victoria by 09:00')
    expect(itineraries.map(({ departAt }) => departAt.slice(11, 16))).toEqual([
      '07:40',
      '07:50',
      '08:00',
      '08:10',
      '08:20',
    ])
    expect(lineOf(itineraries.find(({ preference }) => preference === 0))).toBe(
      'Glenelg 08:20 GLNELG Victoria 08:55',
    )
  })

  test('leaves out what arrives over 45 minutes before the recommended one', async () => {
    expect(
      await planOn(trams.replace('every=10', 'every=20'), 'Glenelg to Victoria by 09:00'),
    ).toEqual([
      'Glenelg 07:40 GLNELG Victoria 08:15',
      'Glenelg 08:00 GLNELG Victoria 08:35',
      'Glenelg 08:20 GLNELG Victoria 08:55',
    ])
  })

  test('counts the last walk, to the second', async () => {
    expect((await planOn(trams, 'Glenelg to Victoria 390n by 09:00')).at(-1)).toBe(
      'Glenelg 08:20 GLNELG Victoria 08:55 > walk 390',
    )
    expect((await planOn(trams, 'Glenelg to Victoria 391n by 09:00')).at(-1)).toBe(
      'Glenelg 08:10 GLNELG Victoria 08:45 > walk 391',
    )
  })
})

describe('the last service', () => {
  const belair = `
    route BEL train
      Adelaide Belair
      06:00    06:38
      23:30    24:08`

  test('comes first while it can be caught', async () => {
    for (const priority of ['fastest', 'less_walking', 'fewer_transfers'] as const)
      expect((await departures(belair, 'Adelaide to Belair at 23:25', { priority }))[0]).toBe(
        '2027-03-02T23:30:00+10:30',
      )
  })

  test('gives way to the first of the morning', async () => {
    expect((await departures(belair, 'Adelaide to Belair at 23:40'))[0]).toBe(
      '2027-03-03T06:00:00+10:30',
    )
  })

  test('is found by a rider who must arrive after midnight', async () => {
    expect((await departures(belair, 'Adelaide to Belair by 2027-03-03 00:30')).at(-1)).toBe(
      '2027-03-02T23:30:00+10:30',
    )
  })

  test("is not outranked by tomorrow's bus from the door", async () => {
    const network = `${belair}
      stop Door near=Adelaide north=500
      route 195
        Door  Belair
        07:00 07:30`
    expect(await planOn(network, 'Door to Belair at 23:15', { priority: 'less_walking' })).toEqual([
      'walk 650 > Adelaide 23:30 BEL Belair 00:08',
    ])
  })
})

test("a Friday train at 24:20 leaves on Saturday, with Friday's service date", async () => {
  const network = `
    route SEAFRD train
      Adelaide Seaford
      24:20    25:10  days=fri`
  for (const at of ['2027-03-05 00:10', '2027-03-06 00:10']) {
    const { itineraries } = await replyOn(network, `Adelaide to Seaford at ${at}`)
    expect(itineraries).toMatchObject([
      { legs: [{ startAt: '2027-03-06T00:20:00+10:30', serviceDate: '2027-03-05' }] },
    ])
  }
})

test('a change joins two service days', async () => {
  const network = `
    route N1
      A     B
      23:50 24:20  days=tue
    route N2
      B     C
      00:30 00:50  days=wed`
  for (const when of ['at 23:00', 'by 2027-03-03 01:00'])
    expect(await planOn(network, `A to C ${when}`)).toEqual([
      'A 23:50 N1 B 00:20 > B 00:30 N2 C 00:50',
    ])
})

test.each([
  ['2027-04-04', '+09:30'],
  ['2027-10-03', '+10:30'],
])('the 08:00 leaves at 08:00 when clocks change on %s', async (date, offset) => {
  const network = `
    route GLNELG tram
      Glenelg Victoria
      08:00   08:35  days=sun`
  for (const when of [`at ${date} 00:05`, `at ${date} 07:30`, `by ${date} 08:35`])
    expect(await departures(network, `Glenelg to Victoria ${when}`)).toEqual([
      `${date}T08:00:00${offset}`,
    ])
})

test('a public holiday has its own services', async () => {
  const network = `
    service weekday days=weekdays remove=2027-03-08
    service sunday days=sun add=2027-03-08
    service cup add=2027-03-08
    route 174
      A     B
      08:00 08:20  service=weekday
      08:30 08:50  service=sunday
      08:45 09:05  service=cup`
  expect(await departures(network, 'A to B at 2027-03-08 07:50')).toEqual([
    '2027-03-08T08:30:00+10:30',
    '2027-03-08T08:45:00+10:30',
    '2027-03-09T08:00:00+10:30',
  ])
})

test("Monday's bus is offered on Friday night, and Friday's to a rider due early on Monday", async () => {
  const network = `
    route 866
      A     B
      07:00 07:20  days=weekdays`
  expect(await departures(network, 'A to B at 2027-03-05 21:00')).toEqual([
    '2027-03-08T07:00:00+10:30',
  ])
  expect(await departures(network, 'A to B by 2027-03-08 06:00')).toEqual([
    '2027-03-05T07:00:00+10:30',
  ])
})

test('the window widens until a thin service fills the list', async () => {
  const network = `
    route 756
      A     B
      06:00 06:40  every=120 until=22:00`
  const times = await departures(network, 'A to B at 07:00')
  expect(times.map((time) => time.slice(11, 16))).toEqual([
    '08:00',
    '10:00',
    '12:00',
    '14:00',
    '16:00',
  ])
})
