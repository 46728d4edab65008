import { HOUR_SEC } from '@halfpast/contract/time'

import { derived } from '../../util/derived'
import { AT_POSITION, CONNECTION_LENGTH, FROM, type Hour, LEAVES, OF_CHAIN } from './hour'
import { NO_STOP } from './rules'
import type { PackedSchedule } from './schedule'

const NO_ROW = -1

/** The first row that leaves each stop, and for each connection the next that leaves its stop. */
const rowsByStop = derived(({ rows, stopCount }: Hour) => {
  const index = {
    first: new Int32Array(stopCount).fill(NO_ROW),
    next: new Int32Array(rows.length / CONNECTION_LENGTH),
  }
  for (let row = rows.length - CONNECTION_LENGTH; row >= 0; row -= CONNECTION_LENGTH) {
    const stop = rows[row + FROM]!
    if (stop === NO_STOP) continue
    index.next[row / CONNECTION_LENGTH] = index.first[stop]!
    index.first[stop] = row
  }
  return index
})

/** The connections that take riders on at a stop between two times, both included, in order. */
export const departuresFrom = (
  schedule: PackedSchedule,
  stop: number,
  fromSec: number,
  toSec: number,
) => {
  const departures = []
  const firstHour = Math.floor(Math.max(fromSec, schedule.firstSec) / HOUR_SEC)
  for (let hour = firstHour; hour * HOUR_SEC <= Math.min(toSec, schedule.lastSec); hour++) {
    const connections = schedule.connectionsIn(hour)
    const { rows, startSec } = connections
    const { first, next } = rowsByStop(connections)
    for (let row = first[stop]!; row !== NO_ROW; row = next[row / CONNECTION_LENGTH]!) {
      const sec = startSec + rows[row + LEAVES]!
      if (sec >= fromSec && sec <= toSec)
        departures.push({ chain: rows[row + OF_CHAIN]!, position: rows[row + AT_POSITION]! })
    }
  }
  return departures
}
