import fc from 'fast-check'
import { Temporal } from 'temporal-polyfill'
import { expect, test } from 'vitest'

import {
  addDays,
  adelaideDate,
  adelaideInstant,
  clockTime,
  dateSchema,
  instantSchema,
  isoFromSec,
  serviceDayStartSec,
  TIME_ZONE,
  weekdayOf,
} from './time'

test.each([
  ['2027-04-03T16:29:59Z', '2027-04-04T02:59:59+10:30'],
  ['2027-04-03T16:30:00Z', '2027-04-04T02:00:00+09:30'],
  ['2027-10-02T16:29:59Z', '2027-10-03T01:59:59+09:30'],
  ['2027-10-02T16:30:00Z', '2027-10-03T03:00:00+10:30'],
  ['2027-03-01T13:30:00Z', '2027-03-02T00:00:00+10:30'],
])('%s is %s in Adelaide', (utc, local) => {
  const ms = Date.parse(utc)
  expect(isoFromSec(ms / 1000)).toBe(local)
  expect(`${adelaideDate(ms)}T${clockTime(ms)}`).toBe(local.slice(0, 16))
})

test('any instant is written as Temporal writes it', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1.6e9, max: 2.1e9 }), (sec) => {
      const expected = Temporal.Instant.fromEpochMilliseconds(sec * 1000).toString({
        timeZone: TIME_ZONE,
      })
      expect(isoFromSec(sec + 0.5)).toBe(expected)
    }),
    { seed: 1 },
  )
})

test('a service day starts at noon minus 12 hours', () => {
  expect(isoFromSec(serviceDayStartSec('2027-03-02'))).toBe('2027-03-02T00:00:00+10:30')
  expect(isoFromSec(serviceDayStartSec('2027-04-04'))).toBe('2027-04-04T01:00:00+10:30')
  expect(isoFromSec(serviceDayStartSec('2027-10-03'))).toBe('2027-10-02T23:00:00+09:30')
})

test('a skipped clock time moves on, and a repeated one means the first', () => {
  expect(isoFromSec(adelaideInstant('2027-10-03', '02:30') / 1000)).toBe(
    '2027-10-03T03:30:00+10:30',
  )
  expect(isoFromSec(adelaideInstant('2027-04-04', '02:30') / 1000)).toBe(
    '2027-04-04T02:30:00+10:30',
  )
})

test('dates count across months and leap days', () => {
  expect([addDays('2028-02-28', 1), addDays('2027-01-01', -1)]).toEqual([
    '2028-02-29',
    '2026-12-31',
  ])
  expect(weekdayOf('2027-04-04')).toBe(0)
})

test('impossible and far-off dates are refused', () => {
  expect(dateSchema.safeParse('2027-02-30').success).toBe(false)
  expect(instantSchema.safeParse('9999-12-31T23:59:59Z').success).toBe(false)
  expect(instantSchema.safeParse('2027-03-02T08:00:00.000Z').success).toBe(true)
})

test('every half hour around ten years of clock changes is the instant that Temporal gives', () => {
  for (let year = 2027; year < 2037; year++) {
    for (const month of [4, 10]) {
      const first = Temporal.PlainDateTime.from({ year, month, day: 1 })
      const sunday = first.add({ days: 7 - first.dayOfWeek })
      for (let halfHours = -48; halfHours < 96; halfHours++) {
        const wall = sunday.add({ minutes: 30 * halfHours })
        expect(adelaideInstant(wall.toPlainDate().toString(), wall.toPlainTime().toString())).toBe(
          wall.toZonedDateTime(TIME_ZONE).epochMilliseconds,
        )
      }
    }
  }
})
