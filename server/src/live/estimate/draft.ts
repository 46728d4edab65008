import type { Prediction } from '../match/predictions'
import type { RunProgress } from '../snapshot'
import { beforeStart } from './beforeStart'
import type { Basis, Evidence } from './evidence'
import { timesFromPrediction, waitForTime, withoutEarlyStart } from './fromAgency'
import { departureOnArriving, nextArrival, runOnFrom } from './fromPosition'
import { pullEarlier, type Draft } from './hops'

/** A vehicle can leave a stop this much sooner than its delay at the next one suggests. */
const LEAVES_SOONER_SEC = 120

/** The feed drops the stops that a run has left. Others that it leaves out have no live time. */
const fromPredictionAlone = (
  draft: Draft,
  { course, predicted }: Evidence,
  { scheduled, calls, atSec }: Prediction,
): Basis => {
  const nextCall = calls[0]!.call
  // A stop whose time was dropped is still to come.
  if (predicted[0]!.call > nextCall) {
    draft.arrivals[nextCall] = Math.max(draft.arrivals[nextCall]!, atSec)
    draft.departures[nextCall] = Math.max(draft.departures[nextCall]!, atSec)
  }
  const soonerSec = scheduled.departures[0]! <= atSec ? LEAVES_SOONER_SEC : 0
  const isAhead = (call: number) =>
    Math.min(scheduled.departures[call]!, draft.departures[call]! - soonerSec) > atSec
  const fromCall = nextCall > 0 && isAhead(nextCall - 1) ? nextCall : 0
  for (let call = 0; call < fromCall; call++) {
    draft.arrivals[call] = scheduled.arrivals[call]!
    draft.departures[call] = scheduled.departures[call]!
  }
  pullEarlier(course, draft, nextCall, fromCall > 0 ? Infinity : atSec - 1)
  const estimate = { source: 'prediction', updatedSec: atSec, fromCall } as const
  return { nextCall, estimate, waitingForIncoming: false }
}

const underWay = (draft: Draft, { course, prediction }: Evidence, progress: RunProgress): Basis => {
  const { nextCall, atStop, atSec } = progress
  const arrivalSec = atStop
    ? progress.sinceSec
    : nextArrival(draft, progress, course.habits, prediction?.atSec)
  const leavesSec = departureOnArriving(course, draft, nextCall, arrivalSec)
  draft.arrivals[nextCall] = arrivalSec
  runOnFrom(course, draft, nextCall, Math.max(leavesSec, atSec))
  const estimate = { source: 'position', updatedSec: atSec, fromCall: 0 } as const
  return { nextCall, estimate, waitingForIncoming: false }
}

const basisOf = (draft: Draft, evidence: Evidence, nowSec: number) => {
  const { prediction, progress, turnaround } = evidence
  if (progress && progress.nextCall > 0) return underWay(draft, evidence, progress)
  if (progress || turnaround || !prediction) return beforeStart(draft, evidence, nowSec)
  return fromPredictionAlone(draft, evidence, prediction)
}

/** A run's times by fixed rules, at the agency's running times or the timetable's. Null if the evidence gives none. */
export const draftOf = (evidence: Evidence, nowSec: number) => {
  const { course, prediction, predicted } = evidence
  const { scheduled } = course
  const isYetToStart = prediction !== null && prediction.atSec <= scheduled.departures[0]!
  const calls = isYetToStart ? withoutEarlyStart(predicted) : predicted
  const draft = timesFromPrediction(scheduled, calls)
  if (prediction) {
    // A delay carried over a gap gives way to the agency's next time.
    pullEarlier(course, draft, draft.arrivals.length - 1)
    waitForTime(course, draft, calls, prediction.calls[0]!.call)
  }
  const basis = basisOf(draft, evidence, nowSec)
  return basis && { draft, ...basis }
}
