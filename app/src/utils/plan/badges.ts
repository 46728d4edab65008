import type { Itinerary } from '@halfpast/contract/plan'
import { latestToLeave } from '@halfpast/contract/ranking'

import type { plan } from '@/translations/plan'
import { arriveMs } from '@/utils/plan/options'

export type Badge = keyof typeof plan.badges

/** A smaller difference in walking is not worth a rider's attention. */
export const NOTABLE_WALK_METERS = 50

/** The first option with the least of something, unless all are within `margin` of it. */
const clearBest = (
  options: Itinerary[],
  measure: (option: Itinerary) => number,
  margin: number,
) => {
  const values = options.map(measure)
  const least = Math.min(...values)
  return Math.max(...values) - least >= margin ? options[values.indexOf(least)] : undefined
}

/** What an option is best at, among those shown with it. */
export const badgesOf = (option: Itinerary, options: Itinerary[], arriveBy: boolean) => {
  const winners: [Badge, Itinerary | undefined][] = [
    arriveBy
      ? ['leavesLatest', latestToLeave(options)]
      : ['fastest', clearBest(options, arriveMs, 1)],
    ['leastWalking', clearBest(options, ({ walkMeters }) => walkMeters, NOTABLE_WALK_METERS)],
    [
      option.transfers === 0 ? 'noTransfers' : 'fewestTransfers',
      clearBest(options, ({ transfers }) => transfers, 1),
    ],
  ]
  return winners.filter(([, winner]) => winner === option).map(([badge]) => badge)
}
