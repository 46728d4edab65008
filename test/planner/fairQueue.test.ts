import { createFairQueue } from '@halfpast/server/planner/threads/fairQueue'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

const JOB_MS = 100
const work = () => new Promise((done) => setTimeout(done, JOB_MS))
const stays = () => new AbortController().signal
const queueOf = (slots: number) =>
  createFairQueue({ slots, room: 20, busy: () => new Error('busy') })

test.each([1, 3])(
  'with %i slots, a sender of 49 jobs a second makes the others take at most twice as long',
  async (slots) => {
    const inTurn = queueOf(slots)
    let refused = 0
    const flood = setInterval(
      () => inTurn('flood', stays(), work).catch(() => refused++),
      1000 / 49,
    )
    const tookMs: Promise<number>[] = []
    for (let rider = 0; rider < 24; rider++) {
      await vi.advanceTimersByTimeAsync(413)
      const startMs = Date.now()
      tookMs.push(inTurn(`rider ${rider}`, stays(), work).then(() => Date.now() - startMs))
    }
    clearInterval(flood)
    await vi.runAllTimersAsync()
    expect(refused).toBeGreaterThan(100)
    expect(Math.max(...(await Promise.all(tookMs)))).toBeLessThanOrEqual(2 * JOB_MS)
  },
)

test('one sender may use every slot while nobody else wants one', async () => {
  const inTurn = queueOf(3)
  const job = vi.fn(work)
  for (let count = 0; count < 5; count++) void inTurn('proxy', stays(), job)
  expect(job).toHaveBeenCalledTimes(3)
  await vi.runAllTimersAsync()
  expect(job).toHaveBeenCalledTimes(5)
})
