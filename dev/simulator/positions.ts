import { bearingBetween } from '@halfpast/contract/geo'
import { metersAt } from '@halfpast/server/timetable/patterns'
import { pointAlong, shapeOfPattern } from '@halfpast/server/timetable/shapes'
import type { Timetable } from '@halfpast/server/timetable/timetable'
import { patternOfTrip, routeOfTrip } from '@halfpast/server/timetable/trips'
import type { transit_realtime } from 'gtfs-realtime-bindings'

import { randomFor } from './random'
import type { TrueRun } from './truth'

/** How long before it leaves that a vehicle shows at its first stop. */
const SIGN_ON_SEC = 240
/** About 6 m. */
const GPS_ERROR_DEGREES = 0.00006

export const tripDescriptorOf = (timetable: Timetable, { trip, day }: TrueRun) => ({
  tripId: timetable.trips.ids[trip]!,
  routeId: routeOfTrip(timetable, trip).id,
  directionId: timetable.trips.direction[trip]!,
  startDate: day.date.replaceAll('-', ''),
})

/** The last stop that a run has reached, and the share of the time to the next that has gone. */
export const progressOf = ({ arrival, departure }: TrueRun, sec: number) => {
  const reached = arrival.findLastIndex((at) => at <= sec)
  const position = Math.min(Math.max(0, reached), arrival.length - 2)
  const hopSec = Math.max(1, arrival[position + 1]! - departure[position]!)
  return { position, hopSec, share: Math.min(1, Math.max(0, sec - departure[position]!) / hopSec) }
}

export const positionOf = (
  timetable: Timetable,
  run: TrueRun,
  feedSec: number,
): transit_realtime.IVehiclePosition | null => {
  const signOnSec = Math.max(run.departure[0]! - SIGN_ON_SEC, run.previous?.arrival.at(-1) ?? 0)
  if (run.cancelled || !run.tracked || feedSec < signOnSec) return null

  const random = randomFor(`${run.vehicleId} ${feedSec}`)
  const timestamp = feedSec - Math.floor(random.between(0, 12))
  const { position, hopSec, share } = progressOf(run, timestamp)
  const pattern = patternOfTrip(timetable, run.trip)
  const fromMeters = metersAt(timetable, pattern, position)
  const hopMeters = metersAt(timetable, pattern, position + 1) - fromMeters
  // It gathers speed out of one stop and brakes into the next.
  const meters = fromMeters + hopMeters * share * share * (3 - 2 * share)
  const shape = shapeOfPattern(timetable, pattern)
  const { lat, lon } = pointAlong(shape, meters)
  const isCoupled =
    routeOfTrip(timetable, run.trip).mode === 'train' && Number(run.vehicleId) % 3 === 0
  const id = isCoupled ? `${run.vehicleId}2` : run.vehicleId
  return {
    trip: tripDescriptorOf(timetable, run),
    vehicle: { id, label: id },
    timestamp,
    position: {
      latitude: lat + random.normal(GPS_ERROR_DEGREES),
      longitude: lon + random.normal(GPS_ERROR_DEGREES),
      bearing: bearingBetween(pointAlong(shape, meters - 10), pointAlong(shape, meters + 10)),
      speed: (6 * share * (1 - share) * hopMeters) / hopSec,
    },
    occupancyStatus: run.trip % 10 === 0 ? 1 + (run.trip % 3) : null,
  }
}
