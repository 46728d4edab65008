import type { ServiceAlert } from '@halfpast/contract/live'
import { HOUR_SEC } from '@halfpast/contract/time'
import type { LineState, LineStatus } from '@halfpast/contract/trains'

import type { Moment } from '../live/read'
import { closuresOf, describeClosure } from './closures'
import { judgeLine } from './lineState'
import { countTrains, trainsOfLine } from './lineTrains'
import { railLines, type RailLine } from './railLines'

const ABOUT_DISRUPTION = /\b(?:delay|disrupt|incident|signal|cancel|suspend|break ?down)/i

export const alertsOfLine = ({ snapshot }: Moment, { routeIds }: RailLine) =>
  snapshot.alerts.filter((alert) => alert.routeIds.some((id) => routeIds.includes(id)))

/** An alert's period covers the whole of its works, so it can explain a state but never set one. */
const causeOf = (state: LineState, alerts: ServiceAlert[]) => {
  const closed = state === 'closed' || state === 'part_closed'
  if (!closed && state !== 'minor_delays' && state !== 'major_delays') return undefined
  return alerts.find(
    ({ active, kind, header }) =>
      active && (kind === 'closure' ? closed : ABOUT_DISRUPTION.test(header)),
  )
}

export const lineStatus = (
  moment: Moment,
  line: RailLine,
): { status: LineStatus; closedLinks: number[] } => {
  const trains = trainsOfLine(moment, line, moment.nowSec + HOUR_SEC)
  const closures = closuresOf(moment, line)
  const alerts = alertsOfLine(moment, line)
  const { state, reason, closedLinks = [] } = judgeLine(moment, line, trains, closures[0])
  const cause = causeOf(state, alerts)

  const status = {
    ...line.badge,
    routeIds: line.routeIds,
    state,
    reason,
    cause: cause?.header ?? null,
    ...countTrains(trains, moment.nowSec),
    comingReplacements: closures
      .slice(reason.kind === 'replaced' ? 1 : 0)
      .map((closure) => describeClosure(moment.timetable, line, closure)),
    announcedWorks: alerts
      .filter((alert) => alert.kind === 'closure' && alert !== cause)
      .map(({ header }) => header),
  }
  return { status, closedLinks }
}

export const allLines = (moment: Moment) =>
  railLines(moment.timetable).map((line) => lineStatus(moment, line).status)
