import { POSITION_FRESH_SEC } from '@halfpast/contract/status'

import {
  hasPassed,
  knownRuns,
  listedDeparture,
  scheduledTimes,
  type LiveSnapshot,
  type LiveView,
  type RunTimes,
} from '../live/read'
import { runsDue, type Boarding } from '../timetable/calls'
import { derived } from '../util/derived'

/** The known runs of each trip, and how far any of them strays from the timetable. */
const indexOf = derived((snapshot: LiveSnapshot) => {
  const byTrip = new Map<number, RunTimes[]>()
  let mostLateSec = 0
  let mostEarlySec = 0
  for (const times of knownRuns(snapshot).values()) {
    byTrip.set(times.trip, [...(byTrip.get(times.trip) ?? []), times])
    for (let call = times.departures.length - 1; call >= 0; call--) {
      if (hasPassed(times, call, snapshot.asOfSec)) break
      const delaySec = times.departures[call]! - times.scheduledDepartures[call]!
      mostLateSec = Math.max(mostLateSec, delaySec)
      mostEarlySec = Math.max(mostEarlySec, -delaySec)
    }
  }
  // A fresh position keeps a call on the board for a while after its expected time.
  return { byTrip, lookBackSec: mostLateSec + POSITION_FRESH_SEC, lookAheadSec: mostEarlySec }
})

/** A boarding or a hop on one run. With a hop, it is a `Ride`. */
export type Coming<At extends Boarding> = At & { times: RunTimes; departSec: number }

/**
 * The runs of some boardings or hops that have not left by `fromSec` and are expected by `toSec`,
 * soonest first. One with no live time stands at its scheduled time, which is before `fromSec`
 * while a run that was last seen late is still awaited.
 *
 *     comingRuns(view, hopsBetween(timetable, from, to), nowSec, nowSec + HOUR_SEC)
 */
export const comingRuns = <At extends Boarding>(
  { timetable, snapshot }: LiveView,
  boardings: readonly At[],
  fromSec: number,
  toSec: number,
  limit = Infinity,
): Coming<At>[] => {
  const { byTrip, lookBackSec, lookAheadSec } = indexOf(snapshot)
  const found = []
  for (const due of runsDue(timetable, boardings, fromSec - lookBackSec, toSec + lookAheadSec)) {
    const live = byTrip.get(due.trip)?.find(({ serviceDate }) => serviceDate === due.serviceDate)
    const departSec = live ? listedDeparture(live, due.at.board) : due.scheduledSec
    const hasLeft = live ? hasPassed(live, due.at.board, fromSec) : departSec < fromSec
    if (!hasLeft && !live?.unlisted && departSec <= toSec) found.push({ due, live, departSec })
  }
  return found
    .toSorted((a, b) => a.departSec - b.departSec || a.due.trip - b.due.trip)
    .slice(0, limit)
    .map(({ due, live, departSec }) => ({
      times: live ?? scheduledTimes(timetable, due),
      departSec,
      // V8 is many times slower to add fields after a spread.
      ...due.at,
    }))
}
