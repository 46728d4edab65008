import { assistantRoutes } from './assistant/routes'
import { boardRoutes } from './boards/routes'
import type { Context } from './context'
import { createDatabaseService } from './database/service'
import { openGeography } from './geography/geography'
import { communityRoutes } from './groups/routes'
import { createApp, type AppOptions } from './http/app'
import { healthRoutes } from './http/health'
import { openExperience } from './live/learn/store'
import { accuracyRoutes } from './live/routes'
import { createLive } from './live/service'
import { mapRoutes } from './map/routes'
import { createPlaces } from './places/places'
import { placeRoutes } from './places/routes'
import { plannerRoutes } from './planner/routes'
import { routeMapRoutes } from './routeMap/routes'
import { scheduleRoutes } from './schedule/routes'
import { streetRoutes } from './streets/routes'
import { timetableRoutes } from './timetable/routes'
import { createTimetableService } from './timetable/timetableService'
import { trainRoutes } from './trains/routes'

const ROUTES = [
  timetableRoutes,
  boardRoutes,
  mapRoutes,
  routeMapRoutes,
  trainRoutes,
  plannerRoutes,
  streetRoutes,
  placeRoutes,
  assistantRoutes,
  scheduleRoutes,
  communityRoutes,
]

export type ServerOptions = AppOptions & Pick<Context, 'mailer'>

/**
 * A server that is ready to listen, on the cached timetable or else the feed's. If neither gave
 * one, it keeps trying and answers 503 meanwhile. `app.close()` ends all its work.
 */
export const buildServer = async (options: ServerOptions) => {
  const { settings, clock, mailer } = options
  const app = await createApp(options)
  const { log } = app
  const { streets, gazetteer } = await openGeography(settings, log)
  const timetable = createTimetableService({ settings, clock, log })
  const store = await openExperience({ cacheDir: settings.cacheDir, clock, log })
  const { experience } = store
  const live = createLive({ feedUrl: settings.feedUrl, clock, timetable, log, experience })
  const places = createPlaces({ timetable, gazetteer })
  const database = createDatabaseService(settings.databaseUrl, log)
  const context: Context = { settings, clock, mailer, database, timetable, live, streets, places }

  // Before the plugins close, or a swap could start their threads again.
  app.addHook('preClose', async () => {
    await Promise.all([timetable.stop(), live.stop()])
    await store.close()
  })
  app.addHook('onClose', database.close)
  app.register(healthRoutes, {
    context,
    feedTimes: () => ({ timetable: timetable.confirmedSec(), ...live.feedTimes() }),
    matchedShares: live.matchedShares,
  })
  app.register(accuracyRoutes, { context, experience })
  for (const routes of ROUTES) app.register(routes, { context })
  await app.ready()

  await timetable.start()
  await live.start()
  return { app, context }
}
