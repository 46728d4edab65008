import '@/translations/i18n'
import { adelaideInstant } from '@halfpast/contract/time'
import { describe, expect, test } from 'vitest'

import { comingDate } from '@/utils/plan/comingDate'
import { neighbouringTimes, shownOptions } from '@/utils/plan/options'
import { timeAndDay } from '@/utils/plan/wording'

import { at, option } from './option'

describe('the list', () => {
  const first = option('08:05 390m 08:10, 08:10 Gawler 08:30')
  const second = option('08:20 Gawler 08:40')
  const shownAt = (now, when) =>
    shownOptions(
      { itineraries: [first], alternatives: [second] },
      { modeFilter: 'both', priority: 'fastest', when },
      at(now),
    )

  test('keeps an option for as long as a brisk walk would catch it', () => {
    expect(shownAt('08:06:00')).toEqual([first, second])
    expect(shownAt('08:06:01')).toEqual([second])
    expect(shownAt('08:20:01')).toEqual([])
  })

  test('drops an option that has broken, or whose vehicle left early', () => {
    const itineraries = [
      { ...first, broken: { problem: 'cancelled', leg: 1 } },
      { ...second, vehicleHasLeft: true },
    ]
    const question = { modeFilter: 'both', priority: 'fastest' }
    expect(shownOptions({ itineraries, alternatives: [] }, question, at('08:00'))).toEqual([])
  })

  test('shows past options only to a rider who asked about the past', () => {
    const when = { kind: 'arrive', atMs: at('08:45') }
    expect(shownAt('08:15', when)).toEqual([second])
    expect(shownAt('10:00', when)).toEqual([first, second])
  })

  test('has an Earlier and a Later that repeat none of it and skip nothing', () => {
    const late = option('08:20:30 Gawler 08:40:30')
    expect(neighbouringTimes([option('08:05 Gawler 08:30:30'), late])).toEqual({
      earlier: { kind: 'arrive', atMs: at('08:30:29') },
      later: { kind: 'depart', atMs: at('08:20:31') },
    })
    expect(neighbouringTimes([option('08:00 780m 08:10')])).toBeNull()
  })
})

test.each([
  ['23:50', '00:15', '00:15 tonight'],
  ['23:50', '23:55', '23:55'],
  ['20:00', '07:30', '07:30 tomorrow'],
  ['08:20', '08:00', '08:00'],
  ['00:10', '23:50', '23:50'],
])('at %s, a rider who sets %s means %s', (now, time, meant) => {
  expect(timeAndDay(adelaideInstant(comingDate(time, at(now)), time), '2027-03-02')).toBe(meant)
})
