import { z } from 'zod'

import { dateSchema, instantSchema } from './time'

/** The names of the stations at each end of a stretch of line. */
export const sectionSchema = z.object({ from: z.string(), to: z.string() })
export type Section = z.infer<typeof sectionSchema>

/** Buses in place of trains, as the timetable has them. */
export const replacementSchema = z.object({
  /** The names of the lines whose trains they replace. */
  lines: z.array(z.string()).default([]),
  buses: z.array(z.string()),
  /** Null for the whole line. */
  section: sectionSchema.nullable(),
  /** When the first bus leaves. */
  from: instantSchema,
  /** The service date of the last bus. */
  lastDate: dateSchema,
})
export type Replacement = z.infer<typeof replacementSchema>

/** `meters` is the straight line from the station that the stop stands in for. */
export const substituteStopSchema = z.object({ id: z.string(), name: z.string(), meters: z.int() })
export type SubstituteStop = z.infer<typeof substituteStopSchema>
