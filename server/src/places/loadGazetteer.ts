import { readFile } from 'node:fs/promises'

import { readTable } from '../timetable/gtfs/table'
import { parseLat, parseLon } from '../timetable/gtfs/values'
import { type Gazetteer, gazetteerBuilder } from './gazetteer'

/** Reads a CSV of `name,kind,locality,lat,lon`. It takes seconds, so run it on a worker thread that then ends. */
export const loadGazetteer = async (file: string): Promise<Gazetteer> => {
  const builder = gazetteerBuilder()
  readTable(new Map([[file, await readFile(file)]]), file, ({ required, optional }) => {
    const name = required('name')
    const kind = optional('kind')
    const locality = optional('locality')
    const lat = required('lat')
    const lon = required('lon')
    return (row) =>
      builder.add({
        name: name(row),
        kind: kind(row).toLowerCase(),
        locality: locality(row),
        lat: parseLat(lat(row)),
        lon: parseLon(lon(row)),
      })
  })
  return builder.finish()
}
