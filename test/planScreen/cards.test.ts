import '@/translations/i18n'
import { clockTime } from '@halfpast/contract/time'
import { describe, expect, test } from 'vitest'

import { axisOf } from '@/utils/plan/axis'
import { barsOf } from '@/utils/plan/bars'
import { cardOf } from '@/utils/plan/card'

import { at, iso, option } from './option'

const withTram = option('08:05 140m 08:07, 08:07 Gawler 08:22, 08:22 400m 08:27, 08:30 Tram 08:36')
const thenWalk = option('08:05 140m 08:07, 08:07 Gawler 08:22, 08:22 1210m 08:38')
const nextTrain = option('08:19 140m 08:21, 08:21 Gawler 08:36, 08:36 400m 08:41, 08:44 Tram 08:50')
const byBus = option('08:11 100m 08:12, 08:12 222 08:58')

const cardsOf = (options, { when, priority = 'fastest', now = '08:00' } = {}) =>
  options.map((each) =>
    cardOf(each, {
      journey: { when, priority },
      options,
      nowMs: at(now),
      distanceText: (meters) => `${meters} m`,
    }),
  )

describe('a card', () => {
  test('words its trade-off against the first, and wears a badge for what it is best at', () => {
    const cards = cardsOf([withTram, thenWalk, nextTrain, byBus])
    expect(
      cards.map(({ badge, facts, remark }) => `[${badge ?? ''}] ${facts} | ${remark}`),
    ).toEqual([
      '[Fastest] 540 m walk · 1 transfer | Leave in 5 min',
      '[No transfers] 1350 m walk · no transfers | 2 min later, 810 m more walking',
      '[] 540 m walk · 1 transfer | The same way, 14 min later',
      '[Least walking] 100 m walk · no transfers | 22 min later, 440 m less walking',
    ])
  })

  test('wears no badge for what every option shares', () => {
    expect(cardsOf([withTram, nextTrain]).map(({ badge }) => badge)).toEqual(['Fastest', null])
  })

  test('best at several things shows the one that the rider asked for', () => {
    const options = [option('08:07 Gawler 08:22'), withTram]
    expect(cardsOf(options)[0].badge).toBe('Fastest')
    expect(cardsOf(options, { priority: 'less_walking' })[0].badge).toBe('Least walking')
  })

  test('is marked as leaving latest in an arrive-by list', () => {
    const cards = cardsOf([withTram, nextTrain], { when: { kind: 'arrive', atMs: at('09:00') } })
    expect(cards.map(({ badge }) => badge)).toEqual([null, 'Leaves latest'])
  })

  test('names its day when that is not the day asked about', () => {
    const options = [option('23:30 Belair 00:08+'), option('06:00+ Belair 06:38+')]
    expect(cardsOf(options, { now: '23:25' }).map(({ day }) => day)).toEqual([null, 'Tomorrow'])
  })

  test.each([
    [iso('08:43'), 'Tight change. Miss it and you arrive 08:43.'],
    [iso('06:10+'), 'Tight change. Miss it and you arrive 06:10 tomorrow.'],
    [null, 'Tight change, and nothing follows soon if you miss it.'],
  ])('says what a missed change costs (%s)', (arriveAtIfMissed, words) => {
    const tight = option('08:07 Gawler 08:22, 08:24 Tram 08:36')
    tight.legs[1].tightChange = { spareSec: 120, arriveAtIfMissed }
    const [card] = cardsOf([tight])
    expect(card.cautions).toEqual([words])
    expect(card.spoken).toContain(words)
  })
})

describe('the shared axis', () => {
  test('draws equal times equally wide on every card, under round ticks', () => {
    const options = [option('08:00 Gawler 08:20'), option('08:30 222 08:50, 08:50 780m 09:00')]
    const axis = axisOf(options, 300, 52)
    const spans = options.flatMap((each) =>
      [...barsOf(each, axis).rides, ...barsOf(each, axis).walks].map(({ left, width }) =>
        [left, width].map(Math.round),
      ),
    )
    expect(spans).toEqual([
      [0, 100],
      [150, 100],
      [250, 50],
    ])
    expect(axis.ticks.map(({ atMs }) => clockTime(atMs)).join(' ')).toBe(
      '08:00 08:15 08:30 08:45 09:00',
    )
  })

  test('cuts out the night between the last service and the first', () => {
    const options = [option('23:30 Belair 00:08+'), option('06:00+ Belair 06:38+')]
    const axis = axisOf(options, 314, 52)
    expect(options.map((each) => Math.round(barsOf(each, axis).rides[0].width))).toEqual([150, 150])
    expect(axis.ticks.map(({ atMs }) => clockTime(atMs))).toEqual(
      expect.arrayContaining(['23:30', '06:00']),
    )
  })

  test('sets names that do not fit under their bars, apart and inside the card', () => {
    const hops = option('08:00 Gawler 08:45, 08:48 Tram 08:52, 08:55 G10 08:57, 08:58 222 09:00')
    expect(barsOf(hops, axisOf([hops], 300, 52)).captions).toEqual([
      { name: 'G10', left: 246, width: 30 },
      { name: '222', left: 276, width: 30 },
    ])
  })
})
