import { expect, test } from 'vitest'

import { retryDelayMs } from './groupSocket'

test('the wait to reconnect doubles up to 30 s, and chance takes off up to half', () => {
  expect([0, 1, 2, 6, 2000].map((failures) => retryDelayMs(failures, 0))).toEqual([
    500, 1000, 2000, 30_000, 30_000,
  ])
  expect(retryDelayMs(6, 1)).toBe(15_000)
})
