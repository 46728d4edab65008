import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'

import type { Context } from '../context'

/** A folder's HTTP routes, whose requests and replies are checked against zod schemas. */
export type Routes = FastifyPluginAsyncZod<{ context: Context }>
