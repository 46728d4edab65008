import { LogController, type FastifyServerOptions } from 'fastify'

import type { Settings } from '../settings'

export type LogStream = { write: (line: string) => void }

/** Where an error came from, without its message, which can quote what a rider sent. */
export const traceOf = (error: Error & { code?: string }) => ({
  type: error.name,
  code: error.code,
  stack: error.stack
    ?.replace(error.message, '')
    .split('\n')
    .slice(1)
    .map((frame) => frame.trim()),
})

/** Addresses and URLs give away where riders live and work, so a request is logged only by its route's pattern. */
export const loggerOptions = ({ logLevel }: Settings, stream?: LogStream) =>
  ({
    logController: new LogController({ disableRequestLogging: true }),
    logger: {
      level: logLevel,
      stream,
      serializers: { req: ({ method, routeOptions }) => ({ method, route: routeOptions.url }) },
    },
  }) satisfies FastifyServerOptions
