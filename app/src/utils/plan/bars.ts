import type { RouteBadge } from '@halfpast/contract/network'
import { isRide, type Itinerary } from '@halfpast/contract/plan'

import { xOf, type Axis } from '@/utils/plan/axis'

interface Extent {
  left: number
  right: number
  /** The width below which it may not be squeezed. */
  least: number
}

const ICON_ROOM = 23
const CAPITAL_WIDTH = 8.4
const SMALL_LETTER_WIDTH = 6.8
const NAME_PADDING = 9
const SHORTEST_WALK = 12
/** Parts two rides that follow at once, as when the rider stays aboard. */
const SEAM = 2

const nameRoom = ({ name }: RouteBadge) => {
  const capitals = name.replace(/[a-z ]/g, '').length
  return capitals * CAPITAL_WIDTH + (name.length - capitals) * SMALL_LETTER_WIDTH + NAME_PADDING
}

const pushRight = (extents: Extent[]) => {
  let edge = 0
  for (const extent of extents) {
    extent.left = Math.max(extent.left, edge)
    edge = extent.right = Math.max(extent.right, extent.left + extent.least)
  }
}

const pushLeft = (extents: Extent[], end: number) => {
  let edge = end
  for (const extent of [...extents].reverse()) {
    extent.right = Math.min(extent.right, edge)
    edge = extent.left = Math.min(extent.left, extent.right - extent.least)
  }
}

/**
 * An option's legs on the shared axis. A ride too short for its name takes room from the waits and
 * longer legs beside it, so that the option still ends where it arrives.
 */
export const barsOf = ({ arriveAt, legs }: Itinerary, axis: Axis) => {
  const xAt = (instant: string) => xOf(axis, Date.parse(instant))
  const extents = legs.map((leg) => {
    const [left, right] = [xAt(leg.startAt), xAt(leg.endAt)]
    const route = isRide(leg) ? leg.route : null
    const least = route ? nameRoom(route) + SEAM : Math.min(right - left, SHORTEST_WALK)
    return { least, left, right, route }
  })
  pushRight(extents)
  pushLeft(extents, xAt(arriveAt))
  pushRight(extents)

  return extents.map(({ least, left, right, route }) => ({
    left,
    route,
    showsIcon: route !== null && route.mode !== 'bus' && right - left >= least + ICON_ROOM,
    width: right - left - (route ? SEAM : 0),
  }))
}

export type Bar = ReturnType<typeof barsOf>[number]
