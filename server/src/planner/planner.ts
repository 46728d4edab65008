import { availableParallelism } from 'node:os'
import { serialize } from 'node:v8'

import { Refusal } from '@halfpast/contract/errors'
import type { PlanErrorCode } from '@halfpast/contract/plan'

import { forPlanning, type LiveSnapshot, type LiveView } from '../live/read'
import type { StreetGraph } from '../streets/graph'
import type { Timetable } from '../timetable/timetable'
import { derived } from '../util/derived'
import { createPool, type Pool, runOnce } from '../workers/pool'
import { sharedCopy } from '../workers/shared'
import type { PackedSnapshot, PlanTask } from './plan.task'
import type { GroundTask } from './plannerGround.task'
import type { PlanQuery } from './query'
import type { Ground } from './walks'

const GROUND_TASK = new URL('./plannerGround.task.ts', import.meta.url)
const PLAN_TASK = new URL('./plan.task.ts', import.meta.url)

/** A core is left for the boards. More riders are served by more servers. */
const THREADS = availableParallelism() > 2 ? 2 : 1

/** About two seconds of work. A longer queue would only answer riders who have given up. */
export const MAX_PLANS_IN_HAND = 64 * THREADS

/** The threads that plan on one timetable, and the plans that they owe. */
type Crew = {
  timetable: Timetable
  pool: Promise<Pool<PlanTask, string>>
  owed: Set<Promise<string>>
}

const pack = derived((snapshot: LiveSnapshot): PackedSnapshot => ({
  revision: snapshot.revision,
  bytes: sharedCopy(Uint8Array, serialize(forPlanning(snapshot))),
}))

const dismiss = async ({ pool, owed }: Crew) => {
  const [started] = await Promise.allSettled([pool, ...owed])
  if (started.status === 'fulfilled') await started.value.close()
}

/** Plans on worker threads, which run `task`. */
export const createPlanner = (streets: StreetGraph | null, task = PLAN_TASK) => {
  let crew: Crew | null = null
  let dismissals: Promise<unknown> = Promise.resolve()

  const close = async () => {
    if (crew) dismissals = Promise.allSettled([dismissals, dismiss(crew)]).then(() => {})
    crew = null
    await dismissals
  }

  const startPool = async (timetable: Timetable) => {
    const walks = await runOnce<GroundTask, Omit<Ground, 'timetable'>>(GROUND_TASK, {
      timetable,
      streets,
    })
    const workerData: Ground = { timetable, ...walks }
    return createPool<PlanTask, string>(task, { threads: THREADS, workerData })
  }

  const crewFor = (timetable: Timetable) => {
    if (crew?.timetable === timetable) return crew
    void close()
    const hired: Crew = { timetable, pool: startPool(timetable), owed: new Set() }
    // Plans that wait for a failed start are refused, and the next one starts again.
    hired.pool.catch(() => {
      if (crew === hired) crew = null
    })
    crew = hired
    return hired
  }

  return {
    /** Starts the threads ahead of the first plan. */
    prepare: (timetable: Timetable) => void crewFor(timetable),

    /** The reply as JSON. */
    plan: async ({ timetable, snapshot }: LiveView, query: PlanQuery) => {
      const { pool, owed } = crewFor(timetable)
      if (owed.size >= MAX_PLANS_IN_HAND) {
        const code: PlanErrorCode = 'planner_busy'
        throw new Refusal('unavailable', code, 'The planner is busy. Try again in a moment.', 2)
      }
      const reply = pool.then(({ run }) => run({ query, packed: pack(snapshot) }))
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
