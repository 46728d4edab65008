import type { TripReply } from '@halfpast/contract/live'
import type { Itinerary, Leg, RideLeg } from '@halfpast/contract/plan'

import { liveRide, type LiveRide } from '@/utils/guidance/liveRide'
import { minutesBetween } from '@/utils/plan/wording'
import { isoOf } from '@/utils/timeText'

const rideNow = ({
  arrival,
  arrivesAtMs,
  calls,
  departure,
  leavesAtMs,
  leg,
}: LiveRide): RideLeg => ({
  ...leg,
  arrival,
  departure,
  endAt: isoOf(arrivesAtMs),
  startAt: isoOf(leavesAtMs),
  stopsBetween:
    calls.length === 0
      ? leg.stopsBetween
      : calls.slice(0, -1).map(({ expectedAt, name, scheduledAt, stopId }) => ({
          at: expectedAt ?? scheduledAt,
          name,
          stopId,
        })),
})

/** An option on the latest times of its own trips, with the reason if it can no longer be travelled. */
export const follow = (option: Itinerary, trips: TripReply[]) => {
  const rides = option.legs.map((leg) =>
    leg.kind === 'walk'
      ? undefined
      : liveRide(
          leg,
          trips.find(({ tripId }) => tripId === leg.tripId),
        ),
  )
  const legs = option.legs.map((leg, index): Leg => {
    const [before, ride, after] = [rides[index - 1], rides[index], rides[index + 1]]
    if (ride) return rideNow(ride)
    const lengthMs = Date.parse(leg.endAt) - Date.parse(leg.startAt)
    const startMs =
      before?.arrivesAtMs ?? (after ? after.leavesAtMs - lengthMs : Date.parse(leg.startAt))
    return { ...leg, endAt: isoOf(startMs + lengthMs), startAt: isoOf(startMs) }
  })
  const departAt = legs[0]?.startAt ?? option.departAt
  const arriveAt = legs.at(-1)?.endAt ?? option.arriveAt

  const isMissed = legs.some(({ endAt }, index) => {
    const next = rides[index + 1]
    return next && !next.leg.stayAboard && Date.parse(endAt) > next.leavesAtMs
  })
  const missed = isMissed ? ('missed' as const) : null
  return {
    option: {
      ...option,
      arriveAt,
      departAt,
      durationMin: minutesBetween(departAt, arriveAt),
      legs,
    },
    problem: rides.some((ride) => ride?.cancelled) ? ('cancelled' as const) : missed,
  }
}
