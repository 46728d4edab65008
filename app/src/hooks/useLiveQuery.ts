import {
  hashKey,
  skipToken,
  useQuery,
  type QueryKey,
  type UseQueryOptions,
} from '@tanstack/react-query'
import { useDeferredValue } from 'react'

import { askIfNew } from '@/api/queryClient'
import { LIVE_POLL_MS, SECOND_MS } from '@/constants/time'
import { useInFront } from '@/hooks/useInFront'
import { useClock } from '@/hooks/useNow'
import { sincePhoneTime } from '@/stores/clock'

/** How long after its refresh was due a reply still counts as current. */
const GRACE_MS = 2 * LIVE_POLL_MS

/** An answer this young is not asked for again when its screen comes to the front. */
const JUST_NOW_MS = 5 * SECOND_MS

/** The options of a query that polls while its screen is in front and the app is active. */
export const usePolling = () => ({
  refetchInterval: LIVE_POLL_MS,
  staleTime: JUST_NOW_MS,
  subscribed: useInFront(),
})

/**
 * Such a query. `outdated` means that the data is a leftover and must not be shown as live.
 */
export const usePolledQuery = <Data, Key extends QueryKey>(
  options: UseQueryOptions<Data, Error, Data, Key>,
) => {
  const polling = usePolling()
  const polled = { ...polling, ...options }
  // A new question is sent while its screen is being drawn. `useQuery` would wait until it has been.
  const isAsked = polling.subscribed && options.enabled !== false && options.queryFn !== skipToken
  if (isAsked) askIfNew(polled)

  const { data, dataUpdatedAt, error, failureCount, isPlaceholderData, refetch } = useQuery(polled)
  const pollMs =
    typeof options.refetchInterval === 'number' ? options.refetchInterval : LIVE_POLL_MS
  const old = useClock(() => sincePhoneTime(dataUpdatedAt) > pollMs + GRACE_MS)
  const failed = error !== null || failureCount > 0
  const outdated = data !== undefined && (failed || (old && !isPlaceholderData))

  return { data, dataUpdatedAt, error, outdated, refetch }
}

/** The same for a reply that fills a screen. It is drawn in slices, between which a touch is answered. */
export const useLiveQuery = <Data, Key extends QueryKey>(
  options: UseQueryOptions<Data, Error, Data, Key>,
) => {
  const query = usePolledQuery(options)
  const key = hashKey(options.queryKey)
  const drawn = useDeferredValue(query)
  // The answer to an earlier question must never stand in for this one's.
  return useDeferredValue(key) === key ? drawn : query
}

export type LiveQuery<Data> = ReturnType<typeof useLiveQuery<Data, QueryKey>>
