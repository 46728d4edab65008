import {
  placeNameReplySchema,
  placeNameRequestSchema,
  placeSearchReplySchema,
  placeSearchRequestSchema,
} from '@halfpast/contract/places'

import type { Routes } from '../http/routes'

export const placeRoutes: Routes = async (app, { context }) => {
  app.post(
    '/places/search',
    {
      schema: {
        summary: 'Up to ten stops, suburbs, landmarks, streets and addresses, best first',
        body: placeSearchRequestSchema,
        response: { 200: placeSearchReplySchema },
      },
    },
    ({ body }) => ({ places: context.places.search(body.text, body.near).map((hit) => hit.place) }),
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
