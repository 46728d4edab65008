import { Refusal } from '@halfpast/contract/errors'
import type { DiagramPoint, DiagramTrain } from '@halfpast/contract/lineStatus'

import type { Moment } from '../live/read'
import { arrivalTimeOf } from '../rides/callTime'
import { alertsOfLine, lineStatus } from './lineStatus'
import type { LineTrain } from './lineTrains'
import {
  headingOf,
  nameOfCall,
  railLines,
  stationName,
  type Course,
  type RailLine,
} from './railLines'
import { placeOnCourse, toHundredths, whereaboutsOf } from './whereabouts'

const pointAt = ({ layout }: RailLine, { rows }: Course, steps: number): DiagramPoint => {
  const [from, to] = [rows[Math.floor(steps)]!, rows[Math.ceil(steps)]!]
  const blend = (a: number, b: number) => toHundredths(a + (b - a) * (steps % 1))
  return { row: blend(from, to), lane: blend(layout.rows[from]!.lane, layout.rows[to]!.lane) }
}

const describeTrain = (
  { timetable, nowSec }: Moment,
  line: RailLine,
  { times, course, next, last, status, delaySec }: LineTrain,
): DiagramTrain => {
  const { at, soon } = placeOnCourse(course, times, nowSec)
  return {
    tripId: timetable.trips.ids[times.trip]!,
    serviceDate: times.serviceDate,
    status,
    delaySec,
    lastSeenLateSec: arrivalTimeOf({ times, call: next }).lastSeenLateSec,
    whereabouts: whereaboutsOf(course, times, nowSec),
    destination: nameOfCall(course, last),
    heading: headingOf(course),
    at: pointAt(line, course, at),
    soon: pointAt(line, course, soon),
  }
}

export const lineDiagram = (moment: Moment, lineId: string) => {
  const { timetable } = moment
  const line = railLines(timetable).find(
    ({ badge }) => badge.id.toLowerCase() === lineId.toLowerCase(),
  )
  if (!line) throw new Refusal('missing', 'not_found', 'This line is not in the current timetable.')

  const { status, closedLinks, drawn } = lineStatus(moment, line)
  return {
    line: status,
    closedLinks,
    stations: line.layout.rows.map(({ station, lane }) => ({
      id: timetable.stops[station]!.id,
      name: stationName(timetable, station),
      lane,
    })),
    links: line.layout.links,
    trains: drawn
      .map((train) => describeTrain(moment, line, train))
      .toSorted((a, b) => a.at.row - b.at.row),
    alerts: alertsOfLine(moment, line),
  }
}
