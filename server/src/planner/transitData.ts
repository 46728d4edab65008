import { CHANGE_MARGIN_SEC } from '@halfpast/contract/change'
import { walkSeconds } from '@halfpast/contract/walk'

import type { StreetGraph } from '../streets/graph'
import { type Footpaths, linkStops, stopFootpaths, type WalkNetwork } from '../streets/stopWalks'
import { changeSeconds } from '../timetable/changes'
import { isReserved } from '../timetable/patterns'
import { isServed } from '../timetable/stops'
import type { Timetable } from '../timetable/timetable'
import { sharedCopy } from '../workers/shared'
import { type Indexes, indexesBelow } from './search/hour'
import { MAX_CHANGE_METERS, NEVER } from './search/rules'
import type { Changes } from './search/schedule'

/** A timetable, and the walks that the planner derives once from it and the streets. */
export type TransitData = { timetable: Timetable; walkNetwork: WalkNetwork; changes: Changes }

/** Longer than any period, which is how a change that the feed forbids is kept out. */
const FORBIDDEN_SEC = NEVER / 2

const changesOf = (timetable: Timetable, footpaths: Footpaths): Changes => {
  const isPublic = timetable.stops.map(
    ({ routes }, stop) =>
      isServed(timetable, stop) &&
      routes.some((route) => !isReserved(timetable.routes[route]!.kind)),
  )
  const first = [0]
  const toStop: number[] = []
  const meters: number[] = []
  const seconds: number[] = []
  const add = (from: number, to: number, walk: number) => {
    const feedSec = Math.max(changeSeconds(timetable, from, to), changeSeconds(timetable, to, from))
    toStop.push(to)
    meters.push(walk)
    seconds.push(Math.min(FORBIDDEN_SEC, Math.max(walkSeconds(walk) + CHANGE_MARGIN_SEC, feedSec)))
  }
  for (const stop of timetable.stops.keys()) {
    add(stop, stop, 0)
    for (let path = footpaths.first[stop]!; path < footpaths.first[stop + 1]!; path++) {
      const to = footpaths.toStop[path]!
      if (isPublic[stop] && isPublic[to]) add(stop, to, footpaths.meters[path]!)
    }
    first.push(toStop.length)
  }
  return {
    first: sharedCopy(Int32Array, first),
    toStop: sharedCopy<Indexes>(indexesBelow(timetable.stops.length), toStop),
    meters: sharedCopy(Int16Array, meters),
    seconds: sharedCopy(Int32Array, seconds),
  }
}

export const transitDataOf = (timetable: Timetable, streets: StreetGraph | null): TransitData => {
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
