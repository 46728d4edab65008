import { z } from 'zod'

import { replacementSchema, sectionSchema, substituteStopSchema } from './closures'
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

const lineBadgeSchema = z.object({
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

const lineStateSchema = z.enum([
  'on_time',
  'minor_delays',
  'major_delays',
  'part_closed',
  'closed',
  'not_running',
  'no_data',
])
export type LineState = z.infer<typeof lineStateSchema>

const lineReasonSchema = z.discriminatedUnion('kind', [
  replacementSchema.extend({ kind: z.literal('replaced') }),
  z.object({ kind: z.literal('cut_short'), section: sectionSchema }),
  z.object({ kind: z.literal('all_cancelled') }),
  /** An alert says that the line has no service, and no train on it is reporting. */
  z.object({ kind: z.literal('no_service') }),
  z.object({ kind: z.literal('cancelled'), count: z.int() }),
  z.object({
    kind: z.literal('late'),
    count: z.int(),
    leastSec: z.int(),
    mostSec: z.int(),
    /** Set when all the late trains end at one station. */
    towards: z.string().nullable(),
  }),
  /**
   * Nothing is running. `at` is the next departure, or null when the timetable has none. The state
   * is then `no_data` if that is because the timetable has run out.
   */
  z.object({ kind: z.literal('next_train'), at: instantSchema.nullable() }),
  z.object({ kind: z.literal('untracked') }),
  z.object({ kind: z.literal('none_late') }),
])
export type LineReason = z.infer<typeof lineReasonSchema>

const lineStatusSchema = lineBadgeSchema.extend({
  routeIds: z.array(z.string()),
  state: lineStateSchema,
  reason: lineReasonSchema,
  /** The title of an alert that explains the state. */
  cause: z.string().nullable(),
  /** The titles of alerts in force that every rider of the line must see, such as "No services today". */
  warnings: z.array(z.string()).default([]),
  /** How many trains the diagram shows. */
  running: z.int(),
  /** How many of those running have live times. */
  tracked: z.int(),
  /** The cancelled trains that should be running, or starting within the hour. */
  cancellations: z.array(z.object({ departAt: instantSchema, origin: z.string() })).default([]),
  /** Set when several trains have stood for much longer than a stop takes. `near` is in track order. */
  standing: z
    .object({ count: z.int(), near: z.array(z.string()) })
    .nullable()
    .default(null),
  /** Closures in the timetable that do not decide the state now. */
  comingReplacements: z.array(replacementSchema),
  /** The titles of alerts about closures that do not decide the state now. */
  announcedWorks: z.array(z.string()),
})
export type LineStatus = z.infer<typeof lineStatusSchema>

/** `GET /trains/lines` */
export const linesReplySchema = liveStampSchema.extend({ lines: z.array(lineStatusSchema) })

/** A place on a diagram. Rows count stations from the top; lane 0 is the main line. Both can be fractions. */
const diagramPointSchema = z.object({ row: z.number(), lane: z.number() })
export type DiagramPoint = z.infer<typeof diagramPointSchema>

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

const runStatusSchema = z.object({
  tripId: z.string(),
  serviceDate: dateSchema,
  status: statusSchema,
  delaySec: z.int(),
  lastSeenLateSec: callTimeSchema.shape.lastSeenLateSec,
  /** Null when nothing live says where it is. */
  whereabouts: whereaboutsSchema.nullable(),
})

const diagramTrainSchema = runStatusSchema.extend({
  destination: z.string(),
  heading: z.enum(['down', 'up']),
  at: diagramPointSchema,
  /** Where it should be `GLIDE_SEC` from now. */
  soon: diagramPointSchema,
})
export type DiagramTrain = z.infer<typeof diagramTrainSchema>

export const GLIDE_SEC = 15

export const lineParamsSchema = z.object({ id: feedIdSchema })

/** `GET /trains/lines/:id` */
export const diagramReplySchema = liveStampSchema.extend({
  line: lineStatusSchema,
  /** One for each row. The city end is at the bottom. */
  stations: z.array(z.object({ id: z.string(), name: z.string(), lane: z.int() })),
  /** The track, as pairs of rows with the upper first. */
  links: z.array(z.tuple([z.int(), z.int()])),
  /** Indexes into `links` of the track that has no trains. */
  closedLinks: z.array(z.int()),
  trains: z.array(diagramTrainSchema),
  alerts: z.array(serviceAlertSchema),
})
export type DiagramReply = z.infer<typeof diagramReplySchema>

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
  /** Those of them that are in force, and may keep the rider from making the trip. */
  warningIds: z.array(z.string()).default([]),
  /** An alert says that these trains do not run, and none of them is reporting. */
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
