import { z } from 'zod'

import { replacementSchema, substituteStopSchema } from './closures'
import { callTimeSchema, liveStampSchema, serviceAlertSchema } from './live'
import { feedIdSchema, routeBadgeSchema } from './network'
import { statusSchema } from './status'
import { stoppingSchema } from './stopping'
import { dateSchema, instantSchema } from './time'

/** "Mawson Lakes" for "Mawson Lakes Railway Station", where it is plain that stations are meant. */
export const shortStationName = (name: string) =>
  name.replace(/ (?:Railway Station|Tram Stop)$/i, '')

/** Many trains skip stations without being expresses, so only the agency's own word counts. */
export const isExpress = (headsign: string) => /\bexpress\b/i.test(headsign)

const lineModeSchema = z.enum(['train', 'tram'])

export const lineBadgeSchema = z.object({
  id: z.string(),
  name: z.string(),
  mode: lineModeSchema,
  color: z.string(),
})
export type LineBadge = z.infer<typeof lineBadgeSchema>

const stationSchema = z.object({
  id: z.string(),
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
})
export type Station = z.infer<typeof stationSchema>

const listedStationSchema = stationSchema.extend({
  mode: lineModeSchema,
  lineIds: z.array(z.string()),
  /** What else riders call it or come to it for, the likeliest first. */
  aliases: z.array(z.string()).default([]),
})
export type ListedStation = z.infer<typeof listedStationSchema>

/** `GET /trains/stations`: railway stations and tram stops, by name. */
export const stationsReplySchema = z.object({
  lines: z.array(lineBadgeSchema),
  stations: z.array(listedStationSchema),
})
export type StationsReply = z.infer<typeof stationsReplySchema>

/** Where a train is, in terms of one station. */
const whereaboutsSchema = z.object({
  kind: z.enum([
    'starts',
    'awaiting_incoming',
    'at',
    'held_at',
    'just_left',
    'approaching',
    'near',
    'stopped_near',
  ]),
  station: z.string(),
})
export type Whereabouts = z.infer<typeof whereaboutsSchema>

export const runStatusSchema = z.object({
  tripId: z.string(),
  serviceDate: dateSchema,
  status: statusSchema,
  delaySec: z.int(),
  lastSeenLateSec: callTimeSchema.shape.lastSeenLateSec,
  /** Null when nothing live says where it is. */
  whereabouts: whereaboutsSchema.nullable(),
})

export const GLIDE_SEC = 15

/** One run from one stop to another. Its status is that of the departure. */
const pairRideSchema = runStatusSchema.extend({
  route: routeBadgeSchema,
  /** Expected times, which are the timetable's when the status is `scheduled`. */
  departAt: instantSchema,
  arriveAt: instantSchema,
  stopsBetween: z.int(),
  express: z.boolean(),
  /** Null for a bus, and when no station lies between. */
  stopping: stoppingSchema.nullable().default(null),
  /** Its headsign, when it goes on beyond the end of the ride. */
  towards: z.string().nullable().default(null),
  /** It is the night's last. The reply's `later` is then the first after it. */
  last: z.boolean().default(false),
  /** It runs, but today misses this end of the ride. Its status is `cancelled`. */
  skips: z.enum(['from', 'to']).nullable(),
})
export type PairRide = z.infer<typeof pairRideSchema>

/** A few stations of a train's way: the last before the rider's, or the first stops if it starts there. */
const approachSchema = z.object({
  stations: z.array(z.string()),
  /** The index of the rider's station. */
  board: z.int(),
  /** Stations are left out after the one with this index. */
  gapAfter: z.int().nullable(),
  /** In stations from the first, now and in `GLIDE_SEC`. Null when nothing live says where it is. */
  train: z.object({ at: z.number(), soon: z.number() }).nullable(),
})
export type Approach = z.infer<typeof approachSchema>

const substituteRideSchema = pairRideSchema.extend({
  board: substituteStopSchema,
  alight: substituteStopSchema,
})

export const betweenQuerySchema = z.object({ from: feedIdSchema, to: feedIdSchema })

/** `GET /trains/between` */
export const betweenReplySchema = liveStampSchema.extend({
  from: stationSchema,
  to: stationSchema,
  /** The lines that run from one to the other. Empty when there is no direct train on any day. */
  lines: z.array(lineBadgeSchema),
  /** With no direct train: a station that has one from `from` and one to `to`. */
  changeAt: z.string().nullable(),
  /** The next few within 2 hours, by expected departure. */
  trains: z.array(pairRideSchema),
  /** Of the first of those that can be ridden. */
  approach: approachSchema.nullable().default(null),
  /** The first train that runs after those, unless they end with an ordinary one that runs. */
  later: pairRideSchema.nullable(),
  /** Alerts about the whole of the lines, or about the stations at which the rider gets on or off. */
  alerts: z.array(serviceAlertSchema).default([]),
  /** Those of them that are in force or withdraw the next train, and may keep the rider from making the trip. */
  warningIds: z.array(z.string()).default([]),
  /** Trains that an alert withdraws are left out. This is set when that leaves none, now or later. */
  noService: z.boolean().default(false),
  /** Set when buses replace trains on the way. */
  substitute: replacementSchema
    .extend({
      /** The next buses that serve both stations. */
      rides: z.array(substituteRideSchema),
      /** Where to catch one that goes the right way. `meters` counts from the station `near` it. */
      stop: substituteStopSchema.extend({ near: z.string() }).nullable(),
      /** The headsigns of buses that go the right way, but take nobody on at `from`. */
      setDownOnly: z.array(z.string()).default([]),
    })
    .nullable(),
})
export type BetweenReply = z.infer<typeof betweenReplySchema>
