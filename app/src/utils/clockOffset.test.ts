import { expect, test } from 'vitest'

import { offsetAfter } from './clockOffset'

const SERVER_NOW = Date.parse('2027-03-02T08:00:00+10:30')

/** In seconds: the offset after a reply that was made `old` ago reaches a phone that is `fast`. */
const learnt = ({ fast = 0, headers = {}, known = 0, old = 0, took = 0 }) => {
  const receivedAt = SERVER_NOW + fast * 1000
  const date = new Date(SERVER_NOW - old * 1000).toUTCString()
  return (
    offsetAfter(known * 1000, {
      headers: new Headers({ date, ...headers }),
      receivedAt,
      sentAt: receivedAt - took * 1000,
    }) / 1000
  )
}

test.each([
  ['a fast phone', { fast: 240 }, -240],
  ['a slow phone', { fast: -240 }, 240],
  ['a phone that is a few seconds out', { fast: 5 }, 0],
  ['a phone that has been put right', { fast: 1, known: -240 }, 0],
  ['another reply to a fast phone', { fast: 240, known: -238 }, -238],
  [
    "a reply from the phone's own cache",
    { headers: { 'cache-control': 'public, max-age=600' }, old: 500 },
    0,
  ],
  ["a stale reply from a proxy's cache", { headers: { age: '300' }, old: 300 }, 0],
  ['a proxy that renews the date', { headers: { age: '25' } }, 0],
  ['a reply that waited while the app was suspended', { old: 900, took: 901 }, 0],
  ['a reply with no date', { headers: { date: '' }, known: 60 }, 60],
])('%s', (_, reply, offsetSec) => {
  expect(learnt(reply)).toBe(offsetSec)
})
