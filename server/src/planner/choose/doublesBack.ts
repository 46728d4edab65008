import { type LatLon, metersBetween, projectOnSegment } from '@halfpast/contract/geo'

import { type Journey, type Stage, stopOfRide } from '../journey'
import type { Planning } from '../planning'

/** A journey passes a place when it comes this near it, and has left it when it is this far away. */
const PASSES_METERS = 250
const LEAVES_METERS = 800

/** Every call of a stage, both ends included. */
export const callsOf = ({ timetable }: Planning, { rides }: Stage) =>
  rides.flatMap((ride, index) =>
    Array.from({ length: ride.alight - ride.board + 1 }, (_, step) => ({
      index,
      call: ride.board + step,
      stop: stopOfRide(timetable, ride, ride.board + step),
    })),
  )

/** Whether a line that starts at a place leaves it, and then passes it again. */
const returnsTo = ([place, ...line]: LatLon[]) => {
  let hasLeft = false
  let before = { point: place!, meters: 0 }
  for (const point of line) {
    const meters = metersBetween(place!, point)
    // No part of a segment is nearer than this.
    const leastMeters = (before.meters + meters - metersBetween(before.point, point)) / 2
    if (
      hasLeft &&
      leastMeters <= PASSES_METERS &&
      projectOnSegment(place!, before.point, point).meters <= PASSES_METERS
    )
      return true
    hasLeft ||= meters >= LEAVES_METERS
    before = { point, meters }
  }
  return false
}

/**
 * Whether the rider goes past a place and comes back to it. The places tried are the two ends,
 * the stops for getting on and off, and those just out of reach of them.
 */
export const doublesBack = (planning: Planning, { stages }: Journey) => {
  const { timetable, origin, destination } = planning
  const parts = stages.map((stage) =>
    callsOf(planning, stage).map(({ stop }) => timetable.stops[stop]!),
  )
  const line: LatLon[] = [origin, ...parts.flat(), destination]
  const corners = new Set<LatLon>([
    origin,
    destination,
    ...parts.flatMap((part) => [part[0]!, part.at(-1)!]),
  ])

  return [line, line.toReversed()].some((points) =>
    points.some((corner, index) => {
      if (!corners.has(corner)) return false
      const approach = points.findLastIndex(
        (point, at) => at < index && metersBetween(point, corner) >= LEAVES_METERS,
      )
      return returnsTo(points.slice(index)) || (approach >= 0 && returnsTo(points.slice(approach)))
    }),
  )
}
