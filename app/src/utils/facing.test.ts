import { MINUTE_MS } from '@halfpast/contract/time'
import { expect, test } from 'vitest'

import { faceCommute } from './facing'

const PLACES = {
  Adelaide: { lat: -34.921, lon: 138.597 },
  Islington: { lat: -34.868, lon: 138.581 },
  'Mawson Lakes': { lat: -34.808, lon: 138.613 },
  Norwood: { lat: -34.921, lon: 138.635 },
  Ovingham: { lat: -34.897, lon: 138.583 },
  Paralowie: { lat: -34.755, lon: 138.605 },
  Salisbury: { lat: -34.763, lon: 138.642 },
  'Victoria Square': { lat: -34.9285, lon: 138.6 },
}

test.each([
  ['Victoria Square', 540, 'turn'],
  ['Norwood', 540, 'turn'],
  ['Adelaide', 90, 'turn'],
  ['Adelaide', 40, 'keep'],
  ['Victoria Square', 1, 'keep'],
  ['Ovingham', 25, 'keep'],
  ['Ovingham', 900, 'keep'],
  ['Islington', 900, 'keep'],
  ['Mawson Lakes', 900, 'keep'],
  ['Salisbury', 900, 'renew'],
  ['Paralowie', 900, 'renew'],
  ['Salisbury', 1, 'keep'],
])('Salisbury to Adelaide, opened at %s %i min after it was settled: %s', (at, minutes, move) => {
  const commute = { from: PLACES.Salisbury, settledAtMs: 0, to: PLACES.Adelaide }
  expect(faceCommute(commute, PLACES[at], minutes * MINUTE_MS)).toBe(move)
})

const LAST_KILOMETRE = { lat: -34.912, lon: 138.597 }

test.each([
  ['riding in', { ...LAST_KILOMETRE, heading: 170, speed: 12 }, 'renew'],
  ['riding with no heading', { ...LAST_KILOMETRE, heading: -1, speed: 12 }, 'keep'],
  ['riding out', { ...LAST_KILOMETRE, heading: 350, speed: 12 }, 'keep'],
  ['on a tram to the station', { ...PLACES['Victoria Square'], heading: 0, speed: 6 }, 'keep'],
  ['walking to the station', { ...LAST_KILOMETRE, heading: 170, speed: 1.4 }, 'turn'],
  ['at an unknown speed', { ...LAST_KILOMETRE, heading: -1, speed: -1 }, 'turn'],
])('Salisbury to Adelaide, settled last night and next opened %s', (_, rider, move) => {
  const commute = { from: PLACES.Salisbury, settledAtMs: 0, to: PLACES.Adelaide }
  expect(faceCommute(commute, rider, 900 * MINUTE_MS)).toBe(move)
})
