import { onwardReplySchema, tripReplySchema } from '@halfpast/contract/live'
import { queryOptions, skipToken } from '@tanstack/react-query'

import { request } from '@/api/client'
import { keptRecent } from '@/api/offline/cache'
import type { Run } from '@/utils/runs'

const fetchTrip = (tripId: string, date: string | undefined, signal: AbortSignal) =>
  request(tripReplySchema, `/trips/${encodeURIComponent(tripId)}`, {
    searchParams: { date },
    signal,
  })

export const tripQuery = (tripId: string | undefined, date: string | undefined) =>
  queryOptions({
    ...keptRecent(tripReplySchema),
    queryFn: tripId === undefined ? skipToken : ({ signal }) => fetchTrip(tripId, date, signal),
    queryKey: ['trip', tripId, date],
  })

export const onwardQuery = ({ serviceDate: date, tripId }: Run, call: number) =>
  queryOptions({
    queryFn: ({ signal }) =>
      request(onwardReplySchema, `/trips/${encodeURIComponent(tripId)}/onward`, {
        searchParams: { call, date },
        signal,
      }),
    queryKey: ['onward', tripId, date, call],
  })
