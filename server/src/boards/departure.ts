import type { Departure } from '@halfpast/contract/live'
import { inCity } from '@halfpast/contract/region'

import { departureTimeOf } from '../rides/callTime'
import { disruptionAt, type Call } from '../rides/ride'
import { isCityAhead, restrictionAt, routeOfPattern, stopAt } from '../timetable/patterns'
import type { Timetable } from '../timetable/timetable'
import { headsignAt, headsignOf, patternOfTrip } from '../timetable/trips'
import { stoppingAhead } from '../trains/stopping'

/** Every line runs to or from the city, but trams also cross it. */
const directionOf = (timetable: Timetable, trip: number, call: number) => {
  const pattern = patternOfTrip(timetable, trip)
  const { mode } = routeOfPattern(timetable, pattern)
  if (mode !== 'train' && mode !== 'tram') return null
  if (isCityAhead(timetable, pattern, call)) return 'To City'
  const crossesCity = mode === 'tram' && inCity(timetable.stops[stopAt(timetable, pattern, call)]!)
  return crossesCity ? `To ${headsignOf(timetable, trip)}` : 'From City'
}

export const departureOf = (timetable: Timetable, at: Call): Departure => {
  const { times, call } = at
  const { trip } = times
  const pattern = patternOfTrip(timetable, trip)
  const route = routeOfPattern(timetable, pattern)
  const stop = timetable.stops[stopAt(timetable, pattern, call)]!
  const time = departureTimeOf(at)
  return {
    tripId: timetable.trips.ids[trip]!,
    serviceDate: times.serviceDate,
    call,
    routeId: route.id,
    route: route.badge,
    stopId: stop.id,
    zone: stop.zone,
    headsign: headsignAt(timetable, trip, call),
    direction: directionOf(timetable, trip, call),
    stopping: stoppingAhead(timetable, at),
    ...time,
    realtime: time.expectedAt !== null,
    notStopping: disruptionAt(at) === 'not_stopping',
    restriction: restrictionAt(timetable, pattern, call),
    waitingForIncoming: times.waitingForIncoming,
  }
}
