import { setTimeout as pause } from 'node:timers/promises'

import { MAX_LAG_MS } from '@halfpast/server/http/limits'
import { expect, test } from 'vitest'

import { bareApp } from './bareApp'

const ALL_SERVED = { health: 200, board: 200, plan: 200 }

const blockThread = (ms: number) => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, ms)

const startApp = async () => {
  const { app, logs } = await bareApp({ maxLagMs: MAX_LAG_MS })
  app.get('/health', () => ({}))
  app.get('/board', () => ({}))
  app.post('/plan', () => ({}))
  const plan = () => app.inject({ method: 'POST', url: '/plan' })
  const statuses = async () => {
    const replies = await Promise.all([app.inject('/health'), app.inject('/board'), plan()])
    const [health, board, planned] = replies.map(({ statusCode }) => statusCode)
    return { health, board, plan: planned }
  }
  /** Makes every turn of the event loop this long, until the server has measured most of it. */
  const lagBy = async (ms: number) => {
    while (app.memoryUsage().eventLoopDelay < ms * 0.85) {
      blockThread(ms)
      await pause(1)
    }
  }
  expect(await statuses()).toEqual(ALL_SERVED)
  return { plan, statuses, lagBy, logs }
}

test('an overloaded server refuses plans first, then boards, and recovers by itself', async () => {
  const { plan, statuses, lagBy, logs } = await startApp()
  await lagBy(1.5 * MAX_LAG_MS)
  expect(await statuses()).toEqual({ health: 200, board: 200, plan: 503 })
  const refused = await plan()
  expect(refused.json().error).toMatchObject({ code: 'overloaded', retryAfterSec: 2 })
  expect(refused.headers).toMatchObject({ 'retry-after': '2', 'access-control-allow-origin': '*' })
  expect(logs).toEqual(['The server is overloaded'])

  await lagBy(5 * MAX_LAG_MS)
  expect(await statuses()).toEqual({ health: 200, board: 503, plan: 503 })
  await expect.poll(statuses, { timeout: 20_000 }).toEqual(ALL_SERVED)
})

test('one long pause, as at a timetable swap, turns nobody away', async () => {
  const { statuses, logs } = await startApp()
  blockThread(1000)
  for (let turn = 0; turn < 25; turn++) {
    await pause(100)
    expect(await statuses()).toEqual(ALL_SERVED)
  }
  expect(logs).toEqual([])
})
