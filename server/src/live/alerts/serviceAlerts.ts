import { createHash } from 'node:crypto'

import type { ServiceAlert } from '@halfpast/contract/live'
import { isoFromSec, secFromIso } from '@halfpast/contract/time'
import bindings from 'gtfs-realtime-bindings'

import type { Timetable } from '../../timetable/timetable'
import { forEachInSlices } from '../../util/slices'
import type { AlertReport, Selector } from '../decode/alerts'
import type { Feed } from '../decode/feeds'
import type { Alerts, AlertScope, AlertTerms } from '../snapshot'
import { stopsNamedIn } from './namedStops'
import { isSweeping, routeIdsOf, scopeOf } from './scopes'

type Kind = ServiceAlert['kind']

const { NO_SERVICE, DETOUR, STOP_MOVED, NO_EFFECT, ADDITIONAL_SERVICE, ACCESSIBILITY_ISSUE } =
  bindings.transit_realtime.Alert.Effect

const HARMLESS = new Set([NO_EFFECT, ADDITIONAL_SERVICE, ACCESSIBILITY_ISSUE])

/** Adelaide's effect is always unknown, so the title has to tell. The first match wins. */
const KINDS: readonly [RegExp, Kind][] = [
  [/\bdetour/i, 'detour'],
  [/\bstop closure/i, 'stop_closed'],
  [/\bstop (?:change|relocation)/i, 'stop_moved'],
  [/\b(?:rail|line|tram|o-bahn)\b.*\bclos(?:ure|ed)/i, 'closure'],
]

const kindOf = ({ effect, header, selectors }: AlertReport): Kind => {
  const byTitle = KINDS.find(([pattern]) => pattern.test(header))?.[1] ?? 'notice'
  if (effect === DETOUR) return 'detour'
  if (effect === STOP_MOVED) return 'stop_moved'
  if (effect !== NO_SERVICE) return HARMLESS.has(effect) ? 'notice' : byTitle
  const closesStops = byTitle === 'stop_closed' || selectors.every(({ stopId }) => stopId)
  return closesStops ? 'stop_closed' : 'closure'
}

const termsOf = (
  timetable: Timetable,
  { effect, selectors, periods }: AlertReport,
  kind: Kind,
  namedStopIds: readonly string[],
): AlertTerms => {
  const noService = effect === NO_SERVICE
  const reachOf = (selector: Selector): AlertScope['reach'] => {
    if (isSweeping(selector) && kind !== 'stop_closed' && kind !== 'stop_moved')
      return HARMLESS.has(effect) ? 'routes' : 'everywhere'
    if (namedStopIds.length > 0 && kind !== 'detour' && kind !== 'closure') return 'stops'
    return noService && kind === 'closure' ? 'everywhere' : 'routes'
  }
  const scopes = selectors.map((each) => scopeOf(timetable, each, namedStopIds, reachOf(each)))
  return { scopes, periods, noService }
}

const serviceAlertOf = (timetable: Timetable, report: AlertReport, nowSec: number) => {
  const { header, body, links, selectors, periods } = report
  const [period] = periods
    .filter(({ endSec }) => endSec === null || endSec >= nowSec)
    .toSorted((a, b) => (a.startSec ?? 0) - (b.startSec ?? 0))
  if (!period) return null
  const subjects = selectors.map((selector) => JSON.stringify(selector)).toSorted()
  const identity = JSON.stringify([header, body, subjects, periods])
  const routeIds = [...new Set(selectors.flatMap((each) => routeIdsOf(timetable, each) ?? []))]
  const namedStopIds = stopsNamedIn(timetable, { header, body, routeIds })
  const alert: ServiceAlert = {
    id: createHash('sha256').update(identity).digest('hex').slice(0, 12),
    routeIds,
    stopIds: [...new Set([...selectors.flatMap(({ stopId }) => stopId || []), ...namedStopIds])],
    header,
    body,
    activeFrom: isoFromSec(period.startSec ?? nowSec),
    activeTo: period.endSec === null ? null : isoFromSec(period.endSec),
    active: true,
    kind: kindOf(report),
    links,
  }
  return { alert, terms: termsOf(timetable, report, alert.kind, namedStopIds) }
}

/** Each alert once, with its current or next period. */
export const serviceAlertsOf = async (
  timetable: Timetable,
  { reports, atSec }: Feed<AlertReport>,
): Promise<Alerts> => {
  const alerts: ServiceAlert[] = []
  const alertTerms = new Map<string, AlertTerms>()
  await forEachInSlices(reports, (report) => {
    const found = serviceAlertOf(timetable, report, atSec)
    if (!found || alertTerms.has(found.alert.id)) return
    alerts.push(found.alert)
    alertTerms.set(found.alert.id, found.terms)
  })
  return { alerts, alertTerms }
}

/** Those that have not ended, the active ones first. */
export const alertsAt = ({ alerts, alertTerms }: Alerts, nowSec: number): Alerts => ({
  alertTerms,
  alerts: alerts
    .filter(({ activeTo }) => activeTo === null || secFromIso(activeTo) >= nowSec)
    .map((alert) => ({ ...alert, active: secFromIso(alert.activeFrom) <= nowSec }))
    .toSorted((a, b) => Number(b.active) - Number(a.active)),
})
