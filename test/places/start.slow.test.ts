import { expect, onTestFinished, test } from 'vitest'

import { startStack } from '../support/stack'
import { fileOf } from './support'

test('/health says what the two files gave', async () => {
  const PLACES_FILE = await fileOf('name,kind,lat,lon\nBean There,cafe,-34.925,138.635')
  const stack = await startStack({ settings: { PLACES_FILE } })
  onTestFinished(stack.close)

  const { streets, places } = await stack.get('/health')
  expect(streets).toEqual({ loaded: true })
  expect(places).toMatchObject({ fileLoaded: true, venues: 1, addresses: 0 })
  expect(places.streets).toBeGreaterThan(40)
  expect(places.corners).toBeGreaterThan(100)
})

test('an empty places file stops the start', async () => {
  const settings = { PLACES_FILE: await fileOf('') }
  await expect(startStack({ settings })).rejects.toThrow(
    /^Cannot read places from .*: it is empty$/,
  )
})
