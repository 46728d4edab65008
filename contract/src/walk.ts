import { z } from 'zod'

import { latLonSchema } from './geo'

const WALK_SPEED_MPS = 1.3

/** The longest single walk in an itinerary. */
export const MAX_WALK_METERS = 1500

export const walkSeconds = (meters: number): number => Math.ceil(meters / WALK_SPEED_MPS)

/** A distance as riders are told it. */
export const shownMeters = (meters: number) => Math.round(meters / 10) * 10

/** The walks of one journey, each rounded so that together they make the rounded total. */
export const shownParts = (parts: readonly number[], shown = shownMeters) => {
  let sum = 0
  return parts.map((part) => shown((sum += part)) - shown(sum - part))
}

const turnSchema = z.enum([
  'depart',
  'straight',
  'slight_left',
  'left',
  'sharp_left',
  'slight_right',
  'right',
  'sharp_right',
  'arrive',
])
export type Turn = z.infer<typeof turnSchema>

/** One instruction: make `turn` at `point`, then follow `street` for `meters`. */
const walkStepSchema = z.object({
  turn: turnSchema,
  /** Null on a path with no name, on an approximate walk, and on arrival. */
  street: z.string().nullable(),
  meters: z.int().nonnegative(),
  point: latLonSchema,
  /** The heading after the turn, in degrees clockwise from north. */
  bearing: z.int().min(0).max(359),
})
export type WalkStep = z.infer<typeof walkStepSchema>

export const walkSchema = z.object({
  meters: z.int().nonnegative(),
  polyline: z.string(),
  /** No streets cover both ends: the line is straight, and `meters` is 1.3 times its length. */
  approximate: z.boolean(),
  /** The walk goes up or down a flight of steps. */
  hasStairs: z.boolean(),
  /** Starts with `depart` and ends with `arrive`. The steps' metres add up to the walk's. */
  steps: z.array(walkStepSchema),
})
export type Walk = z.infer<typeof walkSchema>

/** `POST /walk`: one walk of any length inside the region. */
export const walkRequestSchema = z.object({ from: latLonSchema, to: latLonSchema })
export type WalkRequest = z.infer<typeof walkRequestSchema>

export const walkReplySchema = z.object({ walk: walkSchema })
