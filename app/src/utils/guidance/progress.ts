import { encodePolyline, metersBetween, type LatLon } from '@halfpast/contract/geo'
import { isRide, type Leg, type LegEnd, type RideLeg, type WalkLeg } from '@halfpast/contract/plan'
import { MAX_WALK_METERS, type Walk } from '@halfpast/contract/walk'

import type { Fix } from '@/platform/fixes'
import { UNKNOWN_PACE, type Pace } from '@/utils/guidance/pace'
import { pathOf } from '@/utils/guidance/path'
import { isoOf } from '@/utils/timeText'

const STRAY_FIXES_TO_REROUTE = 3
/** The longest walk that is planned, with room for a wrong turn. */
const FAR_METERS = MAX_WALK_METERS + 500

type Stage = 'walking' | 'waiting' | 'riding' | 'arrived' | 'far'

export interface Progress {
  legs: Leg[]
  /** Equals the number of legs once the rider has arrived. */
  legIndex: number
  alongMeters: number
  aboard: boolean
  /** Good fixes in a row that were off the walk, or away from the stop. */
  strayFixes: number
  reroutes: number
  /** The last usable fix on this leg. */
  seen: Fix | null
  pace: Pace
}

export const beginJourney = (legs: Leg[]): Progress => ({
  aboard: false,
  alongMeters: 0,
  legIndex: 0,
  legs,
  pace: UNKNOWN_PACE,
  reroutes: 0,
  seen: null,
  strayFixes: 0,
})

export const staysAboard = (leg: Leg | undefined): leg is RideLeg & { stayAboard: true } =>
  leg !== undefined && isRide(leg) && leg.stayAboard

export const toLeg = ({ legs, reroutes }: Progress, legIndex: number): Progress => ({
  ...beginJourney(legs),
  aboard: staysAboard(legs[legIndex]),
  legIndex,
  reroutes,
})

/** Where the rider is needed next and how far off that is, when it is beyond a walk. */
export const tooFarFrom = ({ aboard, legIndex, legs, seen }: Progress) => {
  const leg = legs[legIndex]
  if (!leg || !seen || aboard) return null
  const place = isRide(leg) ? leg.from : leg.to
  const meters = metersBetween(seen, place)
  return meters > FAR_METERS ? { meters, place } : null
}

export const stageOf = (progress: Progress): Stage => {
  const leg = progress.legs[progress.legIndex]
  if (!leg) return 'arrived'
  if (tooFarFrom(progress)) return 'far'
  if (!isRide(leg)) return 'walking'
  return progress.aboard ? 'riding' : 'waiting'
}

/** Moves on by hand, where the phone has no position. */
export const stepOn = (progress: Progress): Progress =>
  stageOf(progress) === 'waiting'
    ? { ...toLeg(progress, progress.legIndex), aboard: true }
    : toLeg(progress, Math.min(progress.legIndex + 1, progress.legs.length))

export const walkMetersLeft = (leg: WalkLeg, alongMeters: number, position: LatLon) => {
  const pathMeters = Math.max(1, pathOf(leg.polyline).meters)
  const direct = metersBetween(position, leg.to)
  const onPath = leg.approximate ? direct : pathMeters - alongMeters
  return Math.max(direct, (leg.meters * onPath) / pathMeters)
}

export const needsReroute = (progress: Progress) => {
  const leg = progress.legs[progress.legIndex]
  const lacksDirections = leg?.kind === 'walk' && leg.steps.length === 0
  return (lacksDirections || progress.strayFixes >= STRAY_FIXES_TO_REROUTE) && !tooFarFrom(progress)
}

export const withNewWalk = (progress: Progress, walk: Walk): Progress => ({
  ...progress,
  alongMeters: 0,
  legs: progress.legs.map((leg, index) =>
    index === progress.legIndex && !isRide(leg) ? { ...leg, ...walk } : leg,
  ),
  reroutes: progress.reroutes + 1,
  strayFixes: 0,
})

/** Starts a walk from a fix, in place of any that was planned. It is a straight line until its directions come. */
export const withWalkTo = (progress: Progress, fix: Fix, to: LegEnd): Progress => {
  const walk: WalkLeg = {
    approximate: true,
    endAt: isoOf(fix.atMs),
    from: { code: null, lat: fix.lat, lon: fix.lon, name: '' },
    fromStopId: null,
    hasStairs: false,
    kind: 'walk',
    meters: Math.round(metersBetween(fix, to)),
    polyline: encodePolyline([fix, to]),
    routeId: null,
    startAt: isoOf(fix.atMs),
    steps: [],
    to,
    toStopId: null,
    tripId: null,
  }
  const { legIndex, legs } = progress
  const planned = legs[legIndex]?.kind === 'walk' ? 1 : 0
  return { ...toLeg(progress, legIndex), legs: legs.toSpliced(legIndex, planned, walk) }
}
