import type { Mode } from '@halfpast/contract/network'

import { wayOf, type Way } from './habits'

/** How much sooner and later than its estimate a vehicle is likely to come, in seconds. */
export type ErrorBand = readonly [soonerSec: number, laterSec: number]

/** Where each row of the table ends, in seconds until the estimated arrival. */
export const HORIZONS_SEC = [90, 180, 360, 600, 900, 1800, Infinity]

const ERROR_BANDS: Record<Way, readonly ErrorBand[]> = {
  rail: [
    [15, 20],
    [20, 30],
    [30, 45],
    [40, 60],
    [50, 80],
    [60, 120],
    [90, 180],
  ],
  road: [
    [20, 30],
    [30, 45],
    [45, 70],
    [60, 100],
    [80, 130],
    [110, 180],
    [150, 260],
  ],
}

export const horizonRow = (aheadSec: number) =>
  HORIZONS_SEC.findIndex((endSec) => aheadSec < endSec)

export const likelyRange = (mode: Mode, expectedSec: number, nowSec: number) => {
  const [soonerSec, laterSec] = ERROR_BANDS[wayOf(mode)][horizonRow(expectedSec - nowSec)]!
  return { fromSec: expectedSec - soonerSec, toSec: expectedSec + laterSec }
}
