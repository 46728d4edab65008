import type { LatLon } from '@halfpast/contract/geo'
import type { NearbyStop } from '@halfpast/contract/network'

import { describeStop, stopsWithin } from './stops'
import type { Timetable } from './timetable'

const RADIUS_METERS = 2000
const MAX_STOPS = 12

/** The stops nearest to a point. A station counts once, at the distance of its nearest stop. */
export const nearbyStops = (timetable: Timetable, point: LatLon) => {
  const found = new Map<number, NearbyStop>()
  for (const { stop, meters } of stopsWithin(timetable, point, RADIUS_METERS)) {
    const { station } = timetable.stops[stop]!
    if (!found.has(station))
      found.set(station, {
        ...describeStop(timetable, station),
        distanceMeters: Math.round(meters),
      })
    if (found.size === MAX_STOPS) break
  }
  return [...found.values()]
}
