import { expect, test, vi } from 'vitest'

import { A_TO_B, startFeed, startServer } from './faultyFeed'

test('logs hold nothing that a rider sent, even when a request fails', async () => {
  const { app, context, log } = await startServer((await startFeed()).url)
  app.log.level = 'debug'
  vi.spyOn(context.places, 'search').mockImplementation((text) => {
    throw new RangeError(`Cannot search for\n    at ${text}`)
  })
  const rider = { remoteAddress: '203.0.113.7', headers: { authorization: 'Bearer private-token' } }
  const home = { name: 'private home', lat: -34.90123, lon: 138.50456, stopId: null }
  const replies = await Promise.all([
    app.inject({ ...rider, url: '/departures?stopId=private-stop' }),
    app.inject({ ...rider, url: '/stops/private-stop' }),
    app.inject({ ...rider, url: '/private-path' }),
    app.inject({ ...rider, url: '/stops/private%zz' }),
    app.inject({ ...rider, url: '/me' }),
    app.inject({ ...rider, method: 'POST', url: '/plan', body: { ...A_TO_B, origin: home } }),
    app.inject({ ...rider, method: 'POST', url: '/plan', body: { origin: home } }),
    app.inject({
      ...rider,
      method: 'POST',
      url: '/places/search',
      body: { text: 'private clinic' },
    }),
  ])

  expect(replies.map(({ statusCode }) => statusCode)).toEqual([
    404, 404, 404, 400, 503, 200, 400, 500,
  ])
  expect(replies.at(-1)?.body).not.toContain('Cannot search')
  expect(log()).toMatch(/"route":"\/places\/search","type":"RangeError".*logs\.test\.ts/)
  expect(log()).not.toMatch(/private[ %-]|34\.90123|138\.50456|203\.0\.113/)
})
