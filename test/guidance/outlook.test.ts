import '@/translations/i18n'
import { rideKey } from '@halfpast/contract/rideTimes'
import { expect, test } from 'vitest'

import { spareMinutes, warningOf } from '@/utils/guidance/journeyCue'
import { outlookOf } from '@/utils/guidance/outlook'

import { after, boarded, bus, fix, timesOf, tram, withChange } from './journey'

const warning = (fixes, times) => {
  const progress = after(fixes, withChange)
  return warningOf(progress, outlookOf({}, progress, times))?.text
}

test.each([
  [fix(0, 0, '08:00'), 0, 2],
  [fix(200, 100, '08:00'), 0, 6],
  [fix(0, 0, '08:00'), 5, 7],
  [fix(0, -900, '08:00'), 0, 0],
])(
  'the minutes to spare follow the walk that is left and the live time',
  (here, lateMin, spare) => {
    const { catching } = outlookOf({}, after([here]), timesOf([bus, { lateMin }]))
    expect(catching.ride.route.name).toBe('H20')
    expect(spareMinutes(catching.setOffByMs, here.atMs)).toBe(spare)
  },
)

test.each([
  ['08:01', undefined],
  ['08:02', 'There is no time to spare for the H20 bus.'],
  ['08:04', 'At walking pace you will miss the 08:08 H20 bus.'],
  ['08:14', 'The 08:08 H20 bus has left.'],
])('a rider still at home at %s is told: %s', (clock, text) => {
  expect(warning([fix(0, 0, clock)])).toBe(text)
})

test.each([
  [
    timesOf([tram, { disruption: 'cancelled' }]),
    'The tram is cancelled. It was to leave Stop C at 08:20.',
  ],
  [timesOf([tram, { disruption: 'not_stopping' }]), 'The tram won’t stop at Stop C.'],
  [timesOf([tram, { disruption: 'skips_destination' }]), 'The tram won’t stop at Stop D.'],
  [timesOf([bus, { lateMin: 5 }]), 'You will reach Stop C too late for the 08:20 tram.'],
  [timesOf([bus, { lateMin: 4 }]), undefined],
  [timesOf([bus, { lateMin: 5 }], [tram, { lateMin: 3 }]), undefined],
  [
    { rides: { [rideKey(tram)]: null } },
    'The timetable has changed, and the 08:20 tram may not run.',
  ],
])(
  'trouble with a later ride is told on the first walk, at the stop and on board',
  (times, text) => {
    for (const fixes of [[fix(0, 0, '08:00')], boarded.slice(0, 1), boarded])
      expect(warning(fixes, times)).toBe(text)
  },
)

test('what lies behind the rider is no trouble, and hides none', () => {
  const onTram = [fix(2200, 1000, '08:22')]
  const skipped = [bus, { disruption: 'not_stopping' }]
  expect(warning(onTram, timesOf([bus, { lateMin: 9 }]))).toBeUndefined()
  expect(warning(boarded, timesOf(skipped))).toBeUndefined()
  expect(warning(boarded, timesOf(skipped, [tram, { disruption: 'cancelled' }]))).toMatch(
    /cancelled/,
  )
})

test('a ride has left without the rider only once they are seen at the stop well after it', () => {
  const atStop = (clock, times) => warning([fix(200, 195, '08:06'), fix(200, 195, clock)], times)
  const gone = timesOf([bus, { hasLeft: true }])
  expect(atStop('08:12')).toBeUndefined()
  expect(atStop('08:14')).toMatch(/has left/)
  expect(atStop('08:14', timesOf([bus, {}]))).toBeUndefined()
  expect(atStop('08:07', gone)).toBeUndefined()
  expect(atStop('08:11', gone)).toMatch(/has left/)
})
