import type { DeparturesReply } from '@halfpast/contract/live'
import { memoize } from '@halfpast/contract/memoize'

import { stampOf, type LiveView } from '../live/read'
import { comingRuns } from '../rides/coming'
import { boardingOf } from '../rides/ride'
import { boardingsAt } from '../timetable/calls'
import { describeStop, requireStop } from '../timetable/stops'
import type { Timetable } from '../timetable/timetable'
import { derived } from '../util/derived'
import { connectionsOf } from './connections'
import { departureOf } from './departure'

const BOARD_SEC = 2 * 3600
const BOARD_LENGTH = 10
const REMEMBERED_STOPS = 2000

const placesOf = derived((timetable: Timetable) =>
  memoize((stop: number) => {
    const detail = describeStop(timetable, stop)
    const memberIds = timetable.stops[stop]!.members.map((member) => timetable.stops[member]!.id)
    return {
      detail,
      stopIds: new Set([detail.id, ...memberIds]),
      routeIds: new Set(detail.routeIds),
      connections: connectionsOf(timetable, stop),
    }
  }, REMEMBERED_STOPS),
)

/** The next departures from one stop, or from a whole station. */
export const boardOf = (view: LiveView, stopId: string, nowSec: number): DeparturesReply => {
  const { timetable, snapshot } = view
  const stop = requireStop(timetable, stopId)
  const { detail, stopIds, routeIds, connections } = placesOf(timetable)(stop)
  const runs = comingRuns(
    view,
    boardingsAt(timetable, stop),
    nowSec,
    nowSec + BOARD_SEC,
    BOARD_LENGTH,
  )
  const alerts = snapshot.alerts.filter((alert) => alert.stopIds.some((id) => stopIds.has(id)))
  return {
    ...stampOf(snapshot),
    stop: detail,
    departures: runs.map((run) => departureOf(timetable, boardingOf(run))),
    alerts,
    routeAlerts: snapshot.alerts.filter(
      (alert) => !alerts.includes(alert) && alert.routeIds.some((id) => routeIds.has(id)),
    ),
    connections,
  }
}
