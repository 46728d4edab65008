import { scheduleQuery } from '@/api/schedule'
import { useLiveQuery } from '@/hooks/useLiveQuery'
import { SCHEDULE_POLL_MS } from '@/reminders/schedules'
import type { Ride } from '@/utils/alerts/ride'

export const useSchedule = (ride: Ride) =>
  useLiveQuery({ ...scheduleQuery(ride), refetchInterval: SCHEDULE_POLL_MS })
