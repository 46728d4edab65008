import { tripReplySchema } from '@halfpast/contract/live'
import { skipToken } from '@tanstack/react-query'

import { request } from '@/api/client'
import { keptOffline } from '@/api/queryClient'
import { useLiveQuery } from '@/hooks/useLiveQuery'

export const useTrip = (tripId: string | undefined, date?: string) =>
  useLiveQuery({
    ...keptOffline,
    queryFn:
      tripId === undefined
        ? skipToken
        : ({ signal }) =>
            request(tripReplySchema, `/trips/${encodeURIComponent(tripId)}`, {
              searchParams: { date },
              signal,
            }),
    queryKey: ['trip', tripId, date],
  })
