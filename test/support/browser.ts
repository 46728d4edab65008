import { setTimeout as sleep } from 'node:timers/promises'
import { fileURLToPath } from 'node:url'

import type { LatLon } from '@halfpast/contract/geo'
import type { Browser } from 'playwright-core'
import { afterAll, expect, inject, onTestFinished } from 'vitest'

import { accessViolations } from './access'
import { APP_ORIGIN, installApp, launchChromium } from './chromium'
import type { Stack } from './stack'

type Options = {
  path?: string
  colorScheme?: 'light' | 'dark'
  size?: { width: number; height: number }
  /** Null denies the permission. */
  location?: LatLon | null
  notifications?: boolean
  /** What AsyncStorage holds before the first start. */
  storage?: Record<string, string>
}

const VICTORIA_SQUARE = { lat: -34.9285, lon: 138.6 }
const SCREENS_DIR = fileURLToPath(new URL('../../.cache/screens/', import.meta.url))
const CONTROLS = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link'] as const

let launching: Promise<Browser> | undefined
afterAll(async () => (await launching)?.close())

const geolocationOf = ({ lat, lon }: LatLon) => ({ latitude: lat, longitude: lon, accuracy: 5 })

/**
 * Opens the app on a phone-sized page for the length of one test, which fails on a page error or a
 * request beyond loopback. The page's clock runs on from the server's, and `advance` moves both.
 */
export const openApp = async (
  stack: Pick<Stack, 'url' | 'basemapUrl' | 'clock' | 'advance'>,
  options: Options = {},
) => {
  const { location = VICTORIA_SQUARE, notifications = true, storage = {} } = options
  const localStorage = Object.entries(storage).map(([name, value]) => ({ name, value }))
  launching ??= launchChromium()
  const context = await (
    await launching
  ).newContext({
    baseURL: APP_ORIGIN,
    viewport: options.size ?? { width: 390, height: 844 },
    colorScheme: options.colorScheme ?? 'light',
    hasTouch: true,
    locale: 'en-AU',
    // Not Adelaide, so that a time read from the phone's own zone shows up as wrong.
    timezoneId: 'Australia/Perth',
    geolocation: location ? geolocationOf(location) : undefined,
    permissions: [
      'local-network-access',
      ...(location ? ['geolocation'] : []),
      ...(notifications ? ['notifications'] : []),
    ],
    storageState: {
      cookies: [],
      origins: localStorage.length > 0 ? [{ origin: APP_ORIGIN, localStorage }] : [],
    },
  })
  context.setDefaultTimeout(30_000)
  await context.clock.install({ time: stack.clock.now() })
  const { requests, strays } = await installApp(context, inject('webBuildDir'), {
    apiUrl: stack.url,
    basemapUrl: stack.basemapUrl,
  })
  const replies: Promise<unknown>[] = []
  context.on('request', (request) => replies.push(request.response().catch(() => {})))
  const pageErrors: string[] = []
  context.on('weberror', (event) => pageErrors.push(event.error().stack || event.error().message))
  const page = await context.newPage()
  const screenshot = (name: string) => page.screenshot({ path: `${SCREENS_DIR}${name}.png` })

  onTestFinished(async ({ task }) => {
    if (task.result?.state === 'fail')
      await screenshot(`failed-${task.name.replaceAll(/\W+/g, '-')}`)
    await context.close()
    expect({ pageErrors, strays }).toEqual({ pageErrors: [], strays: [] })
  })

  const visible = (text: string | RegExp) => page.getByText(text).filter({ visible: true }).first()
  const goto = (path = '/') => page.goto(path)
  await goto(options.path)

  return {
    page,
    requests,
    screenshot,
    goto,
    /** Starts the app afresh, with only what it has stored. */
    restart: goto,
    see: (text: string | RegExp) => visible(text).waitFor(),
    gone: (text: string | RegExp) => visible(text).waitFor({ state: 'hidden' }),
    /** Taps the first control that has exactly this accessible name, or matches this pattern. */
    tap: async (name: string | RegExp) => {
      await CONTROLS.map((role) => page.getByRole(role, { name, exact: true }))
        .reduce((either, or) => either.or(or))
        .first()
        .click()
      // A move is drawn in slices, until which the old screen's controls would still be found.
      await page.evaluate(`scheduler.postTask(() => {}, { priority: 'background' })`)
    },
    setOffline: async (offline: boolean) => {
      await context.setOffline(offline)
      // A request already sent is still answered. After `advance`, that would set the app's clock wrongly.
      if (offline) await Promise.race([Promise.all(replies), sleep(2000)])
    },
    moveTo: (point: LatLon) => context.setGeolocation(geolocationOf(point)),
    advance: async (ms: number) => {
      await stack.advance(ms)
      await context.clock.setSystemTime(stack.clock.now() - ms)
      await context.clock.fastForward(ms)
    },
    checkAccess: async () => expect(await accessViolations(page)).toEqual([]),
  }
}

export type App = Awaited<ReturnType<typeof openApp>>
