import { z } from 'zod'

import { modeSchema } from './network'
import { dateSchema } from './time'

/** From 0 to 1, or null with nothing to judge by. */
const shareSchema = z.number().nullable()

const recordSchema = z.object({
  count: z.int(),
  /** The share within the ETA Accuracy Benchmark's limits. */
  accurate: shareSchema,
  meanErrorSec: z.number().nullable(),
})

/** The estimates that were made from `fromMin` to under `toMin` minutes before the vehicle came. */
const horizonSchema = z.object({
  fromMin: z.int(),
  toMin: z.int(),
  timetable: recordSchema,
  agency: recordSchema,
  halfpast: recordSchema,
  /** Halfpast on just those that the agency also predicted. */
  halfpastBesideAgency: recordSchema,
  likely: z.object({ coverage: shareSchema, meanWidthSec: z.number().nullable() }),
})

const modeAccuracySchema = z.object({
  mode: modeSchema,
  count: z.int(),
  /** The mean of the four horizons' accurate shares. */
  score: z.object({ timetable: shareSchema, agency: shareSchema, halfpast: shareSchema }),
  /** The share of arrivals inside the likely range. */
  coverage: shareSchema,
  horizons: z.array(horizonSchema),
})

export const accuracyReplySchema = z.object({
  from: dateSchema,
  to: dateSchema,
  /** A mode of which no arrival was seen is left out. */
  modes: z.array(modeAccuracySchema),
})
export type AccuracyReply = z.infer<typeof accuracyReplySchema>
