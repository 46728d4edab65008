import { clampFraction, pointBetween, type LatLon } from '@halfpast/contract/geo'

import { metersAt } from './patterns'
import type { Timetable } from './timetable'

/** At least two points, with the distance of each from the first. */
export type Shape = { lat: Float64Array; lon: Float64Array; meters: Float32Array }

/** The path that a pattern follows. Where the feed draws none, it runs straight from stop to stop. */
export const shapeOfPattern = ({ patterns, shapes }: Timetable, pattern: number): Shape => {
  const shape = patterns.shape[pattern]!
  const start = shapes.firstPoint[shape]
  const end = shapes.firstPoint[shape + 1]
  return {
    lat: shapes.lat.subarray(start, end),
    lon: shapes.lon.subarray(start, end),
    meters: shapes.meters.subarray(start, end),
  }
}

export const shapePoint = (shape: Shape, index: number): LatLon => ({
  lat: shape.lat[index]!,
  lon: shape.lon[index]!,
})

/** Which `segment` of a rising list of distances holds `distance`, and at what `fraction` of it. */
export const locateAlong = (distances: ArrayLike<number>, distance: number) => {
  let segment = 0
  let last = distances.length - 2
  while (segment < last) {
    const middle = (segment + last + 1) >> 1
    if (distances[middle]! <= distance) segment = middle
    else last = middle - 1
  }
  const start = distances[segment]!
  const length = distances[segment + 1]! - start
  return {
    segment,
    fraction: length > 0 ? clampFraction((distance - start) / length) : 0,
  }
}

export const pointAlong = (shape: Shape, meters: number) => {
  const { segment, fraction } = locateAlong(shape.meters, meters)
  return pointBetween(shapePoint(shape, segment), shapePoint(shape, segment + 1), fraction)
}

/** The part of a pattern's path between two of its calls. */
export const pathBetween = (
  timetable: Timetable,
  pattern: number,
  fromPosition: number,
  toPosition: number,
) => {
  const shape = shapeOfPattern(timetable, pattern)
  const fromMeters = metersAt(timetable, pattern, fromPosition)
  const toMeters = metersAt(timetable, pattern, toPosition)
  const path = [pointAlong(shape, fromMeters)]
  let index = locateAlong(shape.meters, fromMeters).segment + 1
  while (index < shape.meters.length && shape.meters[index]! < toMeters)
    path.push(shapePoint(shape, index++))
  path.push(pointAlong(shape, toMeters))
  return path
}
