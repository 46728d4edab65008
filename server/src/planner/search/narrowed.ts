import { HOUR_SEC } from '@halfpast/contract/time'

import { derived } from '../../util/derived'
import { CONNECTION_LENGTH, type Hour, OF_CHAIN } from './hour'
import type { PackedSchedule } from './schedule'

const narrowedHour = (hour: Hour, isKept: (chain: number) => boolean): Hour => {
  const { stopCount, startSec } = hour
  const rows = hour.rows.slice()
  const firstAt = new Int32Array(HOUR_SEC + 1)
  let [row, length] = [0, 0]
  hour.firstAt.forEach((end, second) => {
    for (; row < end; row += CONNECTION_LENGTH) {
      if (!isKept(rows[row + OF_CHAIN]!)) continue
      rows.copyWithin(length, row, row + CONNECTION_LENGTH)
      length += CONNECTION_LENGTH
    }
    firstAt[second] = length
  })
  return { stopCount, startSec, firstAt, rows: rows.slice(0, length) }
}

/** Gives a schedule with only the connections of some modes. Schedules that share an hour share what is left of it. */
export const createNarrower = (modes: number) => {
  const known = new WeakMap<Hour, Hour>()
  return derived(
    ({ changes, chainMode, firstSec, lastSec, connectionsIn }: PackedSchedule): PackedSchedule => ({
      changes,
      chainMode,
      firstSec,
      lastSec,
      connectionsIn: (hour) => {
        const whole = connectionsIn(hour)
        if (!known.has(whole))
          known.set(
            whole,
            narrowedHour(whole, (chain) => (chainMode[chain]! & modes) !== 0),
          )
        return known.get(whole)!
      },
    }),
  )
}
