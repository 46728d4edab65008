import { type LatLon, metersBetween } from '@halfpast/contract/geo'
import { MAX_WALK_METERS } from '@halfpast/contract/walk'

import { faceCommute, type Sighting } from '@/utils/facing'
import { directed, type SavedRoute } from '@/utils/saved/savedRoute'

/** More would bury the nearby stops. */
const MOST_COMMUTES = 3
const SAME_END_METERS = 400

type Ends = Record<'from' | 'to', LatLon>

/** A route's `facing` for a rider at a position. It is the same object when nothing changes. */
export const facingAt = (route: SavedRoute, position: Sighting, nowMs: number) => {
  const { facing } = route
  const { destination: to, origin: from } = directed(route, facing.isReturn)
  const move = faceCommute({ from, to, ...facing }, position, nowMs)
  if (move === 'keep') return facing
  return { isReturn: facing.isReturn !== (move === 'turn'), settledAtMs: nowMs }
}

const metersToEnd = ({ from, to }: Ends, point: LatLon) =>
  Math.min(metersBetween(point, from), metersBetween(point, to))

const goesBetween = (commute: Ends, from: LatLon, to: LatLon) =>
  Math.max(metersBetween(commute.from, from), metersBetween(commute.to, to)) <= SAME_END_METERS

const linksSamePlaces = (commute: Ends, { from, to }: Ends) =>
  goesBetween(commute, from, to) || goesBetween(commute, to, from)

/** Each route as it faces. A way back that the rider has saved too is `shown` as that route. */
export const routeCommutes = (routes: SavedRoute[], position: Sighting, nowMs: number) =>
  routes.map((saved) => {
    const route = directed(saved, facingAt(saved, position, nowMs).isReturn)
    const ends = { from: route.origin, to: route.destination }
    const mirror =
      route.isReturn &&
      routes.find((other) => other !== saved && goesBetween(ends, other.origin, other.destination))
    return { ...ends, route, shown: mirror ? directed(mirror, false) : route }
  })

/**
 * The commutes with an end within a walk of the rider, in their given order but with those whose end
 * is right here first. Of two between the same places, the first stands for both.
 */
export const commutesNear = <Commute extends Ends>(commutes: Commute[], position: LatLon) => {
  const isFurther = (commute: Ends) => Number(metersToEnd(commute, position) > SAME_END_METERS)
  return commutes
    .filter((commute) => metersToEnd(commute, position) <= MAX_WALK_METERS)
    .filter((commute, _, near) => near.find((other) => linksSamePlaces(commute, other)) === commute)
    .sort((a, b) => isFurther(a) - isFurther(b))
    .slice(0, MOST_COMMUTES)
}
