import { useQuery } from '@tanstack/react-query'

import { allStopsQuery } from '@/api/map'

export const useAllStops = () => useQuery(allStopsQuery).data
