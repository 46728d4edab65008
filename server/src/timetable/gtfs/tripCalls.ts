import { metersBetween, type LatLon } from '@halfpast/contract/geo'

import { CallFlag, NONE } from '../timetable'
import { rowsInSequence } from './columns'
import type { StopTimeRows } from './readStopTimes'
import { gtfsError } from './table'

/** Gives the untimed rows between the first and the last their share of the time, by distance. */
const interpolate = (
  { stop, arrival, departure }: StopTimeRows,
  stops: LatLon[],
  rows: Int32Array,
) => {
  const along = [0]
  for (let at = 1; at < rows.length; at++) {
    along.push(
      along[at - 1]! + metersBetween(stops[stop[rows[at - 1]!]!]!, stops[stop[rows[at]!]!]!),
    )
  }
  const startSec = departure[rows[0]!]!
  const secPerMeter = (arrival[rows.at(-1)!]! - startSec) / (along.at(-1) || 1)
  for (let at = 1; at < rows.length - 1; at++) {
    arrival[rows[at]!] = departure[rows[at]!] = startSec + Math.round(along[at]! * secPerMeter)
  }
}

/** The rows of one trip in order, checked, with every time filled in and nobody getting off first or on last. */
export const settleTripCalls = (stopTimes: StopTimeRows, stops: LatLon[], tripRow: number) => {
  const { byTrip, sequence, arrival, departure, flags, line } = stopTimes
  const rows = rowsInSequence(byTrip, tripRow, sequence)
  const last = rows.length - 1
  if (last < 1) return null

  const refuse = (row: number, cause: string) => gtfsError('stop_times.txt', line[row]!, cause)
  let lastTimed = 0
  for (let at = 0; at <= last; at++) {
    const row = rows[at]!
    if (at > 0 && sequence[row] === sequence[rows[at - 1]!])
      throw refuse(row, 'the trip has this stop_sequence twice')
    if (arrival[row] === NONE) {
      if (at === 0 || at === last)
        throw refuse(row, 'the first and last stops of a trip need times')
      continue
    }
    if (
      departure[row]! < arrival[row]! ||
      (at > 0 && arrival[row]! < departure[rows[lastTimed]!]!)
    ) {
      throw refuse(row, "the trip's times run backwards")
    }
    if (at - lastTimed > 1) interpolate(stopTimes, stops, rows.subarray(lastTimed, at + 1))
    lastTimed = at
  }
  flags[rows[0]!]! &= ~CallFlag.alight
  flags[rows[last]!]! &= ~CallFlag.board
  return rows
}
