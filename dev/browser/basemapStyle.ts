import type { StyleSpecification } from 'maplibre-gl'

const LIGHT = { ground: '#efeee9', parks: '#d7e8cf', roads: '#ffffff', water: '#b9d7ee' }
const DARK = { ground: '#121214', parks: '#16231a', roads: '#2c2c32', water: '#182a3a' }

/** A plain map drawn from three GeoJSON files, so that the preview needs no tile service. */
export const basemapStyle = (
  basemapUrl: string | null | undefined,
  dark: boolean,
): StyleSpecification => {
  const colors = dark ? DARK : LIGHT
  const ground = {
    id: 'ground',
    paint: { 'background-color': colors.ground },
    type: 'background',
  } as const
  if (!basemapUrl) return { layers: [ground], sources: {}, version: 8 }

  const file = (name: string) =>
    ({ data: `${basemapUrl}/${name}.geojson`, type: 'geojson' }) as const
  return {
    layers: [
      ground,
      { id: 'parks', paint: { 'fill-color': colors.parks }, source: 'parks', type: 'fill' },
      {
        filter: ['==', '$type', 'Polygon'],
        id: 'water',
        paint: { 'fill-color': colors.water },
        source: 'water',
        type: 'fill',
      },
      {
        id: 'rivers',
        paint: { 'line-color': colors.water, 'line-width': 3 },
        source: 'water',
        type: 'line',
      },
      {
        id: 'roads',
        layout: { 'line-cap': 'round', 'line-join': 'round' },
        paint: {
          'line-color': colors.roads,
          'line-width': ['interpolate', ['exponential', 1.6], ['zoom'], 9, 0.6, 15, 7, 18, 30],
        },
        source: 'roads',
        type: 'line',
      },
    ],
    sources: { parks: file('parks'), roads: file('roads'), water: file('water') },
    version: 8,
  }
}
