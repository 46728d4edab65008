import { metersBetween } from '@halfpast/contract/geo'
import { isRide, type Leg, type RideLeg, type WalkLeg } from '@halfpast/contract/plan'

import type { Fix } from '@/platform/fixes'
import { catchUp, isCarriedBy } from '@/utils/guidance/catchUp'
import { paceAfter } from '@/utils/guidance/pace'
import {
  locate,
  OFF_PATH_METERS,
  pathOf,
  PLATFORM_METERS,
  RIDE_END_METERS,
} from '@/utils/guidance/path'
import { needsReroute, toLeg, withWalkTo, type Progress } from '@/utils/guidance/progress'

const WALK_END_METERS = 15
/** Less is wobble, which would undo a turn just made, or lead back down the wrong arm of a ramp. */
const TURNED_BACK_METERS = 25

/** A vaguer fix, as indoors or with precise location off, cannot be followed along a leg. */
export const isSharpEnough = (fix: Fix, { aboard }: Progress) =>
  fix.accuracyMeters <= (aboard ? PLATFORM_METERS : OFF_PATH_METERS)

const hasReachedEnd = (leg: Leg, alongMeters: number, fix: Fix) => {
  const [at, beside] = isRide(leg)
    ? [RIDE_END_METERS, PLATFORM_METERS]
    : [WALK_END_METERS, OFF_PATH_METERS]
  const isLevel = pathOf(leg.polyline).meters - alongMeters <= at
  return metersBetween(fix, leg.to) <= (isLevel ? beside : at)
}

const strayed = (progress: Progress) => ({ ...progress, strayFixes: progress.strayFixes + 1 })

const offWalk = (progress: Progress, leg: WalkLeg, fix: Fix) => {
  const leavingPlatform =
    progress.legIndex > 0 &&
    progress.alongMeters < RIDE_END_METERS &&
    metersBetween(fix, leg.from) <= PLATFORM_METERS
  return leg.approximate || leavingPlatform ? progress : strayed(progress)
}

const wait = (progress: Progress, leg: RideLeg, fix: Fix): Progress => {
  if (isCarriedBy(leg, fix)) return follow({ ...progress, aboard: true, strayFixes: 0 }, fix)
  if (!isSharpEnough(fix, progress)) return progress
  if (metersBetween(fix, leg.from) <= PLATFORM_METERS) return { ...progress, strayFixes: 0 }
  const away = strayed(progress)
  return needsReroute(away) ? withWalkTo(away, fix, leg.from) : away
}

const follow = (progress: Progress, fix: Fix): Progress => {
  const leg = progress.legs[progress.legIndex]
  if (leg && isRide(leg) && !progress.aboard) return wait(progress, leg, fix)
  if (!leg || !isSharpEnough(fix, progress)) return progress

  const { alongMeters, offMeters } = locate(leg.polyline, fix, progress.alongMeters)
  if (hasReachedEnd(leg, alongMeters, fix))
    return follow(toLeg(progress, progress.legIndex + 1), fix)
  if (isRide(leg)) return offMeters > PLATFORM_METERS ? progress : { ...progress, alongMeters }
  if (offMeters > OFF_PATH_METERS) return offWalk(progress, leg, fix)
  const backMeters = progress.alongMeters - alongMeters
  const isWobble = backMeters > 0 && backMeters < TURNED_BACK_METERS
  return { ...progress, alongMeters: isWobble ? progress.alongMeters : alongMeters, strayFixes: 0 }
}

/** Finds the leg that a fix is on, then the rider's place along it. */
export const advance = (progress: Progress, fix: Fix): Progress => {
  if (fix.accuracyMeters > PLATFORM_METERS) return progress
  const pace = fix.accuracyMeters > OFF_PATH_METERS ? progress.pace : paceAfter(progress.pace, fix)
  return { ...follow(catchUp({ ...progress, pace }, fix), fix), seen: fix }
}
