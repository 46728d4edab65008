import type { LatLon } from '@halfpast/contract/geo'
import type { Feature, FeatureCollection, GeoJsonProperties } from 'geojson'

import type { MapCamera } from '@/platform/map'

export const lonLat = ({ lat, lon }: LatLon): [number, number] => [lon, lat]

export const pointFeature = (at: LatLon, properties: GeoJsonProperties = {}): Feature => ({
  geometry: { coordinates: lonLat(at), type: 'Point' },
  properties,
  type: 'Feature',
})

export const lineFeature = (points: LatLon[], properties: GeoJsonProperties = {}): Feature => ({
  geometry: { coordinates: points.map(lonLat), type: 'LineString' },
  properties,
  type: 'Feature',
})

export const collectionOf = (features: Feature[]): FeatureCollection => ({
  features,
  type: 'FeatureCollection',
})

/** A camera that shows all of the points, of which there must be one or more. */
export const cameraAround = (points: LatLon[]): MapCamera => {
  const lats = points.map(({ lat }) => lat)
  const lons = points.map(({ lon }) => lon)
  return {
    northEast: { lat: Math.max(...lats), lon: Math.max(...lons) },
    southWest: { lat: Math.min(...lats), lon: Math.min(...lons) },
  }
}
