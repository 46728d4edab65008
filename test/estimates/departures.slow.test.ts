import { noExperience } from '@halfpast/server/live/learn/experience'
import { expect, test } from 'vitest'

import { timetableOf } from '../support/network'
import { meanOf, NETWORK, watchMorning } from './railway'

test('where running is erratic, under 5% come to leave over 30 s before the time shown', async () => {
  const options = {
    timetable: timetableOf(NETWORK.replace('train', 'tram')),
    hopSec: ({ random }) => random.between(110, 330),
    waits: false,
  }
  const experience = noExperience()
  await watchMorning(experience, '2027-03-01', options)
  const said = []
  for (const date of ['2027-03-02', '2027-03-03', '2027-03-04'])
    said.push(...(await watchMorning(experience, date, options)))

  expect(meanOf(said, 'leftEarly')).toBeLessThan(0.05)
  expect(meanOf(said, 'leftEarly')).toBeGreaterThan(0.01)
})
