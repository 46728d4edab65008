import { cardQuery } from '@/api/map'
import { useLiveQuery } from '@/hooks/useLiveQuery'

export const useCard = (stopId: string, enabled: boolean) =>
  useLiveQuery({ ...cardQuery(stopId), enabled })
