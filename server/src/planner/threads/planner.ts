import { availableParallelism } from 'node:os'
import { serialize } from 'node:v8'

import { Refusal } from '@halfpast/contract/errors'
import type { PlanErrorCode } from '@halfpast/contract/plan'

import { forPlanning, type LiveSnapshot, type LiveView } from '../../live/read'
import type { StreetGraph } from '../../streets/graph'
import type { Timetable } from '../../timetable/timetable'
import { derived } from '../../util/derived'
import { createPool, type Pool, runOnce } from '../../workers/pool'
import { sharedCopy } from '../../workers/shared'
import type { PlanQuery } from '../query'
import type { TransitData } from '../transitData'
import { createFairQueue } from './fairQueue'
import type { PackedSnapshot, PlanTask } from './plan.task'
import type { TransitTask } from './transitData.task'

const TRANSIT_TASK = new URL('./transitData.task.ts', import.meta.url)
const PLAN_TASK = new URL('./plan.task.ts', import.meta.url)

/** A core is left for the boards. */
export const THREADS = Math.max(1, availableParallelism() - 1)

/** A second or two of work. A longer queue would only answer riders who have given up. */
export const MAX_PLANS_IN_HAND = 64 * THREADS

/** V8 sizes a heap by its limit, and by default each thread would grow as if it had the machine to itself. */
const HEAP_LIMITS = { maxOldGenerationSizeMb: 768, maxYoungGenerationSizeMb: 24 }

/** The threads that plan on one timetable, and the plans that they owe. */
type Threads = {
  timetable: Timetable
  pool: Promise<Pool<PlanTask, string>>
  owed: Set<Promise<string>>
}

/** Who asks for a plan, and a signal that they have hung up. */
type Asker = { sender: string; signal: AbortSignal }

const pack = derived((snapshot: LiveSnapshot): PackedSnapshot => ({
  revision: snapshot.revision,
  bytes: sharedCopy(Uint8Array, serialize(forPlanning(snapshot))),
}))

const busy = () => {
  const code: PlanErrorCode = 'planner_busy'
  return new Refusal('unavailable', code, 'The planner is busy. Try again in a moment.', 2)
}

const closeWhenDone = async ({ pool, owed }: Threads) => {
  const [started] = await Promise.allSettled([pool, ...owed])
  if (started.status === 'fulfilled') await started.value.close()
}

/** Plans on worker threads, which run `task`. */
export const createPlanner = (streets: StreetGraph | null, task = PLAN_TASK) => {
  const inTurn = createFairQueue({ slots: THREADS, room: MAX_PLANS_IN_HAND - THREADS, busy })
  let current: Threads | null = null
  let closing: Promise<unknown> = Promise.resolve()

  const close = async () => {
    if (current) closing = Promise.allSettled([closing, closeWhenDone(current)]).then(() => {})
    current = null
    await closing
  }

  const startPool = async (timetable: Timetable) => {
    const walks = await runOnce<TransitTask, Omit<TransitData, 'timetable'>>(TRANSIT_TASK, {
      timetable,
      streets,
    })
    const workerData: TransitData = { timetable, ...walks }
    return createPool<PlanTask, string>(task, {
      threads: THREADS,
      workerData,
      resourceLimits: HEAP_LIMITS,
    })
  }

  const threadsFor = (timetable: Timetable) => {
    if (current?.timetable === timetable) return current
    void close()
    const threads: Threads = { timetable, pool: startPool(timetable), owed: new Set() }
    // Plans that wait for a failed start are refused, and the next one starts again.
    threads.pool.catch(() => {
      if (current === threads) current = null
    })
    current = threads
    return threads
  }

  return {
    /** Starts the threads ahead of the first plan. */
    prepare: (timetable: Timetable) => void threadsFor(timetable),

    /** The reply as JSON. */
    plan: async (
      { timetable, snapshot }: LiveView,
      query: PlanQuery,
      { sender, signal }: Asker,
    ) => {
      const { pool, owed } = threadsFor(timetable)
      const reply = inTurn(sender, signal, async () =>
        (await pool).run({ query, packed: pack(snapshot) }),
      )
      owed.add(reply)
      try {
        return await reply
      } finally {
        owed.delete(reply)
      }
    },

    close,
  }
}
