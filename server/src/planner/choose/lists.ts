import type { Priority } from '@halfpast/contract/plan'
import { MAX_ITINERARIES, ORDER } from '@halfpast/contract/ranking'

import type { Planning } from '../planning'
import { isSameStage, isSameWay } from '../ways'
import type { Option, Rejection } from './option'
import {
  canStandIn,
  firstToArrive,
  gainsTooLittle,
  savesTime,
  weightOf,
  type Worthwhile,
} from './worthwhile'

/** An arrive-by list leaves out what arrives this long before the recommended option. */
const TOO_EARLY_SEC = 45 * 60

/** It walks less than the other, yet weighs more once the extra wait before it leaves is counted. */
const paysTooMuch = (option: Option, other: Option) =>
  option.meters < other.meters &&
  other.closed <= option.closed &&
  weightOf(option) + Math.max(0, option.faced.departSec - other.faced.departSec) > weightOf(other)

/** What a rider with another priority would give to be spared one boarding. */
const FAIR_FOR_A_BOARDING_SEC = 20 * 60

/** What such a rider would walk to be spared one. */
const FAIR_FOR_A_BOARDING_METERS = 400

const onlySavesATransfer = (option: Option, other: Option) =>
  option.stages.length > 0 &&
  option.stages.length < other.stages.length &&
  option.cost > other.cost &&
  gainsTooLittle(option, other, FAIR_FOR_A_BOARDING_SEC)

const changesToSaveAShortWalk = (option: Option, other: Option) =>
  option.stages.length > other.stages.length &&
  option.meters >
    other.meters - (option.stages.length - other.stages.length) * FAIR_FOR_A_BOARDING_METERS &&
  option.cost > other.cost &&
  canStandIn(option, other) &&
  !savesTime(option, other)

/** Why a priority does not list a worthwhile option, whatever room there is. */
const objectionTo = (
  { arriveBy }: Planning,
  priority: Priority,
  { worthwhile, compared, first }: Worthwhile,
  option: Option,
): Rejection | undefined => {
  const lost = (
    rule: Rejection['rule'],
    among: Option[],
    loses: (option: Option, other: Option) => boolean,
  ) => {
    const beside = among.find((other) => loses(option, other))
    return beside && { option, rule, beside }
  }
  if (priority === 'fastest') {
    if (option === first) return undefined
    return (
      lost(
        'too_early',
        arriveBy ? worthwhile.slice(0, 1) : [],
        (a, b) => a.arriveSec < b.arriveSec - TOO_EARLY_SEC,
      ) ??
      lost('only_saves_a_transfer', worthwhile, onlySavesATransfer) ??
      lost('saves_too_little_walking', worthwhile, changesToSaveAShortWalk)
    )
  }
  if (!compared.includes(option)) return { option, rule: 'outside_window' }
  if (priority === 'fewer_transfers')
    return lost('saves_too_little_walking', compared, changesToSaveAShortWalk)
  return (
    lost('saves_too_little_walking', compared, paysTooMuch) ??
    lost('only_saves_a_transfer', compared, onlySavesATransfer)
  )
}

const shareAVehicle = ({ main: a }: Option, { main: b }: Option) =>
  a === b || a?.runs.some((run) => b?.runs.includes(run)) === true

/** Each main vehicle once, in the form that suits the priority, with the best first. */
const formsOf = (priority: Priority, options: Option[], first?: Option): Option[] => {
  const best =
    priority === 'fastest'
      ? (first ?? firstToArrive(options))
      : options.toSorted(ORDER[priority])[0]
  if (!best) return []
  return [
    best,
    ...formsOf(
      priority,
      options.filter((option) => !shareAVehicle(option, best)),
    ),
  ]
}

/** Places go first to other main rides, then to other ways of reaching one, and last to later departures. */
const fillPlaces = (
  { timetable }: Planning,
  list: Option[],
  forms: Option[],
  compared: Option[],
) => {
  const sameMain = ({ main: a }: Option, { main: b }: Option) =>
    a !== null && b !== null && isSameStage(timetable, a.stage, b.stage)
  const sameWay = (a: Option, b: Option) => isSameWay(timetable, a.stages, b.stages)
  const isNew = (same: typeof sameWay) => (option: Option) =>
    compared.includes(option) && !list.some((other) => same(option, other))

  for (const deserves of [isNew(sameMain), isNew(sameWay), () => true])
    for (const option of forms)
      if (list.length < MAX_ITINERARIES && !list.includes(option) && deserves(option))
        list.push(option)
}

/** One priority's list, and why each of the other worthwhile options is not in it. */
export const listOf = (planning: Planning, priority: Priority, among: Worthwhile) => {
  const objections = among.worthwhile.map((option) =>
    objectionTo(planning, priority, among, option),
  )
  const eligible = among.worthwhile.filter((_, index) => !objections[index])
  const forms = formsOf(
    priority,
    eligible,
    eligible.find((option) => option === among.first),
  )

  // The priority's own best and the recommended option always have places.
  const list = [...new Set([...forms.slice(0, 1), ...eligible.slice(0, 1)])]
  fillPlaces(planning, list, forms, among.compared)

  const leftOut = eligible
    .filter((option) => !list.includes(option))
    .map((option): Rejection => {
      const beside = forms.find((form) => shareAVehicle(option, form))
      return beside === option
        ? { option, rule: 'no_room' }
        : { option, rule: 'same_vehicle', beside }
    })
  return {
    list: list.toSorted(ORDER[priority]),
    rejections: [...objections.filter((objection) => objection !== undefined), ...leftOut],
  }
}
