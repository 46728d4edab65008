import type { LatLon } from '@halfpast/contract/geo'
import { keepPreviousData, useQuery } from '@tanstack/react-query'

import { stopsAroundQuery } from '@/api/map'
import { orderNearby } from '@/utils/map/nearbyOrder'

export const useStopsAround = (center: LatLon, enabled: boolean) =>
  useQuery({
    ...stopsAroundQuery(center),
    enabled,
    placeholderData: keepPreviousData,
    select: ({ stops }) => orderNearby(stops, center),
  })
