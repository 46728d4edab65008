import { planQuery } from '@/api/plan'
import { LIVE_POLL_MS } from '@/constants/time'
import { useLiveQuery } from '@/hooks/useLiveQuery'
import { useNow } from '@/hooks/useNow'
import type { Journey } from '@/utils/plan/journey'
import { shownOptions } from '@/utils/plan/options'

export const usePlan = (journey: Journey | null) => {
  const query = useLiveQuery({
    ...planQuery(journey),
    // Polling after a failure would swap its message for a skeleton each time.
    refetchInterval: ({ state }) => (state.data ? LIVE_POLL_MS : false),
  })
  const nowMs = useNow()

  return { options: journey && query.data ? shownOptions(query.data, journey, nowMs) : [], query }
}
