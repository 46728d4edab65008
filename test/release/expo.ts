import { execFile } from 'node:child_process'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'

import { afterAll } from 'vitest'

import { EXPO_CLI, EXPO_OFFLINE_ENV } from '../../dev/expoOffline'

export const ROOT = fileURLToPath(new URL('../../', import.meta.url))
export const APP = join(ROOT, 'app')

/** Runs the Expo command line with no network, and with the settings of a release build. */
export const expo = (cwd: string, args: string[], settings: Record<string, string> = {}) =>
  promisify(execFile)(process.execPath, [EXPO_CLI, ...args], {
    cwd,
    env: {
      PATH: process.env.PATH,
      HOME: process.env.HOME,
      CI: '1',
      ...EXPO_OFFLINE_ENV,
      EXPO_NO_DOTENV: '1',
      EXPO_PUBLIC_API_URL: 'https://halfpast.example.org',
      EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.test',
      ...settings,
    },
  })

/** A folder that lasts for one test file. */
export const temporaryFolder = async () => {
  const folder = await mkdtemp(join(tmpdir(), 'halfpast-release-'))
  afterAll(() => rm(folder, { recursive: true }))
  return folder
}
