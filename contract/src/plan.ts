import { z } from 'zod'

import { latLonSchema } from './geo'
import { callTimeSchema, disruptionSchema, liveStampSchema } from './live'
import { modeSchema, placeSchema, routeBadgeSchema } from './network'
import { dateSchema, instantSchema } from './time'
import { walkSchema } from './walk'

/** `both` is every mode, trams included; `train` is heavy rail only. */
export const modeFilterSchema = z.enum(['both', 'train', 'bus'])
export type ModeFilter = z.infer<typeof modeFilterSchema>

export const prioritySchema = z.enum(['fastest', 'less_walking', 'fewer_transfers'])
export type Priority = z.infer<typeof prioritySchema>

/** A `Place`, of which only the coordinates are required. */
const journeyEndSchema = latLonSchema.extend({
  name: z.string().max(300).optional(),
  stopId: z.string().max(100).nullish(),
})
export type JourneyEnd = z.infer<typeof journeyEndSchema>

/** With neither `departAt` nor `arriveBy`, the journey starts now. */
export const planRequestSchema = z
  .object({
    origin: journeyEndSchema,
    destination: journeyEndSchema,
    departAt: instantSchema.nullish(),
    arriveBy: instantSchema.nullish(),
    modeFilter: modeFilterSchema.default('both'),
    priority: prioritySchema.default('fastest'),
  })
  .refine(({ departAt, arriveBy }) => !(departAt && arriveBy), {
    message: 'Give departAt or arriveBy, not both.',
  })
export type PlanRequest = z.input<typeof planRequestSchema>

const legEndSchema = z.object({
  name: z.string(),
  /** The code on the stop's sign; null where the end is not a stop. */
  code: z.string().nullable(),
  lat: z.number(),
  lon: z.number(),
})
export type LegEnd = z.infer<typeof legEndSchema>

const legFields = {
  from: legEndSchema,
  to: legEndSchema,
  /** The live time where there is one, else the timetable's. */
  startAt: instantSchema,
  endAt: instantSchema,
}

const walkLegSchema = z.object({
  kind: z.literal('walk'),
  fromStopId: z.string().nullable(),
  toStopId: z.string().nullable(),
  routeId: z.null(),
  tripId: z.null(),
  ...legFields,
  ...walkSchema.shape,
})
export type WalkLeg = z.infer<typeof walkLegSchema>

/** A service alert that may keep the rider from getting on or off at a stop. */
const stopWarningSchema = z.object({
  alertId: z.string(),
  stopId: z.string(),
  header: z.string(),
})
export type StopWarning = z.infer<typeof stopWarningSchema>

const tightChangeSchema = z.object({
  /** From reaching the stop until the ride leaves. */
  spareSec: z.int(),
  /** When a rider who misses this ride reaches the destination; null when nothing follows soon. */
  arriveAtIfMissed: instantSchema.nullable(),
})
export type TightChange = z.infer<typeof tightChangeSchema>

const rideLegSchema = z.object({
  kind: modeSchema,
  fromStopId: z.string(),
  toStopId: z.string(),
  routeId: z.string(),
  tripId: z.string(),
  serviceDate: dateSchema,
  ...legFields,
  /** Indexes into the stops of `/trips/:id`. Null in a plan that version 1.0 kept on the phone. */
  fromCall: z.int().nullable().default(null),
  toCall: z.int().nullable().default(null),
  departure: callTimeSchema,
  arrival: callTimeSchema,
  /** The vehicle of the previous ride carries on as this one, so this is not a transfer. */
  stayAboard: z.boolean(),
  /** Set on the ride that a tight change leads to, if missing it costs 10 minutes. The place is `from`. */
  tightChange: tightChangeSchema.nullable(),
  warnings: z.array(stopWarningSchema),
  route: routeBadgeSchema,
  headsign: z.string(),
  polyline: z.string(),
  /** Where the ride calls between `from` and `to`, to the minute. `/trips/:id` tells more. */
  stopsBetween: z.array(z.object({ name: z.string(), at: instantSchema })),
})
export type RideLeg = z.infer<typeof rideLegSchema>

const legSchema = z.discriminatedUnion('kind', [walkLegSchema, rideLegSchema])
export type Leg = z.infer<typeof legSchema>

export const isRide = (leg: Leg): leg is RideLeg => leg.kind !== 'walk'

const againSchema = z.object({
  departAt: instantSchema,
  /** When the first ride leaves its stop. */
  boardAt: instantSchema,
  arriveAt: instantSchema,
})
export type Again = z.infer<typeof againSchema>

const itinerarySchema = z.object({
  /** The same for the same runs between the same stops, so it outlasts a refresh. */
  id: z.string(),
  /** When the rider must start walking. */
  departAt: instantSchema,
  arriveAt: instantSchema,
  durationMin: z.int(),
  walkMeters: z.int(),
  transfers: z.int(),
  /** The filters under which it is worth showing: the best bus may be a poor choice beside a train. */
  offeredUnder: z.array(modeFilterSchema),
  /** The priorities that list it under each filter. Null, for all, in a plan that version 1.0 kept. */
  listedUnder: z.record(modeFilterSchema, z.array(prioritySchema)).nullable().default(null),
  /** Its place among the reply's options as most people would rank them, from 0. */
  preference: z.int().default(0),
  /** The next two times that the same way goes, or for arrive-by the two before, nearest first. */
  again: z.array(againSchema).default([]),
  legs: z.array(legSchema),
})
export type Itinerary = z.infer<typeof itinerarySchema>

const emptyReasonSchema = z.enum([
  'no_stop_near_origin',
  'no_stop_near_destination',
  /** The filter leaves nothing, but `alternatives` holds journeys by other modes. */
  'other_modes_only',
  'no_service',
])
export type EmptyReason = z.infer<typeof emptyReasonSchema>

const noteFields = {
  /** The filter under which it holds. */
  modeFilter: modeFilterSchema,
  /** The first ride of the trip that the note tells of, or the one that is cancelled. */
  ride: z.object({ route: routeBadgeSchema, fromName: z.string(), startAt: instantSchema }),
  /** When that trip starts and ends. */
  departAt: instantSchema,
  arriveAt: instantSchema,
}

/** What does not fit a list. A tap plans the same request with the fields of `replan` in place of its own. */
const planNoteSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('cancelled'), ...noteFields, disruption: disruptionSchema }),
  /**
   * It arrives up to 10 minutes after the deadline, and leaves much later than any that is in time.
   * Where nothing is in time but on the night before, it may be up to 4 hours late.
   */
  z.object({
    kind: z.literal('just_late'),
    ...noteFields,
    replan: z.object({ arriveBy: instantSchema }),
  }),
  /** Nothing but a crawl goes all the way until morning. This gets nearest, `metersLeft` away on foot. */
  z.object({
    kind: z.literal('last_service'),
    ...noteFields,
    metersLeft: z.int(),
    replan: z.object({ destination: placeSchema }),
  }),
  /** For a rider who can be driven to or from a station, which is `meters` in a straight line from each end that it replaces. */
  z.object({
    kind: z.literal('nearest_station'),
    ...noteFields,
    meters: z.object({ origin: z.int(), destination: z.int() }).partial(),
    replan: z.object({ origin: placeSchema, destination: placeSchema }).partial(),
  }),
  /** The list is empty, but there is a trip on the next morning. */
  z.object({
    kind: z.literal('next_morning'),
    ...noteFields,
    replan: z.object({ departAt: instantSchema }),
  }),
])
export type PlanNote = z.infer<typeof planNoteSchema>

const NOTE_KINDS: unknown[] = planNoteSchema.options.map(({ shape }) => shape.kind.value)

/** A later server may know more kinds of note. The plan is good without them. */
const knownNotesSchema = z.preprocess(
  (notes) =>
    Array.isArray(notes)
      ? notes.filter((note?: { kind?: unknown }) => NOTE_KINDS.includes(note?.kind))
      : notes,
  z.array(planNoteSchema),
)

/** The filter leaves nothing for over an hour, and this trip by other modes is over before it does. */
const otherModesNoteSchema = z.object({
  kind: z.literal('other_modes'),
  ...noteFields,
  replan: z.object({ modeFilter: modeFilterSchema }),
})
export type OtherModesNote = z.infer<typeof otherModesNoteSchema>

export const planReplySchema = liveStampSchema.extend({
  /** Why `itineraries` is empty; null when it is not. */
  emptyReason: emptyReasonSchema.nullable(),
  /** At most five, ranked for the request's priority and filter. */
  itineraries: z.array(itinerarySchema),
  /** The rest of what the other priorities and filters show. */
  alternatives: z.array(itinerarySchema),
  notes: knownNotesSchema.default([]),
  /** Apart from `notes`, since the first apps refuse a reply with a kind there that they do not know. */
  otherModes: z.array(otherModesNoteSchema).default([]),
  /** Set when walking all the way is over the limit for an itinerary, yet beats every option on time. */
  longWalkMeters: z.int().nullable().default(null),
})
export type PlanReply = z.infer<typeof planReplySchema>

/** The `error.code` of a refused plan: 503 for `planner_busy`, else 422. */
const planErrorCodeSchema = z.enum([
  'outside_region',
  'same_place',
  'beyond_timetable',
  'planner_busy',
])
export type PlanErrorCode = z.infer<typeof planErrorCodeSchema>
