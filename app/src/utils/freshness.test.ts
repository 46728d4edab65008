import { clockTime } from '@halfpast/contract/time'
import { expect, test } from 'vitest'

import { freshnessOf } from './freshness'

const at = (clock) => `2027-03-02T${clock}:00+10:30`
const LIVE = { asOf: at('08:00'), dataAt: at('07:56'), liveAvailable: true, timetableEnded: false }

test.each([
  ['a frozen feed is as old as its data', {}, false, ['07:56', true, null]],
  ["last night's data is not called live", { dataAt: at('01:10') }, false, ['08:00', false, null]],
  ['an outage', { liveAvailable: false }, false, ['08:00', false, 'liveUnavailable']],
  ['an old outage may be over', { liveAvailable: false }, true, ['08:00', false, null]],
  [
    "the timetable's end comes first",
    { liveAvailable: false, timetableEnded: true },
    false,
    ['08:00', false, 'timetableEnded'],
  ],
])('%s', (_, stamp, outdated, expected) => {
  const { atMs, hasLiveData, notice } = freshnessOf({ ...LIVE, ...stamp }, outdated)
  expect([clockTime(atMs), hasLiveData, notice]).toEqual(expected)
})
