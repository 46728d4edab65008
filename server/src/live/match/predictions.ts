import { stopsOfPattern } from '../../timetable/patterns'
import type { Timetable } from '../../timetable/timetable'
import { patternOfTrip } from '../../timetable/trips'
import type { EventReport, UpdateReport } from '../decode/updates'
import { scheduledTimes } from '../runTimes'
import type { RunTimes } from '../snapshot'
import { matchCalls } from './calls'
import { findRun } from './findRun'

/** The agency's delays at one call, in seconds. It rarely gives the departure's. */
export type PredictedCall = { call: number; arrival: number; departure: number | null }

/** A trip update matched to the timetable. */
export type Prediction = {
  scheduled: RunTimes
  atSec: number
  vehicleId: string
  cancelled: boolean
  skippedCalls: number[]
  calls: PredictedCall[]
}

/** Beyond these, an update belongs to some other run than the one it names. */
const MOST_EARLY_SEC = 30 * 60
const MOST_LATE_SEC = 6 * 3600

const delayOf = (event: EventReport | null, scheduledSec: number) => {
  if (!event) return null
  const delaySec = 'sec' in event ? event.sec - scheduledSec : event.delaySec
  return delaySec >= -MOST_EARLY_SEC && delaySec <= MOST_LATE_SEC ? delaySec : null
}

export const predictionOf = (timetable: Timetable, update: UpdateReport): Prediction | null => {
  const run = findRun(timetable, update.run, update.atSec)
  if (!run) return null
  const scheduled = scheduledTimes(timetable, run)
  const stopIds: string[] = []
  for (const stop of stopsOfPattern(timetable, patternOfTrip(timetable, run.trip))) {
    stopIds.push(timetable.stops[stop]!.id)
  }
  const skippedCalls: number[] = []
  const calls: PredictedCall[] = []
  for (const { call, report } of matchCalls(stopIds, scheduled.arrivals, update.stops)) {
    const departure = delayOf(report.departure, scheduled.departures[call]!)
    const arrival = delayOf(report.arrival, scheduled.arrivals[call]!) ?? departure
    if (report.skipped) skippedCalls.push(call)
    else if (arrival !== null) calls.push({ call, arrival, departure })
  }
  const { atSec, vehicleId, cancelled } = update
  return { scheduled, atSec, vehicleId, cancelled, skippedCalls, calls }
}
