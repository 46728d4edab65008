import { encodePolyline, type LatLon, METERS_PER_DEGREE_LAT } from '@halfpast/contract/geo'
import type { LegEnd, RideLeg, StopWarning } from '@halfpast/contract/plan'
import { isoFromSec } from '@halfpast/contract/time'
import simplify from 'simplify-js'

import { changesStop, runTimes, type LiveSnapshot } from '../live/read'
import { arrivalTimeOf, departureTimeOf } from '../rides/callTime'
import { stopsOfPattern } from '../timetable/patterns'
import { pathBetween } from '../timetable/shapes'
import type { Timetable, TimetableStop } from '../timetable/timetable'
import { headsignAt, patternOfTrip, routeOfTrip } from '../timetable/trips'
import type { Ride } from './search/journey'

/** A street's width. The feed's shapes are finer, and would make up half of a long reply. */
const SHAPE_TOLERANCE_METERS = 8

const polylineOf = (path: LatLon[]) => {
  const points = path.map(({ lat, lon }) => ({ x: lon, y: lat }))
  const kept = simplify(points, SHAPE_TOLERANCE_METERS / METERS_PER_DEGREE_LAT)
  return encodePolyline(kept.map(({ x, y }) => ({ lat: y, lon: x })))
}

const endOf = ({ name, code, lat, lon }: TimetableStop): LegEnd => ({
  name,
  code: code || null,
  lat,
  lon,
})

const warningsAt = (
  { alerts }: LiveSnapshot,
  routeId: string,
  stopId: string,
  sec: number,
): StopWarning[] =>
  alerts
    .filter((alert) => changesStop(alert, stopId, sec))
    .filter(({ routeIds }) => routeIds.length === 0 || routeIds.includes(routeId))
    .map(({ id, header }) => ({ alertId: id, stopId, header }))

export const rideLegOf = (
  timetable: Timetable,
  snapshot: LiveSnapshot,
  { run, from, to, stayAboard }: Ride,
): RideLeg => {
  const { trip, serviceDate } = run
  const times = runTimes(timetable, snapshot, { trip, serviceDate })
  const pattern = patternOfTrip(timetable, trip)
  const route = routeOfTrip(timetable, trip)
  const stops = stopsOfPattern(timetable, pattern)
  const first = timetable.stops[stops[from]!]!
  const last = timetable.stops[stops[to]!]!

  const stopsBetween: RideLeg['stopsBetween'] = []
  for (let position = from + 1; position < to; position++) {
    if (times.skippedCalls.includes(position)) continue
    const sec = times.arrivals[position]!
    stopsBetween.push({
      name: timetable.stops[stops[position]!]!.name,
      at: isoFromSec(sec - (sec % 60)),
    })
  }

  return {
    kind: route.mode,
    fromStopId: first.id,
    toStopId: last.id,
    routeId: route.id,
    tripId: timetable.trips.ids[trip]!,
    serviceDate,
    from: endOf(first),
    to: endOf(last),
    startAt: isoFromSec(times.departures[from]!),
    endAt: isoFromSec(times.arrivals[to]!),
    fromCall: from,
    toCall: to,
    departure: departureTimeOf({ times, call: from }),
    arrival: arrivalTimeOf({ times, call: to }),
    stayAboard,
    tightChange: null,
    warnings: [
      ...(stayAboard ? [] : warningsAt(snapshot, route.id, first.id, times.departures[from]!)),
      ...warningsAt(snapshot, route.id, last.id, times.arrivals[to]!),
    ],
    route: route.badge,
    headsign: headsignAt(timetable, trip, from),
    polyline: polylineOf(pathBetween(timetable, pattern, from, to)),
    stopsBetween,
  }
}
