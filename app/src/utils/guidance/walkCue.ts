import { bearingBetween, type LatLon } from '@halfpast/contract/geo'
import type { WalkLeg } from '@halfpast/contract/plan'
import type { WalkStep } from '@halfpast/contract/walk'
import { t } from 'i18next'

import { distanceText, type Units } from '@/utils/distanceText'
import type { Cue } from '@/utils/guidance/cue'
import { metersAlong } from '@/utils/guidance/path'
import { walkMetersLeft } from '@/utils/guidance/progress'

const SAY_AHEAD_METERS = 40
/** The way to set off stays on screen for this far. */
const SETTING_OFF_METERS = 30
const COMPASS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const

const directionText = (bearing: number) =>
  t(`guidance:compass.${COMPASS[Math.round(bearing / 45)] ?? 'n'}`)

const stepText = ({ bearing, street, turn }: WalkStep, place: string) => {
  if (turn === 'arrive') return t('guidance:arriveAt', { place })
  if (turn === 'depart') {
    const direction = directionText(bearing)
    return street ? t('guidance:headOn', { direction, street }) : t('guidance:head', { direction })
  }
  const move = t(`guidance:turn.${turn}`)
  return street ? t('guidance:onto', { move, street }) : move
}

/** With no streets to follow, all there is to give is a direction and a distance. */
const beelineCue = ({ to }: WalkLeg, position: LatLon, distance: string): Cue => {
  const instruction = t('guidance:headTo', {
    direction: directionText(bearingBetween(position, to)),
    place: to.name,
  })
  return {
    detail: t('guidance:noStreets'),
    instruction,
    remaining: t('guidance:aboutLeft', { distance }),
    sign: 'depart',
    speech: [{ id: 'depart', text: instruction }],
  }
}

export const walkCue = (leg: WalkLeg, alongMeters: number, position: LatLon, units: Units): Cue => {
  const marks = metersAlong(
    leg.polyline,
    leg.steps.map(({ point }) => point),
  )
  const index = marks.findIndex(
    (mark, at) => at > 0 && (mark > alongMeters || at === marks.length - 1),
  )
  const [first, next] = [leg.steps[0], leg.steps[index]]
  const distance = distanceText(walkMetersLeft(leg, alongMeters, position), units)
  if (leg.approximate || !first || !next) return beelineCue(leg, position, distance)

  const remaining = t('guidance:left', { distance })
  const toTurn = Math.max(0, (marks[index] ?? 0) - alongMeters)
  const turn = stepText(next, leg.to.name)
  const ahead = t('guidance:spokenAhead', {
    distance: distanceText(toTurn, units, 'spoken'),
    instruction: turn,
  })
  const speech = toTurn <= SAY_AHEAD_METERS ? [{ id: `step ${index}`, text: ahead }] : []
  const stretch = { distance: distanceText(toTurn, units) }

  if (index > 1 || alongMeters >= SETTING_OFF_METERS) {
    const detail = t('guidance:inDistance', stretch)
    return { detail, instruction: turn, remaining, sign: next.turn, speech }
  }
  const instruction = stepText(first, leg.to.name)
  return {
    detail: t('guidance:forDistance', stretch),
    instruction,
    next: t('guidance:after', { instruction: turn.charAt(0).toLowerCase() + turn.slice(1) }),
    remaining,
    sign: first.turn,
    speech: [{ id: 'depart', text: instruction }, ...speech],
  }
}
