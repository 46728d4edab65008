import { z } from 'zod'

export const statusSchema = z.enum(['scheduled', 'on_time', 'late', 'early', 'cancelled'])
export type Status = z.infer<typeof statusSchema>

const EARLIEST_ON_TIME_SEC = -60
const LATEST_ON_TIME_SEC = 120

/** A null delay means that there is no live data, which is never "on time". */
export const statusOf = (delaySec: number | null, cancelled = false): Status => {
  if (cancelled) return 'cancelled'
  if (delaySec === null) return 'scheduled'
  if (delaySec > LATEST_ON_TIME_SEC) return 'late'
  return delaySec < EARLIEST_ON_TIME_SEC ? 'early' : 'on_time'
}

/** The N of "late N min" and "early N min". It rounds down, so 179 s is 2. */
export const delayMinutes = (delaySec: number): number => Math.floor(Math.abs(delaySec) / 60)

export const POSITION_FRESH_SEC = 120
const POSITION_VISIBLE_SEC = 600

type PositionFreshness = 'fresh' | 'faded' | 'hidden'

export const positionFreshness = (ageSec: number): PositionFreshness => {
  if (ageSec > POSITION_VISIBLE_SEC) return 'hidden'
  return ageSec > POSITION_FRESH_SEC ? 'faded' : 'fresh'
}
