/** Every change takes this on top of its walk, even at one stop. */
export const CHANGE_MARGIN_SEC = 120

/** From reaching the stop. */
export const MAX_CHANGE_WAIT_SEC = 3600

/** The margin is part of this. */
const TIGHT_CHANGE_SEC = 180

/** Getting off one vehicle and on to another takes this, even at one stop. */
const STEP_ACROSS_SEC = 60

/** A tight change is worth a warning only when missing it makes the rider this much later. */
export const COSTLY_MISS_SEC = 10 * 60

/**
 * `spareSec` is what is left of a change after its walk. `likelyLaterSec` is how far the likely
 * range of the arrival before it runs past the expected time, or null without live data.
 */
export const isTightChange = (spareSec: number, likelyLaterSec: number | null = null) =>
  likelyLaterSec === null
    ? spareSec <= TIGHT_CHANGE_SEC
    : spareSec < likelyLaterSec + STEP_ACROSS_SEC
