import type { TripStop } from '@halfpast/contract/live'

import { arrivalCall } from '@/utils/calls/call'

/** What can truly be said of reaching a stop. With no evidence, a time that has gone by only "was due". */
export const arrivalAt = (stop: TripStop) => {
  const { arrivedAt, passed, status } = stop
  if (arrivedAt)
    return {
      call: arrivalCall({ ...stop, expectedArrivalAt: arrivedAt }),
      tense: 'arrived',
    } as const
  if (passed || status === 'cancelled')
    return { call: arrivalCall({ ...stop, expectedArrivalAt: null }), tense: 'wasDue' } as const
  return { call: arrivalCall(stop), tense: 'arrives' } as const
}
