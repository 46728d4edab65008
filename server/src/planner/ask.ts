import { modeSchema } from '@halfpast/contract/network'
import type { ModeFilter } from '@halfpast/contract/plan'
import { filterAllows } from '@halfpast/contract/ranking'

import type { Period } from './period'
import type { PlanQuery } from './query'
import { modeBit } from './runs'
import { type Errand, findOptions } from './search/options'
import { mirrorOf, type Question } from './search/question'
import { canBoardAt } from './search/schedule'
import { approachesTo, type Ground, walkAllTheWay } from './walks'

export type Ends = Pick<Question, 'access' | 'egress'> & Pick<Errand, 'onFoot'>

export const endsOf = (ground: Ground, { origin, destination }: PlanQuery): Ends => ({
  access: approachesTo(ground, origin),
  egress: approachesTo(ground, destination),
  onFoot: walkAllTheWay(ground, origin, destination),
})

export const questionOf = (
  { forward, backward }: Period,
  ends: Ends,
  modeFilter: ModeFilter,
): Question => {
  const modes = modeSchema.options
    .filter((mode) => filterAllows(modeFilter, mode))
    .reduce((sum, mode) => sum + modeBit(mode), 0)
  return {
    schedule: forward,
    mirror: backward,
    access: ends.access.filter(({ stop }) => canBoardAt(forward, stop, modes)),
    egress: ends.egress.filter(({ stop }) => canBoardAt(backward, stop, modes)),
    modes,
  }
}

/** Epoch seconds as a period counts them. `| 0` keeps floats, and so boxed numbers, out of the search. */
export const periodSec = ({ zeroSec }: Period, epochSec: number) => (epochSec - zeroSec) | 0

/** The sensible journeys under the query's filter. Arrive-by is the same search with time reversed. */
export const journeysIn = (
  period: Period,
  ends: Ends,
  query: PlanQuery,
  isEnough: Errand['isEnough'],
) => {
  const question = questionOf(period, ends, query.modeFilter)
  const atSec = periodSec(period, query.atSec)
  return findOptions(query.arriveBy ? mirrorOf(question) : question, {
    startSec: query.arriveBy ? -atSec : atSec,
    onFoot: ends.onFoot,
    isEnough,
  })
}
