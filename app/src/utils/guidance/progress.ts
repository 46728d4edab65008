import { metersBetween } from '@halfpast/contract/geo'
import { isRide, type Leg, type RideLeg, type WalkLeg } from '@halfpast/contract/plan'
import { MINUTE_MS } from '@halfpast/contract/time'
import type { Walk } from '@halfpast/contract/walk'

import type { Fix } from '@/platform/fixes'
import { locate, pathOf } from '@/utils/guidance/path'

const OFF_PATH_METERS = 40
const STRAY_FIXES_TO_REROUTE = 3
const WALK_END_METERS = 15
const RIDE_END_METERS = 30
/** A rider can be this far from a stop's point and still be at the stop. */
const PLATFORM_METERS = 120
/** No service runs earlier than this, so before then the rider is only walking beside its route. */
const EARLIEST_MS = 3 * MINUTE_MS

export interface Progress {
  legs: Leg[]
  /** Equals the number of legs once the rider has arrived. */
  legIndex: number
  alongMeters: number
  aboard: boolean
  /** Good fixes in a row that were off the walk. */
  strayFixes: number
  reroutes: number
}

export const beginJourney = (legs: Leg[]): Progress => ({
  aboard: false,
  alongMeters: 0,
  legIndex: 0,
  legs,
  reroutes: 0,
  strayFixes: 0,
})

export const toNextLeg = ({ legIndex, legs }: Progress): Progress => {
  const next = legs[legIndex + 1]
  const aboard = next !== undefined && isRide(next) && next.stayAboard
  return { ...beginJourney(legs), aboard, legIndex: Math.min(legIndex + 1, legs.length) }
}

export const needsReroute = ({ strayFixes }: Progress) => strayFixes >= STRAY_FIXES_TO_REROUTE

export const withNewWalk = (progress: Progress, walk: Walk): Progress => ({
  ...progress,
  alongMeters: 0,
  legs: progress.legs.map((leg, index) =>
    index === progress.legIndex && !isRide(leg) ? { ...leg, ...walk } : leg,
  ),
  reroutes: progress.reroutes + 1,
  strayFixes: 0,
})

/** The end of a leg can pass unseen, as it does under the roof of Adelaide Railway Station. */
const isWellInto = (next: Leg | undefined, fix: Fix) => {
  if (!next || fix.atMs < Date.parse(next.startAt) - EARLIEST_MS) return false
  const { alongMeters, offMeters } = locate(next.polyline, fix)
  return (
    offMeters <= OFF_PATH_METERS && alongMeters > (isRide(next) ? PLATFORM_METERS : RIDE_END_METERS)
  )
}

const hasReachedEnd = (leg: Leg, alongMeters: number, fix: Fix, withinMeters: number) =>
  metersBetween(fix, leg.to) <= withinMeters ||
  (pathOf(leg.polyline).meters - alongMeters <= withinMeters &&
    metersBetween(fix, leg.to) <= (isRide(leg) ? PLATFORM_METERS : OFF_PATH_METERS))

const stray = (progress: Progress, leg: WalkLeg, fix: Fix): Progress => {
  const leavingPlatform =
    progress.legIndex > 0 &&
    progress.alongMeters < RIDE_END_METERS &&
    metersBetween(fix, leg.from) <= PLATFORM_METERS
  return leg.approximate || leavingPlatform
    ? progress
    : { ...progress, strayFixes: progress.strayFixes + 1 }
}

const ride = (progress: Progress, leg: RideLeg, alongMeters: number, fix: Fix): Progress => {
  const due = fix.atMs >= Date.parse(leg.startAt) - EARLIEST_MS
  return {
    ...progress,
    aboard: progress.aboard || (due && alongMeters > PLATFORM_METERS),
    alongMeters,
  }
}

/** A vaguer fix, as indoors or with precise location off, moves nothing on. */
export const isSharpEnough = (fix: Fix, { aboard }: Progress) =>
  fix.accuracyMeters <= (aboard ? PLATFORM_METERS : OFF_PATH_METERS)

export const advance = (progress: Progress, fix: Fix): Progress => {
  const leg = progress.legs[progress.legIndex]
  if (!leg || !isSharpEnough(fix, progress)) return progress

  const { alongMeters, offMeters } = locate(leg.polyline, fix, progress.alongMeters)
  if (hasReachedEnd(leg, alongMeters, fix, isRide(leg) ? RIDE_END_METERS : WALK_END_METERS))
    return toNextLeg(progress)

  const off = offMeters > OFF_PATH_METERS
  if (off && isWellInto(progress.legs[progress.legIndex + 1], fix))
    return advance(toNextLeg(progress), fix)
  if (isRide(leg))
    return offMeters > PLATFORM_METERS ? progress : ride(progress, leg, alongMeters, fix)
  return off ? stray(progress, leg, fix) : { ...progress, alongMeters, strayFixes: 0 }
}
