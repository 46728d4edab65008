import type { Mode } from '@halfpast/contract/network'
import { inCity } from '@halfpast/contract/region'

import { sharedArray, sharedCopy } from '../../workers/shared'
import { patternsAt } from '../calls'
import { isReserved } from '../patterns'
import { CallFlag, type Calls, type Timetable, type TimetableStop } from '../timetable'
import { groupRows, startsOf } from './columns'
import type { PatternDraft } from './groupPatterns'
import { packShapes } from './packShapes'
import type { Path } from './readShapes'
import type { StopTimeRows } from './readStopTimes'

const MODES_BY_RANK: Mode[] = ['train', 'tram', 'ferry']

export const packPatterns = (
  drafts: PatternDraft[],
  paths: Map<string, Path>,
  stopTimes: StopTimeRows,
  stops: TimetableStop[],
): Pick<Timetable, 'patterns' | 'calls' | 'callsAtStop' | 'stopHeadsigns' | 'shapes'> => {
  const { shapes, placements } = packShapes(drafts, paths, stopTimes, stops)
  const firstCall = startsOf(drafts.map(({ rows }) => rows.length))
  const callCount = firstCall.at(-1)!
  const calls: Calls = {
    pattern: sharedArray(Int32Array, callCount),
    stop: sharedArray(Int32Array, callCount),
    flags: sharedArray(Uint8Array, callCount),
    meters: sharedCopy(
      Float32Array,
      placements.flatMap(({ meters }) => meters),
    ),
  }
  const stopHeadsigns = new Map<number, string>()
  for (const [pattern, { rows }] of drafts.entries()) {
    let reachesCity = false
    for (let position = rows.length - 1; position >= 0; position--) {
      const row = rows[position]!
      const call = firstCall[pattern]! + position
      const isInCity = inCity(stops[stopTimes.stop[row]!]!)
      calls.pattern[call] = pattern
      calls.stop[call] = stopTimes.stop[row]!
      calls.flags[call] =
        stopTimes.flags[row]! | (reachesCity && !isInCity ? CallFlag.cityAhead : 0)
      reachesCity ||= isInCity
      const headsign = stopTimes.headsigns.get(row)
      if (headsign) stopHeadsigns.set(call, headsign)
    }
  }
  const byStop = groupRows(calls.stop, stops.length)
  return {
    shapes,
    calls,
    stopHeadsigns,
    callsAtStop: { first: byStop.first, call: sharedCopy(Int32Array, byStop.rows) },
    patterns: {
      count: drafts.length,
      route: sharedCopy(
        Int32Array,
        drafts.map(({ route }) => route),
      ),
      shape: sharedCopy(
        Int32Array,
        placements.map(({ shape }) => shape),
      ),
      firstCall,
      firstTrip: startsOf(drafts.map(({ trips }) => trips.length)),
    },
  }
}

/** Gives each stop its mode and its routes: those open to everyone first, each part in natural order of name. */
export const noteRoutesAtStops = (timetable: Timetable) => {
  const { stops, routes, patterns } = timetable
  const collator = new Intl.Collator('en-AU', { numeric: true })
  const isClosed = (route: number) => Number(isReserved(routes[route]!.kind))
  for (const [index, stop] of stops.entries()) {
    const calling = new Set(
      patternsAt(timetable, index).map(({ pattern }) => patterns.route[pattern]!),
    )
    stop.routes = [...calling].toSorted(
      (a, b) => isClosed(a) - isClosed(b) || collator.compare(routes[a]!.name, routes[b]!.name),
    )
    stop.mode =
      MODES_BY_RANK.find((mode) => stop.routes.some((route) => routes[route]!.mode === mode)) ??
      'bus'
  }
}
