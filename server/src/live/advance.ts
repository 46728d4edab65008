import type { ServiceAlert } from '@halfpast/contract/live'
import { positionFreshness } from '@halfpast/contract/status'
import { adelaideDate } from '@halfpast/contract/time'

import { lastServiceDate } from '../timetable/serviceDays'
import type { Timetable } from '../timetable/timetable'
import { forEachInSlices } from '../util/slices'
import { alertsAt, serviceAlertsOf } from './alerts/serviceAlerts'
import type { Feeds } from './decode/feeds'
import type { UpdateReport } from './decode/updates'
import { isUsable, liveRuns, type Sightings } from './estimate/allRuns'
import { timesFromPrediction } from './estimate/fromAgency'
import { noExperience, type Experience } from './learn/experience'
import { findRun } from './match/findRun'
import { linkIncoming } from './match/incoming'
import { predictionOf, type Prediction } from './match/predictions'
import { followVehicle, startTrack } from './match/tracks'
import { scheduledTimes } from './runTimes'
import { emptySnapshot, runKey, type LiveView } from './snapshot'

/** A snapshot, with what must be remembered to make the next. */
export type LiveState = LiveView & Sightings & { feeds: Feeds; alerts: readonly ServiceAlert[] }

const FINISH_SEC = 60

const blankState = (timetable: Timetable, experience: Experience, nowSec: number): LiveState => ({
  timetable,
  experience,
  snapshot: emptySnapshot(nowSec),
  feeds: {},
  predictions: new Map(),
  incoming: new Map(),
  tracks: new Map(),
  alerts: [],
})

const takeUpdates = async ({ timetable, incoming }: LiveState, { tripUpdates }: Feeds) => {
  const matched: Prediction[] = []
  const unknown: UpdateReport[] = []
  await forEachInSlices(tripUpdates?.reports ?? [], (report) => {
    const prediction = predictionOf(timetable, report)
    if (prediction) matched.push(prediction)
    else unknown.push(report)
  })
  const predictions = new Map<string, Prediction>()
  await forEachInSlices(
    matched.toSorted((a, b) => a.scheduled.departures[0]! - b.scheduled.departures[0]!),
    (prediction) => predictions.set(runKey(prediction.scheduled), prediction),
  )
  return { predictions, incoming: await linkIncoming(timetable, predictions, unknown, incoming) }
}

const takePositions = async (state: LiveState, { positions }: Feeds, nowSec: number) => {
  const { timetable, snapshot, predictions } = state
  const tracks = new Map(state.tracks)
  const unreported = new Set(tracks.keys())
  await forEachInSlices(positions?.reports ?? [], ({ run: name, vehicle }) => {
    const run = findRun(timetable, name, vehicle.atSec)
    if (!run) return
    const key = runKey(run)
    unreported.delete(key)
    const known = tracks.get(key)
    if (known && vehicle.atSec <= known.vehicle.atSec && isUsable(known.vehicle.atSec, nowSec))
      return
    const track = known ?? startTrack(scheduledTimes(timetable, run), vehicle)
    const expected =
      snapshot.runs.get(key) ??
      timesFromPrediction(track.scheduled, predictions.get(key)?.calls ?? [])
    tracks.set(key, followVehicle(timetable, expected, track, vehicle))
  })
  // A vehicle that drops out mid-run fades where it was. One that is about due has finished.
  for (const key of unreported) {
    const { vehicle, scheduled } = tracks.get(key)!
    const hasFinished =
      (snapshot.runs.get(key) ?? scheduled).arrivals.at(-1)! <= nowSec + FINISH_SEC
    const isHidden = positionFreshness(Math.abs(nowSec - vehicle.atSec)) === 'hidden'
    if (hasFinished || isHidden) tracks.delete(key)
  }
  return { tracks }
}

/**
 * The next state. Only the feeds that changed are matched again, unless the timetable changed or
 * the clock was set back, which start everything afresh but the `experience`.
 */
export const advance = async (
  before: LiveState | null,
  timetable: Timetable,
  feeds: Feeds,
  nowSec: number,
  experience = before?.experience ?? noExperience(),
): Promise<LiveState> => {
  const carriesOn = before?.timetable === timetable && before.snapshot.asOfSec <= nowSec
  let state = carriesOn ? before : blankState(timetable, experience, nowSec)
  if (feeds.tripUpdates !== state.feeds.tripUpdates) {
    state = { ...state, ...(await takeUpdates(state, feeds)) }
  }
  if (feeds.positions !== state.feeds.positions) {
    state = { ...state, ...(await takePositions(state, feeds, nowSec)) }
  }
  if (feeds.alerts && feeds.alerts !== state.feeds.alerts) {
    state = { ...state, alerts: await serviceAlertsOf(timetable, feeds.alerts) }
  }
  const stamps = [feeds.tripUpdates, feeds.positions].flatMap((feed) => feed?.atSec ?? [])
  const snapshot = {
    revision: (before?.snapshot.revision ?? 0) + 1,
    asOfSec: nowSec,
    liveAvailable: stamps.some((atSec) => isUsable(atSec, nowSec)),
    dataSec: stamps.length > 0 ? Math.max(...stamps) : null,
    timetableEnded: adelaideDate(nowSec * 1000) > lastServiceDate(timetable),
    runs: await liveRuns(state, state.snapshot.runs, nowSec),
    alerts: alertsAt(state.alerts, nowSec),
  }
  return { ...state, feeds, snapshot }
}
