import { Refusal } from '@halfpast/contract/errors'
import { adelaideDate, MINUTE_MS, secFromMs } from '@halfpast/contract/time'
import type { FastifyBaseLogger } from 'fastify'

import type { Context, TimetableSource } from '../context'
import { download } from '../feed/download'
import { createPoller } from '../feed/poll'
import { runOnce } from '../workers/pool'
import { readCachedOrigin, type Origin } from './diskCache'
import type { Loaded, LoadTask } from './loadTimetable.task'
import { coversDate } from './serviceDays'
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

/** Keeps the newest good timetable. From its first `refresh` on, it checks for a new one every ten minutes. */
export const createTimetableService = ({
  settings: { feedUrl, cacheDir },
  clock,
  log,
}: Options) => {
  const listeners: Parameters<TimetableSource['onSwap']>[0][] = []
  let loaded: { timetable: Timetable; origin: Origin } | null = null
  let confirmedSec: number | null = null
  let cache: 'none' | 'held' | 'damaged' = 'none'

  const load = async (from: LoadTask['from'], origin: Origin, signal: AbortSignal) => {
    // A version can be published before its first day, and would empty today's boards.
    const today = adelaideDate(clock.now())
    const canWait = loaded
      ? coversDate(loaded.timetable, today)
      : from === 'feed' && cache === 'held'
    const neededDate = canWait ? today : null
    const task = { from, origin, cacheDir, neededDate }
    const { timetable, cacheError } = await runOnce<LoadTask, Loaded>(LOAD_TASK, task, signal)
    loaded = { timetable, origin }
    log.info({ from, version: origin.version, trips: timetable.trips.count }, 'Loaded a timetable')
    if (cacheError) log.warn({ err: cacheError }, 'Could not cache the timetable')

    for (const listener of listeners) {
      try {
        await listener(timetable)
      } catch (error) {
        log.error({ err: error }, 'Could not prepare for the new timetable')
      }
    }
  }

  /** With `wanted`, only a zip from that origin will do. */
  const loadCached = async (signal: AbortSignal, wanted?: Origin) => {
    if (loaded || cache === 'damaged' || signal.aborted) return
    try {
      const origin = await readCachedOrigin(cacheDir)
      if (origin?.feedUrl === feedUrl) cache = 'held'
      if (origin && isSame(origin, wanted ?? origin)) await load('cache', origin, signal)
    } catch (error) {
      cache = 'damaged'
      log.warn({ err: error }, 'Could not read the cached timetable')
    }
  }

  const update = async (signal: AbortSignal) => {
    const origin = { feedUrl, version: await latestVersion(feedUrl, signal) }
    await loadCached(signal, origin)
    if (!loaded || !isSame(loaded.origin, origin)) await load('feed', origin, signal)
    confirmedSec = secFromMs(clock.now())
  }

  const poller = createPoller({
    task: (signal) => update(signal).finally(() => loadCached(signal)),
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
  return { ...source, stop: poller.stop, confirmedSec: () => confirmedSec }
}
