import polylineCodec from '@mapbox/polyline'
import { z } from 'zod'

export const latLonSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
})
export type LatLon = z.infer<typeof latLonSchema>

const EARTH_RADIUS_METERS = 6_371_000
const RADIANS_PER_DEGREE = Math.PI / 180

export const METERS_PER_DEGREE_LAT = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE

export const metersPerDegreeLon = (lat: number) =>
  METERS_PER_DEGREE_LAT * Math.cos(lat * RADIANS_PER_DEGREE)

const offsetMeters = (from: LatLon, to: LatLon) => ({
  east: (to.lon - from.lon) * metersPerDegreeLon((from.lat + to.lat) / 2),
  north: (to.lat - from.lat) * METERS_PER_DEGREE_LAT,
})

/** The straight-line distance on a locally flat earth, which is right to 0.1% across the state. */
export const metersBetween = (from: LatLon, to: LatLon) => {
  const { east, north } = offsetMeters(from, to)
  return Math.sqrt(east * east + north * north)
}

/** Degrees clockwise from north, from 0 up to 360. */
export const bearingBetween = (from: LatLon, to: LatLon) => {
  const { east, north } = offsetMeters(from, to)
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360
}

/** To about a metre, so that a reply carries no digits of noise. */
export const roundPoint = ({ lat, lon }: LatLon): LatLon => ({
  lat: Math.round(lat * 1e5) / 1e5,
  lon: Math.round(lon * 1e5) / 1e5,
})

export const clampFraction = (fraction: number) => Math.min(1, Math.max(0, fraction))

export const pointBetween = (from: LatLon, to: LatLon, fraction: number): LatLon => ({
  lat: from.lat + (to.lat - from.lat) * fraction,
  lon: from.lon + (to.lon - from.lon) * fraction,
})

/** The nearest `point` of a segment, its `fraction` of the way along, and the `meters` from the target to it. */
export const projectOnSegment = (target: LatLon, from: LatLon, to: LatLon) => {
  const along = offsetMeters(from, to)
  const toTarget = offsetMeters(from, target)
  const lengthSquared = along.east ** 2 + along.north ** 2
  const dot = along.east * toTarget.east + along.north * toTarget.north
  const fraction = lengthSquared === 0 ? 0 : clampFraction(dot / lengthSquared)
  const point = pointBetween(from, to, fraction)
  return { point, fraction, meters: metersBetween(target, point) }
}

/** Google's encoded polyline format, to five decimals. */
export const encodePolyline = (points: readonly LatLon[]) =>
  polylineCodec.encode(points.map(({ lat, lon }) => [lat, lon]))

export const decodePolyline = (polyline: string): LatLon[] =>
  polylineCodec.decode(polyline).map(([lat, lon]) => ({ lat, lon }))
