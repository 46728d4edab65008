import { execFile } from 'node:child_process'
import { join, resolve } from 'node:path'
import { promisify } from 'node:util'

import type { TestProject } from 'vitest/node'

import { EXPO_CLI, EXPO_OFFLINE_ENV, PREVIEW_DIR } from '../../dev/expoOffline'

declare module 'vitest' {
  interface ProvidedContext {
    webBuildDir: string
  }
}

/** The folder of the exported browser preview. WEB_BUILD_DIR names one that is ready. */
export const webBuild = async () => {
  if (process.env.WEB_BUILD_DIR) return resolve(process.env.WEB_BUILD_DIR)
  if (process.env.WEB_BUILD_DIR === '') throw new Error('WEB_BUILD_DIR is set, but empty.')
  await promisify(execFile)(process.execPath, [EXPO_CLI, 'export', '--platform', 'web'], {
    cwd: PREVIEW_DIR,
    env: { ...process.env, ...EXPO_OFFLINE_ENV, NODE_ENV: 'production' },
  })
  return join(PREVIEW_DIR, 'dist')
}

/** Vitest's global set-up for the browser tests. */
export const setup = async (project: TestProject) =>
  project.provide('webBuildDir', await webBuild())
