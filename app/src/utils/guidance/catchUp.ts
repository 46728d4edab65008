/** Legs can end unseen: with the phone locked, under a station's roof, or at an earlier stop. */
import { metersBetween } from '@halfpast/contract/geo'
import { isRide, type Leg, type RideLeg } from '@halfpast/contract/plan'
import { MINUTE_MS } from '@halfpast/contract/time'

import type { Fix } from '@/platform/fixes'
import { awaitedUntilMs, type Call } from '@/utils/calls/call'
import { isOnFoot } from '@/utils/guidance/pace'
import {
  locate,
  OFF_PATH_METERS,
  pathOf,
  PLATFORM_METERS,
  RIDE_END_METERS,
} from '@/utils/guidance/path'
import { staysAboard, toLeg, withWalkTo, type Progress } from '@/utils/guidance/progress'

/** No service leaves earlier than this, or covers a stretch at over twice its average speed. */
const EARLIEST_MS = 3 * MINUTE_MS
const MOST_SPEED_UP = 2

/** An untracked service may only be late, so it is given longer. */
export const isLongPast = (call: Call, atMs: number) =>
  atMs > awaitedUntilMs(call) + (call.expectedAt ? 2 : 5) * MINUTE_MS

/** Whether a ride has had the time to bring the rider as near to a fix as it goes. */
const couldHaveBrought = ({ endAt, polyline, startAt }: RideLeg, fix: Fix) => {
  const share = locate(polyline, fix).alongMeters / Math.max(1, pathOf(polyline).meters)
  const rideMs = (share * (Date.parse(endAt) - Date.parse(startAt))) / MOST_SPEED_UP
  return fix.atMs >= Date.parse(startAt) - EARLIEST_MS + rideMs
}

const isOn = ({ polyline }: Leg, fix: Fix) =>
  locate(polyline, fix).offMeters <= Math.max(OFF_PATH_METERS, fix.accuracyMeters)

const isWellInto = (leg: Leg, fix: Fix) =>
  isOn(leg, fix) &&
  locate(leg.polyline, fix).alongMeters >
    (isRide(leg) ? PLATFORM_METERS : RIDE_END_METERS) + fix.accuracyMeters

export const isCarriedBy = (ride: RideLeg, fix: Fix) =>
  isWellInto(ride, fix) && couldHaveBrought(ride, fix)

const aboardLeg = (progress: Progress, index: number) => ({
  ...toLeg(progress, index),
  aboard: true,
})

/** The legs to come that the rider can have reached by the time of a fix. */
const legsInReach = ({ aboard, legIndex, legs }: Progress, fix: Fix) =>
  legs.flatMap((leg, index) => {
    const ride = legs.slice(legIndex + Number(aboard), index + 1).findLast(isRide)
    return index > legIndex && (!ride || couldHaveBrought(ride, fix)) ? { index, leg } : []
  })

const onLaterLeg = (progress: Progress, fix: Fix) => {
  const found = legsInReach(progress, fix).find(({ leg }) => isWellInto(leg, fix))
  return found && (isRide(found.leg) ? aboardLeg : toLeg)(progress, found.index)
}

/** How far a fix is from the end of a ride, or from the walk that starts there. */
const metersFromEnd = (ride: Leg, next: Leg | undefined, fix: Fix) =>
  next?.kind === 'walk' ? locate(next.polyline, fix).offMeters : metersBetween(fix, ride.to)

/** Leads on foot to wherever the plan goes after the vehicle of a leg. */
const offVehicle = (progress: Progress, rideIndex: number, fix: Fix): Progress => {
  const [ride, next] = progress.legs.slice(rideIndex)
  if (staysAboard(next)) return offVehicle(progress, rideIndex + 1, fix)
  const after = toLeg(progress, rideIndex + 1)
  if (!ride || metersFromEnd(ride, next, fix) <= PLATFORM_METERS) return after
  return withWalkTo(after, fix, next?.kind === 'walk' ? next.to : ride.to)
}

/** A detour, a traffic jam and a late bus each give one sign of having got off, so it takes two. */
const fromRide = (progress: Progress, ride: RideLeg, fix: Fix) => {
  const { legIndex, pace } = progress
  const isOff = !isOn(ride, fix)
  const isDue = fix.atMs > awaitedUntilMs(ride.arrival)
  const later = isOff || isDue ? onLaterLeg(progress, fix) : undefined
  if (later && isOff) return later
  const signs = [isOff, isOnFoot(pace), later ?? isLongPast(ride.arrival, fix.atMs)].filter(Boolean)
  return signs.length >= 2 && !pace.byVehicle ? offVehicle(progress, legIndex, fix) : progress
}

/** Undoes a wrong guess, or a wrong tap, that the rider has got off. */
const backAboard = (progress: Progress, fix: Fix) => {
  const ride = progress.legs.slice(0, progress.legIndex).findLast(isRide)
  const isRiding =
    ride &&
    progress.pace.byVehicle &&
    isWellInto(ride, fix) &&
    metersBetween(fix, ride.to) > PLATFORM_METERS
  return isRiding
    ? { ...aboardLeg(progress, progress.legs.indexOf(ride)), pace: progress.pace }
    : undefined
}

/** A rider who is on no leg belongs after the ride whose end, or the walk from it, is nearest. */
const afterNearestRide = (progress: Progress, fix: Fix, awayMeters: number) => {
  const { legIndex, legs } = progress
  let nearest = { meters: awayMeters - PLATFORM_METERS, progress }
  for (const [index, leg] of legs.entries()) {
    const next = legs[index + 1]
    if (index < legIndex || !isRide(leg) || staysAboard(next) || !couldHaveBrought(leg, fix))
      continue
    const meters = metersFromEnd(leg, next, fix)
    if (meters < nearest.meters) nearest = { meters, progress: offVehicle(progress, index, fix) }
  }
  return nearest.progress
}

const fromFoot = (progress: Progress, leg: Leg, fix: Fix) => {
  if (isRide(leg) && isCarriedBy(leg, fix)) return progress
  const awayMeters = isRide(leg)
    ? metersBetween(fix, leg.from)
    : locate(leg.polyline, fix).offMeters
  const isAway = isRide(leg) ? awayMeters > PLATFORM_METERS : !isOn(leg, fix)
  // A bus may set off back along the walk to its stop.
  const later = isAway || progress.pace.byVehicle ? onLaterLeg(progress, fix) : undefined
  return (
    later ??
    backAboard(progress, fix) ??
    (isAway ? afterNearestRide(progress, fix, awayMeters) : progress)
  )
}

/** Moves to the leg that a fix shows the rider to be on. */
export const catchUp = (progress: Progress, fix: Fix): Progress => {
  const leg = progress.legs[progress.legIndex]
  if (!leg) return progress
  return isRide(leg) && progress.aboard
    ? fromRide(progress, leg, fix)
    : fromFoot(progress, leg, fix)
}
