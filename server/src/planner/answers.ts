import { modeFilterSchema } from '@halfpast/contract/plan'

import type { LiveSnapshot } from '../live/read'
import { type Choice, choose, noChoice, withAnotherWay } from './choose/choose'
import { endsOf } from './ends'
import { areNightBefore, justLateNote } from './notes/otherTimes'
import { periodAround } from './period/period'
import type { Planning } from './planning'
import type { PlanQuery } from './query'
import type { TransitData } from './transitData'
import { allowsAll } from './ways'

/** What was chosen under the filter of `planning`. */
export type Answer = Choice & { planning: Planning }

/** Being a few minutes late, which a note offers, beats travelling the night before. */
const chooseInTime = (planning: Planning) => {
  const choice = choose(planning)
  const isNightBefore = choice.options.length > 0 && areNightBefore(planning, choice.options)
  return isNightBefore && justLateNote(planning, []) ? noChoice(planning) : choice
}

const NARROWER_FILTERS = modeFilterSchema.exclude(['both']).options

/** Searches under each filter, since filtering afterwards would lose the best train trip. */
const underEachFilter = (planning: Planning): Answer[] => {
  const anyMode: Planning = { ...planning, modeFilter: 'both' }
  const byAnyMode = chooseInTime(anyMode)
  const narrower = NARROWER_FILTERS.map((modeFilter) => {
    const filtered = { ...planning, modeFilter }
    const choice = allowsAll(filtered, byAnyMode.options) ? byAnyMode : chooseInTime(filtered)
    return { planning: filtered, ...choice }
  })
  const others = narrower.flatMap(({ offered }) => offered)
  return [{ planning: anyMode, ...withAnotherWay(anyMode, byAnyMode, others) }, ...narrower]
}

/** Enough to bridge a long weekend in either direction. */
const PERIODS_AHEAD = [1]
const PERIODS_BACK = [-1, -2]

/** An answer for each filter, that for every mode first. It looks past the day's own period only if that has nothing. */
export const answersTo = (transit: TransitData, snapshot: LiveSnapshot, query: PlanQuery) => {
  const ends = endsOf(transit, query.origin, query.destination)
  const planningIn = (offset: number): Planning => {
    const period = periodAround(transit, snapshot, query, offset)
    return { ...query, ...transit, ...ends, snapshot, period }
  }

  const onTheDay = underEachFilter(planningIn(0))
  const byAnyMode = onTheDay[0]!
  if (byAnyMode.options.length > 0 || ends.access.length === 0 || ends.egress.length === 0)
    return onTheDay
  if (justLateNote(byAnyMode.planning, [])) return onTheDay
  for (const offset of query.arriveBy ? PERIODS_BACK : PERIODS_AHEAD) {
    const answers = underEachFilter(planningIn(offset))
    if (answers[0]!.options.length > 0) return answers
  }
  return onTheDay
}
