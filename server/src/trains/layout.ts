import { metersBetween, type LatLon } from '@halfpast/contract/geo'
import { CITY_CENTRE } from '@halfpast/contract/region'

/** A line's track as a tree of stations, in the order of the diagram's rows. */
export type Layout = {
  rows: { station: number; lane: number }[]
  /** Neighbouring stations as pairs of rows, the upper first. */
  links: [number, number][]
}

/** The main line, or a branch that leaves from just above or below a station of another track. */
type Track = { stations: number[]; fork?: { station: number; side: Side } }
type Side = 'above' | 'below'
type Locate = (station: number) => LatLon

/** Going by way of a station that lies on a stretch makes it at most this many times longer. */
const ON_THE_WAY_RATIO = 1.3

const rowsOf = (tracks: Track[], track: Track, lane: number): Layout['rows'] =>
  track.stations.flatMap((station) => {
    const branches = (side: Side) =>
      tracks
        .filter(({ fork }) => fork?.station === station && fork.side === side)
        .flatMap((branch) => rowsOf(tracks, branch, lane + 1))
    return [...branches('above'), { station, lane }, ...branches('below')]
  })

/**
 * The index at which a station fits into a track, or null if it lies off it. A train comes to it from
 * `anchor`, going towards `side`, and next meets the track at `rejoin`, if at all.
 */
const placeOn = (
  { stations }: Track,
  {
    station,
    anchor,
    rejoin,
    side,
  }: { station: number; anchor: number; rejoin?: number; side: Side },
  locate: Locate,
) => {
  const meters = (a: number, b: number) => metersBetween(locate(a), locate(b))
  const detour = (from: number, via: number, to: number) =>
    (meters(from, via) + meters(via, to)) / meters(from, to)

  const limit = rejoin ?? stations.at(side === 'below' ? -1 : 0)!
  const ends = [stations.indexOf(anchor), stations.indexOf(limit)]
  const places = [...stations.keys()]
    .slice(Math.min(...ends) + 1, Math.max(...ends) + 1)
    .map((index) => ({ index, ratio: detour(stations[index - 1]!, station, stations[index]!) }))
  if (rejoin === undefined)
    places.push({
      index: side === 'below' ? stations.length : 0,
      ratio: detour(anchor, limit, station),
    })

  const [best] = places.toSorted((a, b) => a.ratio - b.ratio)
  return best && (rejoin !== undefined || best.ratio <= ON_THE_WAY_RATIO) ? best.index : null
}

/** Adds the stations of one stopping pattern, given from top to bottom, to the tracks so far. */
const merge = (tracks: Track[], calls: number[], locate: Locate) => {
  const trackOf = (station: number) => tracks.find(({ stations }) => stations.includes(station))

  const grow = (path: number[], side: Side) => {
    for (const [step, station] of path.entries()) {
      if (trackOf(station)) continue
      const anchor = path[step - 1]!
      const track = trackOf(anchor)!
      const rejoin = path.slice(step).find((other) => track.stations.includes(other))
      const index = placeOn(track, { station, anchor, rejoin, side }, locate)
      if (index === null) tracks.push({ stations: [station], fork: { station: anchor, side } })
      else track.stations.splice(index, 0, station)
    }
  }

  const firstKnown = calls.findIndex(trackOf)
  grow(calls.slice(firstKnown), 'below')
  grow(calls.slice(0, firstKnown + 1).toReversed(), 'above')
}

const cityLast = (calls: number[], locate: Locate) => {
  const fromCity = (station: number) => metersBetween(locate(station), CITY_CENTRE)
  return fromCity(calls[0]!) < fromCity(calls.at(-1)!) ? calls.toReversed() : calls
}

/**
 * Works out the track from a line's stopping patterns, each a list of stations. No one train need
 * call at them all, so a station that the longest pattern skips is placed by where it lies.
 */
export const layOut = (patterns: number[][], locate: Locate): Layout => {
  const tracks: Track[] = []
  const allRows = () =>
    tracks.filter(({ fork }) => !fork).flatMap((track) => rowsOf(tracks, track, 0))
  const waiting = patterns.toSorted((a, b) => b.length - a.length)

  while (waiting.length > 0) {
    const placed = allRows().map(({ station }) => station)
    const knownRows = (calls: number[]) =>
      calls.map((station) => placed.indexOf(station)).filter((row) => row >= 0)
    const joining = waiting.findIndex((calls) => knownRows(calls).length > 0)
    const calls = waiting.splice(Math.max(joining, 0), 1)[0]!
    const known = knownRows(calls)

    if (known.length === 0) tracks.push({ stations: [...new Set(cityLast(calls, locate))] })
    else if (known.length === 1) merge(tracks, cityLast(calls, locate), locate)
    else merge(tracks, known[0]! > known.at(-1)! ? calls.toReversed() : calls, locate)
  }

  const rows = allRows()
  const rowOf = (station: number) => rows.findIndex((row) => row.station === station)
  const links = tracks.flatMap(({ stations, fork }) => {
    const joined = [...stations, ...(fork ? [fork.station] : [])]
      .map(rowOf)
      .toSorted((a, b) => a - b)
    return joined.slice(1).map((lower, index): [number, number] => [joined[index]!, lower])
  })
  return { rows, links }
}

/** The rows along the track from one row to another, both included. */
export const rowsBetween = (
  layout: Layout,
  from: number,
  to: number,
  cameFrom?: number,
): number[] => {
  if (from === to) return [to]
  for (const link of layout.links) {
    const next = link[0] === from ? link[1] : link[0]
    if (!link.includes(from) || next === cameFrom) continue
    const rest = rowsBetween(layout, next, to, from)
    if (rest.length > 0) return [from, ...rest]
  }
  return []
}
