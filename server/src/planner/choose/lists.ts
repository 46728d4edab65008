import type { Priority } from '@halfpast/contract/plan'
import { MAX_ITINERARIES, ORDER } from '@halfpast/contract/ranking'

import type { Planning } from '../planning'
import { isSameStage, isSameWay } from '../ways'
import {
  changesToSaveAShortWalk,
  gainsTooLittle,
  type Judgement,
  paysTooMuchToWalkLess,
} from './judgements'
import type { Option } from './option'
import { createSieve } from './sift'
import { firstToArrive, type Worthwhile } from './worthwhile'

/** An arrive-by list leaves out what arrives this long before the recommended option. */
const TOO_EARLY_SEC = 45 * 60

const isTooEarly: Judgement = (option, other) => option.arriveSec < other.arriveSec - TOO_EARLY_SEC

/** A trip that takes this much longer than the first to arrive only rides out the night. */
const TOO_SLOW_SEC = 2 * 60 * 60

const isTooSlow: Judgement = (option, other) =>
  option.arriveSec - option.departSec > other.arriveSec - other.departSec + TOO_SLOW_SEC

/** A rider who did not ask for fewer transfers gives no more than 20 minutes to be spared a boarding. */
const gainsMostTooLittle = gainsTooLittle(20 * 60)

/** Drops what a priority does not list, whatever room there is. */
const sieveFor = (
  { arriveBy }: Planning,
  priority: Priority,
  { worthwhile, first, isCompared }: Worthwhile,
) => {
  const sieve = createSieve(worthwhile)
  const sparingFirst =
    (losesTo: Judgement): Judgement =>
    (option, other) =>
      (priority !== 'fastest' || option !== first) && losesTo(option, other)

  if (priority !== 'fastest') sieve.dropIf('outside_window', (option) => !isCompared(option))
  else if (arriveBy) sieve.dropAtOnce('too_early', sparingFirst(isTooEarly), worthwhile.slice(0, 1))
  if (first) sieve.dropAtOnce('too_slow', isTooSlow, [first])

  if (priority === 'less_walking')
    sieve.dropAtOnce('saves_too_little_walking', paysTooMuchToWalkLess)
  else sieve.dropInTurn('saves_too_little_walking', sparingFirst(changesToSaveAShortWalk))

  if (priority !== 'fewer_transfers')
    sieve.dropInTurn('gains_too_little', sparingFirst(gainsMostTooLittle))
  return sieve
}

/** Each rides the other's main vehicle, which is nearly always the same one. */
const shareAVehicle = (a: Option, b: Option) =>
  a === b || (a.closed === b.closed && a.runs.includes(b.runs[0]!) && b.runs.includes(a.runs[0]!))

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
  { isCompared }: Worthwhile,
) => {
  const sameMain = ({ mainStage: a }: Option, { mainStage: b }: Option) =>
    a !== undefined && b !== undefined && isSameStage(timetable, a, b)
  const sameWay = (a: Option, b: Option) => isSameWay(timetable, a.stages, b.stages)
  const isNew = (same: typeof sameWay) => (option: Option) =>
    isCompared(option) && !list.some((other) => same(option, other))

  for (const deserves of [isNew(sameMain), isNew(sameWay), () => true])
    for (const option of forms)
      if (list.length < MAX_ITINERARIES && !list.includes(option) && deserves(option))
        list.push(option)
}

/** One priority's list, and why each of the other worthwhile options is not in it. */
export const listOf = (planning: Planning, priority: Priority, among: Worthwhile) => {
  const sieve = sieveFor(planning, priority, among)
  const eligible = sieve.left()
  const forms = formsOf(
    priority,
    eligible,
    eligible.find((option) => option === among.first),
  )

  // The priority's own best and the recommended option always have places.
  const list = [...new Set([...forms.slice(0, 1), ...eligible.slice(0, 1)])]
  fillPlaces(planning, list, forms, among)

  sieve.dropIf('no_room', (option) => forms.includes(option) && !list.includes(option))
  sieve.dropAtOnce(
    'same_vehicle',
    (option, form) => !list.includes(option) && shareAVehicle(option, form),
    forms,
  )
  return { list: list.toSorted(ORDER[priority]), rejections: sieve.rejections }
}
