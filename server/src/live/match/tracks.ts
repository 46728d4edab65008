import { POSITION_FRESH_SEC } from '@halfpast/contract/status'

import { locateAlong, shapeOfPattern } from '../../timetable/shapes'
import type { Timetable } from '../../timetable/timetable'
import { patternOfTrip } from '../../timetable/trips'
import { headStartAfter, workingTimes, type HeadStart } from '../observe/headStart'
import type { RunTimes, Vehicle } from '../snapshot'
import { passesOf, showsItsWay, type Pass } from './placement'

/** A position that has been placed on its trip's shape. */
export type Fix = {
  meters: number
  atSec: number
  moving: boolean
  metersPerSec: number | null
  /** When the vehicle was first seen at this spot. */
  sinceSec: number
}

/** One run's vehicle, followed from position to position. */
export type Track = {
  /** Its `arrivals` and `departures` are the times that it works to, which a head start moves. */
  scheduled: RunTimes
  vehicle: Vehicle
  /** The last position that made sense. */
  fix: Fix | null
  /** How many have not since. */
  misses: number
  headStart: HeadStart | null
}

/** 130 km/h, which is faster than any train or O-Bahn bus. */
const TOP_METERS_PER_SEC = 36
const METERS_PER_SEC_GAINED_EACH_SEC = 0.5
const GPS_SLACK_METERS = 100
const SAME_SPOT_METERS = 15
const WALKING_METERS_PER_SEC = 1.5
/** After so many positions in a row that contradict a fix, it is the fix that was wrong. */
const MISSES_TO_START_OVER = 3
/** Platforms and layover bays stretch this far from the first stop's own point. */
const ORIGIN_METERS = 250
/** A first sighting further ahead of the expected times is a vehicle on its way to the start. */
const MOST_AHEAD_SEC = 10 * 60
/** When choosing between passes, a minute out of time counts as much as 10 m off the line. */
const METERS_PER_SEC_OUT_OF_TIME = 10 / 60

/** How far along its shape each call of a trip lies. */
export const callMeters = (timetable: Timetable, trip: number) => {
  const { firstCall } = timetable.patterns
  const pattern = patternOfTrip(timetable, trip)
  return timetable.calls.meters.subarray(firstCall[pattern], firstCall[pattern + 1])
}

/** How far a vehicle can have gone since its last fix. */
const reachMeters = ({ vehicle: before, scheduled }: Track, now: Vehicle, last: Fix) => {
  const elapsedSec = now.atSec - last.atSec
  const fastest = Math.max(before.metersPerSec ?? Infinity, now.metersPerSec ?? Infinity)
  const speed = Math.min(TOP_METERS_PER_SEC, fastest + METERS_PER_SEC_GAINED_EACH_SEC * elapsedSec)
  // With no speed to show that it stood, the point may have been stale since a poll before it first came.
  const staleFromSec = Math.max(last.sinceSec, scheduled.departures[0]!)
  const staleSec = last.metersPerSec === null ? Math.max(0, now.atSec - staleFromSec) : 0
  return speed * (elapsedSec + staleSec) + GPS_SLACK_METERS
}

const isMoving = ({ metersPerSec }: Vehicle) => (metersPerSec ?? 0) > WALKING_METERS_PER_SEC

export const isSamePoint = (a: Vehicle, b: Vehicle) => a.lat === b.lat && a.lon === b.lon

/** A receiver that repeats one point at speed has lost its signal. That is not a held train. */
const isStuck = (before: Vehicle, now: Vehicle) =>
  now !== before && isMoving(now) && isSamePoint(before, now)

const fixAt = (meters: number, vehicle: Vehicle, last: Fix | null): Fix => {
  const { atSec, metersPerSec } = vehicle
  const moving = isMoving(vehicle)
  if (last && meters - last.meters < SAME_SPOT_METERS) {
    return moving ? last : { ...last, atSec, moving, metersPerSec }
  }
  return { meters, atSec, moving, metersPerSec, sinceSec: atSec }
}

/** A track that has yet to be placed. */
export const startTrack = (scheduled: RunTimes, vehicle: Vehicle): Track => ({
  scheduled,
  vehicle,
  fix: null,
  misses: 0,
  headStart: null,
})

/** Moves a track on by one position, only ever forwards. */
export const followVehicle = (
  timetable: Timetable,
  expected: Pick<RunTimes, 'arrivals' | 'departures'> & { waitingForIncoming?: boolean },
  track: Track,
  vehicle: Vehicle,
): Track => {
  if (isStuck(track.vehicle, vehicle)) return track
  const shape = shapeOfPattern(timetable, patternOfTrip(timetable, track.scheduled.trip))
  const stops = callMeters(timetable, track.scheduled.trip)
  const elapsedSec = vehicle.atSec - (track.fix?.atSec ?? -Infinity)
  const isFollowed = elapsedSec <= POSITION_FRESH_SEC && track.misses < MISSES_TO_START_OVER
  const last = isFollowed ? track.fix : null

  const lateSec = ({ meters }: Pass, { arrivals, departures } = expected) => {
    const { segment, fraction } = locateAlong(stops, meters)
    const leftSec = departures[segment]!
    return vehicle.atSec - leftSec - fraction * (arrivals[segment + 1]! - leftSec)
  }
  const originEnd = stops[0]! + Math.min(ORIGIN_METERS, (stops[1]! - stops[0]!) / 2)
  const isDue = vehicle.atSec >= track.scheduled.departures[0]!
  // A vehicle can take its next trip's id while it is still on the way in.
  const mayHaveLeft = isDue && (!expected.waitingForIncoming || showsItsWay(vehicle))
  const isKnown = last !== null || (track.fix?.meters ?? 0) > originEnd
  const isPossible = (pass: Pass) =>
    pass.meters <= originEnd || (mayHaveLeft && (isKnown || lateSec(pass) > -MOST_AHEAD_SEC))
  const misfit = (pass: Pass) =>
    pass.offMeters + Math.abs(lateSec(pass)) * METERS_PER_SEC_OUT_OF_TIME

  const fromMeters = last ? last.meters - GPS_SLACK_METERS : 0
  const toMeters = last
    ? Math.max(last.meters, originEnd) + reachMeters(track, vehicle, last)
    : Infinity
  const passes = passesOf(shape, vehicle, fromMeters, toMeters).toSorted(
    (a, b) => misfit(a) - misfit(b),
  )
  const best = passes.find(isPossible)
  if (!best) {
    const missed = { ...track, vehicle, misses: track.misses + 1 }
    if (!passes[0]) return missed
    const headStart = headStartAfter(track.headStart, passes[0].meters, vehicle.atSec)
    const times = workingTimes(track.scheduled, headStart, -lateSec(passes[0], track.scheduled))
    if (!times) return { ...missed, headStart }
    return { ...startTrack(times, vehicle), fix: fixAt(passes[0].meters, vehicle, null) }
  }

  // Found at the same spot after a gap, it has been there all along.
  const isUnmoved = track.fix && Math.abs(best.meters - track.fix.meters) < SAME_SPOT_METERS
  const fix = fixAt(best.meters, vehicle, isUnmoved ? track.fix : last)
  const hasNotLeft = !last || last.meters <= stops[0]!
  const isWaiting = hasNotLeft && fix.meters <= originEnd && !(isDue && fix.moving)
  const sinceSec = track.fix?.meters === stops[0] ? track.fix!.sinceSec : vehicle.atSec
  const waiting = { ...fix, meters: stops[0]!, atSec: vehicle.atSec, moving: false, sinceSec }
  return { ...track, vehicle, fix: isWaiting ? waiting : fix, misses: 0 }
}
