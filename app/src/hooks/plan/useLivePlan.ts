import { liveStampSchema } from '@halfpast/contract/live'
import type { PlanReply } from '@halfpast/contract/plan'
import type { QueryKey, UseQueryOptions } from '@tanstack/react-query'
import { useEffect } from 'react'

import { useLiveTimes } from '@/hooks/plan/useLiveTimes'
import { useLiveQuery } from '@/hooks/useLiveQuery'
import { trueNow } from '@/stores/clock'
import { allOptions } from '@/utils/plan/options'
import { searchEveryMs } from '@/utils/plan/pace'

/**
 * A plan query whose options follow their live times. It searches again when one of them breaks,
 * and otherwise at most once a minute.
 */
export const useLivePlan = <Key extends QueryKey>(
  planQuery: UseQueryOptions<PlanReply, Error, PlanReply, Key>,
) => {
  const search = useLiveQuery({
    ...planQuery,
    // Polling after a failure would swap its message for a skeleton each time.
    refetchInterval: ({ state }) => (state.data ? searchEveryMs(state.data, trueNow()) : false),
    staleTime: ({ state }) => (state.data ? searchEveryMs(state.data, trueNow()) : 0),
  })
  const { data: reply, refetch: searchAgain } = search
  const { options, query: times } = useLiveTimes(reply ? allOptions(reply) : [], search)

  const brokenIds = options.flatMap(({ broken, id }) => (broken ? id : [])).join()
  useEffect(() => {
    if (brokenIds) void searchAgain({ cancelRefetch: false })
  }, [brokenIds, searchAgain])

  return {
    data: reply && {
      ...reply,
      ...liveStampSchema.parse(times.data ?? reply),
      alternatives: options.slice(reply.itineraries.length),
      itineraries: options.slice(0, reply.itineraries.length),
    },
    dataUpdatedAt: search.dataUpdatedAt,
    error: times.error ?? search.error,
    outdated: reply !== undefined && times.outdated,
    refetch: () => Promise.all([searchAgain(), times.error && times.refetch()]),
  }
}
