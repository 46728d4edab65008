import type { Approach } from '@halfpast/contract/trains'

import type { Moment } from '../live/read'
import type { Coming } from '../rides/coming'
import type { Hop } from '../timetable/calls'
import { courseOfPattern, nameOfCall, type Course } from './railLines'
import { servedCalls } from './stopping'
import { placeOnCourse, toHundredths } from './whereabouts'

/** As many names as fit across a small phone. */
const MOST_STATIONS = 4

/** A train that starts at the rider's station has nothing behind it, so its first stops stand in. */
const firstStops = ({ timetable }: Moment, course: Course, run: Coming<Hop>): Approach => {
  const between = servedCalls(timetable, run)
  const shown = between.slice(0, MOST_STATIONS - 2)
  return {
    stations: [run.board, ...shown, run.alight].map((call) => nameOfCall(course, call)),
    board: 0,
    gapAfter: between.length > shown.length ? shown.length : null,
    train: run.times.progress?.atStop ? { at: 0, soon: 0 } : null,
  }
}

/** A train that is further back stands at the start, under the name of the station nearest to it. */
const lastStations = (
  { nowSec }: Moment,
  course: Course,
  { times, board }: Coming<Hop>,
): Approach => {
  const boardStep = course.stepOfCall[board]!
  const firstStep = Math.max(0, boardStep + 1 - MOST_STATIONS)
  const stations = course.names.slice(firstStep, boardStep + 1)
  const approach = { stations, board: stations.length - 1, gapAfter: null, train: null }
  const isOnItsWay = times.progress || (times.estimate && times.departures[0]! <= nowSec)
  if (!isOnItsWay) return approach

  const { at, soon } = placeOnCourse(course, times, nowSec)
  const nearest = Math.round(at)
  if (nearest < firstStep) {
    const withTrain = stations.with(0, course.names[nearest]!)
    return { ...approach, stations: withTrain, gapAfter: 0, train: { at: 0, soon: 0 } }
  }
  const along = (steps: number) => toHundredths(Math.max(0, steps - firstStep))
  return { ...approach, train: { at: along(at), soon: along(soon) } }
}

export const approachOf = (moment: Moment, run: Coming<Hop>) =>
  (run.board === 0 ? firstStops : lastStations)(
    moment,
    courseOfPattern(moment.timetable, run.pattern)!,
    run,
  )
