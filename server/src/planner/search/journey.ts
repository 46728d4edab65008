import type { Label, Rider } from './labels'
import type { Run } from './lanes'
import { patienceUntil } from './riders'
import type { Span } from './rules'
import { departureAt, type Schedule } from './schedule'

/** A stretch of one run, between two positions in its list of stops. */
export type Ride = { run: Run; from: number; to: number; stayAboard: boolean }

/** A journey as it is travelled, whichever way it was searched. One on foot has no rides. */
export type Journey = Span & { meters: number; transfers: number; rides: Ride[] }

/** Turns a schedule's times into real ones, and back. */
export const spanOn = ({ mirrored }: Schedule, { departSec, arriveSec }: Span): Span =>
  mirrored ? { departSec: 0 - arriveSec, arriveSec: 0 - departSec } : { departSec, arriveSec }

/**
 * A mirrored search takes the last run that makes each change, where a rider would take the first
 * that comes. This moves the ride behind `label` as close as it can go to the one that `next` is on.
 */
const closeUp = (schedule: Schedule, label: Label, next: Rider): Rider => {
  const { laneFirstRun, runLane, runArrivals, arrivals } = schedule
  const { rider, alightCall } = label
  if (!rider.changedFrom) return rider
  const arrives = (run: number) => arrivals[runArrivals[run]! + alightCall]!
  const lastArrivalSec = arrives(rider.run) + departureAt(schedule, next.call, next.run) - label.sec
  const lastDepartureSec = patienceUntil(rider.changedFrom.sec)
  const end = laneFirstRun[runLane[rider.run]! + 1]!
  let { run } = rider
  while (
    run + 1 < end &&
    arrives(run + 1) <= lastArrivalSec &&
    departureAt(schedule, rider.call, run + 1) <= lastDepartureSec
  )
    run++
  return { ...rider, run }
}

const rideOf = (schedule: Schedule, rider: Rider, alightCall: number | null): Ride => {
  const lane = schedule.runLane[rider.run]!
  const run = schedule.runs[rider.run]!
  const firstCall = schedule.laneFirstCall[lane]!
  const lastCall = schedule.laneFirstCall[lane + 1]! - 1
  const endCall = alightCall ?? lastCall
  return schedule.mirrored
    ? { run, from: lastCall - endCall, to: lastCall - rider.call, stayAboard: alightCall === null }
    : {
        run,
        from: rider.call - firstCall,
        to: endCall - firstCall,
        stayAboard: rider.stayedFrom !== null,
      }
}

/** A ride and those before it in the search's order, last first. */
const ridesBack = (schedule: Schedule, rider: Rider, alightCall: number | null): Ride[] => {
  const { stayedFrom, changedFrom } = rider
  const ride = rideOf(schedule, rider, alightCall)
  if (stayedFrom) return [ride, ...ridesBack(schedule, stayedFrom, null)]
  if (!changedFrom) return [ride]
  const before = schedule.mirrored ? closeUp(schedule, changedFrom, rider) : changedFrom.rider
  return [ride, ...ridesBack(schedule, before, changedFrom.alightCall)]
}

export const journeyOf = (schedule: Schedule, arrived: Label): Journey => {
  const rides = ridesBack(schedule, arrived.rider, arrived.alightCall)
  return {
    ...spanOn(schedule, { departSec: arrived.departSec, arriveSec: arrived.sec }),
    meters: arrived.meters,
    transfers: arrived.rides - 1,
    rides: schedule.mirrored ? rides : rides.toReversed(),
  }
}
