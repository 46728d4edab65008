import Flatbush from 'flatbush'

import { sharedCopy } from '../workers/shared'
import { shareStrings } from '../workers/sharedStrings'
import { type Edge, edgesOf, type Street } from './edges'
import { edgeNamesOf } from './footpathNames'
import { type EdgeShapes, type StreetGraph, toUnits } from './graph'

const shapesOf = (edges: Edge[]): EdgeShapes => {
  const index = new Flatbush(edges.length, 16, Int32Array, SharedArrayBuffer)
  const firstPoint = [0]
  const allLats: number[] = []
  const allLons: number[] = []
  for (const { street, first, last } of edges) {
    const points = street.points.slice(first, last + 1)
    const lats = points.map(({ lat }) => toUnits(lat))
    const lons = points.map(({ lon }) => toUnits(lon))
    index.add(Math.min(...lons), Math.min(...lats), Math.max(...lons), Math.max(...lats))
    allLats.push(...lats)
    firstPoint.push(allLons.push(...lons))
  }
  index.finish()
  return {
    edgeFirstPoint: sharedCopy(Uint32Array, firstPoint),
    pointLat: sharedCopy(Int32Array, allLats),
    pointLon: sharedCopy(Int32Array, allLons),
    edgeIndex: index.data,
  }
}

/** Gives each distinct value a number, in the order in which they first appear. */
const numberValues = <T>(values: T[]) => {
  const distinct = [...new Set(values)]
  const numberOf = new Map(distinct.map((value, i) => [value, i]))
  return { distinct, numbers: values.map((value) => numberOf.get(value)!) }
}

const nodesOf = (edges: Edge[], { edgeFirstPoint }: EdgeShapes) => {
  const { distinct, numbers: arcStart } = numberValues(
    edges.flatMap((edge) => [edge.fromJunction, edge.toJunction]),
  )
  const arcsByNode = distinct.map((): number[] => [])
  arcStart.forEach((node, arc) => arcsByNode[node]!.push(arc))

  let arcCount = 0
  const startPointOf = (arc: number) =>
    arc & 1 ? edgeFirstPoint[(arc >> 1) + 1]! - 1 : edgeFirstPoint[arc >> 1]!
  return {
    arcStart: sharedCopy(Uint32Array, arcStart),
    nodeFirstArc: sharedCopy(Uint32Array, [
      0,
      ...arcsByNode.map((arcs) => (arcCount += arcs.length)),
    ]),
    nodeArcs: sharedCopy(Uint32Array, arcsByNode.flat()),
    nodePoint: sharedCopy(
      Uint32Array,
      arcsByNode.map((arcs) => startPointOf(arcs[0]!)),
    ),
  }
}

export const streetGraphOf = (streets: Street[]): StreetGraph => {
  const edges = edgesOf(streets)
  if (edges.length === 0) throw new Error('It has no walkable streets in the supported area.')

  const shapes = shapesOf(edges)
  const names = numberValues(edgeNamesOf(shapes, edges))
  return {
    ...shapes,
    ...nodesOf(edges, shapes),
    edgeLengthDm: sharedCopy(
      Uint32Array,
      edges.map((edge) => edge.lengthDm),
    ),
    edgePatch: sharedCopy(
      Uint32Array,
      edges.map((edge) => edge.patch),
    ),
    edgeStairs: sharedCopy(
      Uint8Array,
      edges.map((edge) => (edge.street.stairs ? 1 : 0)),
    ),
    edgeName: sharedCopy(Uint32Array, names.numbers),
    names: shareStrings(names.distinct),
  }
}
