import type { LatLon } from '@halfpast/contract/geo'
import { inRegion } from '@halfpast/contract/region'
import { Accuracy, getCurrentPositionAsync } from 'expo-location'

import { useLocationAccess } from '@/hooks/location/useLocationAccess'
import { useLiveQuery } from '@/hooks/useLiveQuery'

export type RiderLocation =
  | { status: 'found'; position: LatLon }
  | { status: 'finding' | 'denied' | 'unavailable' | 'outside'; position: null }

const locate = async (): Promise<LatLon> => {
  const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High })
  return { lat: coords.latitude, lon: coords.longitude }
}

export const useRiderLocation = (): RiderLocation => {
  const access = useLocationAccess()
  const { data, error } = useLiveQuery({
    enabled: access === 'granted',
    queryFn: locate,
    queryKey: ['location', 'position'],
  })

  if (access === 'denied') return { position: null, status: 'denied' }
  if (!data) return { position: null, status: error ? 'unavailable' : 'finding' }
  return inRegion(data)
    ? { position: data, status: 'found' }
    : { position: null, status: 'outside' }
}
