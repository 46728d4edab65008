import { z } from 'zod'

/** The shortest true thing to say of the stations that a train serves between two of its calls. */
export const stoppingSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['all', 'non_stop']) }),
  /** The one or two stations that it leaves out, or that alone it serves. */
  z.object({ kind: z.enum(['not', 'only']), stations: z.array(z.string()) }),
  /** `thenAll` is false when it skips more stations after that one. */
  z.object({ kind: z.literal('first_stop'), station: z.string(), thenAll: z.boolean() }),
  z.object({ kind: z.literal('skips'), count: z.int() }),
  /** Today it turns back short of its destination. */
  z.object({ kind: z.literal('ends_at'), station: z.string() }),
])
export type Stopping = z.infer<typeof stoppingSchema>
