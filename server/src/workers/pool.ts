import type { ResourceLimits } from 'node:worker_threads'

import { MINUTE_MS } from '@halfpast/contract/time'
import { Piscina } from 'piscina'

import { execArgv, fileOf } from './taskFile'

export type Pool<Input, Output> = {
  run: (input: Input) => Promise<Output>
  /** Ends the threads, and fails any task still in hand. */
  close: () => Promise<void>
}

type PoolOptions = {
  /** Each has a heap of its own, so all but the first are started only when tasks overlap. */
  threads?: number
  /** Given to each thread once. The task file reads it as `workerData` from 'piscina'. */
  workerData?: unknown
  resourceLimits?: ResourceLimits
}

/** A new thread is slow at first, so one is let go only when a busy spell is well over. */
const IDLE_MS = 5 * MINUTE_MS

/** Runs the default export of a task file (see `fileOf`) on worker threads, and replaces a thread that dies. */
export const createPool = <Input, Output>(
  task: URL,
  { threads = 1, ...options }: PoolOptions = {},
): Pool<Input, Output> => {
  const piscina = new Piscina<Input, Output>({
    filename: fileOf(task),
    minThreads: 1,
    maxThreads: threads,
    idleTimeout: IDLE_MS,
    execArgv,
    ...options,
  })
  // A thread that dies between tasks is replaced, and no caller is left to tell.
  piscina.on('error', () => {})
  return {
    run: (input) => piscina.run(input),
    // Piscina's own `close` keeps the pool, and so its `workerData`, in memory for 30 s more.
    close: () => piscina.destroy(),
  }
}

/** Runs one task on a thread of its own, which shares the input's typed arrays and whose heap goes when it ends. */
export const runOnce = async <Input, Output>(task: URL, input: Input) => {
  const pool = createPool<Input, Output>(task)
  try {
    return await pool.run(input)
  } finally {
    await pool.close()
  }
}
