import { metersBetween } from '@halfpast/contract/geo'
import type { JourneyEnd } from '@halfpast/contract/plan'
import { MAX_WALK_METERS, walkSeconds } from '@halfpast/contract/walk'

import type { StreetGraph } from '../streets/graph'
import {
  type Footpaths,
  linkStops,
  stopFootpaths,
  stopsWithinWalk,
  type WalkNetwork,
} from '../streets/stopWalks'
import { walkBetween } from '../streets/walk'
import { isServed } from '../timetable/stops'
import type { Timetable } from '../timetable/timetable'
import { sharedCopy } from '../workers/shared'
import type { Approach } from './search/question'
import { CHANGE_MARGIN_SEC, MAX_CHANGE_METERS } from './search/rules'
import type { Changes } from './search/schedule'

/** What the planner derives once from a timetable and the streets. */
export type Ground = { timetable: Timetable; walkNetwork: WalkNetwork; changes: Changes }

/** A place that names a stop further from it than this was saved before the stop moved. */
const AT_STOP_METERS = 300

const changesOf = (timetable: Timetable, footpaths: Footpaths): Changes => {
  const first = [0]
  const toStop: number[] = []
  const meters: number[] = []
  for (const stop of timetable.stops.keys()) {
    toStop.push(stop)
    meters.push(0)
    for (let path = footpaths.first[stop]!; path < footpaths.first[stop + 1]!; path++) {
      if (!isServed(timetable, stop) || !isServed(timetable, footpaths.toStop[path]!)) continue
      toStop.push(footpaths.toStop[path]!)
      meters.push(footpaths.meters[path]!)
    }
    first.push(toStop.length)
  }
  return {
    first: sharedCopy(Int32Array, first),
    toStop: sharedCopy(Int32Array, toStop),
    meters: sharedCopy(Int32Array, meters),
    seconds: sharedCopy(
      Int32Array,
      meters.map((walk) => walkSeconds(walk) + CHANGE_MARGIN_SEC),
    ),
  }
}

export const groundOf = (timetable: Timetable, streets: StreetGraph | null): Ground => {
  const walkNetwork = linkStops(streets, {
    lat: timetable.stops.map(({ lat }) => lat),
    lon: timetable.stops.map(({ lon }) => lon),
  })
  return {
    timetable,
    walkNetwork,
    changes: changesOf(timetable, stopFootpaths(walkNetwork, MAX_CHANGE_METERS)),
  }
}

/** The stops within a change of one, itself first, without the margin. */
export const walksFromStop = ({ first, toStop, meters }: Changes, from: number): Approach[] =>
  Array.from(meters.subarray(first[from], first[from + 1]), (walk, index) => ({
    stop: toStop[first[from]! + index]!,
    meters: walk,
    seconds: walkSeconds(walk),
  }))

/** The stops that a place is: the one it names, or all those of a station. */
export const stopsOfPlace = (timetable: Timetable, place: JourneyEnd) => {
  const stop = timetable.stops[timetable.stopIndexById.get(place.stopId ?? '') ?? -1]
  return stop && metersBetween(stop, place) <= AT_STOP_METERS ? stop.members : []
}

/** The stops that a rider can walk to from a place, or from which to it. */
export const approachesTo = ({ timetable, walkNetwork }: Ground, place: JourneyEnd): Approach[] => {
  const own = stopsOfPlace(timetable, place)
  const others = stopsWithinWalk(walkNetwork, place, MAX_WALK_METERS).filter(
    ({ stop }) => !own.includes(stop),
  )
  return [...own.map((stop) => ({ stop, meters: 0 })), ...others]
    .filter(({ stop }) => isServed(timetable, stop))
    .map(({ stop, meters }) => ({ stop, meters, seconds: walkSeconds(meters) }))
}

export const walkAllTheWay = ({ walkNetwork }: Ground, from: JourneyEnd, to: JourneyEnd) => {
  if (metersBetween(from, to) > MAX_WALK_METERS) return null
  const { meters } = walkBetween(walkNetwork.streets, from, to)
  return meters <= MAX_WALK_METERS ? { meters, seconds: walkSeconds(meters) } : null
}
