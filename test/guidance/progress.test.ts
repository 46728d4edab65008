import { encodePolyline } from '@halfpast/contract/geo'
import fc from 'fast-check'
import { expect, test } from 'vitest'

import { advance } from '@/utils/guidance/advance'
import { beginJourney, needsReroute, stageOf, stepOn, withNewWalk } from '@/utils/guidance/progress'

import { fixesAlong } from '../../dev/browser/replay'
import { after, at, boarded, bus, fix, thrice, toWork, walkToStop, walkToWork } from './journey'

test('more than 40 m off the path reroutes, and 38 m does not', () => {
  expect(needsReroute(after(thrice(fix(100, -43))))).toBe(true)
  expect(needsReroute(after(thrice(fix(100, -38))))).toBe(false)
})

test('one wild fix, or any number of vague ones, does not reroute', () => {
  expect(needsReroute(after([fix(90, 0), fix(100, -300)]))).toBe(false)
  expect(needsReroute(after(thrice(fix(100, -90, '08:01', 100))))).toBe(false)
})

test('a bus on a detour never reroutes', () => {
  expect(after([...boarded, ...thrice(fix(900, 700, '08:11'))])).toMatchObject({
    aboard: true,
    legIndex: 1,
    strayFixes: 0,
  })
})

test('a walk with no streets never reroutes', () => {
  expect(needsReroute(after(thrice(fix(100, -300)), [{ ...walkToStop, approximate: true }]))).toBe(
    false,
  )
})

test('getting off at the far end of a platform does not reroute', () => {
  const progress = after([...boarded, fix(2190, 200, '08:16'), ...thrice(fix(2280, 200, '08:16'))])
  expect(progress).toMatchObject({ legIndex: 2, strayFixes: 0 })
})

test('a rider who boards and alights unseen is found again', () => {
  expect(after([fix(900, 200, '08:11')])).toMatchObject({ aboard: true, legIndex: 1 })
  expect(after([...boarded, fix(2200, 50, '08:18')]).legIndex).toBe(2)
})

test('strolling along the route long before the bus is due is not riding it', () => {
  expect(after([fix(200, 195, '07:40'), fix(400, 200, '07:45')])).toMatchObject({
    aboard: false,
    legIndex: 1,
  })
})

test('a new walk replaces only the current leg', () => {
  const polyline = encodePolyline([at(100, -60), at(200, 200)])
  const progress = withNewWalk(after(thrice(fix(100, -60))), { polyline })
  expect(progress.legs.map((leg) => leg.polyline)).toEqual([
    polyline,
    bus.polyline,
    walkToWork.polyline,
  ])
  expect(needsReroute(progress)).toBe(false)
})

test('noisy positions along the journey arrive without a reroute', () => {
  const clean = toWork.flatMap((leg) => fixesAlong(leg, leg.kind === 'walk' ? 4 : 15))
  const wobble = fc.integer({ max: 90, min: -90 }).map((millionths) => millionths / 1e6)
  const noise = fc.array(fc.tuple(wobble, wobble), {
    maxLength: clean.length,
    minLength: clean.length,
  })

  fc.assert(
    fc.property(noise, (offsets) => {
      let progress = beginJourney(toWork)
      for (const [index, [north, east]] of offsets.entries()) {
        progress = advance(progress, {
          ...clean[index],
          lat: clean[index].lat + north,
          lon: clean[index].lon + east,
        })
        expect(needsReroute(progress)).toBe(false)
      }
      expect(progress.legIndex).toBe(3)
    }),
    { numRuns: 30, seed: 6 },
  )
})

test.each([
  ['a walk', toWork],
  ['a walk with no streets', [{ ...walkToStop, approximate: true }, bus]],
  ['a ride', [bus, walkToWork]],
])('nobody is sent on a 27 km walk to a journey that starts with %s', (_, legs) => {
  for (const accuracy of [5, 65]) {
    const far = after(thrice(fix(0, 27_000, '08:01', accuracy)), legs)
    expect([stageOf(far), needsReroute(far), far.legs]).toEqual(['far', false, legs])
    expect(stageOf(advance(far, fix(200, 150)))).not.toBe('far')
  }
})

test('a rider who is not at the stop to wait at is led there', () => {
  const tappedTooSoon = stepOn(beginJourney(toWork))
  for (const waiting of [beginJourney([bus]), tappedTooSoon]) {
    const progress = thrice(fix(0, 0)).reduce(advance, waiting)
    expect(progress.legs[progress.legIndex]).toMatchObject({ kind: 'walk', to: bus.from })
    expect(progress.legs[progress.legIndex + 1]).toBe(bus)
    expect(needsReroute(progress)).toBe(true)
  }
})

test('a ramp that comes back beside itself is followed forwards, and turning back is seen', () => {
  const ramp = {
    ...walkToStop,
    polyline: encodePolyline([at(0, 0), at(100, 0), at(100, 4), at(0, 4), at(200, 200)]),
  }
  const between = [60, 80, 100, 90, 80, 70].map((east, index) => fix(east, index === 4 ? 3 : 1))

  expect(after(between, [ramp]).alongMeters).toBeCloseTo(134, -1)
  expect(after([fix(100, 0), fix(60, 0)]).alongMeters).toBeCloseTo(60, -1)
})
