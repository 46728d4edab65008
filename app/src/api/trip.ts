import { tripReplySchema } from '@halfpast/contract/live'

import { request } from '@/api/client'

export const fetchTrip = (tripId: string, date: string | undefined, signal: AbortSignal) =>
  request(tripReplySchema, `/trips/${encodeURIComponent(tripId)}`, {
    searchParams: { date },
    signal,
  })
