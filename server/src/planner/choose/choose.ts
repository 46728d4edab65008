import { prioritySchema } from '@halfpast/contract/plan'
import { MAX_ITINERARIES } from '@halfpast/contract/ranking'
import { HOUR_SEC } from '@halfpast/contract/time'

import type { Journey } from '../journey'
import { openPeriodOf } from '../period/openPeriod'
import type { Planning } from '../planning'
import { sensibleJourneys } from '../sensible'
import { listOf } from './lists'
import { type Option, optionOf } from './option'
import { firstToArrive, worthwhileAmong } from './worthwhile'

export const choiceAmong = (planning: Planning, options: Option[]) => {
  const among = worthwhileAmong(planning, options)
  const lists = prioritySchema.options.map((priority) => ({
    priority,
    ...listOf(planning, priority, among),
  }))
  return { options, worthwhile: among.worthwhile, rejections: among.rejections, lists }
}

/** Every sensible option under one filter, those that are worthwhile, and each priority's list. */
export type Choice = ReturnType<typeof choiceAmong>

/** After a gap in the service this long, such as the night, the first departure is enough. */
const LONG_GAP_SEC = 4 * HOUR_SEC

/** Only Fastest looks beyond the comparison window. */
const isComplete = ({ lists }: Choice) => {
  const { list, rejections } = lists.find(({ priority }) => priority === 'fastest')!
  const followsGap = ({ departSec }: Option, index: number) =>
    departSec > (list[index - 1]?.departSec ?? Infinity) + LONG_GAP_SEC
  return (
    list.length === MAX_ITINERARIES ||
    list.some(followsGap) ||
    rejections.some(({ rule }) => rule === 'too_early')
  )
}

const keyOf = ({ departSec, arriveSec, transfers, meters }: Journey) =>
  [departSec, arriveSec, transfers, meters].join()

/** Searches further and further ahead until the lists are full. */
const searchAndChoose = (planning: Planning, known: Option[]): Choice => {
  const seen = new Set<string>()
  // Two journeys may settle into one option.
  const options = new Map(known.map((option) => [option.id, option]))
  let choice = choiceAmong(planning, known)
  for (const journeys of sensibleJourneys(planning)) {
    for (const journey of journeys.filter((each) => !seen.has(keyOf(each)))) {
      seen.add(keyOf(journey))
      const option = optionOf(planning, journey)
      options.set(option.id, option)
    }
    choice = choiceAmong(planning, [...options.values()])
    if (isComplete(choice)) break
  }
  return choice
}

export const choose = (planning: Planning) => {
  const choice = searchAndChoose(planning, [])
  const closed = firstToArrive(choice.options.filter((option) => option.closed))
  if (!closed) return choice
  // A closed route hides the slower ways that still run. One of its options stays, to carry the warning.
  return searchAndChoose({ ...planning, period: openPeriodOf(planning, planning.period) }, [closed])
}
