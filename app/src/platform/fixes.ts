import type { LatLon } from '@halfpast/contract/geo'

export interface Fix extends LatLon {
  accuracyMeters: number
  /** Where the rider faces, in degrees clockwise from north. */
  heading: number | null
  /** By the phone's clock. */
  atMs: number
}

/** Reports the rider's position about once a second, until the returned function is called. */
export type WatchFixes = (onFix: (fix: Fix) => void) => () => void
