import { noExperience } from '@halfpast/server/live/learn/experience'
import { lessonsOf } from '@halfpast/server/live/learn/lessons'
import { learnMargin, marginSec } from '@halfpast/server/live/learn/margin'
import { learnWeighing, weighed } from '@halfpast/server/live/learn/weigh'
import { scheduledTimes } from '@halfpast/server/live/read'
import { expect, test } from 'vitest'

import { LINE } from './railway'

test('an agency whose small differences are noise is still believed when it has news', () => {
  const scheduled = scheduledTimes(LINE, { trip: 0, serviceDate: '2027-03-01' })
  const lessons = lessonsOf(noExperience(), LINE, scheduled)
  const outlook = { situation: { lessons, start: { stage: 'followed' }, atSec: 0 } }
  const beside = (agencySec) => ({ outlook, ownSec: 480, draftSec: 480, agencySec })
  const learn = (agencySec, arrivedSec) =>
    learnWeighing(beside(agencySec), { arrivedSec, dueSec: 480, leftSec: arrivedSec })
  for (let round = 0; round < 50; round++) {
    for (const noisySec of [440, 520, 445, 515, 450, 510, 440, 520]) learn(noisySec, 480)
    for (const trueSec of [390, 570]) learn(trueSec, trueSec)
  }

  expect(weighed([beside(510)])).toEqual([480])
  expect(weighed([beside(570)])[0]).toBeCloseTo(570, -1)
})

test('the margin stops at a time that is waited for, and gets no distant vehicle called early', () => {
  const scheduled = scheduledTimes(LINE, { trip: 0, serviceDate: '2027-03-01' })
  const lessons = lessonsOf(noExperience(), LINE, scheduled)
  const bestSec = scheduled.departures[2] + 20
  const marginAt = (aheadSec, waits) => {
    const situation = { lessons, start: { stage: 'followed' }, atSec: bestSec - aheadSec }
    const outlook = { situation, call: 2, usualSec: bestSec, scaleSec: 50 }
    for (let missed = 0; missed < 1000; missed++) learnMargin(outlook, 600)
    return marginSec(outlook, bestSec, waits)
  }

  expect([marginAt(600, false), marginAt(600, true), marginAt(1800, false)]).toEqual([200, 20, 80])
})
