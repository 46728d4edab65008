import 'maplibre-gl/dist/maplibre-gl.css'
import { Asset } from 'expo-asset'
import {
  Map as MapLibre,
  type AddLayerObject,
  type GeoJSONSource,
  type MapMouseEvent,
} from 'maplibre-gl'
import { use, useEffect, useEffectEvent, useRef, useState } from 'react'

import badge from '@/assets/badge.png'
import {
  BADGE_IMAGE,
  CAMERA_MOVE_MS,
  cameraPadding,
  type MapSource,
  type MapViewProps,
} from '@/platform/map'
import { lonLat } from '@/utils/map/features'

import { basemapStyle } from './basemapStyle'
import { previewSettings } from './settings'

const TOUCH_RADIUS = 14

const aim = (map: MapLibre, view: Pick<MapViewProps, 'camera' | 'covered'>, duration: number) => {
  const { camera } = view
  const padding = cameraPadding(view)
  if ('center' in camera) {
    map.easeTo({
      bearing: camera.heading ?? 0,
      center: lonLat(camera.center),
      duration,
      padding,
      pitch: camera.pitch ?? 0,
      zoom: camera.zoom,
    })
  } else {
    map.fitBounds([lonLat(camera.southWest), lonLat(camera.northEast)], {
      duration,
      maxZoom: 17,
      padding,
    })
  }
}

const Source = ({ map, source: { data, id, layers } }: { map: MapLibre; source: MapSource }) => {
  useEffect(() => {
    const drawn = map.getSource<GeoJSONSource>(id)
    if (drawn) return void drawn.setData(data)

    map.addSource(id, { data, type: 'geojson' })
    for (const layer of layers) map.addLayer({ ...layer, source: id } as AddLayerObject)
  }, [data, id, layers, map])
  return null
}

const ThemedMap = ({ camera, covered, dark, onSettle, sources }: MapViewProps) => {
  const { basemapUrl } = use(previewSettings)
  const container = useRef<HTMLDivElement>(null)
  const [map, setMap] = useState<MapLibre>()

  const move = useEffectEvent((target: MapLibre, to: typeof camera | null, duration: number) =>
    aim(target, { camera: to ?? camera, covered }, duration),
  )
  const settle = useEffectEvent((target: MapLibre) => {
    const { lat, lng } = target.getCenter()
    onSettle?.({ lat, lon: lng })
  })
  const press = useEffectEvent(({ point, target }: MapMouseEvent) => {
    const layers = sources.flatMap((source) =>
      source.onPress ? source.layers.map(({ id }) => id) : [],
    )
    const within = (radius: number) =>
      target.queryRenderedFeatures(
        [
          [point.x - radius, point.y - radius],
          [point.x + radius, point.y + radius],
        ],
        { layers },
      )[0]
    const feature = within(1) ?? within(TOUCH_RADIUS)
    if (feature) sources.find(({ id }) => id === feature.source)?.onPress?.(feature.properties)
  })

  useEffect(() => {
    if (!container.current) return undefined
    const created = new MapLibre({
      attributionControl: false,
      container: container.current,
      fadeDuration: 0,
      style: basemapStyle(basemapUrl, dark),
    })
    // Browser tests read what is drawn through the container.
    Object.assign(container.current, { map: created })
    move(created, null, 0)
    created.on('click', (event) => press(event))
    created.on('moveend', () => settle(created))
    created.on('style.load', () => setMap(created))

    const image = new Image()
    const addBadge = () => created.addImage(BADGE_IMAGE, image, { sdf: true })
    image.addEventListener('load', addBadge)
    image.src = Asset.fromModule(badge).uri

    return () => {
      image.removeEventListener('load', addBadge)
      created.remove()
    }
  }, [basemapUrl, dark])

  useEffect(() => {
    if (map) move(map, camera, CAMERA_MOVE_MS)
  }, [camera, map])

  return (
    <div style={{ inset: 0, position: 'absolute' }}>
      <div
        ref={container}
        style={{ height: '100%' }}
      />
      {map &&
        sources.map((source) => (
          <Source
            key={source.id}
            map={map}
            source={source}
          />
        ))}
      {basemapUrl ? (
        <span
          className="map-credit"
          style={{ bottom: (covered?.bottom ?? 0) + 4 }}
        >
          © OpenStreetMap
        </span>
      ) : null}
    </div>
  )
}

export const BrowserMap = (props: MapViewProps) => (
  <ThemedMap
    key={String(props.dark)}
    {...props}
  />
)
