import type { PlanReply } from '@halfpast/contract/plan'
import { hashKey, skipToken } from '@tanstack/react-query'

import { fetchPlan } from '@/api/plan'
import { LIVE_POLL_MS } from '@/constants/time'
import { useLiveQuery } from '@/hooks/useLiveQuery'
import { useNow } from '@/hooks/useNow'
import { NOW, type Journey } from '@/utils/plan/journey'
import { shownOptions } from '@/utils/plan/options'
import { isCurrentLocation } from '@/utils/plan/places'

/** One reply holds the options for every priority and mode, so neither is part of the key. */
export const usePlan = (journey: Journey | null) => {
  const ends = journey ? [journey.origin, journey.destination] : []
  const question = hashKey([
    ...ends.map((end) => (isCurrentLocation(end) ? null : end)),
    journey?.when ?? NOW,
  ])
  const query = useLiveQuery<PlanReply>({
    // A rider who walks on has not asked anything new, and keeps the list until the next one comes.
    placeholderData: (reply, previous) => (previous?.queryKey[1] === question ? reply : undefined),
    queryFn: journey ? ({ signal }) => fetchPlan(journey, signal) : skipToken,
    queryKey: ['plan', question, ends],
    // Polling after a failure would swap its message for a skeleton each time.
    refetchInterval: ({ state }) => (state.data ? LIVE_POLL_MS : false),
  })
  const nowMs = useNow()

  return { options: journey && query.data ? shownOptions(query.data, journey, nowMs) : [], query }
}
