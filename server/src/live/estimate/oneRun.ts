import type { Prediction } from '../match/predictions'
import type { Estimate, RunProgress } from '../snapshot'
import { beforeStart } from './beforeStart'
import type { Evidence, Outcome } from './evidence'
import {
  pullEarlier,
  pushLater,
  timesFromPrediction,
  withoutEarlyStart,
  type Draft,
} from './fromAgency'
import { departureOnArriving, nextArrival, runOnFrom } from './fromPosition'
import { keepSteady } from './steady'

/** A vehicle can leave a stop this much sooner than its delay at the next one suggests. */
const LEAVES_SOONER_SEC = 120

/** The feed drops the stops that a run has left. Others that it leaves out have no live time. */
const fromPredictionAlone = (draft: Draft, { scheduled, calls, atSec }: Prediction): Estimate => {
  const first = calls[0]!.call
  const soonerSec = scheduled.departures[0]! <= atSec ? LEAVES_SOONER_SEC : 0
  const isAhead = (call: number) =>
    Math.min(scheduled.departures[call]!, draft.departures[call]! - soonerSec) > atSec
  const fromCall = first > 0 && isAhead(first - 1) ? first : 0
  for (let call = 0; call < fromCall; call++) {
    draft.arrivals[call] = scheduled.arrivals[call]!
    draft.departures[call] = scheduled.departures[call]!
  }
  pullEarlier(draft, first, fromCall > 0 ? draft.arrivals[first]! : atSec - 1)
  return { source: 'prediction', updatedSec: atSec, fromCall }
}

const underWay = (draft: Draft, evidence: Evidence, progress: RunProgress): Estimate => {
  const { scheduled, habits, prediction, previous } = evidence
  const { nextCall, atStop, atSec } = progress
  const predictedAtSec = prediction?.atSec
  const shown = previous?.estimate?.source === 'position' ? previous : undefined
  // The last estimate has already weighed the prediction, unless a new one has come since.
  const belief =
    shown && shown.estimate?.predictedAtSec === predictedAtSec ? shown : prediction && draft
  const arrivalSec = atStop
    ? progress.sinceSec
    : nextArrival(draft, progress, habits, belief?.arrivals[nextCall], predictedAtSec)
  const leavesSec = departureOnArriving(scheduled, draft, nextCall, arrivalSec, habits)
  draft.arrivals[nextCall] = arrivalSec
  runOnFrom(scheduled, draft, nextCall, Math.max(leavesSec, atSec), habits)

  if (shown) keepSteady(draft, shown, nextCall)
  if (!atStop) draft.arrivals[nextCall] = Math.max(draft.arrivals[nextCall], atSec)
  pullEarlier(draft, nextCall, Math.min(atSec, draft.arrivals[nextCall]))
  pushLater(draft, nextCall, Math.max(atSec, draft.arrivals[nextCall]))
  return { source: 'position', updatedSec: atSec, fromCall: 0, predictedAtSec }
}

const outcomeOf = (evidence: Evidence, nowSec: number): Outcome | null => {
  const { scheduled, prediction, progress, turnaround } = evidence
  const calls = prediction?.calls ?? []
  const isYetToStart = prediction !== null && prediction.atSec <= scheduled.departures[0]!
  const draft = timesFromPrediction(scheduled, isYetToStart ? withoutEarlyStart(calls) : calls)
  if (progress && progress.nextCall > 0) {
    return { ...draft, estimate: underWay(draft, evidence, progress), waitingForIncoming: false }
  }
  if (progress || turnaround || !prediction) return beforeStart(draft, evidence, nowSec)
  return { ...draft, estimate: fromPredictionAlone(draft, prediction), waitingForIncoming: false }
}

/**
 * One estimate for each call, or null if the evidence gives none. Every time in it comes from the
 * feeds' own stamps and none from the clock, so a frozen feed never looks like a held train.
 */
export const estimateRun = (evidence: Evidence, nowSec: number) => {
  const outcome = outcomeOf(evidence, nowSec)
  // No run leaves its origin early.
  if (outcome) pushLater(outcome, 0, evidence.scheduled.departures[0]!)
  return outcome
}
