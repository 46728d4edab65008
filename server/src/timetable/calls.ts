import { canAlight, canBoard, stopsOfPattern } from './patterns'
import { runsOn, serviceDaysBetween } from './serviceDays'
import type { Timetable } from './timetable'
import { departureSec } from './trips'

type PatternCall = { stop: number; pattern: number; position: number }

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

/** Where a rider can get on a pattern: `board` is the position of the call. */
export type Boarding = { pattern: number; board: number }

/** A way from one stop to another without changing: two calls of one pattern. */
export type Hop = Boarding & { alight: number }

export const boardingsAt = (timetable: Timetable, stopOrStation: number): Boarding[] =>
  patternsAt(timetable, stopOrStation)
    .filter(({ pattern, position }) => canBoard(timetable, pattern, position))
    .map(({ pattern, position }) => ({ pattern, board: position }))

/** Every hop from a stop or station, or only those to one station, with the station at which it ends. */
export const hopsFrom = (timetable: Timetable, stopOrStation: number, onlyTo?: number) =>
  boardingsAt(timetable, stopOrStation).flatMap(({ pattern, board }) => {
    const hops = new Map<number, Hop & { to: number }>()
    stopsOfPattern(timetable, pattern).forEach((stop, alight) => {
      const to = timetable.stops[stop]!.station
      if (onlyTo !== undefined && to !== onlyTo) return
      // On a loop, nobody stays aboard for a second visit.
      if (alight > board && !hops.has(to) && canAlight(timetable, pattern, alight))
        hops.set(to, { pattern, board, alight, to })
    })
    return [...hops.values()]
  })

/** The hops of any route from a stop or station to the station that holds `to`. */
export const hopsBetween = (timetable: Timetable, from: number, to: number): Hop[] =>
  hopsFrom(timetable, from, timetable.stops[to]!.station)

/** The runs that the timetable has leaving some boardings between two instants, both included, in no order. */
export const runsDue = <At extends Boarding>(
  timetable: Timetable,
  boardings: readonly At[],
  fromSec: number,
  toSec: number,
) => {
  const { firstTrip } = timetable.patterns
  const days = serviceDaysBetween(timetable, fromSec, toSec)
  const found: { at: At; trip: number; serviceDate: string; scheduledSec: number }[] = []
  for (const at of boardings) {
    for (let trip = firstTrip[at.pattern]!; trip < firstTrip[at.pattern + 1]!; trip++) {
      const offsetSec = departureSec(timetable, trip, at.board)
      for (const day of days) {
        const scheduledSec = day.startSec + offsetSec
        if (scheduledSec >= fromSec && scheduledSec <= toSec && runsOn(timetable, trip, day))
          found.push({ at, trip, serviceDate: day.date, scheduledSec })
      }
    }
  }
  return found
}
