import { createPool } from '@halfpast/server/workers/pool'
import { sharedCopy } from '@halfpast/server/workers/shared'
import { expect, onTestFinished, test, vi } from 'vitest'

test('a thread that dies fails only its own task, and the next thread works on shared memory', async () => {
  const pool = createPool(new URL('./mortal.task.ts', import.meta.url))
  onTestFinished(pool.close)
  const cell = sharedCopy(Int32Array, [41])
  const results = await Promise.allSettled([pool.run('die'), pool.run(cell)])
  expect(results).toMatchObject([{ status: 'rejected' }, { value: 42 }])
  expect(cell[0]).toBe(42)
})

test('a pool starts a second thread only when tasks overlap', async () => {
  const started = vi.fn()
  process.on('worker', started)
  onTestFinished(() => void process.off('worker', started))
  const pool = createPool(new URL('./mortal.task.ts', import.meta.url), { threads: 2 })
  onTestFinished(pool.close)
  const run = () => pool.run(sharedCopy(Int32Array, [0]))

  await run()
  await run()
  expect(started).toHaveBeenCalledTimes(1)
  expect(await Promise.all([run(), run(), run()])).toEqual([1, 1, 1])
  expect(started).toHaveBeenCalledTimes(2)
})
