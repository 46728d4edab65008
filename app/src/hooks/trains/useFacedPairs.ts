import { MINUTE_MS } from '@halfpast/contract/time'
import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'

import { stationsQuery } from '@/api/trains'
import { useInFront } from '@/hooks/useInFront'
import { useNow } from '@/hooks/useNow'
import { facePairs, isPlaced, placePairs, useStationPairs } from '@/stores/stationPairs'
import type { Sighting } from '@/utils/facing'

/** The rider's pairs, each kept facing away from the end that they are at. */
export const useFacedPairs = (sighting: Sighting | null) => {
  const pairs = useStationPairs((state) => state.pairs)
  const unplaced = !pairs.every(isPlaced)
  const stations = useQuery({ ...stationsQuery, enabled: unplaced }).data?.stations
  const inFront = useInFront()
  const minute = useNow(MINUTE_MS)

  useEffect(() => {
    if (unplaced && stations) placePairs(stations)
  }, [stations, unplaced])

  useEffect(() => {
    if (inFront && sighting) facePairs(sighting)
  }, [inFront, minute, pairs, sighting])

  return pairs
}
