import type { Gazetteer } from '../places/gazetteer'
import { loadGazetteer } from '../places/read/loadGazetteer'
import type { Settings } from '../settings'
import type { StreetGraph } from '../streets/graph'
import { loadStreetGraph } from '../streets/load'
import { codeOf } from '../workers/taskFile'
import { fingerprintOf, readCache, writeCache } from './diskCache'

export type GeographyTask = Pick<Settings, 'streetsFile' | 'placesFile' | 'cacheDir'>
export type Geography = { streets: StreetGraph | null; gazetteer: Gazetteer | null }
export type LoadedGeography = {
  geography: Geography
  from: 'cache' | 'files'
  cacheErrors: unknown[]
}

const readFiles = async (files: GeographyTask): Promise<Geography> => {
  const streets = files.streetsFile ? await loadStreetGraph(files.streetsFile) : null
  return { streets, gazetteer: await loadGazetteer({ ...files, streets }) }
}

/** Reading the files takes many seconds, so the result is cached until either changes, or this code does. */
export default async (task: GeographyTask): Promise<LoadedGeography> => {
  const { streetsFile, placesFile, cacheDir } = task
  const cacheErrors: unknown[] = []
  const note = (error: unknown) => void cacheErrors.push(error)

  const code = await codeOf(new URL(import.meta.url))
  // A file that cannot be read is left to its own reader, whose message says what it should be.
  const fingerprint = await fingerprintOf([streetsFile, placesFile, ...code]).catch(note)
  const cached = fingerprint && (await readCache<Geography>(cacheDir, fingerprint).catch(note))
  if (cached) return { geography: cached, from: 'cache', cacheErrors }

  const geography = await readFiles(task)
  if (fingerprint) await writeCache(cacheDir, fingerprint, geography).catch(note)
  return { geography, from: 'files', cacheErrors }
}
