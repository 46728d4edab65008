import { expect, test } from 'vitest'

import {
  bearingBetween,
  decodePolyline,
  encodePolyline,
  metersBetween,
  projectOnSegment,
} from './geo'
import { inCity, inRegion } from './region'

const station = { lat: -34.921, lon: 138.597 }
const glenelg = { lat: -34.9803, lon: 138.512 }

test('Glenelg is 10.2 km south-west of Adelaide Railway Station', () => {
  expect(metersBetween(station, glenelg) / 1000).toBeCloseTo(10.17, 2)
  expect(bearingBetween(station, glenelg)).toBeCloseTo(229.6, 0)
})

test('a projection stays on its segment, even one with no length', () => {
  const east = { ...station, lon: 138.607 }
  const beside = projectOnSegment({ lat: -34.92, lon: 138.6 }, station, east)
  expect(beside.fraction).toBeCloseTo(0.3)
  expect(beside.meters).toBeCloseTo(111.2, 0)
  expect(projectOnSegment(glenelg, station, east).point).toEqual(station)
  expect(projectOnSegment(glenelg, station, station).point).toEqual(station)
})

test('a polyline reads back as it was written', () => {
  expect(decodePolyline(encodePolyline([station, glenelg]))).toEqual([station, glenelg])
})

test('Glenelg is in the region but not the city, and Port Augusta is in neither', () => {
  const portAugusta = { lat: -32.49, lon: 137.77 }
  expect([station, glenelg, portAugusta].map(inRegion)).toEqual([true, true, false])
  expect([station, glenelg, portAugusta].map(inCity)).toEqual([true, false, false])
})
