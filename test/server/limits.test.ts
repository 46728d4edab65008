import { createApp } from '@halfpast/server/http/app'
import { WRITES_PER_MINUTE } from '@halfpast/server/http/rateLimits'
import { readSettings } from '@halfpast/server/settings'
import { afterAll, beforeAll, expect, test, vi } from 'vitest'

const CARRIER = '2001:db8::7'
const ELSEWHERE = '198.51.100.1'
const PROXY = '10.0.0.2'

const app = await createApp({ settings: readSettings({ LOG_LEVEL: 'silent' }), clock: Date })
app.route({ method: ['GET', 'POST'], url: '/', handler: () => ({}) })

const send = (method: 'GET' | 'POST', remoteAddress: string, forwardedFor: string) =>
  app.inject({ method, url: '/', remoteAddress, headers: { 'x-forwarded-for': forwardedFor } })

const firstStatuses = new Set<number>()
beforeAll(async () => {
  vi.useFakeTimers({ toFake: ['Date'] })
  for (let sent = 0; sent < WRITES_PER_MINUTE; sent++)
    firstStatuses.add((await send('POST', PROXY, CARRIER)).statusCode)
})
afterAll(() => void vi.useRealTimers())

test('an address behind the proxy is served up to its limit, then told how long to wait', async () => {
  expect([...firstStatuses]).toEqual([200])
  const reply = await send('POST', PROXY, CARRIER)
  expect([reply.statusCode, reply.headers['retry-after']]).toEqual([429, '60'])
  expect(reply.json().error).toMatchObject({ code: 'too_many_requests', retryAfterSec: 60 })
})

test('its riders still get their boards, and other addresses their plans', async () => {
  expect((await send('GET', PROXY, CARRIER)).statusCode).toBe(200)
  expect((await send('POST', PROXY, ELSEWHERE)).statusCode).toBe(200)
})

test('only a trusted proxy may say where a request came from', async () => {
  expect((await send('POST', CARRIER, ELSEWHERE)).statusCode).toBe(429)
  expect((await send('POST', PROXY, `${ELSEWHERE}, ${CARRIER}`)).statusCode).toBe(429)
})

test('the addresses of one IPv6 network share a limit', async () => {
  expect((await send('POST', PROXY, '2001:db8::8')).statusCode).toBe(429)
})

test('a forwarded address that is not one is still served', async () => {
  expect((await send('POST', PROXY, 'unknown:thing')).statusCode).toBe(200)
})
