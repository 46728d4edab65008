import {
  clampFraction,
  type LatLon,
  METERS_PER_DEGREE_LAT,
  metersPerDegreeLon,
} from '@halfpast/contract/geo'

import { type Journey, type Stage, stopOfRide } from '../journey'
import type { Planning } from '../planning'

/** A journey has left a place when it is this far away. */
const LEAVES_METERS = 1000

/** How near it must come again to be back, given how far away it has been. */
const backWithin = (furthestMeters: number) => Math.min(800, 0.2 * furthestMeters)

/** Every call of a stage, both ends included, with the index of its ride. */
export const callsOf = ({ timetable }: Planning, { rides }: Stage) => {
  const calls = []
  for (const [index, ride] of rides.entries())
    for (let call = ride.board; call <= ride.alight; call++)
      calls.push({ index, call, stop: stopOfRide(timetable, ride, call) })
  return calls
}

/** Metres east and north, which are several times quicker to compare than degrees. */
type Point = { x: number; y: number; isCorner: boolean }

const apart = (a: Point, b: Point) => Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2)

const toSegment = (place: Point, from: Point, to: Point) => {
  const x = to.x - from.x
  const y = to.y - from.y
  const along = clampFraction(
    ((place.x - from.x) * x + (place.y - from.y) * y) / (x * x + y * y || 1),
  )
  return apart(place, { x: from.x + along * x, y: from.y + along * y, isCorner: false })
}

/** Whether a line leaves one of its points, and then passes it again. */
const returnsTo = (line: Point[], start: number) => {
  const place = line[start]!
  let furthest = 0
  for (let at = start + 1; at < line.length; at++) {
    if (
      furthest >= LEAVES_METERS &&
      toSegment(place, line[at - 1]!, line[at]!) <= backWithin(furthest)
    )
      return true
    furthest = Math.max(furthest, apart(place, line[at]!))
  }
  return false
}

/**
 * Whether the rider goes past a place and comes back to it. The places tried are the corners,
 * which are the two ends and the stops for getting on and off, and the stops on the way into them.
 */
export const doublesBack = (planning: Planning, { stages }: Journey) => {
  const { timetable, origin, destination } = planning
  const metersPerLon = metersPerDegreeLon(origin.lat)
  const pointOf = ({ lat, lon }: LatLon, isCorner: boolean): Point => ({
    x: lon * metersPerLon,
    y: lat * METERS_PER_DEGREE_LAT,
    isCorner,
  })
  const line = [pointOf(origin, true)]
  for (const stage of stages)
    for (const { stop } of callsOf(planning, stage))
      line.push(pointOf(timetable.stops[stop]!, stop === stage.from || stop === stage.to))
  line.push(pointOf(destination, true))

  return [line, line.toReversed()].some((points) =>
    points.some((corner, index) => {
      if (!corner.isCorner) return false
      let approach = index
      while (approach > 0 && apart(points[approach]!, corner) < LEAVES_METERS) approach--
      return returnsTo(points, index) || returnsTo(points, approach)
    }),
  )
}
