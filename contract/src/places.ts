import { z } from 'zod'

import { latLonSchema } from './geo'
import { placeSchema, routeBadgeSchema } from './network'

export const MAX_SEARCH_LENGTH = 200

export const placeKindSchema = z.enum([
  'landmark',
  'station',
  'tram_stop',
  'stop',
  'suburb',
  'venue',
  'street',
  'address',
  'point',
])
export type PlaceKind = z.infer<typeof placeKindSchema>

/** A `Place` with what a list needs to tell it from its namesakes. */
export const foundPlaceSchema = placeSchema.extend({
  kind: placeKindSchema,
  /** The second line of a row, such as "Cafe · Norwood" or "Stop code 13279 · Adelaide". May be empty. */
  detail: z.string(),
})
export type FoundPlace = z.infer<typeof foundPlaceSchema>

/** A bus route, or a whole rail or tram line, whose `id` is then its `lineKey`. */
export const foundRouteSchema = routeBadgeSchema.extend({
  /** "Gawler line", or "Glenelg Interchange to City". */
  title: z.string(),
  /** The second line of a row, such as "School bus" or "via Unley Rd". May be empty. */
  detail: z.string(),
})
export type FoundRoute = z.infer<typeof foundRouteSchema>

/** `POST /places/search`. Places nearer to `near`, or else to the city centre, come first. */
export const placeSearchRequestSchema = z.object({
  text: z.string().max(MAX_SEARCH_LENGTH, `Search for at most ${MAX_SEARCH_LENGTH} characters.`),
  near: latLonSchema.nullish(),
})

export const placeSearchReplySchema = z.object({
  places: z.array(foundPlaceSchema),
  /** Empty unless the text names a route or a line. */
  routes: z.array(foundRouteSchema).default([]),
})

/** `POST /places/name`: a name for a point picked on the map. The place keeps the point's coordinates. */
export const placeNameRequestSchema = z.object({ point: latLonSchema })

export const placeNameReplySchema = z.object({ place: foundPlaceSchema })
