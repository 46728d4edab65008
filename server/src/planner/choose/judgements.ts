/** The ways in which one option can lose to another. */
import { NOTABLE_WALK_METERS } from '@halfpast/contract/comparison'
import type { Priority } from '@halfpast/contract/plan'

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

/** The most effort that a priority's riders give to be spared a boarding, and the least walk that they change to save. */
const RIDERS: Record<Priority, { boardingSec: number; transferMeters: number }> = {
  fastest: { boardingSec: 20 * 60, transferMeters: 400 },
  less_walking: { boardingSec: 5 * 60, transferMeters: 100 },
  fewer_transfers: { boardingSec: 45 * 60, transferMeters: 400 },
}

/** Nobody adds a second change or more, and goes twice as far and this much further, just to walk less. */
const LONG_WAY_ROUND_METERS = 5000

/** A walk can start at any moment, so it is judged as leaving with the option beside it. */
const spanBeside = ({ faced }: Option, other: Option): Span => {
  if (other.stages.length > 0) return other.faced
  const walkSec = other.arriveSec - other.departSec
  return { departSec: faced.departSec, arriveSec: faced.departSec + walkSec }
}

const extraBoardings = (option: Option, other: Option) => option.stages.length - other.stages.length

/** Most people would as soon take the other, and anyone who can take this one could. */
const hasStandIn: Judgement = (option, other) =>
  option.stages.length > 0 &&
  other !== option &&
  other.cost <= option.cost &&
  spanBeside(option, other).departSec >= option.faced.departSec - READY_EARLY_SEC

const goesTheLongWayRound: Judgement = (option, other) =>
  option.transfers > Math.max(1, other.transfers) &&
  option.courseMeters - other.courseMeters > Math.max(other.courseMeters, LONG_WAY_ROUND_METERS)

const savesWalking = (priority: Priority, option: Option, other: Option) => {
  const changedFor = (option.transfers - other.transfers) * RIDERS[priority].transferMeters
  return (
    other.meters - option.meters >= Math.max(NOTABLE_WALK_METERS, changedFor) &&
    option.weight <= other.weight &&
    !goesTheLongWayRound(option, other)
  )
}

const savesBoardings = (priority: Priority, option: Option, other: Option) => {
  const spared = extraBoardings(other, option)
  return spared > 0 && option.effort - other.effort <= spared * RIDERS[priority].boardingSec
}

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

/** No rider with this priority would take it over the other. */
export const gainsTooLittle =
  (priority: Priority): Judgement =>
  (option, other) =>
    hasStandIn(option, other) &&
    !savesBoardings(priority, option, other) &&
    !savesWalking(priority, option, other) &&
    !savesTime(option, other)

/** It walks less than the other, yet weighs more once the extra wait before it leaves is counted. */
export const paysTooMuchToWalkLess: Judgement = (option, other) =>
  option.meters < other.meters &&
  option.weight + Math.max(0, option.faced.departSec - other.faced.departSec) > other.weight

export const isOutweighed: Judgement = (option, other) =>
  option.stages.length > 0 &&
  other.weight < option.weight &&
  dominates(criteriaOf(other), criteriaOf(option))

export const doublesBackInVain: Judgement = (option, other) =>
  option.doublesBack &&
  !other.doublesBack &&
  spanBeside(option, other).arriveSec < option.faced.arriveSec + DOUBLING_BACK_GAIN_SEC &&
  spanBeside(option, other).departSec >= option.faced.departSec - ABOUT_AS_LATE_SEC
