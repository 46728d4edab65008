import { withLiveTimes } from '@halfpast/contract/follow'
import { rideTimesReplySchema, rideTimesRequestOf } from '@halfpast/contract/rideTimes'
import { rideTimesOf } from '@halfpast/server/planner/reply/rideTimes'
import { expect, test } from 'vitest'

import { timetableOf } from '../support/network'
import { secOf, snapshotOf } from '../support/realtime'
import { lineOf, replyOn } from './planOn'

const network = `
  route BEL train days=tue
       Belair Mitcham Adelaide
    t1 08:00  08:22   08:38
  stop Bus near=Adelaide north=60
  route J1 days=tue
       Bus   Airport
    j1 08:42 09:02
    j2 09:12 09:32`
const QUESTION = 'Belair 130n to Airport 260n at 07:50'
const [option] = (await replyOn(network, QUESTION)).itineraries

const followed = async (at: string, updates = [], on = network) => {
  const timetable = timetableOf(on)
  const moment = {
    timetable,
    snapshot: await snapshotOf(timetable, { at, updates }),
    nowSec: secOf(at),
  }
  return withLiveTimes(
    option,
    rideTimesReplySchema.parse(rideTimesOf(moment, rideTimesRequestOf([option]).rides)),
  )
}

test('an option that is followed is just what a new search would give', async () => {
  const updates = [
    { tripId: 't1', stops: 'Belair 08:05, Mitcham 08:27, Adelaide 08:43' },
    { tripId: 'j1', stops: 'Bus 08:55, Airport 09:15' },
  ]
  const [fresh] = (await replyOn(network, QUESTION, { live: { at: '07:58', updates } })).itineraries
  const moved = await followed('07:58', updates)
  expect(lineOf(moved)).not.toBe(lineOf(option))
  expect(moved).toEqual({ ...fresh, broken: null, vehicleHasLeft: false })
  expect([option, moved].map(({ legs }) => legs[3].tightChange?.spareSec)).toEqual([180, undefined])
})

test('without times, or with the timetable alone, it is unchanged', async () => {
  expect(withLiveTimes(option, undefined)).toEqual({
    ...option,
    broken: null,
    vehicleHasLeft: null,
  })
  expect(await followed('07:58')).toEqual({ ...option, broken: null, vehicleHasLeft: false })
})

test.each([
  [
    { tripId: 'j1', cancelled: true },
    { problem: 'cancelled', leg: 3 },
  ],
  [
    { tripId: 't1', stops: 'Belair 08:00, Mitcham 08:22, Adelaide skip' },
    { problem: 'skips_destination', leg: 1 },
  ],
  [
    { tripId: 't1', stops: 'Belair 08:05' },
    { problem: 'missed_change', leg: 3 },
  ],
  [{ tripId: 't1', stops: 'Belair 08:02' }, null],
])('after %j, it is broken by %j', async (update, broken) => {
  expect((await followed('07:58', [update])).broken).toEqual(broken)
})

test.each([
  ['t1 08:00', 't9 08:00'],
  ['t1 08:00', 't1 08:10'],
])('a timetable in which "%s" becomes "%s" breaks it', async (before, after) => {
  expect((await followed('07:58', [], network.replace(before, after))).broken).toEqual({
    problem: 'timetable_changed',
    leg: 1,
  })
})

test('a late vehicle has not left at its timetable time', async () => {
  expect((await followed('08:01', [{ tripId: 't1', stops: 'Belair 08:02' }])).vehicleHasLeft).toBe(
    false,
  )
  expect((await followed('08:01')).vehicleHasLeft).toBe(true)
})

test('options that share a ride ask about it once', () => {
  expect(rideTimesRequestOf([option, option]).rides.map(({ tripId }) => tripId)).toEqual([
    't1',
    'j1',
  ])
})
