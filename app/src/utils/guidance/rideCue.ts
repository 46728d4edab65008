import type { RideLeg } from '@halfpast/contract/plan'
import { clockTime } from '@halfpast/contract/time'
import { t } from 'i18next'

import type { Cue } from '@/utils/guidance/cue'
import type { LiveRide } from '@/utils/guidance/liveRide'
import { metersAlong, pathOf } from '@/utils/guidance/path'
import type { Progress } from '@/utils/guidance/progress'

/** A stop counts as left only well beyond it, or a rider told "next stop" would get off there. */
const CLEAR_OF_STOP_METERS = 50
/** With no connection the stops cannot be counted, so the distance left decides. */
const NEARLY_THERE_METERS = 300

export const rideName = ({ kind, route }: RideLeg) =>
  t(`guidance:ride.${kind}`, { name: route.name })

const boardingCue = ({ departure, leavesAtMs, leg }: LiveRide): Cue => {
  const instruction = t('guidance:take', { headsign: leg.headsign, ride: rideName(leg) })
  const remaining = t('guidance:leaves', { time: clockTime(leavesAtMs) })
  return {
    detail: t('guidance:waitAt', { stop: leg.from.name }),
    instruction,
    remaining,
    call: departure,
    sign: leg.kind,
    speech: [{ id: 'board', text: `${instruction}. ${remaining}` }],
  }
}

export const rideCue = (ride: LiveRide, { aboard, alongMeters, legIndex, legs }: Progress): Cue => {
  if (!aboard) return boardingCue(ride)

  const { arrival, arrivesAtMs, calls, leg } = ride
  const stop = leg.to.name
  const marks = metersAlong(leg.polyline, calls)
  const stopsLeft = marks.filter((mark) => mark + CLEAR_OF_STOP_METERS > alongMeters).length
  const nearly =
    calls.length > 0
      ? stopsLeft <= 1
      : pathOf(leg.polyline).meters - alongMeters < NEARLY_THERE_METERS

  const next = legs[legIndex + 1]
  const atEnd =
    next && next.kind !== 'walk' && next.stayAboard
      ? t('guidance:stayAboard', { ride: rideName(next) })
      : t('guidance:getOff', { stop })
  const instruction = nearly ? atEnd : t('guidance:rideTo', { stop })

  return {
    detail: calls.length > 0 ? t('guidance:stopsLeft', { count: stopsLeft }) : t('guidance:aboard'),
    instruction,
    remaining: t('guidance:arrives', { time: clockTime(arrivesAtMs) }),
    call: arrival,
    sign: leg.kind,
    speech: nearly ? [{ id: 'alight', text: instruction }] : [],
  }
}
