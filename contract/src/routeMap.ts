import { z } from 'zod'

import { markersReplySchema } from './map'
import { feedIdSchema, restrictionSchema, routeBadgeSchema } from './network'

/** A train's or tram's id stands for its whole line. */
export const routeParamsSchema = z.object({ id: feedIdSchema })

const routeStopSchema = z.object({
  /** Names this place in the list, which holds a stop again for each visit of a loop. */
  key: z.string(),
  /** A bus's stop, or a train's or tram's station. */
  id: z.string(),
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
  /** 0 on the way that most trips take. Stops on one way off it share another number. */
  branch: z.int(),
  /** False where no trip takes anybody on. */
  canBoard: z.boolean(),
  restriction: restrictionSchema.nullable(),
})
export type RouteStop = z.infer<typeof routeStopSchema>

const routeDirectionSchema = z.object({
  headsign: z.string(),
  /** Encoded. Together they pass every stop. */
  polylines: z.array(z.string()),
  /** The stops of all its trips, so that each trip runs down the list. */
  stops: z.array(routeStopSchema),
})
export type RouteDirection = z.infer<typeof routeDirectionSchema>

/** `GET /routes/:id`: what changes only with the timetable. */
export const routeReplySchema = z.object({
  route: routeBadgeSchema,
  /** One or two. */
  directions: z.tuple([routeDirectionSchema], routeDirectionSchema),
})
export type RouteReply = z.infer<typeof routeReplySchema>

/** `direction` indexes the route's `directions`. */
export const routeLiveQuerySchema = z.object({
  direction: z.coerce.number().int().min(0).max(1).default(0),
})

/** `[headsign, dueSec, delaySec, lastSeenLateSec]`: an index into `headsigns`, and its time. */
const nextServiceSchema = z.tuple([z.number(), z.number(), z.number().nullable(), z.number()])
export type NextService = z.infer<typeof nextServiceSchema>

/** `GET /routes/:id/live`: one direction, with its stops named by their keys. */
export const routeLiveReplySchema = markersReplySchema.extend({
  /** For each of `vehicles`, the stop that it is at or comes to next. */
  vehicleStops: z.array(z.string()),
  /**
   * The next service that stops at each, within 14 days. `dueSec` is the timetable's time, counted
   * from `asOf`. `delaySec` is null without live times, and `lastSeenLateSec` is 0 when unset.
   */
  next: z.record(z.string(), nextServiceSchema),
  /** Where those services go. The first is the direction's own. */
  headsigns: z.array(z.string()),
  /** The stops that an alert has closed or moved. */
  changedStops: z.array(z.string()),
  /** Their texts are at `GET /routes/:id/alerts`. */
  alertIds: z.array(z.string()),
})
export type RouteLiveReply = z.infer<typeof routeLiveReplySchema>
