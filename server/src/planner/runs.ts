import { type Mode, modeSchema } from '@halfpast/contract/network'

import type { LiveSnapshot, RunTimes } from '../live/read'
import {
  callCount,
  canAlight,
  canBoard,
  restrictionAt,
  routeOfPattern,
  stopsOfPattern,
} from '../timetable/patterns'
import { runsOn, type ServiceDay } from '../timetable/serviceDays'
import { runsThrough } from '../timetable/through'
import { NONE, type Timetable } from '../timetable/timetable'
import { nextTripInBlock, patternOfTrip } from '../timetable/trips'
import { derived } from '../util/derived'
import {
  ALIGHT,
  arrivalOf,
  BOARD,
  departureOf,
  type Lane,
  type Run,
  withoutOvertaking,
} from './search/lanes'

export const modeBit = (mode: Mode) => 1 << modeSchema.options.indexOf(mode)

const emptyLanesOf = derived((timetable: Timetable) =>
  Array.from({ length: timetable.patterns.count }, (_, pattern): Omit<Lane, 'runs'> => {
    const stops = stopsOfPattern(timetable, pattern)
    const rules = Uint8Array.from(stops, (_stop, position) => {
      if (restrictionAt(timetable, pattern, position)) return 0
      return (
        (canBoard(timetable, pattern, position) ? BOARD : 0) +
        (canAlight(timetable, pattern, position) ? ALIGHT : 0)
      )
    })
    return { mode: modeBit(routeOfPattern(timetable, pattern).mode), stops, rules }
  }),
)

const canStayAboard = (timetable: Timetable, run: Run, next: Run) =>
  runsThrough(timetable, run.trip, next.trip) &&
  departureOf(next, 0) >=
    arrivalOf(run, callCount(timetable, patternOfTrip(timetable, run.trip)) - 1)

const runOf = (
  { times, trips }: Timetable,
  trip: number,
  day: ServiceDay,
  zeroSec: number,
  live: RunTimes | undefined,
): Run => {
  const sinceZero = (secs: readonly number[]) => new Int32Array(secs.map((sec) => sec - zeroSec))
  return {
    trip,
    serviceDate: day.date,
    arrivals: live ? sinceZero(live.arrivals) : times.arrival,
    departures: live ? sinceZero(live.departures) : times.departure,
    firstTime: live ? 0 : trips.firstTime[trip]!,
    shiftSec: live ? 0 : (day.startSec - zeroSec) | 0,
    next: null,
    previous: null,
  }
}

/**
 * The runs of some service days that anyone may ride, at their expected times in seconds since
 * `zeroSec`. Those that end before it are left out.
 */
export const lanesOf = (
  timetable: Timetable,
  snapshot: LiveSnapshot,
  days: ServiceDay[],
  zeroSec: number,
) => {
  const lanes = emptyLanesOf(timetable).map(({ mode, stops, rules }): Lane => ({
    mode,
    stops,
    rules,
    runs: [],
  }))
  const isPublic = lanes.map(({ rules }) => rules.some((rule) => rule !== 0))
  for (const day of days) {
    const liveByTrip = new Map<number, RunTimes>()
    for (const times of snapshot.runs.values())
      if (times.serviceDate === day.date) liveByTrip.set(times.trip, times)

    const runByTrip = new Map<number, Run>()
    for (let trip = 0; trip < timetable.trips.count; trip++) {
      const pattern = patternOfTrip(timetable, trip)
      if (!runsOn(timetable, trip, day) || !isPublic[pattern]) continue
      const live = liveByTrip.get(trip)
      const lane = lanes[pattern]!
      const run = runOf(timetable, trip, day, zeroSec, live)
      if (live?.cancelled || arrivalOf(run, lane.stops.length - 1) < 0) continue
      runByTrip.set(trip, run)
      if (live && live.skippedCalls.length > 0) {
        const rules = lane.rules.map((rule, position) =>
          live.skippedCalls.includes(position) ? 0 : rule,
        )
        lanes.push({ ...lane, rules, runs: [run] })
      } else lane.runs.push(run)
    }

    for (const run of runByTrip.values()) {
      const nextTrip = nextTripInBlock(timetable, run.trip, day)
      const next = nextTrip === NONE ? undefined : runByTrip.get(nextTrip)
      if (!next || !canStayAboard(timetable, run, next)) continue
      run.next = next
      next.previous = run
    }
  }
  return lanes.flatMap(withoutOvertaking)
}
