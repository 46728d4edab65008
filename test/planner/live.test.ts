import { expect, test } from 'vitest'

import { lineOf, planOn, replyOn } from './planOn'

const belair = `
  route BEL train days=tue
       Belair Mitcham Adelaide
    t1 08:00  08:22   08:38
    t2 08:30  08:52   09:08
  route J1 days=tue
       Adelaide Airport
    j1 08:42    09:02
    j2 08:57    09:17`

test('a late train can be caught, and keeps its id', async () => {
  const live = { at: '08:03', updates: [{ tripId: 't1', stops: 'Belair 08:05, Mitcham 08:27' }] }
  const [late] = (await replyOn(belair, 'Belair to Adelaide at 08:03', { live })).itineraries
  expect(lineOf(late!)).toBe('Belair 08:05 BEL Adelaide 08:43')
  expect(late!.legs[0]).toMatchObject({
    departure: {
      scheduledAt: '2027-03-02T08:00:00+10:30',
      expectedAt: '2027-03-02T08:05:00+10:30',
      status: 'late',
      delaySec: 300,
    },
  })
  expect(late!.id).toBe((await replyOn(belair, 'Belair to Adelaide at 07:55')).itineraries[0]!.id)
})

test('a cancelled train is never offered', async () => {
  const live = { at: '07:55', updates: [{ tripId: 't1', cancelled: true }] }
  for (const when of ['at 07:55', 'by 09:30'])
    expect(await planOn(belair, `Belair to Adelaide ${when}`, { live })).toEqual([
      'Belair 08:30 BEL Adelaide 09:08',
    ])
})

test("today's cancellation leaves tomorrow's run alone", async () => {
  const live = { at: '07:55', updates: [{ tripId: 't1', cancelled: true }] }
  const { itineraries } = await replyOn(
    belair.replaceAll('days=tue', ''),
    'Belair to Adelaide at 09:00',
    { live },
  )
  expect(itineraries[0]).toMatchObject({ legs: [{ tripId: 't1', serviceDate: '2027-03-03' }] })
})

test('nobody gets on or off at a skipped stop, but riders pass through it', async () => {
  const live = {
    at: '07:58',
    updates: [{ tripId: 't1', stops: 'Belair 08:07, Mitcham skip, Adelaide 08:45' }],
  }
  expect(await planOn(belair, 'Belair to Mitcham at 07:58', { live })).toEqual([
    'Belair 08:30 BEL Mitcham 08:52',
  ])
  expect(await planOn(belair, 'Mitcham to Adelaide at 07:58', { live })).toEqual([
    'Mitcham 08:52 BEL Adelaide 09:08',
  ])
  const { itineraries } = await replyOn(belair, 'Belair to Adelaide at 07:58', { live })
  expect(itineraries[0]!.legs).toMatchObject([{ tripId: 't1', stopsBetween: [] }])
})

test('a broken connection is replaced', async () => {
  const live = { at: '07:58', updates: [{ tripId: 't1', stops: 'Belair 08:00, Adelaide 08:41' }] }
  expect((await planOn(belair, 'Belair to Airport at 07:58'))[0]).toContain('Adelaide 08:42 J1')
  expect(await planOn(belair, 'Belair to Airport at 07:58', { live })).toEqual([
    'Belair 08:00 BEL Adelaide 08:41 > Adelaide 08:57 J1 Airport 09:17',
  ])
})

test('a bus that overtakes a delayed one is the one to change to', async () => {
  const network = `
    route 1 days=tue
      A     B
      08:00 08:10
    route 2 days=tue
           B     C
      slow 08:15 08:35
      fast 08:20 08:40`
  const live = { at: '07:58', updates: [{ tripId: 'slow', stops: 'B 08:15, C 08:50' }] }
  expect(await planOn(network, 'A to C at 07:58', { live })).toEqual([
    'A 08:00 1 B 08:10 > B 08:20 2 C 08:40',
  ])
})

test('a rider can stay aboard a late bus whose next run has no prediction yet', async () => {
  const network = `
    route H30 days=tue block=b1
         Henley City
      t1 08:00  08:40
    route H20 days=tue block=b1
         City  Norwood
      t2 08:41 08:55`
  const live = { at: '07:58', updates: [{ tripId: 't1', stops: 'Henley 08:06' }] }
  expect(
    (await replyOn(network, 'Henley to Norwood at 07:58', { live })).itineraries,
  ).toMatchObject([{ transfers: 0, legs: [{ tripId: 't1' }, { tripId: 't2', stayAboard: true }] }])
})

test('a ride warns of a closure at its own stops, and at no others', async () => {
  const network = `
    stop A "Stop 5 The Parade - North side"
    stop B "Stop 6 The Parade - North side"
    stop C "Stop 7 The Parade - North side"
    route H20 days=tue
      A     B     C
      08:00 08:05 08:10`
  const header = 'Stop closure - Stop 6 The Parade North side'
  const live = { at: '07:55', alerts: [{ header, routeIds: ['H20'] }] }
  const legOf = async (question) =>
    (await replyOn(network, question, { live })).itineraries[0]!.legs[0]
  expect(await legOf('B to C at 07:55')).toMatchObject({ warnings: [{ stopId: 'B', header }] })
  expect(await legOf('A to C at 07:55')).toMatchObject({ warnings: [] })
})
