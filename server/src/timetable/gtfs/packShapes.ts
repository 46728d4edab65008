import { metersBetween } from '@halfpast/contract/geo'

import { sharedArray } from '../../workers/shared'
import type { Shapes, TimetableStop } from '../timetable'
import { startsOf } from './columns'
import type { PatternDraft } from './groupPatterns'
import { placeOnPath } from './placeOnPath'
import type { MeasuredPoint, Path } from './readShapes'
import type { StopTimeRows } from './readStopTimes'

/** Copies a path into its place, and returns how far along it each point lies. */
const writeShape = (shapes: Shapes, shape: number, points: MeasuredPoint[]) => {
  const first = shapes.firstPoint[shape]!
  let meters = 0
  for (let at = 0; at < points.length; at++) {
    const point = points[at]!
    if (at > 0) meters += metersBetween(points[at - 1]!, point)
    shapes.lat[first + at] = point.lat
    shapes.lon[first + at] = point.lon
    shapes.meters[first + at] = meters
  }
  return shapes.meters.subarray(first, first + points.length)
}

/** The shapes that patterns follow, with each pattern's shape and how far along it each call lies. */
export const packShapes = (
  patterns: PatternDraft[],
  drawn: Map<string, Path>,
  stopTimes: StopTimeRows,
  stops: TimetableStop[],
) => {
  const followers = new Map<Path, { pattern: number; calls: MeasuredPoint[] }[]>()
  for (const [pattern, { shapeId, rows }] of patterns.entries()) {
    const drawnPath = drawn.get(shapeId)
    const calls = Array.from(rows, (row, position) => {
      const { lat, lon } = stops[stopTimes.stop[row]!]!
      return { lat, lon, distance: drawnPath ? stopTimes.distance[row]! : position }
    })
    const path = drawnPath ?? { length: calls.length, points: () => calls }
    followers.set(path, [...(followers.get(path) ?? []), { pattern, calls }])
  }

  const firstPoint = startsOf(Array.from(followers.keys(), ({ length }) => length))
  const pointCount = firstPoint.at(-1)!
  const shapes: Shapes = {
    firstPoint,
    lat: sharedArray(Float64Array, pointCount),
    lon: sharedArray(Float64Array, pointCount),
    meters: sharedArray(Float32Array, pointCount),
  }
  const placements = patterns.map(() => ({ shape: 0, meters: [] as number[] }))
  for (const [shape, [path, users]] of [...followers].entries()) {
    const points = path.points()
    const meters = writeShape(shapes, shape, points)
    for (const { pattern, calls } of users)
      placements[pattern] = { shape, meters: placeOnPath(points, meters, calls) }
  }
  return { shapes, placements }
}
