import { NOTABLE_WALK_METERS } from '@halfpast/contract/comparison'

import { criteriaOf, dominates } from '../search/criteria'
import type { Span } from '../search/rules'
import { COMPARISON_WINDOW_SEC } from '../sensible'
import type { Option, Rejection } from './option'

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
export const comparedAmong = (options: Option[]) => {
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

/** Whether some rider would take an option over another: to change less, to walk less, or to save time. */
const gainsEnough = (option: Option, other: Option) => {
  if (option.stages.length < other.stages.length) return true
  const extraMeters = option.meters - other.meters
  if (extraMeters <= -NOTABLE_WALK_METERS && weightOf(option) <= weightOf(other)) return true

  const { departSec, arriveSec } = spanBeside(option, other)
  const worth = (sec: number) => (sec > 0 ? sec : sec * HURRIED_LOSS)
  return (
    worth(option.faced.departSec - departSec) + worth(arriveSec - option.faced.arriveSec) >=
    SAME_TIME_SEC +
      (option.stages.length - other.stages.length) * HURRIED_BOARDING_SEC +
      Math.max(0, extraMeters) * HURRIED_METER_SEC
  )
}

/** The options that are worth a card under some priority, least costly first. */
export const worthwhileAmong = (options: Option[], rejections: Rejection[]) => {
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
    const losesTo = (other: Option) => !gainsEnough(option, other)
    if (option === first || survives(option, 'gains_too_little', rivals, losesTo)) kept.push(option)
  }

  // The search has applied this rule, but a journey may have been settled to walk further since.
  return kept.filter(
    (option) =>
      option.stages.length === 0 ||
      survives(option, 'saves_too_little_walking', kept, (other) =>
        dominates(criteriaOf(other), criteriaOf(option)),
      ),
  )
}
