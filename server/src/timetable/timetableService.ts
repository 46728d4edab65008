import { Refusal } from '@halfpast/contract/errors'
import { MINUTE_MS, secFromMs } from '@halfpast/contract/time'
import type { FastifyBaseLogger } from 'fastify'

import type { Context, TimetableSource } from '../context'
import { download } from '../feed/download'
import { createPoller } from '../feed/poll'
import { runApart } from '../workers/apart'
import { readCachedOrigin, type Origin } from './diskCache'
import type { Loaded, LoadTask } from './loadTimetable.task'
import { serviceDateAt } from './running'
import { coversDate, lacksToday } from './serviceDays'
import type { Timetable } from './timetable'

const LOAD_TASK = new URL('./loadTimetable.task.ts', import.meta.url)
const CHECK_EVERY_MS = 10 * MINUTE_MS
const FIRST_RETRY_SEC = 2
const VERSION_LIMITS = { timeoutMs: 5000, maxBytes: 1024 }

const latestVersion = async (feedUrl: string, signal: AbortSignal) => {
  const body = await download(`${feedUrl}/static/latest/version.txt`, { ...VERSION_LIMITS, signal })
  const version = body.toString().trim()
  if (!/^[\w .:-]{1,64}$/.test(version))
    throw new Error('version.txt does not hold a version number')
  return version
}

const isSame = (a: Origin, b: Origin) => a.feedUrl === b.feedUrl && a.version === b.version

type Options = Pick<Context, 'settings' | 'clock'> & { log: FastifyBaseLogger }

/** Keeps the newest good timetable. Once started, it checks for a new one every ten minutes. */
export const createTimetableService = ({
  settings: { feedUrl, cacheDir },
  clock,
  log,
}: Options) => {
  const listeners: Parameters<TimetableSource['onSwap']>[0][] = []
  let loaded: { timetable: Timetable; origin: Origin } | null = null
  let confirmedSec: number | null = null
  let isCacheDamaged = false
  /** A version can be published before its first day, and would empty today's boards. */
  let waiting: (Pick<Timetable, 'span'> & { origin: Origin }) | null = null

  const neededDate = () => {
    if (!loaded) return null
    const date = serviceDateAt(loaded.timetable, secFromMs(clock.now()))
    return coversDate(loaded.timetable, date) ? date : null
  }

  const isWanted = (origin: Origin) => {
    if (loaded && isSame(loaded.origin, origin)) return false
    const date = neededDate()
    return !(waiting && isSame(waiting.origin, origin) && date && !coversDate(waiting, date))
  }

  const load = async (from: LoadTask['from'], origin: Origin, signal?: AbortSignal) => {
    const { version } = origin
    const task = { from, origin, cacheDir, neededDate: neededDate() }
    const result = await runApart<LoadTask, Loaded>(LOAD_TASK, task, signal)
    if ('span' in result) {
      waiting = { ...result, origin }
      log.warn(
        result.span,
        `Timetable version ${version} does not cover ${task.neededDate}, and waits`,
      )
      return
    }
    const { timetable, cacheError } = result
    loaded = { timetable, origin }
    log.info({ from, version, trips: timetable.trips.count }, 'Loaded a timetable')
    if (timetable.dropped.count > 0)
      log.warn({ version, ...timetable.dropped }, 'Dropped faulty records from the timetable')
    if (cacheError) log.warn({ err: cacheError }, 'Could not cache the timetable')

    for (const listener of listeners) {
      try {
        await listener(timetable)
      } catch (error) {
        log.error({ err: error }, 'Could not prepare for the new timetable')
      }
    }
  }

  const loadCached = async (isGood: (origin: Origin) => boolean, signal?: AbortSignal) => {
    if (loaded || isCacheDamaged || signal?.aborted) return
    try {
      const origin = await readCachedOrigin(cacheDir)
      if (origin && isGood(origin)) await load('cache', origin, signal)
    } catch (error) {
      isCacheDamaged = true
      log.warn({ err: error }, 'Could not read the cached timetable')
    }
  }

  const update = async (signal: AbortSignal) => {
    try {
      const origin = { feedUrl, version: await latestVersion(feedUrl, signal) }
      if (isWanted(origin)) await load('feed', origin, signal)
      confirmedSec = secFromMs(clock.now())
    } finally {
      // Another feed's timetable is better than none.
      await loadCached(() => true, signal)
      if (loaded && lacksToday(loaded.timetable, secFromMs(clock.now())))
        log.error(loaded.timetable.span, 'The timetable has run out')
    }
  }

  const poller = createPoller({
    task: update,
    onError: (error) => log.error({ err: error }, 'Could not update the timetable'),
    intervalMs: CHECK_EVERY_MS,
    retryMs: FIRST_RETRY_SEC * 1000,
    maxRetryMs: CHECK_EVERY_MS,
  })

  const source: TimetableSource = {
    current: () => {
      if (!loaded)
        throw new Refusal(
          'unavailable',
          'no_timetable',
          'The timetable is still loading.',
          FIRST_RETRY_SEC,
        )
      return loaded.timetable
    },
    onSwap: (listener) => void listeners.push(listener),
    refresh: poller.poll,
  }

  /** Ends once there is a timetable to serve, or none can be had. A cached one does not wait for the feed. */
  const start = async () => {
    await loadCached((origin) => origin.feedUrl === feedUrl)
    const checked = poller.poll()
    if (!loaded) await checked
  }
  return { ...source, start, stop: poller.stop, confirmedSec: () => confirmedSec }
}
