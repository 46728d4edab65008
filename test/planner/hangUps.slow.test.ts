import { request } from 'node:http'

import { THREADS } from '@halfpast/server/planner/threads/planner'
import { Piscina } from 'piscina'
import { expect, onTestFinished, test, vi } from 'vitest'

import { gtfsZipOf, timetableOf } from '../support/network'
import { startStack } from '../support/stack'
import { requestOf } from './planOn'

const SENDERS = THREADS + 60
const network = 'route 1 \n A B \n 08:10 08:30'

test('the plans of senders who hang up are dropped', async () => {
  const stack = await startStack({ zip: await gtfsZipOf(network) })
  onTestFinished(stack.close)
  const body = requestOf(timetableOf(network), 'A to B at 08:00')
  const plan = () => stack.app.inject({ method: 'POST', url: '/plan', body })
  await plan()

  // Every thread is held on its first plan, so that the rest must wait.
  let release
  const held = new Promise((done) => (release = () => done('{}')))
  const run = vi.spyOn(Piscina.prototype, 'run').mockReturnValue(held)
  onTestFinished(() => run.mockRestore())
  const seen = { read: 0, closed: 0 }
  stack.app.server.on('request', (incoming, reply) => {
    incoming.on('end', () => seen.read++)
    reply.on('close', () => seen.closed++)
  })

  const calls = Array.from({ length: SENDERS }, (_, sender) => {
    const headers = { 'content-type': 'application/json', 'x-forwarded-for': `203.0.113.${sender}` }
    return request(`${stack.url}/plan`, { method: 'POST', headers })
      .on('error', () => {})
      .end(JSON.stringify(body))
  })
  await expect
    .poll(() => [seen.read, run.mock.calls.length], { timeout: 10_000 })
    .toEqual([SENDERS, THREADS])
  for (const call of calls) call.destroy()
  await expect.poll(() => seen.closed, { timeout: 10_000 }).toBe(SENDERS)

  release()
  expect((await plan()).statusCode).toBe(200)
  expect(run).toHaveBeenCalledTimes(THREADS + 1)
})
