import { withLiveTimes } from '@halfpast/contract/follow'
import { liveStampSchema, type LiveStamp } from '@halfpast/contract/live'
import type { Itinerary } from '@halfpast/contract/plan'

import { rideTimesQuery } from '@/api/plan'
import { useLiveQuery, type LiveQuery } from '@/hooks/useLiveQuery'
import { useClock } from '@/hooks/useNow'
import { timesSince } from '@/utils/plan/options'
import { timesEveryMs } from '@/utils/plan/pace'

type Search = Pick<LiveQuery<LiveStamp>, 'data' | 'dataUpdatedAt'>

/**
 * Some options on the live times of their rides, with no search. The `search` that they came from,
 * if given, counts as the first reply.
 */
export const useLiveTimes = (options: readonly Itinerary[], search?: Search) => {
  const planned = search?.data
  const everyMs = useClock((now) => timesEveryMs(options, now))
  const query = useLiveQuery({
    ...rideTimesQuery(options, planned?.asOf),
    initialData: () => planned && { ...liveStampSchema.parse(planned), rides: {} },
    initialDataUpdatedAt: search?.dataUpdatedAt,
    refetchInterval: everyMs,
    staleTime: everyMs,
  })

  const times = timesSince(planned, query.data)
  return { options: options.map((option) => withLiveTimes(option, times)), query }
}
