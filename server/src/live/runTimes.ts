import { positionFreshness, statusOf } from '@halfpast/contract/status'
import { serviceDayStartSec } from '@halfpast/contract/time'

import { callCount } from '../timetable/patterns'
import type { Timetable } from '../timetable/timetable'
import { arrivalSec, departureSec, patternOfTrip } from '../timetable/trips'
import { derived } from '../util/derived'
import { runKey, type LiveSnapshot, type Run, type RunTimes } from './snapshot'

/**
 * Runs are made by copying this. Those of the live state last long, so V8 would put all that a literal
 * made straight into its old heap, where the runs of each request would pile up.
 */
const BLANK: RunTimes = {
  trip: 0,
  serviceDate: '',
  scheduledArrivals: [],
  scheduledDepartures: [],
  arrivals: [],
  departures: [],
  estimate: null,
  spread: [],
  arrived: [],
  blindCalls: [],
  cancelled: false,
  unlisted: false,
  skippedCalls: [],
  progress: null,
  vehicle: null,
  waitingForIncoming: false,
}

/** A run as the timetable alone has it. */
export const scheduledTimes = (timetable: Timetable, { trip, serviceDate }: Run): RunTimes => {
  const startSec = serviceDayStartSec(serviceDate)
  const count = callCount(timetable, patternOfTrip(timetable, trip))
  const arrivals = BLANK.arrivals.slice()
  const departures = BLANK.departures.slice()
  for (let call = 0; call < count; call++) {
    arrivals.push(startSec + arrivalSec(timetable, trip, call))
    departures.push(startSec + departureSec(timetable, trip, call))
  }
  return {
    ...BLANK,
    trip,
    serviceDate,
    scheduledArrivals: arrivals,
    scheduledDepartures: departures,
    arrivals,
    departures,
  }
}

/** Every run of which more is known than the timetable says, by `runKey`. */
export const knownRuns = derived(
  ({ runs, remembered }: LiveSnapshot): ReadonlyMap<string, RunTimes> =>
    new Map([...runs, ...remembered]),
)

/** A run's scheduled and expected times. Everything that shows or plans with a time asks here. */
export const runTimes = (timetable: Timetable, snapshot: LiveSnapshot, run: Run): RunTimes =>
  knownRuns(snapshot).get(runKey(run)) ?? scheduledTimes(timetable, run)

/** False when the run is cancelled or skips the call. */
export const stopsAt = (times: RunTimes, call: number) =>
  !times.cancelled && !times.skippedCalls.includes(call)

const isLive = (times: RunTimes, call: number) =>
  times.estimate !== null &&
  call >= times.estimate.fromCall &&
  stopsAt(times, call) &&
  !times.blindCalls.includes(call)

/** The time under which a call is listed: the live one, or else the timetable's. */
export const listedDeparture = (times: RunTimes, call: number) =>
  (isLive(times, call) ? times.departures : times.scheduledDepartures)[call]!

/** At a call with no live time, how late the run was last seen. Null unless that was late. */
export const lastSeenLate = (times: RunTimes, call: number) => {
  const delaySec = times.departures[call]! - times.scheduledDepartures[call]!
  return statusOf(delaySec) === 'late' && stopsAt(times, call) && !isLive(times, call)
    ? delaySec
    : null
}

/** In seconds, or null where the call has no live time. */
export const arrivalDelay = (times: RunTimes, call: number) =>
  isLive(times, call) ? times.arrivals[call]! - times.scheduledArrivals[call]! : null

/** In seconds, or null where the call has no live time. */
export const departureDelay = (times: RunTimes, call: number) =>
  isLive(times, call) ? times.departures[call]! - times.scheduledDepartures[call]! : null

/** The delay that riders are shown: the departure's, or at the last stop the arrival's. */
const callDelay = (times: RunTimes, call: number) =>
  call === times.arrivals.length - 1 ? arrivalDelay(times, call) : departureDelay(times, call)

/** A position under 2 minutes old decides, and otherwise the expected time. */
export const hasPassed = ({ progress, departures }: RunTimes, call: number, nowSec: number) => {
  if (progress) {
    const hasEnded = progress.atStop && progress.nextCall === departures.length - 1
    if (hasEnded || call < progress.nextCall) return true
    if (positionFreshness(nowSec - progress.atSec) === 'fresh') return false
  }
  return departures[call]! < nowSec
}

export const hasFinished = (times: RunTimes, nowSec: number) =>
  hasPassed(times, times.departures.length - 1, nowSec)

/** The first call not yet passed, or the number of calls once the run has ended. */
export const nextCall = (times: RunTimes, nowSec: number) => {
  let call = 0
  while (call < times.departures.length && hasPassed(times, call, nowSec)) call++
  return call
}

/** How late a run is now: its delay at the next call where it stops. */
export const currentDelay = (times: RunTimes, nowSec: number) => {
  const last = times.arrivals.length - 1
  let call = Math.min(nextCall(times, nowSec), last)
  while (call < last && !isLive(times, call)) call++
  return callDelay(times, call)
}
