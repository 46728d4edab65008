import type { LatLon } from '@halfpast/contract/geo'

import { toUnits } from '../streets/graph'
import { groupRows, GrowingArray } from '../timetable/gtfs/columns'
import { sharedCopy } from '../workers/shared'
import { FAME, fameOfVenue } from './fame'
import { detailOf, type PlaceRecord, type PlaceTable, placeTableOf } from './table'

/**
 * The places file, as plain data in shared memory. An address is not indexed: it is a "house" of
 * 12 bytes, found through its street.
 */
export type Gazetteer = {
  table: PlaceTable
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

type PlaceRow = LatLon & { name: string; kind: string; locality: string }

const sentenceCase = (kind: string) =>
  kind.charAt(0).toUpperCase() + kind.slice(1).replaceAll('_', ' ')

const recordOf = ({ name, kind, locality, lat, lon }: PlaceRow): PlaceRecord => {
  const place = { name, names: [name], lat, lon, stopId: null, sort: '', locality }
  if (kind === 'suburb') return { ...place, kind, detail: 'Suburb', fame: FAME.suburb }
  if (kind === 'street') return { ...place, kind, detail: locality, fame: FAME.street }
  const sort = sentenceCase(kind)
  return {
    ...place,
    kind: 'venue',
    sort,
    detail: detailOf(sort, locality),
    fame: fameOfVenue(kind),
  }
}

const column = () => new GrowingArray<Int32Array>(Int32Array)

/** Takes the rows of a places file one at a time, in any order. */
export const gazetteerBuilder = () => {
  const places: PlaceRow[] = []
  const streets = new Map<string, number>()
  const numbers = new Map<string, number>()
  const house = { street: column(), number: column(), lat: column(), lon: column() }

  const streetOf = (name: string, { locality, lat, lon }: PlaceRow) => {
    const key = `${name},${locality}`.toLowerCase()
    if (!streets.has(key)) {
      streets.set(key, places.push({ name, kind: 'street', locality, lat, lon }) - 1)
    }
    return streets.get(key)!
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

  const finish = (): Gazetteer => {
    const { first, rows } = groupRows(house.street.filled(), places.length)
    const byStreet = ({ values }: GrowingArray<Int32Array>) =>
      sharedCopy(
        Int32Array,
        rows.map((row) => values[row]!),
      )
    return {
      table: placeTableOf(places.map(recordOf)),
      houseFirst: first,
      houseNumber: byStreet(house.number),
      houseLat: byStreet(house.lat),
      houseLon: byStreet(house.lon),
      numbers: [...numbers.keys()],
    }
  }

  return { add, finish }
}
