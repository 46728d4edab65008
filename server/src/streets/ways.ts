import type { LatLon } from '@halfpast/contract/geo'
import Flatbush from 'flatbush'

import { startsOf } from '../timetable/gtfs/columns'
import { sharedArray } from '../workers/shared'
import { type EdgeShapes, UNITS_PER_DEGREE } from './graph'

export type WayFacts = {
  name?: string | null
  stairs?: boolean
  /** Made for walkers. With no name of its own, it takes that of a street it runs beside. */
  footpath?: boolean
  /** On a bridge or in a tunnel. */
  offGround?: boolean
}

/** A line that can be walked in both directions. Ways meet only where they share a vertex. */
export type Way = WayFacts & { vertices: number[] }

/** What a graph is built from. `lat` and `lon` place each vertex, in the graph's units. */
export type WaySet = { ways: Way[]; lat: number[]; lon: number[] }

/** The vertices of a way from position `first` to position `last`. */
export type WayPart = { way: Way; first: number; last: number }

export const vertexAt = ({ lat, lon }: WaySet, vertex: number): LatLon => ({
  lat: lat[vertex]! / UNITS_PER_DEGREE,
  lon: lon[vertex]! / UNITS_PER_DEGREE,
})

/** How many times each vertex occurs in the ways. */
export const vertexUses = ({ ways, lat }: WaySet): Uint16Array => {
  const uses = new Uint16Array(lat.length)
  for (const { vertices } of ways) for (const vertex of vertices) uses[vertex]!++
  return uses
}

export const shapesOf = ({ lat, lon }: WaySet, parts: WayPart[]): EdgeShapes => {
  const edgeFirstPoint = startsOf(parts.map(({ first, last }) => last - first + 1))
  const pointLat = sharedArray(Int32Array, edgeFirstPoint.at(-1)!)
  const pointLon = sharedArray(Int32Array, pointLat.length)
  const index = new Flatbush(parts.length, 16, Int32Array, SharedArrayBuffer)

  parts.forEach(({ way, first, last }, part) => {
    const vertices = way.vertices.slice(first, last + 1)
    const lats = vertices.map((vertex) => lat[vertex]!)
    const lons = vertices.map((vertex) => lon[vertex]!)
    pointLat.set(lats, edgeFirstPoint[part])
    pointLon.set(lons, edgeFirstPoint[part])
    index.add(Math.min(...lons), Math.min(...lats), Math.max(...lons), Math.max(...lats))
  })
  index.finish()
  return { edgeFirstPoint, pointLat, pointLon, edgeIndex: new Uint8Array(index.data) }
}
