import type { Priority } from '@halfpast/contract/plan'
import { ORDER } from '@halfpast/contract/ranking'

import type { Planning } from '../planning'
import { gainsTooLittle, type Judgement, paysTooMuchToWalkLess } from './judgements'
import type { Option } from './option'
import { fillPlaces, formsOf, shareAVehicle } from './places'
import { createSieve } from './sift'
import type { Worthwhile } from './worthwhile'

/** An arrive-by list leaves out what arrives this long before the recommended option. */
const TOO_EARLY_SEC = 45 * 60

const isTooEarly: Judgement = (option, other) => option.arriveSec < other.arriveSec - TOO_EARLY_SEC

/** A trip that takes this much longer than the first to arrive is no choice beside it, even as the night's last. */
const TOO_SLOW_SEC = 60 * 60

const isTooSlow: Judgement = (option, other) =>
  option.arriveSec - option.departSec > other.arriveSec - other.departSec + TOO_SLOW_SEC

/** Drops what a priority does not list, whatever room there is. */
const sieveFor = (
  planning: Planning,
  priority: Priority,
  { worthwhile, first, isCompared }: Worthwhile,
) => {
  const sieve = createSieve(worthwhile)
  const sparingFirst =
    (losesTo: Judgement): Judgement =>
    (option, other) =>
      (priority !== 'fastest' || option !== first) && losesTo(option, other)

  if (priority !== 'fastest') sieve.dropIf('outside_window', (option) => !isCompared(option))
  else if (planning.arriveBy)
    sieve.dropAtOnce('too_early', sparingFirst(isTooEarly), worthwhile.slice(0, 1))
  if (first) sieve.dropAtOnce('too_slow', isTooSlow, [first])

  if (priority === 'less_walking')
    sieve.dropAtOnce('saves_too_little_walking', paysTooMuchToWalkLess)
  const barred = sieve.rejections.map(({ option }) => option)
  sieve.dropInTurn('gains_too_little', sparingFirst(gainsTooLittle(priority)))

  if (priority !== 'fastest') {
    // A poor option does not stay merely because its stand-in is barred, as by leaving a minute too late.
    const leaders = [sieve.left()[0], sieve.left().toSorted(ORDER[priority])[0]]
    sieve.dropAtOnce(
      'gains_too_little',
      (option, other) => !leaders.includes(option) && gainsTooLittle(priority)(option, other),
      barred,
    )
  }
  return sieve
}

/**
 * One priority's list, and why each of the other worthwhile options is not in it. `beaten` are
 * more runners-up, which the search under this filter did not keep.
 */
export const listOf = (
  planning: Planning,
  priority: Priority,
  among: Worthwhile,
  beaten: Option[] = [],
) => {
  const sieve = sieveFor(planning, priority, among)
  const [recommended] = sieve.left()
  const runnersUp = sieve.rejections
    .filter(({ rule }) => rule === 'gains_too_little')
    .map(({ option }) => option)
    .concat(beaten.filter((option) => !planning.arriveBy || !isTooEarly(option, recommended!)))
    .toSorted((a, b) => a.cost - b.cost)
  const forms = formsOf(priority, sieve.left(), among.first)
  const list = recommended
    ? fillPlaces(planning, priority, { eligible: sieve.left(), forms, runnersUp }, among)
    : []

  sieve.dropIf('no_room', (option) => forms.includes(option))
  sieve.dropAtOnce('same_vehicle', shareAVehicle, forms)
  return {
    priority,
    list: list.toSorted(ORDER[priority]),
    rejections: sieve.rejections.filter(({ option }) => !list.includes(option)),
  }
}
