import { Refusal } from '@halfpast/contract/errors'
import type { DiagramTrain } from '@halfpast/contract/trains'

import type { Moment } from '../live/read'
import { alertsOfLine, lineStatus } from './lineStatus'
import { ABOUT_TO_LEAVE_SEC, trainsOfLine } from './lineTrains'
import { railLines, stationName, type RailLine } from './railLines'
import { placeOnDiagram, whereaboutsOf } from './whereabouts'

/** The trains under way, and those seen waiting to leave their first station. */
const diagramTrains = (moment: Moment, line: RailLine): DiagramTrain[] =>
  trainsOfLine(moment, line, moment.nowSec + ABOUT_TO_LEAVE_SEC)
    .filter(
      ({ running, cancelled, next, times }) =>
        running || (!cancelled && next === 0 && times.progress?.atStop),
    )
    .map(({ times, next, course, status, delaySec, destination }) => ({
      tripId: moment.timetable.trips.ids[times.trip]!,
      serviceDate: times.serviceDate,
      status,
      delaySec,
      whereabouts: whereaboutsOf(moment, line, course, times),
      destination,
      heading: course.rows[0]! < course.rows.at(-1)! ? ('down' as const) : ('up' as const),
      ...placeOnDiagram(moment.nowSec, line, course, times, next),
    }))
    .toSorted((a, b) => a.at.row - b.at.row)

export const lineDiagram = (moment: Moment, lineId: string) => {
  const { timetable } = moment
  const line = railLines(timetable).find(
    ({ badge }) => badge.id.toLowerCase() === lineId.toLowerCase(),
  )
  if (!line) throw new Refusal('missing', 'not_found', 'This line is not in the current timetable.')

  const { status, closedLinks } = lineStatus(moment, line)
  return {
    line: status,
    closedLinks,
    stations: line.layout.rows.map(({ station, lane }) => ({
      id: timetable.stops[station]!.id,
      name: stationName(timetable, station),
      lane,
    })),
    links: line.layout.links,
    trains: diagramTrains(moment, line),
    alerts: alertsOfLine(moment, line),
  }
}
