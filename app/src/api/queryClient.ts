import { QueryClient } from '@tanstack/react-query'

import { ApiRefusal } from '@/api/failures'
import { SECOND_MS } from '@/constants/time'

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
