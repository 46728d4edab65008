import { MINUTE_MS } from '@halfpast/contract/time'
import { useIsFocused } from 'expo-router'
import { useEffect } from 'react'

import { useRiderLocation } from '@/hooks/location/useRiderLocation'
import { useFacedPairs } from '@/hooks/trains/useFacedPairs'
import { useNow } from '@/hooks/useNow'
import { faceRoutes, useSavedRoutes } from '@/stores/savedRoutes'
import { isPlaced } from '@/stores/stationPairs'
import { commutesNear, routeCommutes } from '@/utils/saved/commutes'

/** The saved routes and station pairs with an end near the rider, each turned the right way. */
export const useCommutes = () => {
  const routes = useSavedRoutes((state) => state.routes)
  const pairs = useFacedPairs()
  const { sighting } = useRiderLocation()
  const focused = useIsFocused()
  const minute = useNow(MINUTE_MS)

  useEffect(() => {
    if (focused && sighting) faceRoutes(sighting, minute)
  }, [focused, minute, routes, sighting])

  if (!sighting) return []
  return commutesNear(
    [...routeCommutes(routes, sighting, minute), ...pairs.filter(isPlaced)],
    sighting,
  )
}
