/** The ways in which one option can lose to another. */
import { NOTABLE_WALK_METERS } from '@halfpast/contract/comparison'

import { criteriaOf, dominates } from '../search/criteria'
import type { Span } from '../search/rules'
import type { Option } from './option'

export type Judgement = (option: Option, other: Option) => boolean

/** Times this close count as the same. */
export const SAME_TIME_SEC = 60

/** A rider who is ready for one option may have missed another that leaves more than this before it. */
const READY_EARLY_SEC = 5 * 60

/** Doubling back must arrive this much sooner than any straight option that leaves about as late. */
const DOUBLING_BACK_GAIN_SEC = 5 * 60
const ABOUT_AS_LATE_SEC = 15 * 60

/** What a rider in a hurry still wants for a boarding, a metre, and a second lost at the other end. */
const HURRIED_BOARDING_SEC = 180
const HURRIED_METER_SEC = 0.4
const HURRIED_LOSS = 0.2

/** What a rider who does not mind walking would walk to be spared a transfer. */
const TRANSFER_METERS = 400

export const weightOf = (option: Option) => criteriaOf(option).weight

/** A walk can start at any moment, so it is judged as leaving with the option beside it. */
const spanBeside = ({ faced }: Option, other: Option): Span => {
  if (other.stages.length > 0) return other.faced
  const walkSec = other.arriveSec - other.departSec
  return { departSec: faced.departSec, arriveSec: faced.departSec + walkSec }
}

const extraBoardings = (option: Option, other: Option) => option.stages.length - other.stages.length

/** Most people would rather take the other, and anyone who can take this one could. */
const hasStandIn: Judgement = (option, other) =>
  option.stages.length > 0 &&
  other.cost < option.cost &&
  spanBeside(option, other).departSec >= option.faced.departSec - READY_EARLY_SEC

const savesWalking: Judgement = (option, other) =>
  option.meters <= other.meters - NOTABLE_WALK_METERS && weightOf(option) <= weightOf(other)

const savesTime: Judgement = (option, other) => {
  const { departSec, arriveSec } = spanBeside(option, other)
  const worth = (sec: number) => (sec > 0 ? sec : sec * HURRIED_LOSS)
  return (
    worth(option.faced.departSec - departSec) + worth(arriveSec - option.faced.arriveSec) >=
    SAME_TIME_SEC +
      Math.max(0, extraBoardings(option, other)) * HURRIED_BOARDING_SEC +
      Math.max(0, option.meters - other.meters) * HURRIED_METER_SEC
  )
}

/** Nobody would take it over the other, who gives at most `boardingSec` of effort to be spared a boarding. */
export const gainsTooLittle =
  (boardingSec: number): Judgement =>
  (option, other) => {
    const spared = extraBoardings(other, option)
    const savesBoardings = spared > 0 && option.effort - other.effort <= spared * boardingSec
    return (
      hasStandIn(option, other) &&
      !savesBoardings &&
      !savesWalking(option, other) &&
      !savesTime(option, other)
    )
  }

export const changesToSaveAShortWalk: Judgement = (option, other) =>
  option.transfers > other.transfers &&
  other.meters - option.meters < (option.transfers - other.transfers) * TRANSFER_METERS &&
  hasStandIn(option, other) &&
  !savesTime(option, other)

/** It walks less than the other, yet weighs more once the extra wait before it leaves is counted. */
export const paysTooMuchToWalkLess: Judgement = (option, other) =>
  option.meters < other.meters &&
  weightOf(option) + Math.max(0, option.faced.departSec - other.faced.departSec) > weightOf(other)

export const isOutweighed: Judgement = (option, other) =>
  option.stages.length > 0 &&
  weightOf(other) < weightOf(option) &&
  dominates(criteriaOf(other), criteriaOf(option))

export const doublesBackInVain: Judgement = (option, other) =>
  option.doublesBack &&
  !other.doublesBack &&
  spanBeside(option, other).arriveSec < option.faced.arriveSec + DOUBLING_BACK_GAIN_SEC &&
  spanBeside(option, other).departSec >= option.faced.departSec - ABOUT_AS_LATE_SEC
