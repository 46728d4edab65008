import { lineKey } from '@halfpast/contract/lines'
import type { RideLeg } from '@halfpast/contract/plan'
import { type WatchedRide, watchedRideSchema } from '@halfpast/contract/schedule'
import { z } from 'zod'

export const rideSchema = watchedRideSchema.extend({
  /** Every route between the two stops counts, and `route` is only the one that the rider saw. */
  anyRoute: z.boolean().default(false),
})
export type Ride = z.infer<typeof rideSchema>

export const onOneRoute = (ride: WatchedRide): Ride => ({ ...ride, anyRoute: false })

export const rideOfLeg = (leg: RideLeg): Ride => ({
  stopId: leg.fromStopId,
  routeId: lineKey(leg.routeId),
  toStopId: leg.toStopId,
  route: leg.route,
  stopName: leg.from.name,
  towards: leg.to.name,
  anyRoute: true,
})

/** The same for rides with the same services. It names their kept timetable, so it is a stored format. */
export const scheduleKey = ({ anyRoute, routeId, stopId, toStopId }: Ride) =>
  JSON.stringify([stopId, anyRoute ? null : routeId, toStopId])
