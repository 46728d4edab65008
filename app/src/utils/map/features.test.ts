import { expect, test } from 'vitest'

import { nearestFeature, pointFeature } from './features'

test('a tap that covers both sides of a road picks the nearer stop', () => {
  const north = pointFeature({ lat: -34.9205, lon: 138.631 })
  const south = pointFeature({ lat: -34.9207, lon: 138.631 })

  expect(nearestFeature([north, south], { lat: -34.92065, lon: 138.631 })).toBe(south)
  expect(nearestFeature([north, south], { lat: -34.9204, lon: 138.631 })).toBe(north)
})
