import { prioritySchema } from '@halfpast/contract/plan'
import { MAX_ITINERARIES } from '@halfpast/contract/ranking'
import { HOUR_SEC } from '@halfpast/contract/time'

import type { Journey } from '../journey'
import { withoutClosed } from '../period/openPeriod'
import type { Planning } from '../planning'
import { sensibleJourneys } from '../sensible'
import { listOf } from './lists'
import { type Option, optionOf } from './option'
import { isAllOneWay } from './places'
import { firstToArrive, type Worthwhile, worthwhileAmong } from './worthwhile'

const choiceOf = (among: Worthwhile, lists: ReturnType<typeof listOf>[]) => {
  const offered = [...new Set(lists.flatMap(({ list }) => list))].sort((a, b) => a.cost - b.cost)
  return { ...among, lists, offered }
}

const choiceAmong = (planning: Planning, among: Worthwhile) =>
  choiceOf(
    among,
    prioritySchema.options.map((priority) => listOf(planning, priority, among)),
  )

export const noChoice = (planning: Planning) => choiceAmong(planning, worthwhileAmong(planning, []))

/** Every sensible option under one filter, each priority's list, and those that any list offers, by cost. */
export type Choice = ReturnType<typeof choiceAmong>

/** After a gap in the service this long, such as the night, the first departure is enough. */
const LONG_GAP_SEC = 4 * HOUR_SEC

/** Only Fastest looks beyond the comparison window. */
const isEnough = (planning: Planning, among: Worthwhile) => {
  const { list, rejections } = listOf(planning, 'fastest', among)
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
  let among = worthwhileAmong(planning, known)
  for (const journeys of sensibleJourneys(planning, () => among.first !== undefined)) {
    for (const journey of journeys.filter((each) => !seen.has(keyOf(each)))) {
      seen.add(keyOf(journey))
      const option = optionOf(planning, journey)
      options.set(option.id, option)
    }
    among = worthwhileAmong(planning, [...options.values()])
    if (isEnough(planning, among)) break
  }
  return choiceAmong(planning, among)
}

export const choose = (planning: Planning) => {
  const choice = searchAndChoose(planning, [])
  const closed = firstToArrive(choice.options.filter((option) => option.closed))
  if (!closed) return choice
  // A closed route hides the slower ways that still run. One of its options stays, to carry the warning.
  return searchAndChoose(withoutClosed(planning), [closed])
}

/** A frequent tram beats every bus on every count. Its Fastest list still shows a direct one that another filter found. */
export const withAnotherWay = (planning: Planning, choice: Choice, others: Option[]) => {
  const direct = others.filter(({ transfers }) => transfers === 0)
  const lists = choice.lists.map((listed) =>
    listed.priority === 'fastest' && listed.list.length > 3 && isAllOneWay(planning, listed.list)
      ? listOf(planning, 'fastest', choice, direct)
      : listed,
  )
  return choiceOf(choice, lists)
}
