import { Refusal } from '@halfpast/contract/errors'
import { BOARD_LENGTH, type DeparturesQuery, type DeparturesReply } from '@halfpast/contract/live'
import { memoize } from '@halfpast/contract/memoize'
import { adelaideDate, DAY_SEC, HOUR_SEC, isoFromSec, secFromIso } from '@halfpast/contract/time'

import { alertsAbout, stampOf, type LiveView } from '../live/read'
import { comingRuns } from '../rides/coming'
import { boardingOf } from '../rides/ride'
import { boardingsAt } from '../timetable/calls'
import { routeOfPattern } from '../timetable/patterns'
import { lastServiceDate } from '../timetable/serviceDays'
import { describeStop, requireStop } from '../timetable/stops'
import type { Timetable } from '../timetable/timetable'
import { searchAhead } from '../trains/searchAhead'
import { derived } from '../util/derived'
import { connectionsOf } from './connections'
import { departureOf } from './departure'
import { substituteAt } from './substitute'

export const BOARD_SEC = 2 * HOUR_SEC
const REMEMBERED_STOPS = 2000

const placesOf = derived((timetable: Timetable) =>
  memoize(
    (stop: number) => ({
      detail: describeStop(timetable, stop),
      connections: connectionsOf(timetable, stop),
    }),
    REMEMBERED_STOPS,
  ),
)

/** Riders know a line's routes, or the variants of a bus route, by one name. */
const requireRouteName = ({ routes, routeIndexById }: Timetable, routeId: string) => {
  const route = routeIndexById.get(routeId)
  if (route === undefined)
    throw new Refusal('missing', 'not_found', 'This route is not in the current timetable.')
  return routes[route]!.name
}

const startOf = (timetable: Timetable, at: string | undefined, nowSec: number) => {
  if (at === undefined) return nowSec
  if (adelaideDate(Date.parse(at)) > lastServiceDate(timetable))
    throw new Refusal(
      'impossible',
      'beyond_timetable',
      'The timetable does not reach that day yet.',
    )
  return Math.max(nowSec, secFromIso(at))
}

/** The next departures from one stop, or from a whole station. */
export const boardOf = (
  view: LiveView,
  stopId: string,
  nowSec: number,
  { routeId, at, limit }: Omit<DeparturesQuery, 'stopId'> = {},
): DeparturesReply => {
  const { timetable, snapshot } = view
  const stop = requireStop(timetable, stopId)
  const { detail, connections } = placesOf(timetable)(stop)
  const name = routeId === undefined ? undefined : requireRouteName(timetable, routeId)
  const boardings = boardingsAt(timetable, stop).filter(
    ({ pattern }) => name === undefined || routeOfPattern(timetable, pattern).name === name,
  )
  const fromSec = startOf(timetable, at, nowSec)
  const untilSec = fromSec + (limit === undefined ? BOARD_SEC : DAY_SEC)
  const runs = comingRuns(view, boardings, fromSec, untilSec, limit ?? BOARD_LENGTH)
  const next =
    runs[0] ?? searchAhead(fromSec, (toSec) => comingRuns(view, boardings, fromSec, toSec, 1)[0])
  const closedBySec = Math.max(fromSec + BOARD_SEC, (runs.at(-1) ?? next)?.departSec ?? Infinity)
  const alerts = alertsAbout(view, { stops: [stop] })
  return {
    stop: detail,
    ...stampOf(snapshot),
    departures: runs.map((run) => departureOf(timetable, boardingOf(run))),
    nextAt: runs.length === 0 && next ? isoFromSec(next.departSec) : null,
    substitute: substituteAt({ nowSec: fromSec, ...view }, stop, name, closedBySec),
    alerts,
    routeAlerts: alertsAbout(view, { routeIds: detail.routeIds }).filter(
      (alert) => !alerts.includes(alert),
    ),
    connections,
  }
}
