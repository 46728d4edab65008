import { afterEach, expect, test, vi } from 'vitest'
import { z } from 'zod'

import { connectApi, request } from './client'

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
