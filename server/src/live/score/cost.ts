import { horizonOf, HORIZONS } from './benchmark'

/** An arrival that an estimate is judged by: when it happened and was due, and how long after the estimate. */
export type Outcome = { arrivedSec: number; dueSec: number; leftSec: number }

/** An estimate outside the benchmark's limits is as bad as being this much further out. */
const MISS_SEC = 150
/** The limits are blurred by this much, so that a near miss teaches something too. */
const BLUR_SEC = 10
const SHORTEST_SPAN_MIN = 3
/** Beyond the horizons an error matters little, unless it sends a rider out too late. */
const DISTANT_WEIGHT = 0.1
export const DISTANT_EARLY_SEC = 60

const missShare = (beyondSec: number) => 1 / (1 + Math.exp(-beyondSec / BLUR_SEC))

/**
 * What an estimate cost riders, in seconds. A vehicle that comes early costs more than one that
 * comes late, so the estimate that costs least leans early by as much as the doubt calls for.
 */
export const costOf = (saidSec: number, { arrivedSec, dueSec, leftSec }: Outcome) => {
  const errorSec = arrivedSec - saidSec
  const horizon = horizonOf(leftSec)
  const { earlySec, lateSec } = horizon ?? HORIZONS.at(-1)!
  const missed = missShare(-errorSec - earlySec) + missShare(errorSec - lateSec)
  const costSec = Math.abs(errorSec) + MISS_SEC * missed
  // Each horizon counts alike, however many minutes it spans.
  if (horizon) return (costSec * SHORTEST_SPAN_MIN) / (horizon.toMin - horizon.fromMin)
  const tooLateSec = Math.min(-errorSec - DISTANT_EARLY_SEC, saidSec - dueSec)
  return DISTANT_WEIGHT * costSec + Math.max(0, tooLateSec)
}

/** How much less an estimate would have cost for each second later. */
export const savingIfLater = (saidSec: number, outcome: Outcome) =>
  (costOf(saidSec - BLUR_SEC / 2, outcome) - costOf(saidSec + BLUR_SEC / 2, outcome)) / BLUR_SEC
