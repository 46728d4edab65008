import { type LatLon, METERS_PER_DEGREE_LAT, metersBetween } from '@halfpast/contract/geo'
import type { FoundPlace, PlaceKind } from '@halfpast/contract/places'

import { toUnits, UNITS_PER_DEGREE } from '../streets/graph'
import { houseAt } from './addresses'
import type { Gazetteer } from './gazetteer'
import { type Sources, tablesOf } from './hits'
import { kindAt, placeAt, type PlaceTable, pointOf } from './table'

/** How far away each kind of place still says where a point is. The one least far for its kind names it. */
const REACH_METERS: Record<PlaceKind, number> = {
  landmark: 250,
  station: 250,
  tram_stop: 150,
  address: 120,
  stop: 120,
  street: 80,
  venue: 60,
  suburb: 0,
  point: 0,
}
const SUBURB_REACH_METERS = 2500

const placesInReach = (table: PlaceTable, point: LatLon, reachOf: (kind: PlaceKind) => number) => {
  const found: FoundPlace[] = []
  for (let place = 0; place < table.lat.length; place++) {
    const northMeters = Math.abs(table.lat[place]! - point.lat) * METERS_PER_DEGREE_LAT
    if (northMeters > SUBURB_REACH_METERS) continue
    if (metersBetween(point, pointOf(table, place)) < reachOf(kindAt(table, place))) {
      found.push(placeAt(table, place))
    }
  }
  return found
}

const housesInReach = (gazetteer: Gazetteer, point: LatLon) => {
  const { houseFirst, houseLat, houseLon } = gazetteer
  const found: FoundPlace[] = []
  const south = toUnits(point.lat - REACH_METERS.address / METERS_PER_DEGREE_LAT)
  const north = toUnits(point.lat + REACH_METERS.address / METERS_PER_DEGREE_LAT)
  for (let house = 0, street = 0; house < houseLat.length; house++) {
    if (houseLat[house]! < south || houseLat[house]! > north) continue
    const at = {
      lat: houseLat[house]! / UNITS_PER_DEGREE,
      lon: houseLon[house]! / UNITS_PER_DEGREE,
    }
    if (metersBetween(point, at) > REACH_METERS.address) continue
    while (houseFirst[street + 1]! <= house) street++
    found.push(houseAt(gazetteer, street, house))
  }
  return found
}

/** Names a point after the most telling place near it. A scan takes a few milliseconds, so there is no index. */
export const nameAt = (sources: Sources, point: LatLon): FoundPlace => {
  const { gazetteer } = sources
  const tables = tablesOf(sources)
  const nearest = (reachOf: (kind: PlaceKind) => number, houses: FoundPlace[] = []) => {
    const farness = (place: FoundPlace) => metersBetween(point, place) / reachOf(place.kind)
    return [...tables.flatMap((table) => placesInReach(table, point, reachOf)), ...houses]
      .toSorted((a, b) => farness(a) - farness(b))
      .at(0)
  }

  const place =
    nearest((kind) => REACH_METERS[kind], gazetteer ? housesInReach(gazetteer, point) : []) ??
    nearest((kind) => (kind === 'suburb' ? SUBURB_REACH_METERS : 0))
  return {
    name: place ? `Near ${place.name}` : 'Point on the map',
    lat: point.lat,
    lon: point.lon,
    stopId: null,
    kind: 'point',
    detail: place && place.kind !== 'suburb' ? place.detail : '',
  }
}
