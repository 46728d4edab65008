import '@/translations/i18n'
import { describe, expect, test } from 'vitest'

import { timesText } from '@/utils/plan/card'
import { follow } from '@/utils/plan/follow'
import { neighbouringTimes, shownOptions } from '@/utils/plan/options'

import { at, iso, option } from './option'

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

describe('an option that the plan has dropped', () => {
  const opened = option(
    '08:05 390m 08:10, 08:10 Gawler 08:30, 08:30 230m 08:33, 08:38 Tram 08:45, 08:45 150m 08:47',
  )
  const call = (stopId, due, expected, more) => ({
    stopId,
    scheduledAt: iso(due),
    scheduledArrivalAt: iso(due),
    expectedAt: iso(expected),
    expectedArrivalAt: iso(expected),
    ...more,
  })
  const train = (arrives, more) => ({
    tripId: 'Gawler',
    stops: [call('on', '08:10', '08:12'), call('off', '08:30', arrives, more)],
  })

  test('takes its times from its trips, and its walks move with them', () => {
    const tram = {
      tripId: 'Tram',
      stops: [call('on', '08:38', '08:41'), call('off', '08:45', '08:49')],
    }
    const { option: followed, problem } = follow(opened, [train('08:34'), tram])
    expect([timesText(followed), followed.durationMin, problem]).toEqual([
      '08:07 – 08:51',
      44,
      null,
    ])
  })

  test.each([
    ['08:35', {}, null],
    ['08:35:01', {}, 'missed'],
    ['08:32', { skipped: true }, 'cancelled'],
  ])('with its train due in at %s %j has the problem %s', (arrives, more, problem) => {
    expect(follow(opened, [train(arrives, more)]).problem).toBe(problem)
  })
})
