import FlatQueue from 'flatqueue'

import type { Anchor, LocatedAnchor } from './anchor'
import { DM_PER_LAT_UNIT, DM_PER_LON_UNIT, type StreetGraph, UNITS_PER_DEGREE } from './graph'

const UNREACHED = 0x3fffffff

/** The shortest ways out from one anchor. It is valid until the next search on this thread. */
type SearchTree = {
  graph: StreetGraph
  source: Anchor
  /** From the source to each node, or `UNREACHED`. */
  distanceDm: Int32Array
  /** The arc by which each node was reached. For the two first nodes it is an arc of the source's edge. */
  viaArc: Uint32Array
}

// Searches are synchronous, so one thread needs only one set of working arrays.
const queue = new FlatQueue<number>()
const touched: number[] = []
let scratch = { distanceDm: new Int32Array(0), viaArc: new Uint32Array(0) }

const cleanScratch = (nodeCount: number) => {
  for (const node of touched) scratch.distanceDm[node] = UNREACHED
  touched.length = 0
  queue.clear()
  if (scratch.viaArc.length < nodeCount) {
    scratch = {
      distanceDm: new Int32Array(nodeCount).fill(UNREACHED),
      viaArc: new Uint32Array(nodeCount),
    }
  }
  return scratch
}

/** How far along `arc`, one of the anchor's two, the anchor lies. */
export const dmAlongArc = (graph: StreetGraph, anchor: Anchor, arc: number): number =>
  arc & 1 ? graph.edgeLengthDm[anchor.edge]! - anchor.alongDm : anchor.alongDm

/** The length of the tree's way to `target` that ends along `arc`. */
export const dmByArc = (tree: SearchTree, target: Anchor, arc: number): number =>
  tree.distanceDm[tree.graph.arcStart[arc]!]! + dmAlongArc(tree.graph, target, arc)

/** The length of a way that never leaves the edge on which both anchors lie. */
export const dmWithinEdge = (source: Anchor, target: Anchor): number =>
  source.edge === target.edge ? Math.abs(source.alongDm - target.alongDm) : UNREACHED

/** The distance along streets from the tree's source to an anchor. It is huge beyond the search's reach. */
export const dmTo = (tree: SearchTree, target: Anchor): number =>
  Math.min(
    dmWithinEdge(tree.source, target),
    dmByArc(tree, target, 2 * target.edge),
    dmByArc(tree, target, 2 * target.edge + 1),
  )

/** Dijkstra's search out to `limitDm`, or, given a goal, A* until the shortest way to it is known. */
export const searchStreets = (
  graph: StreetGraph,
  source: Anchor,
  { limitDm = UNREACHED, goal }: { limitDm?: number; goal?: LocatedAnchor },
): SearchTree => {
  const { nodeFirstArc, nodeArcs, nodePoint, arcStart, edgeLengthDm, pointLat, pointLon } = graph
  const { distanceDm, viaArc } = cleanScratch(nodePoint.length)
  const tree = { graph, source, distanceDm, viaArc }

  const leastDmLeft = (node: number) => {
    if (!goal) return 0
    const dx = (pointLon[nodePoint[node]!]! - goal.at.lon * UNITS_PER_DEGREE) * DM_PER_LON_UNIT
    const dy = (pointLat[nodePoint[node]!]! - goal.at.lat * UNITS_PER_DEGREE) * DM_PER_LAT_UNIT
    // A* is exact only if this never overestimates, whatever the rounding of the goal's `alongDm`.
    return Math.floor(0.99 * Math.sqrt(dx * dx + dy * dy))
  }

  const reach = (arc: number, dm: number) => {
    const node = arcStart[arc ^ 1]!
    if (dm >= distanceDm[node]! || dm > limitDm) return
    if (distanceDm[node] === UNREACHED) touched.push(node)
    distanceDm[node] = dm
    viaArc[node] = arc
    queue.push(node, dm + leastDmLeft(node))
  }

  reach(2 * source.edge, edgeLengthDm[source.edge]! - source.alongDm)
  reach(2 * source.edge + 1, source.alongDm)

  while (queue.length > 0) {
    const least = queue.peekValue()!
    if (goal && least >= dmTo(tree, goal)) break
    const node = queue.pop()!
    const dm = distanceDm[node]!
    if (least > dm + leastDmLeft(node)) continue
    for (let i = nodeFirstArc[node]!, end = nodeFirstArc[node + 1]!; i < end; i++) {
      const arc = nodeArcs[i]!
      reach(arc, dm + edgeLengthDm[arc >> 1]!)
    }
  }
  return tree
}
