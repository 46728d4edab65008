import { createPool } from '@halfpast/server/workers/pool'
import { sharedCopy } from '@halfpast/server/workers/shared'
import { expect, onTestFinished, test } from 'vitest'

test('a thread that dies fails only its own task, and the next thread works on shared memory', async () => {
  const pool = createPool(new URL('./mortal.task.ts', import.meta.url))
  onTestFinished(pool.close)
  const cell = sharedCopy(Int32Array, [41])
  const results = await Promise.allSettled([pool.run('die'), pool.run(cell)])
  expect(results).toMatchObject([{ status: 'rejected' }, { value: 42 }])
  expect(cell[0]).toBe(42)
})
