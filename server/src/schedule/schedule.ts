import type { Schedule, ScheduleQuery } from '@halfpast/contract/schedule'
import { addDays, adelaideDate, serviceDayStartSec } from '@halfpast/contract/time'

import { departureDelay, lastSeenLate, runTimes, stampOf, type LiveSnapshot } from '../live/read'
import { boardingOf, disruptionAt, disruptionOf } from '../rides/ride'
import { runsDue } from '../timetable/calls'
import type { Timetable } from '../timetable/timetable'
import { departureSec, headsignAt } from '../timetable/trips'
import { boardingsOf } from './rides'

/** Yesterday, whose trips can run past midnight, then today and a whole week. */
const DAYS_FROM_TODAY = [-1, 0, 1, 2, 3, 4, 5, 6, 7]

export const scheduleOf = (
  timetable: Timetable,
  snapshot: LiveSnapshot,
  query: ScheduleQuery,
  nowMs: number,
): Schedule => {
  const dates = DAYS_FROM_TODAY.map((days) => addDays(adelaideDate(nowMs), days))
  const fromSec = serviceDayStartSec(dates[0]!)
  const toSec = serviceDayStartSec(dates.at(-1)!) + timetable.times.latestSec
  const calls: Schedule['calls'] = []
  const callIndexes = new Map<string, number>()
  const changes: Schedule['changes'] = []

  for (const due of runsDue(timetable, boardingsOf(timetable, query), fromSec, toSec)) {
    const { at, trip } = due
    const day = dates.indexOf(due.serviceDate)
    if (day === -1) continue
    const key = `${trip} ${at.board}`
    const call = callIndexes.get(key) ?? calls.length
    callIndexes.set(key, call)
    calls[call] ??= {
      tripId: timetable.trips.ids[trip]!,
      headsign: headsignAt(timetable, trip, at.board),
      departureSec: departureSec(timetable, trip, at.board),
      days: [],
    }
    calls[call].days.push(day)

    const run = { ...at, times: runTimes(timetable, snapshot, due) }
    const delaySec = departureDelay(run.times, at.board)
    const disruption = 'alight' in run ? disruptionOf(run) : disruptionAt(boardingOf(run))
    const lastSeenLateSec = lastSeenLate(run.times, at.board) ?? undefined
    if (delaySec !== null || disruption || lastSeenLateSec)
      changes.push({ call, day, delaySec, disruption, lastSeenLateSec })
  }
  return { ...stampOf(snapshot), dates, calls, changes }
}
