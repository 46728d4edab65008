import { prioritySchema, type Itinerary, type Priority } from '@halfpast/contract/plan'
import { latestToLeave } from '@halfpast/contract/ranking'

import type { plan } from '@/translations/plan'
import { isArriveBy, type Journey } from '@/utils/plan/journey'
import { arriveMs } from '@/utils/plan/options'

type Badge = keyof typeof plan.badges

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

/** What an option is best at among those shown with it, the rider's own priority first. */
export const badgesOf = (
  option: Itinerary,
  options: Itinerary[],
  journey: Pick<Journey, 'priority' | 'when'>,
) => {
  const contests: Record<Priority, { badge: Badge; winner?: Itinerary }> = {
    fastest: isArriveBy(journey)
      ? { badge: 'leavesLatest', winner: latestToLeave(options) }
      : { badge: 'fastest', winner: clearBest(options, arriveMs, 1) },
    fewer_transfers: {
      badge: option.transfers === 0 ? 'noTransfers' : 'fewestTransfers',
      winner: clearBest(options, ({ transfers }) => transfers, 1),
    },
    less_walking: {
      badge: 'leastWalking',
      winner: clearBest(options, ({ walkMeters }) => walkMeters, NOTABLE_WALK_METERS),
    },
  }
  return [...new Set([journey.priority, ...prioritySchema.options])]
    .map((priority) => contests[priority])
    .filter(({ winner }) => winner === option)
    .map(({ badge }) => badge)
}
