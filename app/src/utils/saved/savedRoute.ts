import { metersBetween } from '@halfpast/contract/geo'
import { lineKey } from '@halfpast/contract/lines'
import { placeSchema } from '@halfpast/contract/network'
import { isRide, type Itinerary, modeFilterSchema, prioritySchema } from '@halfpast/contract/plan'
import { watchedRideSchema } from '@halfpast/contract/schedule'
import { instantSchema, secFromIso } from '@halfpast/contract/time'
import { z } from 'zod'

export const MAX_LABEL_LENGTH = 40

/** Two fixes of a phone that has not moved differ by about this much. */
const SAME_PLACE_METERS = 25

/** Counted in code points, so that an emoji is not two characters. */
export const labelSchema = z
  .string()
  .trim()
  .min(1)
  .refine((label) => Array.from(label).length <= MAX_LABEL_LENGTH)

const savedJourneySchema = z.object({
  origin: placeSchema,
  destination: placeSchema,
  modeFilter: modeFilterSchema,
  priority: prioritySchema,
})
export type SavedJourney = z.infer<typeof savedJourneySchema>

const firstRideSchema = watchedRideSchema.extend({
  /** From leaving the origin until the ride leaves. */
  reachSec: z.int(),
})
export type FirstRide = z.infer<typeof firstRideSchema>

export const savedRouteSchema = z.object({
  id: z.uuid(),
  label: labelSchema,
  ...savedJourneySchema.shape,
  sortIndex: z.int(),
  createdAt: instantSchema,
  /** Of the best itinerary when the route was last planned. Null for a walk all the way. */
  firstRide: firstRideSchema.nullable(),
})
export type SavedRoute = z.infer<typeof savedRouteSchema>

export const firstRideOf = ({ departAt, legs }: Itinerary): FirstRide | null => {
  const ride = legs.find(isRide)
  if (!ride) return null
  return {
    stopId: ride.fromStopId,
    routeId: lineKey(ride.routeId),
    toStopId: ride.toStopId,
    route: ride.route,
    stopName: ride.from.name,
    towards: ride.to.name,
    reachSec: secFromIso(ride.startAt) - secFromIso(departAt),
  }
}

const isSameJourney = (a: SavedJourney, b: SavedJourney) =>
  a.modeFilter === b.modeFilter &&
  a.priority === b.priority &&
  metersBetween(a.origin, b.origin) < SAME_PLACE_METERS &&
  metersBetween(a.destination, b.destination) < SAME_PLACE_METERS

export const routeFor = (routes: SavedRoute[], journey: SavedJourney) =>
  routes.find((route) => isSameJourney(route, journey))
