import type { Faults } from '../timetable'
import { readTable, type GtfsFiles } from './table'
import { lookUp, parseTime, parseWhole, register } from './values'

export type TripRow = {
  id: string
  route: number
  service: number
  headsign: string
  direction: number
  blockId: string
  shapeId: string
  /** When each run leaves, if frequencies.txt repeats the trip. */
  repeatsAt: number[] | null
}

type Known = { routeIndexById: Map<string, number>; serviceIndexById: Map<string, number> }

const MIN_HEADWAY_SEC = 30

export const readTrips = (
  files: GtfsFiles,
  faults: Faults,
  { routeIndexById, serviceIndexById }: Known,
) => {
  const tripRows: TripRow[] = []
  const tripRowById = new Map<string, number>()

  readTable(files, 'trips.txt', faults, ({ required, optional }) => {
    const id = required('trip_id')
    const route = required('route_id')
    const service = required('service_id')
    const headsign = optional('trip_headsign')
    const direction = optional('direction_id')
    const block = optional('block_id')
    const shape = optional('shape_id')
    return (row) => {
      const trip: TripRow = {
        id: id(row),
        route: lookUp(routeIndexById, route(row), 'route'),
        service: lookUp(serviceIndexById, service(row), 'service'),
        headsign: headsign(row),
        direction: parseWhole(direction(row), 0, 1),
        blockId: block(row),
        shapeId: shape(row),
        repeatsAt: null,
      }
      register(tripRowById, trip.id, 'trip')
      tripRows.push(trip)
    }
  })

  readTable(files, 'frequencies.txt', faults, ({ required }) => {
    const id = required('trip_id')
    const start = required('start_time')
    const end = required('end_time')
    const headway = required('headway_secs')
    return (row) => {
      const trip = tripRows[lookUp(tripRowById, id(row), 'trip')]!
      // Its own times are only a pattern, even if this row is at fault.
      trip.repeatsAt ??= []
      const endSec = parseTime(end(row))
      const headwaySec = parseWhole(headway(row), MIN_HEADWAY_SEC)
      for (let sec = parseTime(start(row)); sec < endSec; sec += headwaySec)
        trip.repeatsAt.push(sec)
    }
  })

  return { tripRows, tripRowById }
}
