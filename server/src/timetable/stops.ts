import { Refusal } from '@halfpast/contract/errors'
import {
  METERS_PER_DEGREE_LAT,
  metersBetween,
  metersPerDegreeLon,
  type LatLon,
} from '@halfpast/contract/geo'
import type { StopDetail } from '@halfpast/contract/network'
import Flatbush from 'flatbush'

import { derived } from '../util/derived'
import type { Timetable } from './timetable'

/** The index of a stop or station that a request names. An unknown id is a 404. */
export const requireStop = (timetable: Timetable, stopId: string) => {
  const stop = timetable.stopIndexById.get(stopId)
  if (stop === undefined)
    throw new Refusal('missing', 'not_found', 'This stop is not in the current timetable.')
  return stop
}

/** A stop's station or interchange, or else the stop itself. */
export const stationOf = ({ stops }: Timetable, stop: number) => stops[stops[stop]!.station]!

/** The stops as riders see them: each station once, and none that nothing serves. */
export const riderStops = derived(({ stops }: Timetable) =>
  stops.filter(({ station, routes }, index) => station === index && routes.length > 0),
)

/** Whether vehicles call at the stop itself, as they never do at a station. */
export const isServed = ({ callsAtStop: { first } }: Timetable, stop: number) =>
  first[stop]! < first[stop + 1]!

const spatialIndexOf = derived(({ stops }: Timetable) => {
  const index = new Flatbush(stops.length)
  for (const { lat, lon } of stops) index.add(lon, lat)
  index.finish()
  return index
})

/** The stops where vehicles call (never a station) within a straight line of a point, nearest first. */
export const stopsWithin = (timetable: Timetable, point: LatLon, radiusMeters: number) => {
  const height = radiusMeters / METERS_PER_DEGREE_LAT
  const width = radiusMeters / metersPerDegreeLon(point.lat)
  return spatialIndexOf(timetable)
    .search(point.lon - width, point.lat - height, point.lon + width, point.lat + height, (stop) =>
      isServed(timetable, stop),
    )
    .map((stop) => ({ stop, meters: metersBetween(point, timetable.stops[stop]!) }))
    .filter(({ meters }) => meters <= radiusMeters)
    .toSorted((a, b) => a.meters - b.meters)
}

export const describeStop = (timetable: Timetable, stop: number): StopDetail => {
  const { id, code, name, lat, lon, suburb, mode, zone, station, routes } = timetable.stops[stop]!
  const badges = routes.map((route) => timetable.routes[route]!.badge)
  return {
    id,
    code,
    name,
    lat,
    lon,
    suburb,
    mode,
    zone,
    stationId: station === stop ? null : stationOf(timetable, stop).id,
    routeIds: badges.map((badge) => badge.id),
    routes: badges.filter(
      (badge, index) => badges.findIndex((other) => other.name === badge.name) === index,
    ),
  }
}
