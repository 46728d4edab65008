import { mkdir, readFile } from 'node:fs/promises'
import { join } from 'node:path'

import { z } from 'zod'

import { replaceFile } from '../util/replaceFile'

const originSchema = z.object({ feedUrl: z.string(), version: z.string() })

/** Where a zip came from. */
export type Origin = z.infer<typeof originSchema>

const zipPath = (dir: string) => join(dir, 'timetable.zip')
const originPath = (dir: string) => join(dir, 'timetable.json')

/** The zip goes first, so that a failure between the two costs a download and never mislabels an old zip as new. */
export const writeCache = async (dir: string, origin: Origin, zip: Uint8Array) => {
  await mkdir(dir, { recursive: true })
  await replaceFile(zipPath(dir), zip)
  await replaceFile(originPath(dir), JSON.stringify(origin))
}

/** Null when nothing is cached. */
export const readCachedOrigin = async (dir: string) => {
  try {
    return originSchema.parse(JSON.parse(await readFile(originPath(dir), 'utf8')))
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ENOENT') return null
    throw error
  }
}

export const readCachedZip = (dir: string) => readFile(zipPath(dir))
