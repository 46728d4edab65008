import type { Place } from '@halfpast/contract/network'
import type { Itinerary } from '@halfpast/contract/plan'

import { createMemoryStore } from '@/stores/memory'

export interface GuidedJourney {
  itinerary: Itinerary
  destination: Place
}

/** The journey being followed. It is never kept on the phone. */
export const useGuidedJourney = createMemoryStore<{ journey: GuidedJourney | null }>({
  journey: null,
})

export const startGuidance = (itinerary: Itinerary, destination: Place) =>
  useGuidedJourney.setState({ journey: { destination, itinerary } })
