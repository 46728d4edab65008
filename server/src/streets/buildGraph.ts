import { groupRows } from '../timetable/gtfs/columns'
import { sharedArray, sharedCopy } from '../workers/shared'
import { shareStrings } from '../workers/sharedStrings'
import { type Edge, edgesOf, endsOf } from './edges'
import { edgeNamesOf } from './footpathNames'
import { closeGaps } from './gaps'
import type { EdgeShapes, StreetGraph } from './graph'
import { shapesOf, type WaySet } from './ways'

/** Gives each distinct value a number, in the order in which they first appear. */
const numbering = <Value>() => {
  const numbers = new Map<Value, number>()
  const numberOf = (value: Value) => numbers.get(value) ?? numbers.set(value, numbers.size).size - 1
  return { numbers, numberOf }
}

const nodesOf = (edges: Edge[], { edgeFirstPoint }: EdgeShapes) => {
  const { numbers, numberOf } = numbering<number>()
  const arcStart = sharedArray(Uint32Array, 2 * edges.length)
  edges.forEach((edge, i) => arcStart.set(endsOf(edge).map(numberOf), 2 * i))

  const nodePoint = sharedArray(Uint32Array, numbers.size)
  arcStart.forEach((node, arc) => {
    nodePoint[node] = arc & 1 ? edgeFirstPoint[(arc >> 1) + 1]! - 1 : edgeFirstPoint[arc >> 1]!
  })
  const { first, rows } = groupRows(arcStart, numbers.size)
  return { arcStart, nodePoint, nodeFirstArc: first, nodeArcs: sharedCopy(Uint32Array, rows) }
}

export const graphOfWays = (set: WaySet): StreetGraph => {
  if (set.ways.length === 0) throw new Error('it has no walkable streets in the supported area')
  closeGaps(set)
  const edges = edgesOf(set)
  const shapes = shapesOf(set, edges)
  const names = numbering<string>()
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
      edges.map((edge) => (edge.way.stairs ? 1 : 0)),
    ),
    edgeName: sharedCopy(Uint32Array, edgeNamesOf(shapes, edges).map(names.numberOf)),
    names: shareStrings([...names.numbers.keys()]),
  }
}
