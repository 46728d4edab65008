import type { Disruption } from '@halfpast/contract/live'

import { stopsAt, type RunTimes } from '../live/read'

/** A run at one of its stops. `call` indexes the trip's stops, which tells a loop's visits apart. */
export type Call = { times: RunTimes; call: number }

/** Two calls of one run: the rider gets on at `board` and off at `alight`. */
export type Ride = { times: RunTimes; board: number; alight: number }

export const boardingOf = ({ times, board }: Pick<Ride, 'times' | 'board'>): Call => ({
  times,
  call: board,
})

export const alightingOf = ({ times, alight }: Ride): Call => ({ times, call: alight })

/** Why a call will not be made, or null when it will. */
export const disruptionAt = ({ times, call }: Call) => {
  if (times.cancelled) return 'cancelled'
  return stopsAt(times, call) ? null : 'not_stopping'
}

/** Why a ride cannot be taken, or null when it can. */
export const disruptionOf = (ride: Ride): Disruption | null =>
  disruptionAt(boardingOf(ride)) ?? (disruptionAt(alightingOf(ride)) && 'skips_destination')

export const canRide = (ride: Ride) => disruptionOf(ride) === null
