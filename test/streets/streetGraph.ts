import type { LatLon } from '@halfpast/contract/geo'
import { graphOfWays } from '@halfpast/server/streets/buildGraph'
import { toUnits } from '@halfpast/server/streets/graph'
import type { WayFacts, WaySet } from '@halfpast/server/streets/ways'

/** A graph of ways drawn by their points. They meet where they share one. */
export const streetGraphOf = (streets: (WayFacts & { points: LatLon[] })[]) => {
  const set: WaySet = { ways: [], lat: [], lon: [] }
  const vertices = new Map<string, number>()
  const vertexOf = (point: LatLon) => {
    const [lat, lon] = [toUnits(point.lat), toUnits(point.lon)]
    const vertex = vertices.get(`${lat} ${lon}`) ?? vertices.size
    vertices.set(`${lat} ${lon}`, vertex)
    set.lat[vertex] = lat
    set.lon[vertex] = lon
    return vertex
  }
  for (const { points, ...facts } of streets)
    set.ways.push({ ...facts, vertices: points.map(vertexOf) })
  return graphOfWays(set)
}
