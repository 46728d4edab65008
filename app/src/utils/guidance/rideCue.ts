import type { TripReply } from '@halfpast/contract/live'
import type { Leg, RideLeg } from '@halfpast/contract/plan'
import { t } from 'i18next'

import type { Cue } from '@/utils/guidance/cue'
import { metersAlong, pathOf } from '@/utils/guidance/path'
import { staysAboard } from '@/utils/guidance/progress'
import { clockOf } from '@/utils/timeText'

/** A stop counts as left only well beyond it, or a rider told "next stop" would get off there. */
const CLEAR_OF_STOP_METERS = 50
/** With no connection the stops cannot be counted, so the distance left decides. */
const NEARLY_THERE_METERS = 300

export const rideName = ({ kind, route }: RideLeg) =>
  t(`guidance:ride.${kind}`, { name: route.name })

export const boardingCue = (leg: RideLeg): Cue => {
  const instruction = t('guidance:take', { headsign: leg.headsign, ride: rideName(leg) })
  const remaining = t('guidance:leaves', { time: clockOf(leg.startAt) })
  return {
    detail: t('guidance:waitAt', { stop: leg.from.name }),
    instruction,
    remaining,
    call: leg.departure,
    sign: leg.kind,
    speech: [{ id: 'board', text: `${instruction}. ${remaining}` }],
  }
}

/** Where a ride stops after the rider gets on, their own stop last. Empty when unknown. */
const callsOf = ({ fromCall, toCall }: RideLeg, trip: TripReply | undefined) =>
  trip && fromCall !== null && toCall !== null
    ? trip.stops.slice(fromCall + 1, toCall + 1).filter(({ skipped }) => !skipped)
    : []

export const rideCue = (
  leg: RideLeg,
  next: Leg | undefined,
  alongMeters: number,
  trip: TripReply | undefined,
): Cue => {
  const stop = leg.to.name
  const marks = metersAlong(leg.polyline, callsOf(leg, trip))
  const stopsLeft = marks.filter((mark) => mark + CLEAR_OF_STOP_METERS > alongMeters).length
  const nearly =
    marks.length > 0
      ? stopsLeft <= 1
      : pathOf(leg.polyline).meters - alongMeters < NEARLY_THERE_METERS

  const atEnd = staysAboard(next)
    ? t('guidance:stayAboard', { ride: rideName(next) })
    : t('guidance:getOff', { stop })
  const instruction = nearly ? atEnd : t('guidance:rideTo', { stop })

  return {
    detail: marks.length > 0 ? t('guidance:stopsLeft', { count: stopsLeft }) : t('guidance:aboard'),
    instruction,
    remaining: t('guidance:arrives', { time: clockOf(leg.endAt) }),
    call: leg.arrival,
    sign: leg.kind,
    speech: nearly ? [{ id: 'alight', text: instruction }] : [],
  }
}
