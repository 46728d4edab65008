import { z } from 'zod'

import { latLonSchema } from './geo'
import { foundPlaceSchema } from './places'
import { modeFilterSchema, prioritySchema } from './plan'
import { instantSchema } from './time'

export const MAX_QUESTION_LENGTH = 500
export const MAX_CHOICES = 3

/** `POST /assistant/parse`. Of places that share a name, those nearer to `near` come first. */
export const parseRequestSchema = z.object({
  text: z
    .string()
    .max(MAX_QUESTION_LENGTH, `Keep the question to ${MAX_QUESTION_LENGTH} characters.`),
  near: latLonSchema.nullish(),
})
export type ParseRequest = z.infer<typeof parseRequestSchema>

const parsedQuestionSchema = z.object({
  /** As typed, in lower case. Empty when unsaid, and for "here". */
  origin: z.string(),
  destination: z.string(),
  priority: prioritySchema,
  modeFilter: modeFilterSchema,
  wantsDistance: z.boolean(),
})

const askedTimeSchema = z.object({ at: instantSchema, arriveBy: z.boolean() })
export type AskedTime = z.infer<typeof askedTimeSchema>

/** None for a place that is unsaid or unknown, one when it is clear, and else the choices. */
const candidatesSchema = z.array(foundPlaceSchema).max(MAX_CHOICES)

export const parseReplySchema = z.object({
  parsed: parsedQuestionSchema,
  /** Null for now. */
  time: askedTimeSchema.nullable(),
  candidates: z.object({ origin: candidatesSchema, destination: candidatesSchema }),
})
export type ParseReply = z.infer<typeof parseReplySchema>
