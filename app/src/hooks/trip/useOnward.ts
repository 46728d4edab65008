import { onwardReplySchema, type TripReply } from '@halfpast/contract/live'

import { request } from '@/api/client'
import { useLiveQuery } from '@/hooks/useLiveQuery'

export const useOnward = ({ serviceDate: date, tripId }: TripReply, call: number) =>
  useLiveQuery({
    queryFn: ({ signal }) =>
      request(onwardReplySchema, `/trips/${encodeURIComponent(tripId)}/onward`, {
        searchParams: { call, date },
        signal,
      }),
    queryKey: ['onward', tripId, date, call],
  })
