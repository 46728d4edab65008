import { isCityAhead, routeOfPattern, stopHeadsignAt } from './patterns'
import { runsOn, type ServiceDay } from './serviceDays'
import { NONE, type Timetable } from './timetable'

/** "City", "City Loop" and a coach's "Adelaide (via Coast)", but not "Adelaide Airport". */
const NAMES_THE_CITY =
  /^City\b|\b(?:to|via|and) (?:the )?City\b|^Adelaide(?: Railway Station)?(?: \(|$)/i

export const patternOfTrip = ({ trips }: Timetable, trip: number) => trips.pattern[trip]!

export const routeOfTrip = (timetable: Timetable, trip: number) =>
  routeOfPattern(timetable, patternOfTrip(timetable, trip))

/** Seconds after the start of the service day. Add a `ServiceDay`'s `startSec` for an instant. */
export const arrivalSec = ({ times, trips }: Timetable, trip: number, position: number) =>
  times.arrival[trips.firstTime[trip]! + position]!

/** Seconds after the start of the service day. */
export const departureSec = ({ times, trips }: Timetable, trip: number, position: number) =>
  times.departure[trips.firstTime[trip]! + position]!

export const sequenceAt = ({ times, trips }: Timetable, trip: number, position: number) =>
  times.sequence[trips.firstTime[trip]! + position]!

/** A route's trips, of any service day, that leave their first stop at a time of that day. */
export const tripsStartingAt = (timetable: Timetable, routeId: string, startSec: number) => {
  const { route, firstTrip, count } = timetable.patterns
  const wanted = timetable.routeIndexById.get(routeId)
  const trips: number[] = []
  for (let pattern = 0; pattern < count; pattern++) {
    if (route[pattern] !== wanted) continue
    for (let trip = firstTrip[pattern]!; trip < firstTrip[pattern + 1]!; trip++)
      if (departureSec(timetable, trip, 0) === startSec) trips.push(trip)
  }
  return trips
}

export const headsignOf = ({ headsigns, trips }: Timetable, trip: number) =>
  headsigns[trips.headsign[trip]!]!

/** The headsign for a rider at one call, with "via City" where the city lies ahead and the sign hides it. */
export const headsignAt = (timetable: Timetable, trip: number, position: number) => {
  const pattern = patternOfTrip(timetable, trip)
  const headsign = stopHeadsignAt(timetable, pattern, position) ?? headsignOf(timetable, trip)
  const hidesCity = isCityAhead(timetable, pattern, position) && !NAMES_THE_CITY.test(headsign)
  return hidesCity ? `${headsign} via City` : headsign
}

const neighbourOnDay = (timetable: Timetable, links: Int32Array, trip: number, day: ServiceDay) => {
  let neighbour = links[trip]!
  while (neighbour !== NONE && !runsOn(timetable, neighbour, day)) neighbour = links[neighbour]!
  return neighbour
}

/** The trip that the same vehicle runs before this one on a day, or `NONE`. */
export const previousTripInBlock = (timetable: Timetable, trip: number, day: ServiceDay) =>
  neighbourOnDay(timetable, timetable.trips.previousInBlock, trip, day)

/** The trip that the same vehicle runs after this one on a day, or `NONE`. */
export const nextTripInBlock = (timetable: Timetable, trip: number, day: ServiceDay) =>
  neighbourOnDay(timetable, timetable.trips.nextInBlock, trip, day)
