import { positionFreshness } from '@halfpast/contract/status'

import { forEachInSlices } from '../../util/slices'
import type { Feed } from '../decode/feeds'
import type { PositionReport } from '../decode/positions'
import { isUsable } from '../estimate/allRuns'
import { timesFromPrediction } from '../estimate/fromAgency'
import { scheduledTimes } from '../runTimes'
import { runKey, type Run, type Vehicle } from '../snapshot'
import type { LiveState } from '../state'
import { findRun } from './findRun'
import { receive } from './reception'
import { followVehicle, isSamePoint, startTrack } from './tracks'

type Sighting = { run: Run; vehicle: Vehicle }

const FINISH_SEC = 60
/** So many vehicles hardly ever all stay at the very same point. */
const FROZEN_FLEET = 5

/** Whether a message again gives only the points that were already known, under new stamps. */
const isFrozen = ({ tracks }: LiveState, sightings: readonly Sighting[]) => {
  let repeats = 0
  for (const { run, vehicle } of sightings) {
    const track = tracks.get(runKey(run))
    if (!track) continue
    if (!isSamePoint(track.vehicle, vehicle)) return false
    const { fix, scheduled } = track
    if (fix && fix.atSec > Math.max(fix.sinceSec, scheduled.departures[0]!)) repeats++
  }
  return repeats >= FROZEN_FLEET
}

const followAll = async (state: LiveState, sightings: readonly Sighting[], nowSec: number) => {
  const { timetable, snapshot, predictions } = state
  const tracks = new Map(state.tracks)
  const unreported = new Set(tracks.keys())
  await forEachInSlices(sightings, ({ run, vehicle }) => {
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
  return tracks
}

/** A message of positions moves every track on, unless it is of no use. */
export const takePositions = async (
  state: LiveState,
  feed: Feed<PositionReport>,
  nowSec: number,
): Promise<LiveState> => {
  const sightings: Sighting[] = []
  await forEachInSlices(feed.reports, ({ run: name, vehicle }) => {
    const run = findRun(state.timetable, name, vehicle.atSec)
    if (run) sightings.push({ run, vehicle })
  })
  if (isFrozen(state, sightings)) {
    // A vehicle that is new may be the first to move.
    const unknown = sightings.filter(({ run }) => !state.tracks.has(runKey(run)))
    const started = await followAll({ ...state, tracks: new Map() }, unknown, nowSec)
    return { ...state, tracks: new Map([...state.tracks, ...started]) }
  }
  const matchedSecs = sightings.map(({ vehicle }) => vehicle.atSec)
  const positions = receive(state.reception.positions, feed, matchedSecs)
  const tracks = positions.used === feed ? await followAll(state, sightings, nowSec) : state.tracks
  return { ...state, reception: { ...state.reception, positions }, tracks }
}
