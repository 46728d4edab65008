import { z } from 'zod'

import { replacementSchema, sectionSchema } from './closures'
import { liveStampSchema, serviceAlertSchema } from './live'
import { feedIdSchema } from './network'
import { instantSchema } from './time'
import { lineBadgeSchema, runStatusSchema } from './trains'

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

/** An installed app refuses a whole reply with a kind that it does not know, so add fields, not kinds. */
const lineReasonSchema = z.discriminatedUnion('kind', [
  replacementSchema.extend({ kind: z.literal('replaced') }),
  z.object({ kind: z.literal('cut_short'), section: sectionSchema }),
  /** `byAlert` when an alert says that the line has no service, and no train on it is reporting. */
  z.object({ kind: z.literal('all_cancelled'), byAlert: z.boolean().optional() }),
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

const diagramTrainSchema = runStatusSchema.extend({
  destination: z.string(),
  heading: z.enum(['down', 'up']),
  at: diagramPointSchema,
  /** Where it should be `GLIDE_SEC` from now. */
  soon: diagramPointSchema,
})
export type DiagramTrain = z.infer<typeof diagramTrainSchema>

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
