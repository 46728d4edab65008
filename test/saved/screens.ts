import { clockTime } from '@halfpast/contract/time'
import { onTestFinished } from 'vitest'

import type { App } from '../support/browser'
import { gtfsZipOf } from '../support/network'
import { startStack } from '../support/stack'
import version1 from './storedByVersion1.json'

const NETWORK = `
  stop A "Norwood" at=-34.921,138.635
  stop B "Currie St" at=-34.924,138.597
  stop G "Glenelg" at=-34.98,138.512
  route H20 headsign=City color=1F6FB2
          A     B
    1001  08:20 08:40
    1002  17:00 17:20
          B     A
    1003  17:30 17:50 headsign=Norwood
  route GLNELG tram headsign=Glenelg
    B     G
    06:00 06:35 every=15 until=23:00`

export const NORWOOD = { lat: -34.921, lon: 138.635 }

/** The routes Work and Beach, and a weekday morning alert on Work. */
export const SAVED = Object.fromEntries(
  Object.entries(version1).map(([key, value]) => [key, JSON.stringify(value)]),
)

/** A server at 08:00 on Monday 1 March 2027, for the length of one test. */
export const startMonday = async (network = NETWORK) => {
  const stack = await startStack({ at: '2027-03-01T08:00:00+10:30', zip: await gtfsZipOf(network) })
  onTestFinished(stack.close)
  return stack
}

export const shownNotifications = ({ page }: App) =>
  page.getByRole('log', { name: 'Notifications' }).getByRole('button')

/** The times of day of the notifications that the preview holds for `date`, or for any day. */
export const pendingTimes = async ({ page }: App, date = '') => {
  const text = await page.evaluate(`localStorage.getItem('preview.notifications.pending') ?? '[]'`)
  return JSON.parse(text as string)
    .filter(({ path }) => path.includes(date))
    .map(({ fireAt }) => clockTime(fireAt))
}

export const routeLabels = ({ page }: App) =>
  page
    .getByRole('button', { name: /^Edit / })
    .evaluateAll((buttons) => buttons.map((button) => button.getAttribute('aria-label')?.slice(5)))

/** What the phone keeps for saved routes and alerts. */
export const keptKeys = async ({ page }: App) =>
  (await page.evaluate<string[]>('Object.keys(localStorage)')).map((key) =>
    key.replace('halfpast.kept.', ''),
  )
