import type { Area } from '@halfpast/contract/map'
import { keepPreviousData, useQuery } from '@tanstack/react-query'

import { areaStopsQuery, areaVehiclesQuery } from '@/api/map'
import { usePolledQuery } from '@/hooks/useLiveQuery'

/** The stops and vehicles of an area. Those of the last one stay until they come. */
export const useArea = (area: Area) => ({
  stops: useQuery({ ...areaStopsQuery(area), placeholderData: keepPreviousData }).data,
  vehicles: usePolledQuery({ ...areaVehiclesQuery(area), placeholderData: keepPreviousData }).data,
})
