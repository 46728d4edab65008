import type { Itinerary, Leg } from '@halfpast/contract/plan'

import { xOf, type Axis } from '@/utils/plan/axis'

/** A leg on the shared axis, and what there is room to write on it. */
export interface Bar {
  leg: Leg
  left: number
  width: number
  showsIcon: boolean
  showsName: boolean
}

const ICON_ROOM = 17
const LETTER_WIDTH = 7.6
const NAME_PADDING = 6
const NARROWEST_RIDE = 6

export const barsOf = ({ legs }: Itinerary, axis: Axis): Bar[] =>
  legs.map((leg) => {
    const left = xOf(axis, Date.parse(leg.startAt))
    const width = xOf(axis, Date.parse(leg.endAt)) - left
    if (leg.kind === 'walk') return { left, leg, showsIcon: false, showsName: false, width }

    const nameRoom = leg.route.name.length * LETTER_WIDTH + NAME_PADDING
    const showsName = width >= nameRoom
    const showsIcon = width >= ICON_ROOM + (showsName ? nameRoom + NAME_PADDING : 0)
    return { left, leg, showsIcon, showsName, width: Math.max(NARROWEST_RIDE, width) }
  })

/** Whether a rider could not tell from the bars what to catch. A tram's icon says all that its name does. */
export const hidesARoute = (bars: Bar[]) =>
  bars.some(
    ({ leg, showsIcon, showsName }) =>
      leg.kind !== 'walk' && !showsName && !(leg.kind === 'tram' && showsIcon),
  )
