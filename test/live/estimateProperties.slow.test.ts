import { tripReplySchema } from '@halfpast/contract/live'
import type { LiveState } from '@halfpast/server/live/advance'
import { nextCall, runTimes } from '@halfpast/server/live/runTimes'
import fc from 'fast-check'
import { expect, test } from 'vitest'

import { timetableOf } from '../support/network'
import { liveOf, pointOnTrip, secOf, TUESDAY } from '../support/realtime'
import { boardNow, tripNow } from './printed'

const timetable = timetableOf(`
  route SEAFRD train block=b1
          A      B      C            D      E
    out   08:00  08:03  08:06/08:09  08:12  08:15
          E      D      C      B      A
    back  08:20  08:23  08:26  08:29  08:32
  route 98C
          F      G      H      F      I
    loop  08:02  08:08  08:08  08:20  08:30`)

const STOPS = { out: 'ABCDE', back: 'EDCBA', loop: 'FGHFI' }

const delay = fc.integer({ min: -2000, max: 2000 }).map((sec) => (sec < 0 ? `${sec}` : `+${sec}`))
const said = fc.option(
  fc.oneof(
    delay,
    delay,
    fc.constant('skip'),
    fc.tuple(delay, delay).map((both) => both.join('/')),
  ),
)
const report = fc.record({
  stops: fc.option(fc.array(said, { minLength: 5, maxLength: 5 })),
  calls: fc.option(fc.integer({ min: 0, max: 40 }).map((tenths) => tenths / 10)),
  speed: fc.constantFrom(undefined, 0, 20),
  ageSec: fc.constantFrom(0, 10, 100, 200),
})
const poll = fc.record({
  afterSec: fc.integer({ min: 0, max: 400 }),
  out: report,
  back: report,
  loop: report,
})

test('whatever the feeds say, times never run backwards, no hop is impossible, no run starts early, and boards agree with Trip', async () => {
  const property = fc.asyncProperty(
    fc.array(poll, { minLength: 4, maxLength: 12 }),
    async (polls) => {
      let live: LiveState | null = null
      let nowSec = secOf('07:55')
      for (const { afterSec, ...reports } of polls) {
        nowSec += afterSec
        const runs = Object.entries(reports)
        const updates = runs.flatMap(([tripId, { stops }]) => {
          const given = (stops ?? []).flatMap((text, call) =>
            text ? `${STOPS[tripId][call]} ${text}` : [],
          )
          return given.length > 0 ? { tripId, stops: given.join(',') } : []
        })
        const positions = runs.flatMap(([tripId, { calls, speed, ageSec }]) =>
          calls === null
            ? []
            : {
                tripId,
                speed,
                at: (nowSec - ageSec) * 1000,
                ...pointOnTrip(timetable, tripId, calls),
              },
        )
        live = await liveOf(timetable, { at: nowSec * 1000, updates, positions }, { after: live })

        for (const [tripId, trip] of timetable.tripIndexById) {
          const times = runTimes(timetable, live.snapshot, { trip, serviceDate: TUESDAY })
          const sequence = times.arrivals.flatMap((sec, call) => [sec, times.departures[call]!])
          expect(sequence).toEqual(sequence.toSorted((a, b) => a - b))
          expect(times.departures[0]).toBeGreaterThanOrEqual(times.scheduledDepartures[0]!)
          // No vehicle runs the 2.5 km between two stops in under 70 s, unless it is timetabled to.
          for (let call = nextCall(times, nowSec) + 1; times.estimate && call < 5; call++) {
            const dueSec = times.scheduledArrivals[call]! - times.scheduledDepartures[call - 1]!
            expect(times.arrivals[call]! - times.departures[call - 1]!).toBeGreaterThanOrEqual(
              Math.min(70, dueSec),
            )
          }

          for (const [call, stop] of tripReplySchema.parse(tripNow(live, tripId)).stops.entries()) {
            const row = boardNow(live, stop.stopId).departures.find(
              (one) => one.tripId === tripId && one.call === call,
            )
            const shown = stop.canBoard && !stop.passed ? [stop.expectedAt, stop.status] : undefined
            expect(row && [row.expectedAt, row.status]).toEqual(shown)
          }
        }
      }
    },
  )
  await fc.assert(property, { seed: 1, numRuns: 150 })
})
