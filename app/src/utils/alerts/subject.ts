import { lineKey } from '@halfpast/contract/lines'
import type { TripReply } from '@halfpast/contract/live'
import type { RideLeg } from '@halfpast/contract/plan'
import { adelaideDate, clockTime, MINUTE_MS, weekdayOf } from '@halfpast/contract/time'

import {
  DAY_PRESETS,
  type DepartureAlert,
  MAX_LEAD_MIN,
  NEW_ALERT,
  WINDOW_PRESETS,
} from '@/utils/alerts/departureAlert'
import { onOneRoute, type Ride, rideOfLeg, rideSchema, scheduleKey } from '@/utils/alerts/ride'
import { type SeenService, seenService } from '@/utils/alerts/seen'
import type { RideEnds } from '@/utils/trip/ride'

/** The window around one service holds the longest lead for it running early, and an hour's delay. */
const WINDOW_OPENS_MS = (MAX_LEAD_MIN + 5) * MINUTE_MS
const WINDOW_CLOSES_MS = 65 * MINUTE_MS
const WINDOW_STEP_MS = 5 * MINUTE_MS

/** What "Set alert" was tapped on. */
export interface AlertSubject {
  ride: Ride
  route?: { id: string; isReturn: boolean }
  /** The one service that the rider was looking at. */
  service?: SeenService
}

export const subjectOfLeg = (leg: RideLeg): AlertSubject => ({
  ride: rideOfLeg(leg),
  service: seenService(leg, leg.departure),
})

/** A rider who named no stop gets the next one on the way. */
export const subjectOfTrip = (
  trip: TripReply,
  { alight, board }: RideEnds,
): AlertSubject | null => {
  const { route, stops } = trip
  const next = stops.slice(0, alight).find(({ canBoard, passed }) => canBoard && !passed)
  const [from, to] = [stops[board ?? -1] ?? next ?? stops[0], stops[alight]]
  if (!from || !to) return null
  return {
    ride: onOneRoute({
      stopId: from.stopId,
      routeId: lineKey(route.id),
      toStopId: to.stopId,
      route,
      stopName: from.name,
      towards: to.name,
    }),
    service: seenService(trip, from),
  }
}

const timingFor = ({ scheduledAt }: SeenService) => {
  const atMs = scheduledAt - (scheduledAt % WINDOW_STEP_MS)
  const day = weekdayOf(adelaideDate(atMs - WINDOW_OPENS_MS))
  return {
    days: DAY_PRESETS.find(({ days }) => days.includes(day))?.days ?? [day],
    windowStart: clockTime(atMs - WINDOW_OPENS_MS),
    windowEnd: clockTime(atMs + WINDOW_CLOSES_MS),
    serviceTime: clockTime(scheduledAt),
  }
}

export const newAlert = (id: string, { ride, route, service }: AlertSubject): DepartureAlert => ({
  id,
  ...NEW_ALERT,
  ...rideSchema.parse(ride),
  ...(route && { savedRouteId: route.id, isReturn: route.isReturn }),
  ...(route?.isReturn && WINDOW_PRESETS.evening),
  ...(service && timingFor(service)),
})

/** The alert that the rider has already set on the same thing. */
export const alertOn = (alerts: DepartureAlert[], { ride, route, service }: AlertSubject) => {
  const timing = service && timingFor(service)
  return alerts.find((alert) => {
    const isSameRide = scheduleKey(alert) === scheduleKey(ride)
    if (timing) {
      const wasWidened = !alert.serviceTime && alert.windowStart === timing.windowStart
      const isOnSameDays = alert.days.some((day) => timing.days.includes(day))
      return isSameRide && isOnSameDays && (alert.serviceTime === timing.serviceTime || wasWidened)
    }
    const isSameRoute = alert.savedRouteId === route?.id && alert.isReturn === route.isReturn
    return !alert.serviceTime && (isSameRide || isSameRoute)
  })
}
