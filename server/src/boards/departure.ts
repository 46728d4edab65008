import type { Departure } from '@halfpast/contract/live'
import { inCity } from '@halfpast/contract/region'

import { callTimeOf } from '../live/callTime'
import { departureDelay, stopsAt } from '../live/runTimes'
import { isCityAhead, restrictionAt, routeOfPattern, stopAt } from '../timetable/patterns'
import type { Timetable } from '../timetable/timetable'
import { headsignAt, headsignOf, patternOfTrip } from '../timetable/trips'
import type { RunCall } from './calls'

/** Every line runs to or from the city, but trams also cross it. */
const directionOf = (timetable: Timetable, trip: number, call: number) => {
  const pattern = patternOfTrip(timetable, trip)
  const { mode } = routeOfPattern(timetable, pattern)
  if (mode !== 'train' && mode !== 'tram') return null
  if (isCityAhead(timetable, pattern, call)) return 'To City'
  const crossesCity = mode === 'tram' && inCity(timetable.stops[stopAt(timetable, pattern, call)]!)
  return crossesCity ? `To ${headsignOf(timetable, trip)}` : 'From City'
}

export const departureOf = (timetable: Timetable, { times, call }: RunCall): Departure => {
  const { trip } = times
  const pattern = patternOfTrip(timetable, trip)
  const route = routeOfPattern(timetable, pattern)
  const stop = timetable.stops[stopAt(timetable, pattern, call)]!
  const delaySec = departureDelay(times, call)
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
    ...callTimeOf(times.scheduledDepartures[call]!, delaySec, !stopsAt(times, call)),
    realtime: delaySec !== null,
    notStopping: !times.cancelled && times.skippedCalls.includes(call),
    restriction: restrictionAt(timetable, pattern, call),
    waitingForIncoming: times.waitingForIncoming,
  }
}
