import type { Label, Rider } from './labels'
import type { Run } from './lanes'
import type { Span } from './rules'
import type { Schedule } from './schedule'

/** A stretch of one run, between two positions in its list of stops. */
export type Ride = { run: Run; from: number; to: number; stayAboard: boolean }

/** A journey as it is really travelled, whichever way it was searched. It has no rides when it is all on foot. */
export type Journey = Span & { meters: number; transfers: number; rides: Ride[] }

export const journeyOf = (schedule: Schedule, arrived: Label): Journey => {
  const { mirrored, runs, runLane, laneFirstCall } = schedule
  const rides: Ride[] = []
  let rider: Rider | null = arrived.rider
  let alightCall: number | null = arrived.alightCall
  while (rider) {
    const run = runs[rider.run]!
    const firstCall = laneFirstCall[runLane[rider.run]!]!
    const lastCall = laneFirstCall[runLane[rider.run]! + 1]! - 1
    const endCall = alightCall ?? lastCall
    rides.push(
      mirrored
        ? {
            run,
            from: lastCall - endCall,
            to: lastCall - rider.call,
            stayAboard: alightCall === null,
          }
        : {
            run,
            from: rider.call - firstCall,
            to: endCall - firstCall,
            stayAboard: rider.stayedFrom !== null,
          },
    )
    alightCall = rider.changedFrom?.alightCall ?? null
    rider = rider.stayedFrom ?? rider.changedFrom?.rider ?? null
  }
  return {
    departSec: mirrored ? -arrived.sec : arrived.departSec,
    arriveSec: mirrored ? -arrived.departSec : arrived.sec,
    meters: arrived.meters,
    transfers: arrived.rides - 1,
    rides: mirrored ? rides : rides.toReversed(),
  }
}
