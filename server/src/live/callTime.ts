import type { CallTime } from '@halfpast/contract/live'
import { statusOf } from '@halfpast/contract/status'
import { isoFromSec } from '@halfpast/contract/time'

/** A null delay means that the call has no live time. */
export const callTimeOf = (
  scheduledSec: number,
  delaySec: number | null,
  cancelled = false,
): CallTime => ({
  scheduledAt: isoFromSec(scheduledSec),
  expectedAt: delaySec === null ? null : isoFromSec(scheduledSec + delaySec),
  status: statusOf(delaySec, cancelled),
  delaySec: delaySec ?? 0,
})
