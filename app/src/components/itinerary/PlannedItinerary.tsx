import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'

import { planQuery } from '@/api/plan'
import { ItineraryView } from '@/components/itinerary/ItineraryView'
import { NoItinerary } from '@/components/itinerary/NoItinerary'
import { useOpenedOptions } from '@/stores/itinerary'

export const PlannedItinerary = () => {
  // Read once, since another Itinerary may later open on top of this one.
  const [opened] = useState(useOpenedOptions((state) => state.opened))
  const { data, isError } = useQuery({ ...planQuery(opened?.journey ?? null), enabled: false })
  return opened ? (
    <ItineraryView
      plan={{ data, outdated: isError }}
      {...opened}
    />
  ) : (
    <NoItinerary />
  )
}
