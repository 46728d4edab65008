import {
  placeNameReplySchema,
  placeNameRequestSchema,
  placeSearchReplySchema,
  placeSearchRequestSchema,
} from '@halfpast/contract/places'

import type { Routes } from '../http/routes'
import { placesAndRoutes } from './places'

export const placeRoutes: Routes = async (app, { context }) => {
  app.post(
    '/places/search',
    {
      schema: {
        summary: 'Up to ten places, best first, and any routes that the text names',
        body: placeSearchRequestSchema,
        response: { 200: placeSearchReplySchema },
      },
    },
    ({ body }) => placesAndRoutes(context.places, body.text, body.near),
  )

  app.post(
    '/places/name',
    {
      schema: {
        summary: 'A name for a point on the map',
        body: placeNameRequestSchema,
        response: { 200: placeNameReplySchema },
      },
    },
    ({ body }) => ({ place: context.places.nameAt(body.point) }),
  )
}
