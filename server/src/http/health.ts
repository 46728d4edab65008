import { healthSchema, type Health } from '@halfpast/contract/health'
import { secFromMs } from '@halfpast/contract/time'
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'

import type { Context } from '../context'
import { lacksToday, lastServiceDate } from '../timetable/serviceDays'

type Options = {
  context: Context
  /** The epoch seconds of each feed's latest data. */
  feedTimes: () => Record<'timetable' | keyof Health['feeds'], number | null>
  matchedShares: () => Record<'positions' | 'tripUpdates', number | null>
}

export const healthRoutes: FastifyPluginAsyncZod<Options> = async (
  app,
  { context, feedTimes, matchedShares },
) => {
  const age = (sec: number | null) => ({
    ageSec: sec === null ? null : Math.max(0, secFromMs(context.clock.now()) - Math.floor(sec)),
  })

  app.get(
    '/health',
    {
      schema: {
        summary: 'The state of the feeds and the database',
        response: { 200: healthSchema },
      },
    },
    (_, reply) => {
      const timetable = context.timetable.current()
      const times = feedTimes()
      const shares = matchedShares()
      reply.header('cache-control', 'no-store')
      return {
        timetable: {
          version: timetable.version,
          lastDate: lastServiceDate(timetable),
          ended: lacksToday(timetable, secFromMs(context.clock.now())),
          droppedRecords: timetable.dropped.count,
          ...age(times.timetable),
        },
        liveAvailable: context.live.current().snapshot.liveAvailable,
        feeds: {
          positions: { ...age(times.positions), matchedShare: shares.positions },
          tripUpdates: { ...age(times.tripUpdates), matchedShare: shares.tripUpdates },
          alerts: age(times.alerts),
        },
        streets: { loaded: context.streets !== null },
        places: { fileLoaded: Boolean(context.settings.placesFile), ...context.places.counts },
        database: context.database.state(),
      }
    },
  )
}
