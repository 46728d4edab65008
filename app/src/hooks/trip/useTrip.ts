import { skipToken } from '@tanstack/react-query'

import { keptOffline } from '@/api/queryClient'
import { fetchTrip } from '@/api/trip'
import { useLiveQuery } from '@/hooks/useLiveQuery'

export const useTrip = (tripId: string | undefined, date?: string) =>
  useLiveQuery({
    ...keptOffline,
    queryFn: tripId === undefined ? skipToken : ({ signal }) => fetchTrip(tripId, date, signal),
    queryKey: ['trip', tripId, date],
  })
