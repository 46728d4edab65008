import { isRide, type Itinerary, type Leg, type RideLeg } from '@halfpast/contract/plan'
import { durationMinOf } from '@halfpast/contract/ranking'
import { rideKey } from '@halfpast/contract/rideTimes'
import type { Schedule } from '@halfpast/contract/schedule'
import { secFromMs } from '@halfpast/contract/time'

import { serviceCall } from '@/utils/alerts/services'
import { wayKey } from '@/utils/plan/options'
import { connectionsOf, reachedAt, type Takeable, walkMs } from '@/utils/saved/connections'
import { isoOf } from '@/utils/timeText'

/** A card shows three, and one may have left within the minute. */
const TRIPS_PER_WAY = 4

/** An itinerary of a saved route. Its id is the same whether it was planned or read from a timetable. */
export type SavedTrip = Itinerary & { way: string }

export const savedTrip = (option: Itinerary, way = wayKey(option)): SavedTrip => ({
  ...option,
  id: option.legs.filter(isRide).map(rideKey).join() || 'walk',
  way,
})

const legOn = (leg: RideLeg, service: Takeable, before: Takeable | undefined): RideLeg => {
  const { headsign, leavesAt, ride, serviceDate, tripId } = service
  return {
    ...leg,
    ...ride.variant,
    kind: ride.variant.route.mode,
    routeId: ride.variant.route.id,
    tripId,
    serviceDate,
    headsign,
    startAt: isoOf(leavesAt),
    endAt: isoOf(leavesAt + ride.ms),
    departure: serviceCall(service),
    arrival: serviceCall(service, ride.ms),
    stayAboard: before?.ride.continuesAs === tripId && ride.variant.fromCall === 0,
    tightChange: null,
    warnings: [],
    stopsBetween: ride.variant.stopsBetween.map(({ name, percent }) => ({
      name,
      at: isoOf(leavesAt + (ride.ms * percent) / 100),
    })),
  }
}

/** A way's own walks, around other services. */
export const retimed = (way: Itinerary, services: Takeable[], departMs: number) => {
  let [atMs, ridden] = [departMs, 0]
  const legs = way.legs.map((leg): Leg => {
    const service = services[ridden]
    if (isRide(leg) && service) {
      atMs = reachedAt(leg, service)
      return legOn(leg, service, services[ridden++ - 1])
    }
    const startAt = isoOf(atMs)
    atMs += walkMs(leg)
    return { ...leg, startAt, endAt: isoOf(atMs) }
  })
  const arriveAt = legs.at(-1)?.endAt ?? way.arriveAt
  const span = { departSec: secFromMs(departMs), arriveSec: secFromMs(Date.parse(arriveAt)) }
  const boardings = legs.filter((leg) => isRide(leg) && !leg.stayAboard).length

  return savedTrip(
    {
      ...way,
      again: [],
      arriveAt,
      departAt: isoOf(departMs),
      durationMin: durationMinOf(span),
      legs,
      transfers: Math.max(0, boardings - 1),
    },
    wayKey(way),
  )
}

/** The next trips that kept timetables give for a way. A walk all the way has none. */
export const timetableTrips = (
  way: Itinerary,
  scheduleOf: (leg: RideLeg) => Schedule | undefined,
  fromMs: number,
) =>
  connectionsOf(way, scheduleOf, fromMs, TRIPS_PER_WAY).map(({ services }) =>
    retimed(way, services, (services[0]?.leavesAt ?? fromMs) - walkMs(way.legs[0])),
  )
