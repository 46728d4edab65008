import type { TripReply } from '@halfpast/contract/live'
import { isRide } from '@halfpast/contract/plan'
import { rideKey } from '@halfpast/contract/rideTimes'
import { MINUTE_MS } from '@halfpast/contract/time'
import { t } from 'i18next'

import { distanceText, type Units } from '@/utils/distanceText'
import type { Cue } from '@/utils/guidance/cue'
import type { Outlook } from '@/utils/guidance/outlook'
import { tooFarFrom, type Progress } from '@/utils/guidance/progress'
import { boardingCue, rideCue, rideName } from '@/utils/guidance/rideCue'
import { walkCue } from '@/utils/guidance/walkCue'
import { clockOf } from '@/utils/timeText'

interface Setting {
  destination: string
  /** Of the ride that the rider is on. */
  trip?: TripReply
  units: Units
}

const plainCue = (sign: Cue['sign'], detail: string, instruction: string): Cue => ({
  detail,
  instruction,
  remaining: '',
  sign,
  speech: [{ id: sign, text: instruction }],
})

export const journeyCue = (
  progress: Progress,
  { legs: [leg, next] }: Outlook,
  { destination, trip, units }: Setting,
): Cue => {
  const { aboard, alongMeters, seen } = progress
  const far = tooFarFrom(progress)
  if (far) {
    const where = { distance: distanceText(far.meters, units), place: far.place.name }
    return plainCue('far', t('guidance:farFrom', where), t('guidance:far'))
  }
  if (!leg) return plainCue('arrive', destination, t('guidance:arrived'))
  if (!isRide(leg)) return walkCue(leg, alongMeters, seen ?? leg.from, units)
  return aboard ? rideCue(leg, next, alongMeters, trip) : boardingCue(leg)
}

/** Rounds down, so that nobody is told they have more time than they do. */
export const spareMinutes = (setOffByMs: number, nowMs: number) =>
  Math.max(0, Math.floor((setOffByMs - nowMs) / MINUTE_MS))

/** What is wrong with the journey, or else that the rider must not dawdle. */
export const warningOf = ({ seen }: Progress, { catching, trouble }: Outlook) => {
  const isRushed = catching && seen && spareMinutes(catching.setOffByMs, seen.atMs) === 0
  const warning = trouble ?? (isRushed && ({ kind: 'hurry', ride: catching.ride } as const))
  if (!warning) return null

  const { kind, ride } = warning
  const text = t(`guidance:warning.${kind}`, {
    from: ride.from.name,
    ride: rideName(ride),
    time: clockOf(ride.startAt),
    to: ride.to.name,
  })
  return { id: `${kind} ${rideKey(ride)}`, text }
}
