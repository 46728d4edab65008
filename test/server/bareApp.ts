import { createApp } from '@halfpast/server/http/app'
import { readSettings } from '@halfpast/server/settings'
import { onTestFinished } from 'vitest'

/** The HTTP layer on default settings, with no routes yet. */
export const bareApp = async (options = {}) => {
  const logs: string[] = []
  const app = await createApp({
    settings: readSettings({}),
    clock: Date,
    logStream: { write: (line) => logs.push(JSON.parse(line).msg) },
    ...options,
  })
  onTestFinished(() => app.close())
  return { app, logs }
}
