import { MINUTE_MS } from '@halfpast/contract/time'
import { useQuery } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import { useEffect } from 'react'

import { stationsQuery } from '@/api/trains'
import { useRiderLocation } from '@/hooks/location/useRiderLocation'
import { useNow } from '@/hooks/useNow'
import { facePairs, isPlaced, placePairs, useStationPairs } from '@/stores/stationPairs'

/** The rider's pairs, each kept facing away from the end that they are at. */
export const useFacedPairs = () => {
  const pairs = useStationPairs((state) => state.pairs)
  const unplaced = !pairs.every(isPlaced)
  const stations = useQuery({ ...stationsQuery, enabled: unplaced }).data?.stations
  const { sighting } = useRiderLocation()
  const focused = useIsFocused()
  const minute = useNow(MINUTE_MS)

  useEffect(() => {
    if (unplaced && stations) placePairs(stations)
  }, [stations, unplaced])

  useEffect(() => {
    if (focused && sighting) facePairs(sighting)
  }, [focused, minute, pairs, sighting])

  return pairs
}
