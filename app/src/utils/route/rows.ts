import { metersBetween, type LatLon } from '@halfpast/contract/geo'
import type { RouteLiveReply, RouteStop } from '@halfpast/contract/routeMap'
import { statusOf } from '@halfpast/contract/status'

import { SECOND_MS } from '@/constants/time'
import type { Call } from '@/utils/calls/call'
import { isoOf } from '@/utils/timeText'

/** Further off than this, a rider is looking the route up rather than walking to it. */
const NEAREST_WITHIN_METERS = 3000

/** The index of the nearest stop at which the rider could get on. */
export const nearestStopIndex = (stops: RouteStop[], rider: LatLon | null) => {
  if (!rider) return undefined
  const meters = stops.map((stop) => (stop.canBoard ? metersBetween(rider, stop) : Infinity))
  const least = Math.min(...meters)
  return least <= NEAREST_WITHIN_METERS ? meters.indexOf(least) : undefined
}

export interface NextCall extends Call {
  /** Set when it goes somewhere other than the direction's usual end. */
  headsign: string | undefined
}

export const nextCallAt = (
  { asOf, headsigns, next }: RouteLiveReply,
  key: string,
): NextCall | null => {
  const service = next[key]
  if (!service) return null
  const [headsign, dueSec, delaySec, lastSeenLateSec] = service
  const instant = (sec: number) => isoOf(Date.parse(asOf) + sec * SECOND_MS)
  return {
    delaySec: delaySec ?? 0,
    expectedAt: delaySec === null ? null : instant(dueSec + delaySec),
    headsign: headsign === 0 ? undefined : headsigns[headsign],
    lastSeenLateSec: lastSeenLateSec || undefined,
    scheduledAt: instant(dueSec),
    status: statusOf(delaySec),
  }
}
