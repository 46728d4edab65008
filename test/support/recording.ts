import { readFile } from 'node:fs/promises'
import { join } from 'node:path'

import { advance } from '@halfpast/server/live/advance'
import { withFeed, type Feeds } from '@halfpast/server/live/decode/feeds'
import { FEED_NAMES, FEED_PATHS, type FeedName } from '@halfpast/server/live/decode/message'
import type { Timetable } from '@halfpast/server/timetable/timetable'

import { secOf } from './realtime'

export const RECORDED_SEC = secOf('2026-10-21 14:43:10')
export const POSITIONS_RECORDED_SEC = RECORDED_SEC - 167

/** The live state that some of the real recorded feeds give. */
export const recordedLive = async (
  timetable: Timetable,
  dataDir: string,
  names: readonly FeedName[] = FEED_NAMES,
  nowSec = RECORDED_SEC,
) => {
  let feeds: Feeds = {}
  for (const name of names) {
    feeds = await withFeed(
      feeds,
      name,
      await readFile(join(dataDir, 'feed', FEED_PATHS[name])),
      nowSec,
    )
  }
  return advance(null, timetable, feeds, nowSec)
}
