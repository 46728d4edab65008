import type { CallTime } from '@halfpast/contract/live'
import { statusOf } from '@halfpast/contract/status'
import { isoFromSec } from '@halfpast/contract/time'

import { arrivalDelay, departureDelay, lastSeenLate } from '../live/read'
import { disruptionAt, type Call } from './ride'

const timeOf = (at: Call, scheduledSec: number, delaySec: number | null): CallTime => ({
  scheduledAt: isoFromSec(scheduledSec),
  expectedAt: delaySec === null ? null : isoFromSec(scheduledSec + delaySec),
  status: statusOf(delaySec, disruptionAt(at) !== null),
  delaySec: delaySec ?? 0,
  lastSeenLateSec: lastSeenLate(at.times, at.call) ?? undefined,
})

/** When a run leaves a call, and its status there, as every reply gives them. */
export const departureTimeOf = (at: Call) =>
  timeOf(at, at.times.scheduledDepartures[at.call]!, departureDelay(at.times, at.call))

export const arrivalTimeOf = (at: Call) =>
  timeOf(at, at.times.scheduledArrivals[at.call]!, arrivalDelay(at.times, at.call))
