import { z } from 'zod'

import { latLonSchema } from './geo'

/** A stop, route or trip id as a request gives it. */
export const feedIdSchema = z.string().trim().min(1).max(100)

export const modeSchema = z.enum(['bus', 'train', 'tram', 'ferry'])
export type Mode = z.infer<typeof modeSchema>

/** All that a screen needs to name a ride. */
export const routeBadgeSchema = z.object({
  id: z.string(),
  /** What riders say: "Gawler", "Tram" or "G10". */
  name: z.string(),
  mode: modeSchema,
  /** "#RRGGBB": the line's colour, or else the feed's. Its contrast is not checked. */
  color: z.string(),
  /** The line of a train or tram. */
  lineId: z.string().nullable(),
})
export type RouteBadge = z.infer<typeof routeBadgeSchema>

/** School and industrial routes are not open to everyone. A substitute is a bus in place of trains. */
const routeKindSchema = z.enum(['regular', 'regional', 'substitute', 'school', 'industrial'])
export type RouteKind = z.infer<typeof routeKindSchema>

/** Why a rider cannot just turn up and get on. Such a call is labelled on boards, and never planned. */
export const restrictionSchema = z.enum(['school', 'industrial', 'booking'])
export type Restriction = z.infer<typeof restrictionSchema>

const routeSchema = routeBadgeSchema.extend({
  shortName: z.string(),
  longName: z.string(),
  kind: routeKindSchema,
})
export type Route = z.infer<typeof routeSchema>

const stopSchema = z.object({
  id: z.string(),
  /** The number on the sign. A station has none, and gives "". */
  code: z.string(),
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
  routeIds: z.array(z.string()),
  suburb: z.string().nullable(),
  /** The foremost mode that calls here: train, then tram, ferry and bus. */
  mode: modeSchema,
  /** "Zone A", at an interchange. */
  zone: z.string().nullable(),
  /** The station or interchange that this stop is part of. */
  stationId: z.string().nullable(),
})

/** `GET /stops/:id`. Its `routes` name each line once. */
export const stopDetailSchema = stopSchema.extend({ routes: z.array(routeBadgeSchema) })
export type StopDetail = z.infer<typeof stopDetailSchema>

/** A railway station this near is the first of a rider's nearby stops. */
export const STATION_FIRST_METERS = 400

const nearbyStopSchema = stopDetailSchema.extend({
  distanceMeters: z.int(),
  /** Only school or industrial buses call here. */
  reserved: z.boolean().default(false),
})
export type NearbyStop = z.infer<typeof nearbyStopSchema>

/** `POST /stops/nearby` takes a `LatLon`. Nearest first, and each station once. */
export const nearbyStopsReplySchema = z.object({ stops: z.array(nearbyStopSchema) })

/** `[id, name, lat, lon, mode]` */
const mapStopSchema = z.tuple([z.string(), z.string(), z.number(), z.number(), modeSchema])

/** `GET /stops`: every stop that has a service, and each station once. */
export const mapStopsReplySchema = z.object({ version: z.string(), stops: z.array(mapStopSchema) })
export type MapStopsReply = z.infer<typeof mapStopsReplySchema>

/** `GET /routes` */
export const routesReplySchema = z.object({ routes: z.array(routeSchema) })
export type RoutesReply = z.infer<typeof routesReplySchema>

export const placeSchema = latLonSchema.extend({
  name: z.string().max(200),
  stopId: feedIdSchema.nullable(),
})
export type Place = z.infer<typeof placeSchema>
