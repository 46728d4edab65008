import type { RouteBadge } from '@halfpast/contract/network'
import type { Itinerary, Leg } from '@halfpast/contract/plan'

import { xOf, type Axis } from '@/utils/plan/axis'
import { ridesOf } from '@/utils/plan/options'

interface Extent {
  left: number
  width: number
}

/** A ride on the shared axis, and what there is room to write on it. */
export interface RideBar extends Extent {
  route: RouteBadge
  showsIcon: boolean
  showsName: boolean
}

const ICON_ROOM = 17
const CAPITAL_WIDTH = 8
const SMALL_LETTER_WIDTH = 6.8
const NAME_PADDING = 6
const NARROWEST_RIDE = 6
/** Parts two rides that follow at once, as when the rider stays aboard. */
const SEAM = 1

const nameRoom = ({ name }: RouteBadge) => {
  const capitals = name.replace(/[a-z ]/g, '').length
  return capitals * CAPITAL_WIDTH + (name.length - capitals) * SMALL_LETTER_WIDTH + NAME_PADDING
}

/** The names that do not fit their bars, set under them and nudged apart. A tram's icon is name enough. */
const captionsOf = (rides: RideBar[], axisWidth: number) => {
  const captions = rides
    .filter(
      ({ route, showsIcon, showsName }) => !showsName && !(route.mode === 'tram' && showsIcon),
    )
    .map(({ left, route, width }) => ({
      left: left + (width - nameRoom(route)) / 2,
      name: route.name,
      width: nameRoom(route),
    }))

  let edge = -NAME_PADDING
  for (const caption of captions) {
    caption.left = Math.max(caption.left, edge)
    edge = caption.left + caption.width
  }
  edge = axisWidth + NAME_PADDING
  for (const caption of [...captions].reverse()) {
    caption.left = Math.min(caption.left, edge - caption.width)
    edge = caption.left
  }
  return captions
}

export const barsOf = (option: Itinerary, axis: Axis) => {
  const extentOf = ({ endAt, startAt }: Leg): Extent => {
    const left = xOf(axis, Date.parse(startAt))
    return { left, width: xOf(axis, Date.parse(endAt)) - left }
  }
  const rides = ridesOf(option).map((ride): RideBar => {
    const { left, width } = extentOf(ride)
    const seam = ride.stayAboard ? SEAM : 0
    const showsName = width >= nameRoom(ride.route)
    const showsIcon = width >= ICON_ROOM + (showsName ? nameRoom(ride.route) + NAME_PADDING : 0)
    return {
      left: left + seam,
      route: ride.route,
      showsIcon,
      showsName,
      width: Math.max(NARROWEST_RIDE, width - seam),
    }
  })
  return {
    captions: captionsOf(rides, axis.width),
    rides,
    walks: option.legs.filter(({ kind }) => kind === 'walk').map(extentOf),
  }
}
