import type { ServiceAlert } from '@halfpast/contract/live'

import { patternsAt } from '../../timetable/calls'
import { stopsOfPattern } from '../../timetable/patterns'
import type { Timetable } from '../../timetable/timetable'
import { patternOfTrip, routeOfTrip } from '../../timetable/trips'
import { derived } from '../../util/derived'
import { listIn } from '../../util/listIn'
import type { AlertScope, AlertTerms, LiveSnapshot, LiveView, Run } from '../snapshot'

/** What a rider is looking at. Each part that is given narrows it. */
type AlertSubject = {
  /** Stops or stations, by index. */
  stops?: readonly number[]
  /** A route, or those of a line. */
  routeIds?: readonly string[]
  run?: Run
  /** An instant at which the alert must be in force. Without it, coming ones count too. */
  atSec?: number
}

type Entry = { alert: ServiceAlert; terms: AlertTerms; scope: AlertScope }

const entriesByRoute = derived(({ alerts, alertTerms }: LiveSnapshot) => {
  const byRoute = new Map<string, Entry[]>()
  for (const alert of alerts) {
    const terms = alertTerms.get(alert.id)!
    for (const scope of terms.scopes)
      for (const routeId of scope.routeIds) listIn(byRoute, routeId).push({ alert, terms, scope })
  }
  return byRoute
})

const routeIdsOf = (timetable: Timetable, { run, routeIds, stops = [] }: AlertSubject) => {
  if (run) return [routeOfTrip(timetable, run.trip).id]
  if (routeIds) return routeIds
  const calling: string[] = []
  for (const stop of stops)
    for (const route of timetable.stops[stop]!.routes) calling.push(timetable.routes[route]!.id)
  return calling
}

export const isInForce = ({ periods }: AlertTerms, sec: number) =>
  periods.some(({ startSec, endSec }) => (startSec ?? sec) <= sec && sec <= (endSec ?? sec))

/** A scope can be narrower than its routes: one direction, or some trips. */
const takesIn = (timetable: Timetable, scope: AlertScope, { run, stops }: AlertSubject) => {
  const { direction, trips, serviceDate, routeIds } = scope
  if (direction === null && trips === null) return true
  const fits = (trip: number) =>
    (direction === null || timetable.trips.direction[trip] === direction) &&
    (trips?.includes(trip) ?? routeIds.includes(routeOfTrip(timetable, trip).id))
  if (run) return fits(run.trip) && (serviceDate ?? run.serviceDate) === run.serviceDate
  const isOnPattern = ({ pattern }: { pattern: number }) =>
    trips?.some((trip) => patternOfTrip(timetable, trip) === pattern) ??
    fits(timetable.patterns.firstTrip[pattern]!)
  return stops?.some((stop) => patternsAt(timetable, stop).some(isOnPattern)) ?? true
}

/** The alerts on a subject's routes and runs that pass a test, in the snapshot's order. */
const alertsWhere = (
  { timetable, snapshot }: LiveView,
  subject: AlertSubject,
  test: (entry: Entry, namesStop: boolean) => boolean,
) => {
  const { run, stops, atSec } = subject
  const isItsStop = (stop: number) =>
    stops
      ? stops.includes(stop) || stops.includes(timetable.stops[stop]!.station)
      : run !== undefined &&
        stopsOfPattern(timetable, patternOfTrip(timetable, run.trip)).includes(stop)
  const found = new Set<ServiceAlert>()
  for (const routeId of routeIdsOf(timetable, subject)) {
    for (const entry of entriesByRoute(snapshot).get(routeId) ?? []) {
      const namesStop = entry.scope.stops.some(isItsStop)
      if (!test(entry, namesStop) || !takesIn(timetable, entry.scope, subject)) continue
      if (atSec === undefined || isInForce(entry.terms, atSec)) found.add(entry.alert)
    }
  }
  return found.size <= 1 ? [...found] : snapshot.alerts.filter((alert) => found.has(alert))
}

/**
 * The alerts that concern a subject.
 *
 *     { stops }            those that name a stop, or that everyone who waits there must see
 *     { routeIds }         all that touch the routes anywhere
 *     { routeIds, stops }  those about the whole of the routes, or about them at the stops
 *     { run }              the same, at any stop of the run; add `stops` for one ride
 */
export const alertsAbout = (view: LiveView, subject: AlertSubject) =>
  alertsWhere(view, subject, ({ scope: { reach } }, namesStop) => {
    const { stops, routeIds, run } = subject
    if (namesStop || reach === 'everywhere' || !(stops ?? run)) return true
    return reach === 'routes' && (routeIds ?? run) !== undefined
  })

/** Those that close or move one of a subject's stops. */
export const stopChanges = (view: LiveView, subject: AlertSubject) =>
  alertsWhere(view, subject, ({ alert }, namesStop) => namesStop && alert.kind !== 'notice')

/** Those that may keep a rider from getting on or off at one of a subject's stops. */
export const warningsAbout = (view: LiveView, subject: AlertSubject) =>
  alertsWhere(
    view,
    subject,
    ({ alert, scope }, namesStop) =>
      scope.reach === 'everywhere' || (namesStop && alert.kind !== 'notice'),
  )

/**
 * The alerts by which the agency says that a run, a route or a stop has no service. One about a
 * single stop, trip or direction does not count for the whole of its route.
 */
export const noServiceAlerts = (view: LiveView, subject: AlertSubject) =>
  alertsWhere(view, subject, ({ terms, scope }, namesStop) => {
    const isWhole = subject.run !== undefined || (scope.trips === null && scope.direction === null)
    return terms.noService && isWhole && (namesStop || scope.reach === 'everywhere')
  })

export const noServiceAlert = (view: LiveView, subject: AlertSubject & { atSec: number }) =>
  noServiceAlerts(view, subject).at(0)
