import '@/translations/i18n'
import { shownParts } from '@halfpast/contract/walk'
import { expect, test } from 'vitest'

import { distanceText, SHOWN_WALK } from '@/utils/distanceText'
import { leaveText, standingOf } from '@/utils/plan/leaving'
import { nextOption } from '@/utils/plan/nextOption'
import { factsText } from '@/utils/plan/wording'

import { at, option } from './option'

const PLACES = {
  home: { lat: -34.8, lon: 138.6 },
  halfway: { lat: -34.802, lon: 138.6 },
  'the stop': { lat: -34.804, lon: 138.6 },
  elsewhere: { lat: -34.9, lon: 138.6 },
  unknown: null,
}

test.each([
  ['08:00', 'home', false, 'Leave in 5 min'],
  ['08:05:50', 'home', false, 'Leave now'],
  ['08:08', 'home', false, 'Too late to walk there'],
  ['08:08', 'unknown', null, 'Too late to walk there'],
  ['08:08', 'elsewhere', false, 'Too late to walk there'],
  ['08:08', 'halfway', false, '411 leaves in 3 min'],
  ['08:10', 'halfway', false, 'Too late to walk there'],
  ['08:11:40', 'the stop', false, '411 is due'],
  ['08:10:30', 'the stop', true, 'Already left'],
  ['08:11:40', 'the stop', null, 'Already left'],
])(
  'at %s, %s, with the vehicle known to have left %s: "%s"',
  (now, place, vehicleHasLeft, words) => {
    const trip = { ...option('08:05 470m 08:11, 08:11 411 08:30'), vehicleHasLeft }
    trip.legs[0].from = PLACES.home
    trip.legs[1].from = PLACES['the stop']
    expect(leaveText(trip, standingOf(trip, at(now), PLACES[place]), at(now))).toBe(words)
  },
)

test.each([
  ['08:20 411 08:50', '411'],
  ['08:50 411 09:20', 'Gawler'],
])('after a missed 411 that next runs %s, the offer is the %s', (legs, offered) => {
  const train = option('08:15 Gawler 08:45')
  train.legs[0].fromStopId = 'station'
  const list = [{ option: train, recommended: true }, { option: option(legs) }]
  expect(nextOption(option('08:00 411 08:30'), list).legs[0].route.name).toBe(offered)
})

test.each([
  ['metric', ['50 m', '40 m', '50 m'], '140 m'],
  ['imperial', ['160 ft', '140 ft', '160 ft'], '460 ft'],
])('walks add up to their total in %s units', (units, parts, total) => {
  const inUnits = (meters) => distanceText(meters, units)
  expect(shownParts([45, 45, 45], SHOWN_WALK[units]).map(inUnits)).toEqual(parts)
  expect(factsText(option('08:00 135m 08:02'), inUnits)).toBe(`${total} walk`)
})
