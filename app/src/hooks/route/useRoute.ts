import { usePrefetchQuery, useQuery } from '@tanstack/react-query'

import { routeQuery } from '@/api/route'

export const useRoute = (routeId: string) => {
  const query = routeQuery(routeId)
  usePrefetchQuery(query)
  return useQuery(query)
}
