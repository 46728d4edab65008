import { arrivalDelay } from '../runTimes'
import type { Estimate, RunTimes } from '../snapshot'

/** Evidence is usually up to this old, so the learnt spread allows for that much. */
const USUAL_AGE_SEC = 30
/** Each further second out of sight may have been lost, and a little of it gained. */
const SOONER_BY_AGE = 0.1
const LATER_BY_AGE = 0.3

export const rangeAround = (
  { arrivals, spread, estimate }: Pick<RunTimes, 'arrivals' | 'spread'> & { estimate: Estimate },
  call: number,
  nowSec: number,
) => {
  const at = Math.max(0, spread.length - 2 * (arrivals.length - call))
  const unseenSec = Math.max(0, nowSec - estimate.updatedSec - USUAL_AGE_SEC)
  return {
    fromSec: arrivals[call]! - spread[at]! - Math.round(unseenSec * SOONER_BY_AGE),
    toSec: arrivals[call]! + spread[at + 1]! + Math.round(unseenSec * LATER_BY_AGE),
  }
}

/** When a run is likely to reach a call, in epoch seconds, or null where it has no live time. */
export const likelyRange = (times: RunTimes, call: number, nowSec: number) => {
  const { arrivals, spread, estimate } = times
  if (!estimate || arrivalDelay(times, call) === null) return null
  return rangeAround({ arrivals, spread, estimate }, call, nowSec)
}
