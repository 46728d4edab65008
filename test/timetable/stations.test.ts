import { nearbyStops } from '@halfpast/server/timetable/nearby'
import { describeStop, requireStop, riderStops } from '@halfpast/server/timetable/stops'
import { routeOfTrip } from '@halfpast/server/timetable/trips'
import { expect, test } from 'vitest'

import { timetableOf } from '../support/network'
import { scheduledBoard } from './board'

test('a parent station has the routes and departures of all its stops', () => {
  const timetable = timetableOf(`
    station P "Paradise Interchange"
    stop P1 parent=P suburb=Paradise
    stop P2 parent=P
    route 500
      P1     City
      08:04  08:20
    route 541
      P2     City
      08:02  08:20`)
  expect(describeStop(timetable, requireStop(timetable, 'P'))).toMatchObject({
    routeIds: ['500', '541'],
    suburb: 'Paradise',
    stationId: null,
  })
  expect(
    scheduledBoard(timetable, 'P', '2027-03-02', '08:00').map(
      ({ trip }) => routeOfTrip(timetable, trip).id,
    ),
  ).toEqual(['541', '500'])
})

const zoned = timetableOf(`
  stop A "Zone A Marion Interchange - North side"
  stop D "Zone D Marion Interchange - South side" near=A east=120
  stop T "Marion Interchange Terminus" near=A north=60
  stop R "Stop 29 Sturt Rd - North side" near=A east=200
  stop Unused near=A east=10
  stop M1 "Zone A Main St - West side"
  stop M2 "Zone C Main St - East side"
  route 300
    A      D      T      R      M1     M2
    08:00  08:01  08:02  08:03  08:10  08:20`)

test('the zones of an interchange become one stop, but distant namesakes do not', () => {
  expect(riderStops(zoned).map(({ id, name }) => `${id}: ${name}`)).toEqual([
    'R: Stop 29 Sturt Rd - North side',
    'M1: Zone A Main St - West side',
    'M2: Zone C Main St - East side',
    'zones-marion-interchange: Marion Interchange',
  ])
  const board = scheduledBoard(zoned, 'zones-marion-interchange', '2027-03-02', '07:55')
  expect(board.map(({ stop }) => zoned.stops[stop]?.zone)).toEqual(['Zone A', 'Zone D', null])
})

test('nearby stops list an interchange once, at its nearest zone, and no stop without a service', () => {
  const found = nearbyStops(zoned, zoned.stops[requireStop(zoned, 'R')]!)
  expect(found.map(({ id, distanceMeters }) => `${id} ${distanceMeters} m`)).toEqual([
    'R 0 m',
    'zones-marion-interchange 80 m',
  ])
})
