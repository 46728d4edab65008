import type { Anchor } from './anchor'
import type { StreetGraph } from './graph'

/** How much longer than the straight line a walk usually is. */
const DETOUR_FACTOR = 1.3

export const approximateMeters = (straightMeters: number): number =>
  Math.round(straightMeters * DETOUR_FACTOR)

/** Streets cover a walk when both its ends are anchored, to streets that meet. */
export const streetsJoin = (graph: StreetGraph, a: Anchor, b: Anchor): boolean =>
  graph.edgePatch[a.edge] === graph.edgePatch[b.edge]

/** Two points nearer to each other than to the street, such as two zones of an interchange, need no street. */
export const needsNoStreet = (a: Anchor, b: Anchor, straightMeters: number): boolean =>
  straightMeters * 10 <= Math.max(a.offsetDm, b.offsetDm)

export const metersByStreet = (a: Anchor, b: Anchor, streetDm: number): number =>
  Math.round((a.offsetDm + streetDm + b.offsetDm) / 10)
