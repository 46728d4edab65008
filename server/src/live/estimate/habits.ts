import type { Mode } from '@halfpast/contract/network'

/** Trams share the road's traffic lights, so they count as road. */
export type Way = 'rail' | 'road'

export const wayOf = (mode: Mode): Way => (mode === 'train' ? 'rail' : 'road')

/** How a kind of vehicle runs. Where unsure, each value leans to the earlier departure. */
export type Habits = {
  /** How far from a stop's point it may stand and still be at the stop. */
  platformMeters: number
  /** How long it takes to reach its speed, and to brake from it. */
  rampSec: number
  /** The least time between arriving on one run and leaving on the next. */
  turnaroundSec: number
  /** How far ahead of the timetable it runs before the driver waits. */
  mostAheadSec: number
}

export const HABITS: Record<Way, Habits> = {
  rail: { platformMeters: 150, rampSec: 35, turnaroundSec: 120, mostAheadSec: 0 },
  road: { platformMeters: 40, rampSec: 15, turnaroundSec: 0, mostAheadSec: 300 },
}
