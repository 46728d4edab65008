import { addDays } from '@halfpast/contract/time'
import { noExperience, turnDay } from '@halfpast/server/live/learn/experience'
import { beforeAll, expect, test } from 'vitest'

import { timetableOf } from '../support/network'
import { meanOf, watchMorning } from './railway'

/** The timetable has 3 minutes for every hop, but that from B to C takes 5. */
const hopSec = ({ call, random }) => (call === 2 ? 300 : 180) + random.normal(12)

const learnt = noExperience()
let firstMorning
const next = (options, experience = structuredClone(learnt), date = '2027-03-03') =>
  watchMorning(experience, date, { hopSec, ...options })

beforeAll(async () => {
  firstMorning = await watchMorning(learnt, '2027-03-01', { hopSec })
  await watchMorning(learnt, '2027-03-02', { hopSec })
})

test('a slow stretch is learnt, and the likely range narrows to hold about four arrivals in five', async () => {
  const firstTrain = firstMorning.filter(({ trip }) => trip === 0)
  const said = await next()

  expect(meanOf(firstTrain, 'errorSec')).toBeGreaterThan(45)
  expect(meanOf(said, 'errorSec')).toBeLessThan(18)
  expect(meanOf(said, 'widthSec')).toBeLessThan(meanOf(firstTrain, 'widthSec') / 2)
  expect(meanOf(said, 'inside')).toBeGreaterThan(0.72)
  expect(meanOf(said, 'inside')).toBeLessThan(0.9)
})

test('what was learnt outlives a timetable that renames and retimes every trip', async () => {
  const timetable = timetableOf(`
    route GAW train
      A      B      C      D      E      F
      06:02  06:05  06:09  06:12  06:15  06:18  every=5 until=06:20`)

  expect(meanOf(await next({ timetable }), 'errorSec')).toBeLessThan(20)
})

test('a stretch that is slow only later in the morning is told apart', async () => {
  const timetable = timetableOf(`
    route GAWC train
      A      B      C      D      E      F
      07:30  07:33  07:36  07:39  07:42  07:45  every=5 until=10:25`)
  const options = { timetable, hopSec: ({ call, trip }) => (call === 2 && trip >= 18 ? 300 : 180) }
  const experience = noExperience()
  await next(options, experience, '2027-03-01')
  await next(options, experience, '2027-03-02')

  // One time for the whole morning would be 60 s out on the way to it, and 30 s on average.
  expect(meanOf(await next(options, experience), 'errorSec')).toBeLessThan(15)
})

test('a day of chaos does no lasting harm', async () => {
  const experience = structuredClone(learnt)
  await next({ hopSec: (hop) => hopSec(hop) + hop.random.exponential(240) }, experience)

  expect(meanOf(await next({}, experience, '2027-03-04'), 'errorSec')).toBeLessThan(25)
})

test('a change that lasts is followed', async () => {
  const experience = structuredClone(learnt)
  const mended = { hopSec: ({ random }) => 200 + random.normal(12) }
  const firstTrain = (await next(mended, experience)).filter(({ trip }) => trip === 0)
  await next(mended, experience, '2027-03-04')

  expect(meanOf(await next(mended, experience, '2027-03-05'), 'errorSec')).toBeLessThan(
    meanOf(firstTrain, 'errorSec') / 2,
  )
})

test('within a day, an agency that is better than us is followed', async () => {
  const options = {
    hopSec: (hop) => hopSec(hop) + hop.random.exponential(15),
    agency: (random) => random.normal(3),
  }
  const experience = structuredClone(learnt)
  await next(options, experience)

  expect(meanOf(await next(options, experience, '2027-03-04'), 'errorSec')).toBeLessThan(8)
})

test('within a day, an agency that is worse than us is passed over', async () => {
  const options = { agency: (random) => 90 + random.normal(60) }
  const experience = structuredClone(learnt)
  await next(options, experience)
  const alone = await next({}, structuredClone(experience), '2027-03-04')

  expect(meanOf(await next(options, experience, '2027-03-04'), 'errorSec')).toBeLessThan(
    1.05 * meanOf(alone, 'errorSec'),
  )
})

test('where trains turn out not to wait for their time, riders are no longer told that they will', async () => {
  const said = await next({ hopSec: () => 130, waits: false }, noExperience())

  expect(
    meanOf(
      said.filter(({ trip }) => trip === 0),
      'leftEarly',
    ),
  ).toBeGreaterThan(0.5)
  expect(
    meanOf(
      said.filter(({ trip }) => trip > 25),
      'leftEarly',
    ),
  ).toBeLessThan(0.05)
})

test('a long stop wipes nothing, but stretches that are never run again are forgotten', async () => {
  const experience = structuredClone(learnt)
  await turnDay(experience, '2028-01-01')
  expect([experience.lessons.size, experience.tallies.size]).toEqual([learnt.lessons.size, 0])

  for (let day = 1; day <= 70; day++) await turnDay(experience, addDays('2028-01-01', day))
  expect(experience.lessons.size).toBe(0)
})
