import { encodePolyline } from '@halfpast/contract/geo'
import fc from 'fast-check'
import { expect, test } from 'vitest'

import { advance, beginJourney, needsReroute, withNewWalk } from '@/utils/guidance/progress'

import { fixesAlong } from '../../dev/browser/replay'
import { at, bus, time, walkToStop, walkToWork } from './journey'

const legs = [walkToStop, bus, walkToWork]
const fix = (east, north, clock = '08:01', accuracyMeters = 5) => ({
  ...at(east, north),
  accuracyMeters,
  atMs: Date.parse(time(clock)),
  heading: null,
})
const after = (fixes, journey = legs) => fixes.reduce(advance, beginJourney(journey))
const thrice = (one) => [one, one, one]
const boarded = [fix(200, 195, '08:06'), fix(600, 200, '08:10')]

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
  const clean = legs.flatMap((leg) => fixesAlong(leg, leg.kind === 'walk' ? 4 : 15))
  const wobble = fc.integer({ max: 90, min: -90 }).map((millionths) => millionths / 1e6)
  const noise = fc.array(fc.tuple(wobble, wobble), {
    maxLength: clean.length,
    minLength: clean.length,
  })

  fc.assert(
    fc.property(noise, (offsets) => {
      let progress = beginJourney(legs)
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
