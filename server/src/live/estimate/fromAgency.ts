import type { PredictedCall } from '../match/predictions'
import type { RunTimes } from '../snapshot'
import type { Course } from './course'
import type { Draft } from './hops'

/** The least of a timetabled wait that a late vehicle still takes. */
const SHORTEST_WAIT_SEC = 30
/** A vehicle that is further ahead than this has plainly not been waiting for its time. */
const MOST_WAITED_SEC = 300

/** A timetabled wait absorbs lateness, and is never cut short by an early vehicle. */
export const departureAfter = (scheduled: RunTimes, call: number, arrivalSec: number) => {
  const dueSec = scheduled.departures[call]!
  const waitSec = dueSec - scheduled.arrivals[call]!
  if (waitSec === 0 && call > 0) return arrivalSec
  return Math.max(dueSec, arrivalSec + Math.min(waitSec, SHORTEST_WAIT_SEC))
}

/** A time for every call. One that the agency left out carries the last delay that it gave, or else its first. */
export const timesFromPrediction = (scheduled: RunTimes, calls: readonly PredictedCall[]) => {
  const draft: Draft = { arrivals: [], departures: [] }
  let delaySec = calls[0]?.arrival ?? 0
  let next = 0
  for (let call = 0; call < scheduled.arrivals.length; call++) {
    const predicted = calls[next]?.call === call ? calls[next++] : undefined
    const dueSec = scheduled.departures[call]!
    const arrivalSec = scheduled.arrivals[call]! + (predicted?.arrival ?? delaySec)
    if (next > 0) {
      delaySec = predicted?.departure ?? departureAfter(scheduled, call, arrivalSec) - dueSec
    }
    draft.arrivals.push(arrivalSec)
    draft.departures.push(dueSec + delaySec)
  }
  return draft
}

/** The agency's delays for a run yet to start, as they would be had it left its origin on time. */
export const withoutEarlyStart = (calls: readonly PredictedCall[]): readonly PredictedCall[] => {
  const earlySec = calls[0]?.call === 0 ? -calls[0].arrival : 0
  if (earlySec <= 0) return calls
  const lifted = (delaySec: number) => Math.max(delaySec, Math.min(0, delaySec + earlySec))
  return calls.map(({ call, arrival, departure }) => ({
    call,
    arrival: lifted(arrival),
    departure: departure === null ? null : lifted(departure),
  }))
}

/**
 * A vehicle that waits for its time leaves on time however early it comes, and is that much less
 * early at the next stop. An early departure that the agency itself gives is believed.
 */
export const waitForTime = (
  { scheduled, waitsAt }: Course,
  { arrivals, departures }: Draft,
  calls: readonly PredictedCall[],
  fromCall: number,
) => {
  let waitedSec = 0
  const lifted = (sec: number, dueSec: number) => Math.max(sec, Math.min(dueSec, sec + waitedSec))
  for (let call = fromCall; call < arrivals.length; call++) {
    const [givenSec, dueSec] = [departures[call]!, scheduled.departures[call]!]
    arrivals[call] = lifted(arrivals[call]!, scheduled.arrivals[call]!)
    const waits =
      givenSec < dueSec &&
      givenSec >= dueSec - MOST_WAITED_SEC &&
      waitsAt(call) &&
      !calls.some((one) => one.call === call && one.departure !== null)
    departures[call] = waits ? dueSec : lifted(givenSec, dueSec)
    waitedSec = departures[call]! - givenSec
  }
}
