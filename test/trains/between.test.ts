import { trainsBetween } from '@halfpast/server/trains/between'
import { expect, test } from 'vitest'

import { timetableOf } from '../support/network'
import { momentOf, RAILWAY, rideLine, seenAt } from './support'

const between = async (from, to, live) => trainsBetween(await momentOf(live), from, to)

test('either platform stands for its whole station', async () => {
  const byStation = await between('MAW', 'ADL', { at: '08:00' })
  expect(byStation.trains.slice(0, 3)).toMatchObject([
    { tripId: 'in-0750', stopsBetween: 1, express: false },
    { tripId: 'in-0800' },
    { tripId: 'fast', stopsBetween: 0, express: true },
  ])
  expect(await between('MAW2', 'ADL', { at: '08:00' })).toEqual(byStation)
})

test.each([
  ['at Salisbury', 0, 0],
  ['just_left Salisbury', 0.05, 15],
  ['near Parafield', 0.5, 15],
  ['stopped_near Parafield', 0.6, 0],
  ['approaching Mawson Lakes', 0.93, 15],
  ['at Mawson Lakes', 1, 0],
])('an express is "%s"', async (words, calls, speed) => {
  const { trains } = await between('MAW', 'ADL', {
    at: '08:19',
    positions: [seenAt('fast', calls, speed)],
  })
  const { kind, station } = trains.find(({ tripId }) => tripId === 'fast').whereabouts
  expect(`${kind} ${station}`).toBe(words)
})

test('a late train stays listed after its timetable time, in its expected place', async () => {
  const { trains } = await between('MAW', 'ADL', {
    at: '08:12',
    updates: [{ tripId: 'in-0750', stops: 'MAW1 08:17, ADL 08:27' }],
  })
  expect(trains.slice(0, 2).map(rideLine)).toEqual([
    '08:15-08:25 scheduled 0',
    '08:17-08:27 late 720',
  ])
})

test('a train that will miss either end cannot be ridden', async () => {
  const { trains } = await between('PAR', 'ISL', {
    at: '07:59',
    updates: [
      { tripId: 'in-0750', stops: 'PAR skip' },
      { tripId: 'in-0800', stops: 'PAR 08:10, ISL skip' },
      { tripId: 'in-0810', stops: 'PAR 08:20, MAW1 skip' },
    ],
  })
  expect(trains.slice(0, 3)).toMatchObject([
    { status: 'cancelled', skips: 'from' },
    { status: 'cancelled', skips: 'to' },
    { status: 'on_time', skips: null, stopsBetween: 0 },
  ])
})

test("when the last train is cancelled, the morning's first is named", async () => {
  const { trains, later } = await between('ADL', 'BEL', {
    at: '23:25',
    updates: [{ tripId: 'home-2330', cancelled: true }],
  })
  expect(trains.map(rideLine)).toEqual(['23:30-23:50 cancelled 0'])
  expect(later.departAt).toBe('2027-03-03T06:00:00+10:30')
})

test("the night's last train is marked, with the first one after it", async () => {
  const marks = async (at, updates) => {
    const { trains, later } = await between('ADL', 'BEL', { at, updates })
    return [trains.filter(({ last }) => last).map(({ tripId }) => tripId), later?.departAt]
  }
  const morning = '2027-03-03T06:00:00+10:30'
  expect(await marks('21:00')).toEqual([[], undefined])
  expect(await marks('22:50')).toEqual([['home-2330'], morning])
  expect(await marks('22:50', [{ tripId: 'home-2330', cancelled: true }])).toEqual([
    ['home-2300'],
    morning,
  ])
})

test.each([
  [
    'between the last stations',
    2.5,
    '08:12',
    'Salisbury,Parafield,Mawson Lakes,Islington',
    null,
    1.5,
  ],
  ['further back', 0.2, '08:11', 'Elizabeth,Parafield,Mawson Lakes,Islington', 0, 0],
])('the next train is drawn %s', async (_, calls, at, stations, gapAfter, place) => {
  const { approach } = await between('ISL', 'ADL', { at, positions: [seenAt('in-0800', calls)] })
  expect(approach).toMatchObject({
    stations: stations.split(','),
    board: 3,
    gapAfter,
    train: { at: place },
  })
})

test('an untracked train is not drawn, and one that starts here shows its first stops', async () => {
  expect((await between('SAL', 'ADL', { at: '08:02' })).approach).toEqual({
    stations: ['Elizabeth', 'Salisbury'],
    board: 1,
    gapAfter: null,
    train: null,
  })
  expect((await between('ADL', 'ELZ', { at: '08:02' })).approach).toMatchObject({
    stations: ['Adelaide', 'Islington', 'Mawson Lakes', 'Elizabeth'],
    board: 0,
    gapAfter: 2,
  })
})

test('a train is named by its sign only when it goes beyond the end of the ride', async () => {
  const sign = async (to) => (await between('ADL', to, { at: '08:02' })).trains[0].towards
  expect([await sign('SAL'), await sign('ELZ')]).toEqual(['Elizabeth', null])
})

test('a train after midnight belongs to the day before', async () => {
  expect((await between('ADL', 'MAW', { at: '2027-03-05 00:10' })).trains).toEqual([])
  expect((await between('ADL', 'MAW', { at: '2027-03-06 00:10' })).trains).toMatchObject([
    { serviceDate: '2027-03-05', departAt: '2027-03-06T00:20:00+10:30' },
  ])
})

test('with no direct train, the station to change at is named', async () => {
  expect(await between('MAW', 'BEL', { at: '08:00' })).toMatchObject({
    lines: [],
    changeAt: 'Adelaide',
    trains: [],
    later: null,
  })
})

test('a trip with a change is told of a closure on either train', async () => {
  const at = '2027-03-07 11:55'
  const closure = { lines: ['Gawler'], buses: ['GA1'], rides: [] }
  expect(await between('SAL', 'BEL', { at })).toMatchObject({
    changeAt: 'Adelaide',
    substitute: { ...closure, stop: { id: 'sal' } },
  })
  expect((await between('BEL', 'SAL', { at })).substitute).toMatchObject(closure)
})

test('a part closure gives buses across it, and leaves the open part alone', async () => {
  const at = '2027-03-06 11:55'
  const across = await between('ELZ', 'PAR', { at })
  expect(across.trains).toEqual([])
  expect(across.substitute.rides[0]).toMatchObject({
    tripId: 'link-1200',
    board: { name: 'Stop 60 Philip Hwy - East side', meters: 350 },
    alight: { id: 'par' },
  })
  expect((await between('MAW', 'ADL', { at })).substitute).toBeNull()
})

test('a trip that no one bus makes is still told where the buses stop', async () => {
  const { substitute } = await between('ELZ', 'ADL', { at: '2027-03-06 11:55' })
  expect(substitute).toMatchObject({
    section: { from: 'Parafield', to: 'Elizabeth' },
    rides: [],
    stop: { id: 'elz' },
  })
})

test("once a closure's last bus has left, the next train is what matters", async () => {
  const { substitute, later } = await between('ELZ', 'ADL', { at: '2027-03-07 22:10' })
  expect(substitute).toBeNull()
  expect(later.departAt).toBe('2027-03-08T06:00:00+10:30')
})

test("one line's buses are not offered where another line's trains still run", async () => {
  const shared = timetableOf(`${RAILWAY}
    route GRNG train
      PAR    ADL
      08:20  08:35  every=60 until=20:20`)
  const at = async (time) =>
    trainsBetween(await momentOf({ at: `2027-03-07 ${time}` }, shared), 'PAR', 'ADL')
  expect(await at('12:00')).toMatchObject({
    trains: [{ tripId: 'GRNG-1220' }, { tripId: 'GRNG-1320' }],
    substitute: null,
  })
  expect(await at('21:00')).toMatchObject({ trains: [], substitute: { buses: ['GA1'] } })
})

test('an unknown station, or the same one twice, is refused', async () => {
  await expect(between('nowhere', 'ADL', { at: '08:00' })).rejects.toMatchObject({
    kind: 'missing',
  })
  await expect(between('MAW1', 'MAW', { at: '08:00' })).rejects.toMatchObject({ kind: 'invalid' })
})
