import type { Itinerary } from '@halfpast/contract/plan'

import { createMemoryStore } from '@/stores/memory'
import type { Journey } from '@/utils/plan/journey'

export interface OpenedOptions {
  journey: Journey
  options: Itinerary[]
  chosenId: string
}

/** What the Itinerary screen shows. It stays out of the address, which would give away where riders go. */
export const useOpenedOptions = createMemoryStore<{ opened: OpenedOptions | null }>({
  opened: null,
})
