import { positionFreshness } from '@halfpast/contract/status'
import { adelaideDate } from '@halfpast/contract/time'

import { runsThrough } from '../../timetable/through'
import type { Timetable } from '../../timetable/timetable'
import { routeOfTrip } from '../../timetable/trips'
import { forEachInSlices } from '../../util/slices'
import { turnDay, type Experience } from '../learn/experience'
import { endWatch, seeTrack, startWatch, type Watch } from '../learn/watch'
import { followingRun, type Incoming } from '../match/incoming'
import type { Prediction } from '../match/predictions'
import type { Track } from '../match/tracks'
import { scheduledTimes } from '../runTimes'
import { runKey, type RunTimes } from '../snapshot'
import { withoutContradictions } from './contradictions'
import type { Evidence, Turnaround } from './evidence'
import { estimateRun } from './oneRun'
import { trustedProgress } from './progress'

/** What the feeds say of one timetable's runs, each by `runKey`. */
export type Sightings = {
  timetable: Timetable
  experience: Experience
  predictions: ReadonlyMap<string, Prediction>
  incoming: ReadonlyMap<string, Incoming>
  tracks: ReadonlyMap<string, Track>
  /** `liveRuns` keeps these up to date, in place. */
  watches: Map<string, Watch>
}

const USABLE_SEC = 5 * 60

/** Data from the future is as suspect as old data: frozen, it would look fresh for hours. */
export const isUsable = (atSec: number, nowSec: number) => Math.abs(nowSec - atSec) <= USABLE_SEC

/**
 * The times of every run that the feeds bear on, given those of the `previous` snapshot. Whatever
 * the vehicles have done since is added to the experience.
 */
export const liveRuns = async (
  { timetable, experience, predictions, incoming, tracks, watches }: Sightings,
  previous: ReadonlyMap<string, RunTimes>,
  nowSec: number,
) => {
  const runs = new Map<string, RunTimes>()
  const dropped = new Map(watches)
  await turnDay(experience, adelaideDate(nowSec * 1000))

  const watchOf = (key: string, scheduled: RunTimes) => {
    const known = watches.get(key)
    const keepsItsTimes = known && known.course.scheduled.departures[0] === scheduled.departures[0]
    const watch = keepsItsTimes ? known : startWatch(experience, timetable, scheduled)
    watches.set(key, watch)
    dropped.delete(key)
    const track = tracks.get(key)
    if (track) seeTrack(watch, track)
    return watch
  }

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

  const evidenceOf = (key: string, { course }: Watch, heldBy?: Turnaround): Evidence => {
    const update = predictions.get(key)
    const prediction = update?.calls.length && isUsable(update.atSec, nowSec) ? update : null
    const fix = tracks.get(key)?.fix
    const progress =
      fix && isUsable(fix.atSec, nowSec) ? trustedProgress(course, fix, prediction, nowSec) : null
    const turnaround = heldBy ?? (prediction && turnaroundOf(key, progress?.nextCall === 0))
    const predicted = prediction ? withoutContradictions(course, prediction) : []
    return { course, prediction, predicted, progress, turnaround, previous: previous.get(key) }
  }

  const add = (key: string, scheduled: RunTimes, heldBy?: Turnaround) => {
    const watch = watchOf(key, scheduled)
    const evidence = evidenceOf(key, watch, heldBy)
    const { cancelled = false, skippedCalls = [] } = predictions.get(key) ?? {}
    const seen = tracks.get(key)?.vehicle
    const isVisible = seen && positionFreshness(Math.abs(nowSec - seen.atSec)) !== 'hidden'
    const vehicle = isVisible && !cancelled ? seen : null
    const outcome = cancelled ? null : estimateRun(watch, evidence, nowSec)
    if (!outcome && !vehicle && !cancelled && skippedCalls.length === 0) return
    const { progress } = evidence
    const isFresh = outcome && progress && positionFreshness(nowSec - progress.atSec) === 'fresh'
    runs.set(key, {
      ...scheduled,
      ...outcome,
      arrived: watch.passages.map((passage, call) =>
        passage && !cancelled && !skippedCalls.includes(call) ? passage.arrivedSec : null,
      ),
      cancelled,
      skippedCalls,
      vehicle,
      progress: isFresh ? progress : null,
    })
  }

  // Predictions are in order of departure, so an incoming run is worked out before the next.
  await forEachInSlices(tracks, ([key, { scheduled }]) => {
    if (!predictions.has(key)) add(key, scheduled)
  })
  await forEachInSlices(predictions, ([key, { scheduled }]) => add(key, scheduled))

  // A late vehicle holds up its next run before the feed reaches that far. A bus may be swapped
  // for another, unless it runs on with riders aboard.
  await forEachInSlices(runs.values(), (times) => {
    const next = times.estimate && followingRun(timetable, times)
    if (!next || runs.get(runKey(next))?.estimate) return
    const isTrain = routeOfTrip(timetable, times.trip).mode === 'train'
    if (!isTrain && !runsThrough(timetable, times.trip, next.trip)) return
    const dueInSec = times.scheduledArrivals.at(-1)!
    const turnaround = { incoming: times, dueInSec, copiedDelaySec: null }
    add(runKey(next), scheduledTimes(timetable, next), turnaround)
  })

  await forEachInSlices(dropped, ([key, watch]) => {
    endWatch(watch)
    watches.delete(key)
  })
  return runs
}
