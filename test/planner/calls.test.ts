import { expect, test } from 'vitest'

import { planOn, replyOn } from './planOn'

test('a ride on a loop ends at the later call', async () => {
  const loop = `
    route 98C days=tue
      S     M     S     T
      10:00 10:25 10:50 10:55`
  expect(await planOn(loop, 'M to S at 10:20')).toEqual(['M 10:25 98C S 10:50'])
  expect(await planOn(loop, 'M to S by 11:00')).toEqual(['M 10:25 98C S 10:50'])
  expect(await planOn(loop, 'S to T at 09:55')).toEqual(['S 10:50 98C T 10:55'])
})

test('nobody boards where a bus only sets down, nor leaves where it only picks up', async () => {
  const network = `
    route 540 days=tue
      City  TTP       Grove
      16:40 17:00     -
      16:45 17:05!on  17:20
      16:50 17:10!off 17:25`
  expect(await planOn(network, 'TTP to Grove at 16:55')).toEqual(['TTP 17:10 540 Grove 17:25'])
  expect(await planOn(network, 'City to TTP at 16:42')).toEqual(['City 16:45 540 TTP 17:05'])
})

test('an express is not offered for a station that it runs through', async () => {
  const network = `
    route GAW train days=tue
      Adelaide Ovingham Mawson
      17:00    -        17:12
      17:04    17:10    17:22
      Ovingham Adelaide
      17:02    17:08`
  expect(await planOn(network, 'Adelaide to Ovingham at 16:55')).toEqual([
    'Adelaide 17:04 GAW Ovingham 17:10',
  ])
})

test('school and industrial services, and calls that need a booking, are never planned', async () => {
  const network = `
    route 955 school days=tue
      A     B
      08:00 08:10
    route INDSTA days=tue
      A     B
      08:05 08:15
    route 1250 regional days=tue
      A          B
      08:10!book 08:20
      08:15      08:25!book
      08:20      08:30`
  expect(await planOn(network, 'A to B at 07:55')).toEqual(['A 08:20 1250 B 08:30'])
})

test('a ride carries all that its screen shows', async () => {
  const network = `
    stop A "Mawson Lakes Railway Station" code=16500
    stop B "Islington Railway Station"
    route GAWC train days=tue headsign=City
         A     B     C
      t1 08:04 08:12 08:19`
  const { itineraries } = await replyOn(network, 'A to C at 08:00')
  expect(itineraries[0]!.legs).toMatchObject([
    {
      kind: 'train',
      tripId: 't1',
      route: { id: 'GAWC', name: 'Gawler' },
      headsign: 'City',
      from: { name: 'Mawson Lakes Railway Station', code: '16500' },
      departure: { status: 'scheduled', expectedAt: null },
      stopsBetween: [{ name: 'Islington Railway Station', at: '2027-03-02T08:12:00+10:30' }],
    },
  ])
})
