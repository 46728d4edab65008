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
const backWithin = (furthestMeters: number) => Math.min(800, 50 + 0.15 * furthestMeters)

/** Every call of a stage, both ends included, with the index of its ride. */
export const callsOf = ({ timetable }: Planning, { rides }: Stage) => {
  const calls = []
  for (const [index, ride] of rides.entries())
    for (let call = ride.board; call <= ride.alight; call++)
      calls.push({ index, call, stop: stopOfRide(timetable, ride, call) })
  return calls
}

/** Metres east and north, which are several times quicker to compare than degrees. */
type Point = { x: number; y: number }

const apart = (a: Point, b: Point) => Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2)

const toSegment = (place: Point, from: Point, to: Point) => {
  const x = to.x - from.x
  const y = to.y - from.y
  const along = clampFraction(
    ((place.x - from.x) * x + (place.y - from.y) * y) / (x * x + y * y || 1),
  )
  return apart(place, { x: from.x + along * x, y: from.y + along * y })
}

/** A stop or an end of a journey. `part` counts its origin, each of its rides, and its destination. */
type Visit = Point & { part: number }

/** Whether a line leaves one of its points, and a later part of it passes there again. */
const returnsTo = (line: Visit[], start: number) => {
  const place = line[start]!
  let furthest = 0
  for (let at = start + 1; at < line.length; at++) {
    const meters = apart(place, line[at]!)
    // Only a line that has turned, or one that leaps past, can be back.
    const mayBeBack = meters < furthest || meters <= apart(line[at - 1]!, line[at]!)
    if (
      mayBeBack &&
      furthest >= LEAVES_METERS &&
      line[at]!.part !== place.part &&
      toSegment(place, line[at - 1]!, line[at]!) <= backWithin(furthest)
    )
      return true
    furthest = Math.max(furthest, meters)
  }
  return false
}

/** Whether the rider goes past a place and comes back to it. A run's own detour does not count. */
export const doublesBack = (planning: Planning, { stages }: Journey) => {
  const { timetable, origin, destination } = planning
  const metersPerLon = metersPerDegreeLon(origin.lat)
  const visitOf = ({ lat, lon }: LatLon, part: number): Visit => ({
    x: lon * metersPerLon,
    y: lat * METERS_PER_DEGREE_LAT,
    part,
  })
  const line = [visitOf(origin, 0)]
  const nextPart = () => line.at(-1)!.part + 1
  for (const stage of stages) {
    const part = nextPart()
    for (const { stop, index } of callsOf(planning, stage))
      line.push(visitOf(timetable.stops[stop]!, part + index))
  }
  line.push(visitOf(destination, nextPart()))
  return line.some((_, index) => returnsTo(line, index)) || returnsTo(line.toReversed(), 0)
}
