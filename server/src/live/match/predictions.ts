import type { Timetable } from '../../timetable/timetable'
import type { EventReport, UpdateReport } from '../decode/updates'
import { scheduledTimes } from '../runTimes'
import type { RunTimes } from '../snapshot'
import { matchCalls, type MatchedCall } from './calls'
import { findRun } from './findRun'

/** The agency's delays at one call, in seconds. It rarely gives the departure's. */
export type PredictedCall = { call: number; arrival: number; departure: number | null }

/** A trip update matched to the timetable. */
export type Prediction = Pick<UpdateReport, 'atSec' | 'vehicleId' | 'cancelled' | 'unlisted'> & {
  scheduled: RunTimes
  skippedCalls: number[]
  /** Calls for which the agency says that it has no times. */
  blindCalls: number[]
  calls: PredictedCall[]
}

/** Beyond these, an update belongs to some other run than the one it names. */
const MOST_EARLY_SEC = 30 * 60
const MOST_LATE_SEC = 6 * 3600

const isCredible = (delaySec: number) => delaySec >= -MOST_EARLY_SEC && delaySec <= MOST_LATE_SEC

const delayOf = (event: EventReport | null, scheduledSec: number) => {
  if (!event) return null
  const delaySec = 'sec' in event ? event.sec - scheduledSec : event.delaySec
  return isCredible(delaySec) ? delaySec : null
}

/** The first call of which a prediction says anything, or Infinity. The feed drops those that the run has left. */
export const firstNamedCall = ({ calls, skippedCalls, blindCalls }: Prediction) =>
  Math.min(calls[0]?.call ?? Infinity, skippedCalls[0] ?? Infinity, blindCalls[0] ?? Infinity)

/** A replacement skips the stops that it leaves out, but for those that it may have passed. */
const isLeftOut = (
  { replaced, stops, atSec }: UpdateReport,
  scheduled: RunTimes,
  first: MatchedCall | undefined,
  call: number,
) =>
  replaced &&
  stops.length > 0 &&
  (call > (first?.call ?? Infinity) || scheduled.departures[call]! > atSec)

/** The whole run's delay, as a prediction for the next stop that the run makes before any that has its own. */
const withRunDelay = (prediction: Prediction, delaySec: number | null): Prediction => {
  if (delaySec === null || !isCredible(delaySec)) return prediction
  const { scheduled, atSec, calls, skippedCalls, blindCalls } = prediction
  const call = scheduled.departures.findIndex(
    (sec, at, all) =>
      (sec + delaySec >= atSec || at === all.length - 1) && !skippedCalls.includes(at),
  )
  const isFirst = call >= 0 && call < Math.min(calls[0]?.call ?? Infinity, ...blindCalls)
  return isFirst
    ? { ...prediction, calls: [{ call, arrival: delaySec, departure: null }, ...calls] }
    : prediction
}

export const predictionOf = (timetable: Timetable, update: UpdateReport): Prediction | null => {
  const run = findRun(timetable, update.run, update.atSec)
  if (!run) return null
  const scheduled = scheduledTimes(timetable, run)
  const matches = matchCalls(timetable, scheduled, update.stops)
  const skippedCalls: number[] = []
  const blindCalls: number[] = []
  const calls: PredictedCall[] = []
  let next = 0
  let isBlind = false
  for (let call = 0; call < scheduled.arrivals.length; call++) {
    const report = matches[next]?.call === call ? matches[next++]!.report : null
    const departure = report && delayOf(report.departure, scheduled.departures[call]!)
    const arrival = (report && delayOf(report.arrival, scheduled.arrivals[call]!)) ?? departure
    isBlind = arrival === null && (isBlind || report?.noData === true)
    if (report?.skipped ?? isLeftOut(update, scheduled, matches[0], call)) skippedCalls.push(call)
    if (arrival !== null) calls.push({ call, arrival, departure })
    else if (isBlind) blindCalls.push(call)
  }
  const { atSec, vehicleId, cancelled, unlisted, delaySec } = update
  return withRunDelay(
    { scheduled, atSec, vehicleId, cancelled, unlisted, skippedCalls, blindCalls, calls },
    delaySec,
  )
}
