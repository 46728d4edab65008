import { afterEach, beforeEach, expect, test, vi } from 'vitest'

import { createPoller } from './poll'

beforeEach(() => void vi.useFakeTimers({ now: 0 }))
afterEach(() => void vi.useRealTimers())

test('failures back off up to a limit, and a success restores the interval', async () => {
  const startedAt: number[] = []
  const errors: unknown[] = []
  const poller = createPoller({
    intervalMs: 100,
    retryMs: 10,
    maxRetryMs: 40,
    task: async () => {
      if (startedAt.push(Date.now()) <= 4) throw new Error('down')
    },
    onError: (error) => errors.push(error),
  })
  await poller.poll()
  await vi.advanceTimersByTimeAsync(250)
  expect(startedAt).toEqual([0, 10, 30, 70, 110, 210])
  expect(errors).toHaveLength(4)
})

test('stopping aborts the run in hand, drops those that wait and reports nothing', async () => {
  let runs = 0
  const errors: unknown[] = []
  const poller = createPoller({
    intervalMs: 100,
    task: (signal) => {
      runs++
      return new Promise((_, reject) => signal.addEventListener('abort', reject))
    },
    onError: (error) => errors.push(error),
  })
  void poller.poll()
  void poller.poll()
  await vi.advanceTimersByTimeAsync(1000)
  await poller.stop()
  expect({ runs, errors, timers: vi.getTimerCount() }).toEqual({ runs: 1, errors: [], timers: 0 })
})
