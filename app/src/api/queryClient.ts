import {
  notifyManager,
  QueryClient,
  type FetchQueryOptions,
  type QueryKey,
} from '@tanstack/react-query'

import { ApiRefusal, isRequestAtFault } from '@/api/failures'
import { LIVE_POLL_MS, SECOND_MS } from '@/constants/time'

export const queryClient = new QueryClient({
  defaultOptions: {
    mutations: { networkMode: 'always' },
    queries: {
      // Offline, a query fails and says so. By default it would wait in silence.
      networkMode: 'always',
      // The phone reports no reconnection when it was the server, or a weak signal, that failed.
      refetchInterval: ({ state: { error } }) =>
        error && !isRequestAtFault(error) ? LIVE_POLL_MS : false,
      refetchOnReconnect: true,
      retry: (failures, error) => failures < 1 && !(error instanceof ApiRefusal),
      retryDelay: SECOND_MS / 2,
    },
  },
})

const news: (() => void)[] = []

// By default each query tells its screen in a task of its own, and so has it drawn once more.
notifyManager.setScheduler((tell) => {
  if (news.push(tell) === 1)
    setTimeout(() => news.splice(0).forEach((each) => queueMicrotask(each)))
})

/** Sends a question that has not been asked before. Any other has its last answer to show. */
export const askIfNew = <Data, Key extends QueryKey>(
  query: FetchQueryOptions<Data, Error, Data, Key>,
) => {
  if (!queryClient.getQueryState(query.queryKey)) void queryClient.prefetchQuery(query)
}

/** Reports each reply to the queries whose key starts with `name`, whoever asked. Returns its undoing. */
export const onReply = (name: string, listener: (isFetched: boolean) => void) =>
  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.query.queryKey[0] !== name) return
    if (event.action.type === 'success') listener(!event.action.manual)
  })
