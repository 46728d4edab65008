import { positionFreshness } from '@halfpast/contract/status'
import { HOUR_SEC } from '@halfpast/contract/time'

import { forEachInSlices } from '../../util/slices'
import { previousRun } from '../match/incoming'
import { firstNamedCall, type Prediction } from '../match/predictions'
import { hasFinished, knownRuns, scheduledTimes } from '../runTimes'
import { runKey, type RunTimes } from '../snapshot'
import type { LiveState } from '../state'
import { arrivalsSoFar, asEnded, wasSeenToEnd } from './arrivals'
import { lostFromSight, timesWithBlindCalls } from './lastSeen'

/** How long after its end a run is remembered. */
const REMEMBERED_SEC = 3 * HOUR_SEC

const isForgotten = ({ arrivals, scheduledArrivals }: RunTimes, nowSec: number) =>
  Math.max(arrivals.at(-1)!, scheduledArrivals.at(-1)!) + REMEMBERED_SEC < nowSec

/** Adds what an update says besides times. A position gives times even where the agency has none. */
const amended = (times: RunTimes, { unlisted, blindCalls }: Prediction): RunTimes => {
  if (unlisted) return { ...times, unlisted }
  if (blindCalls.length === 0 || times.estimate?.source === 'position') return times
  const isBlind = (call: number) => blindCalls.includes(call)
  return { ...times, ...timesWithBlindCalls(times, isBlind), blindCalls }
}

/**
 * The feed drops runs and stops as their time goes by. So once a run is due to have started, only
 * word that it is running or stopping after all lifts its cancellation or a skip.
 */
const disruptionsOf = (
  old: RunTimes,
  live: RunTimes | undefined,
  prediction: Prediction | undefined,
  nowSec: number,
) => {
  const hasStarted = old.scheduledDepartures[0]! <= nowSec
  const isSeenRunning = (live?.progress?.nextCall ?? 0) > 0
  const cancelled = prediction?.cancelled ?? (old.cancelled && hasStarted && !isSeenRunning)
  const namedFrom = prediction ? firstNamedCall(prediction) : Infinity
  return {
    cancelled,
    unlisted: cancelled && (prediction ?? old).unlisted,
    skippedCalls: [
      ...old.skippedCalls.filter((call) => hasStarted && call < namedFrom),
      ...(prediction?.skippedCalls ?? []),
    ],
  }
}

/**
 * Joins the runs as the feeds have them now, `estimated`, with what the state's last snapshot knew
 * of them and of the runs that the feeds have dropped. `dataSec` is the feeds' newest stamp.
 */
export const recall = async (
  { timetable, snapshot, predictions }: LiveState,
  estimated: ReadonlyMap<string, RunTimes>,
  dataSec: number | null,
  nowSec: number,
) => {
  const runs = new Map(estimated)
  for (const [key, prediction] of predictions) {
    const times = runs.get(key)
    if (times) runs.set(key, amended(times, prediction))
  }

  const areFeedsWorking = dataSec !== null && positionFreshness(nowSec - dataSec) === 'fresh'
  /** What is left of a run's live times at the moment that it has none any more. */
  const lapsed = (key: string, old: RunTimes) => {
    if (!old.estimate) return undefined
    const incoming = old.estimate.source === 'incoming' && previousRun(timetable, old)
    // Its vehicle is still in sight, and no longer holds it up.
    if (incoming && estimated.get(runKey(incoming))?.estimate) return undefined
    const leftFeedSec = areFeedsWorking && !predictions.has(key) ? dataSec : null
    return asEnded(old, leftFeedSec) ?? lostFromSight(old, old.estimate.updatedSec)
  }

  const remembered = new Map<string, RunTimes>()
  await forEachInSlices(knownRuns(snapshot), ([key, old]) => {
    if (isForgotten(old, nowSec)) return
    const live = runs.get(key)
    const disruptions = disruptionsOf(old, live, predictions.get(key), nowSec)
    const { cancelled, skippedCalls } = disruptions
    // A vehicle can go on reporting a run long after its end.
    if (live?.estimate && !cancelled && !(wasSeenToEnd(old) && hasFinished(live, nowSec))) {
      runs.set(key, { ...live, skippedCalls, arrived: arrivalsSoFar(live, old) })
      return
    }
    const seen = cancelled ? undefined : live
    const whereabouts = { vehicle: seen?.vehicle ?? null, progress: seen?.progress ?? null }
    const times = cancelled ? undefined : (snapshot.remembered.get(key) ?? lapsed(key, old))
    if (times) remembered.set(key, { ...times, ...disruptions, ...whereabouts })
    if (!cancelled && skippedCalls.length === 0) return
    const disrupted = { ...(seen ?? scheduledTimes(timetable, old)), ...disruptions }
    if (live || !hasFinished(disrupted, nowSec)) runs.set(key, disrupted)
    else if (!times) remembered.set(key, disrupted)
  })
  return { runs, remembered }
}
