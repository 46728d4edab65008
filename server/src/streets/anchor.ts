import { type LatLon, metersBetween, pointBetween } from '@halfpast/contract/geo'
import Flatbush from 'flatbush'

import { derived } from '../util/derived'
import {
  DM_PER_LAT_UNIT,
  DM_PER_LON_UNIT,
  type EdgeShapes,
  pointAt,
  type StreetGraph,
  UNITS_PER_DEGREE,
} from './graph'

/** Streets cover a point when one passes this near it. */
const COVER_METERS = 300
/** Nearly every point is this near a street, and a small box is much quicker to search. */
const USUAL_METERS = 40

/** The nearest spot on a street: `fraction` of the way from the point `segment` to the next one. */
type StreetSpot = { edge: number; segment: number; fraction: number }

/** Where a point joins the streets. */
export type Anchor = {
  edge: number
  /** From the start of the edge. */
  alongDm: number
  /** Between the point and the street. */
  offsetDm: number
}

export type LocatedAnchor = Anchor & { segment: number; at: LatLon }

/** Opens a Flatbush index that lies on a shared buffer, once per thread. */
const openIndex = derived(({ buffer }: Uint8Array) => Flatbush.from(buffer))

/** The items of an index in graph units whose boxes come within `meters` of a point, and a few more. */
export const itemsAround = (index: Uint8Array, point: LatLon, meters: number): number[] => {
  const x = point.lon * UNITS_PER_DEGREE
  const y = point.lat * UNITS_PER_DEGREE
  const halfWidth = (meters * 10) / DM_PER_LON_UNIT
  const halfHeight = (meters * 10) / DM_PER_LAT_UNIT
  return openIndex(index).search(x - halfWidth, y - halfHeight, x + halfWidth, y + halfHeight)
}

export const nearestSpot = (
  shapes: EdgeShapes,
  point: LatLon,
  maxMeters: number,
  accepts?: (edge: number, segment: number) => boolean,
): StreetSpot | null => {
  const { edgeFirstPoint, pointLat, pointLon } = shapes
  const lon = point.lon * UNITS_PER_DEGREE
  const lat = point.lat * UNITS_PER_DEGREE
  let nearest: StreetSpot | null = null
  let leastSquared = (maxMeters * 10) ** 2

  for (const edge of itemsAround(shapes.edgeIndex, point, maxMeters)) {
    const last = edgeFirstPoint[edge + 1]! - 1
    for (let segment = edgeFirstPoint[edge]!; segment < last; segment++) {
      const x = (pointLon[segment]! - lon) * DM_PER_LON_UNIT
      const y = (pointLat[segment]! - lat) * DM_PER_LAT_UNIT
      const dx = (pointLon[segment + 1]! - pointLon[segment]!) * DM_PER_LON_UNIT
      const dy = (pointLat[segment + 1]! - pointLat[segment]!) * DM_PER_LAT_UNIT
      const fraction = Math.max(0, Math.min(1, -(x * dx + y * dy) / (dx * dx + dy * dy || 1)))
      const squared = (x + fraction * dx) ** 2 + (y + fraction * dy) ** 2
      if (squared < leastSquared && (!accepts || accepts(edge, segment))) {
        leastSquared = squared
        nearest = { edge, segment, fraction }
      }
    }
  }
  return nearest
}

/** Joins a point to the nearest street, or gives null where no street covers it. */
export const anchorOf = (graph: StreetGraph, point: LatLon): LocatedAnchor | null => {
  const spot = nearestSpot(graph, point, USUAL_METERS) ?? nearestSpot(graph, point, COVER_METERS)
  if (!spot) return null

  const { edge, segment, fraction } = spot
  const at = pointBetween(pointAt(graph, segment), pointAt(graph, segment + 1), fraction)
  let alongMeters = metersBetween(pointAt(graph, segment), at)
  for (let i = graph.edgeFirstPoint[edge]!; i < segment; i++) {
    alongMeters += metersBetween(pointAt(graph, i), pointAt(graph, i + 1))
  }
  return {
    edge,
    segment,
    at,
    alongDm: Math.min(Math.round(10 * alongMeters), graph.edgeLengthDm[edge]!),
    offsetDm: Math.round(10 * metersBetween(point, at)),
  }
}
