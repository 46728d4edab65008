import { routeLiveQuery } from '@/api/route'
import { useLiveQuery } from '@/hooks/useLiveQuery'

export const useRouteLive = (routeId: string, direction: number) =>
  useLiveQuery(routeLiveQuery(routeId, direction))
