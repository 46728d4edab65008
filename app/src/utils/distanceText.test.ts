import '@/translations/i18n'
import { expect, test } from 'vitest'

import { distanceText } from './distanceText'

test.each([
  [4, 'metric', '4 m'],
  [1347, 'metric', '1,350 m'],
  [2440, 'metric', '2.4 km'],
  [90, 'imperial', '300 ft'],
  [1609, 'imperial', '1 mi'],
])('%d m in %s units is %s', (meters, units, text) => {
  expect(distanceText(meters, units)).toBe(text)
})
