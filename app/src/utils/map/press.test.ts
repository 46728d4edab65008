import { expect, test } from 'vitest'

import { pointFeature } from './features'
import { pressMap } from './press'
import { ringSource } from './sources'
import { vehicleSource } from './vehicleSource'

const at = (lat) => ({ lat, lon: 138.631 })
const bus = pointFeature(at(-34.9206), { id: 'bus' })
const IN_REACH = {
  stops: [pointFeature(at(-34.9205), { id: 'north' }), pointFeature(at(-34.9207), { id: 'south' })],
  'vehicle-dots': [bus],
}

const pressed = async (lat, drawn) => {
  const ids = []
  const sources = [ringSource('stops', [], false), vehicleSource([], 0)].map((source) => ({
    ...source,
    onPress: ({ id }) => ids.push(id),
  }))
  await pressMap(sources, at(lat), (layerIds) => layerIds.flatMap((id) => drawn[id] ?? []))
  return ids
}

test('a tap that covers both sides of a road and a bus picks the nearest', async () => {
  expect(await pressed(-34.9204, IN_REACH)).toEqual(['north'])
  expect(await pressed(-34.92061, IN_REACH)).toEqual(['bus'])
  expect(await pressed(-34.92068, IN_REACH)).toEqual(['south'])
})

test("a tap on a vehicle's badge is not given to a stop that it hides", async () => {
  expect(await pressed(-34.9205, { ...IN_REACH, 'vehicle-badges': [bus] })).toEqual(['bus'])
})

test('a tap on nothing does nothing', async () => {
  expect(await pressed(-34.9205, {})).toEqual([])
})
