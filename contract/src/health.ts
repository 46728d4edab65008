import { z } from 'zod'

/** Null until the feed has been read once. */
const feedAgeSchema = z.object({ ageSec: z.int().nullable() })

/** `GET /health`, which answers 503 until a timetable is loaded. */
export const healthSchema = z.object({
  /** `ageSec` counts from when the feed last confirmed this version. `lastDate` is its last day of service. */
  timetable: feedAgeSchema.extend({ version: z.string(), lastDate: z.iso.date() }),
  feeds: z.object({ positions: feedAgeSchema, tripUpdates: feedAgeSchema, alerts: feedAgeSchema }),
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
