import type { Disruption, Schedule, ScheduleQuery } from '@halfpast/contract/schedule'
import { addDays, adelaideDate } from '@halfpast/contract/time'

import { departureDelay, runTimes, stopsAt } from '../live/runTimes'
import type { LiveSnapshot, RunTimes } from '../live/snapshot'
import { stampOf } from '../live/stamp'
import { runsOn, serviceDay } from '../timetable/serviceDays'
import type { Timetable } from '../timetable/timetable'
import { departureSec, headsignAt } from '../timetable/trips'
import { boardingsOf } from './rides'

/** Yesterday, whose trips can run past midnight, then today and a whole week. */
const DAYS_FROM_TODAY = [-1, 0, 1, 2, 3, 4, 5, 6, 7]

const disruptionOf = (times: RunTimes, board: number, alight: number | null): Disruption | null => {
  if (times.cancelled) return 'cancelled'
  if (!stopsAt(times, board)) return 'not_stopping'
  return alight === null || stopsAt(times, alight) ? null : 'skips_destination'
}

export const scheduleOf = (
  timetable: Timetable,
  snapshot: LiveSnapshot,
  query: ScheduleQuery,
  nowMs: number,
): Schedule => {
  const dates = DAYS_FROM_TODAY.map((days) => addDays(adelaideDate(nowMs), days))
  const serviceDays = dates.map((date) => serviceDay(timetable, date))
  const { firstTrip } = timetable.patterns
  const calls: Schedule['calls'] = []
  const changes: Schedule['changes'] = []

  for (const { pattern, position, alightPosition } of boardingsOf(timetable, query)) {
    for (let trip = firstTrip[pattern]!; trip < firstTrip[pattern + 1]!; trip++) {
      const days = [...dates.keys()].filter((day) => runsOn(timetable, trip, serviceDays[day]!))
      if (days.length === 0) continue

      for (const day of days) {
        const times = runTimes(timetable, snapshot, { trip, serviceDate: dates[day]! })
        const delaySec = departureDelay(times, position)
        const disruption = disruptionOf(times, position, alightPosition)
        if (delaySec !== null || disruption)
          changes.push({ call: calls.length, day, delaySec, disruption })
      }
      calls.push({
        tripId: timetable.trips.ids[trip]!,
        headsign: headsignAt(timetable, trip, position),
        departureSec: departureSec(timetable, trip, position),
        days,
      })
    }
  }
  return {
    ...stampOf(snapshot),
    dates,
    calls,
    changes,
  }
}
