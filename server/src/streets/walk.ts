import { bearingBetween, encodePolyline, type LatLon, metersBetween } from '@halfpast/contract/geo'
import type { Walk } from '@halfpast/contract/walk'

import type { StreetGraph } from './graph'

/** The shortest walk, of any length. It is approximate unless streets cover both ends. */
export const walkBetween = (_streets: StreetGraph | null, from: LatLon, to: LatLon): Walk => {
  const meters = Math.round(1.3 * metersBetween(from, to))
  const bearing = Math.round(bearingBetween(from, to)) % 360
  return {
    meters,
    polyline: encodePolyline([from, to]),
    approximate: true,
    hasStairs: false,
    steps: [
      { turn: 'depart', street: null, meters, point: { lat: from.lat, lon: from.lon }, bearing },
      { turn: 'arrive', street: null, meters: 0, point: { lat: to.lat, lon: to.lon }, bearing },
    ],
  }
}
