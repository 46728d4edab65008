import {
  bearingBetween,
  decodePolyline,
  metersBetween,
  projectOnSegment,
  type LatLon,
} from '@halfpast/contract/geo'
import { memoize } from '@halfpast/contract/memoize'

export const OFF_PATH_METERS = 40
export const RIDE_END_METERS = 30
/** A rider can be this far from a stop's point and still be at the stop. */
export const PLATFORM_METERS = 120

const REMEMBERED_PATHS = 32

/** What a metre along the path costs beside a metre off it, where a path comes back on itself. */
const JUMP_COST = 0.1
const MOST_JUMP_COST_METERS = 25

export const pathOf = memoize((polyline: string) => {
  const points = decodePolyline(polyline)
  let meters = 0
  const segments = points.map((from, index) => {
    const to = points[index + 1] ?? from
    const segment = { from, length: metersBetween(from, to), start: meters, to }
    meters += segment.length
    return segment
  })
  return { meters, points, segments }
}, REMEMBERED_PATHS)

/** Where on a path a point is, how far off it, and which way the path runs there. */
export const locate = (polyline: string, point: LatLon, lastAlongMeters = 0) => {
  let best = { alongMeters: 0, bearing: 0, cost: Infinity }
  let offMeters = Infinity

  for (const { from, length, start, to } of pathOf(polyline).segments) {
    const { fraction, meters } = projectOnSegment(point, from, to)
    const alongMeters = start + fraction * length
    const cost =
      meters + Math.min(Math.abs(alongMeters - lastAlongMeters) * JUMP_COST, MOST_JUMP_COST_METERS)
    offMeters = Math.min(offMeters, meters)
    if (length > 0 && cost < best.cost)
      best = { alongMeters, bearing: bearingBetween(from, to), cost }
  }
  return { alongMeters: best.alongMeters, bearing: best.bearing, offMeters }
}

/** How far along a path each of a row of points on it lies. */
export const metersAlong = (polyline: string, points: LatLon[]) => {
  let last = 0
  return points.map((point) => (last = locate(polyline, point, last).alongMeters))
}
