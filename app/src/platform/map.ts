import type { LatLon } from '@halfpast/contract/geo'
import type { FeatureCollection, GeoJsonProperties } from 'geojson'

/** A layer of the Mapbox style specification, less its source. */
export interface MapLayer {
  id: string
  type: 'circle' | 'line' | 'symbol'
  minzoom?: number
  layout?: Record<string, unknown>
  paint?: Record<string, unknown>
}

export interface MapSource {
  id: string
  data: FeatureCollection
  layers: MapLayer[]
  onPress?: (properties: NonNullable<GeoJsonProperties>) => void
}

/** The map moves whenever it is given a new camera object. */
export type MapCamera =
  | { center: LatLon; zoom: number; pitch?: number; heading?: number }
  | { southWest: LatLon; northEast: LatLon }

export interface MapViewProps {
  /** Drawn in order, the last on top. The list's ids must not change while the map is mounted. */
  sources: MapSource[]
  camera: MapCamera
  dark: boolean
  /** The height covered by cards at each end. The camera and the attribution keep clear of it. */
  covered?: { top: number; bottom: number }
  buildings?: boolean
  /** The camera came to rest, on a view whose longer side spans some degrees. */
  onSettle?: (center: LatLon, spanDegrees: number) => void
}

export const CAMERA_MOVE_MS = 600

const FIT_MARGIN = 36

export const cameraPadding = ({ camera, covered }: Pick<MapViewProps, 'camera' | 'covered'>) => {
  const margin = 'center' in camera ? 0 : FIT_MARGIN
  return {
    bottom: margin + (covered?.bottom ?? 0),
    left: margin,
    right: margin,
    top: margin + (covered?.top ?? 0),
  }
}
