import { MINUTE_MS } from '@halfpast/contract/time'
import { useEffect } from 'react'

import { useFacedPairs } from '@/hooks/trains/useFacedPairs'
import { useInFront } from '@/hooks/useInFront'
import { useNow } from '@/hooks/useNow'
import { faceRoutes, useSavedRoutes } from '@/stores/savedRoutes'
import { isPlaced } from '@/stores/stationPairs'
import type { Sighting } from '@/utils/facing'
import { commutesNear, routeCommutes } from '@/utils/saved/commutes'

/** The saved routes and station pairs with an end near the rider, each turned the right way. */
export const useCommutes = (sighting: Sighting | null) => {
  const routes = useSavedRoutes((state) => state.routes)
  const pairs = useFacedPairs(sighting)
  const inFront = useInFront()
  const minute = useNow(MINUTE_MS)

  useEffect(() => {
    if (inFront && sighting) faceRoutes(sighting, minute)
  }, [inFront, minute, routes, sighting])

  if (!sighting) return []
  return commutesNear(
    [...routeCommutes(routes, sighting, minute), ...pairs.filter(isPlaced)],
    sighting,
  )
}
