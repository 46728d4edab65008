import { useState } from 'react'

import { ItineraryView } from '@/components/itinerary/ItineraryView'
import { NoItinerary } from '@/components/itinerary/NoItinerary'
import { usePlan } from '@/hooks/plan/usePlan'
import { useOpenedOptions } from '@/stores/itinerary'

export const PlannedItinerary = () => {
  // Read once, since another Itinerary may later open on top of this one.
  const [opened] = useState(useOpenedOptions((state) => state.opened))
  const { query } = usePlan(opened?.journey ?? null)
  return opened ? (
    <ItineraryView
      plan={query}
      {...opened}
    />
  ) : (
    <NoItinerary />
  )
}
