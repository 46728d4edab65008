import { isoFromSec } from '@halfpast/contract/time'

import type { Ride } from '../../rides/ride'
import type { Timetable } from '../../timetable/timetable'
import { routeOfTrip } from '../../timetable/trips'
import { type Journey, stopOfRide } from '../journey'
import { isClosed } from '../period/closures'
import { withoutClosed } from '../period/openPeriod'
import type { Planning } from '../planning'
import { firstJourneys } from '../sensible'

/** A note carries no warning, so it tells only of what the agency has not withdrawn. */
export const firstOpenJourneys = (planning: Planning, withinSec: number) => {
  const found = firstJourneys(planning, withinSec)
  return found.some((journey) => isClosed(planning, journey))
    ? firstJourneys(withoutClosed(planning), withinSec)
    : found
}

/** The fields that every note has. */
export const noteOf = (
  { timetable, modeFilter }: Planning,
  journey: Journey,
  ride: Ride = journey.stages[0]!.rides[0]!,
) => ({
  modeFilter,
  ride: {
    route: routeOfTrip(timetable, ride.times.trip).badge,
    fromName: timetable.stops[stopOfRide(timetable, ride, ride.board)]!.name,
    startAt: isoFromSec(ride.times.departures[ride.board]!),
  },
  departAt: isoFromSec(journey.departSec),
  arriveAt: isoFromSec(journey.arriveSec),
})

export const placeOfStop = ({ stops }: Timetable, stop: number) => {
  const { id, name, lat, lon } = stops[stop]!
  return { name, lat, lon, stopId: id }
}
