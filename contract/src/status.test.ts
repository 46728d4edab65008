import { expect, test } from 'vitest'

import { delayMinutes, positionFreshness, statusOf } from './status'

test.each([
  [null, 'scheduled'],
  [-61, 'early'],
  [-60, 'on_time'],
  [0, 'on_time'],
  [120, 'on_time'],
  [121, 'late'],
])('a delay of %s s is %s', (delaySec, status) => {
  expect(statusOf(delaySec)).toBe(status)
})

test('a cancellation outranks any delay', () => {
  expect([statusOf(null, true), statusOf(300, true)]).toEqual(['cancelled', 'cancelled'])
})

test('minutes round towards zero', () => {
  expect([179, 180, 300, -119].map(delayMinutes)).toEqual([2, 3, 5, 1])
})

test('a position fades after 2 minutes and is hidden after 10', () => {
  expect([120, 121, 600, 601].map(positionFreshness)).toEqual(['fresh', 'faded', 'faded', 'hidden'])
})
