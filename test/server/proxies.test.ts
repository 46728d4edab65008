import { MAIL_LIMIT } from '@halfpast/server/accounts/community'
import { CROWD, WRITES_PER_MINUTE } from '@halfpast/server/http/rateLimits'
import { expect, test } from 'vitest'

import { bareApp } from './bareApp'

const MAILS = MAIL_LIMIT.rateLimit.max

const startApp = async () => {
  const { app, logs } = await bareApp()
  app.post('/mail', { config: MAIL_LIMIT }, () => ({}))
  app.post('/allowance', (request) => app.createRateLimit()(request))

  const send = (url: string, remoteAddress: string, forwardedFor?: string) =>
    app.inject({
      method: 'POST',
      url,
      remoteAddress,
      headers: forwardedFor ? { 'x-forwarded-for': forwardedFor } : {},
    })
  const mailsSent = async (
    tries: number,
    peer: string,
    claim: (turn: number) => string | undefined,
  ) => {
    const statuses: number[] = []
    for (let turn = 1; turn <= tries; turn++)
      statuses.push((await send('/mail', peer, claim(turn))).statusCode)
    expect(statuses.filter((status) => status !== 200 && status !== 429)).toEqual([])
    return statuses.filter((status) => status === 200).length
  }
  return { send, mailsSent, logs }
}

test.each([
  ['a local proxy forwards no address', '127.0.0.1', () => undefined],
  ['a local IPv6 proxy forwards no address', '::1', () => undefined],
  ['a proxy forwards address:port', '127.0.0.1', (turn) => `203.0.113.7:${40_000 + turn}`],
  ['a proxy forwards [address]:port', '::ffff:127.0.0.1', (turn) => `[2001:db8::7]:${turn}`],
  ['a proxy forwards what is no address', '127.0.0.1', (turn) => `rider-${turn}`],
  ['a proxy forwards an address with a zone', '127.0.0.1', (turn) => `fe80::1%eth${turn}`],
  ['a private peer claims 127.0.0.1', '10.0.0.9', () => '127.0.0.1'],
  ['a private peer claims all of loopback', '10.0.0.9', (turn) => `127.0.0.${turn}`],
])('the limit on mail holds when %s', async (_, peer, claim) => {
  const { mailsSent } = await startApp()
  expect(await mailsSent(MAILS + 5, peer, claim)).toBe(MAILS)
  expect(await mailsSent(1, peer, () => '198.51.100.1:443')).toBe(1)
})

test('a sender who makes up addresses meets the ceiling, and the log says so', async () => {
  const { mailsSent, logs } = await startApp()
  const sent = await mailsSent(MAILS * CROWD + 5, '127.0.0.1', (turn) => `2001:db8:${turn}::1`)
  expect(sent).toBe(MAILS * CROWD)
  expect(logs).toEqual(['A route is at its ceiling'])
})

test('one address cannot use up the ceiling, and is told its true wait', async () => {
  const { send, mailsSent } = await startApp()
  await mailsSent(MAILS * CROWD, '203.0.113.7', () => undefined)
  expect((await send('/mail', '198.51.100.1')).statusCode).toBe(200)
  expect((await send('/mail', '203.0.113.7')).json().error.message).toBe(
    'Too many requests. Try again in 10 min.',
  )
})

test("only a local proxy that forwards no address has a crowd's allowance", async () => {
  const { send } = await startApp()
  expect((await send('/allowance', '127.0.0.1')).json().max).toBe(WRITES_PER_MINUTE * CROWD)
  expect((await send('/allowance', '10.0.0.9', '127.0.0.1')).json().max).toBe(WRITES_PER_MINUTE)
})

test('the log says once that the proxy forwards no address', async () => {
  const { mailsSent, logs } = await startApp()
  await mailsSent(MAILS + 5, '127.0.0.1', () => undefined)
  expect(logs).toEqual([expect.stringContaining('X-Forwarded-For')])
})
