import type { Mode } from '@halfpast/contract/network'

/** How a kind of vehicle runs. Where unsure, each value leans to the earlier departure. */
export type Habits = {
  /** How far from a stop's point it may stand and still be at the stop. */
  platformMeters: number
  /** How long it takes to reach its speed, and to brake from it. */
  rampSec: number
  /** The most that it can average from one stop to the next, unless the timetable asks for more. */
  topMetersPerSec: number
  /** The least time between arriving on one run and leaving on the next. */
  turnaroundSec: number
  /** Whether it waits at a stop for its time, until that stop is seen to differ. */
  waitsForTime: boolean
}

const RAIL: Habits = {
  platformMeters: 150,
  rampSec: 35,
  topMetersPerSec: 36,
  turnaroundSec: 120,
  waitsForTime: true,
}
const ROAD: Habits = {
  platformMeters: 40,
  rampSec: 15,
  topMetersPerSec: 22,
  turnaroundSec: 0,
  waitsForTime: false,
}

/** Trams share the road's traffic lights, so they count as road. */
export const habitsOf = (mode: Mode) => (mode === 'train' ? RAIL : ROAD)
