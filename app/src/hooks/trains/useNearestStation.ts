import type { ListedStation } from '@halfpast/contract/trains'
import { useDeferredValue } from 'react'

import { useRiderLocation } from '@/hooks/location/useRiderLocation'
import { useStations } from '@/hooks/trains/useStations'
import { nearestStation } from '@/utils/trains/stationSearch'

const isRailway = ({ mode }: ListedStation) => mode === 'train'

/** Worked out on the phone, so the rider's position goes nowhere. */
export const useNearestStation = (among = isRailway) => {
  const { position } = useRiderLocation()
  const data = useDeferredValue(useStations().data)
  return position && data ? nearestStation(data.stations.filter(among), position) : undefined
}
