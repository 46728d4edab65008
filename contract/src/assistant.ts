import { z } from 'zod'

import { latLonSchema } from './geo'
import { foundPlaceSchema, foundRouteSchema } from './places'
import { modeFilterSchema, prioritySchema } from './plan'
import { instantSchema } from './time'

export const MAX_QUESTION_LENGTH = 500
export const MAX_CHOICES = 3

const endSchema = z.enum(['origin', 'destination'])
export type End = z.infer<typeof endSchema>

/** `POST /assistant/parse`. Of places that share a name, those nearer to `near` come first. */
export const parseRequestSchema = z.object({
  text: z
    .string()
    .max(MAX_QUESTION_LENGTH, `Keep the question to ${MAX_QUESTION_LENGTH} characters.`),
  near: latLonSchema.nullish(),
  /** Given when the assistant has just asked for an end of the trip, so that a place's name is the answer. */
  answering: z
    .object({
      end: endSchema,
      /** The words that fitted several places, when it asked which was meant. */
      choosing: z.string().max(MAX_QUESTION_LENGTH).nullish(),
    })
    .nullish(),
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

const assistantQuerySchema = z.object({
  text: z.string(),
  parsed: parsedQuestionSchema,
  createdAt: instantSchema,
})
export type AssistantQuery = z.infer<typeof assistantQuerySchema>

const askedTimeSchema = z.object({
  at: instantSchema,
  arriveBy: z.boolean(),
  /** How long `at` is before the flight or appointment that was named, or else 0. */
  marginMin: z.int(),
})
export type AskedTime = z.infer<typeof askedTimeSchema>

/** None for a place that is unsaid or unknown, one when it is clear, and else the choices. */
const candidatesSchema = z.array(foundPlaceSchema).max(MAX_CHOICES)

/** Only the phone knows where these are. */
const ownPlaceSchema = z.enum(['home', 'work']).nullable()

export const parseReplySchema = assistantQuerySchema.extend({
  /** Null for now. */
  time: askedTimeSchema.nullable(),
  candidates: z.object({ origin: candidatesSchema, destination: candidatesSchema }),
  ownPlaces: z.object({ origin: ownPlaceSchema, destination: ownPlaceSchema }),
  /** Each is null when unsaid, so that it leaves an earlier wish alone. The whole is null when the text is about no trip. */
  wishes: z
    .object({ priority: prioritySchema.nullable(), modeFilter: modeFilterSchema.nullable() })
    .nullable(),
  /** The question is about walking all the way. */
  onFoot: z.boolean(),
  /** The routes and lines that it asks about. */
  routes: z.array(foundRouteSchema),
})
export type ParseReply = z.infer<typeof parseReplySchema>
