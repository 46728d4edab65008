import { hash } from 'node:crypto'

import type { Schedule, ScheduleQuery } from '@halfpast/contract/schedule'
import { addDays, adelaideDate, serviceDayStartSec } from '@halfpast/contract/time'

import {
  departureDelay,
  lastSeenLate,
  type LiveSnapshot,
  type Run,
  runTimes,
  stampOf,
} from '../live/read'
import { boardingOf, disruptionAt, disruptionOf } from '../rides/ride'
import { type Boarding, type Hop, runsDue } from '../timetable/calls'
import { restrictionAt } from '../timetable/patterns'
import { lastServiceDate } from '../timetable/serviceDays'
import type { Timetable } from '../timetable/timetable'
import { arrivalSec, departureSec, headsignAt } from '../timetable/trips'
import { boardingsOf } from './rides'
import { continuationOf, variantOf } from './variants'

/** Yesterday, whose trips can run past midnight, then today and a whole week. */
const DAYS_FROM_TODAY = [-1, 0, 1, 2, 3, 4, 5, 6, 7]

const EDITION_LENGTH = 12

const isOpenToAll = (timetable: Timetable, at: Boarding | Hop) =>
  !restrictionAt(timetable, at.pattern, at.board) &&
  !('alight' in at && restrictionAt(timetable, at.pattern, at.alight))

export const scheduleOf = (
  timetable: Timetable,
  snapshot: LiveSnapshot,
  query: ScheduleQuery,
  nowMs: number,
): Schedule => {
  const dates = DAYS_FROM_TODAY.map((days) => addDays(adelaideDate(nowMs), days))
  const fromSec = serviceDayStartSec(dates[0]!)
  const toSec = serviceDayStartSec(dates.at(-1)!) + timetable.times.latestSec
  const boardings = boardingsOf(timetable, query).filter(
    (at) => query.routeId !== undefined || isOpenToAll(timetable, at),
  )
  const calls: Schedule['calls'] = []
  const callIndexes = new Map<string, number>()
  const changes: Schedule['changes'] = []
  const hops = new Map<Hop, { variant: number; run: Run }>()

  const rideOn = (hop: Hop, run: Run) => {
    if (!hops.has(hop)) hops.set(hop, { variant: hops.size, run })
    const rideSec =
      arrivalSec(timetable, run.trip, hop.alight) - departureSec(timetable, run.trip, hop.board)
    return { variant: hops.get(hop)!.variant, rideSec }
  }

  for (const due of runsDue(timetable, boardings, fromSec, toSec)) {
    const { at, trip } = due
    const day = dates.indexOf(due.serviceDate)
    if (day === -1) continue
    const continuesAs = 'alight' in at ? continuationOf(timetable, at, due) : undefined
    const key = `${trip} ${at.board} ${continuesAs}`
    const call = callIndexes.get(key) ?? calls.length
    callIndexes.set(key, call)
    calls[call] ??= {
      tripId: timetable.trips.ids[trip]!,
      headsign: headsignAt(timetable, trip, at.board),
      departureSec: departureSec(timetable, trip, at.board),
      days: [],
      continuesAs,
      ...('alight' in at && rideOn(at, due)),
    }
    calls[call].days.push(day)

    const run = { times: runTimes(timetable, snapshot, due), ...at }
    const delaySec = departureDelay(run.times, at.board)
    const disruption = 'alight' in run ? disruptionOf(run) : disruptionAt(boardingOf(run))
    const lastSeenLateSec = lastSeenLate(run.times, at.board) ?? undefined
    if (delaySec !== null || disruption || lastSeenLateSec)
      changes.push({ call, day, delaySec, disruption, lastSeenLateSec })
  }

  const edition = hash('sha1', JSON.stringify([dates, calls])).slice(0, EDITION_LENGTH)
  const live = {
    ...stampOf(snapshot),
    edition,
    dates,
    lastDate: lastServiceDate(timetable),
    changes,
  }
  if (query.have === edition) return { ...live, calls: [], variants: [] }
  const variants = [...hops].map(([hop, { run }]) => variantOf({ timetable, snapshot }, hop, run))
  return { ...live, calls, variants }
}
