import { positionFreshness } from '@halfpast/contract/status'

import { locateAlong } from '../../timetable/shapes'
import { firstNamedCall, type Prediction } from '../match/predictions'
import type { Fix } from '../match/tracks'
import type { RunProgress } from '../snapshot'
import type { Course } from './course'

const HELD_AFTER_SEC = 120
/** A vehicle that is still moving counts as at a stop only when it is right beside it. */
export const BESIDE_METERS = 20

/** Where a fix lies among a run's stops. */
export const progressOf = ({ scheduled, stops, habits }: Course, fix: Fix): RunProgress => {
  const { segment, fraction } = locateAlong(stops, fix.meters)
  const nearest = fix.meters <= stops[0]! ? 0 : segment + Math.round(fraction)
  const reachMeters = fix.moving ? BESIDE_METERS : habits.platformMeters
  const atStop = fraction === 1 || Math.abs(stops[nearest]! - fix.meters) <= reachMeters
  const nextCall = atStop ? nearest : segment + 1
  const dueOutSec = atStop ? scheduled.departures[nextCall]! : -Infinity
  const hasEnded = atStop && nextCall === stops.length - 1
  return {
    nextCall,
    atStop,
    fraction: atStop ? 1 : Math.round(fraction * 1000) / 1000,
    metersToNext: atStop ? 0 : Math.round(stops[nextCall]! - fix.meters),
    held: !hasEnded && fix.atSec - Math.max(fix.sinceSec, dueOutSec) >= HELD_AFTER_SEC,
    atSec: fix.atSec,
    sinceSec: fix.sinceSec,
  }
}

/** A position that is faded, or may be stuck, is better than nothing but not than the agency's later word. */
export const trustedProgress = (
  course: Course,
  fix: Fix,
  prediction: Prediction | null,
  nowSec: number,
) => {
  const progress = progressOf(course, fix)
  if (!prediction) return progress
  const isFaded = positionFreshness(nowSec - fix.atSec) !== 'fresh' && fix.atSec <= prediction.atSec
  const isStuck =
    progress.held && fix.metersPerSec === null && firstNamedCall(prediction) > progress.nextCall
  return isFaded || isStuck ? null : progress
}
