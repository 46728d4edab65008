import { appendFile, readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'

import { openGeography } from '@halfpast/server/geography/geography'
import { countsOf } from '@halfpast/server/places/gazetteer'
import { expect, test, vi } from 'vitest'

import { writeSampleFolder } from '../../dev/sample/folder'
import { scratchFolder } from './faultyFeed'

const sampleFiles = async () => {
  const dir = await writeSampleFolder(await scratchFolder())
  const placesFile = join(dir, 'places.csv')
  await writeFile(placesFile, 'name,kind,locality,lat,lon\nFirst Cup,cafe,Adelaide,-34.92,138.6\n')
  return { streetsFile: join(dir, 'streets.osm.pbf'), placesFile, cacheDir: join(dir, 'cache') }
}

const open = async (files) => {
  const log = { info: vi.fn(), warn: vi.fn() }
  const geography = await openGeography(files, log)
  return { geography, from: log.info.mock.calls[0][0].from, warnings: log.warn.mock.calls.length }
}

test('a restart takes the same streets and places from the cache, until a file changes', async () => {
  const files = await sampleFiles()
  const first = await open(files)
  expect(first).toMatchObject({ from: 'files', warnings: 0 })
  expect(await open(files)).toEqual({ ...first, from: 'cache' })

  await appendFile(files.placesFile, 'Second Cup,cafe,Adelaide,-34.93,138.6\n')
  const { geography } = await open(files)
  expect(countsOf(geography.gazetteer).venues).toBe(countsOf(first.geography.gazetteer).venues + 1)
  expect((await open({ ...files, streetsFile: undefined })).geography.streets).toBeNull()
})

test('a file that has gone bad stops the start, whatever is cached', async () => {
  const files = await sampleFiles()
  await open(files)
  await writeFile(files.placesFile, '')
  await expect(open(files)).rejects.toThrow(/Cannot read places from .*: it is empty/)
  await expect(open({ ...files, streetsFile: 'nowhere' })).rejects.toThrow('Cannot read streets')
})

test('a cache that is damaged, or cannot be written, costs only a warning', async () => {
  const files = await sampleFiles()
  const first = await open(files)
  const path = join(files.cacheDir, 'geography.gz')
  const bytes = await readFile(path)
  bytes[bytes.length - 100] ^= 1
  await writeFile(path, bytes)

  expect(await open(files)).toEqual({ ...first, warnings: 1 })
  expect(await open(files)).toMatchObject({ from: 'cache', warnings: 0 })
  expect(await open({ ...files, cacheDir: files.placesFile })).toEqual({ ...first, warnings: 1 })
})
