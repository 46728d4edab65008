import { CITY_CENTRE } from '@halfpast/contract/region'
import fc from 'fast-check'
import { expect, test } from 'vitest'

import { layOut, rowsBetween } from './layout'

/** Station 23 lies 2 km east and 3 km north of the city. */
const locate = (station: number) => ({
  lat: CITY_CENTRE.lat + (station % 10) * 0.009,
  lon: CITY_CENTRE.lon + Math.floor(station / 10) * 0.011,
})

const drawn = (...patterns: number[][]) =>
  layOut(patterns, locate)
    .rows.map(({ station, lane }) => '>'.repeat(lane) + station)
    .join(' ')

test('the city end is at the bottom, whichever way the longest train runs', () => {
  expect(drawn([0, 1, 2, 3], [3, 0])).toBe('3 2 1 0')
})

test('skip-stop patterns make one track, though no train calls everywhere', () => {
  expect(drawn([6, 5, 3, 1, 0], [0, 2, 4, 6])).toBe('6 5 4 3 2 1 0')
})

test('a train that ends at a station which others skip makes no branch', () => {
  expect(drawn([0, 1, 4, 5], [0, 3])).toBe('5 4 3 1 0')
})

test('branches leave and join beside their junctions', () => {
  const patterns = [
    [5, 4, 3, 2, 1, 0],
    [5, 4, 24],
    [0, 1, 21, 31],
  ]
  expect(drawn(...patterns)).toBe('5 4 >24 3 2 >31 >21 1 0')
  expect(rowsBetween(layOut(patterns, locate), 1, 7)).toEqual([1, 3, 4, 7])
})

test('any trains along one straight track give its stations in order', () => {
  const pattern = fc
    .tuple(fc.subarray([1, 2, 3, 4, 5, 6, 7, 8, 9], { minLength: 1 }), fc.boolean())
    .map(([stations, inbound]) => (inbound ? [0, ...stations].toReversed() : [0, ...stations]))
  fc.assert(
    fc.property(fc.array(pattern, { minLength: 1 }), (patterns) => {
      expect(drawn(...patterns)).toBe(
        [...new Set(patterns.flat())].toSorted((a, b) => b - a).join(' '),
      )
    }),
    { seed: 3 },
  )
})
