import { onTestFinished } from 'vitest'

import { openApp } from '../support/browser'
import { gtfsZipOf } from '../support/network'
import { feedsOf } from '../support/realtime'
import { startStack } from '../support/stack'

/** From home to work: a slow bus door to door, or a train and then a tram. */
const NETWORK = `
  service two from=2027-03-01 to=2027-03-03 days=daily
  stop HOME "Stop 9 Quandong Rd - East side" at=-34.8,138.6 code=12009
  stop RAIL "Numbat Railway Station" near=HOME east=179.8 code=17533
  stop MID "Echidna Railway Station" at=-34.86,138.58
  stop CITY "Adelaide Railway Station" at=-34.921,138.597 code=16490
  stop TRAM "Possum Tram Stop" near=CITY north=-59.9
  stop WORK "Wombat Works" near=CITY north=-1159.9
  stop HILL "Bilby Hill" at=-34.95,138.66
  stop FAR "Faraway Depot" at=-33,137.6
  route GAWC train color=C23B33 headsign=City service=two
          RAIL   MID    CITY
    early 08:07  08:14  08:22
          08:27  08:34  08:42  every=20 until=10:07
  route GLNELG tram color=DB0032 headsign=Glenelg service=two
    TRAM   WORK
    08:28  08:30  every=20 until=10:28
  route 222 color=633293 headsign="Bilby Hill" service=two
    HOME   WORK   HILL   FAR
    08:09  08:44  08:55  13:00
`

/** Live feeds in which the 08:07 train runs as described, and the bus stop at home has moved. */
export const trainRuns = (update) => (nowSec: number) =>
  feedsOf({
    at: nowSec * 1000,
    updates: [{ tripId: 'early', date: '2027-03-02', ...update }],
    alerts: [{ header: 'Stop change - Stop 9 Quandong Rd', routeIds: ['222'] }],
  })

/** The Plan tab at home, with the first train 3 minutes late. */
export const openCommute = async (options = {}, at?: string) => {
  const stack = await startStack({
    at,
    zip: await gtfsZipOf(NETWORK),
    feeds: trainRuns({ stops: 'RAIL +180, MID +180, CITY +180' }),
  })
  onTestFinished(stack.close)
  return {
    stack,
    app: await openApp(stack, { path: '/plan', location: { lat: -34.8, lon: 138.6 }, ...options }),
  }
}

/** Sends real touch events one at a time, which Playwright's own tap cannot. */
export const fingerOn = async (page) => {
  const session = await page.context().newCDPSession(page)
  return (type, ...touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints })
}
