import { bearingBetween, metersBetween, type LatLon } from '@halfpast/contract/geo'
import { HOUR_MS, MINUTE_MS } from '@halfpast/contract/time'
import { MAX_WALK_METERS } from '@halfpast/contract/walk'

import { LEAST_MPS } from '@/utils/guidance/pace'

/** Where the rider is, and how they move. A phone that cannot tell gives null or -1. */
export interface Sighting extends LatLon {
  heading?: number | null
  speed?: number | null
}

interface Commute {
  from: LatLon
  to: LatLon
  /** When the rider last chose this direction, or was seen at its start or riding to its end. */
  settledAtMs: number
}

/** A journey is taken to last a walk and a wait, and then its straight line at this pace. */
const SETTING_OUT_MS = 30 * MINUTE_MS
const METERS_PER_HOUR = 30_000
/** The cosine of the angle within which, seen from one end, a rider lies towards the other. */
const TOWARDS_THE_OTHER_END = 0.6
/** Spares the phone's storage a write for each position. */
const RENEW_AFTER_MS = 5 * MINUTE_MS

const liesTowards = (other: LatLon, end: LatLon, position: LatLon) =>
  metersBetween(end, other) - metersBetween(position, other) >
  metersBetween(position, end) * TOWARDS_THE_OTHER_END

/** Nearer one end than the other, and either within a walk of it or off the way between them. */
const isAt = (end: LatLon, other: LatLon, position: LatLon) => {
  const [near, far] = [metersBetween(position, end), metersBetween(position, other)]
  return near < far && (near <= MAX_WALK_METERS || !liesTowards(other, end, position))
}

const isAboard = ({ speed }: Sighting) => (speed ?? 0) >= LEAST_MPS.running

const headsFor = (end: LatLon, rider: Sighting) => {
  const heading = rider.heading ?? -1
  const degreesOff = Math.abs(heading - bearingBetween(rider, end))
  return heading >= 0 && Math.min(degreesOff, 360 - degreesOff) < 90
}

/**
 * Which way a commute should face for a rider at `position`. It turns at its far end, but not until
 * the journey has had time to end, and never in a moving vehicle.
 * After `turn` and `renew`, set `settledAtMs` to now.
 */
export const faceCommute = (
  { from, settledAtMs, to }: Commute,
  position: Sighting,
  nowMs: number,
): 'keep' | 'renew' | 'turn' => {
  const sinceMs = Math.abs(nowMs - settledAtMs)
  if (isAt(from, to, position)) return sinceMs > RENEW_AFTER_MS ? 'renew' : 'keep'
  const journeyMs = SETTING_OUT_MS + (metersBetween(from, to) / METERS_PER_HOUR) * HOUR_MS
  if (sinceMs <= journeyMs || !isAt(to, from, position)) return 'keep'
  if (!isAboard(position)) return 'turn'
  // Renewed, it also holds through the halts that are still to come.
  return liesTowards(from, to, position) && headsFor(to, position) ? 'renew' : 'keep'
}
