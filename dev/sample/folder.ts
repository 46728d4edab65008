import { mkdir, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'

import { SAMPLE_BASEMAP } from './basemap'
import { SAMPLE_VERSION, sampleZip } from './gtfs'
import { osmPbfOf } from './osmPbf'
import { SAMPLE_STREETS } from './streets'

export const TIMETABLE_FILE = 'feed/static/latest/google_transit.zip'

/**
 * Expands the sample network into a folder, laid out as `--data` expects. Given another
 * timetable, it leaves out the sample's streets.
 */
export const writeSampleFolder = async (path: string, otherZip?: Uint8Array) => {
  const write = async (name: string, content: string | Uint8Array) => {
    await mkdir(dirname(join(path, name)), { recursive: true })
    await writeFile(join(path, name), content)
  }
  await write('feed/static/latest/version.txt', SAMPLE_VERSION)
  await write(TIMETABLE_FILE, otherZip ?? (await sampleZip()))
  if (!otherZip) await write('streets.osm.pbf', osmPbfOf(SAMPLE_STREETS))
  for (const [layer, features] of Object.entries(SAMPLE_BASEMAP)) {
    await write(`basemap/${layer}.geojson`, JSON.stringify(features))
  }
  return path
}
