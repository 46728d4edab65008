import { runsOn, serviceDaysBetween, type ServiceDay } from './serviceDays'
import type { Timetable } from './timetable'
import { departureSec } from './trips'

export type PatternCall = { stop: number; pattern: number; position: number }

/** One run of a trip at one stop. */
export type ScheduledCall = PatternCall & {
  trip: number
  day: ServiceDay
  /** The departure, in epoch seconds. */
  scheduledSec: number
}

/** Where patterns call at a stop, or at any stop of a station. A loop appears once for each visit. */
export const patternsAt = (timetable: Timetable, stopOrStation: number) => {
  const { callsAtStop, calls, patterns, stops } = timetable
  const found: PatternCall[] = []
  for (const stop of stops[stopOrStation]!.members) {
    for (let at = callsAtStop.first[stop]!; at < callsAtStop.first[stop + 1]!; at++) {
      const call = callsAtStop.call[at]!
      const pattern = calls.pattern[call]!
      found.push({ stop, pattern, position: call - patterns.firstCall[pattern]! })
    }
  }
  return found
}

/**
 * Every call at a stop or station that is scheduled between two instants, both included, in no
 * order. Among them are calls where nobody can get on.
 */
export const callsBetween = (
  timetable: Timetable,
  stopOrStation: number,
  fromSec: number,
  toSec: number,
) => {
  const { firstTrip } = timetable.patterns
  const days = serviceDaysBetween(timetable, fromSec, toSec)
  const found: ScheduledCall[] = []
  for (const { stop, pattern, position } of patternsAt(timetable, stopOrStation)) {
    for (let trip = firstTrip[pattern]!; trip < firstTrip[pattern + 1]!; trip++) {
      const offsetSec = departureSec(timetable, trip, position)
      for (const day of days) {
        const scheduledSec = day.startSec + offsetSec
        if (scheduledSec >= fromSec && scheduledSec <= toSec && runsOn(timetable, trip, day)) {
          found.push({ stop, pattern, position, trip, day, scheduledSec })
        }
      }
    }
  }
  return found
}
