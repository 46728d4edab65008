import type { RideVariant } from '@halfpast/contract/schedule'
import { secFromIso } from '@halfpast/contract/time'

import { type LiveView, type Run, scheduledTimes } from '../live/read'
import { stageOf } from '../planner/journey'
import { rideLegOf } from '../planner/reply/rideLeg'
import type { Hop } from '../timetable/calls'
import { callCount } from '../timetable/patterns'
import { serviceDay } from '../timetable/serviceDays'
import { runsThrough } from '../timetable/through'
import { NONE, type Timetable } from '../timetable/timetable'
import { nextTripInBlock } from '../timetable/trips'

/** A hop as a plan would draw it, taking its proportions from one of its runs. */
export const variantOf = (view: LiveView, { board, alight }: Hop, run: Run): RideVariant => {
  const ride = { times: scheduledTimes(view.timetable, run), board, alight }
  const stage = stageOf(view.timetable, [ride])
  const leg = rideLegOf(view, ride, stage)
  const { route, toStopId, to, polyline } = leg
  const rideSec = Math.max(1, stage.arriveSec - stage.departSec)
  const stopsBetween = leg.stopsBetween.map(({ name, at }) => ({
    name,
    percent: Math.max(0, Math.ceil((100 * (secFromIso(at) - stage.departSec)) / rideSec)),
  }))
  return { route, fromCall: board, toCall: alight, toStopId, to, polyline, stopsBetween }
}

/** The id of the trip onto which a rider may stay aboard at the end of a hop. */
export const continuationOf = (timetable: Timetable, hop: Hop, { trip, serviceDate }: Run) => {
  if (hop.alight < callCount(timetable, hop.pattern) - 1) return undefined
  const next = nextTripInBlock(timetable, trip, serviceDay(timetable, serviceDate))
  return next !== NONE && runsThrough(timetable, trip, next) ? timetable.trips.ids[next] : undefined
}
