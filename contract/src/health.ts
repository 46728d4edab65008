import { z } from 'zod'

/** Null until the feed has given something of use. */
const feedAgeSchema = z.object({ ageSec: z.int().nullable() })

/** With the share of its latest message that fits the timetable, or null if that names no run. */
const runFeedSchema = feedAgeSchema.extend({ matchedShare: z.number().nullable() })

/** `GET /health`, which answers 503 until a timetable is loaded. */
export const healthSchema = z.object({
  /** `ageSec` counts from when the feed last confirmed this version. `lastDate` is its last day of service. */
  timetable: feedAgeSchema.extend({
    version: z.string(),
    lastDate: z.iso.date(),
    ended: z.boolean(),
    /** Faulty records that were left out. The log names the first few. */
    droppedRecords: z.int(),
  }),
  /** As riders are told. */
  liveAvailable: z.boolean(),
  feeds: z.object({ positions: runFeedSchema, tripUpdates: runFeedSchema, alerts: feedAgeSchema }),
  /** Whether walks follow the streets of `STREETS_FILE`. */
  streets: z.object({ loaded: z.boolean() }).optional(),
  /** Whether there is a `PLACES_FILE`, and how many places search has from it and `STREETS_FILE` together. */
  places: z
    .object({
      fileLoaded: z.boolean(),
      suburbs: z.int(),
      streets: z.int(),
      corners: z.int(),
      venues: z.int(),
      addresses: z.int(),
    })
    .optional(),
  /** PostgreSQL as last seen. Only accounts and groups need it. */
  database: z.enum(['up', 'down', 'connecting', 'unset']).optional(),
})
export type Health = z.infer<typeof healthSchema>
