import { arrivalDelay } from '../runTimes'
import type { RunTimes, Spread } from '../snapshot'
import type { Way } from './habits'

/** Where each row of the table ends, in seconds until the estimated arrival. */
export const HORIZONS_SEC = [90, 180, 360, 600, 900, 1800, Infinity]

/** Fitted by `bench/estimates.bench.ts --fit` to simulated days, not to real ones. */
export const ERROR_BANDS: Record<Way, Spread> = {
  rail: [
    [5, 21],
    [12, 29],
    [17, 41],
    [21, 64],
    [22, 88],
    [15, 123],
    [0, 180],
  ],
  road: [
    [10, 28],
    [20, 48],
    [28, 80],
    [39, 118],
    [47, 154],
    [56, 215],
    [64, 366],
  ],
}

export const horizonRow = (aheadSec: number) =>
  HORIZONS_SEC.findIndex((endSec) => aheadSec < endSec)

/** When a run is likely to reach a call, in epoch seconds, or null where it has no live time. */
export const likelyRange = (times: RunTimes, call: number, nowSec: number) => {
  if (arrivalDelay(times, call) === null) return null
  const expectedSec = times.arrivals[call]!
  const [soonerSec, laterSec] = times.spread[horizonRow(expectedSec - nowSec)]!
  return { fromSec: expectedSec - soonerSec, toSec: expectedSec + laterSec }
}
