import { createRequire } from 'node:module'
import { fileURLToPath } from 'node:url'

export const PREVIEW_DIR = fileURLToPath(new URL('browser', import.meta.url))

export const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli')

/** Keeps Expo's commands off the network. HEADLESS is the only switch for its DevTools download. */
export const EXPO_OFFLINE_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TELEMETRY: '1',
}
