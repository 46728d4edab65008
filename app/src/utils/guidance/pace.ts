import { metersBetween } from '@halfpast/contract/geo'

import { SECOND_MS } from '@/constants/time'
import type { Fix } from '@/platform/fixes'

/** Over less time, the wobble of a phone at rest would pass for walking. */
const SAMPLE_SEC = 15
/** An average over longer, as across a locked phone, says nothing of the present. */
const LONGEST_SAMPLE_SEC = 60
export const LEAST_MPS = { running: 2.5, vehicle: 5, walking: 0.7 }
/** A bus passes through walking pace twice at each stop. */
const SAMPLES_ON_FOOT = 3

export interface Pace {
  since: Fix | null
  /** Samples at walking pace since the last faster one. */
  walked: number
  byVehicle: boolean
}

export const UNKNOWN_PACE: Pace = { byVehicle: false, since: null, walked: 0 }

export const paceAfter = (pace: Pace, fix: Fix): Pace => {
  const { since, walked } = pace
  const seconds = since ? Math.abs(fix.atMs - since.atMs) / SECOND_MS : Infinity
  if (seconds < SAMPLE_SEC) return pace
  if (!since || seconds > LONGEST_SAMPLE_SEC) return { ...UNKNOWN_PACE, since: fix }

  const speed = metersBetween(since, fix) / seconds
  return {
    byVehicle: speed >= LEAST_MPS.vehicle,
    since: fix,
    walked: speed >= LEAST_MPS.running ? 0 : walked + Number(speed >= LEAST_MPS.walking),
  }
}

export const isOnFoot = ({ walked }: Pace) => walked >= SAMPLES_ON_FOOT
