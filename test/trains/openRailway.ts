import { onTestFinished } from 'vitest'

import { openApp } from '../support/browser'
import { gtfsZipOf } from '../support/network'
import { feedsOf, secOf } from '../support/realtime'
import { startStack } from '../support/stack'
import { RAILWAY, seenAt } from './support'

/** At 08:04 the 07:50 is 3 minutes late, the 08:00 is on time, and the express is untracked. */
export const PEAK = {
  updates: [
    { tripId: 'in-0750', stops: 'MAW1 08:08:30, ISL 08:13:30, ADL 08:18:30' },
    { tripId: 'in-0800', stops: 'SAL 08:05:10' },
    { tripId: 'hills-0800', stops: 'MIT 08:10' },
  ],
  positions: [seenAt('in-0750', 2.1), seenAt('in-0800', 0.75)],
}

/** Feeds that say the same thing afresh at every poll. */
export const steady = (live) => (nowSec) => feedsOf({ at: nowSec * 1000, ...live })

/** As version 1.0 kept it, with no positions. */
export const storedPair = async (stack, ...names) => {
  const { stations } = await stack.get('/trains/stations')
  const [from, to] = names.map((wanted) => {
    const { id, name, mode, lineIds } = stations.find((station) => station.name === wanted)
    return { id, name, mode, lineIds }
  })
  return {
    'halfpast.store.stationPairs': JSON.stringify({ version: 1, state: { pairs: [{ from, to }] } }),
  }
}

export const openRailway = async (
  at,
  live = {},
  { pair = ['Mawson Lakes', 'Adelaide'], ...options } = {},
) => {
  const stack = await startStack({
    zip: await gtfsZipOf(RAILWAY),
    at: secOf(at) * 1000,
    feeds: steady(live),
  })
  onTestFinished(stack.close)
  const storage = pair ? await storedPair(stack, ...pair) : {}
  const location = pair ? null : undefined
  const app = await openApp(stack, { path: '/trains', storage, location, ...options })
  /** Waits for a row by what a screen reader says of it. */
  const hear = (label) => app.page.getByLabel(label).filter({ visible: true }).first().waitFor()
  return { ...app, stack, hear }
}
