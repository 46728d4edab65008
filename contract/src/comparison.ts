import type { Itinerary, Priority } from './plan'
import {
  durationMinOf,
  type Outcome,
  outcomeOf,
  type RankingChoice,
  rankItineraries,
} from './ranking'
import { clockMinutesBetween } from './time'
import { shownMeters } from './walk'

type Badge = 'fastest' | 'leaves_latest' | 'least_walking' | 'fewest_transfers'

/** An option's value less the recommended one's, as both are shown: in minutes, transfers or metres. */
export type Difference = {
  kind: 'arrival' | 'departure' | 'transfers' | 'duration' | 'walking'
  amount: number
}

export type Compared<T> = {
  option: T
  recommended: boolean
  /** What no option of the whole reply is better at, the rider's own priority first. */
  badges: Badge[]
  /** Most telling first. Only `walking`, which comes last, may be left unsaid. */
  tradeOff: Difference[]
}

/** Smaller differences are not worth a rider's attention. */
export const NOTABLE_WALK_METERS = 50
const NOTABLE_DURATION_MIN = 5

type Contest = { badge: Badge; measure: (outcome: Outcome) => number; margin: number }

const contestsOf = (arriveBy: boolean): Record<Priority, Contest> => ({
  fastest: arriveBy
    ? { badge: 'leaves_latest', measure: ({ departSec }) => -departSec, margin: 60 }
    : { badge: 'fastest', measure: ({ arriveSec }) => arriveSec, margin: 60 },
  less_walking: {
    badge: 'least_walking',
    measure: ({ meters }) => meters,
    margin: NOTABLE_WALK_METERS,
  },
  fewer_transfers: { badge: 'fewest_transfers', measure: ({ transfers }) => transfers, margin: 1 },
})

/** The first listed option that is the best of all, unless most of the list ties with it or none is much worse. */
const winnerOf = ({ measure, margin }: Contest, listed: Outcome[], all: Outcome[]) => {
  const best = Math.min(...all.map(measure))
  const values = listed.map(measure)
  const isRare = 2 * values.filter((value) => value === best).length <= values.length
  return isRare && Math.max(...values) >= best + margin ? values.indexOf(best) : -1
}

const tradeOffOf = (option: Outcome, recommended: Outcome, arriveBy: boolean) => {
  const departure = clockMinutesBetween(recommended.departSec, option.departSec)
  const arrival = clockMinutesBetween(recommended.arriveSec, option.arriveSec)
  const duration = durationMinOf(option) - durationMinOf(recommended)
  const walking = shownMeters(option.meters) - shownMeters(recommended.meters)
  const ifAtLeast = (least: number, amount: number) => (Math.abs(amount) >= least ? amount : 0)
  const differences: Difference[] = [
    arriveBy ? { kind: 'departure', amount: departure } : { kind: 'arrival', amount: arrival },
    { kind: 'transfers', amount: option.transfers - recommended.transfers },
    { kind: 'duration', amount: ifAtLeast(NOTABLE_DURATION_MIN, duration) },
    { kind: 'walking', amount: ifAtLeast(NOTABLE_WALK_METERS, walking) },
  ]
  return differences.filter(({ amount }) => amount !== 0)
}

/**
 * The list for a priority and filter, with what each card says of its option. Give it all the
 * options of a reply that can still be taken: once the recommended one has gone, the next best is.
 */
export const compareOptions = <T extends Itinerary>(
  options: readonly T[],
  choice: RankingChoice,
): Compared<T>[] => {
  const list = rankItineraries(options, choice)
  const listed = list.map(outcomeOf)
  const all = options.map(outcomeOf)
  const preferences = list.map(({ preference }) => preference)
  const recommended = preferences.indexOf(Math.min(...preferences))

  const contests = contestsOf(choice.arriveBy)
  const winners = [...new Set([contests[choice.priority], ...Object.values(contests)])].map(
    (contest) => ({ badge: contest.badge, winner: winnerOf(contest, listed, all) }),
  )
  return list.map((option, index) => ({
    option,
    recommended: index === recommended,
    badges: winners.filter(({ winner }) => winner === index).map(({ badge }) => badge),
    tradeOff: tradeOffOf(listed[index]!, listed[recommended]!, choice.arriveBy),
  }))
}
