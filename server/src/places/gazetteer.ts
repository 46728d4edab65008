import { type LatLon, metersBetween } from '@halfpast/contract/geo'
import type { PlaceKind } from '@halfpast/contract/places'

import { toUnits } from '../streets/graph'
import { groupRows, GrowingArray } from '../timetable/gtfs/columns'
import { listIn } from '../util/listIn'
import { sharedCopy } from '../workers/shared'
import { FAME, fameOfVenue } from './fame'
import { namesOfSuburb } from './landmarks'
import { detailOf, kindAt, type PlaceRecord, type PlaceTable, placeTableOf } from './table'
import { sortOfVenue } from './venueSorts'

/**
 * The places of both files, as plain data in shared memory. An address is not indexed: it is a
 * "house" of 12 bytes, found through its street.
 */
export type Gazetteer = {
  table: PlaceTable
  corners: PlaceTable
  /** The houses of place p are `[houseFirst[p], houseFirst[p + 1])`. */
  houseFirst: Int32Array
  /** An index into `numbers`. */
  houseNumber: Int32Array
  /** In the street graph's units. */
  houseLat: Int32Array
  houseLon: Int32Array
  /** Each distinct house number, such as "12", "12A" or "12-14". */
  numbers: string[]
}

/** A place as a file gives it. The locality may be empty. */
export type PlaceRow = LatLon & {
  name: string
  kind: string
  locality: string
  otherNames?: string[]
}

/** Leaves room in a `Place` for a house number or "Near". */
const MAX_NAME_LENGTH = 160

/** Two streets of one name are one when this near each other, or in one suburb. */
export const SAME_STREET_METERS = 2000

const recordOf = ({ name, kind, locality, lat, lon, otherNames = [] }: PlaceRow): PlaceRecord => {
  const place = {
    name: name.slice(0, MAX_NAME_LENGTH),
    names: [name, ...otherNames],
    lat,
    lon,
    stopId: null,
    sort: '',
    locality,
  }
  if (kind === 'suburb')
    return { ...place, kind, names: namesOfSuburb(name), detail: 'Suburb', fame: FAME.suburb }
  if (kind === 'street') return { ...place, kind, detail: locality, fame: FAME.street }
  const { label, words } = sortOfVenue(kind)
  return {
    ...place,
    kind: 'venue',
    sort: words,
    detail: detailOf(label, locality),
    fame: fameOfVenue(kind),
  }
}

const column = () => new GrowingArray<Int32Array>(Int32Array)

/** Takes rows one at a time, in any order. */
export const gazetteerBuilder = () => {
  const places: PlaceRow[] = []
  const streets = new Map<string, number[]>()
  const numbers = new Map<string, number>()
  const house = { street: column(), number: column(), lat: column(), lon: column() }

  const streetOf = (name: string, { locality, lat, lon }: PlaceRow) => {
    const namesakes = listIn(streets, `${name},${locality}`.toLowerCase())
    const known = namesakes.find(
      (street) => locality || metersBetween(places[street]!, { lat, lon }) <= SAME_STREET_METERS,
    )
    if (known !== undefined) return known
    namesakes.push(places.length)
    return places.push({ name, kind: 'street', locality, lat, lon }) - 1
  }

  const add = (row: PlaceRow) => {
    const [, number, street] = (row.kind === 'address' && /^(\d\S*)\s+(.+)/.exec(row.name)) || []
    if (number && street) {
      if (!numbers.has(number)) numbers.set(number, numbers.size)
      house.street.push(streetOf(street, row))
      house.number.push(numbers.get(number)!)
      house.lat.push(toUnits(row.lat))
      house.lon.push(toUnits(row.lon))
    } else if (row.kind === 'street') {
      places[streetOf(row.name, row)] = row
    } else if (row.kind !== 'station') {
      // The feed's stations have boards, so their doubles in the file are left out.
      places.push(row)
    }
  }

  const finish = (corners: PlaceRow[]): Gazetteer => {
    const { first, rows } = groupRows(house.street.filled(), places.length)
    const byStreet = ({ values }: GrowingArray<Int32Array>) =>
      sharedCopy(
        Int32Array,
        rows.map((row) => values[row]!),
      )
    return {
      table: placeTableOf(places.map(recordOf)),
      corners: placeTableOf(corners.map(recordOf)),
      houseFirst: first,
      houseNumber: byStreet(house.number),
      houseLat: byStreet(house.lat),
      houseLon: byStreet(house.lon),
      numbers: [...numbers.keys()],
    }
  }

  return { add, finish }
}

/** What the two files gave, for `/health`. */
export const countsOf = (gazetteer: Gazetteer | null) => {
  const countOf = (kind: PlaceKind) =>
    gazetteer?.table.kind.filter((_, place) => kindAt(gazetteer.table, place) === kind).length ?? 0
  return {
    suburbs: countOf('suburb'),
    streets: countOf('street'),
    corners: gazetteer?.corners.kind.length ?? 0,
    venues: countOf('venue'),
    addresses: gazetteer?.houseNumber.length ?? 0,
  }
}
