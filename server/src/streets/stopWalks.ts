import { type LatLon, metersBetween } from '@halfpast/contract/geo'
import Flatbush from 'flatbush'

import { sharedCopy } from '../workers/shared'
import { type Anchor, anchorOf, itemsAround } from './anchor'
import { type StreetGraph, UNITS_PER_DEGREE } from './graph'
import { approximateMeters, metersByStreet, needsNoStreet, streetsJoin } from './measure'
import { dmTo, searchStreets } from './search'

const NO_EDGE = -1

/** Where each stop is. A stop is known by its position in these arrays. */
type StopPoints = { lat: ArrayLike<number>; lon: ArrayLike<number> }

/** Stops tied to the streets. Plain data over shared buffers: build it once per timetable. */
export type WalkNetwork = {
  streets: StreetGraph | null
  stopLat: Float64Array
  stopLon: Float64Array
  /** A Flatbush index of the stops. */
  stopIndex: Uint8Array
  /** Each stop's anchor, as edge, alongDm and offsetDm. The edge is `NO_EDGE` where no street covers it. */
  stopAnchors: Int32Array
}

type StopWalk = { stop: number; meters: number }

/** The footpaths from stop s are `[first[s], first[s + 1])`, shortest first. They are symmetric. */
export type Footpaths = { first: Uint32Array; toStop: Uint32Array; meters: Uint16Array }

export const linkStops = (streets: StreetGraph | null, stops: StopPoints): WalkNetwork => {
  const index = new Flatbush(stops.lat.length, 16, Float64Array, SharedArrayBuffer)
  const anchors: number[] = []
  for (let stop = 0; stop < stops.lat.length; stop++) {
    const point = { lat: stops.lat[stop]!, lon: stops.lon[stop]! }
    index.add(point.lon * UNITS_PER_DEGREE, point.lat * UNITS_PER_DEGREE)
    const anchor = streets && anchorOf(streets, point)
    anchors.push(anchor?.edge ?? NO_EDGE, anchor?.alongDm ?? 0, anchor?.offsetDm ?? 0)
  }
  index.finish()
  return {
    streets,
    stopLat: sharedCopy(Float64Array, stops.lat),
    stopLon: sharedCopy(Float64Array, stops.lon),
    stopIndex: new Uint8Array(index.data),
    stopAnchors: sharedCopy(Int32Array, anchors),
  }
}

const stopPoint = (network: WalkNetwork, stop: number): LatLon => ({
  lat: network.stopLat[stop]!,
  lon: network.stopLon[stop]!,
})

const stopAnchor = ({ stopAnchors }: WalkNetwork, stop: number): Anchor | null => {
  const edge = stopAnchors[3 * stop]!
  if (edge === NO_EDGE) return null
  return { edge, alongDm: stopAnchors[3 * stop + 1]!, offsetDm: stopAnchors[3 * stop + 2]! }
}

/** Every stop within a walk of the point, nearest first, at the whole metres that `walkBetween` gives. */
export const stopsWithinWalk = (
  network: WalkNetwork,
  point: LatLon,
  maxMeters: number,
): StopWalk[] => {
  const { streets } = network
  const source = streets && anchorOf(streets, point)
  const tree =
    source && searchStreets(streets, source, { limitDm: 10 * (maxMeters + 1) - source.offsetDm })

  const metersTo = (stop: number) => {
    const straight = metersBetween(point, stopPoint(network, stop))
    const target = stopAnchor(network, stop)
    if (!tree || !target || !streetsJoin(streets, source, target))
      return approximateMeters(straight)
    if (needsNoStreet(source, target, straight)) return Math.round(straight)
    return metersByStreet(source, target, dmTo(tree, target))
  }

  const walks: StopWalk[] = []
  for (const stop of itemsAround(network.stopIndex, point, maxMeters + 1)) {
    const meters = metersTo(stop)
    if (meters <= maxMeters) walks.push({ stop, meters })
  }
  return walks.toSorted((a, b) => a.meters - b.meters || a.stop - b.stop)
}

/** The walk from each stop to every other stop within the limit. */
export const stopFootpaths = (network: WalkNetwork, maxMeters: number): Footpaths => {
  const first = [0]
  const toStop: number[] = []
  const meters: number[] = []
  for (let from = 0; from < network.stopLat.length; from++) {
    for (const walk of stopsWithinWalk(network, stopPoint(network, from), maxMeters)) {
      if (walk.stop === from) continue
      toStop.push(walk.stop)
      meters.push(walk.meters)
    }
    first.push(toStop.length)
  }
  return {
    first: sharedCopy(Uint32Array, first),
    toStop: sharedCopy(Uint32Array, toStop),
    meters: sharedCopy(Uint16Array, meters),
  }
}
