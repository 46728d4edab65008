import { useQuery } from '@tanstack/react-query'

import { routeQuery } from '@/api/route'

export const useRoute = (routeId: string) => useQuery(routeQuery(routeId))
