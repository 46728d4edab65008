import type { Timetable } from '../timetable'
import { groupPatterns } from './groupPatterns'
import { addInterchanges } from './interchanges'
import { noteRoutesAtStops, packPatterns } from './packPatterns'
import { packTrips } from './packTrips'
import { readRoutes } from './readRoutes'
import { readServices } from './readServices'
import { pathsOf, type ShapeRows } from './readShapes'
import { readStops } from './readStops'
import { readStopTimes } from './readStopTimes'
import { readTrips } from './readTrips'
import { gtfsError, type GtfsFiles } from './table'

const REQUIRED_FILES = ['stops.txt', 'routes.txt', 'trips.txt', 'stop_times.txt']

/** Reads all of a feed but its shapes, or throws an error that names the file, line and cause. */
export const readSchedule = (files: GtfsFiles) => {
  const missing = REQUIRED_FILES.find((file) => !files.get(file)?.length)
  if (missing) throw gtfsError(missing, null, 'the file is missing or empty')

  const { stops, stopIndexById } = readStops(files)
  addInterchanges({ stops, stopIndexById })
  const { routes, routeIndexById } = readRoutes(files)
  const { services, serviceIndexById } = readServices(files)
  const { tripRows, tripRowById } = readTrips(files, { routeIndexById, serviceIndexById })
  const stopTimes = readStopTimes(files, { stops, stopIndexById, tripRowById })
  const patterns = groupPatterns(tripRows, stopTimes, stops)
  if (patterns.length === 0) throw gtfsError('trips.txt', null, 'there are no trips')
  return { named: { stops, stopIndexById, routes, routeIndexById, services }, stopTimes, patterns }
}

export const packTimetable = (
  { named, stopTimes, patterns }: ReturnType<typeof readSchedule>,
  shapes: ShapeRows,
  version: string,
) => {
  const timetable: Timetable = {
    version,
    ...named,
    ...packTrips(patterns, stopTimes),
    ...packPatterns(patterns, pathsOf(shapes), stopTimes, named.stops),
  }
  noteRoutesAtStops(timetable)
  return timetable
}
