import type { LineState, LineStatus } from '@halfpast/contract/lineStatus'
import type { ServiceAlert } from '@halfpast/contract/live'
import { HOUR_SEC, isoFromSec } from '@halfpast/contract/time'

import { alertsAbout, noServiceAlert, warningsAbout, type Moment } from '../live/read'
import { closuresOf, describeClosure } from './closures'
import { judgeLine } from './lineState'
import { drawnTrains, isTracked, trainsOfLine, type LineTrain } from './lineTrains'
import { nameOfCall, railLines, type RailLine } from './railLines'
import { placeOnCourse } from './whereabouts'

const ABOUT_DISRUPTION = /\b(?:delay|disrupt|incident|signal|cancel|suspend|break ?down)/i

export const alertsOfLine = (moment: Moment, { routeIds }: RailLine) =>
  alertsAbout(moment, { routeIds })

/** An alert's period covers the whole of its works, so it can explain a state but never set one. */
const causeOf = (state: LineState, alerts: ServiceAlert[]) => {
  const closed = state === 'closed' || state === 'part_closed'
  if (!closed && state !== 'minor_delays' && state !== 'major_delays') return undefined
  return alerts.find(
    ({ active, kind, header }) =>
      active && (kind === 'closure' ? closed : ABOUT_DISRUPTION.test(header)),
  )
}

const cancellationsOf = (due: LineTrain[]) =>
  due
    .filter(({ cancelled }) => cancelled)
    .toSorted((a, b) => a.times.scheduledDepartures[0]! - b.times.scheduledDepartures[0]!)
    .map(({ times, course }) => ({
      departAt: isoFromSec(times.scheduledDepartures[0]!),
      origin: nameOfCall(course, 0),
    }))

/** One standing train is only a late one. Several mark trouble on the track. */
const standingOf = (drawn: LineTrain[], nowSec: number) => {
  const places = drawn
    .filter(({ running, times }) => running && times.progress?.held)
    .map(({ course, times }) => {
      const step = Math.round(placeOnCourse(course, times, nowSec).at)
      return { row: course.rows[step]!, name: course.names[step]! }
    })
    .toSorted((a, b) => b.row - a.row)
  if (places.length < 2) return null
  return { count: places.length, near: [...new Set(places.map(({ name }) => name))] }
}

export const lineStatus = (moment: Moment, line: RailLine) => {
  const due = trainsOfLine(moment, line, moment.nowSec + HOUR_SEC)
  const wholeLine = { routeIds: line.routeIds, atSec: moment.nowSec }
  const isOff = !due.some(isTracked) && noServiceAlert(moment, wholeLine) !== undefined
  const drawn = isOff ? [] : drawnTrains(due, moment.nowSec)
  const closures = closuresOf(moment, line)
  const {
    state,
    reason,
    closedLinks = [],
  } = judgeLine(moment, line, { due, drawn, isOff }, closures[0])
  const warnings = warningsAbout(moment, wholeLine)
  const alerts = alertsOfLine(moment, line).filter((alert) => !warnings.includes(alert))
  const cause = causeOf(state, alerts)

  const status: LineStatus = {
    ...line.badge,
    routeIds: line.routeIds,
    state,
    reason,
    cause: cause?.header ?? null,
    warnings: warnings.map(({ header }) => header),
    running: drawn.length,
    tracked: drawn.filter(isTracked).length,
    cancellations: cancellationsOf(due),
    standing: standingOf(drawn, moment.nowSec),
    comingReplacements: closures
      .slice(reason.kind === 'replaced' ? 1 : 0)
      .map((closure) => describeClosure(moment.timetable, line, closure)),
    announcedWorks: alerts
      .filter((alert) => alert.kind === 'closure' && alert !== cause)
      .map(({ header }) => header),
  }
  return { status, closedLinks, drawn }
}

export const allLines = (moment: Moment) =>
  railLines(moment.timetable).map((line) => lineStatus(moment, line).status)
