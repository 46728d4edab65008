import { useLocalSearchParams } from 'expo-router'

import { PlannedItinerary } from '@/components/itinerary/PlannedItinerary'
import { SavedItinerary } from '@/components/itinerary/SavedItinerary'

const ItineraryScreen = () => {
  const { savedRouteId } = useLocalSearchParams<{ savedRouteId?: string }>()
  return savedRouteId ? (
    <SavedItinerary
      key={savedRouteId}
      id={savedRouteId}
    />
  ) : (
    <PlannedItinerary />
  )
}

export default ItineraryScreen
