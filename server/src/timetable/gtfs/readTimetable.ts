import type { Timetable } from '../timetable'
import { gtfsError, joinFaults, noFaults } from './faults'
import { groupPatterns } from './groupPatterns'
import { addInterchanges } from './interchanges'
import { noteRoutesAtStops, packPatterns } from './packPatterns'
import { packTrips } from './packTrips'
import { readRoutes } from './readRoutes'
import { readServices } from './readServices'
import { pathsOf, type ShapeRows } from './readShapes'
import { readStops } from './readStops'
import { readStopTimes } from './readStopTimes'
import { readTransfers } from './readTransfers'
import { readTrips } from './readTrips'
import { serviceSpan } from './serviceSpan'
import type { GtfsFiles } from './table'

const REQUIRED_FILES = ['stops.txt', 'routes.txt', 'trips.txt', 'stop_times.txt']

/** Reads all of a feed but its shapes. A broken one throws an error that names the file, line and cause. */
export const readSchedule = (files: GtfsFiles) => {
  const missing = REQUIRED_FILES.find((file) => !files.get(file)?.length)
  if (missing) throw gtfsError(missing, null, 'the file is missing or empty')

  const faults = noFaults()
  const { stops, stopIndexById } = readStops(files, faults)
  addInterchanges({ stops, stopIndexById })
  const { routes, routeIndexById } = readRoutes(files, faults)
  const { services, serviceIndexById } = readServices(files, faults)
  const { tripRows, tripRowById } = readTrips(files, faults, { routeIndexById, serviceIndexById })
  const stopTimes = readStopTimes(files, faults, { stops, stopIndexById, tripRowById })
  const patterns = groupPatterns(tripRows, stopTimes, stops, faults)
  if (patterns.length === 0) throw gtfsError('trips.txt', null, 'there are no trips')
  const transfers = readTransfers(files, faults)
  const named = { stops, stopIndexById, routes, routeIndexById, services, transfers }
  return { named, stopTimes, patterns, faults }
}

export const packTimetable = (
  { named, stopTimes, patterns, faults }: ReturnType<typeof readSchedule>,
  shapes: ShapeRows,
  version: string,
) => {
  const packed = packTrips(patterns, stopTimes)
  const timetable: Timetable = {
    version,
    ...named,
    ...packed,
    span: serviceSpan(named.services, packed.trips.service),
    dropped: joinFaults(faults, shapes.faults),
    ...packPatterns(patterns, pathsOf(shapes), stopTimes, named.stops),
  }
  noteRoutesAtStops(timetable)
  return timetable
}
