import { bearingBetween, pointBetween } from '@halfpast/contract/geo'

import { nearestSpot } from './anchor'
import type { Edge } from './edges'
import { type EdgeShapes, pointAt } from './graph'

/** From a footpath to the middle of the widest city street. */
const BESIDE_METERS = 22
const PARALLEL_DEGREES = 20

const bearingOf = (shapes: EdgeShapes, segment: number) =>
  bearingBetween(pointAt(shapes, segment), pointAt(shapes, segment + 1))

/** The name of the street that runs beside one segment of a footpath. */
const nameBeside = (shapes: EdgeShapes, edges: Edge[], segment: number) => {
  const bearing = bearingOf(shapes, segment)
  const middle = pointBetween(pointAt(shapes, segment), pointAt(shapes, segment + 1), 0.5)
  const spot = nearestSpot(shapes, middle, BESIDE_METERS, (edge, other) => {
    if (!edges[edge]!.way.name) return false
    const angle = Math.abs(bearingOf(shapes, other) - bearing) % 180
    return Math.min(angle, 180 - angle) < PARALLEL_DEGREES
  })
  return spot && edges[spot.edge]!.way.name
}

/**
 * The name that directions give each edge, or '' for none. OpenStreetMap draws a street's
 * footpaths as ways with no name, and "turn left onto Grote Street" serves better than "turn left".
 */
export const edgeNamesOf = (shapes: EdgeShapes, edges: Edge[]): string[] =>
  edges.map(({ way, first, last }, edge) => {
    if (way.name || !way.footpath) return way.name ?? ''
    const nameAt = (share: number) =>
      nameBeside(shapes, edges, shapes.edgeFirstPoint[edge]! + Math.floor(share * (last - first)))
    const name = nameAt(0.35)
    return name && name === nameAt(0.65) ? name : ''
  })
