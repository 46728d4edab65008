import { z } from 'zod'

import { latLonSchema } from './geo'
import { callTimeSchema, disruptionSchema, liveStampSchema } from './live'
import { feedIdSchema, routeBadgeSchema } from './network'
import { dateSchema } from './time'

/** A line from one stop, which is what an alert or a saved route keeps an eye on. */
export const watchedRideSchema = z.object({
  stopId: z.string(),
  /** For rail and tram it stands for the whole line. */
  routeId: z.string(),
  /** Where the rider gets off. Services that do not go on to call there are left out. */
  toStopId: z.string().nullable(),
  route: routeBadgeSchema,
  stopName: z.string(),
  /** The name of `toStopId`, or else where most of the services go. */
  towards: z.string(),
})
export type WatchedRide = z.infer<typeof watchedRideSchema>

export const ridesQuerySchema = z.object({
  stopId: feedIdSchema,
  routeId: feedIdSchema.optional(),
  toStopId: feedIdSchema.optional(),
})
export type RidesQuery = z.infer<typeof ridesQuerySchema>

export const ridesReplySchema = z.object({ rides: z.array(watchedRideSchema) })

/** With no `routeId`, it asks for every route between the two stops that is open to everyone. */
export const scheduleQuerySchema = ridesQuerySchema
  .extend({
    /** The `edition` that the caller holds. While it lasts, `calls` and `variants` come empty. */
    have: z.string().max(100).optional(),
  })
  .refine(({ routeId, toStopId }) => routeId ?? toStopId, {
    message: 'Give routeId, toStopId or both.',
  })
export type ScheduleQuery = z.infer<typeof scheduleQuerySchema>

/** What the trips of one route and stopping pattern share between two stops, as in a ride leg. */
const variantSchema = z.object({
  route: routeBadgeSchema,
  fromCall: z.int(),
  toCall: z.int(),
  /** At an interchange it may be another zone than the one asked for. */
  toStopId: z.string(),
  to: latLonSchema.extend({ name: z.string(), code: z.string().nullable() }),
  polyline: z.string(),
  /** Each is reached after this percentage of the ride's time. */
  stopsBetween: z.array(z.object({ name: z.string(), percent: z.int() })),
})
export type RideVariant = z.infer<typeof variantSchema>

/** A week of one ride's timetable, compact enough to keep on a phone, and what is known live. */
export const scheduleSchema = liveStampSchema.extend({
  /** Changes whenever `dates` or `calls` do. */
  edition: z.string().optional(),
  /** The service dates covered, in order, from yesterday. */
  dates: z.array(dateSchema),
  /** The published timetable's last day of service, which may come before `dates` end. */
  lastDate: dateSchema.optional(),
  calls: z.array(
    z.object({
      tripId: z.string(),
      headsign: z.string(),
      /** From the start of the service day. */
      departureSec: z.int(),
      /** Indexes into `dates`. */
      days: z.array(z.int()),
      /** With a `toStopId`: an index into `variants`, and the time from stop to stop. */
      variant: z.int().optional(),
      rideSec: z.int().optional(),
      /** The trip that the vehicle becomes at the ride's end, if riders may stay aboard. */
      continuesAs: z.string().optional(),
    }),
  ),
  variants: z.array(variantSchema).default([]),
  /** The runs that have a prediction, were last seen late, or will not serve the ride. */
  changes: z.array(
    z.object({
      /** Index into `calls`. */
      call: z.int(),
      /** Index into `dates`. */
      day: z.int(),
      delaySec: z.int().nullable(),
      disruption: disruptionSchema.nullable(),
      lastSeenLateSec: callTimeSchema.shape.lastSeenLateSec,
    }),
  ),
})
export type Schedule = z.infer<typeof scheduleSchema>
