import { MINUTE_MS } from '@halfpast/contract/time'

import { download } from '../feed/download'
import { readCachedZip, writeCache, type Origin } from './diskCache'
import { importTimetable } from './importTimetable'
import { coversDate } from './serviceDays'
import type { Timetable } from './timetable'

export type LoadTask = {
  from: 'feed' | 'cache'
  origin: Origin
  cacheDir: string
  /** A download has to wait unless it covers this date. */
  neededDate: string | null
}

/** A timetable that could not be cached is still good. Of one that has to wait, only its days are kept. */
export type Loaded = { timetable: Timetable; cacheError?: unknown } | Pick<Timetable, 'span'>

const ZIP_LIMITS = { timeoutMs: 2 * MINUTE_MS, maxBytes: 512 * 2 ** 20 }

/** The zip never leaves this process, so its memory goes when the process ends. */
export default async ({ from, origin, cacheDir, neededDate }: LoadTask): Promise<Loaded> => {
  const { feedUrl, version } = origin
  if (from === 'cache')
    return { timetable: await importTimetable(await readCachedZip(cacheDir), version) }

  const zip = await download(`${feedUrl}/static/latest/google_transit.zip`, ZIP_LIMITS)
  const timetable = await importTimetable(zip, version)
  if (neededDate && !coversDate(timetable, neededDate)) return { span: timetable.span }
  const cacheError = await writeCache(cacheDir, origin, zip).catch((error: unknown) => error)
  return { timetable, cacheError }
}
