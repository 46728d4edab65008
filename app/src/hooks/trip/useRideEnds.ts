import type { TripReply } from '@halfpast/contract/live'
import { useDeferredValue } from 'react'

import { chooseDestination, useTripDestinations } from '@/stores/tripDestinations'
import { runKey } from '@/utils/runs'
import { rideEnds, type RideParams } from '@/utils/trip/ride'

/** The ends of the link, or the stop that the rider chose on this run unless a new link names another. */
export const useRideEnds = (trip: TripReply, ride: RideParams) => {
  const run = runKey(trip)
  const chosen = useDeferredValue(useTripDestinations((state) => state.chosen)).find(
    (each) => each.run === run,
  )
  const linked = rideEnds(trip.stops, ride)
  const holds =
    chosen !== undefined &&
    (ride.to === undefined || ride.to === chosen.insteadOf) &&
    chosen.call > (linked.board ?? 0) &&
    trip.stops[chosen.call]?.stopId === chosen.stopId

  return {
    choose: (call: number, stopId: string) =>
      chooseDestination({ call, insteadOf: ride.to, run, stopId }),
    ends: holds ? { ...linked, alight: chosen.call } : linked,
    hasDestination: holds || ride.to !== undefined,
  }
}
