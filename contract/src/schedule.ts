import { z } from 'zod'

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

export const scheduleQuerySchema = z.object({
  stopId: feedIdSchema,
  routeId: feedIdSchema,
  toStopId: feedIdSchema.optional(),
})
export type ScheduleQuery = z.infer<typeof scheduleQuerySchema>

export const ridesQuerySchema = scheduleQuerySchema.partial({ routeId: true })
export type RidesQuery = z.infer<typeof ridesQuerySchema>

export const ridesReplySchema = z.object({ rides: z.array(watchedRideSchema) })

/** A week of one ride's timetable, compact enough to keep on a phone, and what is known live. */
export const scheduleSchema = liveStampSchema.extend({
  /** The service dates covered, in order, from yesterday. */
  dates: z.array(dateSchema),
  calls: z.array(
    z.object({
      tripId: z.string(),
      headsign: z.string(),
      /** From the start of the service day. */
      departureSec: z.int(),
      /** Indexes into `dates`. */
      days: z.array(z.int()),
    }),
  ),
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
