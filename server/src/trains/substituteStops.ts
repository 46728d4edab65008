import { metersBetween } from '@halfpast/contract/geo'

import type { Boarding } from '../timetable/calls'
import { canBoard, stopAt, stopsOfPattern } from '../timetable/patterns'
import type { Timetable } from '../timetable/timetable'
import { headsignOf } from '../timetable/trips'
import { SUBSTITUTE_REACH_METERS } from './closures'

/** A bus's stop, and how far it is from the station that it stands in for. */
export const stopFor = (timetable: Timetable, station: number, pattern: number, call: number) => {
  const stop = timetable.stops[stopAt(timetable, pattern, call)]!
  return {
    id: stop.id,
    name: stop.name,
    meters: Math.round(metersBetween(stop, timetable.stops[station]!)),
  }
}

/** The call of a substitute bus that stands in for a station, or null if it passes too far away. */
export const callNear = (timetable: Timetable, station: number, pattern: number) => {
  const meters = Array.from(
    stopsOfPattern(timetable, pattern),
    (_, call) => stopFor(timetable, station, pattern, call).meters,
  )
  const least = Math.min(...meters)
  return least <= SUBSTITUTE_REACH_METERS ? meters.indexOf(least) : null
}

/** The headsigns under which some buses call, none of them taking anybody on. */
export const setDownOnly = (timetable: Timetable, calls: Boarding[]) => {
  const signOf = ({ pattern }: Boarding) =>
    headsignOf(timetable, timetable.patterns.firstTrip[pattern]!)
  const open = calls.filter(({ pattern, board }) => canBoard(timetable, pattern, board)).map(signOf)
  return [...new Set(calls.map(signOf))].filter((sign) => !open.includes(sign))
}
