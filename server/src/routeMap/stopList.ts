import { metersBetween, type LatLon } from '@halfpast/contract/geo'

import type { Boarding } from '../timetable/calls'

/** A place in a route's list of stops, with the call of each pattern that is made there. */
export type Row = { stop: number; branch: number; calls: Boarding[] }

type Geometry = {
  locate: (stop: number) => LatLon
  /** Whether the first pattern goes past a stop, calling or not. */
  isOnMainWay: (stop: number) => boolean
}

/** For each stop, its row in the longest sequence that the two lists share, if it has one. */
const align = (rows: Row[], stops: number[]) => {
  const shared = Array.from({ length: rows.length + 1 }, () => new Uint16Array(stops.length + 1))
  for (let row = rows.length - 1; row >= 0; row--) {
    for (let call = stops.length - 1; call >= 0; call--) {
      shared[row]![call] =
        rows[row]!.stop === stops[call]
          ? shared[row + 1]![call + 1]! + 1
          : Math.max(shared[row + 1]![call]!, shared[row]![call + 1]!)
    }
  }
  const matches = stops.map((): Row | undefined => undefined)
  for (let row = 0, call = 0; row < rows.length && call < stops.length;) {
    if (rows[row]!.stop === stops[call]) matches[call++] = rows[row++]
    else if (shared[row + 1]![call]! >= shared[row]![call + 1]!) row++
    else call++
  }
  return matches
}

/** The index, from `first` to `last`, at which a stop lengthens the way least. */
const handiestIndex = (
  rows: Row[],
  stop: number,
  first: number,
  last: number,
  geometry: Geometry,
) => {
  const meters = (from?: number, to?: number) =>
    from === undefined || to === undefined
      ? 0
      : metersBetween(geometry.locate(from), geometry.locate(to))
  const detour = (index: number) => {
    const [above, below] = [rows[index - 1]?.stop, rows[index]?.stop]
    return meters(above, stop) + meters(stop, below) - meters(above, below)
  }
  let best = first
  for (let index = first + 1; index <= last; index++) if (detour(index) < detour(best)) best = index
  return best
}

/** Lists the stops that a pattern makes between two rows. Either is absent at an end of the pattern. */
const insert = (rows: Row[], added: Row[], [from, to]: (Row | undefined)[], geometry: Geometry) => {
  let first = from ? rows.indexOf(from) + 1 : 0
  const last = () => (to ? rows.indexOf(to) : rows.length)
  if ((from ?? to) && added.every(({ stop }) => geometry.isOnMainWay(stop))) {
    for (const row of added) {
      const index = handiestIndex(rows, row.stop, first, last(), geometry)
      rows.splice(index, 0, { ...row, branch: 0 })
      first = index + 1
    }
  } else rows.splice(from ? first : last(), 0, ...added)
}

/**
 * One list down which each of some patterns runs. The first is the main way. A stop that it only
 * passes takes its place along it, and stops off it stay together where their branch joins.
 */
export const listStops = (patterns: { pattern: number; stops: number[] }[], geometry: Geometry) => {
  const rows: Row[] = []
  for (const [branch, { pattern, stops }] of patterns.entries()) {
    let previous: Row | undefined
    const added: Row[] = []
    for (const [board, match] of align(rows, stops).entries()) {
      if (match) {
        insert(rows, added.splice(0), [previous, match], geometry)
        match.calls.push({ pattern, board })
        previous = match
      } else added.push({ stop: stops[board]!, branch, calls: [{ pattern, board }] })
    }
    insert(rows, added, [previous], geometry)
  }
  return rows
}
