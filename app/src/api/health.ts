import { healthSchema } from '@halfpast/contract/health'
import { queryOptions } from '@tanstack/react-query'

import { request } from '@/api/client'

export const healthQuery = queryOptions({
  queryFn: ({ signal }) => request(healthSchema, '/health', { signal }),
  queryKey: ['health'],
})
