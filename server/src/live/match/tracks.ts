import { POSITION_FRESH_SEC } from '@halfpast/contract/status'

import { locateAlong, shapeOfPattern } from '../../timetable/shapes'
import type { Timetable } from '../../timetable/timetable'
import { patternOfTrip } from '../../timetable/trips'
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
  scheduled: RunTimes
  vehicle: Vehicle
  /** The last position that made sense. */
  fix: Fix | null
  /** How many have not since. */
  misses: number
}

/** 130 km/h, which is faster than any train or O-Bahn bus. */
const TOP_METERS_PER_SEC = 36
const METERS_PER_SEC_GAINED_EACH_SEC = 0.5
const MOST_STALE_SEC = 300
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
const reachMeters = (before: Vehicle, now: Vehicle, last: Fix) => {
  const elapsedSec = now.atSec - last.atSec
  const fastest = Math.max(before.metersPerSec ?? Infinity, now.metersPerSec ?? Infinity)
  const speed = Math.min(TOP_METERS_PER_SEC, fastest + METERS_PER_SEC_GAINED_EACH_SEC * elapsedSec)
  // With no speed to show that it stood, the point may have been stale since a poll before it first came.
  const staleSec =
    last.metersPerSec === null ? Math.min(now.atSec - last.sinceSec, MOST_STALE_SEC) : 0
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

  const lateSec = ({ meters }: Pass) => {
    const { segment, fraction } = locateAlong(stops, meters)
    const leftSec = expected.departures[segment]!
    return vehicle.atSec - leftSec - fraction * (expected.arrivals[segment + 1]! - leftSec)
  }
  const originEnd = stops[0]! + Math.min(ORIGIN_METERS, (stops[1]! - stops[0]!) / 2)
  const isDue = vehicle.atSec >= track.scheduled.departures[0]!
  // A vehicle can take its next trip's id while it is still on the way in.
  const mayHaveLeft = isDue && (!expected.waitingForIncoming || showsItsWay(vehicle))
  const isPossible = (pass: Pass) =>
    pass.meters <= originEnd || (mayHaveLeft && (last !== null || lateSec(pass) > -MOST_AHEAD_SEC))
  const misfit = (pass: Pass) =>
    pass.offMeters + Math.abs(lateSec(pass)) * METERS_PER_SEC_OUT_OF_TIME

  const fromMeters = last ? last.meters - GPS_SLACK_METERS : 0
  const toMeters = last
    ? Math.max(last.meters, originEnd) + reachMeters(track.vehicle, vehicle, last)
    : Infinity
  const [best] = passesOf(shape, vehicle, fromMeters, toMeters)
    .filter(isPossible)
    .toSorted((a, b) => misfit(a) - misfit(b))
  if (!best) return { ...track, vehicle, misses: track.misses + 1 }

  const fix = fixAt(best.meters, vehicle, last)
  const hasNotLeft = !last || last.meters <= stops[0]!
  const isWaiting = hasNotLeft && fix.meters <= originEnd && !(isDue && fix.moving)
  return {
    ...track,
    vehicle,
    fix: isWaiting ? fixAt(stops[0]!, { ...vehicle, metersPerSec: 0 }, last) : fix,
    misses: 0,
  }
}
