import type { Priority } from '@halfpast/contract/plan'
import { MAX_ITINERARIES, ORDER } from '@halfpast/contract/ranking'

import { listIn } from '../../util/listIn'
import type { Planning } from '../planning'
import { isSameStage, isSameWay } from '../ways'
import type { Option, Rejection } from './option'
import { comparedAmong, firstToArrive, weightOf } from './worthwhile'

/** An arrive-by list leaves out what arrives this long before the recommended option. */
const TOO_EARLY_SEC = 45 * 60

/** It walks less than the other, yet weighs more once the extra wait before it leaves is counted. */
const paysTooMuch = (option: Option, other: Option) =>
  option.meters < other.meters &&
  other.closed <= option.closed &&
  weightOf(option) + Math.max(0, option.faced.departSec - other.faced.departSec) > weightOf(other)

const byArrival = (a: Option, b: Option) => a.faced.arriveSec - b.faced.arriveSec || a.cost - b.cost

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

/** One priority's list, from the worthwhile options with the least costly first. */
export const listOf = (planning: Planning, priority: Priority, worthwhile: Option[]) => {
  const rejections: Rejection[] = []
  const compared = comparedAmong(worthwhile)

  const objectionTo = (option: Option): Omit<Rejection, 'option'> | undefined => {
    const [best] = worthwhile
    if (priority === 'fastest') {
      const isEarly = planning.arriveBy && option.arriveSec < best!.arriveSec - TOO_EARLY_SEC
      return isEarly ? { rule: 'too_early', beside: best } : undefined
    }
    if (!compared.includes(option)) return { rule: 'outside_window' }
    if (priority === 'fewer_transfers') return undefined
    const beside = compared.find((other) => paysTooMuch(option, other))
    return beside && { rule: 'saves_too_little_walking', beside }
  }
  const eligible = worthwhile.filter((option) => {
    const objection = objectionTo(option)
    if (objection) rejections.push({ option, ...objection })
    return !objection
  })
  const [recommended] = eligible

  // Each main vehicle appears once, in the form that suits the priority.
  const order = priority === 'fastest' ? byArrival : ORDER[priority]
  const bestOf = (options: Option[]) =>
    priority === 'fastest' ? firstToArrive(options) : options.toSorted(order)[0]
  const byVehicle = new Map<string | undefined, Option[]>()
  for (const option of eligible) listIn(byVehicle, option.main?.run).push(option)
  const forms = [...byVehicle.values()].map((options) => bestOf(options)!).toSorted(order)

  const list = [...new Set([bestOf(forms), recommended])].filter((option) => option !== undefined)
  fillPlaces(planning, list, forms, compared)

  for (const option of eligible.filter((each) => !list.includes(each))) {
    const form = bestOf(byVehicle.get(option.main?.run)!)
    rejections.push(
      form === option
        ? { option, rule: 'no_room' }
        : { option, rule: 'same_vehicle', beside: form },
    )
  }
  return { list: list.toSorted(ORDER[priority]), rejections }
}
