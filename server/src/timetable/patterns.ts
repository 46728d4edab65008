import type { Restriction, RouteKind } from '@halfpast/contract/network'

import { CallFlag, type Timetable } from './timetable'

const callIndex = ({ patterns }: Timetable, pattern: number, position: number) =>
  patterns.firstCall[pattern]! + position

const flagTest = (flag: number) => (timetable: Timetable, pattern: number, position: number) =>
  (timetable.calls.flags[callIndex(timetable, pattern, position)]! & flag) !== 0

export const canBoard = flagTest(CallFlag.board)
export const canAlight = flagTest(CallFlag.alight)
export const isCityAhead = flagTest(CallFlag.cityAhead)
const needsBooking = flagTest(CallFlag.booking)

export const callCount = ({ patterns }: Timetable, pattern: number) =>
  patterns.firstCall[pattern + 1]! - patterns.firstCall[pattern]!

export const stopAt = (timetable: Timetable, pattern: number, position: number) =>
  timetable.calls.stop[callIndex(timetable, pattern, position)]!

export const stopHeadsignAt = (timetable: Timetable, pattern: number, position: number) =>
  timetable.stopHeadsigns.get(callIndex(timetable, pattern, position))

/** The pattern's stops in order, as a view of shared memory. */
export const stopsOfPattern = ({ calls, patterns }: Timetable, pattern: number) =>
  calls.stop.subarray(patterns.firstCall[pattern], patterns.firstCall[pattern + 1])

/** How far along the pattern's shape a call lies. */
export const metersAt = (timetable: Timetable, pattern: number, position: number) =>
  timetable.calls.meters[callIndex(timetable, pattern, position)]!

export const routeOfPattern = ({ routes, patterns }: Timetable, pattern: number) =>
  routes[patterns.route[pattern]!]!

/** A route that is not open to everyone. */
export const isReserved = (kind: RouteKind) => kind === 'school' || kind === 'industrial'

export const restrictionAt = (
  timetable: Timetable,
  pattern: number,
  position: number,
): Restriction | null => {
  const { kind } = routeOfPattern(timetable, pattern)
  if (isReserved(kind)) return kind
  return needsBooking(timetable, pattern, position) ? 'booking' : null
}
