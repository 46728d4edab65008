import { NOTABLE_WALK_METERS } from '@halfpast/contract/comparison'
import { walkSeconds } from '@halfpast/contract/walk'

import type { Planning } from '../planning'
import { criteriaOf, dominates } from '../search/criteria'
import type { Span } from '../search/rules'
import type { Option, Rejection } from './option'

/** Less walking and Fewer transfers compare options that leave within this of the earliest to arrive. */
const COMPARISON_WINDOW_SEC = 30 * 60

/** Doubling back must arrive this much sooner than any straight option that leaves about as late. */
const DOUBLING_BACK_GAIN_SEC = 5 * 60
const ABOUT_AS_LATE_SEC = 15 * 60

/** Arrivals this close count as the same. */
const SAME_TIME_SEC = 60

/** What a rider in a hurry still wants for a boarding, a metre, and a second lost at the other end. */
const HURRIED_BOARDING_SEC = 180
const HURRIED_METER_SEC = 0.4
const HURRIED_LOSS = 0.2

export const weightOf = (option: Option) => criteriaOf(option).weight

/** A walk can start at any moment, so it is judged as leaving with the option beside it. */
const spanBeside = ({ faced }: Option, other: Option): Span => {
  if (other.stages.length > 0) return other.faced
  const walkSec = other.arriveSec - other.departSec
  return { departSec: faced.departSec, arriveSec: faced.departSec + walkSec }
}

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

/** Those that leave soon enough to be compared. Else tomorrow's bus could outrank tonight's last train. */
const comparedAmong = (options: Option[]) => {
  const first = firstToArrive(options)
  return options.filter(
    ({ faced }) => faced.departSec <= first!.faced.departSec + COMPARISON_WINDOW_SEC,
  )
}

const doublesBackInVain = (option: Option, other: Option) =>
  option.doublesBack &&
  !other.doublesBack &&
  spanBeside(option, other).arriveSec < option.faced.arriveSec + DOUBLING_BACK_GAIN_SEC &&
  spanBeside(option, other).departSec >= option.faced.departSec - ABOUT_AS_LATE_SEC

/** A rider who is ready for one option may have missed another that leaves more than this before it. */
const READY_EARLY_SEC = 5 * 60

export const canStandIn = (option: Option, other: Option) =>
  spanBeside(option, other).departSec >= option.faced.departSec - READY_EARLY_SEC

/** What a rider who hates changing would give to be spared one boarding. */
const MOST_FOR_A_BOARDING_SEC = 45 * 60

/** Whether an option has fewer boardings than another, for at most so much more effort each. */
const savesBoardings = (option: Option, other: Option, mostSec: number) => {
  const saved = other.stages.length - option.stages.length
  return saved > 0 && option.effort - other.effort <= saved * mostSec
}

/** Whether a rider who hates walking would take an option over another. */
const savesWalking = (option: Option, other: Option) =>
  option.meters <= other.meters - NOTABLE_WALK_METERS && weightOf(option) <= weightOf(other)

/** Whether a rider in a hurry would take an option over another, to leave later or arrive sooner. */
export const savesTime = (option: Option, other: Option) => {
  const { departSec, arriveSec } = spanBeside(option, other)
  const worth = (sec: number) => (sec > 0 ? sec : sec * HURRIED_LOSS)
  return (
    worth(option.faced.departSec - departSec) + worth(arriveSec - option.faced.arriveSec) >=
    SAME_TIME_SEC +
      (option.stages.length - other.stages.length) * HURRIED_BOARDING_SEC +
      Math.max(0, option.meters - other.meters) * HURRIED_METER_SEC
  )
}

/** No rider would take it over the other, who gives at most `boardingSec` to be spared a boarding. */
export const gainsTooLittle = (option: Option, other: Option, boardingSec: number) =>
  canStandIn(option, other) &&
  !savesBoardings(option, other, boardingSec) &&
  !savesWalking(option, other) &&
  !savesTime(option, other)

/** A walk that is too long to offer still shows up a ride that takes longer and weighs more. */
const isEasierToWalk = ({ longWalkMeters: meters }: Planning, option: Option) => {
  if (meters === null) return false
  const { departSec } = option
  const walk = { departSec, arriveSec: departSec + walkSeconds(meters), transfers: 0, meters }
  return dominates(criteriaOf(walk), criteriaOf(option))
}

export type Worthwhile = {
  /** The options that are worth a card under some priority, least costly first. */
  worthwhile: Option[]
  /** Those of them that are in the comparison window. */
  compared: Option[]
  first: Option | undefined
}

export const worthwhileAmong = (
  planning: Planning,
  found: Option[],
  rejections: Rejection[],
): Worthwhile => {
  const survives = (
    option: Option,
    rule: Rejection['rule'],
    others: Option[],
    loses: (other: Option) => boolean,
  ) => {
    const beside = others.find(
      (other) => other !== option && other.closed <= option.closed && loses(other),
    )
    if (beside) rejections.push({ option, rule, beside })
    return !beside
  }

  const options = found.filter((option) => {
    const isShownUp = isEasierToWalk(planning, option)
    if (isShownUp) rejections.push({ option, rule: 'easier_to_walk' })
    return !isShownUp
  })
  const straight = options.filter((option) =>
    survives(option, 'doubles_back', options, (other) => doublesBackInVain(option, other)),
  )
  const first = firstToArrive(straight)
  const compared = comparedAmong(straight)
  const kept: Option[] = []
  for (const option of straight.toSorted((a, b) => a.cost - b.cost)) {
    // An option gives way only to one that can take its place in every list.
    const rivals = compared.includes(option)
      ? kept.filter((other) => compared.includes(other))
      : kept
    const losesTo = (other: Option) => gainsTooLittle(option, other, MOST_FOR_A_BOARDING_SEC)
    if (option === first || survives(option, 'gains_too_little', rivals, losesTo)) kept.push(option)
  }

  // The search has applied this rule, but a journey may have been settled to walk further since.
  const worthwhile = kept.filter(
    (option) =>
      option.stages.length === 0 ||
      survives(option, 'saves_too_little_walking', kept, (other) =>
        dominates(criteriaOf(other), criteriaOf(option)),
      ),
  )
  return { worthwhile, compared: worthwhile.filter((option) => compared.includes(option)), first }
}
