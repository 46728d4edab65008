import bindings, { type transit_realtime } from 'gtfs-realtime-bindings'

import { dashedDate, isTime, parseTime } from '../../timetable/gtfs/values'
import { numberIn } from './message'

const { SCHEDULED, UNSCHEDULED, CANCELED, REPLACEMENT } =
  bindings.transit_realtime.TripDescriptor.ScheduleRelationship

/** Newer than the bindings, which have no name for it. */
export const DELETED = 7

/** Any other run is an extra one, even if it borrows the id of the trip that it copies. */
const IN_TIMETABLE = new Set<number>([SCHEDULED, UNSCHEDULED, CANCELED, REPLACEMENT, DELETED])

/** A run as a feed names it. An absent id or date is "". */
export type RunName = {
  tripId: string
  routeId: string
  direction: number | null
  serviceDate: string
  /** From the start of the service day. */
  startSec: number | null
  isExtra: boolean
}

export const runNameOf = (trip: transit_realtime.ITripDescriptor): RunName => ({
  tripId: trip.tripId ?? '',
  routeId: trip.routeId ?? '',
  direction: numberIn(trip, 'directionId'),
  serviceDate: dashedDate(trip.startDate ?? ''),
  startSec: trip.startTime && isTime(trip.startTime) ? parseTime(trip.startTime) : null,
  isExtra: !IN_TIMETABLE.has(trip.scheduleRelationship ?? SCHEDULED),
})

/** Whether a name claims to be one run of the timetable, so that not finding it is a mismatch. */
export const namesOneRun = ({ tripId, routeId, startSec, isExtra }: RunName) =>
  !isExtra && (tripId !== '' || (routeId !== '' && startSec !== null))
