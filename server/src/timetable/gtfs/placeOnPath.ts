import { metersBetween, pointBetween, projectOnSegment } from '@halfpast/contract/geo'

import { locateAlong } from '../shapes'
import type { MeasuredPoint } from './readShapes'

type Spot = { segment: number; fraction: number }

/** When the feed's distances put most stops further than this from their spots, its two files disagree. */
const MAX_OFFSET_METERS = 200

const spotsByDistance = (path: MeasuredPoint[], stops: MeasuredPoint[]) => {
  const distances = path.map(({ distance }) => distance)
  if (distances.includes(NaN) || stops.some(({ distance }) => Number.isNaN(distance))) return null
  const spots = stops.map(({ distance }) => locateAlong(distances, distance))
  const misplaced = spots.filter(
    ({ segment, fraction }, at) =>
      metersBetween(stops[at]!, pointBetween(path[segment]!, path[segment + 1]!, fraction)) >
      MAX_OFFSET_METERS,
  )
  return misplaced.length * 2 < stops.length ? spots : null
}

/**
 * The spots, in order along the path, that lie nearest to the stops in total. Taking each stop's
 * nearest alone could put it on the way back of a road that the path travels twice.
 */
const spotsByProjection = (path: MeasuredPoint[], stops: MeasuredPoint[]) => {
  const segmentCount = path.length - 1
  const project = (stop: MeasuredPoint, segment: number) =>
    projectOnSegment(stop, path[segment]!, path[segment + 1]!)
  const leastUpTo = new Float64Array(segmentCount)
  const choices = stops.map((stop) => {
    const bestUpTo = new Int32Array(segmentCount)
    let least = Infinity
    for (let segment = 0; segment < segmentCount; segment++) {
      const total = leastUpTo[segment]! + project(stop, segment).meters
      bestUpTo[segment] = total < least ? segment : bestUpTo[segment - 1]!
      leastUpTo[segment] = least = Math.min(least, total)
    }
    return bestUpTo
  })
  const spots: Spot[] = []
  for (let at = stops.length - 1, segment = segmentCount - 1; at >= 0; at--) {
    segment = choices[at]![segment]!
    spots.push({ segment, fraction: project(stops[at]!, segment).fraction })
  }
  return spots.toReversed()
}

/** How far along a path each stop lies, given the `meters` of each of the path's points. */
export const placeOnPath = (
  path: MeasuredPoint[],
  meters: Float32Array,
  stops: MeasuredPoint[],
) => {
  let furthest = 0
  return (spotsByDistance(path, stops) ?? spotsByProjection(path, stops)).map(
    ({ segment, fraction }) => {
      furthest = Math.max(
        furthest,
        meters[segment]! + fraction * (meters[segment + 1]! - meters[segment]!),
      )
      return furthest
    },
  )
}
