import {
  bearingBetween,
  METERS_PER_DEGREE_LAT,
  metersPerDegreeLon,
  projectOnSegment,
} from '@halfpast/contract/geo'

import { locateAlong, shapePoint, type Shape } from '../../timetable/shapes'
import type { Vehicle } from '../snapshot'

type Heading = Pick<Vehicle, 'lat' | 'lon' | 'bearing' | 'metersPerSec'>

/** A point of a shape near a vehicle: how far along the shape, and how far from the vehicle. */
export type Pass = { meters: number; offMeters: number }

/** Wide enough for the nine platforms of Adelaide station, which share one line in the feed. */
const MOST_OFF_METERS = 150
/** A receiver's bearing means nothing below this speed. */
const STEADY_BEARING_METERS_PER_SEC = 3
const WRONG_WAY_DEGREES = 120

const isBeyond = (from: number, to: number, centre: number, reach: number) =>
  Math.min(from, to) > centre + reach || Math.max(from, to) < centre - reach

export const showsItsWay = ({ bearing, metersPerSec }: Heading) =>
  bearing !== null && (metersPerSec ?? 0) >= STEADY_BEARING_METERS_PER_SEC

const goesWrongWay = (vehicle: Heading, shapeBearing: number) =>
  showsItsWay(vehicle) &&
  Math.abs(((vehicle.bearing! - shapeBearing + 540) % 360) - 180) > WRONG_WAY_DEGREES

/**
 * Each place where a stretch of a shape passes a vehicle in the direction that it travels. A
 * loop, or a road used out and back, passes more than once.
 */
export const passesOf = (shape: Shape, vehicle: Heading, fromMeters: number, toMeters: number) => {
  const { lat, lon, meters } = shape
  const height = MOST_OFF_METERS / METERS_PER_DEGREE_LAT
  const width = MOST_OFF_METERS / metersPerDegreeLon(vehicle.lat)
  const last = locateAlong(meters, toMeters).segment
  const passes: Pass[] = []
  let previous: Pass | null = null
  for (let at = locateAlong(meters, fromMeters).segment; at <= last; at++) {
    const before: Pass | null = previous
    previous = null
    if (isBeyond(lat[at]!, lat[at + 1]!, vehicle.lat, height)) continue
    if (isBeyond(lon[at]!, lon[at + 1]!, vehicle.lon, width)) continue
    const [from, to] = [shapePoint(shape, at), shapePoint(shape, at + 1)]
    const nearest = projectOnSegment(vehicle, from, to)
    if (nearest.meters > MOST_OFF_METERS || goesWrongWay(vehicle, bearingBetween(from, to)))
      continue
    previous = {
      meters: meters[at]! + nearest.fraction * (meters[at + 1]! - meters[at]!),
      offMeters: nearest.meters,
    }
    // Keep only the closest point of each approach.
    if (before && before.offMeters <= previous.offMeters) continue
    if (before && before === passes.at(-1)) passes.pop()
    passes.push(previous)
  }
  return passes.filter((pass) => pass.meters >= fromMeters && pass.meters <= toMeters)
}
