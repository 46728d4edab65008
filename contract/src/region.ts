import { Refusal } from './errors'
import type { LatLon } from './geo'

/** The box inside which journeys are planned. Stops and vehicles work beyond it. */
export const REGION = { south: -35.7, north: -34.4, west: 138.3, east: 139.1 } as const

/** Victoria Square. */
export const CITY_CENTRE: LatLon = { lat: -34.9285, lon: 138.6 }

export const OUTSIDE_REGION_MESSAGE = 'Outside the supported area.'

/** The square mile between the four terraces, with Adelaide Railway Station on its northern edge. */
const CITY = { south: -34.9365, north: -34.9195, west: 138.5865, east: 138.6165 }

const isWithin = (box: typeof CITY, { lat, lon }: LatLon) =>
  lat >= box.south && lat <= box.north && lon >= box.west && lon <= box.east

export const inRegion = (point: LatLon) => isWithin(REGION, point)

export const requireInRegion = (...points: LatLon[]) => {
  if (!points.every(inRegion))
    throw new Refusal('impossible', 'outside_region', OUTSIDE_REGION_MESSAGE)
}

export const inCity = (point: LatLon) => isWithin(CITY, point)
