import { useQuery } from '@tanstack/react-query'

import { stopRoutesQuery } from '@/api/stops'

export const useStopRoutes = (stopId: string) => useQuery(stopRoutesQuery(stopId))
