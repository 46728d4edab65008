import { metersBetween } from '@halfpast/contract/geo'

import { vertexAt, vertexUses, type WayPart, type WaySet } from './ways'

/** The part of a way between two junctions. */
export type Edge = WayPart & {
  lengthDm: number
  /** Shared by the edges that can be reached from this one. */
  patch: number
}

/** Patches this much smaller than the largest are scraps, such as a platform that no path joins. */
const SCRAP_SHARE = 0.01

export const endsOf = ({ way, first, last }: WayPart) =>
  [way.vertices[first]!, way.vertices[last]!] as const

const cutAtJunctions = (set: WaySet): Edge[] => {
  const uses = vertexUses(set)
  const edges: Edge[] = []
  for (const way of set.ways) {
    const { vertices } = way
    for (let first = 0, last = 1, meters = 0; last < vertices.length; last++) {
      meters += metersBetween(vertexAt(set, vertices[last - 1]!), vertexAt(set, vertices[last]!))
      if (uses[vertices[last]!] === 1 && last < vertices.length - 1) continue
      edges.push({ way, first, last, lengthDm: Math.max(1, Math.round(meters * 10)), patch: 0 })
      first = last
      meters = 0
    }
  }
  return edges
}

const markPatches = (edges: Edge[], vertexCount: number) => {
  const parent = new Uint32Array(vertexCount).map((_, vertex) => vertex)
  const rootOf = (vertex: number) => {
    let root = vertex
    while (parent[root] !== root) root = parent[root] = parent[parent[root]!]!
    return root
  }
  for (const edge of edges) {
    const [from, to] = endsOf(edge)
    parent[rootOf(from)] = rootOf(to)
  }
  for (const edge of edges) edge.patch = rootOf(endsOf(edge)[0])
}

/** Cuts ways into edges, and drops the scraps, on which a stop or a rider would be stranded. */
export const edgesOf = (set: WaySet): Edge[] => {
  const edges = cutAtJunctions(set)
  markPatches(edges, set.lat.length)

  const patchDm = new Float64Array(set.lat.length)
  for (const { patch, lengthDm } of edges) patchDm[patch]! += lengthDm
  const largestDm = patchDm.reduce((a, b) => Math.max(a, b), 0)
  return edges.filter(({ patch }) => patchDm[patch]! >= SCRAP_SHARE * largestDm)
}
