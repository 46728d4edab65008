import { hasPassed } from '../runTimes'
import type { Basis, Evidence, Turnaround } from './evidence'
import { runOnFrom } from './fromPosition'
import type { Draft } from './hops'

/** A wait for the incoming run that is shorter than this goes unmentioned. */
const NOTICEABLE_WAIT_SEC = 60

/** A late incoming run makes this one late only by what the layover cannot absorb. */
const readySec = (
  { course: { scheduled, habits }, progress }: Evidence,
  { incoming, dueInSec, copiedDelaySec }: Turnaround,
) => {
  const expectedInSec = incoming?.estimate
    ? incoming.arrivals.at(-1)!
    : dueInSec + (copiedDelaySec ?? 0)
  // A vehicle seen at the origin has come in, whatever its previous run still says.
  const inSec = Math.min(expectedInSec, progress?.sinceSec ?? Infinity)
  return inSec + Math.min(scheduled.departures[0]! - dueInSec, habits.turnaroundSec)
}

/** A vehicle at its origin leaves no sooner than it was seen, and still has to turn round if it has just come in. */
const standsUntilSec = ({ course, progress, previous }: Evidence) => {
  if (!progress) return -Infinity
  const turnedSec = Math.min(
    previous?.departures[0] ?? -Infinity,
    progress.sinceSec + course.habits.turnaroundSec,
  )
  return Math.max(progress.atSec, turnedSec)
}

/** Sets the times of a run that has not left its origin. Null if nothing live bears on it. */
export const beforeStart = (draft: Draft, evidence: Evidence, nowSec: number): Basis | null => {
  const { course, prediction, progress, turnaround } = evidence
  const dueSec = course.scheduled.departures[0]!
  const ownSec = turnaround ? readySec(evidence, turnaround) : draft.departures[0]!
  // Even a copied time shows that the run had not left when the agency gave it.
  const listedSec = Math.min(draft.departures[0]!, prediction?.atSec ?? -Infinity)
  const leavesSec = Math.max(ownSec, dueSec, listedSec, standsUntilSec(evidence))
  // Time that the agency expected it to make up must not now put it ahead of the timetable.
  runOnFrom({ ...course, waitsAt: () => true }, draft, 0, leavesSec)
  draft.arrivals[0] = turnaround ? leavesSec : Math.min(draft.arrivals[0]!, leavesSec)

  const incoming = progress ? undefined : turnaround?.incoming
  if (incoming?.estimate && leavesSec > dueSec) {
    const isIn = hasPassed(incoming, incoming.arrivals.length - 1, nowSec)
    return {
      nextCall: 0,
      estimate: { source: 'incoming', updatedSec: incoming.estimate.updatedSec, fromCall: 0 },
      waitingForIncoming: !isIn && leavesSec - dueSec >= NOTICEABLE_WAIT_SEC,
    }
  }
  const updatedSec = progress?.atSec ?? prediction?.atSec
  if (updatedSec === undefined) return null
  const source = progress ? 'position' : 'prediction'
  return { nextCall: 0, estimate: { source, updatedSec, fromCall: 0 }, waitingForIncoming: false }
}
