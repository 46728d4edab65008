import { z } from 'zod'

import type { LatLon } from './geo'
import { departuresReplySchema, liveStampSchema } from './live'
import { feedIdSchema, modeSchema } from './network'

/** About 2.8 by 2.3 km. An address tells no more than this of where a rider looks. */
const DISTRICT_DEGREES = 0.025
/** Its area holds the whole state. */
const WIDEST_LEVEL = 10

const gridLineSchema = z.coerce.number().int().min(-7200).max(7200)

/**
 * The four cells around a crossing of a grid. A cell is a district at level 0, and twice as wide at
 * each level above. Neighbouring areas overlap by half, so any view lies within one.
 */
export const areaSchema = z.object({
  level: z.coerce.number().int().min(0).max(WIDEST_LEVEL),
  x: gridLineSchema,
  y: gridLineSchema,
})
export type Area = z.infer<typeof areaSchema>

const cellDegrees = (level: number) => DISTRICT_DEGREES * 2 ** level

/** The area for a view whose longer side spans some degrees. */
export const areaAround = ({ lat, lon }: LatLon, spanDegrees = 0): Area => {
  let level = 0
  while (level < WIDEST_LEVEL && cellDegrees(level) < spanDegrees) level++
  return { level, x: Math.round(lon / cellDegrees(level)), y: Math.round(lat / cellDegrees(level)) }
}

export const inArea = ({ level, x, y }: Area, { lat, lon }: LatLon) => {
  const cell = cellDegrees(level)
  return Math.abs(lon / cell - x) <= 1 && Math.abs(lat / cell - y) <= 1
}

/** `[id, lat, lon]` of each stop and station. Above level 0, bus stops are left out. */
export const areaStopsReplySchema = z.object({
  stops: z.array(z.tuple([z.string(), z.number(), z.number()])),
})
export type AreaStopsReply = z.infer<typeof areaStopsReplySchema>

/**
 * `[tripId, serviceDate, name, mode, lat, lon, bearing, ageSec, delaySec]`. The position's age is
 * counted to the reply's `asOf`, and the delay is null without live times.
 */
const markerSchema = z.tuple([
  z.string(),
  z.string(),
  z.string(),
  modeSchema,
  z.number(),
  z.number(),
  z.number().nullable(),
  z.number(),
  z.number().nullable(),
])
export type Marker = z.infer<typeof markerSchema>

export const markersReplySchema = liveStampSchema.extend({
  // Zod compiles objects by itself, but not tuples, which would be much of a refresh of the map.
  vehicles: z.compile(z.array(markerSchema)),
})
export type MarkersReply = z.infer<typeof markersReplySchema>

export const cardQuerySchema = z.object({ stopId: feedIdSchema })

/** As much of a stop's board as its card on the map needs. */
export const cardReplySchema = liveStampSchema.extend({
  /** Those that are open to everyone. */
  departures: departuresReplySchema.shape.departures,
  /** There are none, but school or industrial buses are due. */
  onlyReserved: z.boolean(),
  substitute: departuresReplySchema.shape.substitute,
  /** The header of an alert in force at the stop. */
  alert: z.string().nullable(),
})
export type CardReply = z.infer<typeof cardReplySchema>

/** With a `stopId`, one request renews both the map's markers and the card in view. */
export const areaVehiclesQuerySchema = areaSchema.extend(cardQuerySchema.partial().shape)

export const areaVehiclesReplySchema = markersReplySchema.extend({
  /** Left out for a stop that the timetable does not have. */
  card: cardReplySchema.optional(),
})
