import type { WatchedRide } from '@halfpast/contract/schedule'

import { useKeptQuery } from '@/hooks/saved/useKeptQuery'
import { renewSchedule, rideKey, SCHEDULE_POLL_MS } from '@/reminders/schedules'
import { keptSchedules } from '@/stores/keptReplies'

export const useSchedule = (ride: WatchedRide) =>
  useKeptQuery(keptSchedules, rideKey(ride), {
    queryKey: ['schedule', rideKey(ride)],
    queryFn: () => renewSchedule(ride),
    refetchInterval: SCHEDULE_POLL_MS,
  })
