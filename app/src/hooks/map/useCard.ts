import { cardQuery } from '@/api/map'
import { LIVE_POLL_MS, SECOND_MS } from '@/constants/time'
import { usePolledQuery } from '@/hooks/useLiveQuery'

/** One card in view comes with the map's vehicles. Any that has not, by this margin, is asked for by itself. */
const OVERDUE_MS = 3 * SECOND_MS

export const useCard = (stopId: string, enabled: boolean) =>
  usePolledQuery({ ...cardQuery(stopId), enabled, refetchInterval: LIVE_POLL_MS + OVERDUE_MS })
