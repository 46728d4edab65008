import '@/translations/i18n'
import { clockTime } from '@halfpast/contract/time'
import { describe, expect, test } from 'vitest'

import { axisOf } from '@/utils/plan/axis'
import { barsOf } from '@/utils/plan/bars'
import { cardOf, sharedWarnings } from '@/utils/plan/card'
import { comparedOptions } from '@/utils/plan/options'

import { at, iso, option } from './option'

const withTram = option('08:05 140m 08:07, 08:07 Gawler 08:22, 08:22 400m 08:27, 08:30 Tram 08:36')
const thenWalk = option('08:05 140m 08:07, 08:07 Gawler 08:22, 08:22 1210m 08:38')
const nextTrain = option('08:19 140m 08:21, 08:21 Gawler 08:36, 08:36 400m 08:41, 08:44 Tram 08:50')
const byBus = option('08:11 100m 08:12, 08:12 222 08:58')

/** The cards of options that are given in the order in which most people would prefer them. */
const cardsOf = (options, { when, priority = 'fastest', now = '08:00' } = {}) => {
  const journey = { when, priority, modeFilter: 'both' }
  const itineraries = options.map((each, preference) => ({ ...each, preference }))
  return comparedOptions({ itineraries, alternatives: [] }, journey, at(now)).map((compared) =>
    cardOf(compared, {
      journey,
      nowMs: at(now),
      distanceText: (meters) => `${meters} m`,
      options,
    }),
  )
}

const repeats = (...times) => times.map((time) => ({ departAt: iso(time), boardAt: iso(time) }))

describe('a card', () => {
  test('words its trade-off against the recommended one, and wears a badge for what it is best at', () => {
    const cards = cardsOf([withTram, thenWalk, nextTrain, byBus])
    expect(
      cards.map(({ badge, facts, remark }) => `[${badge ?? ''}] ${facts} | ${remark}`),
    ).toEqual([
      '[Recommended] 540 m walk · 1 transfer | Leave in 5 min · Fastest',
      '[Fewest transfers] 1350 m walk · direct | 2 min later, 1 transfer fewer, 810 m more walking',
      '[] 540 m walk · 1 transfer | 14 min later',
      '[Least walking] 100 m walk · direct | 22 min later, 1 transfer fewer, 16 min longer',
    ])
  })

  test('says when to leave by, and compares departures, in an arrive-by list', () => {
    const when = { kind: 'arrive', atMs: at('09:00') }
    const latest = { ...nextTrain, again: repeats('08:11', '08:01') }
    expect(cardsOf([latest, withTram], { when })).toMatchObject([
      { remark: 'Leave 14 min earlier', again: null },
      { remark: 'Leave by 08:19 · Leaves latest', again: 'Also 08:01, 08:11' },
    ])
    expect(cardsOf([latest], { when, now: '08:05' })[0].again).toBe('Also 08:11')
  })

  test.each([
    ['Stop D2 King William St - West side', 'from Stop D2 King William St'],
    ['Zone I Paradise Interchange - North West side', 'from Zone I Paradise Interchange'],
    ['Oaklands Railway Station', 'from Oaklands station'],
    ['Rundle Mall Tram Stop', 'from Rundle Mall'],
  ])('says when its vehicle leaves %s, and when it goes again', (name, from) => {
    const trip = {
      ...option('08:11 100m 08:12, 08:12 222 08:58'),
      again: repeats('08:27', '08:42'),
    }
    trip.legs[1].from = { name }
    expect(cardsOf([trip])).toMatchObject([
      { boarding: { time: '08:12', from }, again: 'Also 08:27, 08:42' },
    ])
  })

  test('leaves a repeat that has a card of its own to that card', () => {
    const trams = ['08:05 Tram 08:35', '08:15 Tram 08:45', '08:25 Tram 08:55'].map(option)
    const trips = trams.map((tram) => ({ ...tram, boardAt: tram.departAt }))
    const listed = [0, 1].map((index) => ({ ...trams[index], again: trips.slice(index + 1) }))
    expect(cardsOf(listed).map(({ again }) => again)).toEqual([null, 'Also 08:25'])
    expect(cardsOf([trams[2]])[0].again).toBe('Next in over 1 h')
  })

  test('marks a walk with steps', () => {
    const trip = option('08:11 104m 08:12, 08:12 222 08:58')
    trip.legs[0].hasStairs = true
    expect(cardsOf([trip])[0].facts).toBe('100 m walk, steps · direct')
  })

  test('names its day unless it is the same night', () => {
    const options = ['23:30 Belair 00:08+', '00:05+ Belair 00:43+', '06:00+ Belair 06:38+']
    const cards = cardsOf(options.map(option), { now: '23:25' })
    expect(cards.map(({ weekday }) => weekday)).toEqual([null, null, 'Wed'])
  })

  test.each([
    [iso('08:53'), 'Tight at King William Rd: 08:53 if missed'],
    [iso('06:10+'), 'Tight at King William Rd: Wed 06:10 if missed'],
    [null, 'Tight at King William Rd: nothing follows'],
  ])('says where a change is tight, and what missing it costs (%s)', (arriveAtIfMissed, words) => {
    const tight = option('08:07 Gawler 08:22, 08:24 222 08:36')
    tight.legs[1].from = { name: 'Stop 2 / Zone B King William Rd - North West side' }
    tight.legs[1].tightChange = { spareSec: 120, arriveAtIfMissed }
    const [card] = cardsOf([tight])
    expect(card.cautions).toEqual([words])
    expect(card.spoken).toContain(words)
  })

  test('leaves a warning that every option has to the top of the list', () => {
    const options = [option('08:07 Gawler 08:22'), option('08:12 222 08:58')]
    options[0].legs[0].warnings = [{ header: 'Strike' }]
    options[1].legs[0].warnings = [{ header: 'Stop moved' }, { header: 'Strike' }]
    expect(sharedWarnings(options)).toEqual(['Strike'])
    expect(cardsOf(options).map(({ cautions }) => cautions)).toEqual([[], ['Stop moved']])
  })
})

describe('the shared axis', () => {
  test('draws equal times equally wide on every card, under round ticks', () => {
    const options = [option('08:00 Gawler 08:20'), option('08:30 222 08:50, 08:50 780m 09:00')]
    const axis = axisOf(options, 300, 52)
    const spans = options.flatMap((each) =>
      barsOf(each, axis).map(({ left, width }) => [left, width].map(Math.round)),
    )
    expect(spans).toEqual([
      [0, 98],
      [150, 98],
      [250, 50],
    ])
    expect(axis.ticks.map(({ atMs }) => clockTime(atMs)).join(' ')).toBe(
      '08:00 08:15 08:30 08:45 09:00',
    )
  })

  test('cuts out the night between the last service and the first', () => {
    const options = [option('23:30 Belair 00:08+'), option('06:00+ Belair 06:38+')]
    const axis = axisOf(options, 314, 52)
    expect(options.map((each) => Math.round(barsOf(each, axis)[0].width))).toEqual([148, 148])
    expect(axis.ticks.map(({ atMs }) => clockTime(atMs))).toEqual(
      expect.arrayContaining(['23:30', '06:00']),
    )
  })

  test('widens a ride to hold its name, and still starts and ends the option on time', () => {
    const hops = option('08:00 Gawler 08:45, 08:48 Tram 08:52, 08:55 G10 08:57, 08:58 222 09:00')
    const bars = barsOf(hops, axisOf([hops], 300, 52))
    expect(bars.map(({ left, width }) => [left, left + width].map(Math.round))).toEqual([
      [0, 186],
      [188, 226],
      [228, 262],
      [264, 298],
    ])
  })
})
