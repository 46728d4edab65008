import bindings, { type transit_realtime } from 'gtfs-realtime-bindings'

import { instantIn, numberIn, type EntityReader } from './message'
import { DELETED, runNameOf, type RunName } from './runName'

const { TripDescriptor, TripUpdate } = bindings.transit_realtime
const { CANCELED, REPLACEMENT } = TripDescriptor.ScheduleRelationship
const { SKIPPED, NO_DATA } = TripUpdate.StopTimeUpdate.ScheduleRelationship

/** An instant, or else a delay against the timetable. */
export type EventReport = { sec: number } | { delaySec: number }

export type StopReport = {
  /** "" when the sequence alone names the call. */
  stopId: string
  sequence: number | null
  skipped: boolean
  /** The agency has no times from here until the next stop for which it gives one. */
  noData: boolean
  arrival: EventReport | null
  departure: EventReport | null
}

/** A trip update in the feed's own ids, so it outlives a change of timetable. */
export type UpdateReport = {
  run: RunName
  atSec: number
  vehicleId: string
  cancelled: boolean
  /** Cancelled, and not to be listed. */
  unlisted: boolean
  /** `stops` are all that the run makes. */
  replaced: boolean
  /** The whole run's delay, which holds until a stop has its own. */
  delaySec: number | null
  stops: StopReport[]
}

const readEvent = (
  event: transit_realtime.TripUpdate.IStopTimeEvent | null | undefined,
): EventReport | null => {
  const sec = instantIn(event, 'time')
  if (sec !== null) return { sec }
  const delaySec = numberIn(event, 'delay')
  return delaySec === null ? null : { delaySec }
}

const readStop = (stop: transit_realtime.TripUpdate.IStopTimeUpdate): StopReport => {
  const skipped = stop.scheduleRelationship === SKIPPED
  const noData = stop.scheduleRelationship === NO_DATA
  const sequence = numberIn(stop, 'stopSequence')
  const assignedId = stop.stopTimeProperties?.assignedStopId
  return {
    // An assigned stop is not the timetable's, so the sequence is the surer name of the call.
    stopId: assignedId && sequence !== null ? '' : stop.stopId || assignedId || '',
    sequence,
    skipped,
    noData,
    arrival: skipped || noData ? null : readEvent(stop.arrival),
    departure: skipped || noData ? null : readEvent(stop.departure),
  }
}

export const readUpdate: EntityReader<UpdateReport> = ({ tripUpdate }, feedSec) => {
  if (!tripUpdate) return null
  const relationship = numberIn(tripUpdate.trip, 'scheduleRelationship')
  return {
    run: runNameOf(tripUpdate.trip),
    atSec: Math.min(instantIn(tripUpdate, 'timestamp') ?? feedSec, feedSec),
    vehicleId: tripUpdate.vehicle?.id ?? '',
    cancelled: relationship === CANCELED || relationship === DELETED,
    unlisted: relationship === DELETED,
    replaced: relationship === REPLACEMENT,
    delaySec: numberIn(tripUpdate, 'delay'),
    stops: (tripUpdate.stopTimeUpdate ?? []).map(readStop),
  }
}
