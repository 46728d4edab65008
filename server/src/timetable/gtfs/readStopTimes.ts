import { sharedArray } from '../../workers/shared'
import { CallFlag, NONE, type Faults, type Timetable } from '../timetable'
import { groupRows, type Groups } from './columns'
import { mostRowsIn, readTable, type GtfsFiles, type Row } from './table'
import { lookUp, parseDistance, parseTime, parseWhole } from './values'

/** stop_times.txt as columns, in the file's order. A time that the feed leaves out is `NONE`. */
export type StopTimeRows = {
  byTrip: Groups
  line: Int32Array
  sequence: Int32Array
  stop: Int32Array
  arrival: Int32Array
  departure: Int32Array
  flags: Uint8Array
  distance: Float32Array
  /** The `stop_headsign` of the rows that have one. */
  headsigns: Map<number, string>
  /** The trips of which a row was at fault. */
  damagedTripIds: Set<string>
  /** The trips that serve some stop or area on demand, within a window of time. Such rows are left out. */
  onDemandTripIds: Set<string>
}

type Known = Pick<Timetable, 'stops' | 'stopIndexById'> & { tripRowById: Map<string, number> }

const NOT_AVAILABLE = 1
const PHONE_AHEAD = 2
const ASK_DRIVER = 3

export const readStopTimes = (files: GtfsFiles, faults: Faults, known: Known): StopTimeRows => {
  const room = mostRowsIn(files, 'stop_times.txt')
  let count = 0
  const trips = sharedArray(Int32Array, room)
  const lines = sharedArray(Int32Array, room)
  const sequences = sharedArray(Int32Array, room)
  const stops = sharedArray(Int32Array, room)
  const arrivals = sharedArray(Int32Array, room)
  const departures = sharedArray(Int32Array, room)
  const flags = sharedArray(Uint8Array, room)
  const distances = sharedArray(Float32Array, room)
  const headsigns = new Map<number, string>()
  const damagedTripIds = new Set<string>()
  const onDemandTripIds = new Set<string>()
  const platforms = new Map(
    [...known.stopIndexById].filter(([, stop]) => known.stops[stop]!.members[0] === stop),
  )

  readTable(files, 'stop_times.txt', faults, ({ required, optional }) => {
    const trip = required('trip_id')
    const stop = optional('stop_id')
    const sequence = required('stop_sequence')
    const arrival = optional('arrival_time')
    const departure = optional('departure_time')
    const pickUp = optional('pickup_type')
    const dropOff = optional('drop_off_type')
    const pickUpBooking = optional('pickup_booking_rule_id')
    const dropOffBooking = optional('drop_off_booking_rule_id')
    const distance = optional('shape_dist_traveled')
    const headsign = optional('stop_headsign')
    const window = optional('start_pickup_drop_off_window')
    const [area, group] = [optional('location_id'), optional('location_group_id')]

    const readCall = (row: Row, line: number) => {
      const tripRow = lookUp(known.tripRowById, trip(row), 'trip')
      const platform = lookUp(platforms, stop(row), 'stop')
      const order = parseWhole(sequence(row))
      const along = parseDistance(distance(row))
      const arrives = arrival(row) || departure(row)
      const leaves = departure(row) || arrives
      const arrivalSec = arrives === '' ? NONE : parseTime(arrives)
      const departureSec = leaves === arrives ? arrivalSec : parseTime(leaves)
      const on = parseWhole(pickUp(row), 0, ASK_DRIVER)
      const off = parseWhole(dropOff(row), 0, ASK_DRIVER)
      const booked =
        on === PHONE_AHEAD ||
        off === PHONE_AHEAD ||
        pickUpBooking(row) !== '' ||
        dropOffBooking(row) !== ''

      if (headsign(row) !== '') headsigns.set(count, headsign(row))
      trips[count] = tripRow
      stops[count] = platform
      lines[count] = line
      sequences[count] = order
      distances[count] = along
      arrivals[count] = arrivalSec
      departures[count] = departureSec
      flags[count] =
        (on === NOT_AVAILABLE ? 0 : CallFlag.board) |
        (off === NOT_AVAILABLE ? 0 : CallFlag.alight) |
        (booked ? CallFlag.booking : 0)
      count++
    }
    return (row, line) => {
      try {
        if (window(row) || area(row) || group(row)) onDemandTripIds.add(trip(row))
        else readCall(row, line)
      } catch (error) {
        damagedTripIds.add(trip(row))
        throw error
      }
    }
  })

  return {
    byTrip: groupRows(trips.subarray(0, count), known.tripRowById.size),
    line: lines,
    sequence: sequences,
    stop: stops,
    arrival: arrivals,
    departure: departures,
    flags: flags,
    distance: distances,
    headsigns,
    damagedTripIds,
    onDemandTripIds,
  }
}
