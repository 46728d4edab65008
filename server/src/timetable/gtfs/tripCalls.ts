import { metersBetween, type LatLon } from '@halfpast/contract/geo'

import { CallFlag, NONE, type Faults } from '../timetable'
import { noteFault } from './faults'
import type { StopTimeRows } from './readStopTimes'

/** How far each row lies from the first: along the shape if the feed says, or else from stop to stop. */
const distancesOf = ({ stop, distance }: StopTimeRows, stops: LatLon[], rows: Int32Array) => {
  const measured = Array.from(rows, (row) => distance[row]! - distance[rows[0]!]!)
  if (measured.every((along, at) => at === 0 || along > measured[at - 1]!)) return measured
  const along = [0]
  for (let at = 1; at < rows.length; at++) {
    along.push(
      along[at - 1]! + metersBetween(stops[stop[rows[at - 1]!]!]!, stops[stop[rows[at]!]!]!),
    )
  }
  return along
}

/** Gives the untimed rows between the first and the last their share of the time, by distance. */
const interpolate = (stopTimes: StopTimeRows, stops: LatLon[], rows: Int32Array) => {
  const { arrival, departure } = stopTimes
  const along = distancesOf(stopTimes, stops, rows)
  const startSec = departure[rows[0]!]!
  const secPerMeter = (arrival[rows.at(-1)!]! - startSec) / (along.at(-1) || 1)
  for (let at = 1; at < rows.length - 1; at++) {
    arrival[rows[at]!] = departure[rows[at]!] = startSec + Math.round(along[at]! * secPerMeter)
  }
}

/**
 * Fills in every time of one trip's `rows`, and lets nobody off first or on last. It notes a fault
 * and gives false if they make no sense together.
 */
export const settleTripCalls = (
  stopTimes: StopTimeRows,
  stops: LatLon[],
  rows: Int32Array,
  faults: Faults,
) => {
  const { sequence, arrival, departure, flags, line } = stopTimes
  const last = rows.length - 1
  const refuse = (row: number, cause: string) => {
    noteFault(faults, 'stop_times.txt', line[row]!, cause)
    return false
  }
  let lastTimed = 0
  for (let at = 0; at <= last; at++) {
    const row = rows[at]!
    if (at > 0 && sequence[row] === sequence[rows[at - 1]!])
      return refuse(row, 'the trip has this stop_sequence twice')
    if (arrival[row] === NONE) {
      if (at === 0 || at === last)
        return refuse(row, 'the first and last stops of a trip need times')
      continue
    }
    if (
      departure[row]! < arrival[row]! ||
      (at > 0 && arrival[row]! < departure[rows[lastTimed]!]!)
    ) {
      return refuse(row, "the trip's times run backwards")
    }
    if (at - lastTimed > 1) interpolate(stopTimes, stops, rows.subarray(lastTimed, at + 1))
    lastTimed = at
  }
  flags[rows[0]!]! &= ~CallFlag.alight
  flags[rows[last]!]! &= ~CallFlag.board
  return true
}
