import type { LatLon } from '@halfpast/contract/geo'
import { useQuery } from '@tanstack/react-query'

import { walkQuery } from '@/api/walk'

export const useWalk = (from: LatLon, to: LatLon) => useQuery(walkQuery(from, to))
