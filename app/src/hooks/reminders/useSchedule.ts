import type { WatchedRide } from '@halfpast/contract/schedule'

import { scheduleQuery } from '@/api/schedule'
import { useLiveQuery } from '@/hooks/useLiveQuery'
import { SCHEDULE_POLL_MS } from '@/reminders/schedules'

export const useSchedule = (ride: WatchedRide) =>
  useLiveQuery({ ...scheduleQuery(ride), refetchInterval: SCHEDULE_POLL_MS })
