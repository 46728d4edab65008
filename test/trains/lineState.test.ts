import { advance } from '@halfpast/server/live/advance'
import { withFeed } from '@halfpast/server/live/decode/feeds'
import { lineDiagram } from '@halfpast/server/trains/diagram'
import { allLines } from '@halfpast/server/trains/lineStatus'
import { expect, test } from 'vitest'

import { watch } from '../live/watch'
import { timetableOf } from '../support/network'
import { liveOf, secOf } from '../support/realtime'
import { momentOf, noTrainsToday, railway, seenAt } from './support'

// At 08:02 four Gawler trains are running: in-0740, in-0750, in-0800 and out-0750.
const gawler = async (live) => allLines(await momentOf({ at: '08:02', ...live }))[0]
const late = (tripId, sec) => ({ tripId, stops: `SAL +${sec}` })
const cancelled = (tripId) => ({ tripId, cancelled: true })
const PUNCTUAL = [late('in-0740', 0), late('in-0750', 0)]

test.each([
  ['nothing tracked', [], 'no_data'],
  ['under half tracked', [late('in-0800', 0)], 'no_data'],
  ['half tracked', PUNCTUAL, 'on_time'],
  ['a train 120 s behind', [...PUNCTUAL, late('in-0800', 120)], 'on_time'],
  ['a train 121 s behind', [late('in-0800', 121)], 'minor_delays'],
  ['a train 10 minutes late', [late('in-0800', 600)], 'minor_delays'],
  ['a train over 10 minutes late', [late('in-0800', 601)], 'major_delays'],
  ['one cancelled', [...PUNCTUAL, cancelled('in-0810')], 'minor_delays'],
  ['one cancelled, and nothing tracked', [cancelled('in-0810')], 'minor_delays'],
  ['a late train that has yet to start', [...PUNCTUAL, late('in-0830', 700)], 'on_time'],
  ['two cancelled within the hour', [cancelled('in-0810'), cancelled('in-0900')], 'major_delays'],
  [
    'a second cancelled beyond the hour',
    [...PUNCTUAL, cancelled('in-0810'), cancelled('in-0910')],
    'minor_delays',
  ],
])('%s', async (_, updates, state) => {
  expect(await gawler({ updates })).toMatchObject({ state, running: 4 })
})

test('the reason counts the late trains and says which way they go', async () => {
  expect(await gawler({ updates: [late('in-0750', 200), late('in-0800', 380)] })).toMatchObject({
    tracked: 2,
    reason: { kind: 'late', count: 2, leastSec: 200, mostSec: 380, towards: 'Adelaide' },
  })
})

test('a cancelled train is named, even while another is late', async () => {
  expect(await gawler({ updates: [late('in-0800', 200), cancelled('in-0750')] })).toMatchObject({
    reason: { kind: 'late' },
    cancellations: [{ departAt: '2027-03-02T07:50:00+10:30', origin: 'Elizabeth' }],
  })
})

test('several standing trains are placed, and one alone is not', async () => {
  const standingAfter = async (...positions) => {
    const polls = ['08:02', '08:03', '08:04', '08:05', '08:06', '08:07']
    const live = await watch(railway)(...polls.map((at) => ({ at, positions })))
    return allLines({ ...live, nowSec: secOf('08:07') })[0].standing
  }
  const [first, second] = [seenAt('in-0750', 2.3, 0), seenAt('out-0750', 2.2, 0)]
  expect(await standingAfter(first, second)).toEqual({
    count: 2,
    near: ['Mawson Lakes', 'Parafield'],
  })
  expect(await standingAfter(first)).toBeNull()
})

test('a timetable that has run out does not say that a line is not running', async () => {
  const timetable = timetableOf(`
    service summer days=daily from=2027-01-01 to=2027-02-28
    route BEL train service=summer
      A      B
      08:00  08:20`)
  const stateAt = async (at) => allLines(await momentOf({ at }, timetable))[0].state
  expect(await stateAt('2027-02-27 23:00')).toBe('not_running')
  expect(await stateAt('2027-02-28 23:00')).toBe('no_data')
  expect(await stateAt('2027-03-02 08:05')).toBe('no_data')
})

test('nor does one that has yet to start', async () => {
  const timetable = timetableOf(`
    service autumn days=daily from=2027-03-08 to=2027-05-31
    route BEL train service=autumn
      A      B
      08:00  08:20`)
  const moment = await momentOf({ at: '2027-03-02 08:05' }, timetable)
  expect(moment.snapshot).toMatchObject({ timetableEnded: true, liveAvailable: false })
  expect(allLines(moment)).toMatchObject([
    { state: 'no_data', reason: { kind: 'next_train', at: null } },
  ])
})

test('a line with every train cancelled is closed', async () => {
  const line = await gawler({ at: '2027-03-06 00:10', updates: [cancelled('last')] })
  expect(line).toMatchObject({ state: 'closed', reason: { kind: 'all_cancelled' } })
})

test('at night a line is not running, and names its first train', async () => {
  expect(await gawler({ at: '03:00' })).toMatchObject({
    state: 'not_running',
    reason: { at: '2027-03-02T06:00:00+10:30' },
  })
})

test('with every train at a terminus, the one about to leave speaks for the line', async () => {
  expect(await gawler({ at: '05:55' })).toMatchObject({
    state: 'no_data',
    running: 0,
    reason: { kind: 'next_train' },
  })
  expect(
    await gawler({ at: '05:55', updates: [{ tripId: 'in-0600', stops: 'ELZ 06:00' }] }),
  ).toMatchObject({ state: 'on_time', running: 1, tracked: 1 })
})

test('trains turned back close the track beyond', async () => {
  const turned = (tripId) => ({ tripId, stops: 'ISL +0, SAL skip, ELZ skip' })
  const starts = (tripId) => ({ tripId, stops: 'ELZ skip, SAL skip, PAR +0' })
  expect((await gawler({ updates: [turned('out-0750'), ...PUNCTUAL] })).state).toBe('on_time')
  expect(
    await gawler({
      updates: [turned('out-0750'), ...['in-0740', 'in-0750', 'in-0800'].map(starts)],
    }),
  ).toMatchObject({
    state: 'part_closed',
    reason: { kind: 'cut_short', section: { from: 'Parafield', to: 'Elizabeth' } },
  })
})

const alerts = [
  { header: 'Lift closed at Mawson Lakes Railway Station', routeIds: ['GAWC'] },
  { header: 'Rail closure - Partial Gawler Rail Line Night Closures', routeIds: ['GAWC'] },
]

test("a lift outage and tonight's works leave the state alone, and works are listed apart", async () => {
  expect(await gawler({ updates: PUNCTUAL, alerts })).toMatchObject({
    state: 'on_time',
    cause: null,
    announcedWorks: [alerts[1].header],
    comingReplacements: [
      { lastDate: '2027-03-06', section: { from: 'Parafield', to: 'Elizabeth' } },
      { lastDate: '2027-03-07', section: null },
    ],
  })
})

test('an alert for every train is a warning on each line, and closes one on which none is seen', async () => {
  const nowSec = secOf('08:02')
  const { feeds } = await liveOf(railway, { at: '08:02', updates: PUNCTUAL })
  const withAlert = await withFeed(feeds, 'alerts', noTrainsToday(nowSec), nowSec)
  expect(allLines({ ...(await advance(null, railway, withAlert, nowSec)), nowSec })).toMatchObject([
    { state: 'on_time', warnings: ['No services today'] },
    {
      state: 'closed',
      reason: { kind: 'all_cancelled', byAlert: true },
      warnings: ['No services today'],
    },
  ])
})

test('buses in the timetable close a line or part of it, and an alert explains', async () => {
  expect(await gawler({ at: '2027-03-06 12:00', alerts })).toMatchObject({
    state: 'part_closed',
    cause: alerts[1].header,
    announcedWorks: [],
  })
  expect(await gawler({ at: '2027-03-07 03:00' })).toMatchObject({
    state: 'closed',
    reason: { buses: ['GA1'] },
  })
  expect(allLines(await momentOf({ at: '2027-03-07 12:00' })).map(({ state }) => state)).toEqual([
    'closed',
    'no_data',
  ])
})

test('a rail route that the table does not know is a line of its own', async () => {
  const timetable = timetableOf(`
    route AIRPT train
      A      B
      08:00  08:20`)
  expect(allLines(await momentOf({ at: '08:05' }, timetable))).toMatchObject([
    { id: 'AIRPT', routeIds: ['AIRPT'], running: 1 },
  ])
})

test('the diagram moves an express past the stations it skips, and holds a standing train still', async () => {
  const { stations, trains } = lineDiagram(
    await momentOf({
      at: '08:17',
      positions: [seenAt('fast', 0.75), seenAt('out-0810', 1.5, 0)],
      updates: [cancelled('in-0810')],
    }),
    'gawler',
  )
  expect(stations.map(({ name }) => name).join()).toBe(
    'Elizabeth,Salisbury,Parafield,Mawson Lakes,Islington,Adelaide',
  )
  expect(
    trains.map(({ tripId, heading, at, soon }) => `${tripId} ${heading} ${at.row} to ${soon.row}`),
  ).toEqual(['fast down 2.5 to 2.58', 'in-0800 down 3.4 to 3.45', 'out-0810 up 3.5 to 3.5'])
})
