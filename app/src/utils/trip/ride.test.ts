import { expect, test } from 'vitest'

import { foldsOf, rideEnds, sortAlerts } from './ride'

/** One letter for each call. A capital has been passed. */
const stopsOf = (calls) =>
  calls.split('').map((letter, call) => ({
    canAlight: call > 0,
    canBoard: call < calls.length - 1,
    passed: letter < 'a',
    stationId: `station-${letter.toLowerCase()}`,
    stopId: letter.toLowerCase(),
  }))

test('a ride on a loop ends after it starts', () => {
  const loop = stopsOf('smst')
  expect(rideEnds(loop, { from: 'm', to: 's' })).toEqual({ alight: 2, board: 1 })
  expect(rideEnds(loop, { call: '2', from: 'station-s' })).toEqual({ alight: 3, board: 2 })
})

test('stops that the trip does not have are ignored', () => {
  expect(rideEnds(stopsOf('abc'), { call: '9', from: 'x', to: 'y' })).toEqual({
    alight: 2,
    board: null,
  })
})

test("folds leave the vehicle and the rider's stretch in view, and never hide a lone stop", () => {
  const folded = (calls, ride) =>
    foldsOf(stopsOf(calls), rideEnds(stopsOf(calls), ride)).map(({ from, to }) =>
      calls.slice(from, to),
    )
  expect(folded('ABCdefghijk', { from: 'g', to: 'i' })).toEqual(['AB', 'ef', 'jk'])
  expect(folded('ABcdefg', { from: 'e', to: 'f' })).toEqual([])
  expect(folded('ABCDEFG', { to: 'd' })).toEqual(['ABC', 'EFG'])
})

test("only alerts in force for the route or the rider's stops stand out", () => {
  const alerts = [
    { active: true, stopIds: [] },
    { active: true, stopIds: ['station-c'] },
    { active: true, stopIds: ['b'] },
    { active: false, stopIds: [] },
  ]
  expect(sortAlerts({ alerts, stops: stopsOf('abc') }, { alight: 2, board: 0 })).toEqual({
    alerts: alerts.slice(0, 2),
    folded: alerts.slice(2),
  })
})
