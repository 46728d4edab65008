import { loadStreetGraph } from '@halfpast/server/streets/load'
import { walkBetween } from '@halfpast/server/streets/walk'
import { isWalkable } from '@halfpast/server/streets/walkable'
import { expect, test } from 'vitest'

import { osmPbfOf } from '../../dev/sample/osmPbf'
import { fileOf } from '../places/support'

const [A, B, C] = [
  { lat: -35, lon: 138.6 },
  { lat: -35, lon: 138.601 },
  { lat: -35.001, lon: 138.601 },
]
const CORNER = osmPbfOf([
  { name: 'Café Lane', points: [A, B] },
  { name: 'Hill Road', points: [B, C] },
])
const SYDNEY = [
  { lat: -33.87, lon: 151.2 },
  { lat: -33.88, lon: 151.2 },
]

test('an extract gives named streets', async () => {
  const { meters, steps } = walkBetween(await loadStreetGraph(await fileOf(CORNER)), A, C)
  expect(meters).toBe(202)
  expect(steps.map(({ street }) => street)).toEqual(['Café Lane', 'Hill Road', null])
})

test.each([
  ['cut short', CORNER.subarray(0, -9), /as an \.osm\.pbf file/],
  ['in XML', '<osm version="0.6"></osm>', /as an \.osm\.pbf file/],
  ['of another city', osmPbfOf([{ name: 'George Street', points: SYDNEY }]), /no walkable streets/],
])('an extract %s is refused', async (_, content, message) => {
  await expect(loadStreetGraph(await fileOf(content))).rejects.toThrow(message)
})

test.each([
  [{ highway: 'trunk' }, true],
  [{ highway: 'service', access: 'no', foot: 'yes' }, true],
  [{ railway: 'platform' }, true],
  [{ highway: 'motorway' }, false],
  [{ highway: 'bus_guideway' }, false],
  [{ highway: 'cycleway', foot: 'no' }, false],
  [{ highway: 'service', access: 'private' }, false],
  [{ highway: 'construction', foot: 'yes' }, false],
  [{ railway: 'rail' }, false],
])('%o is walkable: %s', (tags, walkable) => {
  expect(isWalkable(tags)).toBe(walkable)
})
