import { expect, test } from 'vitest'

import { searchEveryMs, timesEveryMs } from '@/utils/plan/pace'

import { at, option } from './option'

test.each([
  ['under way', '07:50 Gawler 08:30', 15, 60],
  ['within the hour', '08:55 Gawler 09:30', 15, 60],
  ['this evening', '17:30 Gawler 18:00', 300, 900],
  ['tomorrow', '08:05+ Gawler 08:30+', 300, 900],
  ['long over', '05:00 Gawler 05:30', 300, 900],
  ['on foot from now', '08:00 780m 08:10', 300, 60],
])('a trip %s (%s) is followed every %i s and searched every %i s', (_, legs, times, search) => {
  const reply = { itineraries: [], alternatives: [option(legs)], notes: [] }
  expect(timesEveryMs(reply.alternatives, at('08:00'))).toBe(times * 1000)
  expect(searchEveryMs(reply, at('08:00'))).toBe(search * 1000)
})
