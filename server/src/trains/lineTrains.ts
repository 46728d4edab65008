import { statusOf } from '@halfpast/contract/status'
import { HOUR_SEC } from '@halfpast/contract/time'

import { currentDelay, nextCall, runTimes, type Moment } from '../live/read'
import { runsDue } from '../timetable/calls'
import type { RailLine } from './railLines'
import { searchAhead } from './searchAhead'

const ABOUT_TO_LEAVE_SEC = 600

/** How long ago a train can have been due to start, and still be under way. */
const LOOK_BACK_SEC = 4 * HOUR_SEC

const unfinishedRuns = (
  { timetable, snapshot, nowSec }: Moment,
  pattern: number,
  untilSec: number,
) =>
  runsDue(timetable, [{ pattern, board: 0 }], nowSec - LOOK_BACK_SEC, untilSec).flatMap((run) => {
    const times = runTimes(timetable, snapshot, run)
    const next = nextCall(times, nowSec)
    return next < times.arrivals.length && !times.unlisted ? { times, next } : []
  })

/** A line's trains that are under way or due to start by `untilSec`, cancelled ones included. */
export const trainsOfLine = (moment: Moment, line: RailLine, untilSec: number) =>
  [...line.courses].flatMap(([pattern, course]) =>
    unfinishedRuns(moment, pattern, untilSec).map(({ times, next }) => {
      const { nowSec } = moment
      const served = [...times.arrivals.keys()].filter((call) => !times.skippedCalls.includes(call))
      const cancelled = times.cancelled || served.length < 2
      const first = served[0] ?? 0
      const last = served.at(-1) ?? 0
      const delaySec = currentDelay(times, nowSec)
      // A train held at its origin counts as running from when it should have left.
      const started = next > first || times.scheduledDepartures[first]! <= nowSec
      return {
        times,
        next,
        course,
        /** The first and last calls that it will make. */
        first,
        last,
        cancelled,
        running: !cancelled && started && next <= last,
        status: statusOf(delaySec, cancelled),
        delaySec: delaySec ?? 0,
      }
    }),
  )

export type LineTrain = ReturnType<typeof trainsOfLine>[number]

export const isTracked = ({ status }: LineTrain) => status !== 'scheduled' && status !== 'cancelled'

/**
 * The trains that the diagram shows and the summary counts: those under way, and those seen waiting
 * to leave. A short line has moments with none, and then any tracked one about to leave stands in.
 */
export const drawnTrains = (trains: LineTrain[], nowSec: number) => {
  const aboutToLeave = (train: LineTrain) =>
    isTracked(train) &&
    train.next === 0 &&
    train.times.scheduledDepartures[0]! <= nowSec + ABOUT_TO_LEAVE_SEC
  const seen = trains.filter(
    (train) => train.running || (aboutToLeave(train) && train.times.progress?.atStop),
  )
  return seen.length > 0 ? seen : trains.filter(aboutToLeave)
}

/** When the line's next train sets out, or undefined when the timetable has none. */
export const nextStartSec = (moment: Moment, line: RailLine) =>
  searchAhead(moment.nowSec, (untilSec) => {
    const starts = trainsOfLine(moment, line, untilSec)
      .filter(({ cancelled, first, next }) => !cancelled && next <= first)
      .map(({ times, first }) => times.departures[first]!)
    return starts.length > 0 ? Math.min(...starts) : undefined
  })
