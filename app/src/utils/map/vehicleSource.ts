import type { VehiclePosition } from '@halfpast/contract/live'
import type { MarkersReply } from '@halfpast/contract/map'
import type { RouteBadge } from '@halfpast/contract/network'
import { positionFreshness, statusOf, type Status } from '@halfpast/contract/status'

import { SECOND_MS } from '@/constants/time'
import type { MapLayer, MapSource } from '@/platform/map'
import { collectionOf, pointFeature } from '@/utils/map/features'

export interface MapVehicle extends Omit<
  VehiclePosition,
  'headsign' | 'route' | 'routeId' | 'updatedAt'
> {
  route: Pick<RouteBadge, 'mode' | 'name'>
  updatedAtMs: number
}

export const vehiclesIn = ({
  asOf,
  vehicles,
}: Pick<MarkersReply, 'asOf' | 'vehicles'>): MapVehicle[] => {
  const asOfMs = Date.parse(asOf)
  return vehicles.map(([tripId, serviceDate, name, mode, lat, lon, bearing, ageSec, delaySec]) => ({
    bearing,
    delaySec: delaySec ?? 0,
    lat,
    lon,
    route: { mode, name },
    serviceDate,
    status: statusOf(delaySec),
    tripId,
    updatedAtMs: asOfMs - ageSec * SECOND_MS,
  }))
}

export const vehicleFreshness = ({ updatedAtMs }: MapVehicle, nowMs: number) =>
  positionFreshness((nowMs - updatedAtMs) / SECOND_MS)

/** Each carries white text, on a light map and a dark one. */
const STATUS_COLORS: Record<Status, string> = {
  cancelled: '#b91c28',
  early: '#a85400',
  late: '#a85400',
  on_time: '#187a3e',
  scheduled: '#66666f',
}

export const FADED_OPACITY = 0.45

const busOrElse = (bus: unknown, other: unknown) => ['match', ['get', 'mode'], 'bus', bus, other]

const OUTLINED = {
  'icon-color': ['get', 'color'],
  'icon-halo-color': '#ffffff',
  'icon-halo-width': 1.5,
  'icon-opacity': ['get', 'opacity'],
}

const byZoom = (far: unknown, near: unknown) => [
  'interpolate',
  ['linear'],
  ['zoom'],
  9,
  far,
  15,
  near,
]

/** A bus that gives no heading has a dot in place of its pointer. */
const busDot = (size: number) => ['case', ['has', 'bearing'], 0, size]

/**
 * A bus is a pointer. A train, tram or ferry is a disc with its picture, and the pointer juts out of
 * that. Badges stand above them where there is room.
 */
const LAYERS: MapLayer[] = [
  {
    id: 'vehicle-pointers',
    layout: {
      'icon-allow-overlap': true,
      'icon-ignore-placement': true,
      'icon-image': ['case', ['has', 'bearing'], 'vehicle-pointer', ''],
      'icon-offset': busOrElse(['literal', [0, 0]], ['literal', [0, -13]]),
      'icon-rotate': ['number', ['get', 'bearing'], 0],
      'icon-rotation-alignment': 'map',
      'icon-size': byZoom(0.55, 0.8),
    },
    paint: OUTLINED,
    type: 'symbol',
  },
  {
    id: 'vehicle-dots',
    paint: {
      'circle-color': ['get', 'color'],
      'circle-opacity': ['get', 'opacity'],
      'circle-radius': byZoom(busOrElse(busDot(3), 8), busOrElse(busDot(5), 11)),
      'circle-stroke-color': '#ffffff',
      'circle-stroke-opacity': ['get', 'opacity'],
      'circle-stroke-width': busOrElse(busDot(1.5), 1.5),
    },
    type: 'circle',
  },
  {
    id: 'vehicle-pictures',
    layout: {
      'icon-allow-overlap': true,
      'icon-ignore-placement': true,
      'icon-image': busOrElse('', ['concat', 'vehicle-', ['get', 'mode']]),
      'icon-size': byZoom(0.3, 0.4),
    },
    type: 'symbol',
  },
  {
    id: 'vehicle-badges',
    layout: {
      'icon-image': 'vehicle-badge',
      'icon-padding': 0,
      'icon-text-fit': 'both',
      'icon-text-fit-padding': [7, 13, 7, 13],
      'symbol-sort-key': busOrElse(1, 0),
      'text-field': ['get', 'name'],
      'text-font': ['DIN Pro Bold', 'Arial Unicode MS Bold'],
      'text-offset': busOrElse(['literal', [0, -1.8]], ['literal', [0, -2.3]]),
      'text-size': 12,
    },
    paint: { ...OUTLINED, 'text-color': '#ffffff' },
    type: 'symbol',
  },
]

/** Vehicles in their delay colour. A pressed one reports `tripId` and `serviceDate`. */
export const vehicleSource = (vehicles: MapVehicle[], nowMs: number): MapSource => ({
  data: collectionOf(
    vehicles.flatMap((vehicle) => {
      const freshness = vehicleFreshness(vehicle, nowMs)
      if (freshness === 'hidden') return []
      return pointFeature(vehicle, {
        color: STATUS_COLORS[vehicle.status],
        mode: vehicle.route.mode,
        name: vehicle.route.name,
        opacity: freshness === 'faded' ? FADED_OPACITY : 1,
        serviceDate: vehicle.serviceDate,
        tripId: vehicle.tripId,
        ...(vehicle.bearing !== null && { bearing: vehicle.bearing }),
      })
    }),
  ),
  id: 'vehicles',
  layers: LAYERS,
})
