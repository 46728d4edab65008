import { Refusal } from '@halfpast/contract/errors'
import type { NextService, RouteLiveReply } from '@halfpast/contract/routeMap'
import { secFromIso } from '@halfpast/contract/time'

import { markerOf } from '../boards/vehicles'
import {
  alertsAbout,
  nextCall,
  stampOf,
  stopChanges,
  stopsAt,
  type LiveView,
  type Moment,
} from '../live/read'
import { arrivalTimeOf, departureTimeOf } from '../rides/callTime'
import { comingRuns } from '../rides/coming'
import { boardingOf, type Call } from '../rides/ride'
import type { Boarding } from '../timetable/calls'
import { routeOfPattern, stopsOfPattern } from '../timetable/patterns'
import { stationOf } from '../timetable/stops'
import type { Timetable } from '../timetable/timetable'
import { headsignOf, patternOfTrip } from '../timetable/trips'
import { searchAhead } from '../trains/searchAhead'
import { plainHeadsign, requireDirections, type Direction } from './directions'

const routeIdsOf = (timetable: Timetable, routeId: string) => [
  ...new Set(
    requireDirections(timetable, routeId).flatMap(({ patterns }) =>
      patterns.map((pattern) => routeOfPattern(timetable, pattern).id),
    ),
  ),
]

export const routeAlerts = (view: LiveView, routeId: string) =>
  alertsAbout(view, { routeIds: routeIdsOf(view.timetable, routeId) })

/** The first run that will really stop. The rest are listed only when the very first will not. */
const nextToStop = (moment: Moment, calls: Boarding[]) =>
  searchAhead(moment.nowSec, (untilSec) => {
    const coming = (limit?: number) =>
      comingRuns(moment, calls, moment.nowSec, untilSec, limit).map(boardingOf)
    const stops = ({ times, call }: Call) => stopsAt(times, call)
    const [first] = coming(1)
    return first && (stops(first) ? first : coming().find(stops))
  })

/** A run is named only if it ends somewhere other than most do. */
const headsignIn = (timetable: Timetable, direction: Direction, trip: number) => {
  const endOf = (pattern: number) =>
    stationOf(timetable, stopsOfPattern(timetable, pattern).at(-1)!)
  const own = plainHeadsign(headsignOf(timetable, trip))
  const isUsual =
    endOf(patternOfTrip(timetable, trip)) === endOf(direction.main) ||
    direction.headsign === `${own} via City`
  return isUsual ? direction.headsign : own
}

const nextServices = (moment: Moment, direction: Direction) => {
  const headsigns = [direction.headsign]
  const next = direction.rows.flatMap(({ key, calls, boardings }): [string, NextService][] => {
    const at = nextToStop(moment, boardings.length > 0 ? boardings : calls)
    if (!at) return []
    const isLast = at.call === at.times.arrivals.length - 1
    const time = (isLast ? arrivalTimeOf : departureTimeOf)(at)
    const headsign = headsignIn(moment.timetable, direction, at.times.trip)
    if (!headsigns.includes(headsign)) headsigns.push(headsign)
    const dueSec = secFromIso(time.scheduledAt) - moment.snapshot.asOfSec
    const delaySec = time.expectedAt === null ? null : time.delaySec
    return [[key, [headsigns.indexOf(headsign), dueSec, delaySec, time.lastSeenLateSec ?? 0]]]
  })
  return { next: Object.fromEntries(next), headsigns }
}

/** Those that have yet to finish, each with its next stop. */
const vehiclesOn = ({ timetable, snapshot, nowSec }: Moment, { patterns, rows }: Direction) =>
  [...snapshot.runs.values()].flatMap((times) => {
    const pattern = patternOfTrip(timetable, times.trip)
    if (!times.vehicle || !patterns.includes(pattern)) return []
    const board = nextCall(times, nowSec)
    const row = rows.find(({ calls }) =>
      calls.some((call) => call.pattern === pattern && call.board === board),
    )
    if (!row) return []
    return { marker: markerOf(timetable, times, times.vehicle, snapshot.asOfSec), key: row.key }
  })

export const routeLive = (moment: Moment, routeId: string, index: number): RouteLiveReply => {
  const { timetable, snapshot, nowSec: atSec } = moment
  const direction = requireDirections(timetable, routeId)[index]
  if (!direction) throw new Refusal('missing', 'not_found', 'This route runs only one way.')
  const routeIds = routeIdsOf(timetable, routeId)
  const vehicles = vehiclesOn(moment, direction)
  return {
    ...nextServices(moment, direction),
    ...stampOf(snapshot),
    vehicles: vehicles.map(({ marker }) => marker),
    vehicleStops: vehicles.map(({ key }) => key),
    changedStops: direction.rows
      .filter(({ stop }) => stopChanges(moment, { routeIds, stops: [stop], atSec }).length > 0)
      .map(({ key }) => key),
    alertIds: routeAlerts(moment, routeId).map(({ id }) => id),
  }
}
