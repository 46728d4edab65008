import { execFile } from 'node:child_process'
import { mkdtemp, rm } from 'node:fs/promises'
import { createRequire } from 'node:module'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'

import { afterAll } from 'vitest'

export const ROOT = fileURLToPath(new URL('../../', import.meta.url))
export const APP = join(ROOT, 'app')

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli')

/** Runs the Expo command line with no network, and with the settings of a release build. */
export const expo = (cwd: string, args: string[], settings: Record<string, string> = {}) =>
  promisify(execFile)(process.execPath, [CLI, ...args], {
    cwd,
    env: {
      PATH: process.env.PATH,
      HOME: process.env.HOME,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_TELEMETRY: '1',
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
