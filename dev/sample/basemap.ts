import type { LatLon } from '@halfpast/contract/geo'

import { pathOf, SAMPLE_ROUTES } from './routes'
import { SAMPLE_STREETS } from './streets'

const GULF = `600 400; 720 490; 775 479; 840 476; 905 488; 945 499; 980 509.6; 1020 514; 1045 507; 1105 474;
  1190 468; 1300 440; 1300 100; 600 100`
const TORRENS = `911 578; 917 587; 918.2 594; 917.2 600; 916.4 604; 911 607; 908 614; 908.5 614.4; 911.5 607.6;
  917.1 604.4; 918.2 600; 919.3 594; 917.7 586.7; 911.5 577.6`
const PARK_LANDS = [
  '912.4 584; 912.4 614; 920.4 614; 920.4 600.4; 919.4 584',
  '922.8 581.6; 922.8 587.5; 941 587.5; 941 584',
  '936.3 588; 936.3 620; 941 620; 941 588',
  '920.6 612.5; 920.6 615.5; 936 622; 936 612.5',
  '896 590; 898 604; 901.5 604; 901.5 586',
  '927.6 598.9; 927.6 600.7; 930.1 600.7; 930.1 598.9',
]

const coordinatesOf = (points: LatLon[]) => points.map(({ lat, lon }) => [lon, lat])

const area = (kind: string, outline: string) => {
  const ring = coordinatesOf(pathOf(outline))
  return {
    properties: { class: kind },
    geometry: { type: 'Polygon', coordinates: [[...ring, ring[0]]] },
  }
}

const road = (kind: string, points: LatLon[], name?: string) => ({
  properties: { class: kind, name },
  geometry: { type: 'LineString', coordinates: coordinatesOf(points) },
})

const collection = (features: object[]) => ({
  type: 'FeatureCollection',
  features: features.map((feature) => ({ type: 'Feature', ...feature })),
})

/** GeoJSON for each layer of the preview's map. */
export const SAMPLE_BASEMAP = {
  water: collection([area('ocean', GULF), area('river', TORRENS)]),
  parks: collection(PARK_LANDS.map((outline) => area('park', outline))),
  roads: collection([
    ...SAMPLE_STREETS.map(({ name, points }) => road('tertiary', points, name)),
    ...SAMPLE_ROUTES.filter(({ mode, signs }) => mode === 'bus' && signs[1]).map(({ path }) =>
      road('primary', path),
    ),
  ]),
}
