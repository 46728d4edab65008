import Mapbox, {
  Camera,
  CircleLayer,
  FillExtrusionLayer,
  Images,
  LineLayer,
  MapView,
  ShapeSource,
  SymbolLayer,
  type CameraStop,
  type MapState,
} from '@rnmapbox/maps'
import { useEffect, useEffectEvent, useRef, useState, type JSXElementConstructor } from 'react'
import { StyleSheet } from 'react-native'

import {
  CAMERA_MOVE_MS,
  cameraPadding,
  type MapLayer,
  type MapSource,
  type MapViewProps,
} from '@/platform/map'
import { lonLat } from '@/utils/map/features'
import { MAP_IMAGES } from '@/utils/map/images'
import { pressMap } from '@/utils/map/press'

type LayerProps = { id: string; minZoomLevel?: number; style: object }

const LAYERS: Record<MapLayer['type'], JSXElementConstructor<LayerProps>> = {
  circle: CircleLayer,
  line: LineLayer,
  symbol: SymbolLayer,
}

let isTelemetryOff = false

/** On Android each call opens a hidden map that is never closed, so it waits for a map that is shown. */
const switchOffTelemetry = () => {
  if (!isTelemetryOff) Mapbox.setTelemetryEnabled(false)
  isTelemetryOff = true
}

/** @rnmapbox/maps takes layout and paint as one object, in camel case. */
const styleOf = ({ layout, paint }: MapLayer) =>
  Object.fromEntries(
    Object.entries({ ...layout, ...paint }).map(([name, value]) => [
      name.replace(/-(.)/g, (_, letter: string) => letter.toUpperCase()),
      value,
    ]),
  )

const stopOf = (view: Pick<MapViewProps, 'camera' | 'covered'>): CameraStop => {
  const { camera } = view
  const { bottom, left, right, top } = cameraPadding(view)
  const padding = { paddingBottom: bottom, paddingLeft: left, paddingRight: right, paddingTop: top }

  return 'center' in camera
    ? {
        centerCoordinate: lonLat(camera.center),
        heading: camera.heading ?? 0,
        padding,
        pitch: camera.pitch ?? 0,
        zoomLevel: camera.zoom,
      }
    : { bounds: { ne: lonLat(camera.northEast), sw: lonLat(camera.southWest) }, padding }
}

const Source = ({ source: { data, id, layers } }: { source: MapSource }) => (
  <ShapeSource
    id={id}
    shape={data}
  >
    {layers.map((layer) => {
      const Layer = LAYERS[layer.type]
      return (
        <Layer
          key={layer.id}
          id={layer.id}
          minZoomLevel={layer.minzoom}
          style={styleOf(layer)}
        />
      )
    })}
  </ShapeSource>
)

const Buildings = ({ dark }: { dark: boolean }) => (
  <FillExtrusionLayer
    id="buildings-3d"
    maxZoomLevel={24}
    minZoomLevel={15}
    sourceID="composite"
    sourceLayerID="building"
    style={{
      fillExtrusionBase: ['get', 'min_height'],
      fillExtrusionColor: dark ? '#3a3a3f' : '#d8d6d0',
      fillExtrusionHeight: ['get', 'height'],
      fillExtrusionOpacity: 0.6,
    }}
  />
)

export const MapboxView = ({
  buildings,
  camera,
  covered,
  dark,
  onSettle,
  sources,
}: MapViewProps) => {
  const map = useRef<MapView>(null)
  const lens = useRef<Camera>(null)
  const [opening] = useState(() => stopOf({ camera, covered }))
  const creditsBottom = (covered?.bottom ?? 0) + 8

  const move = useEffectEvent((to: typeof camera) =>
    lens.current?.setCamera({
      ...stopOf({ camera: to, covered }),
      animationDuration: CAMERA_MOVE_MS,
      animationMode: 'easeTo',
    }),
  )
  useEffect(() => {
    move(camera)
  }, [camera])

  useEffect(switchOffTelemetry, [])

  // A source's own `onPress` takes its box in pixels on Android, and always favours the top source.
  const press: MapView['props']['onPress'] = ({ geometry, properties }) => {
    const [lon = 0, lat = 0] = geometry.coordinates
    const { screenPointX: x, screenPointY: y } = properties
    void pressMap(sources, { lat, lon }, async (layerIds, reach) => {
      const drawn = await map.current?.queryRenderedFeaturesInRect(
        [y - reach, x - reach, y + reach, x + reach],
        [],
        layerIds,
      )
      return drawn?.features ?? []
    })
  }

  const settle = ({ properties: { bounds, center } }: MapState) => {
    const [lon = 0, lat = 0] = center
    const spans = bounds.ne.map((edge, axis) => Math.abs(edge - (bounds.sw[axis] ?? edge)))
    onSettle?.({ lat, lon }, Math.max(...spans))
  }

  return (
    <MapView
      ref={map}
      attributionPosition={{ bottom: creditsBottom, right: 8 }}
      logoPosition={{ bottom: creditsBottom, right: 48 }}
      onMapIdle={settle}
      onPress={press}
      scaleBarEnabled={false}
      style={StyleSheet.absoluteFill}
      styleURL={`mapbox://styles/mapbox/${dark ? 'dark-v11' : 'light-v11'}`}
      // Android neither rounds the corners of a surface view nor fades it with its screen.
      surfaceView={false}
    >
      <Camera
        ref={lens}
        defaultSettings={opening}
      />
      <Images images={MAP_IMAGES} />
      {buildings && <Buildings dark={dark} />}
      {sources.map((source) => (
        <Source
          key={source.id}
          source={source}
        />
      ))}
    </MapView>
  )
}
