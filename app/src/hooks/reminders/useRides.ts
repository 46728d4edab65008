import type { RidesQuery } from '@halfpast/contract/schedule'
import { useQuery } from '@tanstack/react-query'

import { ridesQuery } from '@/api/schedule'

export const useRides = (query: RidesQuery | undefined) =>
  useQuery({
    ...ridesQuery(query),
    select: ({ rides }) => rides,
  })
