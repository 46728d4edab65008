import { COMPARISON_WINDOW_SEC } from '@halfpast/contract/ranking'
import { walkSeconds } from '@halfpast/contract/walk'

import type { Planning } from '../planning'
import { changeWeight, criteriaOf } from '../search/criteria'
import { doublesBackInVain, isOutweighed, SAME_TIME_SEC } from './judgements'
import { type Option, runningIn } from './option'
import { createSieve } from './sift'

const isEasier = (a: Option, b: Option) =>
  a.cost < b.cost && (a.stages.length < b.stages.length || a.meters < b.meters)

/** The first to arrive, unless an easier one is within a minute of it. */
export const firstToArrive = (options: Option[]) => {
  const [first] = options.toSorted(
    (a, b) => a.faced.arriveSec - b.faced.arriveSec || a.cost - b.cost,
  )
  const [easiest] = options
    .filter((option) => option.faced.arriveSec <= first!.faced.arriveSec + SAME_TIME_SEC)
    .filter((option) => isEasier(option, first!))
    .toSorted((a, b) => a.cost - b.cost)
  return easiest ?? first
}

/** A walk that is too long to offer still shows up a ride that weighs more, with its first boarding counted. */
const isEasierToWalk = ({ longWalkMeters: meters }: Planning, option: Option) => {
  if (meters === null) return false
  const walk = { departSec: 0, arriveSec: walkSeconds(meters), transfers: 0, meters }
  return criteriaOf(walk).weight <= option.weight + changeWeight(0)
}

/** The options that some priority might list, with the least costly first. */
export const worthwhileAmong = (planning: Planning, options: Option[]) => {
  const sieve = createSieve(options.toSorted((a, b) => a.cost - b.cost))
  sieve.dropIf('easier_to_walk', (option) => isEasierToWalk(planning, option))
  sieve.dropAtOnce('doubles_back', doublesBackInVain)
  // The search has applied this rule, but a journey may have been settled to walk further since.
  sieve.dropAtOnce('saves_too_little_walking', isOutweighed)

  const first = firstToArrive(runningIn(sieve.left())) ?? firstToArrive(sieve.left())
  const isCompared = ({ faced }: Option) =>
    faced.departSec <= first!.faced.departSec + COMPARISON_WINDOW_SEC
  return { options, worthwhile: sieve.left(), rejections: sieve.rejections, first, isCompared }
}

export type Worthwhile = ReturnType<typeof worthwhileAmong>
