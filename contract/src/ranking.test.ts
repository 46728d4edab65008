import { expect, test } from 'vitest'

import { latestToLeave, rankItineraries } from './ranking'

/** "08:00 08:30 200m x1 bus" */
const option = (id: string) => {
  const [departs, arrives, meters = '0', transfers = 'x0', kind = 'bus'] = id.split(' ')
  const [departAt, arriveAt] = [departs, arrives].map((time) => `2027-03-02T${time}:00+10:30`)
  return {
    id,
    departAt,
    arriveAt,
    durationMin: (Date.parse(arriveAt) - Date.parse(departAt)) / 60_000,
    walkMeters: parseInt(meters),
    transfers: Number(transfers.slice(1)),
    offeredUnder: ['both', 'bus', 'train'],
    legs: [{ kind: 'walk' }, { kind }],
  }
}

const rank = (ids: string[], choice) =>
  rankItineraries(ids.toReversed().map(option), {
    priority: 'fastest',
    modeFilter: 'both',
    arriveBy: false,
    ...choice,
  }).map(({ id }) => id)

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
  expect(rank(order, { priority })).toEqual(order)
})

test('the whole set is ranked before it is cut to five', () => {
  const options = [1, 2, 3, 4, 5, 6].map((n) => `08:0${n} 08:3${n} ${1000 - 100 * n}m`)
  expect(rank(options, {})).toEqual(options.slice(0, 5))
  expect(rank(options, { priority: 'less_walking' })).toEqual(options.slice(1).toReversed())
  expect(rank(options, { arriveBy: true })).toEqual(options.slice(1))
  expect(latestToLeave(options.map(option))?.id).toBe(options[5])
})

test('Less walking compares what leaves within 30 minutes of the first to arrive, mirrored for arrive-by', () => {
  const options = ['08:00 08:20 100m', '08:30 08:50 500m', '08:31 08:51 50m']
  expect(rank(options, { priority: 'less_walking' })).toEqual([options[0], options[1]])
  expect(rank(options, { priority: 'less_walking', arriveBy: true })).toEqual([
    options[2],
    options[1],
  ])
})

test('a filter removes any option with a ride of another mode', () => {
  const options = ['08:00 08:20 0m x0 tram', '08:00 08:25 0m x0 train', '08:00 08:30 0m x0 bus']
  expect(rank(options, { modeFilter: 'train' })).toEqual([options[1]])
  expect(rank(options, { modeFilter: 'bus' })).toEqual([options[2]])
  expect(rank(options, {})).toEqual(options)
})
