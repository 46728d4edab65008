import { join } from 'node:path'

import { compareOptions } from '@halfpast/contract/comparison'
import { isRide } from '@halfpast/contract/plan'
import { emptySnapshot } from '@halfpast/server/live/read'
import { plan } from '@halfpast/server/planner/plan'
import { transitDataOf } from '@halfpast/server/planner/transitData'
import { loadStreetGraph } from '@halfpast/server/streets/load'
import { beforeAll, describe, expect, test } from 'vitest'

import { secOf } from '../support/realtime'
import { realTimetable } from '../support/realTimetable'
import { LOCALITIES } from './localities'

const dataDir = process.env.REAL_DATA_DIR

const PLACES = {
  ...Object.fromEntries(LOCALITIES.map(({ name, lat, lon }) => [name, [lat, lon]])),
  Aldinga: [-35.27656, 138.45661],
  'Aldinga Beach': [-35.27929, 138.4604],
  Brighton: [-35.02077, 138.52691],
  Goodwood: [-34.95131, 138.58964],
  'Henley Square': [-34.9196, 138.4943],
  'Hollywood Plaza': [-34.76807, 138.62478],
  RAH: [-34.92084, 138.58688],
  'Salisbury North': [-34.7511, 138.62535],
  'Two Wells': [-34.59523, 138.51861],
  Unley: [-34.94249, 138.60625],
  Warradale: [-35.0156, 138.53192],
  WCH: [-34.91137, 138.60031],
  'Westfield Marion': [-35.01663, 138.54478],
}

const clock = (iso) => iso.slice(11, 16)
const stopsOf = ({ legs }) => legs.filter(isRide).map(({ to }) => to.name)

describe.skipIf(!dataDir)('trips that a local would judge (needs REAL_DATA_DIR)', () => {
  const snapshot = emptySnapshot(0)
  let transit
  beforeAll(async () => {
    transit = transitDataOf(
      await realTimetable(dataDir),
      await loadStreetGraph(join(dataDir, 'streets.osm.pbf')),
    )
  })

  const ask = (question, { date = '2027-02-10', ...choices } = {}) => {
    const [, from, to, word, time] = /^(.+) to (.+) (at|by) (.+)$/.exec(question)
    const [origin, destination] = [from, to].map((name) => ({
      lat: PLACES[name][0],
      lon: PLACES[name][1],
    }))
    const query = {
      origin,
      destination,
      atSec: secOf(`${date} ${time}`),
      arriveBy: word === 'by',
      modeFilter: 'both',
      priority: 'fastest',
      ...choices,
    }
    const reply = plan(transit, snapshot, query)
    const cards = compareOptions([...reply.itineraries, ...reply.alternatives], query)
    return {
      list: reply.itineraries,
      cards,
      recommended: cards.find((card) => card.recommended)?.option,
      notes: reply.notes.filter(({ modeFilter }) => modeFilter === query.modeFilter),
    }
  }
  const lessWalking = { priority: 'less_walking' }

  test('Less walking does not take 53 minutes to save 7 m', () => {
    const { list } = ask('Brighton to Westfield Marion at 13:00', lessWalking)
    expect(list[0].transfers).toBe(0)
    expect(Math.max(...list.map(({ durationMin }) => durationMin))).toBeLessThanOrEqual(12)
  })

  test('nobody rides past the hospital and back', () => {
    const { list, recommended } = ask('Unley to WCH by 10:15', lessWalking)
    expect(recommended.transfers).toBe(0)
    expect(Math.max(...list.map(({ durationMin }) => durationMin))).toBeLessThan(30)
  })

  test('a rider for Elizabeth gets off at Elizabeth', () => {
    const { list } = ask('City to Elizabeth at 08:00', { ...lessWalking, modeFilter: 'train' })
    expect(new Set(list.flatMap(stopsOf))).toEqual(new Set(['Elizabeth Railway Station']))
  })

  test('nobody rides into Adelaide and out again to arrive at the same time', () => {
    const { list } = ask('Goodwood to Aldinga Beach at 09:00', { date: '2027-02-13' })
    expect([list[0].departAt, list[0].arriveAt].map(clock)).toEqual(['09:19', '10:59'])
    expect(list.flatMap(stopsOf).filter((name) => name.includes('Adelaide'))).toEqual([])
  })

  test('arrive-by recommends the latest, and leaves out what is far too early', () => {
    const { list, recommended } = ask('Airport to Glenelg by 09:00')
    expect(clock(recommended.departAt)).toBe('08:20')
    expect(clock(list[0].departAt)).toBe('07:34')
  })

  test('a bus that is two minutes late beats the night before', () => {
    const { list, notes } = ask('Aldinga to RAH by 07:00')
    expect(list).toEqual([])
    expect(
      notes.map(({ kind, departAt, arriveAt }) => [kind, clock(departAt), clock(arriveAt)]),
    ).toEqual([['just_late', '05:27', '07:02']])
    expect(
      clock(ask(`Aldinga to RAH by ${clock(notes[0].replan.arriveBy)}`).recommended.departAt),
    ).toBe('05:27')
  })

  test('a rider with an early flight is told when the first bus gets there', () => {
    const { list, notes } = ask('Henley Square to Airport by 05:15')
    expect(clock(list.at(-1).departAt)).toBe('23:04')
    expect(notes.map(({ kind, arriveAt }) => [kind, clock(arriveAt)])).toEqual([
      ['just_late', '06:00'],
    ])
  })

  test('the train may pass near where the bus to the station came from', () => {
    const { list } = ask('Hollywood Plaza to Warradale by 08:57', lessWalking)
    expect(list[0].walkMeters).toBe(1216)
  })

  test('the peak tram is compared with the bus', () => {
    const { list } = ask('Glenelg to City at 08:00')
    expect(new Set(list.map(({ legs }) => legs.find(isRide).kind))).toEqual(
      new Set(['tram', 'bus']),
    )
  })

  test('late at night, a rider is told how near the last train gets', () => {
    const [note] = ask('RAH to Salisbury North at 23:30').notes
    expect([
      note.replan.destination.name,
      clock(note.arriveAt),
      (note.metersLeft / 1000).toFixed(1),
    ]).toEqual(['Salisbury Railway Station', '00:18', '2.3'])
    expect(ask('RAH to Salisbury North at 23:30', note.replan).list[0].arriveAt).toBe(note.arriveAt)
  })

  test('Train only, 3 km from any station, offers to plan from the nearest', () => {
    const question = 'Norwood to Port Adelaide at 08:00'
    const { list, notes } = ask(question, { modeFilter: 'train' })
    expect(list).toEqual([])
    expect(notes).toMatchObject([
      { kind: 'nearest_station', replan: { origin: { stopId: '6665' } } },
    ])
    expect(ask(question, { modeFilter: 'train', ...notes[0].replan }).list[0].arriveAt).toBe(
      notes[0].arriveAt,
    )
  })

  test('only the first to arrive of the whole answer is called Fastest', () => {
    const { cards } = ask('Norwood to Port Adelaide at 08:00', lessWalking)
    expect([clock(cards[0].option.arriveAt), cards[0].badges]).toEqual(['09:22', ['least_walking']])
    const later = cards.filter(({ option }) => clock(option.arriveAt) > '09:02')
    expect(later.flatMap(({ badges }) => badges)).not.toContain('fastest')
    expect(
      ask('Norwood to Port Adelaide at 08:00')
        .cards.filter(({ badges }) => badges.includes('fastest'))
        .map(({ option }) => clock(option.arriveAt)),
    ).toEqual(['09:02'])
  })

  test.each(['at', 'by'])(
    'tomorrow morning is not offered where nothing ever goes (%s)',
    (word) => {
      const { list, notes } = ask(`Norwood to Two Wells ${word} 09:00`)
      expect([list, notes.map(({ kind }) => kind)]).toEqual([[], ['nearest_station']])
    },
  )
})
