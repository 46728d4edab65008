import { useRiderLocation } from '@/hooks/location/useRiderLocation'
import { useStations } from '@/hooks/trains/useStations'
import { nearestStation } from '@/utils/trains/stationSearch'

/** Worked out on the phone, so the rider's position goes nowhere. */
export const useNearestStation = () => {
  const { position } = useRiderLocation()
  const { data } = useStations()
  return position && data ? nearestStation(data.stations, position) : undefined
}
