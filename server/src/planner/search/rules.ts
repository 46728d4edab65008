/** Staying aboard while a vehicle becomes another route is no transfer. */
export const MAX_TRANSFERS = 4

export const MAX_CHANGE_METERS = 700

/** Longer than crossing the region takes. The quickest way is this long only when it waits out the night. */
export const MAX_JOURNEY_SEC = 6 * 3600

const MIN_SLACK_SEC = 30 * 60

/** Later, longer or further than anything real, yet small enough to stay a 32-bit integer in sums. */
export const NEVER = 2 ** 28

/** Stands for a stop at which nobody may get on, or off. */
export const NO_STOP = -1

export type Span = { departSec: number; arriveSec: number }

/** The latest that a sensible journey arrives, given the fastest one that leaves no earlier. */
export const latestSensibleArrival = ({ departSec, arriveSec }: Span) =>
  arriveSec + Math.max(MIN_SLACK_SEC, (arriveSec - departSec) >> 1)
