import {
  type RidesQuery,
  ridesReplySchema,
  scheduleSchema,
  type WatchedRide,
} from '@halfpast/contract/schedule'

import { request } from '@/api/client'

export const fetchSchedule = ({ stopId, routeId, toStopId }: WatchedRide) =>
  request(scheduleSchema, '/schedule', {
    searchParams: { stopId, routeId, toStopId: toStopId ?? undefined },
  })

export const fetchRides = (searchParams: RidesQuery) =>
  request(ridesReplySchema, '/schedule/rides', { searchParams })
