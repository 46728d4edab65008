/** What a screen had loaded of a ride, which is all that an alert set with no connection can go by. */
import { lineKey } from '@halfpast/contract/lines'
import type { CallTime, DeparturesReply } from '@halfpast/contract/live'
import type { Schedule } from '@halfpast/contract/schedule'
import { secFromMs, serviceDayStartSec } from '@halfpast/contract/time'

import { onOneRoute, type Ride, scheduleKey } from '@/utils/alerts/ride'
import type { Service } from '@/utils/alerts/services'
import { distinctBy } from '@/utils/distinctBy'
import { type Run, runKey } from '@/utils/runs'
import { isoOf } from '@/utils/timeText'

export type SeenService = Run & Pick<Service, 'disruption' | 'headsign' | 'scheduledAt'>

export const seenService = (
  { headsign, serviceDate, tripId }: Run & { headsign: string },
  { scheduledAt, status }: CallTime,
): SeenService => ({
  disruption: status === 'cancelled' ? status : null,
  headsign,
  scheduledAt: Date.parse(scheduledAt),
  serviceDate,
  tripId,
})

/** A station has a stop for each direction, so only a departure tells which one a route leaves from. */
export const ridesOnBoard = ({ departures, stop }: DeparturesReply) => {
  const unseen = stop.code ? stop.routes : []
  const rides = [
    ...departures,
    ...unseen.map((route) => ({ headsign: '', route, stopId: stop.id, zone: null })),
  ].map(({ headsign, route, stopId, zone }) =>
    onOneRoute({
      stopId,
      routeId: lineKey(route.id),
      toStopId: null,
      route,
      stopName: zone && stopId !== stop.id ? `${zone} ${stop.name}` : stop.name,
      towards: headsign,
    }),
  )
  return distinctBy(rides, scheduleKey)
}

export const servicesOnBoard = ({ departures }: DeparturesReply, ride: Ride) =>
  departures
    .filter(({ routeId, stopId }) => stopId === ride.stopId && lineKey(routeId) === ride.routeId)
    .map((departure) => seenService(departure, departure))

export const scheduleOfSeen = (seen: SeenService[], nowMs: number): Schedule => {
  const services = distinctBy(seen, runKey)
  const dates = [...new Set(services.map(({ serviceDate }) => serviceDate))].sort()
  return {
    asOf: isoOf(nowMs),
    dataAt: null,
    liveAvailable: false,
    timetableEnded: false,
    dates,
    calls: services.map(({ headsign, scheduledAt, serviceDate, tripId }) => ({
      tripId,
      headsign,
      departureSec: secFromMs(scheduledAt) - serviceDayStartSec(serviceDate),
      days: [dates.indexOf(serviceDate)],
    })),
    variants: [],
    changes: services.flatMap(({ disruption, serviceDate }, call) =>
      disruption ? { call, day: dates.indexOf(serviceDate), delaySec: null, disruption } : [],
    ),
  }
}
