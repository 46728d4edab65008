import type { Place } from '@halfpast/contract/network'
import type { Itinerary, ModeFilter, Priority } from '@halfpast/contract/plan'

import { createMemoryStore } from '@/stores/memory'

export interface GuidedJourney {
  itinerary: Itinerary
  destination: Place
  /** A new plan on the way keeps these. */
  modeFilter: ModeFilter
  priority: Priority
}

/** The journey being followed. It is never kept on the phone. */
export const useGuidedJourney = createMemoryStore<{ journey: GuidedJourney | null }>({
  journey: null,
})

export const startGuidance = (journey: GuidedJourney) => useGuidedJourney.setState({ journey })
