import { Refusal } from '@halfpast/contract/errors'
import { encodePolyline } from '@halfpast/contract/geo'
import type { TripReply, TripStop } from '@halfpast/contract/live'
import { memoize } from '@halfpast/contract/memoize'
import { isoFromSec } from '@halfpast/contract/time'

import {
  alertsAbout,
  hasPassed,
  likelyRange,
  nearestRun,
  runTimes,
  stampOf,
  stopChanges,
  stopsAt,
  type LiveView,
  type RunTimes,
} from '../live/read'
import { arrivalTimeOf, departureTimeOf } from '../rides/callTime'
import { callCount, canAlight, canBoard, stopAt } from '../timetable/patterns'
import { runsOn, serviceDay } from '../timetable/serviceDays'
import { pathBetween } from '../timetable/shapes'
import { stationOf } from '../timetable/stops'
import type { Timetable } from '../timetable/timetable'
import { headsignOf, patternOfTrip, routeOfTrip } from '../timetable/trips'
import { derived } from '../util/derived'
import { vehiclePositionOf } from './vehicles'

const REMEMBERED_SHAPES = 1000

const polylinesOf = derived((timetable: Timetable) =>
  memoize(
    (pattern: number) =>
      encodePolyline(pathBetween(timetable, pattern, 0, callCount(timetable, pattern) - 1)),
    REMEMBERED_SHAPES,
  ),
)

/** The run that a request names. With no date, it is the one nearest to now. */
export const requireRun = (
  { timetable, snapshot }: LiveView,
  tripId: string,
  date: string | undefined,
  nowSec: number,
) => {
  const trip = timetable.tripIndexById.get(tripId)
  if (trip === undefined) {
    throw new Refusal('missing', 'not_found', 'This service is not in the current timetable.')
  }
  const serviceDate = date ?? nearestRun(timetable, trip, nowSec)?.serviceDate
  if (!serviceDate || !runsOn(timetable, trip, serviceDay(timetable, serviceDate))) {
    throw new Refusal('missing', 'not_found', 'This service does not run on that day.')
  }
  return runTimes(timetable, snapshot, { trip, serviceDate })
}

const tripStopOf = (view: LiveView, times: RunTimes, call: number, nowSec: number): TripStop => {
  const { timetable } = view
  const pattern = patternOfTrip(timetable, times.trip)
  const stop = stopAt(timetable, pattern, call)
  const { id, name, lat, lon } = timetable.stops[stop]!
  const isLast = call === times.arrivals.length - 1
  const time = (isLast ? arrivalTimeOf : departureTimeOf)({ times, call })
  const isLive = time.expectedAt !== null
  const passed = !times.cancelled && hasPassed(times, call, nowSec)
  const likely = passed ? null : likelyRange(times, call, nowSec)
  const arrivedSec = stopsAt(times, call) && times.arrived[call]
  return {
    stopId: id,
    stationId: stationOf(timetable, stop).id,
    name,
    lat,
    lon,
    ...time,
    scheduledArrivalAt: isoFromSec(times.scheduledArrivals[call]!),
    expectedArrivalAt: isLive ? isoFromSec(times.arrivals[call]!) : null,
    likely: likely && { from: isoFromSec(likely.fromSec), to: isoFromSec(likely.toSec) },
    passed,
    arrivedAt: arrivedSec ? isoFromSec(arrivedSec) : undefined,
    skipped: times.skippedCalls.includes(call),
    disrupted:
      stopChanges(view, { run: times, stops: [stop], atSec: times.departures[call] }).length > 0,
    canBoard: canBoard(timetable, pattern, call),
    canAlight: canAlight(timetable, pattern, call),
  }
}

export const tripOf = (view: LiveView, times: RunTimes, nowSec: number): TripReply => {
  const { timetable, snapshot } = view
  const { trip, estimate, vehicle } = times
  return {
    tripId: timetable.trips.ids[trip]!,
    ...stampOf(snapshot),
    serviceDate: times.serviceDate,
    route: routeOfTrip(timetable, trip).badge,
    headsign: headsignOf(timetable, trip),
    cancelled: times.cancelled,
    stops: times.arrivals.map((_, call) => tripStopOf(view, times, call, nowSec)),
    estimate: estimate && { source: estimate.source, updatedAt: isoFromSec(estimate.updatedSec) },
    progress: times.progress,
    waitingForIncoming: times.waitingForIncoming,
    vehicle: vehicle && {
      wheelchair: vehicle.wheelchair,
      ...vehiclePositionOf(timetable, times, vehicle, nowSec),
      airConditioned: vehicle.airConditioned,
      occupancy: vehicle.occupancy,
    },
    polyline: polylinesOf(timetable)(patternOfTrip(timetable, trip)),
    alerts: alertsAbout(view, { run: times }),
  }
}
