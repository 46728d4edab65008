import type { LatLon } from '@halfpast/contract/geo'

import type { MapSource } from '@/platform/map'
import { collectionOf, lineFeature, pointFeature } from '@/utils/map/features'

const STROKES = {
  dashed: { 'line-dasharray': [1.5, 2] },
  dotted: { 'line-dasharray': [0, 1.8] },
  solid: {},
  wide: { 'line-width': 12 },
}

export const pathSource = (
  id: string,
  paths: { points: LatLon[]; color: string }[],
  stroke: keyof typeof STROKES = 'solid',
): MapSource => ({
  data: collectionOf(
    paths
      .filter(({ points }) => points.length > 1)
      .map(({ color, points }) => lineFeature(points, { color })),
  ),
  id,
  layers: [
    {
      id,
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': ['get', 'color'], 'line-width': 5, ...STROKES[stroke] },
      type: 'line',
    },
  ],
})

/** Stops as rings. A pressed one reports its `id`. */
export const ringSource = (
  id: string,
  stops: (LatLon & { id?: string })[],
  dark: boolean,
  minzoom = 0,
): MapSource => ({
  data: collectionOf(stops.map((stop) => pointFeature(stop, { id: stop.id }))),
  id,
  layers: [
    {
      id,
      minzoom,
      paint: {
        'circle-color': dark ? '#171719' : '#ffffff',
        'circle-radius': ['interpolate', ['linear'], ['zoom'], 11, 2.5, 16, 5],
        'circle-stroke-color': dark ? '#adadb6' : '#5f5f68',
        'circle-stroke-width': 2,
      },
      type: 'circle',
    },
  ],
})

const RIDER_COLOR = '#6b4fd0'

export const riderSource = (position: LatLon | null): MapSource => ({
  data: collectionOf(position ? [pointFeature(position)] : []),
  id: 'rider',
  layers: [
    {
      id: 'rider-halo',
      paint: { 'circle-color': RIDER_COLOR, 'circle-opacity': 0.22, 'circle-radius': 20 },
      type: 'circle',
    },
    {
      id: 'rider',
      paint: {
        'circle-color': RIDER_COLOR,
        'circle-radius': 7,
        'circle-stroke-color': '#ffffff',
        'circle-stroke-width': 3,
      },
      type: 'circle',
    },
  ],
})
