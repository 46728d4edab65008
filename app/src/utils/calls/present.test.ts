import '@/translations/i18n'
import fc from 'fast-check'
import { expect, test } from 'vitest'

import { arrivalCall, isStillListed, pairCall } from './call'
import { presentCall, spokenCall, toShownMinutes, waitText } from './present'

const at = (clock) => `2027-03-02T${clock}:00+10:30`
const ms = (clock) => Date.parse(at(clock))

const SCHEDULED = { delaySec: 0, expectedAt: null, scheduledAt: at('08:10'), status: 'scheduled' }
const ON_TIME = { ...SCHEDULED, delaySec: 120, expectedAt: at('08:12'), status: 'on_time' }
const LATE = { ...SCHEDULED, delaySec: 300, expectedAt: at('08:15'), status: 'late' }
const EARLY = { ...SCHEDULED, delaySec: -120, expectedAt: at('08:08'), status: 'early' }
const LAST_SEEN = { ...SCHEDULED, lastSeenLateSec: 430 }
const SKIPPED = { ...SCHEDULED, notStopping: true, status: 'cancelled' }

test.each([
  ['08:10, scheduled', SCHEDULED, false, null, 'faint', '10 min'],
  ['08:12, on time, live', ON_TIME, false, null, 'good', '12 min'],
  ['08:15, late 5 min, live', LATE, false, '08:10', 'warn', '15 min'],
  ['08:08, early 2 min, live', EARLY, false, '08:10', 'warn', '8 min'],
  ['08:15, late 5 min', LATE, true, '08:10', 'faint', null],
  ['08:10, last seen 7 min late', LAST_SEEN, false, null, 'faint', '10 min'],
  ['not stopping, 08:10', SKIPPED, true, null, 'bad', null],
])('%s', (spoken, call, outdated, was, statusTone, wait) => {
  const shown = presentCall(call, outdated)
  expect(shown).toMatchObject({ statusTone, was })
  expect(spokenCall(shown, [shown.time])).toBe(spoken)
  expect(waitText(call, outdated, ms('08:00'))).toBe(wait)
})

test('a run last seen late stays listed until that time, and is not said to leave now', () => {
  expect(['08:17', '08:19'].map((now) => isStillListed(LAST_SEEN, ms(now)))).toEqual([true, false])
  expect(isStillListed(SCHEDULED, ms('08:12'))).toBe(false)
  expect(waitText(LAST_SEEN, false, ms('08:12'))).toBeNull()
})

test("a pair's train and a trip's arrival read as a board's departure does", () => {
  const pair = pairCall({ delaySec: 300, departAt: at('08:15'), skips: null, status: 'late' })
  const arrival = arrivalCall({
    ...ON_TIME,
    expectedArrivalAt: at('08:15'),
    scheduledArrivalAt: at('08:10'),
  })
  for (const call of [pair, arrival])
    expect(presentCall(call, false)).toEqual(presentCall(LATE, false))
})

test('two replies for a call count as alike just when they are shown alike', () => {
  const delay = fc.integer({ max: 250, min: 121 })
  const lateBy = (delaySec, dueMs) => ({
    delaySec,
    expectedAt: new Date(dueMs + delaySec * 1000).toISOString(),
    scheduledAt: new Date(dueMs).toISOString(),
    status: 'late',
  })

  fc.assert(
    fc.property(fc.nat(59), delay, delay, (second, ...delays) => {
      const [a, b] = delays.map((delaySec) => lateBy(delaySec, ms('08:10') + second * 1000))
      const areAlikeBy = (view) => JSON.stringify(view(a, false)) === JSON.stringify(view(b, false))
      expect(areAlikeBy(toShownMinutes)).toBe(areAlikeBy(presentCall))
    }),
    { numRuns: 300, seed: 1 },
  )
})
