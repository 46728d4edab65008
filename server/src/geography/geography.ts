import type { FastifyBaseLogger } from 'fastify'

import { runApart } from '../workers/apart'
import type { Geography, GeographyTask, LoadedGeography } from './loadGeography.task'

const TASK = new URL('./loadGeography.task.ts', import.meta.url)

/** The streets and places of the two files, where they are set. One that cannot be read throws. */
export const openGeography = async (
  { streetsFile, placesFile, cacheDir }: GeographyTask,
  log: Pick<FastifyBaseLogger, 'info' | 'warn'>,
): Promise<Geography> => {
  if (!streetsFile && !placesFile) return { streets: null, gazetteer: null }
  const { geography, from, cacheErrors } = await runApart<GeographyTask, LoadedGeography>(TASK, {
    streetsFile,
    placesFile,
    cacheDir,
  })
  for (const err of cacheErrors) log.warn({ err }, 'Could not use the cache of streets and places')
  log.info({ from }, 'Loaded the streets and places')
  return geography
}
