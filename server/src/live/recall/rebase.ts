import { stopsOfPattern } from '../../timetable/patterns'
import { runsOn, serviceDay } from '../../timetable/serviceDays'
import type { Timetable } from '../../timetable/timetable'
import { departureSec, patternOfTrip, routeOfTrip, tripsStartingAt } from '../../timetable/trips'
import { forEachInSlices } from '../../util/slices'
import { runKey, type LiveSnapshot, type LiveView, type Run, type RunTimes } from '../snapshot'

const callsOf = (timetable: Timetable, trip: number) =>
  Array.from(
    stopsOfPattern(timetable, patternOfTrip(timetable, trip)),
    (stop, call) => `${timetable.stops[stop]!.id} ${departureSec(timetable, trip, call)}`,
  ).join()

/** The trip of another timetable that makes the same calls that day. Its id need not be the same. */
const sameTripIn = (next: Timetable, timetable: Timetable, { trip, serviceDate }: Run) => {
  const calls = callsOf(timetable, trip)
  const day = serviceDay(next, serviceDate)
  const alike = tripsStartingAt(
    next,
    routeOfTrip(timetable, trip).id,
    departureSec(timetable, trip, 0),
  ).filter((other) => runsOn(next, other, day) && callsOf(next, other) === calls)
  return alike.find((other) => next.trips.ids[other] === timetable.trips.ids[trip]) ?? alike[0]
}

/** A snapshot under the indexes of the `next` timetable, without the runs that it no longer has. */
export const rebase = async (
  { timetable, snapshot }: LiveView,
  next: Timetable,
): Promise<LiveSnapshot> => {
  const moved = async (runs: ReadonlyMap<string, RunTimes>) => {
    const found = new Map<string, RunTimes>()
    await forEachInSlices(runs.values(), (times) => {
      const trip = sameTripIn(next, timetable, times)
      if (trip !== undefined) found.set(runKey({ ...times, trip }), { ...times, trip })
    })
    return found
  }
  return {
    ...snapshot,
    runs: await moved(snapshot.runs),
    remembered: await moved(snapshot.remembered),
  }
}
