import { Refusal } from '@halfpast/contract/errors'
import { projectOnSegment } from '@halfpast/contract/geo'
import { lineKey } from '@halfpast/contract/lines'
import { memoize } from '@halfpast/contract/memoize'

import { callCount, canBoard, routeOfPattern, stopsOfPattern } from '../timetable/patterns'
import { pathBetween } from '../timetable/shapes'
import type { Timetable } from '../timetable/timetable'
import { headsignAt } from '../timetable/trips'
import { patternsWhere } from '../trains/railLines'
import { derived } from '../util/derived'
import { listIn } from '../util/listIn'
import { listStops } from './stopList'

/** A stop stands at the kerb, and a station's point can be at its door. */
const BESIDE_THE_WAY_METERS = 100

export const pathOf = (timetable: Timetable, pattern: number) =>
  pathBetween(timetable, pattern, 0, callCount(timetable, pattern) - 1)

/** Without remarks such as "(no set down Stops 4-10)", which are true of only some trips. */
export const plainHeadsign = (headsign: string) => headsign.replaceAll(/ \(.*?\)/g, '')

const tripsOf = ({ patterns: { firstTrip } }: Timetable, pattern: number) =>
  Array.from(
    { length: firstTrip[pattern + 1]! - firstTrip[pattern]! },
    (_, index) => firstTrip[pattern]! + index,
  )

const usualHeadsign = (timetable: Timetable, pattern: number) => {
  const bySign = new Map<string, number[]>()
  for (const trip of tripsOf(timetable, pattern))
    listIn(bySign, plainHeadsign(headsignAt(timetable, trip, 0))).push(trip)
  return [...bySign].reduce((best, each) => (each[1].length > best[1].length ? each : best))[0]
}

/** The first of `patterns` is the main way. */
const directionOf = (timetable: Timetable, patterns: number[]) => {
  const main = patterns[0]!
  const isRail = routeOfPattern(timetable, main).lineId !== null
  const path = pathOf(timetable, main)
  const locate = (stop: number) => timetable.stops[stop]!
  const isOnMainWay = (stop: number) =>
    path.some(
      (point, index) =>
        projectOnSegment(locate(stop), path[index - 1] ?? point, point).meters <=
        BESIDE_THE_WAY_METERS,
    )
  const stopLists = patterns.map((pattern) => ({
    pattern,
    stops: Array.from(stopsOfPattern(timetable, pattern), (stop) =>
      isRail ? locate(stop).station : stop,
    ),
  }))

  const visits = new Map<number, number>()
  const rows = listStops(stopLists, { locate, isOnMainWay }).map((row) => {
    const visit = (visits.get(row.stop) ?? 0) + 1
    visits.set(row.stop, visit)
    const { id } = locate(row.stop)
    return {
      ...row,
      key: visit === 1 ? id : `${id}#${visit}`,
      boardings: row.calls.filter(({ pattern, board }) => canBoard(timetable, pattern, board)),
    }
  })
  return { main, patterns, rows, headsign: usualHeadsign(timetable, main) }
}

export type Direction = ReturnType<typeof directionOf>

/** The calls that a pattern makes in a week. A trip on listed dates only counts as one day's. */
const weightOf = (timetable: Timetable, pattern: number) => {
  const daysOf = (trip: number) =>
    timetable.services[timetable.trips.service[trip]!]!.weekdays.filter(Boolean).length || 1
  const runs = tripsOf(timetable, pattern).reduce((sum, trip) => sum + daysOf(trip), 0)
  return runs * callCount(timetable, pattern)
}

const directionsOf = derived((timetable: Timetable) =>
  memoize((key: string) => {
    const patterns = patternsWhere(timetable, ({ id }) => lineKey(id) === key).toSorted(
      (a, b) => weightOf(timetable, b) - weightOf(timetable, a),
    )
    const wayOf = (pattern: number) =>
      timetable.trips.direction[timetable.patterns.firstTrip[pattern]!]
    return [0, 1]
      .map((way) => patterns.filter((pattern) => wayOf(pattern) === way))
      .filter((going) => going.length > 0)
      .map((going) => directionOf(timetable, going))
  }, timetable.routes.length),
)

/** The one or two directions of a route that a request names, or of its whole line. */
export const requireDirections = (timetable: Timetable, routeId: string) => {
  const [first, ...others] = directionsOf(timetable)(lineKey(routeId))
  if (!first)
    throw new Refusal('missing', 'not_found', 'This route is not in the current timetable.')
  return [first, ...others] as const
}
