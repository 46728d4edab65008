import type { Area } from '@halfpast/contract/map'
import { keepPreviousData, useQuery } from '@tanstack/react-query'

import { areaStopsQuery } from '@/api/map'

/** Those of the last area stay until these come. */
export const useAreaStops = (area: Area) =>
  useQuery({ ...areaStopsQuery(area), placeholderData: keepPreviousData }).data
