import { MINUTE_MS } from '@halfpast/contract/time'

export const runKey = ({ serviceDate, tripId }: { tripId: string; serviceDate: string }) =>
  `${tripId} ${serviceDate}`

/** The server drops what has left. A list kept offline has to do that by the clock. */
export const isYetToLeave = (leavesMs: number, nowMs: number) => leavesMs > nowMs - MINUTE_MS
