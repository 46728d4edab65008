import { DAY_MS } from '@halfpast/contract/time'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import { QueryClient } from '@tanstack/react-query'
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client'
import Constants from 'expo-constants'

import { ApiRefusal } from '@/api/client'
import { SECOND_MS } from '@/constants/time'

const KEPT_FOR_MS = 7 * DAY_MS

/** Android cannot read back a stored value of more than 2 MB. */
const MOST_KEPT_REPLIES = 40

export const queryClient = new QueryClient({
  defaultOptions: {
    mutations: { networkMode: 'always' },
    queries: {
      // Offline, a query fails and says so. By default it would wait in silence.
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failures, error) => failures < 1 && !(error instanceof ApiRefusal),
      retryDelay: SECOND_MS / 2,
    },
  },
})

const serializeNewest = (client: PersistedClient) => {
  const queries = [...client.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, MOST_KEPT_REPLIES)
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } })
}

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  buster: Constants.expoConfig?.version,
  dehydrateOptions: {
    // A failed refresh keeps its last good reply, which is the one that riders need offline.
    shouldDehydrateQuery: ({ meta, state }) => meta?.keep === true && state.data !== undefined,
  },
  hydrateOptions: { defaultOptions: { queries: { gcTime: KEPT_FOR_MS } } },
  maxAge: KEPT_FOR_MS,
  persister: createAsyncStoragePersister({
    key: 'halfpast.replies',
    serialize: serializeNewest,
    storage: AsyncStorage,
  }),
}

/** Spread into a query's options to keep its last reply across restarts. */
export const keptOffline = { gcTime: KEPT_FOR_MS, meta: { keep: true } }

export const clearReplies = async () => {
  queryClient.removeQueries()
  await persistOptions.persister.removeClient()
}
