export const SECOND_MS = 1000

/** Adelaide Metro publishes positions this often. */
export const LIVE_POLL_MS = 15 * SECOND_MS

/** An answer this young is not asked for again when its screen comes to the front. */
export const JUST_NOW_MS = 5 * SECOND_MS
