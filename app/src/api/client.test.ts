import '@/translations/i18n'
import { afterEach, expect, test, vi } from 'vitest'
import { z } from 'zod'

import { connectApi, request } from './client'
import { failureTitle } from './failures'

afterEach(() => vi.useRealTimers())

test('a reply whose body never ends fails, so that its query can poll again', async () => {
  vi.useFakeTimers()
  connectApi('http://127.0.0.1')
  const outcome = request(z.unknown(), '/vehicles', {
    fetch: async () => new Response(new ReadableStream()),
  }).catch((error) => error.message)

  await vi.advanceTimersByTimeAsync(15_000)

  expect(await outcome).toBe('The reply was cut off')
})

test.each([
  [
    503,
    '{"error":{"code":"planner_busy","message":"The planner is busy."}}',
    'The planner is busy.',
  ],
  [502, '<html>Bad Gateway</html>', 'No connection'],
])('a %i with the body %s reads "%s"', async (status, body, title) => {
  connectApi('http://127.0.0.1')
  const fetch = async () => new Response(body, { status })

  expect(await request(z.unknown(), '/plan', { fetch }).catch(failureTitle)).toBe(title)
})

test('what is asked in an address stays text, and what is unset is left out', async () => {
  connectApi('http://127.0.0.1')
  const fetch = async ({ url }) => Response.json([...new URL(url).searchParams])
  const asked = { at: '2027-03-02T08:00:00+10:30', limit: 0, stopId: 'a&b=c #é' }

  expect(
    await request(z.unknown(), '/departures', {
      fetch,
      searchParams: { ...asked, routeId: undefined },
    }),
  ).toEqual(Object.entries(asked).map(([name, value]) => [name, String(value)]))
})
