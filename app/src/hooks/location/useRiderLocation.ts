import type { LatLon } from '@halfpast/contract/geo'
import { inRegion } from '@halfpast/contract/region'
import { MINUTE_MS } from '@halfpast/contract/time'
import { Accuracy, getCurrentPositionAsync } from 'expo-location'

import { useLocationAccess } from '@/hooks/location/useLocationAccess'
import { useLiveQuery } from '@/hooks/useLiveQuery'
import { useClock } from '@/hooks/useNow'
import { sincePhoneTime } from '@/stores/clock'

export type RiderLocation =
  | { status: 'found'; position: LatLon }
  | { status: 'finding' | 'denied' | 'unavailable' | 'outside'; position: null }

/** After this, as on coming back to the app, the rider may be anywhere. */
const POSITION_LASTS_MS = 5 * MINUTE_MS

const locate = async (): Promise<LatLon> => {
  const { coords } = await getCurrentPositionAsync({
    accuracy: Accuracy.High,
    // With location switched off, Android would otherwise show its dialog at every poll.
    mayShowUserSettingsDialog: false,
  })
  return { lat: coords.latitude, lon: coords.longitude }
}

export const useRiderLocation = (): RiderLocation => {
  const access = useLocationAccess()
  const { data, dataUpdatedAt, error } = useLiveQuery({
    enabled: access === 'granted',
    queryFn: locate,
    queryKey: ['location', 'position'],
  })

  const expired = useClock(() => sincePhoneTime(dataUpdatedAt) > POSITION_LASTS_MS)

  if (access === 'denied') return { position: null, status: 'denied' }
  if (!data || expired) return { position: null, status: error ? 'unavailable' : 'finding' }
  return inRegion(data)
    ? { position: data, status: 'found' }
    : { position: null, status: 'outside' }
}
