import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'

import { SAMPLE_BASEMAP } from './basemap'
import { SAMPLE_VERSION, sampleZip } from './gtfs'
import { osmPbfOf } from './osmPbf'
import { SAMPLE_STREETS } from './streets'

/**
 * Expands the sample network into a temporary folder, laid out as `--data` expects. Given another
 * timetable, it leaves out the sample's streets.
 */
export const writeSampleFolder = async (otherZip?: Uint8Array) => {
  const path = await mkdtemp(join(tmpdir(), 'halfpast-sample-'))
  const write = async (name: string, content: string | Uint8Array) => {
    await mkdir(dirname(join(path, name)), { recursive: true })
    await writeFile(join(path, name), content)
  }
  await write('feed/static/latest/version.txt', SAMPLE_VERSION)
  await write('feed/static/latest/google_transit.zip', otherZip ?? (await sampleZip()))
  if (!otherZip) await write('streets.osm.pbf', osmPbfOf(SAMPLE_STREETS))
  for (const [layer, features] of Object.entries(SAMPLE_BASEMAP)) {
    await write(`basemap/${layer}.geojson`, JSON.stringify(features))
  }
  return { path, remove: () => rm(path, { recursive: true, force: true }) }
}
