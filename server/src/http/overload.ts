import underPressure from '@fastify/under-pressure'
import { Refusal } from '@halfpast/contract/errors'
import type { FastifyInstance } from 'fastify'

/** Lag is the mean over this long, so one pause, as at a timetable swap, is not overload. */
const SAMPLE_SEC = 2
/** Boards and trains are cheap and matter most, so they are refused only at this many times the lag. */
const READ_TOLERANCE = 4

const BUSY = new Refusal(
  'unavailable',
  'overloaded',
  'Halfpast is very busy. Try again in a moment.',
  SAMPLE_SEC,
)

/** While the main thread lags, requests get a quick 503 in place of an ever longer wait. */
export const shedOverload = async (app: FastifyInstance, maxLagMs: number) => {
  let loggedLag: unknown
  await app.register(underPressure, {
    maxEventLoopDelay: maxLagMs,
    sampleInterval: SAMPLE_SEC * 1000,
    pressureHandler: ({ method, routeOptions }, _reply, _type, lagMs) => {
      if (lagMs !== loggedLag) app.log.warn({ lagMs }, 'The server is overloaded')
      loggedLag = lagMs
      if (routeOptions.url === '/health') return
      if (method !== 'GET' || Number(lagMs) > maxLagMs * READ_TOLERANCE) throw BUSY
    },
  })
}
