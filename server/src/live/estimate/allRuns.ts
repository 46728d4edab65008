import { positionFreshness } from '@halfpast/contract/status'

import { runsThrough } from '../../timetable/through'
import type { Timetable } from '../../timetable/timetable'
import { routeOfTrip } from '../../timetable/trips'
import { forEachInSlices } from '../../util/slices'
import type { Experience } from '../learn/experience'
import { followingRun, type Incoming } from '../match/incoming'
import type { Prediction } from '../match/predictions'
import { callMeters, type Track } from '../match/tracks'
import { scheduledTimes } from '../runTimes'
import { runKey, type RunTimes } from '../snapshot'
import type { Evidence, Turnaround } from './evidence'
import { HABITS, wayOf } from './habits'
import { estimateRun } from './oneRun'
import { progressOf } from './progress'

/** What the feeds say of one timetable's runs, each by `runKey`. */
export type Sightings = {
  timetable: Timetable
  experience: Experience
  predictions: ReadonlyMap<string, Prediction>
  incoming: ReadonlyMap<string, Incoming>
  tracks: ReadonlyMap<string, Track>
}

const USABLE_SEC = 5 * 60

/** Data from the future is as suspect as old data: frozen, it would look fresh for hours. */
export const isUsable = (atSec: number, nowSec: number) => Math.abs(nowSec - atSec) <= USABLE_SEC

const arrivalsSeen = ({ previous, progress }: Evidence) => {
  const known = previous?.arrived ?? []
  if (!progress?.atStop || progress.nextCall < Math.max(1, known.length)) return known
  const unseen = Array<null>(progress.nextCall - known.length).fill(null)
  return [...known, ...unseen, progress.sinceSec]
}

/** The times of every run that the feeds bear on. `previous` are those of the last snapshot. */
export const liveRuns = async (
  { timetable, experience, predictions, incoming, tracks }: Sightings,
  previous: ReadonlyMap<string, RunTimes>,
  nowSec: number,
) => {
  const runs = new Map<string, RunTimes>()
  const wayOfRun = ({ trip }: RunTimes) => wayOf(routeOfTrip(timetable, trip).mode)

  const turnaroundOf = (key: string, isAtOrigin: boolean): Turnaround | null => {
    const link = incoming.get(key)
    if (!link) return null
    const { run, dueInSec, copiedDelaySec } = link
    // With the vehicle in and its previous run gone from the feed, a copy cannot be ruled out.
    const isGone = !run || !predictions.has(runKey(run))
    if (copiedDelaySec === null && !(isAtOrigin && isGone)) return null
    const times = run && (runs.get(runKey(run)) ?? scheduledTimes(timetable, run))
    return { incoming: times, dueInSec, copiedDelaySec }
  }

  const evidenceOf = (key: string, scheduled: RunTimes): Evidence => {
    const habits = HABITS[wayOfRun(scheduled)]
    const update = predictions.get(key)
    const prediction = update?.calls.length && isUsable(update.atSec, nowSec) ? update : null
    const fix = tracks.get(key)?.fix
    // A faded position is better than nothing, but not than the agency's word.
    const isTrusted =
      fix &&
      isUsable(fix.atSec, nowSec) &&
      (positionFreshness(nowSec - fix.atSec) === 'fresh' || fix.atSec > (prediction?.atSec ?? 0))
    const progress = isTrusted
      ? progressOf(scheduled, callMeters(timetable, scheduled.trip), fix, habits)
      : null
    const turnaround = prediction && turnaroundOf(key, progress?.nextCall === 0)
    return { scheduled, habits, prediction, progress, turnaround, previous: previous.get(key) }
  }

  const add = (key: string, evidence: Evidence) => {
    const { cancelled = false, skippedCalls = [] } = predictions.get(key) ?? {}
    const seen = tracks.get(key)?.vehicle
    const isVisible = seen && positionFreshness(Math.abs(nowSec - seen.atSec)) !== 'hidden'
    const vehicle = isVisible && !cancelled ? seen : null
    const outcome = cancelled ? null : estimateRun(evidence, nowSec)
    if (!outcome && !vehicle && !cancelled && skippedCalls.length === 0) return
    const { scheduled, progress } = evidence
    const isFresh = outcome && progress && positionFreshness(nowSec - progress.atSec) === 'fresh'
    runs.set(key, {
      ...scheduled,
      ...outcome,
      spread: experience.spreads[wayOfRun(scheduled)],
      arrived: arrivalsSeen(evidence),
      cancelled,
      skippedCalls,
      vehicle,
      progress: isFresh ? progress : null,
    })
  }

  // Predictions are in order of departure, so an incoming run is worked out before the next.
  await forEachInSlices(tracks, ([key, { scheduled }]) => {
    if (!predictions.has(key)) add(key, evidenceOf(key, scheduled))
  })
  await forEachInSlices(predictions, ([key, { scheduled }]) => add(key, evidenceOf(key, scheduled)))

  // A late vehicle holds up its next run before the feed reaches that far. A bus may be swapped
  // for another, unless it runs on with riders aboard.
  await forEachInSlices(runs.values(), (times) => {
    const next = times.estimate && followingRun(timetable, times)
    if (!next || runs.get(runKey(next))?.estimate) return
    if (wayOfRun(times) === 'road' && !runsThrough(timetable, times.trip, next.trip)) return
    const evidence = evidenceOf(runKey(next), scheduledTimes(timetable, next))
    const dueInSec = times.scheduledArrivals.at(-1)!
    const turnaround = { incoming: times, dueInSec, copiedDelaySec: null }
    add(runKey(next), { ...evidence, turnaround })
  })
  return runs
}
