import { encodePolyline, metersBetween, roundPoint, type LatLon } from '@halfpast/contract/geo'
import { lineKey } from '@halfpast/contract/lines'
import type { RouteDirection, RouteReply } from '@halfpast/contract/routeMap'
import { shortStationName } from '@halfpast/contract/trains'

import { restrictionAt, routeOfPattern, stopsOfPattern } from '../timetable/patterns'
import { stationOf } from '../timetable/stops'
import type { Timetable } from '../timetable/timetable'
import { pathOf, requireDirections, type Direction } from './directions'

/** A loop may end across the road from where it starts. */
const LOOP_ENDS_METERS = 300

const isClockwise = (path: LatLon[]) =>
  path.reduce((sum, to, index) => {
    const from = path.at(index - 1)!
    return sum + (to.lon - from.lon) * (to.lat + from.lat)
  }, 0) > 0

/** Tells apart two directions with one headsign: by the way round a loop, or else by where each ends. */
const distinctHeadsign = (timetable: Timetable, { main, headsign }: Direction) => {
  const stops = stopsOfPattern(timetable, main)
  const end = stationOf(timetable, stops.at(-1)!)
  if (metersBetween(end, stationOf(timetable, stops[0]!)) > LOOP_ENDS_METERS) return end.name
  return `${headsign}, ${isClockwise(pathOf(timetable, main)) ? 'clockwise' : 'anticlockwise'}`
}

const describeDirection = (timetable: Timetable, { main, rows }: Direction) => ({
  // A row's first call is that of the pattern which brought it into the list.
  polylines: [...new Set(rows.map(({ calls }) => calls[0]!.pattern))].map((pattern) =>
    encodePolyline(pathOf(timetable, pattern)),
  ),
  stops: rows.map(({ key, stop, branch, calls, boardings }) => {
    const place = timetable.stops[stop]!
    const restrictions = calls.map(({ pattern, board }) => restrictionAt(timetable, pattern, board))
    return {
      key,
      id: place.id,
      name: routeOfPattern(timetable, main).lineId ? shortStationName(place.name) : place.name,
      ...roundPoint(place),
      branch,
      canBoard: boardings.length > 0,
      restriction: restrictions.includes(null) ? null : restrictions[0]!,
    }
  }),
})

export const describeRoute = (timetable: Timetable, routeId: string): RouteReply => {
  const [first, ...others] = requireDirections(timetable, routeId)
  const areAlike = others[0]?.headsign === first.headsign
  const describe = (direction: Direction): RouteDirection => ({
    headsign: areAlike ? distinctHeadsign(timetable, direction) : direction.headsign,
    ...describeDirection(timetable, direction),
  })
  return {
    route: { ...routeOfPattern(timetable, first.main).badge, id: lineKey(routeId) },
    directions: [describe(first), ...others.map(describe)],
  }
}
