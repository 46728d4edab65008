import type { LatLon } from '@halfpast/contract/geo'

import type { LocatedAnchor } from './anchor'
import { pointAt, type StreetGraph, streetNameOf } from './graph'
import { dmAlongArc, dmByArc, dmTo, dmWithinEdge, searchStreets } from './search'

/** The part of a walk that lies on one edge. */
export type StreetStretch = { street: string | null; stairs: boolean; dm: number; points: LatLon[] }

/** An arc, or the part of it that starts or ends at an anchor. */
const stretchOf = (
  graph: StreetGraph,
  arc: number,
  { from, to }: { from?: LocatedAnchor; to?: LocatedAnchor } = {},
): StreetStretch => {
  const edge = arc >> 1
  const backwards = (arc & 1) === 1
  const [low, high] = backwards ? [to, from] : [from, to]
  const points = low ? [low.at] : []
  const end = high ? high.segment + 1 : graph.edgeFirstPoint[edge + 1]!
  for (let point = low ? low.segment + 1 : graph.edgeFirstPoint[edge]!; point < end; point++) {
    points.push(pointAt(graph, point))
  }
  if (high) points.push(high.at)
  if (backwards) points.reverse()

  const startDm = from ? dmAlongArc(graph, from, arc) : 0
  const endDm = to ? dmAlongArc(graph, to, arc) : graph.edgeLengthDm[edge]!
  const stairs = graph.edgeStairs[edge] === 1
  return { street: streetNameOf(graph, edge), stairs, dm: endDm - startDm, points }
}

/** The shortest way between two anchors on streets that meet. */
export const traceStreets = (
  graph: StreetGraph,
  from: LocatedAnchor,
  to: LocatedAnchor,
): StreetStretch[] => {
  const tree = searchStreets(graph, from, { goal: to })
  const shortest = dmTo(tree, to)
  const forwards = 2 * to.edge
  if (dmWithinEdge(from, to) === shortest) {
    return [stretchOf(graph, from.alongDm <= to.alongDm ? forwards : forwards + 1, { from, to })]
  }

  const arcBefore = (arc: number) => tree.viaArc[graph.arcStart[arc]!]!
  const lastArc = dmByArc(tree, to, forwards) === shortest ? forwards : forwards + 1
  const stretches = [stretchOf(graph, lastArc, { to })]
  let arc = arcBefore(lastArc)
  for (; arc >> 1 !== from.edge; arc = arcBefore(arc)) stretches.push(stretchOf(graph, arc))
  stretches.push(stretchOf(graph, arc, { from }))
  return stretches.toReversed()
}
