import bindings, { type transit_realtime } from 'gtfs-realtime-bindings'

import { runNameOf, type RunName } from '../match/findRun'
import { instantIn, numberIn, type EntityReader } from './message'

const { TripDescriptor, TripUpdate } = bindings.transit_realtime
const { SKIPPED, NO_DATA } = TripUpdate.StopTimeUpdate.ScheduleRelationship

/** Newer than the bindings, which have no name for it. */
const DELETED = 7
const NOT_RUNNING = new Set<unknown>([TripDescriptor.ScheduleRelationship.CANCELED, DELETED])

/** An instant, or else a delay against the timetable. */
export type EventReport = { sec: number } | { delaySec: number }

export type StopReport = {
  stopId: string
  skipped: boolean
  arrival: EventReport | null
  departure: EventReport | null
}

/** A trip update in the feed's own ids, so it outlives a change of timetable. */
export type UpdateReport = {
  run: RunName
  atSec: number
  vehicleId: string
  cancelled: boolean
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
  const isTimed = !skipped && stop.scheduleRelationship !== NO_DATA
  return {
    stopId: stop.stopId ?? '',
    skipped,
    arrival: isTimed ? readEvent(stop.arrival) : null,
    departure: isTimed ? readEvent(stop.departure) : null,
  }
}

export const readUpdate: EntityReader<UpdateReport> = ({ tripUpdate, isDeleted }, feedSec) => {
  if (!tripUpdate || isDeleted) return null
  return {
    run: runNameOf(tripUpdate.trip),
    atSec: Math.min(instantIn(tripUpdate, 'timestamp') ?? feedSec, feedSec),
    vehicleId: tripUpdate.vehicle?.id ?? '',
    cancelled: NOT_RUNNING.has(tripUpdate.trip.scheduleRelationship),
    stops: (tripUpdate.stopTimeUpdate ?? []).map(readStop),
  }
}
