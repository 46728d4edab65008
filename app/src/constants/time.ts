export const SECOND_MS = 1000

/** Adelaide Metro publishes positions this often. */
export const LIVE_POLL_MS = 15 * SECOND_MS
