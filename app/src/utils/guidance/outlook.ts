import { timesOf, withLiveTimes, type Problem } from '@halfpast/contract/follow'
import { isRide, type Itinerary, type Leg, type RideLeg } from '@halfpast/contract/plan'
import { rideKey, type RideTimesReply } from '@halfpast/contract/rideTimes'
import { walkSeconds } from '@halfpast/contract/walk'

import { SECOND_MS } from '@/constants/time'
import { awaitedUntilMs, callMs } from '@/utils/calls/call'
import { isLongPast } from '@/utils/guidance/catchUp'
import { tooFarFrom, walkMetersLeft, type Progress } from '@/utils/guidance/progress'
import { HURRY_MS } from '@/utils/plan/options'

export interface Outlook {
  /** The present leg and those after it, on their live times. None for a rider who is far from them. */
  legs: Leg[]
  /** The ride that a walk leads to, and the last moment to set off for it from where the rider is. */
  catching: { ride: RideLeg; setOffByMs: number } | null
  trouble: { kind: Problem | 'has_left' | 'too_late'; ride: RideLeg } | null
}

/**
 * To a rider on board, it no longer matters that the vehicle skipped the stop planned for getting on,
 * or that a new timetable does not know its trip.
 */
const onceAboard = (leg: RideLeg, reply: RideTimesReply) => {
  const times = timesOf(leg, reply)
  const rides = { ...reply.rides }
  if (!times) delete rides[rideKey(leg)]
  else if (times.disruption === 'not_stopping') rides[rideKey(leg)] = { ...times, disruption: null }
  return { ...reply, rides }
}

/** How the rest of a journey stands. What lies behind the rider can no longer break it. */
export const outlookOf = (
  itinerary: Itinerary,
  progress: Progress,
  reply: RideTimesReply | undefined,
): Outlook => {
  const { aboard, alongMeters, legIndex, legs: all, seen } = progress
  const leg = all[legIndex]
  if (!leg || tooFarFrom(progress)) return { catching: null, legs: [], trouble: null }

  const { broken, legs, vehicleHasLeft } = withLiveTimes(
    { ...itinerary, legs: all.slice(legIndex) },
    reply && aboard && isRide(leg) ? onceAboard(leg, reply) : reply,
  )
  const ride = aboard ? undefined : legs.find(isRide)
  const walkMs = isRide(leg)
    ? 0
    : walkSeconds(walkMetersLeft(leg, alongMeters, seen ?? leg.from)) * SECOND_MS
  const catching =
    ride && !isRide(leg) ? { ride, setOffByMs: callMs(ride.departure) - walkMs } : null

  const findTrouble = (): Outlook['trouble'] => {
    const brokenLeg = broken && legs[broken.leg]
    if (brokenLeg && isRide(brokenLeg)) return { kind: broken.problem, ride: brokenLeg }
    // By the time of the last fix, not the clock's: behind a locked screen the rider may be on board.
    if (!ride || !seen) return null
    if (vehicleHasLeft !== false && isLongPast(ride.departure, seen.atMs))
      return { kind: 'has_left', ride }
    const isTooLate = catching && seen.atMs + walkMs > awaitedUntilMs(ride.departure) + HURRY_MS
    return isTooLate ? { kind: 'too_late', ride } : null
  }
  return { catching, legs, trouble: findTrouble() }
}
