import type { Area } from '@halfpast/contract/map'
import { keepPreviousData, useQuery } from '@tanstack/react-query'

import { areaVehiclesQuery } from '@/api/map'
import { usePolling } from '@/hooks/useLiveQuery'

/** Those of the last area stay until these come. */
export const useAreaVehicles = (area: Area) =>
  useQuery({ ...usePolling(), ...areaVehiclesQuery(area), placeholderData: keepPreviousData }).data
