import { CITY_CENTRE, inRegion } from '@halfpast/contract/region'
import { useQuery } from '@tanstack/react-query'

import { stopsAroundQuery } from '@/api/map'
import type { RiderLocation } from '@/hooks/location/useRiderLocation'

/**
 * Where the map can show the rider: in the region, or beyond it if there are stops near them.
 * Null if nowhere, and undefined until that is known.
 */
export const useRiderSpot = ({ rough, status }: RiderLocation) => {
  const beyond = rough && !inRegion(rough) ? rough : null
  const around = useQuery({ ...stopsAroundQuery(beyond ?? CITY_CENTRE), enabled: beyond !== null })

  if (status === 'finding' || (beyond && around.isPending)) return undefined
  return beyond && !around.data?.stops[0] ? null : rough
}
