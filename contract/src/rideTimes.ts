/** `POST /plan/times`: how an open screen follows the rides of its options without a search. */
import { z } from 'zod'

import { callTimeSchema, disruptionSchema, liveStampSchema } from './live'
import { feedIdSchema } from './network'
import { isRide, type Itinerary, type RideLeg } from './plan'
import { dateSchema, instantSchema } from './time'

/** More than the nine lists of one reply hold in practice. */
const MAX_FOLLOWED_RIDES = 200

const rideRefSchema = z.object({
  tripId: feedIdSchema,
  serviceDate: dateSchema,
  fromCall: z.int().min(0),
  toCall: z.int().min(0),
})
export type RideRef = z.infer<typeof rideRefSchema>

export const rideTimesRequestSchema = z.object({
  rides: z.array(rideRefSchema).max(MAX_FOLLOWED_RIDES),
})
type RideTimesRequest = z.infer<typeof rideTimesRequestSchema>

const rideTimesSchema = z.object({
  startAt: instantSchema,
  endAt: instantSchema,
  departure: callTimeSchema,
  arrival: callTimeSchema,
  /** The minutes from `startAt` to each of the leg's `stopsBetween`. */
  betweenMin: z.array(z.int()),
  /** How far the arrival's likely range runs past `endAt`. Null without live data. */
  likelyLaterSec: z.int().nullable(),
  disruption: disruptionSchema.nullable(),
  /** The vehicle has left the stop where the rider gets on. */
  hasLeft: z.boolean(),
})
export type RideTimes = z.infer<typeof rideTimesSchema>

export const rideTimesReplySchema = liveStampSchema.extend({
  /** By `rideKey`. Null for a ride that the timetable no longer has. */
  rides: z.record(z.string(), rideTimesSchema.nullable()),
})
export type RideTimesReply = z.infer<typeof rideTimesReplySchema>

export const rideKey = ({ tripId, serviceDate, fromCall, toCall }: Pick<RideLeg, keyof RideRef>) =>
  `${serviceDate} ${fromCall} ${toCall} ${tripId}`

/** Each ride of some options, once. */
export const rideTimesRequestOf = (options: readonly Itinerary[]): RideTimesRequest => {
  const rides = new Map<string, RideRef>()
  for (const leg of options.flatMap(({ legs }) => legs.filter(isRide))) {
    const { tripId, serviceDate, fromCall, toCall } = leg
    if (fromCall !== null && toCall !== null)
      rides.set(rideKey(leg), { tripId, serviceDate, fromCall, toCall })
  }
  return { rides: [...rides.values()].slice(0, MAX_FOLLOWED_RIDES) }
}
