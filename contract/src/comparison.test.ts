import { expect, test } from 'vitest'

import { compareOptions } from './comparison'
import { prioritySchema } from './plan'
import { shownMeters, shownParts } from './walk'

/** "08:00 08:30 200m x1", the most preferred first. One that ends in "unlisted" is only in another list. */
const optionsOf = (ids: string[]) =>
  ids.map((id, preference) => {
    const [departs, arrives, meters = '0', transfers = 'x0', unlisted] = id.split(' ')
    const [departAt, arriveAt] = [departs, arrives].map((time) => `2027-03-02T${time}:00+10:30`)
    return {
      id,
      departAt,
      arriveAt,
      walkMeters: parseInt(meters),
      transfers: Number(transfers.slice(1)),
      listedUnder: { both: unlisted ? [] : prioritySchema.options, train: [], bus: ['fastest'] },
      preference,
    }
  })

const compare = (options, choice = {}) =>
  compareOptions(options, { priority: 'fastest', modeFilter: 'both', arriveBy: false, ...choice })
const idsOf = (cards) => cards.map(({ option }) => option.id)

test.each([
  [
    'fastest',
    ['08:00 08:22 900m x2', '08:00 08:30 700m x0', '08:00 08:30 200m x1', '08:00 08:30 300m x1'],
  ],
  [
    'less_walking',
    ['08:10 08:35 200m x2', '08:00 08:30 200m', '08:05 08:35 200m', '08:00 08:22 900m'],
  ],
  ['fewer_transfers', ['08:20 08:50 900m', '08:00 08:40 100m', '08:00 08:20 100m x1']],
])('%s sorts by its own measures, then arrival, transfers and walking', (priority, order) => {
  expect(idsOf(compare(optionsOf(order.toReversed()), { priority }))).toEqual(order)
})

test('a list holds what the server listed under its filter and priority', () => {
  const options = optionsOf(['08:00 08:20', '08:00 08:30 0m x0 unlisted'])
  expect(compare(options)).toHaveLength(1)
  expect(compare(options, { modeFilter: 'bus' })).toHaveLength(2)
  expect(compare(options, { modeFilter: 'bus', priority: 'less_walking' })).toEqual([])
})

test('a plan that version 1.0 kept is ranked whole, and cut to five', () => {
  const ids = [1, 2, 3, 4, 5, 6].map((n) => `08:0${n} 08:3${n} ${1000 - 100 * n}m`)
  const options = optionsOf(ids).map((each) => ({
    ...each,
    listedUnder: null,
    offeredUnder: ['both'],
  }))
  expect(idsOf(compare(options))).toEqual(ids.slice(0, 5))
  expect(idsOf(compare(options, { priority: 'less_walking' }))).toEqual(ids.slice(1).toReversed())
  expect(compare(options, { modeFilter: 'train' })).toEqual([])
})

test('Recommended leaves the order alone, and passes on when its option has gone', () => {
  const options = optionsOf(['08:04 08:45 180m', '08:02 08:51 520m', '07:57 08:42 1300m x1'])
  expect(compare(options).map(({ recommended }) => recommended)).toEqual([false, true, false])
  expect(compare(options.slice(1)).map(({ recommended }) => recommended)).toEqual([false, true])
})

test('a badge is withheld when an option of another list is better', () => {
  const listed = ['08:00 09:22 400m', '08:10 09:30 100m']
  const badgesOf = (ids, choice?) => compare(optionsOf(ids), choice).map(({ badges }) => badges)
  expect(badgesOf(listed)).toEqual([['fastest'], ['least_walking']])
  expect(badgesOf([...listed, '08:00 09:03 900m x0 unlisted'])).toEqual([[], ['least_walking']])
  expect(badgesOf(listed, { arriveBy: true, priority: 'less_walking' })).toEqual([
    ['least_walking', 'leaves_latest'],
    [],
  ])
})

test('a trade-off is against the recommended option, and tells of a transfer and a much shorter trip', () => {
  const [recommended, other] = compare(optionsOf(['08:00 08:50 184m', '08:25 08:53 616m x1']))
  expect(recommended.tradeOff).toEqual([])
  expect(other.tradeOff).toEqual([
    { kind: 'arrival', amount: 3 },
    { kind: 'transfers', amount: 1 },
    { kind: 'duration', amount: -22 },
    { kind: 'walking', amount: 440 },
  ])
})

test('the walks shown add up to the total shown', () => {
  expect(shownParts([284, 64, 694])).toEqual([280, 70, 690])
  expect(shownMeters(284 + 64 + 694)).toBe(1040)
})
