import { lineKey } from '@halfpast/contract/lines'
import type { RidesQuery, WatchedRide } from '@halfpast/contract/schedule'

import { boardingsAt, hopsBetween, type Boarding, type Hop } from '../timetable/calls'
import { routeOfPattern, stopAt } from '../timetable/patterns'
import { requireStop, stationOf } from '../timetable/stops'
import type { Timetable } from '../timetable/timetable'
import { headsignAt } from '../timetable/trips'

/** Where a rider can get on the ride that a query describes. A stop that is gone has none. */
export const boardingsOf = (timetable: Timetable, query: RidesQuery): (Boarding | Hop)[] => {
  const { stopId, routeId, toStopId } = query
  const from = timetable.stopIndexById.get(stopId)
  const to = toStopId === undefined ? null : timetable.stopIndexById.get(toStopId)
  if (from === undefined || to === undefined) return []

  const boardings = to === null ? boardingsAt(timetable, from) : hopsBetween(timetable, from, to)
  return boardings.filter(
    ({ pattern }) =>
      !routeId || lineKey(routeOfPattern(timetable, pattern).id) === lineKey(routeId),
  )
}

/** Each line that can be watched from each stop of a station, so each direction by itself. */
export const ridesFrom = (timetable: Timetable, query: RidesQuery): WatchedRide[] => {
  requireStop(timetable, query.stopId)
  const to = query.toStopId ? stationOf(timetable, requireStop(timetable, query.toStopId)) : null
  const { firstTrip } = timetable.patterns
  const tripCount = ({ pattern }: Boarding) => firstTrip[pattern + 1]! - firstTrip[pattern]!

  // The busiest pattern comes last, so that it is the one to name the ride.
  const boardings = boardingsOf(timetable, query).toSorted((a, b) => tripCount(a) - tripCount(b))
  const rides = new Map<string, WatchedRide>()
  for (const { pattern, board } of boardings) {
    const stop = stopAt(timetable, pattern, board)
    const { id: stopId, name: stopName } = timetable.stops[stop]!
    const route = routeOfPattern(timetable, pattern).badge
    const routeId = lineKey(route.id)
    rides.set(`${stop} ${routeId}`, {
      stopId,
      routeId,
      toStopId: query.toStopId ?? null,
      route,
      stopName,
      towards: to?.name ?? headsignAt(timetable, firstTrip[pattern]!, board),
    })
  }
  return [...rides.values()].toSorted((a, b) =>
    a.route.name.localeCompare(b.route.name, 'en', { numeric: true }),
  )
}
