import { cardQuery } from '@/api/map'
import { usePolledQuery } from '@/hooks/useLiveQuery'

export const useCard = (stopId: string, enabled: boolean) =>
  usePolledQuery({ ...cardQuery(stopId), enabled })
