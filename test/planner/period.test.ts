import { emptySnapshot } from '@halfpast/server/live/snapshot'
import { modeBit } from '@halfpast/server/planner/period/chains'
import { periodFrom } from '@halfpast/server/planner/period/period'
import { reachFrom } from '@halfpast/server/planner/search/reach'
import { createSearch } from '@halfpast/server/planner/search/schedule'
import { searchWindow } from '@halfpast/server/planner/search/window'
import { transitDataOf } from '@halfpast/server/planner/transitData'
import { expect, test } from 'vitest'

import { timetableOf } from '../support/network'
import { secOf } from '../support/realtime'

const timetable = timetableOf(`
  route 1 days=tue
    A     B
    08:50 19:10
  route 2 days=tue
    B     C
    12:00 12:10
    19:20 19:30
  route 3 days=sat
    C     Beach
    10:00 10:30`)
const period = periodFrom(transitDataOf(timetable, null), emptySnapshot(0), '2027-03-02')

const stopOf = (id: string) => timetable.stopIndexById.get(id)!
const at = (id: string) => [{ stop: stopOf(id), meters: 0, seconds: 0 }]
const sinceZero = (time: string) => secOf(time) - period.zeroSec
const searchOf = (from: string, to: string) =>
  createSearch(period.forward, at(from), at(to), modeBit('bus'))
const reachOf = (from: string, to: string) =>
  reachFrom(searchOf(from, to), 0, { untilSec: Infinity })

test('a hop whose seconds do not fit in two bytes keeps its arrival', () => {
  expect(reachOf('A', 'B').arriveSec).toBe(sinceZero('19:10'))
  expect(reachOf('A', 'C').arriveSec).toBe(sinceZero('19:30'))
})

test('what one scan gives is not overwritten by the next', () => {
  const { alightedSec } = reachOf('A', 'C')
  expect(reachOf('B', 'C').alightedSec[stopOf('C')]).toBe(sinceZero('12:10'))
  expect(alightedSec[stopOf('C')]).toBe(sinceZero('19:30'))
})

test('a search that throws leaves nothing behind for the next', () => {
  const window = { fromSec: 0, untilSec: Infinity, slackSec: 600 }
  const fail = () => {
    throw new Error('midway')
  }
  const evening = { ...window, fromSec: sinceZero('13:00'), lastArrival: (span) => span.arriveSec }
  expect(() => searchWindow(searchOf('B', 'C'), { ...window, lastArrival: fail })).toThrow('midway')
  expect(searchWindow(searchOf('B', 'C'), evening).paths).toMatchObject([
    { departSec: sinceZero('19:20'), arriveSec: sinceZero('19:30') },
  ])
})

test('a packed hour is in memory that the garbage collector counts', () => {
  expect(period.forward.connectionsIn(13).rows.buffer).toBeInstanceOf(ArrayBuffer)
})

test('a period does not serve a stop that has runs only on other days', () => {
  expect(['A', 'B', 'C', 'Beach'].map((id) => period.served[stopOf(id)])).toEqual([1, 1, 1, 0])
})
