import { DAY_SEC } from '@halfpast/contract/time'

import { nextCall, runTimes } from '../live/runTimes'
import type { LiveView, RunTimes } from '../live/snapshot'
import { runsOn, serviceDaysBetween, type ServiceDay } from '../timetable/serviceDays'
import type { Timetable } from '../timetable/timetable'
import { departureSec } from '../timetable/trips'

/** A timetable, its live state, and the time at which they are read. */
export type Moment = LiveView & { nowSec: number }

export const HOUR_SEC = 3600
/** How long ago a call can have been due, and its run still be under way. */
const LOOK_BACK_SEC = 4 * HOUR_SEC
/** How far to look for the next train, and for coming closures. */
export const LOOK_AHEAD_DAYS = 14

export const tripsOn = (timetable: Timetable, pattern: number, day: ServiceDay) => {
  const { firstTrip } = timetable.patterns
  const trips: number[] = []
  for (let trip = firstTrip[pattern]!; trip < firstTrip[pattern + 1]!; trip++) {
    if (runsOn(timetable, trip, day)) trips.push(trip)
  }
  return trips
}

/** A pattern's unfinished runs that the timetable has leaving one of its calls by `untilSec`. */
export const unfinishedRuns = (
  { timetable, snapshot, nowSec }: Moment,
  pattern: number,
  call: number,
  untilSec: number,
) => {
  const sinceSec = nowSec - LOOK_BACK_SEC
  const runs: { times: RunTimes; next: number }[] = []
  for (const day of serviceDaysBetween(timetable, sinceSec, untilSec)) {
    for (const trip of tripsOn(timetable, pattern, day)) {
      const dueSec = day.startSec + departureSec(timetable, trip, call)
      if (dueSec < sinceSec || dueSec > untilSec) continue
      const times = runTimes(timetable, snapshot, { trip, serviceDate: day.date })
      const next = nextCall(times, nowSec)
      if (next < times.arrivals.length) runs.push({ times, next })
    }
  }
  return runs
}

/** The first answer as the horizon widens, so that an ordinary night costs only a day's search. */
export const searchAhead = <Found>(
  nowSec: number,
  find: (untilSec: number) => Found | undefined,
) => {
  for (const days of [0.5, 4, LOOK_AHEAD_DAYS]) {
    const found = find(nowSec + days * DAY_SEC)
    if (found !== undefined) return found
  }
  return undefined
}
