import { type LatLon, metersBetween } from '@halfpast/contract/geo'

import type { StreetGraph } from './graph'

/** Where each stop is. A stop is known by its position in these arrays. */
export type StopPoints = { lat: ArrayLike<number>; lon: ArrayLike<number> }

/** Stops tied to the streets. Plain data over shared buffers: build it once per timetable. */
export type WalkNetwork = {
  streets: StreetGraph | null
  stopLat: Float64Array
  stopLon: Float64Array
}

export type StopWalk = { stop: number; meters: number }

/** The footpaths from stop s are `[first[s], first[s + 1])`, shortest first. They are symmetric. */
export type Footpaths = { first: Uint32Array; toStop: Uint32Array; meters: Uint16Array }

export const linkStops = (streets: StreetGraph | null, stops: StopPoints): WalkNetwork => ({
  streets,
  stopLat: Float64Array.from(stops.lat),
  stopLon: Float64Array.from(stops.lon),
})

/** Every stop within a walk of the point, nearest first, at the whole metres that `walkBetween` gives. */
export const stopsWithinWalk = (
  network: WalkNetwork,
  point: LatLon,
  maxMeters: number,
): StopWalk[] => {
  const walks: StopWalk[] = []
  network.stopLat.forEach((lat, stop) => {
    if (Math.abs(lat - point.lat) * 111_000 > maxMeters) return
    const meters = Math.round(1.3 * metersBetween(point, { lat, lon: network.stopLon[stop]! }))
    if (meters <= maxMeters) walks.push({ stop, meters })
  })
  return walks.toSorted((a, b) => a.meters - b.meters)
}

/** The walk from each stop to every other stop within the limit. */
export const stopFootpaths = (network: WalkNetwork, maxMeters: number): Footpaths => {
  const first = [0]
  const all: StopWalk[] = []
  network.stopLat.forEach((lat, from) => {
    const walks = stopsWithinWalk(network, { lat, lon: network.stopLon[from]! }, maxMeters)
    first.push(all.push(...walks.filter(({ stop }) => stop !== from)))
  })
  return {
    first: Uint32Array.from(first),
    toStop: Uint32Array.from(all, ({ stop }) => stop),
    meters: Uint16Array.from(all, ({ meters }) => meters),
  }
}
