import { setTimeout } from 'node:timers/promises'

import { secFromMs } from '@halfpast/contract/time'
import type { FastifyBaseLogger } from 'fastify'

import type { Clock, LiveSource, TimetableSource } from '../context'
import { download } from '../feed/download'
import { createPoller } from '../feed/poll'
import { advance, type LiveState } from './advance'
import { withFeed, type Feeds } from './decode/feeds'
import { FEED_NAMES, FEED_PATHS, type FeedName } from './decode/message'
import type { Experience } from './learn/experience'
import { emptySnapshot } from './snapshot'

type LiveService = LiveSource & {
  /** Starts polling, and waits a little for the first messages. */
  start: () => Promise<void>
  stop: () => Promise<void>
  /** The stamp of each feed's latest data that was of use, in epoch seconds. */
  feedTimes: () => Record<FeedName, number | null>
  /** How much of each latest message fits the timetable, or null if it names no run. */
  matchedShares: () => Record<keyof LiveState['reception'], number | null>
}

type LiveOptions = {
  feedUrl: string
  clock: Clock
  timetable: Pick<TimetableSource, 'current' | 'onSwap'>
  log: Pick<FastifyBaseLogger, 'warn' | 'error'>
  /** What earlier days have taught. The service adds to it. */
  experience?: Experience
  timeoutMs?: number
}

/** More often than each feed changes, since every second of waiting ages the estimates. */
export const POLL_MS: Record<FeedName, number> = {
  positions: 7500,
  tripUpdates: 20_000,
  alerts: 60_000,
}
const LONGEST_RETRY_MS = 60_000
/** Old data must expire on time even while no feed answers. */
const AGEING_MS = 15_000
/** A hanging feed must not keep the timetable from riders. */
const START_WAIT_MS = 3000
export const FEED_LIMITS = { timeoutMs: 10_000, maxBytes: 20_000_000 }

export const createLive = (options: LiveOptions): LiveService => {
  const { feedUrl, clock, timetable, log, experience, timeoutMs = FEED_LIMITS.timeoutMs } = options
  const nowSec = () => secFromMs(clock.now())
  let feeds: Feeds = {}
  let state: LiveState | null = null
  let hasTimetable = false
  // A refresh publishes its three feeds together, so the result does not hang on which came first.
  let refreshes = 0

  const matchedShares = () => ({
    positions: state?.reception.positions.matchedShare ?? null,
    tripUpdates: state?.reception.tripUpdates.matchedShare ?? null,
  })

  let wasAvailable = true
  const logOutage = ({
    snapshot: { liveAvailable },
    feeds: { tripUpdates, positions },
  }: LiveState) => {
    if (liveAvailable === wasAvailable || !(tripUpdates ?? positions)) return
    wasAvailable = liveAvailable
    log.warn(
      { matchedShares: matchedShares() },
      liveAvailable ? 'Live data is back' : 'Live data is unavailable',
    )
  }

  const publisher = createPoller({
    intervalMs: AGEING_MS,
    task: async () => {
      if (!hasTimetable) return
      state = await advance(state, timetable.current(), feeds, nowSec(), experience)
      logOutage(state)
    },
    onError: (err) => log.error({ err }, 'Could not work out the live state'),
  })

  const pollers = FEED_NAMES.map((name) => {
    let lastBytes: Buffer | undefined
    return createPoller({
      intervalMs: POLL_MS[name],
      maxRetryMs: LONGEST_RETRY_MS,
      task: async (signal) => {
        const limits = { ...FEED_LIMITS, timeoutMs, signal }
        const bytes = await download(feedUrl + FEED_PATHS[name], limits)
        // The same alerts are read again, since one of them may have moved on to its next period.
        if (name !== 'alerts' && lastBytes?.equals(bytes)) return
        const { [name]: feed } = await withFeed(feeds, name, bytes, nowSec())
        feeds = { ...feeds, [name]: feed }
        lastBytes = bytes
        if (refreshes === 0) await publisher.poll()
      },
      onError: (err) => log.warn({ err, feed: name }, 'Could not read a live feed'),
    })
  })

  timetable.onSwap(() => {
    hasTimetable = true
    return publisher.poll()
  })

  const refresh = async () => {
    refreshes++
    await Promise.all(pollers.map(({ poll }) => poll()))
    refreshes--
    await publisher.poll()
  }

  return {
    current: () => ({
      timetable: state?.timetable ?? timetable.current(),
      snapshot: state?.snapshot ?? emptySnapshot(nowSec()),
    }),
    refresh,
    start: () => Promise.race([refresh(), setTimeout(START_WAIT_MS, undefined, { ref: false })]),
    matchedShares,
    stop: async () => {
      await Promise.all([...pollers, publisher].map(({ stop }) => stop()))
    },
    feedTimes: () => ({
      positions: state?.reception.positions.dataSec ?? null,
      tripUpdates: state?.reception.tripUpdates.dataSec ?? null,
      alerts: feeds.alerts?.atSec ?? null,
    }),
  }
}
