import { constants, getPriority, setPriority } from 'node:os'
import { deserialize } from 'node:v8'

import { planReplySchema } from '@halfpast/contract/plan'
import { workerData } from 'piscina'
import { z } from 'zod'

import type { LiveSnapshot } from '../../live/read'
import { plan } from '../plan'
import type { PlanQuery } from '../query'
import type { TransitData } from '../transitData'

/** A snapshot serialised into shared memory, so that sending it with every query copies nothing. */
export type PackedSnapshot = { revision: number; bytes: Uint8Array }
export type PlanTask = { query: PlanQuery; packed: PackedSnapshot }

// When cores are short, boards come before plans. Only Linux gives each thread its own priority.
if (process.platform === 'linux')
  setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL))

const replySchema = z.compile(planReplySchema)
const transit: TransitData = workerData
let snapshot: LiveSnapshot | undefined

const unpack = ({ revision, bytes }: PackedSnapshot): LiveSnapshot =>
  snapshot?.revision === revision ? snapshot : deserialize(bytes)

/** Gives the reply as checked JSON, which leaves the main thread nothing to do but send it. */
export default ({ query, packed }: PlanTask) => {
  snapshot = unpack(packed)
  return JSON.stringify(replySchema.parse(plan(transit, snapshot, query)))
}
