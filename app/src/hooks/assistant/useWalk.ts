import type { LatLon } from '@halfpast/contract/geo'
import { useQuery } from '@tanstack/react-query'

import { fetchWalk } from '@/api/walk'

export const useWalk = (from: LatLon, to: LatLon) =>
  useQuery({
    queryFn: ({ signal }) => fetchWalk(from, to, signal),
    queryKey: ['walk', from, to],
    staleTime: Infinity,
  })
