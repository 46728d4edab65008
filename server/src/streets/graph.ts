import type { LatLon } from '@halfpast/contract/geo'

import { type SharedStrings, stringAt } from '../workers/sharedStrings'

/** Coordinates are stored as whole millionths of a degree, about 11 cm. */
export const UNITS_PER_DEGREE = 1e6

export const toUnits = (degrees: number): number => Math.round(degrees * UNITS_PER_DEGREE)

/** The ground covered by one unit of latitude, and of longitude at the region's southern edge, where it is least. */
export const DM_PER_LAT_UNIT = 1.11
export const DM_PER_LON_UNIT = 0.9

export type EdgeShapes = {
  /** The shape of edge e is the points `[edgeFirstPoint[e], edgeFirstPoint[e + 1])`. */
  edgeFirstPoint: Int32Array
  pointLat: Int32Array
  pointLon: Int32Array
  /** A Flatbush index of the edges' bounding boxes. */
  edgeIndex: Uint8Array
}

/**
 * The walkable streets: junctions ("nodes") joined by two-way stretches ("edges").
 * Every array lies on a SharedArrayBuffer, so posting the graph to a worker copies nothing.
 *
 * An "arc" is an edge in one direction: arc `2 * edge` runs along its points and `2 * edge + 1`
 * against them. Lengths are whole decimetres, so a walk measures the same whichever way it is found.
 */
export type StreetGraph = EdgeShapes & {
  /** The arcs that leave node n are `nodeArcs[nodeFirstArc[n] .. nodeFirstArc[n + 1])`. */
  nodeFirstArc: Int32Array
  nodeArcs: Uint32Array
  /** A point at each node. */
  nodePoint: Uint32Array
  /** The node at which each arc starts. It ends at `arcStart[arc ^ 1]`. */
  arcStart: Uint32Array
  edgeLengthDm: Uint32Array
  /** Edges with the same number here can be reached from one another. */
  edgePatch: Uint32Array
  /** 1 for a flight of steps. */
  edgeStairs: Uint8Array
  /** An index into `names`. A path with no name has the empty one. */
  edgeName: Uint32Array
  names: SharedStrings
}

export const pointAt = (graph: EdgeShapes, point: number): LatLon => ({
  lat: graph.pointLat[point]! / UNITS_PER_DEGREE,
  lon: graph.pointLon[point]! / UNITS_PER_DEGREE,
})

export const streetNameOf = (graph: StreetGraph, edge: number): string | null =>
  stringAt(graph.names, graph.edgeName[edge]!) || null
