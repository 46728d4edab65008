import { metersBetween, type LatLon } from '@halfpast/contract/geo'
import { HOUR_MS, MINUTE_MS } from '@halfpast/contract/time'
import { MAX_WALK_METERS } from '@halfpast/contract/walk'

interface Commute {
  from: LatLon
  to: LatLon
  /** When the rider last chose this direction, or was seen at its start. */
  settledAtMs: number
}

/** A journey is taken to last a walk and a wait, and then its straight line at this pace. */
const SETTING_OUT_MS = 30 * MINUTE_MS
const METERS_PER_HOUR = 30_000
/** The cosine of the angle within which, seen from one end, a rider lies towards the other. */
const TOWARDS_THE_OTHER_END = 0.6
/** Spares the phone's storage a write for each position. */
const RENEW_AFTER_MS = 5 * MINUTE_MS

/** Nearer one end than the other, and either within a walk of it or off the way between them. */
const isAt = (end: LatLon, other: LatLon, position: LatLon) => {
  const [near, far] = [metersBetween(position, end), metersBetween(position, other)]
  const isOnTheWay = metersBetween(end, other) - far > near * TOWARDS_THE_OTHER_END
  return near < far && (near <= MAX_WALK_METERS || !isOnTheWay)
}

/**
 * Which way a commute should face for a rider at `position`. It turns at its far end, but not until
 * the journey has had time to end. After `turn` and `renew`, set `settledAtMs` to now.
 */
export const faceCommute = (
  { from, settledAtMs, to }: Commute,
  position: LatLon,
  nowMs: number,
): 'keep' | 'renew' | 'turn' => {
  const sinceMs = Math.abs(nowMs - settledAtMs)
  if (isAt(from, to, position)) return sinceMs > RENEW_AFTER_MS ? 'renew' : 'keep'
  const journeyMs = SETTING_OUT_MS + (metersBetween(from, to) / METERS_PER_HOUR) * HOUR_MS
  return sinceMs > journeyMs && isAt(to, from, position) ? 'turn' : 'keep'
}
