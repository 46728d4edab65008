import { roundPoint } from '@halfpast/contract/geo'
import type { VehiclePosition, VehiclesReply } from '@halfpast/contract/live'
import { statusOf } from '@halfpast/contract/status'
import { isoFromSec } from '@halfpast/contract/time'

import {
  currentDelay,
  nextCall,
  stampOf,
  type LiveView,
  type RunTimes,
  type Vehicle,
} from '../live/read'
import type { Timetable } from '../timetable/timetable'
import { headsignAt, routeOfTrip } from '../timetable/trips'

export const vehiclePositionOf = (
  timetable: Timetable,
  times: RunTimes,
  vehicle: Vehicle,
  nowSec: number,
): VehiclePosition => {
  const route = routeOfTrip(timetable, times.trip)
  const call = Math.min(nextCall(times, nowSec), times.arrivals.length - 1)
  const delaySec = currentDelay(times, nowSec)
  return {
    tripId: timetable.trips.ids[times.trip]!,
    serviceDate: times.serviceDate,
    routeId: route.id,
    route: route.badge,
    headsign: headsignAt(timetable, times.trip, call),
    ...roundPoint(vehicle),
    bearing: vehicle.bearing === null ? null : ((Math.round(vehicle.bearing) % 360) + 360) % 360,
    updatedAt: isoFromSec(vehicle.atSec),
    status: statusOf(delaySec),
    delaySec: delaySec ?? 0,
  }
}

export const vehiclesOf = ({ timetable, snapshot }: LiveView): VehiclesReply => ({
  ...stampOf(snapshot),
  vehicles: [...snapshot.runs.values()].flatMap((times) =>
    times.vehicle ? vehiclePositionOf(timetable, times, times.vehicle, snapshot.asOfSec) : [],
  ),
})
