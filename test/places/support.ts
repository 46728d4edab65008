import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { indexTimetable, outlineOf } from '@halfpast/server/places/indexTimetable'
import { placesOf } from '@halfpast/server/places/places'
import { importTimetable } from '@halfpast/server/timetable/importTimetable'
import { onTestFinished } from 'vitest'

import { sampleZip } from '../../dev/sample/gtfs'

/** A file that lasts as long as the test. */
export const fileOf = async (content) => {
  const folder = await mkdtemp(join(tmpdir(), 'halfpast-'))
  onTestFinished(() => rm(folder, { recursive: true }))
  await writeFile(join(folder, 'file'), content)
  return join(folder, 'file')
}

export const placesOn = (timetable, gazetteer = null) => {
  const index = indexTimetable(outlineOf(timetable))
  return placesOf(() => ({ ...index, timetable, gazetteer }))
}

export const samplePlaces = async () => placesOn(await importTimetable(await sampleZip(), 'sample'))
