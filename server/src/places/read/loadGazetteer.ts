import { type LatLon, metersBetween } from '@halfpast/contract/geo'

import type { StreetGraph } from '../../streets/graph'
import { listIn } from '../../util/listIn'
import { type Gazetteer, gazetteerBuilder, type PlaceRow, SAME_STREET_METERS } from '../gazetteer'
import { readExtractPlaces } from './extractPlaces'
import { localityFinder } from './localities'
import { readPlacesFile } from './placesFile'
import { cornersOf, streetsOf } from './streetPlaces'

type GazetteerFiles = {
  placesFile?: string
  streetsFile?: string
  /** What was read from `streetsFile`. */
  streets?: StreetGraph | null
}

/** One address in so many shows where each suburb lies. */
const ADDRESS_STEP = 10

/** Reads the places of either file, or of both. It takes seconds, so the server runs it in a process that then ends. */
export const loadGazetteer = async ({
  placesFile,
  streetsFile,
  streets,
}: GazetteerFiles): Promise<Gazetteer> => {
  const builder = gazetteerBuilder()
  const located: PlaceRow[] = []
  let addresses = 0
  const noteLocality = (row: PlaceRow) => {
    if (row.locality && (row.kind !== 'address' || addresses++ % ADDRESS_STEP === 0))
      located.push(row)
  }

  const listedStreets = new Map<string, LatLon[]>()
  if (placesFile) {
    await readPlacesFile(placesFile, (row) => {
      builder.add(row)
      noteLocality(row)
      if (row.kind === 'street') listIn(listedStreets, row.name.toLowerCase()).push(row)
    })
  }
  if (!streetsFile || !streets) return builder.finish([])

  const { rows, boundaries } = await readExtractPlaces(streetsFile)
  rows.forEach(noteLocality)
  const localityAt = localityFinder(boundaries, located)
  const isUnlisted = (name: string, point: LatLon) =>
    !listedStreets
      .get(name.toLowerCase())
      ?.some((listed) => metersBetween(listed, point) <= SAME_STREET_METERS)
  for (const street of streetsOf(streets, localityAt, isUnlisted)) builder.add(street)
  for (const row of rows)
    builder.add(Object.assign(row, { locality: row.locality || localityAt(row) }))
  return builder.finish(cornersOf(streets, localityAt))
}
