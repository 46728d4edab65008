import type { PredictedCall } from '../match/predictions'
import type { RunTimes } from '../snapshot'

/** A run's times while they are being worked out: epoch seconds, one for each call. */
export type Draft = { arrivals: number[]; departures: number[] }

/** The least of a timetabled wait that a late vehicle still takes. */
const SHORTEST_WAIT_SEC = 30

/** A timetabled wait absorbs lateness, and is never cut short by an early vehicle. */
export const departureAfter = (scheduled: RunTimes, call: number, arrivalSec: number) => {
  const dueSec = scheduled.departures[call]!
  const waitSec = dueSec - scheduled.arrivals[call]!
  if (waitSec === 0 && call > 0) return arrivalSec
  return Math.max(dueSec, arrivalSec + Math.min(waitSec, SHORTEST_WAIT_SEC))
}

/** Where times run backwards, brings the earlier stops forward: the side on which nobody is left behind. */
export const pullEarlier = (
  { arrivals, departures }: Draft,
  beforeCall: number,
  limitSec: number,
) => {
  let latestSec = limitSec
  for (let call = beforeCall - 1; call >= 0; call--) {
    latestSec = departures[call] = Math.min(departures[call]!, latestSec)
    latestSec = arrivals[call] = Math.min(arrivals[call]!, latestSec)
  }
}

/** Makes a call's departure no earlier than `limitSec`, and all that follows no earlier than it. */
export const pushLater = ({ arrivals, departures }: Draft, fromCall: number, limitSec: number) => {
  let earliestSec = limitSec
  for (let call = fromCall; call < arrivals.length; call++) {
    if (call > fromCall) earliestSec = arrivals[call] = Math.max(arrivals[call]!, earliestSec)
    earliestSec = departures[call] = Math.max(departures[call]!, earliestSec)
  }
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
  pullEarlier(draft, draft.arrivals.length, Infinity)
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
