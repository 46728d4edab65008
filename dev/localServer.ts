import { existsSync } from 'node:fs'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { DAY_SEC, secFromMs } from '@halfpast/contract/time'
import { buildServer, type ServerOptions } from '@halfpast/server/server'
import { readSettings } from '@halfpast/server/settings'
import type { Timetable } from '@halfpast/server/timetable/timetable'

import { writeSampleFolder } from './sample/folder'
import { emptyFeeds, type Feeds } from './simulator/feeds'
import { startFeedServer } from './simulator/feedServer'

type Options = Omit<ServerOptions, 'settings'> & {
  /** A data folder, or a GTFS zip on its own. The sample network when left out. */
  data?: string | Uint8Array
  /** Null serves the feeds recorded in the data folder. */
  feeds: (timetable: Timetable, nowSec: number) => Feeds | null
  /** Settings, as environment variables. */
  env?: Record<string, string | undefined>
}

/** The real server, listening on loopback and reading a feed there. */
export const startLocalServer = async ({ data, feeds, env, ...outside }: Options) => {
  const scratch = await mkdtemp(join(tmpdir(), 'halfpast-'))
  const dataDir = typeof data === 'string' ? data : await writeSampleFolder(scratch, data)
  const optionalFile = (name: string) =>
    existsSync(join(dataDir, name)) ? join(dataDir, name) : undefined

  // Stamped long ago, since the server ignores a message that is older than the one it holds.
  let liveFeeds: (nowSec: number) => Feeds | null = (nowSec) => emptyFeeds(nowSec - DAY_SEC)
  const feed = await startFeedServer(dataDir, () => liveFeeds(secFromMs(outside.clock.now())))
  const cleanUp = () => {
    feed.close()
    return rm(scratch, { recursive: true, force: true })
  }

  const settings = readSettings({
    PORT: '0',
    FEED_URL: feed.feedUrl,
    CACHE_DIR: join(scratch, 'cache'),
    STREETS_FILE: optionalFile('streets.osm.pbf'),
    PLACES_FILE: optionalFile('places.csv'),
    ...env,
  })
  const { app, context } = await buildServer({ settings, ...outside })
  // The live feeds are made from the server's own timetable, which saves importing it twice.
  liveFeeds = (nowSec) => feeds(context.timetable.current(), nowSec)
  await context.live.refresh()

  return {
    app,
    context,
    url: await app.listen({ host: settings.host, port: settings.port }),
    feedUrl: settings.feedUrl,
    basemapUrl: feed.basemapUrl,
    close: () => app.close().finally(cleanUp),
  }
}
