import { buffer } from 'node:stream/consumers'

import { readShapes } from '@halfpast/server/timetable/gtfs/readShapes'
import { packTimetable, readSchedule } from '@halfpast/server/timetable/gtfs/readTimetable'
import { ZipFile } from 'yazl'

import { gtfsFilesOf } from './networkNotation'

/** Whole files by name, which replace or add to those of the notation. */
export type GtfsText = Record<string, string | Uint8Array>

/** The timetable that the real loader makes of a network. networkNotation.ts describes the notation. */
export const timetableOf = (network: string, files: GtfsText = {}) => {
  const texts = Object.entries({ ...gtfsFilesOf(network), ...files })
  const feed = new Map(texts.map(([name, text]) => [name, Buffer.from(text)]))
  return packTimetable(readSchedule(feed), readShapes(feed), '1')
}

export const zipOf = (files: GtfsText) => {
  const zip = new ZipFile()
  for (const [name, text] of Object.entries(files)) zip.addBuffer(Buffer.from(text), name)
  zip.end()
  return buffer(zip.outputStream)
}

export const gtfsZipOf = (network: string, files: GtfsText = {}) =>
  zipOf({ ...gtfsFilesOf(network), ...files })
