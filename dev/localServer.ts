import { existsSync } from 'node:fs'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { secFromMs } from '@halfpast/contract/time'
import { buildServer, type ServerOptions } from '@halfpast/server/server'
import { readSettings } from '@halfpast/server/settings'
import type { Timetable } from '@halfpast/server/timetable/timetable'

import { writeSampleFolder } from './sample/folder'
import type { Feeds } from './simulator/feeds'
import { startFeedServer } from './simulator/feedServer'

type Options = Omit<ServerOptions, 'settings'> & {
  /** A data folder, or a GTFS zip on its own. The sample network when left out. */
  data?: string | Uint8Array
  /** Null serves the feeds recorded in the data folder. */
  feeds: (timetable: Timetable, nowSec: number) => Feeds | null
  /** Served until the server is built. Without them the feed waits, and the start takes 3 s longer. */
  earlyFeeds?: Feeds
  /** Settings, as environment variables. */
  env?: Record<string, string | undefined>
}

/** The real server, listening on loopback and reading a feed there. */
export const startLocalServer = async ({ data, feeds, earlyFeeds, env, ...outside }: Options) => {
  const scratch = await mkdtemp(join(tmpdir(), 'halfpast-'))
  const dataDir = typeof data === 'string' ? data : await writeSampleFolder(scratch, data)
  const optionalFile = (name: string) =>
    existsSync(join(dataDir, name)) ? join(dataDir, name) : undefined

  let isBuilt = false
  const feed = await startFeedServer(dataDir, async (): Promise<Feeds | null> => {
    if (earlyFeeds && !isBuilt) return earlyFeeds
    // The live feeds are made from the server's own timetable, which saves importing it twice.
    const { timetable } = (await building).context
    return feeds(timetable.current(), secFromMs(outside.clock.now()))
  })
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
  const building = buildServer({ settings, ...outside })
  const { app, context } = await building
  isBuilt = true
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
