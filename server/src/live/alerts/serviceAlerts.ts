import { createHash } from 'node:crypto'

import type { ServiceAlert } from '@halfpast/contract/live'
import { isoFromSec, secFromIso } from '@halfpast/contract/time'

import type { Timetable } from '../../timetable/timetable'
import { forEachInSlices } from '../../util/slices'
import type { AlertReport } from '../decode/alerts'
import type { Feed } from '../decode/feeds'
import { stopsNamedIn } from './namedStops'

/** The feed's cause and effect are always unknown, so the title has to tell. The first match wins. */
const KINDS: readonly [RegExp, ServiceAlert['kind']][] = [
  [/\bdetour/i, 'detour'],
  [/\bstop closure/i, 'stop_closed'],
  [/\bstop (?:change|relocation)/i, 'stop_moved'],
  [/\b(?:rail|line|tram|o-bahn)\b.*\bclos(?:ure|ed)/i, 'closure'],
]

const serviceAlertOf = (
  timetable: Timetable,
  report: AlertReport,
  nowSec: number,
): ServiceAlert | null => {
  const { header, body, links, routeIds, periods } = report
  const [period] = periods
    .filter(({ endSec }) => endSec === null || endSec >= nowSec)
    .toSorted((a, b) => (a.startSec ?? 0) - (b.startSec ?? 0))
  if (!period && periods.length > 0) return null
  const identity = JSON.stringify([header, body, routeIds.toSorted(), periods])
  return {
    id: createHash('sha256').update(identity).digest('hex').slice(0, 12),
    routeIds,
    stopIds: [...new Set([...report.stopIds, ...stopsNamedIn(timetable, report)])],
    header,
    body,
    activeFrom: isoFromSec(period?.startSec ?? nowSec),
    activeTo: period?.endSec ? isoFromSec(period.endSec) : null,
    active: true,
    kind: KINDS.find(([pattern]) => pattern.test(header))?.[1] ?? 'notice',
    links,
  }
}

/** Each alert once, with its current or next period. */
export const serviceAlertsOf = async (
  timetable: Timetable,
  { reports, atSec }: Feed<AlertReport>,
) => {
  const byId = new Map<string, ServiceAlert>()
  await forEachInSlices(reports, (report) => {
    const alert = serviceAlertOf(timetable, report, atSec)
    if (alert) byId.set(alert.id, alert)
  })
  return [...byId.values()]
}

/** Those that have not ended, the active ones first. */
export const alertsAt = (alerts: readonly ServiceAlert[], nowSec: number) =>
  alerts
    .filter(({ activeTo }) => activeTo === null || secFromIso(activeTo) >= nowSec)
    .map((alert) => ({ ...alert, active: secFromIso(alert.activeFrom) <= nowSec }))
    .toSorted((a, b) => Number(b.active) - Number(a.active))
