import { MINUTE_MS } from '@halfpast/contract/time'
import { expect, test } from 'vitest'

import { commutesNear, facingAt, routeCommutes } from './commutes'

const north = (km) => ({ lat: -34.93 + km / 111, lon: 138.6 })

test('a route turns at its far end, but not while its journey may be under way', () => {
  const facing = { isReturn: false, settledAtMs: 0 }
  const route = { destination: north(0), facing, origin: north(15) }
  const isReturn = (km, minutes) => facingAt(route, north(km), minutes * MINUTE_MS).isReturn

  expect([isReturn(0.5, 45), isReturn(5, 600), isReturn(0.5, 600)]).toEqual([false, false, true])
  expect(facingAt({ ...route, facing: { ...facing, isReturn: true } }, north(15), 1e9)).toEqual({
    isReturn: false,
    settledAtMs: 1e9,
  })
})

test('commutes that end right here come first, each once, and those far off not at all', () => {
  const [work, home, gym, beach] = [
    [15, 0],
    [0, 15],
    [15, 14],
    [0, -8],
  ].map(([from, to]) => ({ from: north(from), to: north(to) }))

  expect(commutesNear([work, home, gym, beach], north(14))).toEqual([gym, work])
  expect(commutesNear([work, home, gym, beach], north(7))).toEqual([])
})

test('at work, a rider who has saved both ways sees Home in the place of Work', () => {
  const routes = [
    ['Work', 15, 0],
    ['Beach', 0, -8],
    ['Home', 0.1, 15],
  ].map(([label, from, to]) => ({
    destination: north(to),
    facing: { isReturn: false, settledAtMs: 0 },
    label,
    origin: north(from),
  }))
  const shownAt = (km) =>
    commutesNear(routeCommutes(routes, north(km), 1e9), north(km)).map(({ shown }) => shown.label)

  expect([shownAt(15), shownAt(0)]).toEqual([['Work'], ['Home', 'Beach']])
})
