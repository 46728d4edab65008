import 'maplibre-gl/dist/maplibre-gl.css'
import { Asset } from 'expo-asset'
import {
  Map as MapLibre,
  type AddLayerObject,
  type GeoJSONSource,
  type MapMouseEvent,
} from 'maplibre-gl'
import { use, useEffect, useEffectEvent, useRef, useState } from 'react'

import { CAMERA_MOVE_MS, cameraPadding, type MapSource, type MapViewProps } from '@/platform/map'
import { lonLat } from '@/utils/map/features'
import { MAP_IMAGES } from '@/utils/map/images'
import { pressMap } from '@/utils/map/press'

import { basemapStyle } from './basemapStyle'
import { previewSettings } from './settings'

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
    const [[west, south], [east, north]] = target.getBounds().toArray()
    onSettle?.({ lat, lon: lng }, Math.max(east - west, north - south))
  })
  const press = useEffectEvent(({ lngLat, point: { x, y }, target }: MapMouseEvent) => {
    void pressMap(sources, { lat: lngLat.lat, lon: lngLat.lng }, (layers, reach) =>
      target.queryRenderedFeatures(
        [
          [x - reach, y - reach],
          [x + reach, y + reach],
        ],
        { layers },
      ),
    )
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

    const removal = new AbortController()
    for (const [name, { image: asset, sdf }] of Object.entries(MAP_IMAGES)) {
      const image = new Image()
      const add = () => created.addImage(name, image, { sdf })
      image.addEventListener('load', add, { signal: removal.signal })
      image.src = Asset.fromModule(asset).uri
    }

    return () => {
      removal.abort()
      created.remove()
    }
  }, [basemapUrl, dark])

  // A map that is hidden in the middle of a glide ends up somewhere else.
  const [opening] = useState(camera)
  useEffect(() => {
    if (map) move(map, camera, camera === opening ? 0 : CAMERA_MOVE_MS)
  }, [camera, map, opening])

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
