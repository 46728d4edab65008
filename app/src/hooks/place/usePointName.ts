import type { LatLon } from '@halfpast/contract/geo'
import { useQuery } from '@tanstack/react-query'

import { pointNameQuery } from '@/api/places'

/** A point under the name of what lies nearest it. */
export const usePointName = (at: LatLon | null) => {
  const { data, isLoading } = useQuery(pointNameQuery(at))
  return { isNaming: isLoading, named: data?.place }
}
