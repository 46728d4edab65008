import type { LatLon } from '@halfpast/contract/geo'

import type { Faults } from '../timetable'
import { rowsInSequence } from './columns'
import { gtfsError, MOST_FAULTY_SHARE, noteFault, tooManyFaults } from './faults'
import type { StopTimeRows } from './readStopTimes'
import type { TripRow } from './readTrips'
import { settleTripCalls } from './tripCalls'

/** More trips than this with no stop times means that the file was cut off. */
const MOST_EMPTY_SHARE = 0.01

/** The trips that can be ridden, each with its rows in order. It throws if too many cannot. */
export const soundTrips = (
  tripRows: TripRow[],
  stopTimes: StopTimeRows,
  stops: LatLon[],
  faults: Faults,
) => {
  const { byTrip, sequence, onDemandTripIds } = stopTimes
  const sound: { trip: TripRow; rows: Int32Array }[] = []
  const damagedIds = new Set(stopTimes.damagedTripIds)
  const emptyIds: string[] = []
  for (const [tripRow, trip] of tripRows.entries()) {
    const rows = rowsInSequence(byTrip, tripRow, sequence)
    if (rows.length < 2) {
      if (!onDemandTripIds.has(trip.id) && !damagedIds.has(trip.id)) emptyIds.push(trip.id)
    } else if (settleTripCalls(stopTimes, stops, rows, faults)) sound.push({ trip, rows })
    else damagedIds.add(trip.id)
  }

  const { size: count } = new Set([...tripRows.map(({ id }) => id), ...damagedIds])
  if (damagedIds.size > count * MOST_FAULTY_SHARE)
    throw tooManyFaults(`${damagedIds.size} of ${count} trips are damaged`, faults)
  if (emptyIds.length > count * MOST_EMPTY_SHARE) {
    const cause = `${emptyIds.length} of ${count} trips have fewer than two stops, the first being "${emptyIds[0]}"`
    throw gtfsError('stop_times.txt', null, cause)
  }
  for (const id of emptyIds)
    noteFault(faults, 'stop_times.txt', null, `trip "${id}" has fewer than two stops`)
  return sound
}
