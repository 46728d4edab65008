import { NONE, type Timetable } from '../../timetable/timetable'
import { routeOfTrip } from '../../timetable/trips'
import type { Selector } from '../decode/alerts'
import { namesOneRun } from '../decode/runName'
import { tripsNamed } from '../match/findRun'
import type { AlertScope } from '../snapshot'

const placesOf = ({ stops, stopIndexById }: Timetable, ids: readonly string[]) =>
  ids.flatMap((id) => stops[stopIndexById.get(id) ?? NONE] ?? [])

const routesAt = (timetable: Timetable, stopIds: readonly string[]) =>
  placesOf(timetable, stopIds).flatMap(({ routes }) => routes.map((at) => timetable.routes[at]!))

const tripsOf = (timetable: Timetable, { run }: Selector) =>
  run && (run.isExtra || namesOneRun(run)) ? tripsNamed(timetable, run) : null

/** The routes that a selector takes in, or null if it says nothing of routes. */
export const routeIdsOf = (timetable: Timetable, selector: Selector) => {
  const { agencyId, routeType, routeId, stopId } = selector
  const trips = tripsOf(timetable, selector)
  if (trips) return trips.map((trip) => routeOfTrip(timetable, trip).id)
  if (routeId) return [routeId]
  if (!agencyId && routeType === null) return null
  return (stopId ? routesAt(timetable, [stopId]) : timetable.routes)
    .filter((route) => routeType === null || route.types.includes(routeType))
    .filter((route) => !agencyId || !route.agencyId || route.agencyId === agencyId)
    .map(({ id }) => id)
}

/** Whether a selector takes in a whole agency or mode. */
export const isSweeping = ({ routeId, stopId, run }: Selector) => !routeId && !stopId && !run

/** A selector's own stop comes before those that the alert's text names. */
export const scopeOf = (
  timetable: Timetable,
  selector: Selector,
  namedStopIds: readonly string[],
  reach: AlertScope['reach'],
): AlertScope => {
  const { stopId, direction, run } = selector
  const stopIds = stopId ? [stopId] : namedStopIds
  return {
    routeIds: routeIdsOf(timetable, selector) ?? routesAt(timetable, stopIds).map(({ id }) => id),
    direction,
    trips: tripsOf(timetable, selector),
    serviceDate: run?.serviceDate || null,
    stops: placesOf(timetable, stopIds).flatMap(({ members }) => members),
    reach: stopId ? 'stops' : reach,
  }
}
