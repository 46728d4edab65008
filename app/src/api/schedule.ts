import {
  type RidesQuery,
  ridesReplySchema,
  type Schedule,
  scheduleSchema,
} from '@halfpast/contract/schedule'
import { queryOptions } from '@tanstack/react-query'

import { request } from '@/api/client'
import { keptPinned, lastReply } from '@/api/offline/cache'
import { onReply } from '@/api/queryClient'
import { type Ride, scheduleKey } from '@/utils/alerts/ride'

const SCHEDULE_KEY = 'schedule'

/** While the kept timetable holds, only its live changes are sent. */
export const fetchSchedule = async (ride: Ride): Promise<Schedule> => {
  const { anyRoute, routeId, stopId, toStopId } = ride
  const kept = (await lastReply(scheduleQuery(ride)))?.reply
  const reply = await request(scheduleSchema, '/schedule', {
    searchParams: {
      stopId,
      routeId: anyRoute ? undefined : routeId,
      toStopId: toStopId ?? undefined,
      have: kept?.edition,
    },
  })
  return kept?.edition && kept.edition === reply.edition
    ? { ...reply, calls: kept.calls, variants: kept.variants }
    : reply
}

export const scheduleQuery = (ride: Ride) =>
  queryOptions({
    ...keptPinned(scheduleSchema),
    queryFn: () => fetchSchedule(ride),
    queryKey: [SCHEDULE_KEY, scheduleKey(ride)],
  })

export const onSchedule = (listener: () => void) => onReply(SCHEDULE_KEY, listener)

export const ridesQuery = (searchParams: RidesQuery) =>
  queryOptions({
    queryFn: ({ signal }) => request(ridesReplySchema, '/schedule/rides', { searchParams, signal }),
    queryKey: ['rides', searchParams],
  })
