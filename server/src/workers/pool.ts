import { extname } from 'node:path'
import type { ResourceLimits } from 'node:worker_threads'

import { Piscina } from 'piscina'

export type Pool<Input, Output> = {
  run: (input: Input, signal?: AbortSignal) => Promise<Output>
  /** Ends the threads, and fails any task still in hand. */
  close: () => Promise<void>
}

type PoolOptions = {
  threads?: number
  /** Given to each thread once. The task file reads it as `workerData` from 'piscina'. */
  workerData?: unknown
  resourceLimits?: ResourceLimits
}

/** ".ts" when the server runs from source, and ".js" in the bundle. */
const EXTENSION = extname(import.meta.url)

/** A thread does not inherit the TypeScript loader of the one that starts it. */
const execArgv =
  EXTENSION === '.ts' ? ['--import', new URL('loadTypeScript.js', import.meta.url).href] : []

/**
 * Runs the default export of a task file on worker threads, and replaces a thread that dies.
 * Name the file `<unique name>.task.ts`, which makes it an entry of the bundle, and pass it as
 * `new URL('./<unique name>.task.ts', import.meta.url)` from a module in the same folder.
 */
export const createPool = <Input, Output>(
  task: URL,
  { threads = 1, ...options }: PoolOptions = {},
): Pool<Input, Output> => {
  const piscina = new Piscina<Input, Output>({
    filename: task.href.replace(/\.ts$/, EXTENSION),
    minThreads: threads,
    maxThreads: threads,
    execArgv,
    ...options,
  })
  // A thread that dies between tasks is replaced, and no caller is left to tell.
  piscina.on('error', () => {})
  return {
    run: (input, signal) => piscina.run(input, { signal }),
    // Piscina's own `close` keeps the pool, and so its `workerData`, in memory for 30 s more.
    close: () => piscina.destroy(),
  }
}

/** Runs one task on a thread of its own, whose memory is given back when it ends. */
export const runOnce = async <Input, Output>(task: URL, input: Input, signal?: AbortSignal) => {
  const pool = createPool<Input, Output>(task)
  try {
    return await pool.run(input, signal)
  } finally {
    await pool.close()
  }
}
