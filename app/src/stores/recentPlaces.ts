import { foundPlaceSchema, type FoundPlace } from '@halfpast/contract/places'
import { z } from 'zod'

import { createPersistedStore } from '@/stores/persisted'

const MOST_RECENT_PLACES = 6

export const useRecentPlaces = createPersistedStore({
  name: 'recentPlaces',
  schema: z.object({ places: z.array(foundPlaceSchema).default([]) }),
})

export const rememberPlace = (place: FoundPlace) =>
  useRecentPlaces.change((recent) => {
    const others = recent.places.filter(
      ({ detail, name }) => name !== place.name || detail !== place.detail,
    )
    recent.places = [place, ...others].slice(0, MOST_RECENT_PLACES)
  })

export const forgetPlaces = () =>
  useRecentPlaces.change((recent) => {
    recent.places = []
  })
