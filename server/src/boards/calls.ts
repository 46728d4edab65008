import { POSITION_FRESH_SEC } from '@halfpast/contract/status'

import { hasPassed, listedDeparture, scheduledTimes } from '../live/runTimes'
import type { LiveSnapshot, RunTimes } from '../live/snapshot'
import { callsBetween, type ScheduledCall } from '../timetable/calls'
import { derived } from '../timetable/derived'
import { canBoard } from '../timetable/patterns'
import type { Timetable } from '../timetable/timetable'

/** One run at one of its calls. */
export type RunCall = { times: RunTimes; call: number }

/** The live runs of each trip, and how far any of them strays from the timetable. */
const indexOf = derived(({ runs, asOfSec }: LiveSnapshot) => {
  const byTrip = new Map<number, RunTimes[]>()
  let mostLateSec = 0
  let mostEarlySec = 0
  for (const times of runs.values()) {
    byTrip.set(times.trip, [...(byTrip.get(times.trip) ?? []), times])
    for (let call = times.departures.length - 1; call >= 0; call--) {
      if (hasPassed(times, call, asOfSec)) break
      const delaySec = times.departures[call]! - times.scheduledDepartures[call]!
      mostLateSec = Math.max(mostLateSec, delaySec)
      mostEarlySec = Math.max(mostEarlySec, -delaySec)
    }
  }
  // A fresh position keeps a call on the board for a while after its expected time.
  return { byTrip, lookBackSec: mostLateSec + POSITION_FRESH_SEC, lookAheadSec: mostEarlySec }
})

/**
 * The calls that take riders on at some stops or stations, have not left by `fromSec` and are
 * expected by `toSec`, soonest first. Cancelled and skipped ones stand at their scheduled time.
 */
export const callsAt = (
  timetable: Timetable,
  snapshot: LiveSnapshot,
  stops: readonly number[],
  fromSec: number,
  toSec: number,
  limit = Infinity,
): RunCall[] => {
  const { byTrip, lookBackSec, lookAheadSec } = indexOf(snapshot)
  const found: { at: ScheduledCall; live: RunTimes | undefined; sec: number }[] = []
  for (const stop of stops) {
    for (const at of callsBetween(timetable, stop, fromSec - lookBackSec, toSec + lookAheadSec)) {
      if (!canBoard(timetable, at.pattern, at.position)) continue
      const live = byTrip.get(at.trip)?.find(({ serviceDate }) => serviceDate === at.day.date)
      const sec = live ? listedDeparture(live, at.position) : at.scheduledSec
      const hasLeft = live ? hasPassed(live, at.position, fromSec) : sec < fromSec
      if (!hasLeft && sec <= toSec) found.push({ at, live, sec })
    }
  }
  return found
    .toSorted((a, b) => a.sec - b.sec || a.at.trip - b.at.trip)
    .slice(0, limit)
    .map(({ at, live }) => ({
      times: live ?? scheduledTimes(timetable, { trip: at.trip, serviceDate: at.day.date }),
      call: at.position,
    }))
}
