import type { RidesQuery } from '@halfpast/contract/schedule'
import { skipToken, useQuery } from '@tanstack/react-query'

import { fetchRides } from '@/api/schedule'

export const useRides = (query: RidesQuery | undefined) =>
  useQuery({
    queryKey: ['rides', query],
    queryFn: query ? () => fetchRides(query) : skipToken,
    select: ({ rides }) => rides,
  })
