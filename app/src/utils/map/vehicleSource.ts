import type { VehiclePosition } from '@halfpast/contract/live'
import { positionFreshness, type Status } from '@halfpast/contract/status'

import { SECOND_MS } from '@/constants/time'
import { BADGE_IMAGE, type MapLayer, type MapSource } from '@/platform/map'
import { collectionOf, pointFeature } from '@/utils/map/features'

/** Each carries white text, on a light map and a dark one. */
const STATUS_COLORS: Record<Status, string> = {
  cancelled: '#b91c28',
  early: '#a85400',
  late: '#a85400',
  on_time: '#187a3e',
  scheduled: '#66666f',
}

const FADED_OPACITY = 0.45

const LAYERS: MapLayer[] = [
  {
    id: 'vehicle-dots',
    paint: {
      'circle-color': ['get', 'color'],
      'circle-opacity': ['get', 'opacity'],
      'circle-radius': 4,
      'circle-stroke-color': '#ffffff',
      'circle-stroke-opacity': ['get', 'opacity'],
      'circle-stroke-width': 1,
    },
    type: 'circle',
  },
  {
    id: 'vehicle-badges',
    layout: {
      'icon-image': BADGE_IMAGE,
      'icon-padding': 0,
      'icon-text-fit': 'both',
      'icon-text-fit-padding': [7, 11, 7, 11],
      'text-field': ['get', 'name'],
      'text-font': ['DIN Pro Bold', 'Arial Unicode MS Bold'],
      'text-size': 12,
    },
    paint: {
      'icon-color': ['get', 'color'],
      'icon-halo-color': '#ffffff',
      'icon-halo-width': 2,
      'icon-opacity': ['get', 'opacity'],
      'text-color': '#ffffff',
    },
    type: 'symbol',
  },
]

/** Vehicles as badges in their delay colour. A pressed one reports `tripId` and `serviceDate`. */
export const vehicleSource = (vehicles: VehiclePosition[], nowMs: number): MapSource => ({
  data: collectionOf(
    vehicles.flatMap((vehicle) => {
      const freshness = positionFreshness((nowMs - Date.parse(vehicle.updatedAt)) / SECOND_MS)
      if (freshness === 'hidden') return []
      return pointFeature(vehicle, {
        color: STATUS_COLORS[vehicle.status],
        name: vehicle.route.name,
        opacity: freshness === 'faded' ? FADED_OPACITY : 1,
        serviceDate: vehicle.serviceDate,
        tripId: vehicle.tripId,
      })
    }),
  ),
  id: 'vehicles',
  layers: LAYERS,
})
