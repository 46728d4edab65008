import { statusOf } from '@halfpast/contract/status'

import { callDelay } from '../live/runTimes'
import { stopAt } from '../timetable/patterns'
import { stationName, type RailLine } from './railLines'
import { unfinishedRuns, type Moment } from './runs'

/** A line's trains that are under way or due to start by `untilSec`, cancelled ones included. */
export const trainsOfLine = (moment: Moment, line: RailLine, untilSec: number) =>
  [...line.courses].flatMap(([pattern, course]) =>
    unfinishedRuns(moment, pattern, 0, untilSec).map(({ times, next }) => {
      const { timetable, nowSec } = moment
      const served = [...times.arrivals.keys()].filter((call) => !times.skippedCalls.includes(call))
      const cancelled = times.cancelled || served.length < 2
      const first = served[0] ?? 0
      const last = served.at(-1) ?? 0
      const delaySec = callDelay(times, served.find((call) => call >= next) ?? last)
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
        destination: stationName(timetable, stopAt(timetable, pattern, last)),
      }
    }),
  )

export type LineTrain = ReturnType<typeof trainsOfLine>[number]
