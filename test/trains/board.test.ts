import { boardOf } from '@halfpast/server/boards/board'
import { trainsBetween } from '@halfpast/server/trains/between'
import { expect, test } from 'vitest'

import { timetableOf } from '../support/network'
import { momentOf, timeOf } from './support'

const board = async (stopId, live, choice, timetable) => {
  const moment = await momentOf(live, timetable)
  return boardOf(moment, stopId, moment.nowSec, choice)
}
const tripIds = ({ departures }) => departures.map(({ tripId }) => tripId)

const patterns = timetableOf(`
  route GAWC train
             A      B      C      D      E      F      G      H      I      J      K
    all      08:00  08:02  08:04  08:06  08:08  08:10  08:12  08:14  08:16  08:18  08:20
    two      08:01  -      08:05  -      08:09  08:11  08:13  08:15  08:17  08:19  08:21
    outer    08:02  -      -      -      08:10  08:12  08:14  08:16  08:18  08:20  08:22
    limited  08:03  -      -      -      -      -      08:15  08:17  -      08:21  08:23
    some     08:04  08:06  -      08:10  -      08:14  -      08:18  08:20  08:22  08:24
    few      08:05  -      -      -      08:13  -      -      -      -      -      08:25
    none     08:06  -      -      -      -      -      -      -      -      -      08:26`)

test('each train on a board has its stopping pattern', async () => {
  const { departures } = await board('A', { at: '07:55' }, {}, patterns)
  expect(Object.fromEntries(departures.map(({ tripId, stopping }) => [tripId, stopping]))).toEqual({
    all: { kind: 'all' },
    two: { kind: 'not', stations: ['B', 'D'] },
    outer: { kind: 'first_stop', station: 'E', thenAll: true },
    limited: { kind: 'first_stop', station: 'G', thenAll: false },
    some: { kind: 'skips', count: 3 },
    few: { kind: 'only', stations: ['E'] },
    none: { kind: 'non_stop' },
  })
})

test("a pair's pattern covers only the ride", async () => {
  const { trains } = trainsBetween(await momentOf({ at: '07:55' }, patterns), 'E', 'K')
  expect(trains.map(({ stopping }) => stopping.kind)).toEqual(['all', 'all', 'all', 'non_stop'])
})

test("today's skipped stops change the pattern", async () => {
  const updates = [
    { tripId: 'all', stops: 'A +0, C skip' },
    { tripId: 'two', stops: 'A +0, J skip, K skip' },
  ]
  expect(
    (await board('A', { at: '07:55', updates }, {}, patterns)).departures.slice(0, 2),
  ).toMatchObject([
    { stopping: { kind: 'not', stations: ['C'] } },
    { stopping: { kind: 'ends_at', station: 'I' } },
  ])
})

test("any of a line's routes narrows a board to the whole line", async () => {
  expect(tripIds(await board('SAL', { at: '08:10' }, { routeId: 'SALIS', limit: 2 }))).toEqual([
    'out-0750',
    'fast',
  ])
  expect(tripIds(await board('ADL', { at: '08:05' }, { routeId: 'BEL' }))).toEqual([
    'home-0830',
    'home-0900',
    'home-0930',
    'home-1000',
  ])
})

test('a longer board reaches past 2 hours, and a later one starts at its time', async () => {
  expect(tripIds(await board('ADL', { at: '23:10' }, { limit: 2 }))).toEqual([
    'home-2330',
    'home-0600',
  ])
  const from = async (at) => (await board('ADL', { at: '08:05' }, { at })).departures[0].scheduledAt
  expect(await from('2027-03-04T17:10:00+10:30')).toBe('2027-03-04T17:30:00+10:30')
  expect(await from('2027-03-02T06:00:00+10:30')).toBe('2027-03-02T08:10:00+10:30')
})

test('an empty board says when the next service leaves', async () => {
  expect(await board('ADL', { at: '02:00' })).toMatchObject({
    departures: [],
    nextAt: '2027-03-02T06:00:00+10:30',
    substitute: null,
  })
})

test('an unknown route, or a day beyond the timetable, is refused', async () => {
  await expect(board('ADL', { at: '08:05' }, { routeId: 'X' })).rejects.toMatchObject({
    kind: 'missing',
  })
  await expect(board('ADL', { at: '08:05' }, { at: '2099-01-01T08:00:00Z' })).rejects.toMatchObject(
    {
      code: 'beyond_timetable',
    },
  )
})

test('a closure shows at the stations and on the line that it touches', async () => {
  const buses = async (stopId, at, choice) =>
    (await board(stopId, { at }, choice)).substitute?.departures.map(
      ({ scheduledAt, stop }) => `${timeOf(scheduledAt)} ${stop.id} ${stop.meters} m`,
    )
  expect((await buses('SAL', '2027-03-06 11:55'))[0]).toBe('12:10 sal 900 m')
  expect((await buses('SAL', '2027-03-06 02:00'))[0]).toBe('06:10 sal 900 m')
  expect(await buses('ISL', '2027-03-06 11:55')).toBeUndefined()
  expect(await buses('ADL', '2027-03-07 11:55', { routeId: 'BEL' })).toBeUndefined()
  expect(await buses('SAL', '2027-03-07 22:20')).toBeUndefined()
})
