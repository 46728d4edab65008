import { onwardFrom } from '@halfpast/server/boards/onward'
import { requireRun } from '@halfpast/server/boards/trip'
import { expect, test } from 'vitest'

import { timetableOf } from '../support/network'
import { liveOf } from '../support/realtime'

test('a train of the same line is an onward service if it goes further, but not if it goes back', async () => {
  const timetable = timetableOf(`
    route SALIS train
             CITY   SALISBURY
      short  17:00  17:25
    route GAWC train
             CITY   SALISBURY  GAWLER
      long   17:10  17:30      17:55
             GAWLER SALISBURY  CITY
      back   17:05  17:28      17:50`)
  const live = await liveOf(timetable, { at: '17:05' })
  const nowSec = live.snapshot.asOfSec
  const times = requireRun(live, 'short', undefined, nowSec)

  expect(onwardFrom(live, null, { times, call: 1 }, nowSec).services).toMatchObject([
    { tripId: 'long', spareSec: 300 },
  ])
})
