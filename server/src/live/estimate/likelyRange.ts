import type { Mode } from '@halfpast/contract/network'

import { wayOf, type Way } from './habits'

/** How much sooner and later than its estimate a vehicle is likely to come, in seconds. */
export type ErrorBand = readonly [soonerSec: number, laterSec: number]

/** Where each row of the table ends, in seconds until the estimated arrival. */
export const HORIZONS_SEC = [90, 180, 360, 600, 900, 1800, Infinity]

/** Fitted by `bench/estimates.bench.ts --fit` to simulated days, not to real ones. */
const ERROR_BANDS: Record<Way, readonly ErrorBand[]> = {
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

export const likelyRange = (mode: Mode, expectedSec: number, nowSec: number) => {
  const [soonerSec, laterSec] = ERROR_BANDS[wayOf(mode)][horizonRow(expectedSec - nowSec)]!
  return { fromSec: expectedSec - soonerSec, toSec: expectedSec + laterSec }
}
