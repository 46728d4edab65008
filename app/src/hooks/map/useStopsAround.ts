import { metersBetween, type LatLon } from '@halfpast/contract/geo'
import { keepPreviousData, useQuery } from '@tanstack/react-query'

import { stopsAroundQuery } from '@/api/map'

export const useStopsAround = (center: LatLon) =>
  useQuery({
    ...stopsAroundQuery(center),
    placeholderData: keepPreviousData,
    select: ({ stops }) =>
      [...stops].sort((a, b) => metersBetween(center, a) - metersBetween(center, b)),
  })
