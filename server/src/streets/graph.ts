import type { LatLon } from '@halfpast/contract/geo'

/** Coordinates are stored as whole millionths of a degree, about 11 cm. */
export const UNITS_PER_DEGREE = 1e6

/**
 * The walkable streets: junctions ("nodes") joined by two-way stretches ("edges").
 * Every array lies on a SharedArrayBuffer, so posting the graph to a worker copies nothing.
 *
 * An "arc" is an edge in one direction: arc `2 * edge` runs along its points and `2 * edge + 1`
 * against them. Lengths are whole decimetres, so a walk measures the same whichever way it is found.
 */
export type StreetGraph = {
  /** The arcs that leave node n are `nodeArcs[nodeFirstArc[n] .. nodeFirstArc[n + 1])`. */
  nodeFirstArc: Uint32Array
  nodeArcs: Uint32Array
  /** The node at which each arc starts. It ends at `arcStart[arc ^ 1]`. */
  arcStart: Uint32Array
  edgeLengthDm: Uint32Array
  /** 1 for a flight of steps. */
  edgeStairs: Uint8Array
  /** An index into `nameStart`. Name 0 is empty. */
  edgeName: Uint32Array
  /** The shape of edge e is the points `[edgeFirstPoint[e], edgeFirstPoint[e + 1])`. */
  edgeFirstPoint: Uint32Array
  pointLat: Int32Array
  pointLon: Int32Array
  /** A Flatbush index of the edges' bounding boxes. */
  edgeIndex: SharedArrayBuffer
  /** Name i is the UTF-8 in `nameBytes[nameStart[i] .. nameStart[i + 1])`. */
  nameStart: Uint32Array
  nameBytes: Uint8Array
}

export const pointAt = (graph: StreetGraph, point: number): LatLon => ({
  lat: graph.pointLat[point]! / UNITS_PER_DEGREE,
  lon: graph.pointLon[point]! / UNITS_PER_DEGREE,
})

const utf8 = new TextDecoder()

export const streetNameOf = (graph: StreetGraph, edge: number): string | null => {
  const name = graph.edgeName[edge]!
  if (name === 0) return null
  return utf8.decode(graph.nameBytes.subarray(graph.nameStart[name], graph.nameStart[name + 1]))
}
