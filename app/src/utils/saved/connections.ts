import { CHANGE_MARGIN_SEC, MAX_CHANGE_WAIT_SEC } from '@halfpast/contract/change'
import { metersBetween } from '@halfpast/contract/geo'
import { isRide, type Itinerary, type Leg, type RideLeg } from '@halfpast/contract/plan'
import type { Schedule } from '@halfpast/contract/schedule'
import { walkSeconds } from '@halfpast/contract/walk'

import { SECOND_MS } from '@/constants/time'
import { type Service, servicesOf } from '@/utils/alerts/services'

/** The walk between two zones of an interchange goes round its roadway. */
const ZONE_DETOUR = 1.5

export type Takeable = Service & { ride: NonNullable<Service['ride']> }

/** One service for each ride of a way. */
interface Connection {
  services: Takeable[]
  /** When the rider is at the way's last stop. */
  endsAt: number
}

export const walkMs = (leg: Leg | undefined) =>
  leg && !isRide(leg) ? Date.parse(leg.endAt) - Date.parse(leg.startAt) : 0

/** When a rider on a service is at the leg's own stop, which may be another zone than the service's. */
export const reachedAt = (leg: RideLeg, { leavesAt, ride }: Takeable) =>
  leavesAt + ride.ms + walkSeconds(ZONE_DETOUR * metersBetween(ride.variant.to, leg.to)) * SECOND_MS

/**
 * The next few ways to make an itinerary's rides for a rider who sets out at `fromMs` or later. None
 * is beaten by another that leaves later and arrives as soon.
 */
export const connectionsOf = (
  { legs }: Itinerary,
  scheduleOf: (leg: RideLeg) => Schedule | undefined,
  fromMs: number,
  count: number,
) => {
  const [first, ...later] = legs.flatMap((leg, index) => {
    if (!isRide(leg)) return []
    const schedule = scheduleOf(leg)
    const services = (schedule ? servicesOf(schedule) : []).filter(
      (each): each is Takeable => each.leavesAt >= fromMs && !each.disruption && each.ride !== null,
    )
    return { leg, services, walkToMs: walkMs(legs[index - 1]) }
  })
  if (!first) return []

  const goOn = ({ endsAt, services }: Connection, stage: typeof first): Connection | undefined => {
    const atStop = endsAt + stage.walkToMs
    const staysOn = services.at(-1)?.ride.continuesAs
    let best: Connection | undefined
    for (const service of stage.services) {
      const waitSec = (service.leavesAt - atStop) / SECOND_MS
      if (waitSec > MAX_CHANGE_WAIT_SEC || (best && service.leavesAt >= best.endsAt)) break
      if (waitSec < (service.tripId === staysOn ? 0 : CHANGE_MARGIN_SEC)) continue
      const next = { endsAt: reachedAt(stage.leg, service), services: [...services, service] }
      if (!best || next.endsAt < best.endsAt) best = next
    }
    return best
  }

  let found: Connection[] = []
  for (const service of first.services) {
    if (service.leavesAt > (found[count - 1]?.endsAt ?? Infinity)) break
    if (service.leavesAt - first.walkToMs < fromMs) continue
    const whole = later.reduce<Connection | undefined>((made, stage) => made && goOn(made, stage), {
      endsAt: reachedAt(first.leg, service),
      services: [service],
    })
    if (whole) found = [...found.filter(({ endsAt }) => endsAt < whole.endsAt), whole]
  }
  return found.slice(0, count)
}
