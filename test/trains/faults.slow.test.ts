import { expect, onTestFinished, test } from 'vitest'

import { gtfsZipOf } from '../support/network'
import { feedsOf, secOf } from '../support/realtime'
import { startStack } from '../support/stack'
import { rideLine, timeOf } from './support'

const serve = async (network, live) => {
  const stack = await startStack({
    zip: await gtfsZipOf(network),
    at: secOf(live.at) * 1000,
    feeds: feedsOf(live),
  })
  onTestFinished(stack.close)
  return stack.get
}

test('trains on shared track each keep their own prediction, and count as one line', async () => {
  const get = await serve(
    `route GAWC train
           ADL    MAW
       a   17:00  17:15
     route SALIS train
       b   17:07  17:22
     route GAW train
       c   17:15  17:30`,
    {
      at: '16:55',
      updates: [
        { tripId: 'a', stops: 'ADL 17:03' },
        { tripId: 'b', stops: 'ADL 17:07' },
        { tripId: 'c', stops: 'ADL 17:20' },
      ],
    },
  )
  const { trains, lines } = await get('/trains/between?from=ADL&to=MAW')
  expect(trains.map(rideLine)).toEqual([
    '17:03-17:18 late 180',
    '17:07-17:22 on_time 0',
    '17:20-17:35 late 300',
  ])
  expect(lines).toMatchObject([{ name: 'Gawler' }])
  expect((await get('/trains/lines')).lines).toMatchObject([
    { name: 'Gawler', routeIds: ['GAWC', 'SALIS', 'GAW'], state: 'minor_delays' },
  ])
})

test('a long wait absorbs a late arrival', async () => {
  const get = await serve(
    `route SEAFRD train
           SEA    NOA          CHR    ADL
       t   08:04  08:10/08:15  08:17  08:55`,
    { at: '08:08', updates: [{ tripId: 't', stops: 'NOA 08:14, CHR 08:17' }] },
  )
  expect((await get('/trains/between?from=NOA&to=CHR')).trains.map(rideLine)).toEqual([
    '08:15-08:17 on_time 0',
  ])
  expect(timeOf((await get('/trips/t')).stops[1].expectedArrivalAt)).toBe('08:14')
  expect((await get('/departures?stopId=NOA')).departures).toMatchObject([{ status: 'on_time' }])
  expect((await get('/departures?stopId=CHR')).departures).toMatchObject([{ status: 'on_time' }])
})

test('an express is not offered to a station that it runs through', async () => {
  const get = await serve(
    `route GAWC train
              ADL    OVI    MAW
       fast   17:00  -      17:12
       slow   17:04  17:10  17:20
              MAW    OVI    ADL
       in     16:52  17:02  17:08`,
    { at: '16:55' },
  )
  expect((await get('/trains/between?from=ADL&to=OVI')).trains.map(rideLine)).toEqual([
    '17:04-17:10 scheduled 0',
  ])
  expect((await get('/departures?stopId=ADL')).departures.map(({ tripId }) => tripId)).toEqual([
    'fast',
    'slow',
  ])
  expect((await get('/trips/fast')).stops.map(({ stopId }) => stopId)).toEqual(['ADL', 'MAW'])
})
