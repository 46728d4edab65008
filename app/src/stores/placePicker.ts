import type { Place } from '@halfpast/contract/network'

import { createMemoryStore } from '@/stores/memory'
import type { JourneyEndName } from '@/utils/plan/journey'

export interface PlaceQuestion {
  end: JourneyEndName
  /** Null stands for the rider's current location. */
  onPick: (place: Place | null) => void
  /** The search also leads to routes, and to a stop's departures. */
  withServices?: boolean
}

export const usePlacePicker = createMemoryStore<{ question: PlaceQuestion | null }>({
  question: null,
})
