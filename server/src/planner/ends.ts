import { metersBetween } from '@halfpast/contract/geo'
import type { JourneyEnd } from '@halfpast/contract/plan'
import { MAX_WALK_METERS, walkSeconds } from '@halfpast/contract/walk'

import { stopsWithinWalk } from '../streets/stopWalks'
import { walkBetween } from '../streets/walk'
import { isServed } from '../timetable/stops'
import type { Timetable } from '../timetable/timetable'
import type { Changes, EndWalk } from './search/schedule'
import type { TransitData } from './transitData'

/** The walks at the two ends of a journey. */
export type Ends = {
  access: EndWalk[]
  egress: EndWalk[]
  /** The walk all the way, if it is short enough. */
  directMeters: number | null
  /** The same, if it is too long to offer but not too long to put a ride to shame. */
  longWalkMeters: number | null
}

/** A place that names a stop further from it than this was saved before the stop moved. */
const AT_STOP_METERS = 300

const LONG_WALK_METERS = 4500

/** Ends further apart than this in a straight line are seldom within that, and are not traced. */
const TRACED_METERS = 3500

const endWalkOf = (stop: number, meters: number): EndWalk => ({
  stop,
  meters,
  seconds: walkSeconds(meters),
})

/** The stops within a change of one, itself first, without the margin. */
export const walksFromStop = ({ first, toStop, meters }: Changes, from: number) =>
  Array.from(meters.subarray(first[from], first[from + 1]), (walk, index) =>
    endWalkOf(toStop[first[from]! + index]!, walk),
  )

/** The stops of a station, for a rider who is brought to it or fetched from it. */
export const walksAtStation = ({ stops }: Timetable, station: number) =>
  stops[station]!.members.map((stop) => endWalkOf(stop, 0))

/** The stops that a place is: the one it names, or all those of a station. */
export const stopsOfPlace = (timetable: Timetable, place: JourneyEnd) => {
  const stop = timetable.stops[timetable.stopIndexById.get(place.stopId ?? '') ?? -1]
  return stop && metersBetween(stop, place) <= AT_STOP_METERS ? stop.members : []
}

/** The stops that a rider can walk to from a place, or from which to it. */
const walksFromPlace = ({ timetable, walkNetwork }: TransitData, place: JourneyEnd) => {
  const own = stopsOfPlace(timetable, place)
  const others = stopsWithinWalk(walkNetwork, place, MAX_WALK_METERS).filter(
    ({ stop }) => !own.includes(stop),
  )
  return [...own.map((stop) => ({ stop, meters: 0 })), ...others]
    .filter(({ stop }) => isServed(timetable, stop))
    .map(({ stop, meters }) => endWalkOf(stop, meters))
}

export const endsOf = (transit: TransitData, origin: JourneyEnd, destination: JourneyEnd): Ends => {
  const meters =
    metersBetween(origin, destination) > TRACED_METERS
      ? Infinity
      : walkBetween(transit.walkNetwork.streets, origin, destination).meters
  return {
    access: walksFromPlace(transit, origin),
    egress: walksFromPlace(transit, destination),
    directMeters: meters <= MAX_WALK_METERS ? meters : null,
    longWalkMeters: meters > MAX_WALK_METERS && meters <= LONG_WALK_METERS ? meters : null,
  }
}
