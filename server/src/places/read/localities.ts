import { type LatLon, METERS_PER_DEGREE_LAT } from '@halfpast/contract/geo'
import Flatbush from 'flatbush'

/** A suburb's outline, as lines that close when they are put end to end. */
export type Boundary = { name: string; lines: LatLon[][] }

type Box = [west: number, south: number, east: number, north: number]

/** Where no boundary holds a point, it takes the suburb of a place this near. */
const NEIGHBOUR_METERS = 3000

const boxOf = (points: LatLon[]) =>
  points.reduce<Box>(
    ([west, south, east, north], { lat, lon }) => [
      Math.min(west, lon),
      Math.min(south, lat),
      Math.max(east, lon),
      Math.max(north, lat),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  )

export const middleOf = (points: LatLon[]): LatLon => {
  const [west, south, east, north] = boxOf(points)
  return { lat: (south + north) / 2, lon: (west + east) / 2 }
}

const indexOf = (boxes: Box[]) => {
  if (boxes.length === 0) return null
  const index = new Flatbush(boxes.length)
  for (const box of boxes) index.add(...box)
  index.finish()
  return index
}

/** A point is inside when the way due east of it crosses the outline an odd number of times. */
const holds = ({ lines }: Boundary, { lat, lon }: LatLon) => {
  let crossings = 0
  for (const line of lines) {
    for (let i = 1; i < line.length; i++) {
      const from = line[i - 1]!
      const to = line[i]!
      if (from.lat > lat === to.lat > lat) continue
      if (lon < from.lon + ((lat - from.lat) / (to.lat - from.lat)) * (to.lon - from.lon))
        crossings++
    }
  }
  return crossings % 2 === 1
}

/** Gives a function that names the suburb of a point, or gives '' where none is known. */
export const localityFinder = (
  boundaries: Boundary[],
  known: (LatLon & { locality: string })[],
) => {
  const outlines = indexOf(boundaries.map(({ lines }) => boxOf(lines.flat())))
  const points = indexOf(known.map((point) => boxOf([point])))
  return (point: LatLon): string => {
    const { lat, lon } = point
    const holder = outlines
      ?.search(lon, lat, lon, lat)
      .find((index) => holds(boundaries[index]!, point))
    if (holder !== undefined) return boundaries[holder]!.name
    const [nearest] = points?.neighbors(lon, lat, 1, NEIGHBOUR_METERS / METERS_PER_DEGREE_LAT) ?? []
    return nearest === undefined ? '' : known[nearest]!.locality
  }
}
