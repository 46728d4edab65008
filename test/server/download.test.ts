import type { RequestListener } from 'node:http'

import { download } from '@halfpast/server/feed/download'
import { expect, onTestFinished, test } from 'vitest'

import { serveOnLoopback } from '../support/staticFeed'

test.each<[string, RequestListener, number, string]>([
  ['never answers', () => {}, 200, 'took over 200 ms'],
  ['stalls half way', (_, response) => response.write('x'), 200, 'took over 200 ms'],
  [
    'is too large',
    (_, response) => response.write('x'.repeat(101)),
    30_000,
    'is larger than 100 bytes',
  ],
  ['is not found', (_, response) => response.writeHead(404).end(), 30_000, 'answered 404'],
])('a download that %s is given up', async (_, listener, timeoutMs, message) => {
  const { url, close } = await serveOnLoopback(listener)
  onTestFinished(close)
  await expect(download(url, { timeoutMs, maxBytes: 100 })).rejects.toThrow(message)
})
