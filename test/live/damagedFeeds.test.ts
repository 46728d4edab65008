import {
  departuresReplySchema,
  tripReplySchema,
  vehiclesReplySchema,
} from '@halfpast/contract/live'
import { vehiclesOf } from '@halfpast/server/boards/vehicles'
import { advance } from '@halfpast/server/live/advance'
import { withFeed } from '@halfpast/server/live/decode/feeds'
import { FEED_NAMES } from '@halfpast/server/live/decode/message'
import fc from 'fast-check'
import { expect, test } from 'vitest'

import { timetableOf } from '../support/network'
import { feedsOf, liveOf, pointOnTrip, secOf } from '../support/realtime'
import { boardNow, tripNow } from './printed'

const timetable = timetableOf(`
  route GAWC train
        A      B      C      D
    t1  08:00  08:03  08:06  08:09`)

const describeAt = (at: string) => ({
  at,
  updates: [{ tripId: 't1', date: '2027-03-02', stops: 'B 08:04, C +90/+120, D skip' }],
  positions: [
    { tripId: 't1', ...pointOnTrip(timetable, 't1', 0.5), speed: 1, bearing: 90, occupancy: 2 },
  ],
  alerts: [
    {
      header: 'Stop closure - Stop 4 South Rd',
      body: '<p>Works</p>',
      routeIds: ['GAWC'],
      to: '09:00',
    },
  ],
})

test('a feed with damaged bytes is refused, or gives replies that fit the contract', async () => {
  const before = await liveOf(timetable, describeAt('08:02'))
  const [sound, nowSec] = [feedsOf(describeAt('08:02:30')), secOf('08:02:30')]
  const damage = fc.array(fc.tuple(fc.nat(200), fc.nat(255)), { minLength: 1, maxLength: 3 })

  const property = fc.asyncProperty(
    fc.constantFrom(...FEED_NAMES),
    damage,
    async (name, changes) => {
      const bytes = Buffer.from(sound[name])
      for (const [at, byte] of changes) bytes[at % bytes.length] = byte
      const feeds = await withFeed(before.feeds, name, bytes, nowSec).catch(() => null)
      fc.pre(feeds !== null)
      const live = await advance(before, timetable, feeds, nowSec)

      expect(departuresReplySchema.safeParse(boardNow(live, 'B')).error).toBeUndefined()
      expect(tripReplySchema.safeParse(tripNow(live, 't1')).error).toBeUndefined()
      expect(vehiclesReplySchema.safeParse(vehiclesOf(live)).error).toBeUndefined()
    },
  )
  await fc.assert(property, { seed: 1, numRuns: 1000 })
})
