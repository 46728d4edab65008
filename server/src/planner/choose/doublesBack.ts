import {
  clampFraction,
  type LatLon,
  METERS_PER_DEGREE_LAT,
  metersPerDegreeLon,
} from '@halfpast/contract/geo'

import { type Journey, ridesOf, stopOfRide } from '../journey'
import type { Planning } from '../planning'

/** A journey has left a place when it is this far away. */
const LEAVES_METERS = 1000

/** How near it must come again to be back at one of its ends, or at a stop, given how far away it has been. */
const endWithin = (furthestMeters: number) => Math.min(800, 50 + 0.15 * furthestMeters)
const stopWithin = (furthestMeters: number) => Math.min(500, Math.max(200, 0.08 * furthestMeters))

/** Riding on and back, as into an interchange, is just part of changing for up to this long. */
const SHORT_SPUR_SEC = 5 * 60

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

/** A stop or an end of a journey, with the seconds ridden so far. `part` counts its origin, each ride, and its destination. */
type Visit = Point & { part: number; sec: number }

const visitsOf = ({ timetable, origin, destination }: Planning, journey: Journey) => {
  const metersPerLon = metersPerDegreeLon(origin.lat)
  const visitOf = ({ lat, lon }: LatLon, part: number, sec: number): Visit => ({
    x: lon * metersPerLon,
    y: lat * METERS_PER_DEGREE_LAT,
    part,
    sec,
  })
  const line = [visitOf(origin, 0, 0)]
  for (const ride of ridesOf(journey)) {
    const { part, sec } = line.at(-1)!
    const { departures } = ride.times
    for (let call = ride.board; call <= ride.alight; call++) {
      const stop = timetable.stops[stopOfRide(timetable, ride, call)]!
      line.push(visitOf(stop, part + 1, sec + departures[call]! - departures[ride.board]!))
    }
  }
  const { part, sec } = line.at(-1)!
  return [...line, visitOf(destination, part + 1, sec)]
}

/** Whether a line leaves its start and passes there again, even without stopping. */
const passesStart = (line: Visit[]) => {
  const start = line[0]!
  let furthest = 0
  for (let at = 1; at < line.length; at++) {
    const meters = toSegment(start, line[at - 1]!, line[at]!)
    if (furthest >= LEAVES_METERS && meters <= endWithin(furthest)) return true
    furthest = Math.max(furthest, apart(start, line[at]!))
  }
  return false
}

/** Whether a line leaves one of its stops, and a later ride calls there again. */
const callsAgain = (line: Visit[], index: number) => {
  const stop = line[index]!
  let furthest = 0
  for (let at = index + 1; at < line.length; at++) {
    const visit = line[at]!
    const meters = apart(stop, visit)
    if (meters > furthest) furthest = meters
    else if (
      furthest >= LEAVES_METERS &&
      meters <= stopWithin(furthest) &&
      visit.part !== stop.part &&
      visit.sec - stop.sec > SHORT_SPUR_SEC
    )
      return true
  }
  return false
}

/** Whether the rider goes past a place and comes back to it. A run's own detour does not count. */
export const doublesBack = (planning: Planning, journey: Journey) => {
  const line = visitsOf(planning, journey)
  const lastRide = line.at(-1)!.part - 1
  return (
    passesStart(line) ||
    passesStart(line.toReversed()) ||
    line.some(({ part }, index) => part < lastRide && callsAgain(line, index))
  )
}
