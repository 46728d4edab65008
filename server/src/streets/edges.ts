import { type LatLon, metersBetween } from '@halfpast/contract/geo'

import { toUnits } from './graph'

/** A way that can be walked in both directions. Streets meet only where they share a point. */
export type Street = {
  name?: string | null
  stairs?: boolean
  /** Made for walkers. With no name of its own, it takes that of a street it runs beside. */
  footpath?: boolean
  points: LatLon[]
}

/** The points `first` to `last` of a street, between two junctions. */
export type Edge = {
  street: Street
  first: number
  last: number
  fromJunction: number
  toJunction: number
  lengthDm: number
  /** Shared by the edges that can be reached from this one. */
  patch: number
}

/** Patches this much smaller than the largest are scraps, such as a platform that no path joins. */
const SCRAP_SHARE = 0.01

/** One exact number for a point. It repeats only every 67 degrees of longitude. */
const keyOf = ({ lat, lon }: LatLon) => toUnits(lat) * 2 ** 26 + (toUnits(lon) & (2 ** 26 - 1))

/** Numbers the points at which a street ends or meets another. */
const numberJunctions = (streets: Street[]): Map<number, number> => {
  const keys: number[] = []
  for (const { points } of streets) {
    for (const point of [points[0]!, ...points, points.at(-1)!]) keys.push(keyOf(point))
  }
  const junctions = new Map<number, number>()
  Float64Array.from(keys)
    .toSorted()
    .forEach((key, i, sorted) => {
      if (key === sorted[i + 1] && !junctions.has(key)) junctions.set(key, junctions.size)
    })
  return junctions
}

const cutAtJunctions = (street: Street, junctions: Map<number, number>): Edge[] => {
  const { points } = street
  const edges: Edge[] = []
  let first = 0
  let fromJunction = junctions.get(keyOf(points[0]!))!
  let meters = 0
  for (let last = 1; last < points.length; last++) {
    meters += metersBetween(points[last - 1]!, points[last]!)
    const toJunction = junctions.get(keyOf(points[last]!))
    if (toJunction === undefined) continue
    const lengthDm = Math.max(1, Math.round(meters * 10))
    edges.push({ street, first, last, fromJunction, toJunction, lengthDm, patch: 0 })
    ;[first, fromJunction, meters] = [last, toJunction, 0]
  }
  return edges
}

const markPatches = (edges: Edge[], junctionCount: number) => {
  const parent = Uint32Array.from({ length: junctionCount }, (_, junction) => junction)
  const rootOf = (junction: number) => {
    let root = junction
    while (parent[root] !== root) root = parent[root] = parent[parent[root]!]!
    return root
  }
  for (const edge of edges) parent[rootOf(edge.fromJunction)] = rootOf(edge.toJunction)
  for (const edge of edges) edge.patch = rootOf(edge.fromJunction)
}

/** Cuts streets into edges, and drops the scraps, on which a stop or a rider would be stranded. */
export const edgesOf = (allStreets: Street[]): Edge[] => {
  const streets = allStreets.filter(({ points }) => points.length > 1)
  const junctions = numberJunctions(streets)
  const edges = streets.flatMap((street) => cutAtJunctions(street, junctions))
  markPatches(edges, junctions.size)

  const patchDm = new Float64Array(junctions.size)
  for (const { patch, lengthDm } of edges) patchDm[patch]! += lengthDm
  const largestDm = patchDm.reduce((a, b) => Math.max(a, b), 0)
  return edges.filter(({ patch }) => patchDm[patch]! >= SCRAP_SHARE * largestDm)
}
