import { roundPoint } from '@halfpast/contract/geo'
import type { VehiclePosition, VehiclesReply } from '@halfpast/contract/live'
import type { Marker } from '@halfpast/contract/map'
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

const bearingOf = ({ bearing }: Vehicle) =>
  bearing === null ? null : ((Math.round(bearing) % 360) + 360) % 360

/** As much of a vehicle as a map draws. */
export const markerOf = (
  timetable: Timetable,
  times: RunTimes,
  vehicle: Vehicle,
  asOfSec: number,
): Marker => {
  const { name, mode } = routeOfTrip(timetable, times.trip)
  const { lat, lon } = roundPoint(vehicle)
  return [
    timetable.trips.ids[times.trip]!,
    times.serviceDate,
    name,
    mode,
    lat,
    lon,
    bearingOf(vehicle),
    asOfSec - vehicle.atSec,
    currentDelay(times, asOfSec),
  ]
}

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
    bearing: bearingOf(vehicle),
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
