import { METERS_PER_DEGREE_LAT } from '@halfpast/contract/geo'
import { expect, test } from 'vitest'

import { orderNearby } from './nearbyOrder'

const HERE = { lat: -35, lon: 138.5 }
const stop = (id, meters, facts) => ({
  id,
  lat: HERE.lat + meters / METERS_PER_DEGREE_LAT,
  lon: HERE.lon,
  mode: 'bus',
  reserved: false,
  ...facts,
})

test('a railway station within 400 m comes first, and a school stop last', () => {
  const stops = [
    stop('far station', 410, { mode: 'train' }),
    stop('school', 10, { reserved: true }),
    stop('tram', 200, { mode: 'tram' }),
    stop('station', 390, { mode: 'train' }),
    stop('bus', 50),
  ]
  expect(orderNearby(stops, HERE).map(({ id }) => id)).toEqual([
    'station',
    'bus',
    'tram',
    'far station',
    'school',
  ])
})
