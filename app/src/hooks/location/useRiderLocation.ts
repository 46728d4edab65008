import type { LatLon } from '@halfpast/contract/geo'
import { inRegion } from '@halfpast/contract/region'
import { MINUTE_MS } from '@halfpast/contract/time'
import { useQuery } from '@tanstack/react-query'

import { queryClient } from '@/api/queryClient'
import { positionQuery, type Position } from '@/hooks/location/locate'
import { useLocationAccess } from '@/hooks/location/useLocationAccess'
import { usePolling } from '@/hooks/useLiveQuery'
import { useClock } from '@/hooks/useNow'
import { sincePhoneTime } from '@/stores/clock'
import type { Sighting } from '@/utils/facing'

export interface RiderLocation {
  status: 'found' | 'finding' | 'denied' | 'unavailable' | 'approximate' | 'outside'
  /** Set when `found`: exact, and inside the region, so that a journey can start there. */
  position: LatLon | null
  /** `position`, with the rider's speed and heading. */
  sighting: Sighting | null
  /** Set when `outside`, too. */
  exact: LatLon | null
  /** Set when `approximate`, too, and then it may be kilometres out. */
  rough: LatLon | null
}

/** After this, as on coming back to the app, the rider may be anywhere. */
const POSITION_LASTS_MS = 5 * MINUTE_MS
const NOWHERE = { exact: null, position: null, rough: null, sighting: null }

/** A query's `isStale` goes by a timer, which misses a sleep and a clock that was put back. */
const hasExpired = () =>
  sincePhoneTime(queryClient.getQueryState(positionQuery.queryKey)?.dataUpdatedAt ?? 0) >
  POSITION_LASTS_MS

const locationAt = ({ isExact, point, sighting }: Position): RiderLocation => {
  if (!isExact) return { ...NOWHERE, rough: point, status: 'approximate' }
  return inRegion(point)
    ? { exact: point, position: point, rough: point, sighting, status: 'found' }
    : { ...NOWHERE, exact: point, rough: point, status: 'outside' }
}

/** Where a journey could start now, without asking the phone. */
export const knownPosition = () => {
  const known = queryClient.getQueryData(positionQuery.queryKey)
  return known && !hasExpired() ? locationAt(known).position : null
}

/** A poll that finds the rider where they were draws nothing again. */
export const useRiderLocation = (): RiderLocation => {
  const access = useLocationAccess()
  const { data, error } = useQuery({
    ...usePolling(),
    ...positionQuery,
    enabled: access === 'granted',
  })
  const expired = useClock(() => data !== undefined && hasExpired())

  if (access === 'denied') return { ...NOWHERE, status: 'denied' }
  if (!data || expired) return { ...NOWHERE, status: error ? 'unavailable' : 'finding' }
  return locationAt(data)
}
