import { stopsOfPattern } from '@halfpast/server/timetable/patterns'
import type { Timetable } from '@halfpast/server/timetable/timetable'
import { arrivalSec, departureSec, patternOfTrip } from '@halfpast/server/timetable/trips'
import bindings, { type transit_realtime } from 'gtfs-realtime-bindings'

import { progressOf, tripDescriptorOf } from './positions'
import type { TrueRun } from './truth'

const { CANCELED } = bindings.transit_realtime.TripDescriptor.ScheduleRelationship
const { SKIPPED } = bindings.transit_realtime.TripUpdate.StopTimeUpdate.ScheduleRelationship

const REACH_SEC = 35 * 60
const LAST_SEQUENCE = 999

/** The delay that the feed gives every stop ahead: the one the vehicle has now. */
const reportedDelay = (timetable: Timetable, run: TrueRun, sec: number): number => {
  const { trip, day, previous } = run
  // The real feed copies an inbound delay onto the next run whole, whatever the layover.
  if (previous && !previous.cancelled && previous.arrival.at(-1)! > sec) {
    return reportedDelay(timetable, previous, sec)
  }
  const { position, share } = progressOf(run, sec)
  const dueOut = departureSec(timetable, trip, position)
  const dueHere =
    day.startSec + dueOut + share * (arrivalSec(timetable, trip, position + 1) - dueOut)
  return Math.round(share === 0 ? Math.max(0, sec - dueHere) : sec - dueHere)
}

export const tripUpdateOf = (
  timetable: Timetable,
  run: TrueRun,
  feedSec: number,
): transit_realtime.ITripUpdate | null => {
  const trip = tripDescriptorOf(timetable, run)
  if (run.cancelled) return { trip: { ...trip, scheduleRelationship: CANCELED } }
  if (!run.tracked) return null

  const delaySec = reportedDelay(timetable, run, feedSec)
  const stops = stopsOfPattern(timetable, patternOfTrip(timetable, run.trip))
  const ahead = Array.from(stops, (stop, position) => ({
    stopId: timetable.stops[stop]!.id,
    position,
    time: run.day.startSec + arrivalSec(timetable, run.trip, position) + delaySec,
  })).filter(
    ({ position, time }) => run.arrival[position]! > feedSec && time <= feedSec + REACH_SEC,
  )
  const [next, afterNext] = ahead
  if (!next) return null

  const runsBackwards = run.trip % 17 === 0
  if (runsBackwards && afterNext) afterNext.time = next.time - 5
  const firstSequence = run.trip % 25 === 0 ? 2 : 1
  return {
    trip,
    vehicle: { id: run.vehicleId, label: run.vehicleId },
    timestamp: feedSec,
    stopTimeUpdate: ahead.map(({ stopId, position, time }) => ({
      stopId,
      stopSequence: position === stops.length - 1 ? LAST_SEQUENCE : firstSequence + position,
      ...(position === run.skipped ? { scheduleRelationship: SKIPPED } : { arrival: { time } }),
    })),
  }
}
