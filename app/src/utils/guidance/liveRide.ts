import type { TripReply, TripStop } from '@halfpast/contract/live'
import { isRide, type RideLeg } from '@halfpast/contract/plan'
import { MINUTE_MS } from '@halfpast/contract/time'
import { walkSeconds } from '@halfpast/contract/walk'

import { SECOND_MS } from '@/constants/time'
import { arrivalCall, awaitedUntilMs, callMs, departureCall } from '@/utils/calls/call'
import type { Progress } from '@/utils/guidance/progress'

/** How long after its time a service counts as gone. An untracked one may only be late. */
const GONE_AFTER_MS = { live: 2 * MINUTE_MS, scheduled: 5 * MINUTE_MS }

/** A plan that version 1.0 kept does not say which of its trip's calls a ride uses. */
export const canFollow = ({ fromCall }: RideLeg) => fromCall !== null

/** A ride as its trip's latest data has it, or as it was planned when there is none. */
export const liveRide = (leg: RideLeg, trip: TripReply | undefined) => {
  const stops: TripStop[] = trip?.stops ?? []
  const [onAt, offAt] = [leg.fromCall ?? -1, leg.toCall ?? -1]
  const [on, off] = [stops[onAt], stops[offAt]]
  const departure = on ? departureCall(on) : leg.departure
  const arrival = off ? arrivalCall(off) : leg.arrival

  return {
    arrival,
    arrivesAtMs: callMs(arrival),
    /** Where it stops after the rider gets on, the rider's own stop last. Empty when unknown. */
    calls: on && off ? stops.slice(onAt + 1, offAt + 1).filter(({ skipped }) => !skipped) : [],
    cancelled: [trip?.cancelled, on?.skipped, off?.skipped].includes(true),
    departure,
    leavesAtMs: callMs(departure),
    leg,
  }
}

export type LiveRide = ReturnType<typeof liveRide>

/** The ride that the rider is on, and the next one to catch. */
export const ridesInPlay = ({ aboard, legIndex, legs }: Progress) => {
  const [first, ...later] = legs.slice(legIndex).filter(isRide)
  return aboard ? { catching: later[0], riding: first } : { catching: first, riding: undefined }
}

export const troubleAhead = (
  progress: Progress,
  { catching, riding }: { catching?: LiveRide; riding?: LiveRide },
  nowMs: number,
) => {
  const cancelled = [riding, catching].find((each) => each?.cancelled)
  if (cancelled) return { kind: 'cancelled', leg: cancelled.leg } as const
  if (!catching || catching.leg.stayAboard) return null

  const change = progress.legs[progress.legIndex + 1]
  const walkMs = change?.kind === 'walk' ? walkSeconds(change.meters) * SECOND_MS : 0
  const missed = riding
    ? riding.arrivesAtMs + walkMs > catching.leavesAtMs
    : nowMs >
      awaitedUntilMs(catching.departure) +
        GONE_AFTER_MS[catching.departure.expectedAt ? 'live' : 'scheduled']
  return missed ? ({ kind: riding ? 'willMiss' : 'missed', leg: catching.leg } as const) : null
}
