import type { LatLon } from '@halfpast/contract/geo'
import { STATION_FIRST_METERS, type NearbyStop } from '@halfpast/contract/network'

import { isReserved } from './patterns'
import { describeStop, stopsWithin } from './stops'
import type { Timetable } from './timetable'

const RADIUS_METERS = 2000
const MAX_STOPS = 12
/** The app rounds the point that it sends by up to this. */
const ROUNDING_METERS = 100

/**
 * The stops nearest to a point. A station counts once, at the distance of its nearest stop, and bus
 * stops never crowd out a railway station that is close by.
 */
export const nearbyStops = (timetable: Timetable, point: LatLon): NearbyStop[] => {
  const { stops, routes } = timetable
  const metersByStation = new Map<number, number>()
  for (const { stop, meters } of stopsWithin(timetable, point, RADIUS_METERS)) {
    const { station } = stops[stop]!
    if (!metersByStation.has(station)) metersByStation.set(station, meters)
  }
  const all = [...metersByStation]
  const railway = all.filter(
    ([station, meters]) =>
      stops[station]!.mode === 'train' && meters <= STATION_FIRST_METERS + ROUNDING_METERS,
  )
  return [...new Set([...railway, ...all])]
    .slice(0, MAX_STOPS)
    .toSorted(([, a], [, b]) => a - b)
    .map(([station, meters]) => ({
      distanceMeters: Math.round(meters),
      ...describeStop(timetable, station),
      reserved: stops[station]!.routes.every((route) => isReserved(routes[route]!.kind)),
    }))
}
