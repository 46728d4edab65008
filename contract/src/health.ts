import { z } from 'zod'

/** Null until the feed has been read once. */
const feedAgeSchema = z.object({ ageSec: z.int().nullable() })

/** `GET /health`, which answers 503 until a timetable is loaded. */
export const healthSchema = z.object({
  /** `ageSec` counts from when the feed last confirmed this version. `lastDate` is its last day of service. */
  timetable: feedAgeSchema.extend({ version: z.string(), lastDate: z.iso.date() }),
  feeds: z.object({ positions: feedAgeSchema, tripUpdates: feedAgeSchema, alerts: feedAgeSchema }),
  /** PostgreSQL as last seen. Only accounts and groups need it. */
  database: z.enum(['up', 'down', 'connecting', 'unset']).optional(),
})
export type Health = z.infer<typeof healthSchema>
