import { nearestSpot } from './anchor'
import { shapesOf, vertexAt, vertexUses, type Way, type WaySet } from './ways'

/** Wide enough for a lift shaft or a kerb, and too narrow for a creek or a railway. */
const GAP_METERS = 5

/**
 * Joins each footpath or stair that stops just short of another way. Maps leave such gaps at
 * lifts, platforms and car parks, and one of them can make a change at a station 3 km long.
 */
export const closeGaps = (set: WaySet): void => {
  const { ways, lat, lon } = set
  const uses = vertexUses(set)
  const shapes = shapesOf(
    set,
    ways.map((way) => ({ way, first: 0, last: way.vertices.length - 1 })),
  )
  const joins: { way: Way; position: number; vertex: number }[] = []
  const links: Way[] = []

  for (const way of ways.filter(({ footpath, stairs }) => footpath || stairs)) {
    const mayJoin = (index: number) => {
      const other = ways[index]!
      if (other.offGround && !other.footpath) return false
      return !other.vertices.some((vertex) => way.vertices.includes(vertex))
    }
    for (const end of [way.vertices[0]!, way.vertices.at(-1)!]) {
      const spot = uses[end] === 1 && nearestSpot(shapes, vertexAt(set, end), GAP_METERS, mayJoin)
      if (!spot) continue
      const { edge, segment, fraction } = spot
      const between = (axis: Int32Array) =>
        Math.round(axis[segment]! + fraction * (axis[segment + 1]! - axis[segment]!))
      const vertex = lat.push(between(shapes.pointLat)) - 1
      lon.push(between(shapes.pointLon))
      const position = segment - shapes.edgeFirstPoint[edge]! + fraction
      joins.push({ way: ways[edge]!, position, vertex })
      links.push({ vertices: [end, vertex] })
    }
  }

  // The last first, so that adding a vertex to a way never moves the place of another.
  for (const { way, position, vertex } of joins.toSorted((a, b) => b.position - a.position)) {
    way.vertices.splice(Math.ceil(position), 0, vertex)
  }
  for (const link of links) ways.push(link)
}
