import fc from 'fast-check'
import { expect, test } from 'vitest'

import { advance } from '@/utils/guidance/advance'
import { needsReroute, stageOf, stepOn } from '@/utils/guidance/progress'

import { fixesAlong } from '../../dev/browser/replay'
import {
  after,
  boarded,
  bus,
  fix,
  moving,
  thrice,
  toWork,
  tram,
  walkToStop,
  withChange,
} from './journey'

const doing = (progress) => `${stageOf(progress)} to ${progress.legs[progress.legIndex]?.to.name}`

test.each([[toWork], [withChange]])('a phone locked anywhere is found on any later leg', (legs) => {
  const fixes = legs.flatMap((leg, legIndex) =>
    fixesAlong(leg, 10).map((each, index, all) => ({
      ...each,
      legIndex,
      share: index / all.length,
    })),
  )
  const place = fc.nat(fixes.length - 1)

  fc.assert(
    fc.property(place, place, (locked, unlocked) => {
      const { legIndex, share } = fixes[unlocked]
      fc.pre(legIndex > fixes[locked].legIndex && share > 0.2 && share < 0.8)
      expect(after([...fixes.slice(0, locked), fixes[unlocked]], legs)).toMatchObject({
        aboard: legs[legIndex].kind !== 'walk',
        legIndex,
      })
    }),
    { numRuns: 200, seed: 16 },
  )
})

test('a fix as rough as one in a carriage is enough to find the ride', () => {
  expect(doing(after([fix(2260, 3000, '08:26', 90)], withChange))).toBe('riding to Stop D')
})

test.each([
  ['another street near the end', toWork, fix(2000, -50, '08:19'), 'walking to Work'],
  ['the stop for the next ride', withChange, fix(2190, 150, '08:18'), 'waiting to Stop D'],
  ['a street near the last stop', withChange, fix(2500, 5000, '08:31'), 'walking to Stop D'],
])('unlocked on %s, it does not lead back to the first stop', (_, legs, here, expected) => {
  expect(doing(after([fix(50, 0), ...thrice(here)], legs))).toBe(expected)
})

test('a rider who stands further along a journey than it can have come is not on it', () => {
  expect(stageOf(after([fix(2200, 100, '08:00')], [bus, toWork[2]]))).toBe('far')
  expect(stageOf(after([fix(2200, 5000, '08:19')], [tram]))).toBe('far')
})

test.each([
  ['the last walk', toWork, 'Work'],
  ['a change', withChange, 'Stop C'],
  ['the last stop', [walkToStop, bus], 'Stop C'],
  [
    'the same bus as another route',
    [walkToStop, bus, { ...tram, stayAboard: true, to: toWork[2].to }],
    'Work',
  ],
])('getting off early before %s, and walking away, gives a new walk', (_, legs, place) => {
  const progress = after([...boarded, ...moving([1200, 200], [0, -1.3], '08:12', 70)], legs)
  expect([doing(progress), needsReroute(progress)]).toEqual([`walking to ${place}`, true])
})

test('walking pace along the route is a traffic jam, until the bus is long past the stop', () => {
  const crawl = (clock) => doing(after([...boarded, ...moving([1200, 200], [1.3, 0], clock, 120)]))
  expect(crawl('08:12')).toBe('riding to Stop C')
  expect(crawl('08:20')).toBe('walking to Work')
})

test('a bus that waits at lights on a detour has not been left', () => {
  const detour = [
    ...moving([600, 200], [0, 8], '08:10', 59),
    ...moving([600, 680], [0, 0], '08:11', 119),
    ...moving([600, 680], [8, 0], '08:13', 59),
  ]
  expect(doing(after([...boarded, ...detour]))).toBe('riding to Stop C')
})

test('a rider who was taken to have got off, and rides on, is on board again', () => {
  const progress = moving([700, 200], [8, 0], '08:11', 20).reduce(advance, stepOn(after(boarded)))
  expect(doing(progress)).toBe('riding to Stop C')
})
