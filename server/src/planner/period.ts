import { memoize } from '@halfpast/contract/memoize'
import { addDays, serviceDayStartSec } from '@halfpast/contract/time'

import type { LiveSnapshot } from '../live/read'
import { serviceDaysBetween } from '../timetable/serviceDays'
import { derived } from '../util/derived'
import { lanesOf } from './runs'
import { packSchedule, type Schedule } from './search/schedule'
import type { Ground } from './walks'

export const PERIOD_DAYS = 2

/** A period starts this long before its first service day, which begins at 01:00 when clocks go back. */
const LEAD_SEC = 3600

/** Two service days, and the night that runs into the first, ready to search in both directions. */
export type Period = {
  /** The epoch seconds that the schedules' times count from. */
  zeroSec: number
  forward: Schedule
  backward: Schedule
}

/** Each takes about 20 MB on Adelaide's timetable. */
const REMEMBERED_PERIODS = 3

const periodsOf = derived((ground: Ground) =>
  derived((snapshot: LiveSnapshot) =>
    memoize((firstDate: string): Period => {
      const { timetable, changes } = ground
      const zeroSec = serviceDayStartSec(firstDate) - LEAD_SEC
      const lastStartSec = serviceDayStartSec(addDays(firstDate, PERIOD_DAYS - 1))
      const lanes = lanesOf(
        timetable,
        snapshot,
        serviceDaysBetween(timetable, zeroSec, lastStartSec),
        zeroSec,
      )
      return {
        zeroSec,
        forward: packSchedule(lanes, changes, false),
        backward: packSchedule(lanes, changes, true),
      }
    }, REMEMBERED_PERIODS),
  ),
)

export const periodFrom = (ground: Ground, snapshot: LiveSnapshot, firstDate: string) =>
  periodsOf(ground)(snapshot)(firstDate)
