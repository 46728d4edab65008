import { posix } from 'node:path'
import { crc32 } from 'node:zlib'

import { fromBufferPromise, type Entry, type ZipFile } from 'yauzl'

import { sharedArray } from '../../workers/shared'
import { gtfsError } from './faults'
import type { GtfsFiles } from './table'

const FILES = new Set([
  'stops.txt',
  'routes.txt',
  'trips.txt',
  'stop_times.txt',
  'calendar.txt',
  'calendar_dates.txt',
  'frequencies.txt',
  'shapes.txt',
  'transfers.txt',
])

/** Over twenty times the size of Adelaide's largest file. */
const MAX_FILE_BYTES = 2 ** 30

const inflate = async (zip: ZipFile, entry: Entry) => {
  if (entry.uncompressedSize > MAX_FILE_BYTES) throw new Error('it is larger than 1 GiB')
  const bytes = sharedArray(Uint8Array, entry.uncompressedSize)
  let filled = 0
  const chunks: AsyncIterable<Buffer> = await zip.openReadStreamPromise(entry)
  for await (const chunk of chunks) filled += chunk.copy(bytes, filled)
  // yauzl checks sizes, but not checksums.
  if (crc32(bytes) !== entry.crc32) throw new Error('its checksum is wrong, so the zip is damaged')
  return bytes
}

/** Takes the files that a timetable is read from, in whichever folder of the zip they lie. */
export const unzipGtfs = async (zipBytes: Uint8Array): Promise<GtfsFiles> => {
  const zip = await fromBufferPromise(
    Buffer.from(zipBytes.buffer, zipBytes.byteOffset, zipBytes.length),
  )
  const entries = new Map<string, Entry>()
  for await (const entry of zip.eachEntry()) {
    const name = posix.basename(entry.fileName).toLowerCase()
    const twin = entries.get(name)
    if (twin) throw gtfsError(entry.fileName, null, `the zip also holds ${twin.fileName}`)
    if (FILES.has(name)) entries.set(name, entry)
  }
  const files = [...entries].map(async ([name, entry]) => {
    const bytes = await inflate(zip, entry).catch((error: Error) => {
      throw gtfsError(entry.fileName, null, error.message)
    })
    return [name, bytes] as const
  })
  return new Map(await Promise.all(files))
}
