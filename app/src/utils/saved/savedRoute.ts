import { metersBetween } from '@halfpast/contract/geo'
import { placeSchema } from '@halfpast/contract/network'
import { isRide, type Itinerary, modeFilterSchema, prioritySchema } from '@halfpast/contract/plan'
import { instantSchema, secFromIso } from '@halfpast/contract/time'
import { z } from 'zod'

import { rideOfLeg, rideSchema } from '@/utils/alerts/ride'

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

const firstRideSchema = rideSchema.extend({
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
  /** Of the itinerary that the rider saved. Null for a walk all the way. */
  firstRide: firstRideSchema.nullable(),
  /** The rider has turned it round in the list. */
  isTurned: z.boolean().default(false),
  /** Which way its card faces on the map, where it turns by itself. See `faceCommute`. */
  facing: z
    .object({ isReturn: z.boolean(), settledAtMs: z.number() })
    .default({ isReturn: false, settledAtMs: 0 }),
})
export type SavedRoute = z.infer<typeof savedRouteSchema>

/** A saved route one way round, with its ends in the order of travel. */
export type DirectedRoute = SavedRoute & { isReturn: boolean }

export const directed = (route: SavedRoute, isReturn: boolean): DirectedRoute =>
  isReturn
    ? { ...route, destination: route.origin, firstRide: null, isReturn, origin: route.destination }
    : { ...route, isReturn }

export const firstRideOf = ({ departAt, legs }: Itinerary): FirstRide | null => {
  const ride = legs.find(isRide)
  if (!ride) return null
  return { ...rideOfLeg(ride), reachSec: secFromIso(ride.startAt) - secFromIso(departAt) }
}

const isSameJourney = (a: SavedJourney, b: SavedJourney) =>
  a.modeFilter === b.modeFilter &&
  a.priority === b.priority &&
  metersBetween(a.origin, b.origin) < SAME_PLACE_METERS &&
  metersBetween(a.destination, b.destination) < SAME_PLACE_METERS

export const routeFor = (routes: SavedRoute[], journey: SavedJourney) =>
  routes.find((route) => isSameJourney(route, journey))

/** The saved route that makes a journey, or else the one whose way back does. */
export const directedRouteFor = (routes: SavedRoute[], journey: SavedJourney) =>
  [false, true]
    .flatMap((isReturn) => routes.map((route) => directed(route, isReturn)))
    .find((route) => isSameJourney(route, journey))
