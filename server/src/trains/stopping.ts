import type { Stopping } from '@halfpast/contract/stopping'

import type { Call, Ride } from '../rides/ride'
import { canAlight, canBoard } from '../timetable/patterns'
import type { Timetable } from '../timetable/timetable'
import { patternOfTrip } from '../timetable/trips'
import { courseOfPattern, nameOfCall } from './railLines'

/** More names than this don't fit on a row. */
const MOST_NAMED = 2
/** A first run through this many stations is the main thing to know, whatever is skipped later. */
const LONG_FIRST_RUN = 5

/** The calls between the ends of a ride at which riders get on or off today. */
export const servedCalls = (timetable: Timetable, { times, board, alight }: Ride) => {
  const pattern = patternOfTrip(timetable, times.trip)
  return [...times.arrivals.keys()]
    .slice(board + 1, alight)
    .filter(
      (call) =>
        !times.skippedCalls.includes(call) &&
        (canBoard(timetable, pattern, call) || canAlight(timetable, pattern, call)),
    )
}

export const stoppingBetween = (timetable: Timetable, ride: Ride): Stopping | null => {
  const course = courseOfPattern(timetable, patternOfTrip(timetable, ride.times.trip))
  if (!course) return null
  const { names, stepOfCall } = course
  const between = names.slice(stepOfCall[ride.board]! + 1, stepOfCall[ride.alight])
  const served = servedCalls(timetable, ride).map((call) => nameOfCall(course, call))
  if (served.length === between.length) return between.length > 0 ? { kind: 'all' } : null

  const [station] = served
  if (station === undefined) return { kind: 'non_stop' }
  const skipped = between.filter((name) => !served.includes(name))
  if (skipped.length <= MOST_NAMED) return { kind: 'not', stations: skipped }
  if (served.length <= MOST_NAMED) return { kind: 'only', stations: served }
  const firstRun = between.indexOf(station)
  const thenAll = firstRun === skipped.length
  if (thenAll || firstRun >= LONG_FIRST_RUN) return { kind: 'first_stop', station, thenAll }
  return { kind: 'skips', count: skipped.length }
}

/** From a call to the end of its run, as a station's board gives it. */
export const stoppingAhead = (timetable: Timetable, { times, call }: Call): Stopping | null => {
  const course = courseOfPattern(timetable, patternOfTrip(timetable, times.trip))
  if (!course) return null
  const end = times.arrivals.findLastIndex((_, later) => !times.skippedCalls.includes(later))
  return end >= call && end < times.arrivals.length - 1
    ? { kind: 'ends_at', station: nameOfCall(course, end) }
    : stoppingBetween(timetable, { times, board: call, alight: Math.max(end, call) })
}
