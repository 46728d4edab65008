import {
  type RidesQuery,
  ridesReplySchema,
  scheduleSchema,
  type WatchedRide,
} from '@halfpast/contract/schedule'
import { queryOptions, skipToken } from '@tanstack/react-query'

import { request } from '@/api/client'
import { keptPinned } from '@/api/offline/cache'
import { queryClient } from '@/api/queryClient'

const SCHEDULE_KEY = 'schedule'

export const rideKey = ({ stopId, routeId, toStopId }: WatchedRide) =>
  JSON.stringify([stopId, routeId, toStopId])

export const fetchSchedule = ({ stopId, routeId, toStopId }: WatchedRide) =>
  request(scheduleSchema, '/schedule', {
    searchParams: { stopId, routeId, toStopId: toStopId ?? undefined },
  })

export const scheduleQuery = (ride: WatchedRide) =>
  queryOptions({
    ...keptPinned(scheduleSchema),
    queryFn: () => fetchSchedule(ride),
    queryKey: [SCHEDULE_KEY, rideKey(ride)],
  })

/** Reports each schedule that comes, whoever asked for it. Returns its undoing. */
export const onSchedule = (listener: () => void) =>
  queryClient.getQueryCache().subscribe((event) => {
    const isReply = event.type === 'updated' && event.action.type === 'success'
    if (isReply && event.query.queryKey[0] === SCHEDULE_KEY) listener()
  })

export const ridesQuery = (searchParams: RidesQuery | undefined) =>
  queryOptions({
    queryFn: searchParams
      ? ({ signal }) => request(ridesReplySchema, '/schedule/rides', { searchParams, signal })
      : skipToken,
    queryKey: ['rides', searchParams],
  })
