import { POSITION_FRESH_SEC } from '@halfpast/contract/status'

import type { RunTimes } from '../snapshot'

/**
 * A vehicle that is on its trip's line well before its time. Mostly it is on its way to the start.
 * One that keeps going forwards is really running the trip, to times that the timetable lacks.
 */
export type HeadStart = { fromMeters: number; meters: number; atSec: number; advances: number }

const LEAST_STEP_METERS = 100
const PROVEN_ADVANCES = 4
const PROVEN_METERS = 2000
/** Any earlier, and it has the wrong trip's name. */
const MOST_EARLY_SEC = 30 * 60

export const headStartAfter = (
  before: HeadStart | null,
  meters: number,
  atSec: number,
): HeadStart => {
  const goesOn =
    before &&
    atSec - before.atSec <= POSITION_FRESH_SEC &&
    meters > before.meters - LEAST_STEP_METERS
  if (!goesOn) return { fromMeters: meters, meters, atSec, advances: 0 }
  if (meters < before.meters + LEAST_STEP_METERS) return { ...before, atSec }
  return { ...before, meters, atSec, advances: before.advances + 1 }
}

/** The times that a run is evidently working to, or null while its head start is unproven. */
export const workingTimes = (
  scheduled: RunTimes,
  { fromMeters, meters, advances }: HeadStart,
  earlySec: number,
): RunTimes | null => {
  const isProven = advances >= PROVEN_ADVANCES && meters - fromMeters >= PROVEN_METERS
  if (!isProven || earlySec <= 0 || earlySec > MOST_EARLY_SEC) return null
  const earlier = (sec: number) => sec - Math.ceil(earlySec)
  return {
    ...scheduled,
    arrivals: scheduled.arrivals.map(earlier),
    departures: scheduled.departures.map(earlier),
  }
}
