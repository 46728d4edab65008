import { departureOnArriving, nextArrival, runOnFrom } from './fromPosition'
import {
  pullEarlier,
  pushLater,
  timesFromPrediction,
  withoutEarlyStart,
  type Draft,
} from './fromPrediction'
import type { Habits } from './habits'
import type { Prediction } from './predictions'
import { hasPassed } from './runTimes'
import type { Estimate, RunProgress, RunTimes } from './snapshot'
import { keepSteady } from './steady'

/** All that bears on one run's times. Whatever is too old to use is null. */
export type Evidence = {
  scheduled: RunTimes
  habits: Habits
  prediction: Prediction | null
  progress: RunProgress | null
  /** Set when the start hangs on the vehicle's previous run rather than on the agency's word. */
  turnaround: { incoming: RunTimes | undefined } | null
  /** What the last snapshot said. */
  previous: RunTimes | undefined
}

type Outcome = Draft & { estimate: Estimate; waitingForIncoming: boolean }

/** A wait for the incoming run that is shorter than this goes unmentioned. */
const NOTICEABLE_WAIT_SEC = 60

/** The feed drops the stops that a run has left. Others that it leaves out have no live time. */
const fromPredictionAlone = (draft: Draft, { scheduled, calls, atSec }: Prediction): Estimate => {
  const first = calls[0]!.call
  const isAhead = (call: number) =>
    Math.min(scheduled.departures[call]!, draft.departures[call]!) > atSec
  const fromCall = first > 0 && isAhead(first - 1) ? first : 0
  for (let call = 0; call < fromCall; call++) {
    draft.arrivals[call] = scheduled.arrivals[call]!
    draft.departures[call] = scheduled.departures[call]!
  }
  pullEarlier(draft, first, fromCall > 0 ? draft.arrivals[first]! : atSec)
  return { source: 'prediction', updatedSec: atSec, fromCall }
}

/** A late incoming run makes this one late only by what the layover cannot absorb. */
const readySec = (scheduled: RunTimes, incoming: RunTimes | undefined, habits: Habits) => {
  const dueSec = scheduled.departures[0]!
  if (!incoming?.estimate) return dueSec
  const layoverSec = dueSec - incoming.scheduledArrivals.at(-1)!
  return Math.max(dueSec, incoming.arrivals.at(-1)! + Math.min(layoverSec, habits.turnaroundSec))
}

const beforeStart = (draft: Draft, evidence: Evidence, nowSec: number): Outcome | null => {
  const { scheduled, habits, prediction, progress, turnaround } = evidence
  // A vehicle seen at the origin has come in, whatever its previous run still says.
  const incoming = progress ? undefined : turnaround?.incoming
  const ownSec = turnaround ? readySec(scheduled, incoming, habits) : draft.departures[0]!
  const leavesSec = Math.max(ownSec, scheduled.departures[0]!, progress?.atSec ?? -Infinity)
  runOnFrom(scheduled, draft, 0, leavesSec, habits)
  draft.arrivals[0] = turnaround ? leavesSec : Math.min(draft.arrivals[0]!, leavesSec)

  const isDelayed = leavesSec - scheduled.departures[0]! >= NOTICEABLE_WAIT_SEC
  if (incoming?.estimate && isDelayed) {
    return {
      ...draft,
      estimate: { source: 'incoming', updatedSec: incoming.estimate.updatedSec, fromCall: 0 },
      waitingForIncoming: !hasPassed(incoming, incoming.arrivals.length - 1, nowSec),
    }
  }
  const updatedSec = progress?.atSec ?? prediction?.atSec
  if (updatedSec === undefined) return null
  const source = progress ? 'position' : 'prediction'
  return { ...draft, estimate: { source, updatedSec, fromCall: 0 }, waitingForIncoming: false }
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
