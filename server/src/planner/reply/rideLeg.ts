import { encodePolyline, type LatLon, METERS_PER_DEGREE_LAT } from '@halfpast/contract/geo'
import { memoize } from '@halfpast/contract/memoize'
import type { LegEnd, RideLeg, StopWarning } from '@halfpast/contract/plan'
import { isoFromSec } from '@halfpast/contract/time'
import simplify from 'simplify-js'

import { type LiveView, stopsAt, warningsAbout } from '../../live/read'
import { arrivalTimeOf, departureTimeOf } from '../../rides/callTime'
import { alightingOf, boardingOf, type Ride } from '../../rides/ride'
import { pathBetween } from '../../timetable/shapes'
import type { Timetable, TimetableStop } from '../../timetable/timetable'
import { headsignAt, patternOfTrip, routeOfTrip } from '../../timetable/trips'
import { derived } from '../../util/derived'
import { type Stage, stopOfRide } from '../journey'

/** A street's width. The feed's shapes are finer, and would make up half of a long reply. */
const SHAPE_TOLERANCE_METERS = 8

const polylineOf = (path: LatLon[]) => {
  const points = path.map(({ lat, lon }) => ({ x: lon, y: lat }))
  const kept = simplify(points, SHAPE_TOLERANCE_METERS / METERS_PER_DEGREE_LAT)
  return encodePolyline(kept.map(({ x, y }) => ({ lat: y, lon: x })))
}

/** A reply gives the same ride at several times, and a polyline is about 300 bytes. */
const REMEMBERED_POLYLINES = 512

/** By "pattern, first call, last call". */
const polylinesOf = derived((timetable: Timetable) =>
  memoize((key: string) => {
    const [pattern = 0, board = 0, alight = 0] = key.split(',').map(Number)
    return polylineOf(pathBetween(timetable, pattern, board, alight))
  }, REMEMBERED_POLYLINES),
)

const endOf = ({ name, code, lat, lon }: TimetableStop): LegEnd => ({
  name,
  code: code || null,
  lat,
  lon,
})

/** Each alert once. A stop through which the rider stays aboard does not concern them. */
const warningsOf = (view: LiveView, ride: Ride, stage: Stage): StopWarning[] => {
  const { times: run, board, alight } = ride
  const at = (call: number, atSec: number, isUsed: boolean) => {
    const stop = stopOfRide(view.timetable, ride, call)
    return warningsAbout(view, { run, stops: isUsed ? [stop] : [], atSec }).map(
      ({ id, header }) => ({
        alertId: id,
        stopId: view.timetable.stops[stop]!.id,
        header,
      }),
    )
  }
  const gettingOn = at(board, run.departures[board]!, ride === stage.rides[0])
  const gettingOff = at(alight, run.arrivals[alight]!, ride === stage.rides.at(-1))
  const isNew = ({ alertId }: StopWarning) => !gettingOn.some((other) => other.alertId === alertId)
  return [...gettingOn, ...gettingOff.filter(isNew)]
}

/** The calls between a ride's ends at which it stops. */
export const callsBetween = ({ times, board, alight }: Ride) => {
  const calls: number[] = []
  for (let call = board + 1; call < alight; call++) if (stopsAt(times, call)) calls.push(call)
  return calls
}

export const endTimesOf = (ride: Ride) => ({
  startAt: isoFromSec(ride.times.departures[ride.board]!),
  endAt: isoFromSec(ride.times.arrivals[ride.alight]!),
  departure: departureTimeOf(boardingOf(ride)),
  arrival: arrivalTimeOf(alightingOf(ride)),
})

/** One of a stage's rides, as a reply gives it. */
export const rideLegOf = (view: LiveView, ride: Ride, stage: Stage): RideLeg => {
  const { timetable } = view
  const { times, board, alight } = ride
  const { trip, serviceDate } = times
  const route = routeOfTrip(timetable, trip)
  const stopOf = (call: number) => timetable.stops[stopOfRide(timetable, ride, call)]!
  return {
    kind: route.mode,
    fromStopId: stopOf(board).id,
    toStopId: stopOf(alight).id,
    routeId: route.id,
    tripId: timetable.trips.ids[trip]!,
    serviceDate,
    from: endOf(stopOf(board)),
    to: endOf(stopOf(alight)),
    fromCall: board,
    toCall: alight,
    ...endTimesOf(ride),
    stayAboard: ride !== stage.rides[0],
    tightChange: null,
    warnings: warningsOf(view, ride, stage),
    route: route.badge,
    headsign: headsignAt(timetable, trip, board),
    polyline: polylinesOf(timetable)([patternOfTrip(timetable, trip), board, alight].join()),
    stopsBetween: callsBetween(ride).map((call) => {
      const sec = times.arrivals[call]!
      return { name: stopOf(call).name, at: isoFromSec(sec - (sec % 60)) }
    }),
  }
}
