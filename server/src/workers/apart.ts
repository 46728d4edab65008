import { fork } from 'node:child_process'
import { once } from 'node:events'

import type { Job, Outcome } from './apart.task'
import { unpackParcel } from './parcel'
import { execArgv, fileOf } from './taskFile'

const ENTRY = new URL('./apart.task.ts', import.meta.url)

/**
 * Runs one task in a process of its own. That suits an import, which needs many times the memory
 * that it leaves: a thread would leave much of it with the C allocator, and take the server along
 * if it ran out. The output is plain data, and its typed arrays arrive in shared memory.
 */
export const runApart = async <Input, Output>(task: URL, input: Input, signal?: AbortSignal) => {
  signal?.throwIfAborted()
  const child = fork(new URL(fileOf(ENTRY)), {
    execArgv,
    signal,
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  })
  const closed = once(child, 'close')
  await Promise.race([once(child, 'spawn'), closed])
  child.send({ file: fileOf(task), input } satisfies Job)
  const [read, ended] = await Promise.allSettled([unpackParcel(child.stdout!), closed])
  if (ended.status === 'rejected') throw ended.reason
  if (read.status === 'rejected') {
    const end = child.signalCode ?? `code ${child.exitCode}`
    throw new Error(`The process of an import ended with ${end}`, { cause: read.reason })
  }
  const outcome = read.value as Outcome<Output>
  if ('error' in outcome) throw outcome.error
  return outcome.output
}
